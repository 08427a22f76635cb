import {SECOND_MS} from '@punchwell/rules/calendar';
import {wholeSecond} from '@punchwell/rules/wholeSeconds';
import {isPaidBreak} from '@punchwell/rules/workedTime';
import {useTranslation} from 'react-i18next';
import useFormats from '@hooks/useFormats';
import useNow from '@hooks/useNow';
import usePolicy from '@hooks/usePolicy';
import StatusLine from './StatusLine';

/** Whether the running break would be paid if it ended now. */
export default function BreakPay({entry}) {
  const {t} = useTranslation();
  const f = useFormats();
  const now = wholeSecond(useNow(SECOND_MS));
  const policy = usePolicy(entry.userId, entry.workDate);
  const unpaid = policy.paidBreakMaxMin > 0 ? 'tooLong' : 'unpaid';
  const state = isPaidBreak(entry.breaks.at(-1), policy, now) ? 'paid' : unpaid;
  return (
    <StatusLine icon={state === 'paid' ? 'cash-check' : 'cash-off'}>
      {t(`hours.break.${state}`, {limit: f.duration(policy.paidBreakMaxMin)})}
    </StatusLine>
  );
}
