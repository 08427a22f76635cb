import {addMs} from '@punchwell/rules/calendar';
import {withTimeFlags} from '@punchwell/rules/flags';
import {weekOf, workDateOf} from '@punchwell/rules/payRules';
import {daysOf, totalsOf} from '@punchwell/rules/totals';
import {useSelector} from 'react-redux';
import useNow from '@hooks/useNow';
import useRecordRange from '@hooks/useRecordRange';
import {FRESH_ANSWER_MS} from '@redux/newsSelectors';
import {selectOrg} from '@redux/selectors';
import {
  datedWithin,
  isPending,
  isSickDay,
  selectEntriesOf,
  selectRequestsOf,
} from '@redux/timesheetSelectors';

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
  const sickDays = requests.filter(isSickDay).filter(inWeek);
  const isNews = request =>
    isPending(request) || request.decidedAt > addMs(now, -FRESH_ANSWER_MS);

  return {
    week,
    today,
    range,
    entries,
    totals: totalsOf(entries, sickDays),
    // A request about an entry is shown by that entry.
    days: daysOf(week, entries, sickDays).map(day => ({
      ...day,
      requests: requests.filter(
        each => each.workDate === day.date && !each.entryId,
      ),
    })),
    requestsElsewhere: requests.filter(each => !inWeek(each) && isNews(each)),
    // A sick day may lie ahead.
    lastDate: [today, ...requests.map(each => each.workDate)].sort().at(-1),
  };
}
