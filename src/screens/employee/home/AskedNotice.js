import {proposedTimes} from '@punchwell/rules/corrections';
import {canBeVerified, isProvisional} from '@punchwell/rules/provisional';
import {CLOCK_IN} from '@punchwell/rules/punches';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import Notice from '@components/feedback/Notice';
import useFormats from '@hooks/useFormats';
import {selectAskedClockIn} from '@redux/homeSelectors';
import {
  selectCurrentEntry,
  selectLockedUntil,
  selectMyEntries,
} from '@redux/punchSelectors';
import {selectPendingRequestFor} from '@redux/timesheetSelectors';
import usePunch from './usePunch';

function selectProposedEnd(state, start) {
  const entry = selectMyEntries(state).find(
    each => isProvisional(each) && each.clockIn === start,
  );
  return (
    entry &&
    proposedTimes(entry, selectPendingRequestFor(state, entry)).clockOut
  );
}

/** While a provisional shift is young, a real clock-in can still make the rest of it count. */
export default function AskedNotice({now}) {
  const {t} = useTranslation();
  const f = useFormats();
  const asked = useSelector(selectAskedClockIn);
  const end = useSelector(state => selectProposedEnd(state, asked));
  const mayRetry = useSelector(
    state =>
      canBeVerified(selectCurrentEntry(state), now) &&
      !selectLockedUntil(state, now),
  );
  const {punch, underWay} = usePunch('closed');
  const retry = {
    label: underWay === CLOCK_IN ? t('clock.busy.locating') : t('ask.tryAgain'),
    onPress: () => punch(CLOCK_IN),
  };

  return asked ? (
    <Notice
      tone="yellow"
      icon="account-clock-outline"
      title={t('ask.pendingTitle')}
      text={t(end ? 'ask.pendingShift' : 'ask.pendingText', {
        day: f.relativeDay(asked, f.dateOf(now)),
        time: end ? f.timeRange(asked, end) : f.time(asked),
      })}
      action={mayRetry ? retry : null}
    />
  ) : null;
}
