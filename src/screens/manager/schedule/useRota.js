import {obstacleTo} from '@punchwell/rules/planning';
import {groupBy} from '@punchwell/rules/totals';
import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import usePeople from '@hooks/usePeople';
import {selectPlanTeam} from '@redux/planSelectors';

/** The grid's `rows`, which are people, and each date's count of those who will be at work. */
export default function useRota({week, shifts, isHere, scope: {siteId}}) {
  const {people} = usePeople();
  const team = useSelector(selectPlanTeam);

  const rows = useMemo(() => {
    const scheduled = new Set(shifts.map(({userId}) => userId));
    const belongs = ({id, active, siteIds}) =>
      scheduled.has(id) || (active && (!siteId || siteIds.includes(siteId)));
    return isHere ? people.filter(belongs) : [];
  }, [people, shifts, siteId, isHere]);

  const headcounts = useMemo(() => {
    const isAbsent = shift =>
      ['leave', 'deactivated'].includes(obstacleTo(shift, team));
    const days = groupBy(
      shifts.filter(shift => !isAbsent(shift)),
      week.dateOf,
    );
    const countOn = date =>
      new Set(days.get(date)?.map(({userId}) => userId)).size;
    return Object.fromEntries(week.dates.map(date => [date, countOn(date)]));
  }, [shifts, week, team]);

  return {rows, headcounts: isHere ? headcounts : undefined};
}
