import {Socket} from 'node:net';
import {Refusal} from '@punchwell/rules/refusal';
import pTimeout, {TimeoutError} from 'p-timeout';
import pg from 'pg';
import {connectionOptions} from './connection.js';

const CHECK_MS = 1000;
const ANSWER_MS = 3000;

const cut = socket => socket.destroy(new Refusal('not_ready'));

/**
 * Notices a database that has stopped answering, which a slow query alone can't tell. After a
 * silent second, it asks on a spare connection. If that is silent too, it fails every query at once
 * until the database answers again.
 */
export function createWatchdog({url, isWaiting, log}) {
  const spare = new pg.Pool({
    ...connectionOptions(url),
    max: 1,
    // Just after each question is given up, so that the next gets a new connection.
    connectionTimeoutMillis: ANSWER_MS + 100,
    query_timeout: ANSWER_MS + 100,
  }).on('error', () => {});
  const sockets = new Set();
  let answers = 0;
  let isFrozen = false;
  let asking = null;

  function refuseIfFrozen() {
    if (isFrozen) throw new Refusal('not_ready');
  }

  function giveUp() {
    if (!isFrozen) log.error('The database has stopped answering');
    isFrozen = true;
    sockets.forEach(cut);
  }

  async function ask() {
    const answersBefore = answers;
    try {
      await pTimeout(spare.query('select 1'), {milliseconds: ANSWER_MS});
      isFrozen = false;
    } catch (error) {
      if (error instanceof TimeoutError && answers === answersBefore) giveUp();
      throw error;
    }
  }

  const ping = () => (asking ??= ask().finally(() => (asking = null)));

  let answersAtLastCheck = 0;
  const timer = setInterval(() => {
    const isSilent = isWaiting() && answers === answersAtLastCheck;
    answersAtLastCheck = answers;
    if (isSilent || isFrozen) ping().catch(() => {});
  }, CHECK_MS).unref();

  return {
    /** The socket for a new connection of the pool. */
    openSocket() {
      const socket = new Socket().once('close', () => sockets.delete(socket));
      sockets.add(socket);
      if (isFrozen) process.nextTick(cut, socket);
      return socket;
    },
    refuseIfFrozen,
    noteAnswer: () => void (answers += 1),
    /** Rejects within a few seconds if the database doesn't answer, however busy the pool is. */
    ping,
    async close() {
      clearInterval(timer);
      if (!spare.ending) await spare.end();
    },
  };
}
