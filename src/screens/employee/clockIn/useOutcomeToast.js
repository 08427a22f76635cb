import {CLOCK_OUT, lastPunchAt} from '@punchwell/rules/punches';
import {useTranslation} from 'react-i18next';
import useFormats from '@hooks/useFormats';
import {FAILED, WAITING} from '@redux/slices/punches';
import {toast} from '@utils/toast';

/** Gives the function that shows and speaks a punch's success, with the time that was recorded. */
export default function useOutcomeToast() {
  const {t} = useTranslation();
  const f = useFormats();

  return (kind, outcome) => {
    const {status, entry} = outcome ?? {};
    if (!entry || status === FAILED) return;
    const at = (kind === CLOCK_OUT && entry.clockOut) || lastPunchAt(entry);
    const done = t(`clock.done.${kind}`, {
      time: f.time(at),
      worked: f.duration(entry.workedMin),
    });
    toast.success(status === WAITING ? t('clock.done.saved', {done}) : done);
  };
}
