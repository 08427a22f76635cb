import {randomUUID} from 'node:crypto';
import {DAY_MS, MINUTE_MS, addMs, msBetween} from '@punchwell/rules/calendar';
import {RETENTION_DAYS} from '@punchwell/rules/privacy';

// Mail that nobody is waiting for is stored, encrypted, by the write that causes it, and tried
// until it goes. Its `aboutId` is the person or deletion request that it belongs to.

const TABLE = 'outbox';

export const RETRY_MS = 5 * MINUTE_MS;

/** Stores mails that wait for `releaseMails`. One for a person with no address is dropped. */
export const holdMails = ({cipher}, w, aboutId, mails) =>
  w.tx.insert(
    TABLE,
    mails
      .filter(({to}) => to)
      .map(mail => ({
        id: randomUUID(),
        aboutId,
        sealed: cipher.encrypt(JSON.stringify(mail)),
        createdAt: w.now,
        sendAt: null,
      })),
  );

export const releaseMails = (tx, aboutId, now) =>
  tx.update(TABLE, {aboutId, sendAt: null}, {sendAt: now});

export const cancelMails = (tx, aboutId) => tx.remove(TABLE, {aboutId});

async function send({store, mailer, cipher, clock, jobs}, {id, createdAt}) {
  if (jobs.isStopping()) return;
  const now = clock.now();
  // Ever less often, since the address may simply not exist.
  const waitMs = Math.max(RETRY_MS, msBetween(createdAt, now) / 4);
  // Putting off the next try is also how one server claims the mail.
  const [claimed] = await store.update(
    TABLE,
    {id, sendAt: {lte: now}},
    {sendAt: addMs(now, waitMs)},
  );
  if (!claimed) return;
  await mailer.send(JSON.parse(cipher.decrypt(claimed.sealed)), {bulk: true});
  await store.remove(TABLE, {id});
}

/** Tries the mails that are due among those that meet `where`. */
export async function sendDue(ctx, where) {
  const due = {...where, sendAt: {lte: ctx.clock.now()}};
  const columns = ['id', 'createdAt'];
  for (const mail of await ctx.store.list(TABLE, due, {columns})) {
    await ctx.queues
      .mails(() => send(ctx, mail))
      .catch(err => ctx.log.warn({err}, 'A mail could not be sent yet'));
  }
}

/** Tries mails that have just been released, without waiting for them. */
export const startSending = (ctx, aboutId) =>
  ctx.jobs.background('send mail', () => sendDue(ctx, {aboutId}));

/** Sends a mail once the write has committed. */
export async function queueMail(ctx, w, aboutId, mail) {
  await holdMails(ctx, w, aboutId, [mail]);
  await releaseMails(w.tx, aboutId, w.now);
  w.afterCommit(() => startSending(ctx, aboutId));
}

export function scheduleMail(ctx) {
  ctx.jobs.every('send mail', MINUTE_MS, async () => {
    const oldest = addMs(ctx.clock.now(), -RETENTION_DAYS.unsentMail * DAY_MS);
    await ctx.store.remove(TABLE, {createdAt: {lte: oldest}});
    await sendDue(ctx);
  });
}
