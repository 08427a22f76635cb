import {StyleSheet} from 'react-native';
import Button from '@components/buttons/Button';
import ButtonRow from '@components/buttons/ButtonRow';
import ErrorNotice from '@components/feedback/ErrorNotice';

/** A manager's choices, the main one last. While `resting` they ignore taps but look the same. */
export default function DecisionButtons({buttons, error, resting}) {
  return (
    <>
      <ErrorNotice error={error} />
      <ButtonRow>
        {buttons.map(button => (
          <Button
            key={button.label}
            kind={button === buttons.at(-1) ? 'primary' : 'secondary'}
            disabled={resting}
            style={resting && styles.steady}
            {...button}
          />
        ))}
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({steady: {opacity: 1}});
