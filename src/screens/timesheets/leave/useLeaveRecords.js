import {holdsDate, workedMinutesOn} from '@punchwell/rules/leave';
import {shiftsByDate} from '@punchwell/rules/shifts';
import {useTranslation} from 'react-i18next';
import {shallowEqual, useSelector} from 'react-redux';
import useFormats from '@hooks/useFormats';
import useNow from '@hooks/useNow';
import {selectLeaveOf} from '@redux/leaveSelectors';
import {selectShiftsOf} from '@redux/scheduleSelectors';
import {selectOrg} from '@redux/selectors';
import {selectEntriesOf} from '@redux/timesheetSelectors';
import {joinFacts} from '@utils/wording';

const useEach = (userIds, select) =>
  useSelector(state => userIds.map(id => select(state, id)), shallowEqual);

/** For each of these people, the record that their leave is planned from, with their days that are `isOther` leave. */
export default function useLeaveRecords(userIds, isOther) {
  const org = useSelector(selectOrg);
  const now = useNow();
  const shifts = useEach(userIds, selectShiftsOf);
  const entries = useEach(userIds, selectEntriesOf);
  const leave = useEach(userIds, selectLeaveOf);
  return userIds.map((userId, i) => ({
    userId,
    org,
    now,
    shifts: shifts[i],
    entries: entries[i],
    leave: leave[i].filter(isOther),
  }));
}

/** Gives `factsOn(date)`: what a person's record has on that date, in words. */
export function useDayFacts(record) {
  const {t} = useTranslation();
  const f = useFormats();
  const shifts = shiftsByDate(record.org, record.shifts);
  return date => {
    if (record.leave.some(day => day.date === date && holdsDate(day))) {
      return t('leave.hasLeave');
    }
    const worked = workedMinutesOn(date, record);
    const times = shifts
      .get(date)
      ?.map(({start, end}) => f.timeRange(start, end))
      .join(', ');
    return joinFacts(
      times ? t('leave.shift', {times}) : t('leave.noShift'),
      worked && t('leave.worked', {length: f.duration(worked)}),
    );
  };
}
