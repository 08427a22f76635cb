import {Refusal} from '@punchwell/rules/refusal';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import TextField from '@components/inputs/TextField';
import useAction from '@hooks/useAction';
import PinPad from './PinPad';
import Prompt from './Prompt';
import {visitStep} from './steps';
import TurnScreen from './TurnScreen';

/** For someone who is no longer on the list, and still has a right to their data. */
export default function NameStep({door, go, leave}) {
  const {t} = useTranslation();
  const [name, setName] = useState('');
  const {run, busy, error} = useAction(async pin => {
    if (!name.trim()) throw new Refusal('name_or_pin_wrong');
    go(await visitStep(door, await door.services.visits.open({name, pin})));
  });

  const message = (
    <>
      <Prompt
        title={t('kiosk.name.title')}
        text={t('kiosk.name.text')}
        error={error}
      />
      <TextField
        label={t('kiosk.name.label')}
        value={name}
        onChange={setName}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        style={styles.wide}
      />
    </>
  );
  return (
    <TurnScreen message={message} onCancel={leave}>
      <PinPad onPin={run} busy={busy} />
    </TurnScreen>
  );
}

const styles = StyleSheet.create({wide: {alignSelf: 'stretch'}});
