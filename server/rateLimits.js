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
  codes: {name: 'codes', max: 5, windowMs: 15 * MINUTE_MS},
  dailyCodes: {name: 'dailyCodes', max: 30, windowMs: DAY_MS},
  newOrgs: {name: 'newOrgs', max: 300, windowMs: HOUR_MS},
  invitations: {name: 'invitations', max: 5000, windowMs: DAY_MS},
  erasures: {name: 'erasures', max: 20, windowMs: DAY_MS},
  copies: {name: 'copies', max: 30, windowMs: HOUR_MS},
};

// A subject may be an email or network address, so only a keyed hash of it is stored.
const keyOf = ({cipher}, {name}, subject) =>
  cipher.digest(`limit ${name} ${subject}`);

/** Counts one use by `subject`, and refuses once there are more than `rate` allows. */
export async function checkRateLimit(ctx, rate, subject) {
  const now = ctx.clock.now();
  const {hits, resetAt} = await ctx.store.countHit({
    key: keyOf(ctx, rate, subject),
    now,
    resetAt: addMs(now, rate.windowMs),
  });
  if (hits <= rate.max) return;
  const waitMs = msBetween(now, resetAt);
  throw new Refusal('too_often', {
    minutes: Math.ceil(waitMs / MINUTE_MS),
    retryAfterSec: Math.ceil(waitMs / SECOND_MS),
  });
}

/** Takes back one use that came to nothing. */
export async function refundRateLimit(ctx, rate, subject) {
  const where = {key: keyOf(ctx, rate, subject), hits: {gt: 0}};
  await ctx.store.increment('rateLimits', where, 'hits', -1);
}

/** Starts the counts afresh. */
export async function resetRateLimits(ctx, rates, subject) {
  const key = rates.map(rate => keyOf(ctx, rate, subject));
  await ctx.store.remove('rateLimits', {key});
}
