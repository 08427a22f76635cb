import {RECORDS, kindsWith} from '@punchwell/rules/records';

// The twins of server/store/queries.js. `rowsOf(table, where, orderBy)` reads without waiting.

const namesIn = table =>
  Object.entries(RECORDS[table].names).map(([field, column]) => [
    field,
    (row, rowsOf) => rowsOf('users', {id: row[column]})[0]?.name ?? null,
  ]);

export const JOINED_FIELDS = {
  users: {
    siteIds: ({id}, rowsOf) =>
      rowsOf('userSites', {userId: id}, ['position']).map(row => row.siteId),
  },
  ...Object.fromEntries(
    kindsWith('names').map(kind => [kind, Object.fromEntries(namesIn(kind))]),
  ),
};

export function queriesOn(tx) {
  async function sessionsWhere(where) {
    const columns = [
      'id',
      'userId',
      'endCode',
      'expiresAt',
      'seenAt',
      'seenBefore',
    ];
    const sessions = await tx.list('sessions', where, {columns});
    return Promise.all(
      sessions.map(async session => ({
        session,
        user: await tx.get('users', {id: session.userId}),
      })),
    );
  }

  return {
    findSession: async tokenHash =>
      (await sessionsWhere({tokenHash}))[0] ?? null,

    listSessions: id => sessionsWhere({id}),

    async facesChanged(orgId, since) {
      const users = await tx.list('users', {orgId, revision: {gt: since}});
      return Promise.all(
        users.map(async ({id: userId, revision, siteIds, active}) => {
          const face = active ? await tx.get('faces', {userId}) : null;
          return {userId, revision, siteIds, template: face?.template ?? null};
        }),
      );
    },

    async editReasons(entryId) {
      const edits = await tx.list(
        'auditLog',
        {entryId, cause: ['edit', 'correction']},
        {columns: ['entryId', 'reason'], orderBy: ['entryId', 'version']},
      );
      return [...new Map(edits.map(row => [row.entryId, row])).values()];
    },

    payLinesOf: sourceId => tx.list('payLines', {sourceId}),

    databaseId: async () => 1,

    // Transactions here take turns anyway.
    async takeTurn() {},

    async nextRevision({orgId, stamp, at, atLeast}) {
      const was = await tx.get('orgs', {id: orgId});
      if (!was) return null;
      const revision = Math.max(was.lastRevision + 1, atLeast);
      const [org] = await tx.update(
        'orgs',
        {id: orgId},
        {lastRevision: revision},
      );
      await tx.insert('revisions', {orgId, revision, stamp, at});
      return org;
    },

    async countHit({key, now, resetAt}) {
      const current = {key, resetAt: {gt: now}};
      const [counted] = await tx.increment('rateLimits', current, 'hits');
      return counted ?? tx.upsert('rateLimits', {key, hits: 1, resetAt}, 'key');
    },
  };
}
