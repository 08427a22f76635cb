import {randomBytes, randomUUID} from 'node:crypto';
import {Refusal} from '@punchwell/rules/refusal';
import {announce, ownerOf} from './events/announce.js';

/** Locks the organisation's row until the transaction ends, so revisions commit in order. */
async function takeRevision(tx, orgId, clock) {
  const [org] = await tx.increment('orgs', {id: orgId}, 'lastRevision');
  if (!org) throw new Refusal('not_found');
  const now = clock.now();
  // A restored backup hands out the same numbers again. The stamp tells the two apart.
  const stamp = randomBytes(6).toString('hex');
  await tx.insert('revisions', {
    orgId,
    revision: org.lastRevision,
    stamp,
    at: now,
  });
  return {org, now};
}

function createWriter(tx, {org, now}, {changes, callbacks, events}) {
  const {id: orgId, lastRevision: revision} = org;

  function note(table, row) {
    if (!row) throw new Refusal('not_found');
    if (table === 'orgs') org = row;
    changes.set(row.id, {table, row});
    return row;
  }

  const own = (table, id) => (table === 'orgs' ? {id: orgId} : {id, orgId});

  /** Takes a row off its owner's phone, because it is gone or is now someone else's. */
  async function withdraw(table, row) {
    const {id} = row;
    const userId = ownerOf(table, row);
    const deletion = {id, orgId, userId, kind: table, revision, at: now};
    await tx.insert('syncDeletions', deletion);
    changes.set(deletion, {table: 'syncDeletions', row: deletion});
  }

  return {
    orgId,
    now,
    revision,
    tx,
    withdraw,
    org: async () => org,
    afterCommit: callback => void callbacks.push(callback),
    emit: (...event) => void callbacks.push(() => events.emit(...event)),

    async insert(table, fields) {
      const row = {id: randomUUID(), ...fields, orgId, revision};
      return note(table, await tx.insert(table, row));
    },

    async update(table, id, fields) {
      const rows = await tx.update(table, own(table, id), {
        ...fields,
        revision,
      });
      return note(table, rows[0]);
    },

    async remove(table, id) {
      const row = note(table, (await tx.remove(table, own(table, id)))[0]);
      await withdraw(table, row);
      return row;
    },
  };
}

/**
 * `write(orgId, work)` is how every synced record changes: in one transaction, under the
 * organisation's next revision, and announced after commit. `before(tx)` runs first in the
 * same transaction, for an organisation that doesn't exist yet.
 */
export const createWrite = ({store, clock, events, log}) =>
  async function write(orgId, work, {before} = {}) {
    const done = {changes: new Map(), callbacks: [], events};
    const result = await store.transaction(async tx => {
      await before?.(tx);
      return work(createWriter(tx, await takeRevision(tx, orgId, clock), done));
    });
    const tell = () => announce(events, orgId, [...done.changes.values()]);
    for (const callback of [tell, ...done.callbacks]) {
      try {
        await callback();
      } catch (err) {
        log.error({err}, 'A step after a commit failed');
      }
    }
    return result;
  };
