import {randomUUID} from 'node:crypto';
import {RECORDS, isDraft, ownerOf} from '@punchwell/rules/records';
import {Refusal} from '@punchwell/rules/refusal';
import {inSlices} from './slices.js';
import {and} from './store/where.js';

/**
 * The `w` of one write. It keeps every change inside the organisation, stamps it with the write's
 * revision, and notes it in `changes` to be announced.
 */
export function createWriter(
  tx,
  {org, now, holdPunches},
  {changes, callbacks},
) {
  const {id: orgId, lastRevision: revision} = org;
  const locks = new Map();

  const inOrg = (kind, where) =>
    and(kind === 'orgs' ? {id: orgId} : {orgId}, where);

  // For thousands of rows, V8 does this many times faster than a spread.
  const stamp = (row, more) => Object.assign({}, row, {revision}, more);

  function newRow(kind, fields) {
    const row = stamp(fields, {orgId});
    if (RECORDS[kind].synced) row.id ??= randomUUID();
    return row;
  }

  function noteOne(kind, row) {
    if (!row) throw new Refusal('not_found');
    if (kind === 'orgs') org = row;
    changes.set(row.id, {
      kind,
      ownerId: ownerOf(kind, row),
      draft: isDraft(kind, row),
      row,
    });
    return row;
  }

  function noteMany(kind, rows) {
    if (!RECORDS[kind].synced) return;
    for (const row of rows) {
      const [ownerId, draft] = [ownerOf(kind, row), isDraft(kind, row)];
      // Whatever was noted of this row earlier in the write is out of date.
      changes.delete(row.id);
      changes.set(`${kind} ${ownerId} ${draft}`, {kind, ownerId, draft});
    }
  }

  /** Takes rows off the phones that no longer see them, because they are gone or are now someone else's. */
  async function removeFromPhones(kind, rows) {
    const deletions = rows.map(row => ({
      id: row.id,
      userId: ownerOf(kind, row),
      draft: isDraft(kind, row),
      kind,
      at: now,
      orgId,
      revision,
    }));
    await tx.append('syncDeletions', deletions);
    noteMany(kind, rows);
  }

  const update = (kind, where, fields) =>
    tx.update(kind, inOrg(kind, where), {...fields, revision});

  return {
    orgId,
    now,
    tx,
    removeFromPhones,
    org: async () => org,

    /** From here on, punches wait for a long write too. Answers with the people whose entries they have changed. */
    holdPunches,

    /** Locks a person's row until the write ends. Answers with it as it was when first locked. */
    lockUser(id) {
      if (!locks.has(id)) locks.set(id, tx.lock('users', {id, orgId}));
      return locks.get(id);
    },

    /** Calls `callback(ctx)` once the write has committed and been announced. */
    afterCommit: callback => void callbacks.push(callback),

    insert: async (kind, fields) =>
      noteOne(kind, await tx.insert(kind, newRow(kind, fields))),

    update: async (kind, id, fields) =>
      noteOne(kind, (await update(kind, {id}, fields))[0]),

    async remove(kind, id) {
      const row = noteOne(kind, (await tx.remove(kind, inOrg(kind, {id})))[0]);
      await removeFromPhones(kind, [row]);
      return row;
    },

    /** Inserts any number of rows. It answers with them as given and stamped, reading none back. */
    async insertMany(kind, rows) {
      const saved = [];
      for await (const some of inSlices(rows)) {
        const stamped = some.map(fields => newRow(kind, fields));
        await tx.append(kind, stamped);
        noteMany(kind, stamped);
        saved.push(...stamped);
      }
      return saved;
    },

    /** Gives each row its own values in one statement. Each has its `id` and its owner. */
    async updateEach(kind, rows) {
      const stamped = rows.map(row => stamp(row));
      await tx.updateEach(kind, stamped);
      noteMany(kind, stamped);
      return stamped;
    },

    /** Removes every row that meets `where`, and answers with those rows. */
    async removeWhere(kind, where) {
      const rows = await tx.remove(kind, inOrg(kind, where));
      await removeFromPhones(kind, rows);
      return rows;
    },

    /** Gives the same values to every row that meets `where`, and answers with those rows. */
    async updateWhere(kind, where, fields) {
      const rows = await update(kind, where, fields);
      noteMany(kind, rows);
      return rows;
    },
  };
}
