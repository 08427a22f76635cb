import {HOUR_MS, addDays, addMs} from '@punchwell/rules/calendar';
import {weekOf, workDateOf} from '@punchwell/rules/payRules';
import {addLeave} from '../../server/features/leave/adding.js';
import {decideLeave} from '../../server/features/leave/decisions.js';

/**
 * A paid holiday last week, and two vacations next week: one approved, and one that waits. A third
 * lies in the first week with no schedule, so that a copy into it has something to skip.
 */
export async function takeLeave({at, now, org, manager, staff}) {
  const {newcomer, ...regulars} = staff;
  const week = weekOf(org, workDateOf(org, now));
  const day = offset => addDays(week.from, offset);
  const hoursAgo = hours => at(addMs(now, -hours * HOUR_MS));

  const holiday = day(-7);
  // A missed shift may become a sick day, which can't share its date.
  const wasIn = ({missed}) =>
    missed.every(({clockIn}) => workDateOf(org, clockIn) !== holiday);
  await addLeave(hoursAgo(400), manager, {
    type: 'holiday',
    from: holiday,
    minutes: 240,
    userIds: Object.values(regulars)
      .filter(wasIn)
      .map(({user}) => user.id),
  });

  const [vacation] = await addLeave(hoursAgo(130), staff.employee.user, {
    type: 'vacation',
    from: day(10),
    to: day(13),
    note: 'My sister’s wedding.',
  });
  await decideLeave(hoursAgo(120), manager, vacation, {status: 'approved'});

  await addLeave(hoursAgo(100), manager, {
    type: 'vacation',
    from: day(14),
    to: day(15),
    minutes: 480,
    userIds: [staff.marcus.user.id],
  });

  await addLeave(hoursAgo(5), staff.hannah.user, {
    type: 'vacation',
    from: day(7),
    to: day(13),
    note: 'A week at the lake.',
  });
}
