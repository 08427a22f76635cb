import {useTranslation} from 'react-i18next';
import Button from '@components/buttons/Button';
import useAction from '@hooks/useAction';
import {stepAfter} from './steps';

/** Records the time of a `punch` that they couldn't prove, for a manager to approve. */
export default function AskButton({
  door,
  person,
  punch,
  refusal,
  go,
  ...button
}) {
  const {t} = useTranslation();
  const {run, busy} = useAction(async () =>
    go(await stepAfter(door, person.id, punch, {ask: refusal ?? {}})),
  );
  return (
    <Button {...button} label={t('kiosk.turn.ask')} busy={busy} onPress={run} />
  );
}
