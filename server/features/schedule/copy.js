import {
  DAY_MS,
  HOUR_MS,
  addDays,
  addMs,
  daysBetween,
} from '@punchwell/rules/calendar';
import {LIMITS} from '@punchwell/rules/limits';
import {atSameHours, obstacleTo, overlap} from '@punchwell/rules/planning';
import {Refusal} from '@punchwell/rules/refusal';
import {endingAfter, shiftProblem, startsWithin} from '@punchwell/rules/shifts';
import {groupByPerson} from '@punchwell/rules/totals';
import {inSlices} from '../../slices.js';
import {and} from '../../store/where.js';
import {newShift, saveShifts} from '../../record/saveShifts.js';
import {readTeam, selectShifts, skipping} from './selection.js';

const weekFrom = from => ({from, to: addDays(from, 6)});

function checkWeeks({from, to}, now) {
  if (Math.abs(daysBetween(from, to)) < 7) {
    throw new Refusal('copy_same_week', {field: 'to'});
  }
  if (Math.abs(daysBetween(now, to)) + 7 > LIMITS.rangeDays.max) {
    throw new Refusal('date_too_far', {field: 'to'});
  }
}

/** Every shift that a copy into the week could overlap. */
function shiftsNear({tx, orgId}, {gte, lt}) {
  const lastEnd = addMs(lt, LIMITS.shiftHours.max * HOUR_MS + DAY_MS);
  return tx.list(
    'shifts',
    and({orgId, start: {lt: lastEnd}}, endingAfter(gte)),
    {
      columns: ['userId', 'siteId', 'start', 'end', 'copiedFrom'],
    },
  );
}

/** `atSameHours`, and any `problem` with those, worked out once for all the shifts that share their times. */
function createMover(org, days, now) {
  const known = new Map();
  return shift => {
    const key = shift.start + shift.end;
    if (!known.has(key)) {
      const {start, end} = atSameHours(shift, org, days);
      known.set(key, {start, end, problem: shiftProblem({start, end}, now)});
    }
    return known.get(key);
  };
}

const COPIED = ['id', 'userId', 'siteId', 'jobId', 'note', 'start', 'end'];

const isSame = (a, b) =>
  a.start === b.start && a.end === b.end && a.siteId === b.siteId;

/** Copies a week's shifts to another as drafts. Answers with those `shifts`, and what was `skipped`. */
export async function copyWeek(w, caller, asked) {
  checkWeeks(asked, w.now);
  const org = await w.org();
  const timesOf = createMover(org, daysBetween(asked.from, asked.to), w.now);
  const target = startsWithin(org, weekFrom(asked.to));
  const {shifts: originals, users} = await selectShifts(
    w,
    caller,
    asked,
    {
      start: startsWithin(org, weekFrom(asked.from)),
    },
    COPIED,
  );
  const team = await readTeam(w, users, weekFrom(asked.to));
  const near = await shiftsNear(w, target);
  const taken = groupByPerson(near);
  // An earlier copy still counts once it has been moved or handed to someone else.
  const copied = new Set(
    near
      .filter(({start}) => target.gte <= start && start < target.lt)
      .map(({copiedFrom}) => copiedFrom),
  );

  function reasonToSkip(copy, theirs, problem) {
    if (copied.has(copy.copiedFrom) || theirs.some(own => isSame(own, copy))) {
      return 'already_there';
    }
    if (asked.skipPast && copy.end <= w.now) return 'past';
    if (problem) return 'clock_change';
    return (
      obstacleTo(copy, team) ??
      (theirs.some(own => overlap(own, copy)) ? 'overlap' : null)
    );
  }

  const [changes, skipped] = [[], []];
  function copyOne(original) {
    const {id, userId, siteId, jobId, note} = original;
    const {start, end, problem} = timesOf(original);
    const copy = newShift({
      userId,
      siteId,
      jobId,
      note,
      start,
      end,
      draft: true,
      copiedFrom: id,
    });
    const theirs = taken.get(userId) ?? [];
    const reason = reasonToSkip(copy, theirs, problem);
    if (reason) {
      skipped.push(skipping(id, copy, reason));
    } else {
      taken.set(userId, [...theirs, copy]);
      changes.push({after: copy});
    }
  }
  for await (const some of inSlices(originals)) some.forEach(copyOne);
  return {shifts: await saveShifts(w, changes), skipped};
}
