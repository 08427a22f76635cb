import {DAY_MS, MINUTE_MS, addMs} from '@punchwell/rules/calendar';
import {mealsToCome} from '@punchwell/rules/meals';
import {byClockIn} from '@punchwell/rules/overtime';
import {policyOn} from '@punchwell/rules/payRules';
import {selectCurrentEntry, selectMyEntries} from '@redux/punchSelectors';
import {selectMe, selectOrg} from '@redux/selectors';

const LEAD_MS = 30 * MINUTE_MS;

/** The running entry, after the finished ones that may belong to its shift. */
function workUpTo(state, running) {
  const since = addMs(running.clockIn, -DAY_MS);
  const earlier = selectMyEntries(state).filter(
    ({standing, clockOut}) =>
      standing !== 'void' && since < clockOut && clockOut <= running.clockIn,
  );
  return [...earlier.sort(byClockIn), running].map(entry => ({
    entry,
    workDate: entry.workDate,
    policy: policyOn(selectOrg(state), selectMe(state), entry.workDate),
  }));
}

/** A reminder ahead of each meal that the running shift still needs. A break may be the meal, so has none. */
export function mealReminders({state, t, formatsAt}) {
  const entry = selectCurrentEntry(state);
  const lastBreak = entry?.breaks.at(-1);
  if (!entry || (lastBreak && !lastBreak.end)) return [];

  // If the time passed during a break that proved too short, they hear once they are back.
  const soonest = Date.parse(lastBreak?.end ?? entry.clockIn) + MINUTE_MS;
  const {scheduledEnd} = entry;
  const {time} = formatsAt(entry.clockIn);
  return mealsToCome(workUpTo(state, entry)).flatMap(
    ({meal, dueAt, waivedUntil}) => {
      const at = Math.max(Date.parse(dueAt) - LEAD_MS, soonest);
      const isWaived =
        waivedUntil && scheduledEnd && scheduledEnd <= waivedUntil;
      if (isWaived || at >= Date.parse(dueAt)) return [];
      return {
        id: `meal-${meal}`,
        at,
        title: t(`meals.reminder.title.${meal}`),
        body: t(`meals.reminder.${waivedUntil ? 'waived' : 'body'}`, {
          due: time(dueAt),
          leave: waivedUntil && time(waivedUntil),
        }),
      };
    },
  );
}
