import {randomBytes} from 'node:crypto';
import {Refusal} from '@punchwell/rules/refusal';
import {announce} from './events/announce.js';
import {createWriter} from './writer.js';

/** How far ahead a long write takes its revision. The punches that pass it use those between. */
export const LONG_WRITE_REVISIONS = 5000;

/** Locks the organisation's row until the transaction ends, so revisions commit in order. */
async function takeRevision(tx, orgId, clock, atLeast = 0) {
  // A restored backup hands out the same numbers again. The stamp tells the two apart.
  const stamp = randomBytes(6).toString('hex');
  const org = await tx.nextRevision({orgId, stamp, at: clock.now(), atLeast});
  if (!org) throw new Refusal('not_found');
  return org;
}

const beginShort = async (tx, orgId, clock) => ({
  org: await takeRevision(tx, orgId, clock),
  holdPunches: async () => [],
});

async function beginLong(tx, orgId, clock) {
  const org = await tx.get('orgs', {id: orgId});
  if (!org) throw new Refusal('not_found');
  const since = org.lastRevision;
  const revision = since + LONG_WRITE_REVISIONS;

  async function hold() {
    const {lastRevision} = await takeRevision(tx, orgId, clock, revision);
    if (lastRevision !== revision) {
      throw new Refusal('server_busy', {retryAfterSec: 5});
    }
    const punched = {orgId, revision: {gt: since, lt: revision}};
    const entries = await tx.list('entries', punched, {columns: ['userId']});
    return [...new Set(entries.map(({userId}) => userId))];
  }

  let held;
  return {
    org: {...org, lastRevision: revision},
    holdPunches: () => (held ??= hold()),
  };
}

/**
 * `write(orgId, work)` is how every synced record changes: in one transaction, under the
 * organisation's next revision, and announced after commit. `before(tx)` runs first in the
 * same transaction, for an organisation that doesn't exist yet.
 *
 * An organisation's writes take turns, except that one which `isPunch` may pass one which `isLong`.
 * So until a long write calls `w.holdPunches()`, it must change and lock nothing that a punch
 * does: the organisation, people who already exist, entries, requests and published shifts.
 */
export const createWrite = ctx =>
  async function write(orgId, work, {before, isPunch, isLong} = {}) {
    const {store, clock, queues, log} = ctx;
    const done = {changes: new Map(), callbacks: []};
    const begin = isLong ? beginLong : beginShort;
    const transact = () =>
      store.transaction(async tx => {
        await before?.(tx);
        if (!isPunch) await tx.takeTurn(orgId);
        const begun = await begin(tx, orgId, clock);
        const w = createWriter(tx, {now: clock.now(), ...begun}, done);
        const answer = await work(w);
        await w.holdPunches();
        return answer;
      });
    const queue = isPunch ? queues.punches : queues.writes;
    const result = await queue(orgId, transact);
    const tell = () => announce(ctx, orgId, [...done.changes.values()]);
    for (const callback of [tell, ...done.callbacks]) {
      try {
        await callback(ctx);
      } catch (err) {
        log.error({err}, 'A step after a commit failed');
      }
    }
    return result;
  };
