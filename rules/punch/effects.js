import {overlaps} from '../entryChecks.js';
import {HOLD_FLAGS} from '../flags.js';
import {CLOCK_IN, punchChanges} from '../punches.js';
import {countedAmong} from '../standing.js';

// An effect is any part of what `applyPunch` answers. These are its outcomes.

/** It changed a counted entry. */
const APPLIED = 'applied';
/** It went to an entry that counts nothing until a manager says so. */
const HELD = 'held';
/** It began a shift, but arrived after the person's deactivation, where its entry ends. */
export const CUT_SHORT = 'cut_short';
/** It couldn't change its entry, so it went into a correction request. */
export const PROPOSED = 'proposed';
/** Its entry was in no state to take it. */
export const NOT_APPLIED = 'not_applied';

/** Several effects as one. Flags add up, and otherwise the last wins. Skips falsy ones. */
export const combine = (...effects) =>
  effects.filter(Boolean).reduce(
    (sum, {changes, raise = [], lower = [], ...rest}) => ({
      ...sum,
      ...rest,
      changes: {...sum.changes, ...changes},
      raise: [...sum.raise, ...raise],
      lower: [...sum.lower, ...lower],
    }),
    {changes: {}, raise: [], lower: []},
  );

/** The first fields of an entry. It is held until `withStanding` finds nothing against it. */
export const newEntry = (person, clientId, clockIn) => ({
  userId: person.id,
  clientId,
  standing: 'held',
  ...punchChanges(null, CLOCK_IN, clockIn),
});

export const pendingFor = ({requests}, entry) =>
  requests.find(({entryId}) => entryId === entry.id);

function needsManager({editedBy, openFlags = []}, {raise, lower}) {
  const holds = [...openFlags, ...raise].filter(
    flag => HOLD_FLAGS.includes(flag) && !lower.includes(flag),
  );
  return Boolean(editedBy) || holds.some(flag => flag !== 'overlap');
}

function standingEffect({entries}, entry, effect) {
  const after = {...entry, ...effect.changes};
  if (after.standing === 'counted') return {outcome: APPLIED};
  if (after.standing === 'void' || needsManager(entry, effect)) {
    return {outcome: HELD};
  }
  return countedAmong(entries).some(other => overlaps(other, after))
    ? {outcome: HELD, raise: ['overlap']}
    : {outcome: APPLIED, changes: {standing: 'counted'}, lower: ['overlap']};
}

/**
 * Combines a punch's effects on an entry, and makes a held entry count once it overlaps no other.
 * An open entry overlaps every later one, so its clock-out is often what frees it.
 */
export function withStanding(known, entry, ...effects) {
  const effect = combine(...effects);
  const standing = standingEffect(known, entry, effect);
  const outcome = effect.outcome ?? standing.outcome;
  return combine(effect, standing, {outcome});
}
