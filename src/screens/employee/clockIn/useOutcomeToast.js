import {seemsForgotten} from '@punchwell/rules/flags';
import {CLOCK_OUT, lastPunchAt} from '@punchwell/rules/punches';
import {totalsOf} from '@punchwell/rules/totals';
import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';
import useFormats from '@hooks/useFormats';
import useWorkName from '@hooks/useWorkName';
import {FAILED, WAITING} from '@redux/slices/punches';
import {selectMyPartsUpTo} from '@redux/switchSelectors';
import {toast} from '@utils/toast';

/** Gives the function that shows and speaks a punch's success, with the time that was recorded. */
export default function useOutcomeToast() {
  const {t} = useTranslation();
  const f = useFormats();
  const store = useStore();
  const nameOf = useWorkName();

  return (kind, outcome) => {
    const {status, entry} = outcome ?? {};
    if (!entry || status === FAILED) return;
    const at = (kind === CLOCK_OUT && entry.clockOut) || lastPunchAt(entry);
    // Hours that wait for a manager get no total and no green tick.
    const isUnsettled =
      kind === CLOCK_OUT &&
      (entry.standing !== 'counted' || seemsForgotten(entry, at));
    const parts = selectMyPartsUpTo(store.getState(), entry);
    const done = t(`clock.done.${isUnsettled ? 'unsettled' : kind}`, {
      time: f.time(at),
      worked: f.duration(totalsOf(parts).workedMin),
      work: nameOf(entry),
    });
    const show = isUnsettled ? toast.info : toast.success;
    show(status === WAITING ? t('clock.done.saved', {done}) : done);
  };
}
