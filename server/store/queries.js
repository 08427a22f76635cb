import {RECORDS, kindsWith} from '@punchwell/rules/records';

// Every join and sum. Each has a twin in dev/server/memoryQueries.js.

const namesIn = table =>
  Object.entries(RECORDS[table].names).map(([field, column]) => [
    field,
    `(select name from users as named where named.id = "${table}"."${column}")`,
  ]);

/** By table, the fields that come with each row although another table holds them. They are read-only. */
export const JOINED_FIELDS = {
  users: {
    siteIds: `array(select "siteId"::text from "userSites" where "userId" = users.id order by position)`,
  },
  ...Object.fromEntries(
    kindsWith('names').map(kind => [kind, Object.fromEntries(namesIn(kind))]),
  ),
};

const SITE_IDS = `${JOINED_FIELDS.users.siteIds} as "siteIds"`;

const SESSIONS_WITH_USERS = `
  select sessions.id as "sessionId", "endCode", "expiresAt", "seenAt", "seenBefore",
    users.*, ${SITE_IDS}
  from sessions left join users on users.id = sessions."userId"`;

const FACES_CHANGED = `
  select users.id as "userId", revision, ${SITE_IDS}, template
  from users left join faces on faces."userId" = users.id and active
  where users."orgId" = :orgId and revision > :since`;

const EDIT_REASONS = `
  select distinct on ("entryId") "entryId", reason from "auditLog"
  where "entryId" = any(?) and cause in ('edit', 'correction')
  order by "entryId", version desc`;

// One look in the index for each id. Given a long list, the planner would read the whole history.
const PAY_LINES_OF = `
  select paid.* from unnest(cast(? as uuid[])) as wanted (id),
    lateral (select * from "payLines" where "sourceId" = wanted.id offset 0) as paid`;

const COUNT_HIT = `
  insert into "rateLimits" as counted (key, hits, "resetAt") values (:key, 1, :resetAt)
  on conflict (key) do update set
    hits = case when counted."resetAt" > :now then counted.hits + 1 else 1 end,
    "resetAt" = case when counted."resetAt" > :now then counted."resetAt" else :resetAt end
  returning hits, "resetAt"`;

const NEXT_REVISION = `
  with org as (
    update orgs set "lastRevision" = "lastRevision" + 1 where id = :orgId returning *
  ), noted as (
    insert into revisions ("orgId", revision, stamp, at)
    select id, "lastRevision", :stamp, :at from org
  )
  select * from org`;

const splitSession = ({
  sessionId: id,
  endCode,
  expiresAt,
  seenAt,
  seenBefore,
  ...user
}) => ({
  session: {id, userId: user.id, endCode, expiresAt, seenAt, seenBefore},
  user: user.id && user,
});

export function queriesOn(db) {
  const rowsOf = async (...query) => (await db.raw(...query)).rows;
  const sessionsWhere = async (sql, value) =>
    (await rowsOf(`${SESSIONS_WITH_USERS} where ${sql}`, [value])).map(
      splitSession,
    );

  return {
    /** The `{session, user}` of a token's hash, or null. A deleted account's session has no user. */
    findSession: async tokenHash =>
      (await sessionsWhere('"tokenHash" = ?', tokenHash))[0] ?? null,

    /** The same for each of these session ids that exists. */
    listSessions: ids => sessionsWhere('sessions.id = any(?)', ids),

    /**
     * `{userId, revision, siteIds, template}` of each person who has changed since a revision.
     * The template is null unless they are active and enrolled.
     */
    facesChanged: (orgId, since) => rowsOf(FACES_CHANGED, {orgId, since}),

    /** `{entryId, reason}` of the latest edit to each of these entries. */
    editReasons: entryIds => rowsOf(EDIT_REASONS, [entryIds]),

    /** The lines that any closing holds for these entries and days of leave. */
    payLinesOf: sourceIds => rowsOf(PAY_LINES_OF, [sourceIds]),

    /** A number that changes when the database is made anew from a dump. */
    databaseId: async () =>
      (await rowsOf(`select 'heartbeat'::regclass::oid::bigint as id`))[0].id,

    /** Counts the organisation's `lastRevision` up, notes that revision, and answers with its row or null. */
    nextRevision: async revision =>
      (await rowsOf(NEXT_REVISION, revision))[0] ?? null,

    /** Counts one hit on `key`, in a new window if the last one has ended. */
    countHit: async hit => (await rowsOf(COUNT_HIT, hit))[0],
  };
}
