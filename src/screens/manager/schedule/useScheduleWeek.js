import {addDays} from '@punchwell/rules/calendar';
import {startOfWeek} from '@punchwell/rules/payRules';
import {scheduledMinutes, startsWithin} from '@punchwell/rules/shifts';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import useFormats from '@hooks/useFormats';
import useRecordRange from '@hooks/useRecordRange';
import useToday from '@hooks/useToday';
import {selectShiftList, selectShiftsOf} from '@redux/scheduleSelectors';
import {selectOrg} from '@redux/selectors';

/** The seven days on show, and the `shifts` that start in them: one person's, or everyone's. */
export default function useScheduleWeek({date: firstDate, userId} = {}) {
  const {t} = useTranslation();
  const f = useFormats();
  const org = useSelector(selectOrg);
  const today = useToday();
  const [date, goTo] = useState(firstDate);
  const from = startOfWeek(date ?? today, org.weekStartDay);

  const week = useMemo(() => {
    const to = addDays(from, 6);
    const {gte, lt} = startsWithin(org, {from, to});
    return {from, to, holds: ({start}) => gte <= start && start < lt};
  }, [org, from]);
  const range = useRecordRange({...week, userId});
  const {isHere} = range;

  const shifts = useSelector(state =>
    userId ? selectShiftsOf(state, userId) : selectShiftList(state),
  ).filter(week.holds);
  const summary =
    shifts.length > 0
      ? t('schedule.summary', {
          count: shifts.length,
          length: f.duration(scheduledMinutes(shifts)),
        })
      : t('schedule.noShifts');

  return {
    week,
    goTo,
    range,
    isHere,
    shifts,
    // Never empty, or the week's arrows would move while they are being tapped.
    summary: isHere ? summary : '…',
    likelyDate: from <= today && today <= week.to ? today : from,
  };
}
