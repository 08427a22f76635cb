import {HOLD_FLAGS, SHIFT_FLAGS} from '@punchwell/rules/flags';
import {followsOn} from '@punchwell/rules/hours/pieces';
import {isProvisional} from '@punchwell/rules/provisional';
import {combine, withStanding} from '@punchwell/rules/punch/effects';
import {movedSwitches, shiftStart} from '@punchwell/rules/switches';
import {overlapping} from './entries.js';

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

const SHAPING = ['clockIn', 'firstClockIn', 'clockOut', 'standing'];

/** The `{entry, changes, raise, lower}` that a save brings to the part that follows it, or null. */
export async function effectOnNextPart({tx}, before, saved, cause) {
  if (!before.clockOut) return null;
  const proof =
    ['punch', 'restore', 'switch'].includes(cause) && lateProof(before, saved);
  if (!proof && SHAPING.every(name => before[name] === saved[name]))
    return null;
  const entry = await tx.get('entries', {
    continuesId: saved.id,
    standing: {not: 'void'},
  });
  if (!entry) return null;
  const effect = combine({entry}, joinEffect(saved, entry), proof);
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

/** `movedSwitches`, for an entry's parts as they are stored. */
export async function findMovedSwitches({tx}, before, after) {
  const beside = await tx.list('entries', [
    {id: [before.continuesId].filter(Boolean)},
    {continuesId: before.id},
  ]);
  return movedSwitches(before, after, beside);
}
