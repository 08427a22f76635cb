import {addsUp} from '@punchwell/rules/overtime';
import {policyOn, rulesOn} from '@punchwell/rules/payRules';
import {useSelector} from 'react-redux';
import {object} from 'yup';
import useToday from '@hooks/useToday';
import {useServices} from '@providers/RuntimeProvider';
import {selectOrg, selectUsers} from '@redux/selectors';
import {selectEntriesOf} from '@redux/timesheetSelectors';
import {message} from '@utils/schemas';
import {readTimes, typedTimes} from './typedTimes';

const isAcceptedLong = ({flags = [], openFlags}) =>
  flags.includes('over_16h') && !openFlags.includes('over_16h');

/**
 * What a form needs in order to hold a `TimesEditor`, for `entry` or for new times on `date`,
 * which start as a `shift`'s if one is given. `mayStayOpen(times, now)` says whether the clock-out
 * can be left empty.
 */
export default function useTimes({entry, userId, date, shift, mayStayOpen}) {
  const org = useSelector(selectOrg);
  const person = useSelector(state => selectUsers(state)[userId]);
  const {time} = useServices();
  const today = useToday();
  const others = useSelector(state => selectEntriesOf(state, userId)).filter(
    other => addsUp(other) && other.id !== entry?.id,
  );
  const firstDate = entry?.workDate ?? (date < today ? date : today);

  function read(values) {
    const workDate = entry?.workDate ?? values.clockIn.date;
    const rules = policyOn(org, person, workDate);
    const now = time.now();
    const meaning = readTimes(values, {
      zone: rules.timeZone,
      now,
      mayStayOpen,
      others,
    });
    return {
      ...meaning,
      workDate,
      rules,
      now,
      canBeOpen: mayStayOpen(meaning.times, now),
    };
  }

  function check(values, {createError}) {
    const {code, field, index} = read(values).problem ?? {};
    return (
      !code ||
      createError({
        path: index === undefined ? field : `${field}.${index}`,
        message: message([`timesheets.times.${code}`, `refusals.${code}`]),
      })
    );
  }

  return {
    userId,
    entry,
    scheduledEnd: entry?.scheduledEnd,
    endsWithinADay: Boolean(entry) && !isAcceptedLong(entry),
    recordedMin: entry && addsUp(entry) ? entry.workedMin : null,
    initialValues: typedTimes(
      entry ?? (shift && {clockIn: shift.start, clockOut: shift.end}),
      firstDate,
      rulesOn(org, firstDate).timeZone,
    ),
    schemaWith: shape => object(shape).test(check),
    read,
  };
}
