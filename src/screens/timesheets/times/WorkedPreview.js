import {isLongEntry} from '@punchwell/rules/flags';
import {workedMinutes} from '@punchwell/rules/workedTime';
import {useTranslation} from 'react-i18next';
import Notice from '@components/feedback/Notice';
import useFormats from '@hooks/useFormats';

const toMinute = at => `${at.slice(0, 16)}:00.000Z`;

const asShown = ({clockIn, clockOut, breaks}) => ({
  clockIn: toMinute(clockIn),
  clockOut: toMinute(clockOut),
  breaks: breaks.map(({start, end}) => ({
    start: toMinute(start),
    end: toMinute(end ?? clockOut),
  })),
});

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
    workedMinutes(asShown(times), rules) !== workedMin &&
      t('timesheets.times.seconds'),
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
