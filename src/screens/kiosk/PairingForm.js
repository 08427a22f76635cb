import {PAIRING_CODE_LENGTH} from '@punchwell/rules/kiosks';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '@components/buttons/Button';
import TextField from '@components/inputs/TextField';
import useAction from '@hooks/useAction';
import {errorText} from '@utils/errors';

const lettersOf = typed => typed.replace(/[^a-z]/gi, '');

/** Takes a pairing code, and hands it to `onCode` as soon as it is whole. */
export default function PairingForm({onCode, autoFocus}) {
  const {t} = useTranslation();
  const [code, setCode] = useState('');
  const {run, busy, error, clearError} = useAction(onCode);

  function type(typed) {
    clearError();
    setCode(typed);
    if (lettersOf(typed).length === PAIRING_CODE_LENGTH) run(typed);
  }

  return (
    <>
      <TextField
        autoFocus={autoFocus}
        label={t('kiosk.pair.code')}
        placeholder="XXXX-XXXX"
        value={code}
        error={error && errorText(error)}
        onChange={type}
        onSubmitEditing={() => run(code)}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
      />
      <Button
        label={t('kiosk.pair.confirm')}
        busy={busy}
        onPress={() => run(code)}
      />
    </>
  );
}
