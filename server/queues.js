import {Refusal} from '@punchwell/rules/refusal';
import {Semaphore, withTimeout} from 'async-mutex';

/**
 * Makes `queue(key, work)`, which runs the work of one key in order of arrival, `atOnce` at a time.
 * It refuses work when its key has `most` running or waiting, or after a wait of `waitMs`.
 */
function queueByKey({atOnce = 1, most = Infinity, waitMs, refusal}) {
  const lines = new Map();
  const refuse = () => new Refusal(refusal, {retryAfterSec: 5});
  return async (key, work) => {
    const line = lines.get(key) ?? {length: 0, turns: new Semaphore(atOnce)};
    if (line.length >= most) throw refuse();
    lines.set(key, line);
    line.length += 1;
    try {
      const turns = waitMs
        ? withTimeout(line.turns, waitMs, refuse())
        : line.turns;
      return await turns.runExclusive(() => work());
    } finally {
      line.length -= 1;
      if (line.length === 0) lines.delete(key);
    }
  };
}

function sharedQueue(atOnce) {
  const turns = new Semaphore(atOnce);
  return work => turns.runExclusive(() => work());
}

/** How many photos, reports or downloads one account may have under way. */
export const MOST_PER_ACCOUNT = 20;

/** How many stored mails are sent at once. */
export const BULK_MAILS_AT_ONCE = 2;

/**
 * Where work waits for something that everyone on this server shares, so that nobody can take
 * all of it. Work that waits here holds no database connection.
 */
export function createQueues({DATABASE_CONNECTIONS}) {
  const perAccount = {most: MOST_PER_ACCOUNT, refusal: 'too_many_at_once'};
  const inTurn = {waitMs: 20_000, refusal: 'server_busy'};
  const ownReports = queueByKey(perAccount);
  const allReports = sharedQueue(DATABASE_CONNECTIONS > 4 ? 2 : 1);

  return {
    /** By organisation: its writes, other than punches. */
    writes: queueByKey(inTurn),

    /** By organisation: its punches, which its row's lock lets through one at a time anyway. */
    punches: queueByKey(inTurn),

    /** By account: photos for the matcher, whose own queue then has one at most from each. */
    photos: queueByKey({...perAccount, refusal: 'face_busy'}),

    /** By account: reads that may take seconds of a connection and of the processor. */
    reports: (userId, work) => ownReports(userId, () => allReports(work)),

    /** By account: files that take up disk until their reader has finished. */
    downloads: queueByKey({...perAccount, atOnce: MOST_PER_ACCOUNT}),

    /** Mail that nobody is waiting for. */
    mails: sharedQueue(BULK_MAILS_AT_ONCE),
  };
}
