import {overlaps} from '@punchwell/rules/entryChecks';
import {HOLD_FLAGS} from '@punchwell/rules/flags';
import {HOURS_FIELDS} from '@punchwell/rules/overtime';
import {PROPOSED, combine, withStanding} from '@punchwell/rules/punch/effects';
import {NO_PLACE_OUT} from '@punchwell/rules/punch/positions';
import {
  BREAK_END,
  BREAK_START,
  CLOCK_OUT,
  clampTime,
  punchChanges,
  wrongState,
} from '@punchwell/rules/punches';
import {countedAmong} from '@punchwell/rules/standing';
import {wholeSecond} from '@punchwell/rules/wholeSeconds';
import {overlapping} from '../../record/entries.js';
import {blankEntry, saveEntry} from '../../record/saveEntry.js';

/** The kinds of punch that follow the one that begins a shift. */
export const FOLLOWING = [BREAK_START, BREAK_END, CLOCK_OUT];

const OURS_TO_SET = [
  'id',
  'userId',
  'version',
  'mealDecision',
  ...HOURS_FIELDS,
];

/** The effect that makes `stored` what the receipt says that it became. */
function asOnReceipt(stored, entry) {
  const columns = Object.keys(blankEntry()).filter(
    column => column in entry && !OURS_TO_SET.includes(column),
  );
  // A flag that was settled only in the lost span waits again, since no record says who did that.
  const raise = entry.flags.filter(
    flag =>
      entry.openFlags.includes(flag) ||
      !(stored.flags.includes(flag) || HOLD_FLAGS.includes(flag)),
  );
  const lower = stored.openFlags.filter(
    flag =>
      !raise.includes(flag) &&
      (HOLD_FLAGS.includes(flag) || !entry.flags.includes(flag)),
  );
  const changes = Object.fromEntries(columns.map(name => [name, entry[name]]));
  return {changes, raise, lower};
}

/** The same, with the punches that have been made since the restore applied again on top. */
function withLaterPunches(effect, stored, punches) {
  if (punches.length === 0) return effect;
  // Of the flags that they raised, these came only from the missing start of their shift.
  const explained = [...HOLD_FLAGS, 'out_of_order'];
  const start = {
    changes: {
      ...effect.changes,
      outOnSite: effect.changes.outOnSite ?? stored.outOnSite,
    },
    raise: effect.raise,
    lower: effect.lower.filter(flag => explained.includes(flag)),
  };
  return punches.reduce((sum, {kind, recordedAt}) => {
    const entry = sum.changes;
    const at = clampTime(entry, recordedAt, recordedAt);
    return wrongState(entry, kind)
      ? combine(sum, {raise: ['out_of_order']})
      : combine(sum, {changes: punchChanges(entry, kind, at)});
  }, start);
}

/** The effect that ends `last` where the part `next` begins, if it runs into it. */
export const endBefore = (last, {clockIn}) =>
  last.clockIn <= clockIn &&
  overlaps(last, {clockIn}) && {
    changes: {
      state: 'closed',
      clockOut: clockIn,
      breaks: last.breaks.filter(({end}) => end && end <= clockIn),
      ...NO_PLACE_OUT,
    },
  };

const endAt = ({changes: entry}, deactivatedAt) =>
  deactivatedAt &&
  !entry.clockOut && {
    changes: {
      clockOut: clampTime(entry, wholeSecond(deactivatedAt), deactivatedAt),
    },
    raise: ['account_ended'],
  };

// A manager may have typed in the same shift before this phone came back.
const holdIfOverlapping = ({changes: entry}, others) =>
  entry.standing === 'counted' &&
  countedAmong(others).some(other => overlaps(other, entry)) && {
    changes: {standing: 'held'},
    raise: ['overlap'],
  };

/** Counts the later entries that were held only because `stored` was still open in the backup. */
export async function freeHeldEntries(w, stored, options) {
  const candidates = await w.tx.list(
    'entries',
    {userId: stored.userId, id: {not: stored.id}, standing: 'held'},
    {orderBy: ['clockIn']},
  );
  for (const {id} of candidates.filter(each => overlaps(each, stored))) {
    // Counting one part of a shift may have changed the next.
    const held = await w.tx.get('entries', {id});
    const entries = await w.tx.list('entries', overlapping(held));
    const {changes, lower} = withStanding({entries}, held);
    if (changes.standing === 'counted')
      await saveEntry(w, held, changes, {...options, lower});
  }
}

/**
 * Brings an entry, which is `stored` if the database has it at all, up to what a receipt says.
 * `deactivatedAt` is when a deactivation has ended it since, if one has.
 */
export async function recoverEntry(w, person, stored, receipt, deactivatedAt) {
  const {entry, next, punches, asOf} = receipt;
  const before = stored ?? {...blankEntry(), id: entry.id};
  const nearby = await w.tx.list(
    'entries',
    [null, {gt: entry.clockIn}].map(clockOut => ({
      userId: person.id,
      clockOut,
    })),
    {orderBy: ['clockIn']},
  );
  const others = nearby.filter(({id}) => id !== before.id);
  const log = await w.tx.list(
    'punches',
    {entryId: before.id, kind: FOLLOWING, outcome: {not: PROPOSED}},
    {orderBy: ['revision']},
  );
  const laterPunches = log.filter(
    ({clientId}) => !punches.some(each => each.clientId === clientId),
  );

  let effect = withLaterPunches(
    asOnReceipt(before, entry),
    before,
    laterPunches,
  );
  effect = combine(effect, next && endBefore(effect.changes, next));
  effect = combine(effect, endAt(effect, deactivatedAt));
  effect = combine(effect, holdIfOverlapping(effect, others));
  const {changes, raise, lower} = effect;
  const options = {actorId: person.id, user: person};
  const saved = await saveEntry(
    {...w, now: asOf},
    stored,
    {...changes, id: before.id, userId: person.id},
    {...options, cause: 'restore', raise, lower},
  );
  if (stored?.standing === 'counted') {
    await freeHeldEntries(w, stored, options);
  }
  return saved;
}
