import {clockChangeMin} from '@punchwell/rules/localTime';
import {breakLengthMs, isPaidBreak} from '@punchwell/rules/workedTime';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import ListRow from '@components/cards/ListRow';
import RowGroup from '@components/cards/RowGroup';
import useFormatsOn from '@hooks/useFormatsOn';
import {selectPartAfter} from '@redux/switchSelectors';
import {selectScheduledShift} from '@redux/timesheetSelectors';
import {exactDuration, joinFacts} from '@utils/wording';

/** Every punch, to the second, since that is what worked time is reckoned from. */
export default function TimesCard({entry, rules, now}) {
  const {t} = useTranslation();
  const {userId, workDate, clockIn, clockOut} = entry;
  const f = useFormatsOn(workDate);
  const shift = useSelector(state =>
    selectScheduledShift(state, userId, workDate),
  );
  const next = useSelector(state => selectPartAfter(state, entry));
  const changeMin = clockChangeMin(clockIn, clockOut ?? now, f.timeZone);
  const otherDay = instant => f.dateOf(instant) !== workDate && f.day(instant);

  return (
    <RowGroup title={t('timesheets.entry.times')}>
      <ListRow
        icon={entry.continuesId ? 'swap-horizontal' : 'login'}
        tone="blue"
        label={f.exactTime(clockIn)}
        detail={joinFacts(
          t(entry.continuesId ? 'jobs.parts.switch' : 'timesheets.clockIn'),
          otherDay(clockIn),
        )}
      />
      {entry.breaks.map((rest, index) => (
        <ListRow
          key={index}
          icon="coffee-outline"
          tone="orange"
          label={`${f.exactTime(rest.start)} – ${rest.end ? f.exactTime(rest.end) : t('common.formats.now')}`}
          detail={joinFacts(
            isPaidBreak(rest, rules, now)
              ? t('timesheets.entry.paidBreak')
              : t('timesheets.entry.unpaidBreak'),
            exactDuration(f, breakLengthMs(rest, now)),
          )}
        />
      ))}
      {clockOut ? (
        <ListRow
          icon={next ? 'swap-horizontal' : 'logout'}
          tone="slate"
          label={f.exactTime(clockOut)}
          detail={joinFacts(
            t(next ? 'jobs.parts.switch' : 'timesheets.clockOut'),
            otherDay(clockOut),
          )}
        />
      ) : (
        <ListRow
          icon="dots-horizontal"
          tone="slate"
          label={t('timesheets.entry.noClockOut')}
        />
      )}
      {changeMin === 0 ? null : (
        <ListRow
          icon="sun-clock-outline"
          tone="yellow"
          label={t(
            `timesheets.entry.${changeMin > 0 ? 'clocksForward' : 'clocksBack'}`,
            {
              length: f.duration(Math.abs(changeMin)),
            },
          )}
          detail={t('timesheets.entry.clocksText')}
        />
      )}
      {shift ? (
        <ListRow
          icon="calendar-blank-outline"
          tone="slate"
          label={f.timeRange(shift.start, shift.end)}
          detail={t('timesheets.entry.scheduled')}
        />
      ) : null}
    </RowGroup>
  );
}
