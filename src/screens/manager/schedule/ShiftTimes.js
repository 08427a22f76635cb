import {daysBetween} from '@punchwell/rules/calendar';
import {isLongEntry} from '@punchwell/rules/flags';
import {clockChangeMin} from '@punchwell/rules/localTime';
import {scheduledMinutes} from '@punchwell/rules/shifts';
import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import Notice from '@components/feedback/Notice';
import useFormats from '@hooks/useFormats';
import PunchField from '@screens/timesheets/times/PunchField';
import {withChange} from './typedShift';

const ENDS = ['start', 'end'];

/** What the times come to, so that a slip between AM and PM shows before it is saved. */
function Length({times, points, timeZone}) {
  const {t} = useTranslation();
  const f = useFormats();
  const isLong = isLongEntry({clockIn: times.start, clockOut: times.end});
  const isOvernight = daysBetween(points.start.date, points.end.date) === 1;
  const remarks = [
    isOvernight && t('schedule.form.overnight'),
    clockChangeMin(times.start, times.end, timeZone) &&
      t('schedule.form.clockChange'),
    isLong && t('schedule.form.long'),
  ];
  return (
    <Notice
      aria-live="polite"
      tone={isLong ? 'yellow' : 'blue'}
      icon={isOvernight ? 'weather-night' : 'timer-outline'}
      title={t('schedule.form.length', {
        length: f.duration(scheduledMinutes([times])),
      })}
      text={remarks.filter(Boolean).join(' ')}
    />
  );
}

/** The form's `times`, given what `readShift` makes of them. */
export default function ShiftTimes({meaning}) {
  const {t} = useTranslation();
  const form = useFormikContext();

  function change(typed) {
    form.setValues(before => ({
      ...before,
      times: withChange(before.times, typed),
    }));
    ['times', 'days'].forEach(name => form.setFieldError(name, undefined));
    form.setStatus(undefined);
  }

  return (
    <>
      {ENDS.map(name => (
        <PunchField
          key={name}
          name={`times.${name}`}
          labels={{
            field: t(`schedule.form.${name}`),
            date: t(`schedule.form.${name}Date`),
            time: t(`schedule.form.${name}Time`),
          }}
          point={meaning.points[name]}
          onChange={typed => change({[name]: typed})}
        />
      ))}
      {meaning.problem ? null : <Length {...meaning} />}
    </>
  );
}
