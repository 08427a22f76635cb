import {attendanceOf} from '@punchwell/rules/attendance';
import {addDays} from '@punchwell/rules/calendar';
import {LIMITS} from '@punchwell/rules/limits';
import {workDateOf} from '@punchwell/rules/payRules';
import {startsWithin} from '@punchwell/rules/shifts';
import {groupByPerson} from '@punchwell/rules/totals';
import {and} from '../store/where.js';
import {listPublishedShifts} from './publishedShifts.js';

// A shift carries its `attendance`, so that a missed one reaches every reviewer's phone however old
// it is. Whatever could change the answer works it out again, in the same write.

const MAX_SHIFT_DAYS = Math.ceil(LIMITS.shiftHours.max / 24);

const withValue = (shift, attendance) => Object.assign({}, shift, {attendance});

/** These shifts, each with the attendance that the records give it at `now`. */
export async function withAttendance(db, {org, now}, shifts) {
  const ended = shifts.filter(({draft, end}) => !draft && end <= now);
  if (ended.length === 0) {
    return shifts.map(shift => withValue(shift, null));
  }
  const userId = [...new Set(ended.map(shift => shift.userId))];
  const dates = ended.map(({start}) => workDateOf(org, start)).sort();
  const range = {from: dates[0], to: addDays(dates.at(-1), MAX_SHIFT_DAYS)};
  const {gte, lt} = startsWithin(org, range);
  const people = await db.list(
    'users',
    {id: userId},
    {columns: ['id', 'active', 'deactivatedAt', 'role', 'hourly', 'siteIds']},
  );
  const entries = await db.list(
    'entries',
    {
      userId,
      clockIn: {lt},
      ...and([{clockOut: null}, {clockOut: {gte}}]),
    },
    {
      columns: [
        'userId',
        'standing',
        'workDate',
        'firstClockIn',
        'clockIn',
        'clockOut',
      ],
    },
  );
  const date = {gte: range.from, lte: range.to};
  const leave = await db.list('leave', {userId, date, status: 'approved'});

  const personOf = new Map(people.map(person => [person.id, person]));
  const [entriesOf, leaveOf] = [entries, leave].map(groupByPerson);
  return shifts.map(shift =>
    withValue(
      shift,
      attendanceOf(shift, {
        org,
        now,
        person: personOf.get(shift.userId),
        entries: entriesOf.get(shift.userId) ?? [],
        leave: leaveOf.get(shift.userId) ?? [],
      }),
    ),
  );
}

const isSameSlot = (a, b) =>
  a?.userId === b.userId && a.start === b.start && a.end === b.end;

const UNMARKED = {attendance: null, absentBy: null, absentAt: null};

/** For `saveShifts`: a new shift, or one with other times or another person, is looked at afresh. */
export async function changesWithAttendance(w, changes) {
  const kept = changes.filter(({after}) => after);
  const shifts = await withAttendance(
    w.tx,
    {org: await w.org(), now: w.now},
    kept.map(({before, after}) =>
      isSameSlot(before, after) ? after : Object.assign({}, after, UNMARKED),
    ),
  );
  return [
    ...changes.filter(({after}) => !after),
    ...kept.map(({before}, i) => ({before, after: shifts[i]})),
  ];
}

/** Brings the attendance of the ended shifts that meet `where` up to date, and answers with their number. */
export async function updateAttendance(w, where, options) {
  const {orgId, now} = w;
  const ended = and({orgId, end: {lte: now}}, where);
  const before = await listPublishedShifts(w.tx, ended, options);
  const after = await withAttendance(w.tx, {org: await w.org(), now}, before);
  const changed = after
    .filter(({attendance}, i) => attendance !== before[i].attendance)
    .map(({id, userId, attendance}) => ({id, userId, attendance}));
  if (changed.length > 0) await w.updateEach('shifts', changed);
  return before.length;
}

const SPAN = ['standing', 'clockIn', 'clockOut'];

/** After an entry is saved. It bears on the shifts that it overlaps, and on the others of its date. */
export async function attendanceAfterEntry(w, stored, saved) {
  if (stored && SPAN.every(name => stored[name] === saved[name])) return;
  const entries = [stored, saved].filter(Boolean);
  const dates = entries.map(({workDate}) => workDate).sort();
  const day = startsWithin(await w.org(), {from: dates[0], to: dates.at(-1)});
  const ends = entries.map(({clockOut}) => clockOut ?? w.now);
  const starts = entries.map(({clockIn}) => clockIn);
  await updateAttendance(w, {
    userId: saved.userId,
    start: {lt: [day.lt, ...ends].sort().at(-1)},
    end: {gt: [day.gte, ...starts].sort()[0]},
  });
}

/** After days of leave are approved, or that is taken back. */
export async function attendanceAfterLeave(w, days) {
  if (days.length === 0) return;
  const dates = days.map(({date}) => date).sort();
  await updateAttendance(w, {
    userId: [...new Set(days.map(({userId}) => userId))],
    start: startsWithin(await w.org(), {from: dates[0], to: dates.at(-1)}),
  });
}
