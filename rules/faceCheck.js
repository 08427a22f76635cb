import {DAY_MS, HOUR_MS, addMs, msBetween} from './calendar.js';
import {workDateOf} from './payRules.js';
import {RETENTION_DAYS} from './privacy.js';

/** Every version of the consent text, ending with the one that enrolment shows. */
export const CONSENT_VERSIONS = [1, 2];
export const CONSENT_VERSION = CONSENT_VERSIONS.at(-1);

export const allowsLearning = consentVersion => consentVersion >= 2;

/** How many stills may follow the first, to show the head turned. */
export const MOST_TURNED_STILLS = 2;

/** Whether a person's selfie must show a head turn. A manager can excuse them, or everyone. */
export const mustTurn = (org, person) => org.headTurn && person.headTurn;

// A miss is a wrong face, or the right one refused for not turning. It is remembered, as the
// instant at which it lapses, until a selfie next starts a shift.

/** A pass that follows this many misses is flagged. */
export const MISSES_FLAGGED = 3;

const LIVE_MISS_LIFE_MS = 12 * HOUR_MS;
// Queued tries have no lockout, so their misses are remembered for longer.
const QUEUED_MISS_LIFE_MS = RETENTION_DAYS.selfies * DAY_MS;

export const countMisses = (misses, now) =>
  misses.filter(lapsesAt => lapsesAt > now).length;

export const withMiss = (misses, {queued}, now) =>
  [...misses, addMs(now, queued ? QUEUED_MISS_LIFE_MS : LIVE_MISS_LIFE_MS)]
    .sort()
    .slice(-MISSES_FLAGGED);

// Selfies just before and after midnight look too alike to count as two days.
const LEARNING_GAP_MS = 8 * HOUR_MS;

/** Whether a selfie taken `at` is from another day than the reference's latest photo. */
export const isAnotherDay = (org, latestAt, at) =>
  msBetween(latestAt, at) >= LEARNING_GAP_MS &&
  workDateOf(org, latestAt) !== workDateOf(org, at);
