import {
  HOLD_FLAGS,
  TIME_FLAGS,
  isLongBreak,
  mergeFlags,
  timeFlags,
} from '@punchwell/rules/flags';

const endedLongBreaks = ({breaks}) =>
  breaks.filter(rest => rest.end && isLongBreak(rest)).length;

// Accepting a shift or a break while it runs doesn't vouch for how long it turns out to be.
const HAS_JUST_ENDED = {
  over_16h: (before, after) => !before.clockOut && after.clockOut,
  long_break: (before, after) =>
    endedLongBreaks(after) > endedLongBreaks(before),
};

/**
 * The flag columns of an entry after a change. A review settles the flags that the manager
 * could see; one that the change itself brings about waits for the next review.
 */
export function flagsAfter(before, after, {raise, lower, isReview, now}) {
  const holding = timeFlags(after, now);
  const raised = [
    ...raise,
    ...holding.filter(
      flag =>
        !before.flags.includes(flag) ||
        (!isReview && HAS_JUST_ENDED[flag](before, after)),
    ),
  ];
  const stillTrue = flag =>
    TIME_FLAGS.includes(flag) ? holding.includes(flag) : !lower.includes(flag);
  const keepsItHeld = flag =>
    after.standing === 'held' && HOLD_FLAGS.includes(flag);
  const unseen = before.openFlags.filter(isReview ? keepsItHeld : stillTrue);
  const openFlags = after.standing === 'void' ? [] : mergeFlags(unseen, raised);
  return {
    flags: mergeFlags(before.flags.filter(stillTrue), raised),
    openFlags,
    inReview: openFlags.length > 0,
  };
}
