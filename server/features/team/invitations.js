import {MINUTE_MS, addMs} from '@punchwell/rules/calendar';
import {Refusal} from '@punchwell/rules/refusal';
import {lockPermitted} from '../../access/guard.js';
import {findVisible} from '../../access/scope.js';
import {holdMails, releaseMails, sendDue} from '../../mail/outbox.js';
import {RATES, areUsedUp, checkRateLimit} from '../../rateLimits.js';
import {accountMail, countedAs} from './mails.js';

// A write only marks people as due an invitation. Each mail is made afterwards, in a short
// transaction of its own, so that inviting thousands holds up no punch and shares no locks.

/** A second invitation sooner than this is a double tap, or a second manager with the same idea. */
export const RESEND_AFTER_MS = 10 * MINUTE_MS;
// Other mail takes its turn between batches.
const BATCH = 10;

const canBeInvited = ({active, email}) => active && Boolean(email);

/** Moves one due invitation to the outbox. Refuses, and leaves it due, once the organisation has had its day's share. */
const prepare = (ctx, org, id) =>
  ctx.store.transaction(async tx => {
    const due = {id, invitationDue: true};
    const [person] = await tx.update('users', due, {invitationDue: false});
    if (!person || !canBeInvited(person)) return;
    const counting = {...ctx, store: tx};
    await checkRateLimit(counting, RATES.invitations, org.id);
    const mail = await accountMail(counting, 'invitation', person, org);
    if (!mail) return;
    const now = ctx.clock.now();
    await holdMails(ctx, {tx, now}, id, [mail]);
    await releaseMails(tx, id, now);
  });

async function send(ctx, orgId, ids) {
  const org = await ctx.store.get('orgs', {id: orgId});
  for (let at = 0; at < ids.length && !ctx.jobs.isStopping(); at += BATCH) {
    const batch = ids.slice(at, at + BATCH);
    try {
      for (const id of batch) await prepare(ctx, org, id);
    } catch (error) {
      if (error instanceof Refusal) return;
      throw error;
    } finally {
      await Promise.all(batch.map(aboutId => sendDue(ctx, {aboutId})));
    }
  }
}

/** For those that a restart or the daily limit left behind. */
export async function sendDueInvitations(ctx) {
  const due = await ctx.store.list(
    'users',
    {invitationDue: true},
    {columns: ['id', 'orgId'], orderBy: ['email']},
  );
  for (const orgId of new Set(due.map(each => each.orgId))) {
    const own = due.filter(each => each.orgId === orgId);
    await send(
      ctx,
      orgId,
      own.map(({id}) => id),
    );
  }
}

const marksOf = w => ({invitedAt: w.now, invitationDue: true});

/** Once the write has committed, mails those of `people` who can be invited, in the order of their addresses. Answers with their ids. */
function sendAfterCommit(ctx, w, people) {
  const ids = people
    .filter(canBeInvited)
    .toSorted((a, b) => (a.email < b.email ? -1 : 1))
    .map(({id}) => id);
  w.afterCommit(() =>
    ctx.jobs.background('send invitations', () => send(ctx, w.orgId, ids)),
  );
  return ids;
}

/**
 * Invites those of `people` who are active and have an address, and answers with their changed
 * rows. An account works whether or not its invitation arrives.
 */
async function invitePeople(ctx, w, people, changes) {
  if (!people.some(canBeInvited)) return [];
  const id = sendAfterCommit(ctx, w, people);
  return w.updateWhere('users', {id}, {...changes, ...marksOf(w)});
}

/** The same for rows that this write is about to insert, which spares it writing each twice. */
export function invitedAsAdded(ctx, w, rows) {
  sendAfterCommit(ctx, w, rows);
  return rows.map(row => ({
    ...row,
    ...(canBeInvited(row) ? marksOf(w) : {invitationDue: false}),
  }));
}

/** The same for one person. It answers with them as they now are. */
export async function invitePerson(ctx, w, person) {
  const [invited] = await invitePeople(ctx, w, [person]);
  return invited ?? person;
}

/** Invites one person, or everyone, who has never signed in. Counts those invited and those passed over. */
export const inviteAgain = (ctx, {user, session}, {userId, locale}) =>
  ctx.write(user.orgId, async w => {
    const manager = await lockPermitted(ctx, w.tx, session, 'managePeople');
    const named = userId
      ? [await findVisible(w.tx, manager, 'users', userId)]
      : await w.tx.list('users', {orgId: w.orgId, neverSignedIn: true});
    const waiting = named.filter(
      each => each.neverSignedIn && canBeInvited(each),
    );

    const lately = addMs(w.now, -RESEND_AFTER_MS);
    const hasOne = each =>
      (each.invitationDue || each.invitedAt > lately) &&
      (locale ?? each.locale) === each.locale;
    const wanted = waiting.filter(each => !hasOne(each));
    const usedUp = await areUsedUp(
      {...ctx, store: w.tx},
      RATES.orgMailsTo,
      wanted.map(each => countedAs('invitation', each)),
    );
    const allowed = wanted.filter((each, i) => !usedUp[i]);
    await invitePeople(ctx, w, allowed, locale && {locale});
    return {
      invited: allowed.length,
      justInvited: waiting.length - wanted.length,
      enoughToday: wanted.length - allowed.length,
    };
  });
