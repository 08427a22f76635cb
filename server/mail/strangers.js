import {RATES, countUse} from '../rateLimits.js';

/**
 * Any manager can give an account to any address. So this counts a mail to someone who has never
 * signed in to theirs, and says whether their mailbox has had enough for today.
 */
export async function isStrangerFlooded(ctx, {id, email}) {
  // Other organisations can't crowd out word about an account that is in use.
  if (await ctx.store.get('sessions', {userId: id})) return false;
  const mailbox = email.replace(/\+.*@/, '@');
  return (await countUse(ctx, RATES.mailsTo, mailbox)).left < 0;
}
