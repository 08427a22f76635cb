import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
  addMs,
  msBetween,
} from '@punchwell/rules/calendar';
import {Refusal} from '@punchwell/rules/refusal';

/** How often each thing may happen. The rate of requests is a setting. */
export const RATES = {
  codes: {name: 'codes', max: 30, windowMs: DAY_MS},
  guesses: {name: 'guesses', max: 150, windowMs: DAY_MS},
  networkGuesses: {name: 'networkGuesses', max: 20, windowMs: DAY_MS},
  guessesInARow: {name: 'guessesInARow', max: 10, windowMs: HOUR_MS},
  newEmails: {name: 'newEmails', max: 10, windowMs: HOUR_MS},
  orgMailsTo: {name: 'orgMailsTo', max: 3, windowMs: DAY_MS},
  mailsTo: {name: 'mailsTo', max: 20, windowMs: DAY_MS},
  newOrgs: {name: 'newOrgs', max: 300, windowMs: HOUR_MS},
  invitations: {name: 'invitations', max: 5000, windowMs: DAY_MS},
  pairings: {name: 'pairings', max: 20, windowMs: HOUR_MS},
  pins: {name: 'pins', max: 20, windowMs: DAY_MS},
  erasures: {name: 'erasures', max: 20, windowMs: DAY_MS},
  copies: {name: 'copies', max: 30, windowMs: HOUR_MS},
};

// A subject may be an email or network address, so only a keyed hash of it is stored.
const keyOf = ({cipher}, {name}, subject) =>
  cipher.digest(`limit ${name} ${subject}`);

/** Counts one use by `subject`. `left` is how many more `rate` allows, and negative once over. */
export async function countUse(ctx, rate, subject) {
  const now = ctx.clock.now();
  const {hits, resetAt} = await ctx.store.countHit({
    key: keyOf(ctx, rate, subject),
    now,
    resetAt: addMs(now, rate.windowMs),
  });
  return {left: rate.max - hits, waitMs: msBetween(now, resetAt)};
}

export const tooOften = (waitMs, details) =>
  new Refusal('too_often', {
    minutes: Math.ceil(waitMs / MINUTE_MS),
    retryAfterSec: Math.ceil(waitMs / SECOND_MS),
    ...details,
  });

/** Counts one use by `subject`, and refuses once there are more than `rate` allows. */
export async function checkRateLimit(ctx, rate, subject) {
  const {left, waitMs} = await countUse(ctx, rate, subject);
  if (left < 0) throw tooOften(waitMs);
}

/** Whether each of `subjects` has had all that `rate` allows. It counts nothing. */
export async function areUsedUp(ctx, rate, subjects) {
  const keys = subjects.map(subject => keyOf(ctx, rate, subject));
  const spent = {hits: {gte: rate.max}, resetAt: {gt: ctx.clock.now()}};
  const rows = await ctx.store.list('rateLimits', {key: keys, ...spent});
  const usedUp = new Set(rows.map(({key}) => key));
  return keys.map(key => usedUp.has(key));
}

/** Takes back one use that came to nothing. */
export async function refundRateLimit(ctx, rate, subject) {
  const where = {key: keyOf(ctx, rate, subject), hits: {gt: 0}};
  await ctx.store.increment('rateLimits', where, 'hits', -1);
}

/** Starts the count afresh. */
export async function resetRateLimit(ctx, rate, subject) {
  await ctx.store.remove('rateLimits', {key: keyOf(ctx, rate, subject)});
}
