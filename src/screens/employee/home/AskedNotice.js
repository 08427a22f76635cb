import {canBeVerified} from '@punchwell/rules/provisional';
import {CLOCK_IN} from '@punchwell/rules/punches';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import Notice from '@components/feedback/Notice';
import useFormats from '@hooks/useFormats';
import {selectAskedClockIn} from '@redux/homeSelectors';
import {selectCurrentEntry, selectLockedUntil} from '@redux/punchSelectors';
import usePunch from './usePunch';

/** While a provisional shift is young, a real clock-in can still make the rest of it count. */
export default function AskedNotice({now}) {
  const {t} = useTranslation();
  const f = useFormats();
  const asked = useSelector(selectAskedClockIn);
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
      text={t('ask.pendingText', {
        day: f.relativeDay(asked, f.dateOf(now)),
        time: f.time(asked),
      })}
      action={mayRetry ? retry : null}
    />
  ) : null;
}
