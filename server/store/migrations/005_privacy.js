export const up = db =>
  db.raw(`
    -- No foreign keys: a request that takes its organisation along must outlive it until its files are gone.
    create table "deletionRequests" (
      id uuid primary key,
      "orgId" uuid not null,
      "userId" uuid not null,
      scope text not null check (scope in ('face', 'location', 'account')),
      "withOrg" boolean not null,
      source text not null check (source in ('app', 'web', 'manager', 'retention')),
      "requestedBy" uuid,
      status text not null check (status in ('pending', 'completed')),
      "requestedAt" timestamptz not null,
      "rowsErasedAt" timestamptz,
      "completedAt" timestamptz,
      "formerNumber" integer,
      counts jsonb,
      "photoNames" jsonb not null,
      "mailLanguage" text
    );
    create index on "deletionRequests" ("orgId", "requestedAt");
    create index on "deletionRequests" ("userId");
    create index on "deletionRequests" ("requestedAt") where status = 'pending';

    -- Earlier names and addresses, kept only so that an erasure can find them in free text.
    alter table users add aliases jsonb;

    -- An erasure reads every reason in the organisation, and few audit rows have one.
    create index on "auditLog" ("orgId") where reason is not null;
  `);
