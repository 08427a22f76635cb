import {auditChanges} from './audit.js';
import {
  FLAG_RULES,
  HOLD_FLAGS,
  QUESTION_FLAGS,
  TIME_FLAGS,
  doubtedMs,
  mergeFlags,
  timeFlags,
} from './flags.js';
import {lastPunchAt} from './punches.js';

/** The causes of a save in which a manager sets an entry's fields. */
export const EDITS = ['edit', 'correction'];
/** The causes of a save in which a manager has the entry in front of them. */
export const DECISIONS = [...EDITS, 'accept'];

/** Whether a save with this cause is a manager's answer to the flag. */
export function settles(cause, flag, before, after) {
  if (!EDITS.includes(cause)) return cause === 'accept';
  // A phone may be older than its server, and not know every flag.
  const {settledBy = []} = FLAG_RULES[flag] ?? {};
  const doubted = Array.isArray(settledBy) ? settledBy : settledBy(before);
  const changed = auditChanges(before, after).map(({field}) => field);
  return doubted.length > 0 && doubted.every(field => changed.includes(field));
}

// Measured at the clock-in, a shift or a break that is still running has no length yet.
const finishedMs = (flag, entry) => doubtedMs(flag, entry, entry.clockIn);

/** The time flags that a change brings about, or makes worse than when they were accepted. */
function newTimeFlags(before, after, cause, now) {
  // A punch from a queue may be days old, with the rest of its shift about to follow.
  const knownUntil = DECISIONS.includes(cause) ? now : lastPunchAt(after);
  return timeFlags(after, knownUntil).filter(
    flag =>
      !before.flags.includes(flag) ||
      finishedMs(flag, after) > finishedMs(flag, before),
  );
}

// Voiding an entry answered none of its flags, so they wait again once it is brought back.
const unanswered = ({standing, flags, openFlags}) =>
  standing === 'void'
    ? flags.filter(flag => !HOLD_FLAGS.includes(flag))
    : openFlags;

/** An entry's `{flags, openFlags, inReview}`, with the questions that its figures now ask. */
export function flagsWithQuestions(entry) {
  const asked = QUESTION_FLAGS.filter(flag => FLAG_RULES[flag].asks(entry));
  const waiting = asked.filter(flag => !FLAG_RULES[flag].answer(entry));
  const others = flags => flags.filter(flag => !QUESTION_FLAGS.includes(flag));
  const openFlags = mergeFlags(others(entry.openFlags), waiting);
  return {
    flags: mergeFlags(others(entry.flags), asked),
    openFlags,
    inReview: openFlags.length > 0,
  };
}

/**
 * The `{flags, openFlags, inReview}` of an entry after a change. `raise` lists flags to put up
 * for review, and `lower` those that have turned out untrue.
 */
export function flagsAfter(
  before,
  after,
  {cause, now, raise = [], lower = []},
) {
  const holding = timeFlags(after, now);
  const isTrue = flag =>
    TIME_FLAGS.includes(flag) ? holding.includes(flag) : !lower.includes(flag);
  const earned = newTimeFlags(before, after, cause, now);
  const waiting = [...unanswered(before).filter(isTrue), ...earned].filter(
    flag => !settles(cause, flag, before, after),
  );
  const openFlags = after.standing === 'void' ? [] : mergeFlags(waiting, raise);
  const flags = mergeFlags(before.flags.filter(isTrue), earned, raise);
  return flagsWithQuestions({...after, flags, openFlags});
}
