import {addDays} from '@punchwell/rules/calendar';
import {plannedOvertime} from '@punchwell/rules/plannedOvertime';
import {obstacleTo} from '@punchwell/rules/planning';
import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import useNow from '@hooks/useNow';
import {selectPlanTeam} from '@redux/planSelectors';
import {selectPlanOf} from '@redux/scheduleSelectors';
import {selectEntriesOf} from '@redux/timesheetSelectors';

// Enough for a fortnight's limit, and to show which break a person usually takes.
const DAYS_BEFORE = 21;

/** The minutes of overtime that a person's shifts to come in a week would earn, at any site. */
export default function useOvertime(person, week) {
  const now = useNow();
  const team = useSelector(selectPlanTeam);
  const plan = useSelector(state => selectPlanOf(state, person.id));
  const worked = useSelector(state => selectEntriesOf(state, person.id));

  return useMemo(() => {
    const [from, to] = [addDays(week.from, -DAYS_BEFORE), addDays(week.to, 2)];
    const isNear = instant => from <= instant && instant < to;
    const shifts = plan.filter(
      each => isNear(each.start) && !obstacleTo(each, team),
    );
    const entries = worked.filter(({clockIn}) => isNear(clockIn));
    const minutes = plannedOvertime(
      {org: team.org, person, shifts, entries},
      now,
    );
    return shifts
      .filter(week.holds)
      .reduce((sum, {id}) => sum + (minutes.get(id) ?? 0), 0);
  }, [person, week, team, plan, worked, now]);
}
