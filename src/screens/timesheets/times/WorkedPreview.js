import {MINUTE_MS} from '@punchwell/rules/calendar';
import {isLongEntry} from '@punchwell/rules/flags';
import {workedMinutes} from '@punchwell/rules/workedTime';
import {useTranslation} from 'react-i18next';
import Notice from '@components/feedback/Notice';
import useFormats from '@hooks/useFormats';

const hasSeconds = ({clockIn, clockOut, breaks}) =>
  [clockIn, clockOut, ...breaks.flatMap(({start, end}) => [start, end])].some(
    at => Date.parse(at) % MINUTE_MS > 0,
  );

/** What the typed times come to, so that a slip shows before it is sent. */
export default function WorkedPreview({times, problem, rules, recordedMin}) {
  const {t} = useTranslation();
  const f = useFormats();
  if (problem || !times.clockOut) {
    return null;
  }

  const workedMin = workedMinutes(times, rules);
  const gainMin = workedMin - (recordedMin ?? workedMin);
  const isLong = isLongEntry(times);
  const remarks = [
    gainMin &&
      t(`timesheets.times.${gainMin > 0 ? 'more' : 'less'}`, {
        length: f.duration(Math.abs(gainMin)),
      }),
    hasSeconds(times) && t('timesheets.times.seconds'),
    isLong && t('timesheets.times.long'),
  ];
  return (
    <Notice
      aria-live="polite"
      tone={isLong ? 'yellow' : 'blue'}
      icon="timer-outline"
      title={t('timesheets.amounts.worked', {length: f.duration(workedMin)})}
      text={remarks.filter(Boolean).join(' ')}
    />
  );
}
