import {randomBytes} from 'node:crypto';
import {Refusal} from '@punchwell/rules/refusal';
import {announce} from './events/announce.js';
import {createWriter} from './writer.js';

/** Locks the organisation's row until the transaction ends, so revisions commit in order. */
async function takeRevision(tx, orgId, clock) {
  // A restored backup hands out the same numbers again. The stamp tells the two apart.
  const stamp = randomBytes(6).toString('hex');
  const org = await tx.nextRevision({orgId, stamp, at: clock.now()});
  if (!org) throw new Refusal('not_found');
  return {org, now: clock.now()};
}

/**
 * `write(orgId, work)` is how every synced record changes: in one transaction, under the
 * organisation's next revision, and announced after commit. `before(tx)` runs first in the
 * same transaction, for an organisation that doesn't exist yet.
 */
export const createWrite = ctx =>
  async function write(orgId, work, {before} = {}) {
    const {store, clock, queues, log} = ctx;
    const done = {changes: new Map(), callbacks: []};
    const transact = () =>
      store.transaction(async tx => {
        await before?.(tx);
        return work(
          createWriter(tx, await takeRevision(tx, orgId, clock), done),
        );
      });
    const result = await queues.writes(orgId, transact);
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
