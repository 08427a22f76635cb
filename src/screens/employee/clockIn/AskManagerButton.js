import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '@components/buttons/Button';
import AskManagerSheet from './AskManagerSheet';

/** `hidden` takes the button away, but not a sheet that it has opened. */
export default function AskManagerButton({
  lateStart,
  hidden,
  onAsked,
  ...button
}) {
  const {t} = useTranslation();
  const [asking, setAsking] = useState(false);
  return (
    <>
      {hidden ? null : (
        <Button
          {...button}
          label={t('ask.button')}
          onPress={() => setAsking(true)}
        />
      )}
      {asking ? (
        <AskManagerSheet
          lateStart={lateStart}
          onAsked={onAsked}
          onClose={() => setAsking(false)}
        />
      ) : null}
    </>
  );
}
