import {isWorked} from '@punchwell/rules/attendance';
import {addMs} from '@punchwell/rules/calendar';
import {withTimeFlags} from '@punchwell/rules/flags';
import {isDayOff} from '@punchwell/rules/leave';
import {weekOf, workDateOf} from '@punchwell/rules/payRules';
import {shiftsByDate} from '@punchwell/rules/shifts';
import {daysOf, totalsOf} from '@punchwell/rules/totals';
import {useSelector} from 'react-redux';
import useNow from '@hooks/useNow';
import useRecordRange from '@hooks/useRecordRange';
import {selectLeaveOf} from '@redux/leaveSelectors';
import {FRESH_ANSWER_MS} from '@redux/newsSelectors';
import {selectShiftsOf} from '@redux/scheduleSelectors';
import {selectOrg} from '@redux/selectors';
import {
  datedWithin,
  isPending,
  lastDateAsked,
  selectEntriesOf,
  selectRequestsOf,
} from '@redux/timesheetSelectors';

const datesOf = ({days, workDate}) =>
  days?.filter(day => !isDayOff(day)).map(day => day.date) ?? [workDate];

/** One person's week around `date`, or the present one. */
export default function usePersonWeek(userId, date) {
  const org = useSelector(selectOrg);
  const now = useNow();
  const today = workDateOf(org, now);
  const week = weekOf(org, date ?? today);
  const range = useRecordRange({...week, userId});
  const inWeek = datedWithin(week);

  const entries = useSelector(state => selectEntriesOf(state, userId))
    .filter(inWeek)
    .map(entry => withTimeFlags(entry, now));
  const requests = useSelector(state => selectRequestsOf(state, userId)).filter(
    ({status}) => status !== 'withdrawn',
  );
  const leave = useSelector(state => selectLeaveOf(state, userId)).filter(
    inWeek,
  );
  const missed = shiftsByDate(
    org,
    useSelector(state => selectShiftsOf(state, userId)).filter(
      // Its punches may still be waiting on this phone.
      shift =>
        ['missed', 'absent'].includes(shift.attendance) &&
        !isWorked(shift, entries, now),
    ),
  );
  const isNews = request =>
    isPending(request) || request.decidedAt > addMs(now, -FRESH_ANSWER_MS);

  return {
    week,
    today,
    range,
    entries,
    totals: totalsOf(entries, leave),
    // A request about an entry is shown by that entry.
    days: daysOf(week, entries, leave).map(day => ({
      ...day,
      missed: missed.get(day.date) ?? [],
      requests: requests.filter(
        each => datesOf(each).includes(day.date) && !each.entryId,
      ),
    })),
    requestsElsewhere: requests.filter(
      each => !(each.days ?? [each]).some(inWeek) && isNews(each),
    ),
    lastDate: [today, lastDateAsked(requests)].sort().at(-1),
  };
}
