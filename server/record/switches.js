import {isDeepStrictEqual} from 'node:util';
import {HOLD_FLAGS, SHIFT_FLAGS} from '@punchwell/rules/flags';
import {followsOn} from '@punchwell/rules/hours/pieces';
import {policyOn, workDateOf} from '@punchwell/rules/payRules';
import {isProvisional} from '@punchwell/rules/provisional';
import {cutAfresh, typedCut} from '@punchwell/rules/punch/cut';
import {combine, withStanding} from '@punchwell/rules/punch/effects';
import {
  movedSwitches,
  partAfter,
  partBefore,
  shiftStart,
} from '@punchwell/rules/switches';
import {findCollision, overlapping} from './entries.js';

// What a change to one part of a shift means for the parts beside it. See rules/switches.js.

/** The effect on `next` of being, or no longer being, one shift with `last`. */
function joinEffect(last, next) {
  if (last?.clockOut && followsOn(last, next) && last.standing !== 'void') {
    return {changes: {firstClockIn: shiftStart(last)}, lower: ['lone_switch']};
  }
  // It is left with no clock-in, and so no face check, of its own.
  return {
    changes: {firstClockIn: null},
    raise: next.firstClockIn ? ['lone_switch'] : [],
  };
}

/** What a late clock-in or selfie has shown about the whole shift, or null. */
function lateProof(before, saved) {
  // A provisional start frees no later part: a manager decides each.
  const flags = SHIFT_FLAGS.filter(
    flag => !(isProvisional(saved) && HOLD_FLAGS.includes(flag)),
  );
  const onlyOn = (one, other) =>
    flags.filter(
      flag => one.flags.includes(flag) && !other.flags.includes(flag),
    );
  const [raise, lower] = [onlyOn(saved, before), onlyOn(before, saved)];
  return lower.length > 0
    ? {changes: {faceResult: saved.faceResult}, raise, lower}
    : null;
}

const nextPart = (tx, {id}) =>
  tx.get('entries', {continuesId: id, standing: {not: 'void'}});

async function policyOfShift(w, entry) {
  const org = await w.org();
  const person = await w.tx.get('users', {id: entry.userId});
  return policyOn(org, person, workDateOf(org, shiftStart(entry)));
}

/**
 * New times can leave a part with odd seconds, which rounding would cost the shift. So the Switch
 * that ended it is cut again. Answers with the `changes` to it and to the `next`, or null.
 */
export async function cutAgain(w, before, after, cause) {
  const isReshaped = ['clockIn', 'clockOut', 'breaks'].some(
    name => !isDeepStrictEqual(after[name], before[name]),
  );
  // A receipt's times are put back as they were.
  const isDue = cause === 'switch' || (isReshaped && cause !== 'restore');
  if (!isDue || !before.clockOut || after.standing === 'void') return null;
  const next = await nextPart(w.tx, after);
  // A provisional part's request names its start.
  if (!next || isProvisional(next)) return null;
  return cutAfresh(after, next, await policyOfShift(w, after));
}

const SHAPING = ['clockIn', 'firstClockIn', 'clockOut', 'standing'];

/**
 * The `{entry, changes, raise, lower}` that a save brings to the part that follows it, or null.
 * `cut` is what `cutAgain` gave.
 */
export async function effectOnNextPart({tx}, before, saved, {cause, cut}) {
  if (!before.clockOut) return null;
  const proof =
    ['punch', 'restore', 'switch'].includes(cause) && lateProof(before, saved);
  if (!proof && !cut && SHAPING.every(name => before[name] === saved[name]))
    return null;
  const entry = await nextPart(tx, saved);
  if (!entry) return null;
  const effect = combine(
    {entry, changes: cut?.next},
    joinEffect(saved, {...entry, ...cut?.next}),
    proof,
  );
  if (!effect.lower.includes('no_clock_in')) return effect;
  const entries = await tx.list('entries', overlapping(entry));
  return withStanding({entries}, entry, effect);
}

/** The effect on a later part of a manager's moving its start, or restoring it. */
export async function effectOfEditedPart({tx}, before, after) {
  const isMoved =
    after.clockIn !== before.clockIn || before.standing === 'void';
  if (!after.continuesId || !isMoved) return null;
  return joinEffect(await tx.get('entries', {id: after.continuesId}), after);
}

const partsBeside = (tx, {id, continuesId}) =>
  tx.list('entries', [{id: [continuesId].filter(Boolean)}, {continuesId: id}]);

/** `movedSwitches`, for an entry's parts as they are stored. */
export const findMovedSwitches = async ({tx}, before, after) =>
  movedSwitches(before, after, await partsBeside(tx, before));

/** `changes` to an entry, with `typedCut`'s seconds in any time that they give for a Switch. */
export async function withTypedCuts(w, before, changes) {
  const after = {...before, ...changes};
  const isNew = name => after[name] && after[name] !== before[name];
  if (!before.clockIn || !['clockIn', 'clockOut'].some(isNew)) return changes;
  const beside = await partsBeside(w.tx, before);
  const [last, next] = [partBefore(before, beside), partAfter(before, beside)];
  if (!last && !next) return changes;

  const policy = await policyOfShift(w, after);
  const breaks = [last, after, next].flatMap(part => part?.breaks ?? []);
  const cutIn = ({clockIn}, at, ends) =>
    typedCut(
      {clockIn, breaks},
      {at, latest: [...ends, w.now].filter(Boolean).sort()[0]},
      policy,
    );
  const cuts = {};
  if (last && isNew('clockIn')) {
    cuts.clockIn = cutIn(last, after.clockIn, [last.clockOut, after.clockOut]);
  }
  if (next && isNew('clockOut')) {
    const rest = {...after, clockIn: after.clockOut, clockOut: next.clockOut};
    const between = await findCollision(w.tx, rest, [next.id]);
    const ends = [between?.clockIn, next.clockOut];
    cuts.clockOut = cutIn({...after, ...cuts}, after.clockOut, ends);
  }
  return {...changes, ...cuts};
}
