export const up = db =>
  db.raw(`
    alter table orgs add restores jsonb not null default '[]';

    create table heartbeat (
      id smallint primary key check (id = 1),
      "databaseId" bigint not null,
      at timestamptz not null
    );
    insert into heartbeat
      select 1, 'heartbeat'::regclass::oid, max(at) from revisions having count(*) > 0;

    -- No foreign keys: each row names a file, and must last until that is gone.
    create table "accessChanges" (
      id uuid primary key,
      "orgId" uuid not null,
      "userId" uuid not null,
      kind text not null,
      details jsonb not null,
      at timestamptz not null,
      revision bigint not null,
      "isFiled" boolean not null
    );
    create index on "accessChanges" ("userId");
    create index on "accessChanges" (at) where not "isFiled";
  `);
