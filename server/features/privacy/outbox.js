import {randomUUID} from 'node:crypto';
import {DAY_MS, MINUTE_MS, addMs} from '@punchwell/rules/calendar';
import {RETENTION_DAYS} from '@punchwell/rules/privacy';

const TABLE = 'closingMails';

export const RETRY_MS = 5 * MINUTE_MS;

/** Stores a request's mails, encrypted, in the write that erases what they were made from. */
export const holdMails = ({cipher}, w, requestId, mails) =>
  w.tx.insert(
    TABLE,
    mails.map(mail => ({
      id: randomUUID(),
      requestId,
      sealed: cipher.encrypt(JSON.stringify(mail)),
      sendAt: null,
      expiresAt: addMs(w.now, RETENTION_DAYS.unsentMail * DAY_MS),
    })),
  );

/** A receipt says that everything is gone, so it is held until that is true. */
export const releaseMails = (tx, requestId, now) =>
  tx.update(TABLE, {requestId, sendAt: null}, {sendAt: now});

async function send({store, mailer, cipher, clock}, id) {
  // Putting off the next try is also how one server claims the mail.
  const [claimed] = await store.update(
    TABLE,
    {id, sendAt: {lte: clock.now()}},
    {sendAt: addMs(clock.now(), RETRY_MS)},
  );
  if (!claimed) return;
  await mailer.send(JSON.parse(cipher.decrypt(claimed.sealed)));
  await store.remove(TABLE, {id});
}

export async function sendDueMails(ctx) {
  const past = {lte: ctx.clock.now()};
  await ctx.store.remove(TABLE, {expiresAt: past});
  const due = await ctx.store.list(TABLE, {sendAt: past}, {columns: ['id']});
  for (const {id} of due) {
    await send(ctx, id).catch(err =>
      ctx.log.warn({err}, 'A closing mail could not be sent yet'),
    );
  }
}
