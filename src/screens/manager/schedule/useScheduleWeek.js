import {can} from '@punchwell/rules/access';
import {addDays, datesIn} from '@punchwell/rules/calendar';
import {startOfWeek} from '@punchwell/rules/payRules';
import {scheduledMinutes, startsWithin} from '@punchwell/rules/shifts';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import useFormats from '@hooks/useFormats';
import useRecordRange from '@hooks/useRecordRange';
import useSelectorInView from '@hooks/useSelectorInView';
import useToday from '@hooks/useToday';
import {selectPlanList, selectPlanOf} from '@redux/scheduleSelectors';
import {selectMe, selectOrg, selectUsers} from '@redux/selectors';

/** Seven days. `holds` and `dateOf` place a shift by comparing text, which stays quick for thousands. */
export function weekAround(org, date) {
  const from = startOfWeek(date, org.weekStartDay);
  const to = addDays(from, 6);
  const dates = datesIn({from, to});
  const days = dates.map(each => startsWithin(org, {from: each, to: each}));
  return {
    from,
    to,
    dates,
    holds: ({start}) => days[0].gte <= start && start < days[6].lt,
    dateOf: ({start}) =>
      dates[days.findIndex(({gte, lt}) => gte <= start && start < lt)],
  };
}

/**
 * The week around a `date`, with the `shifts` and drafts that start in it, and the `editable` ones
 * among those. `scope` narrows them to a `userId` or a `siteId`, as it does on the server.
 */
export function useWeekOfShifts(date, {userId, siteId}) {
  const org = useSelector(selectOrg);
  const me = useSelector(selectMe);
  const users = useSelector(selectUsers);
  const from = startOfWeek(date, org.weekStartDay);
  const week = useMemo(() => weekAround(org, from), [org, from]);
  const range = useRecordRange({...week, userId});
  const all = useSelectorInView(state =>
    userId ? selectPlanOf(state, userId) : selectPlanList(state),
  );
  const shifts = useMemo(
    () =>
      all.filter(
        each => week.holds(each) && (!siteId || each.siteId === siteId),
      ),
    [all, week, siteId],
  );
  const editable = useMemo(
    () =>
      shifts.filter(
        ({userId: id}) => users[id] && can(me, 'editSchedule', users[id]),
      ),
    [shifts, me, users],
  );
  return {week, range, isHere: range.isHere, shifts, editable};
}

/** The week on show, as `useWeekOfShifts` gives it, and the way to another. */
export default function useScheduleWeek({
  date: firstDate,
  userId,
  siteId,
} = {}) {
  const {t} = useTranslation();
  const f = useFormats();
  const today = useToday();
  const [date, goTo] = useState(firstDate);
  const scope = {userId, siteId: siteId ?? undefined};
  const shown = useWeekOfShifts(date ?? today, scope);
  const {week, shifts} = shown;
  const minutes = useMemo(() => scheduledMinutes(shifts), [shifts]);
  const summary =
    shifts.length > 0
      ? t('schedule.summary', {
          count: shifts.length,
          length: f.duration(minutes),
        })
      : t('schedule.noShifts');

  return {
    ...shown,
    scope,
    goTo,
    // Never empty, or the week's arrows would move while they are being tapped.
    summary: shown.isHere ? summary : '…',
    likelyDate: week.from <= today && today <= week.to ? today : week.from,
  };
}
