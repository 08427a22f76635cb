import {MINUTE_MS} from '@punchwell/rules/calendar';
import {clockOutReminderAt, shiftsWorkedIn} from '@punchwell/rules/overrun';
import {workDateOf} from '@punchwell/rules/payRules';
import {isAway} from '@punchwell/rules/planning';
import {zoneOfShift} from '@punchwell/rules/shifts';
import {shiftStart} from '@punchwell/rules/switches';
import {selectMyLeave} from '@redux/leaveSelectors';
import {selectCurrentEntry} from '@redux/punchSelectors';
import {selectMyShifts} from '@redux/scheduleSelectors';
import {
  selectLanguage,
  selectMe,
  selectOrg,
  selectSites,
} from '@redux/selectors';
import {createFormats} from '@utils/formats';
import {plannedSite} from '@utils/wording';
import {mealReminders} from './mealReminders';

function beforeShift({state, t, formatsAt}, {id, start, end, siteId}) {
  const f = formatsAt(start);
  const time = f.time(start);
  return {
    id,
    startsAt: Date.parse(start),
    at: Date.parse(start) - selectMe(state).reminderLeadMin * MINUTE_MS,
    // Spanish counts the hour: "a la 1", "a las 2".
    title: t('schedule.reminder.title', {time, count: parseInt(time, 10)}),
    body: t('schedule.reminder.body', {
      site: plannedSite(t, selectSites(state)[siteId]),
      times: f.timeRange(start, end),
    }),
  };
}

function toClockOut({t, formatsAt}, entry) {
  const {scheduledEnd} = entry;
  const clockIn = shiftStart(entry);
  return {
    id: 'clock-out',
    at: Date.parse(clockOutReminderAt(entry)),
    title: t('clock.reminder.title'),
    body: t(`clock.reminder.${scheduledEnd ? 'scheduled' : 'unscheduled'}`, {
      time: formatsAt(clockIn).time(scheduledEnd ?? clockIn),
    }),
  };
}

/**
 * The reminders that are wanted: one ahead of each shift and meal, and one after the running shift
 * should end. Only a shift's, which has its `startsAt`, is still wanted once its time has passed.
 */
export function remindersOf(state, {clock, locale}, t) {
  const formatsAt = start =>
    createFormats({
      language: selectLanguage(state),
      timeZone: zoneOfShift(selectOrg(state), {start}),
      country: locale.country(),
      uses24Hour: locale.uses24Hour(),
    });
  const parts = {state, t, formatsAt};
  const entry = selectCurrentEntry(state);
  const shifts = selectMyShifts(state);
  const [clockedInFor] = entry ? shiftsWorkedIn(entry, shifts) : [];
  const away = selectMyLeave(state).filter(isAway);
  const needsCover = ({start}) =>
    away.some(({date}) => date === workDateOf(selectOrg(state), start));
  return [
    ...(entry?.overrunsAt ? [toClockOut(parts, entry)] : []),
    ...mealReminders(parts),
    ...shifts
      .filter(({start}) => Date.parse(start) > clock.now())
      .filter(shift => shift !== clockedInFor && !needsCover(shift))
      .map(shift => beforeShift(parts, shift)),
  ].filter(({at, startsAt = at}) => startsAt > clock.now());
}
