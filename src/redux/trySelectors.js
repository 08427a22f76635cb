import {MINUTE_MS, addMs, msBetween} from '@punchwell/rules/calendar';
import {LIMITS} from '@punchwell/rules/limits';
import {LOCK_MS} from '@punchwell/rules/lockout';
import {later} from '@punchwell/rules/punches';
import {likelyStart, triesLeadingTo} from '@punchwell/rules/tries';
import {
  selectCurrentEntry,
  selectMyEntries,
  selectMySites,
} from './punchSelectors';
import {selectMyShifts} from './scheduleSelectors';
import {selectMe} from './selectors';

/** The tries among the phone's notes. Version 1.0 noted only the first one's time. */
export const triesIn = ({tries}) =>
  tries?.firstAt ? [{at: tries.firstAt, siteId: tries.siteId}] : (tries ?? []);

/** A face lock is synced, so it tells of a try that was made on another phone. */
function withLock(tries, {lockedUntil}) {
  if (!lockedUntil) return tries;
  const lock = {at: addMs(lockedUntil, -LOCK_MS), refusal: 'face_locked'};
  const isKnown = ({at, refusal}) =>
    refusal === lock.refusal && Math.abs(msBetween(at, lock.at)) < MINUTE_MS;
  return tries.some(isKnown)
    ? tries
    : [...tries, lock].sort((a, b) => msBetween(b.at, a.at));
}

/** My tries to start the shift that I haven't started at `now`. */
function selectTries(state, now) {
  if (selectCurrentEntry(state)) return [];
  const lastWorked = selectMyEntries(state)
    .filter(({standing}) => standing !== 'void')
    .map(({clockIn, clockOut}) => clockOut ?? clockIn)
    .reduce(later, '');
  const tries = withLock(triesIn(state.punches.notes), selectMe(state));
  return triesLeadingTo(
    tries.filter(({at}) => at >= lastWorked),
    now,
  ).slice(0, LIMITS.tries.max);
}

/** The `{startAt, siteId, tries}` that "Ask my manager" offers at `now`. */
export function selectLikelyStart(state, now) {
  const tries = selectTries(state, now);
  const sites = selectMySites(state);
  const shifts = selectMyShifts(state);
  return {tries, ...likelyStart({tries, sites, shifts, now})};
}
