export const up = db =>
  db.raw(`
    create extension if not exists btree_gist;

    create table orgs (
      id uuid primary key,
      name text not null,
      "timeZone" text not null,
      "weekStartDay" smallint not null check ("weekStartDay" between 0 and 6),
      "overtimeDailyHours" double precision not null,
      "overtimeWeeklyHours" double precision not null,
      "paidBreakMaxMin" integer not null,
      "pastRules" jsonb not null,
      "createdAt" timestamptz not null,
      revision bigint not null,
      "lastRevision" bigint not null
    );

    create table users (
      id uuid primary key,
      "orgId" uuid not null references orgs on delete cascade,
      role text not null check (role in ('employee', 'manager')),
      name text not null,
      email text unique,
      active boolean not null,
      "deactivatedAt" timestamptz,
      "siteIds" jsonb not null,
      hourly boolean not null,
      "pastHourly" jsonb not null,
      "faceCheck" boolean not null,
      "enrolledAt" timestamptz,
      "lockedUntil" timestamptz,
      "reminderLeadMin" smallint not null,
      locale text not null,
      "erasedAt" timestamptz,
      "formerNumber" integer,
      "createdAt" timestamptz not null,
      revision bigint not null,
      unique ("orgId", "formerNumber")
    );
    create index on users ("orgId", revision);

    create table sites (
      id uuid primary key,
      "orgId" uuid not null references orgs on delete cascade,
      name text not null,
      lat double precision not null,
      lng double precision not null,
      "radiusM" integer not null,
      retired boolean not null,
      revision bigint not null
    );
    create index on sites ("orgId", revision);

    create table revisions (
      "orgId" uuid references orgs on delete cascade,
      revision bigint,
      stamp text not null,
      at timestamptz not null,
      primary key ("orgId", revision)
    );

    create table "syncDeletions" (
      id uuid not null,
      "orgId" uuid references orgs on delete cascade,
      "userId" uuid,
      kind text not null,
      revision bigint,
      at timestamptz not null,
      primary key ("orgId", revision, id)
    );

    -- A session outlives its account, so that a phone can be told why it ended.
    create table sessions (
      id uuid primary key,
      "userId" uuid references users on delete set null,
      "tokenHash" text not null unique,
      "endCode" text,
      "createdAt" timestamptz not null,
      "expiresAt" timestamptz not null
    );
    create index on sessions ("userId");

    create table codes (
      "emailHash" text,
      purpose text,
      "codeHash" text not null,
      payload bytea,
      guesses integer not null,
      "expiresAt" timestamptz not null,
      primary key ("emailHash", purpose)
    );

    create table passkeys (
      id uuid primary key,
      "userId" uuid not null references users on delete cascade,
      name text,
      "credentialId" text not null unique,
      "publicKey" bytea not null,
      counter bigint not null,
      "createdAt" timestamptz not null,
      "lastUsedAt" timestamptz
    );
    create index on passkeys ("userId");

    create table challenges (
      "challengeHash" text primary key,
      "userId" uuid references users on delete cascade,
      "expiresAt" timestamptz not null
    );

    create table outbox (
      id uuid primary key,
      "aboutId" uuid not null,
      sealed bytea not null,
      "createdAt" timestamptz not null,
      "sendAt" timestamptz
    );

    -- Unlogged, so that counting a request never waits for the disk.
    create unlogged table "rateLimits" (
      key text primary key,
      hits integer not null,
      "resetAt" timestamptz not null
    );

    -- Events too large for NOTIFY, under the names that socket.io's adapter expects.
    create unlogged table socket_io_attachments (
      id bigserial primary key,
      created_at timestamptz default now(),
      payload bytea
    );
  `);
