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
  where users."orgId" = $1 and revision > $2`;

const EDIT_REASONS = `
  select distinct on ("entryId") "entryId", reason from "auditLog"
  where "entryId" = any($1) and cause in ('edit', 'correction')
  order by "entryId", version desc`;

// One look in the index for each id. Given a long list, the planner would read the whole history.
const PAY_LINES_OF = `
  select paid.* from unnest(cast($1 as uuid[])) as wanted (id),
    lateral (select * from "payLines" where "sourceId" = wanted.id offset 0) as paid`;

const COUNT_HIT = `
  insert into "rateLimits" as counted (key, hits, "resetAt") values ($1, 1, $3)
  on conflict (key) do update set
    hits = case when counted."resetAt" > $2 then counted.hits + 1 else 1 end,
    "resetAt" = case when counted."resetAt" > $2 then counted."resetAt" else $3 end
  returning hits, "resetAt"`;

const TAKE_TURN = 'select pg_advisory_xact_lock(hashtextextended($1, 0))';

const NEXT_REVISION = `
  with org as (
    update orgs set "lastRevision" = greatest("lastRevision" + 1, $4) where id = $1 returning *
  ), noted as (
    insert into revisions ("orgId", revision, stamp, at)
    select id, "lastRevision", $2, $3 from org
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

export function queriesOn(rowsOf) {
  const sessionsWhere = async (sql, value) =>
    (await rowsOf(`${SESSIONS_WITH_USERS} where ${sql}`, [value])).map(
      splitSession,
    );

  return {
    /** The `{session, user}` of a token's hash, or null. A deleted account's session has no user. */
    findSession: async tokenHash =>
      (await sessionsWhere('"tokenHash" = $1', tokenHash))[0] ?? null,

    /** The same for each of these session ids that exists. */
    listSessions: ids => sessionsWhere('sessions.id = any($1)', ids),

    /**
     * `{userId, revision, siteIds, template}` of each person who has changed since a revision.
     * The template is null unless they are active and enrolled.
     */
    facesChanged: (orgId, since) => rowsOf(FACES_CHANGED, [orgId, since]),

    /** `{entryId, reason}` of the latest edit to each of these entries. */
    editReasons: entryIds => rowsOf(EDIT_REASONS, [entryIds]),

    /** The lines that any closing holds for these entries and days of leave. */
    payLinesOf: sourceIds => rowsOf(PAY_LINES_OF, [sourceIds]),

    /** A number that changes when the database is made anew from a dump. */
    databaseId: async () =>
      (await rowsOf(`select 'heartbeat'::regclass::oid::bigint as id`))[0].id,

    /** Others who take this organisation's turn, on any server, wait until the transaction ends. */
    takeTurn: async orgId => void (await rowsOf(TAKE_TURN, [orgId])),

    /** Counts the organisation's `lastRevision` up, to `atLeast`, notes that revision, and answers with its row or null. */
    nextRevision: async ({orgId, stamp, at, atLeast}) =>
      (await rowsOf(NEXT_REVISION, [orgId, stamp, at, atLeast]))[0] ?? null,

    /** Counts one hit on `key`, in a new window if the last one has ended. */
    countHit: async ({key, now, resetAt}) =>
      (await rowsOf(COUNT_HIT, [key, now, resetAt]))[0],
  };
}
