export const up = db =>
  db.raw(`
    create table kiosks (
      id uuid primary key,
      "orgId" uuid not null references orgs on delete cascade,
      "siteId" uuid not null references sites on delete cascade,
      name text not null,
      "codeHash" text unique,
      "codeExpiresAt" timestamptz,
      "tokenHash" text unique,
      "visitId" uuid,
      "createdAt" timestamptz not null,
      "pairedAt" timestamptz,
      "seenAt" timestamptz,
      unsent integer not null default 0,
      "oldestUnsentAt" timestamptz,
      "isAway" boolean not null default false,
      "endedAt" timestamptz
    );
    create index on kiosks ("orgId");

    create table pins (
      "userId" uuid primary key references users on delete cascade,
      id uuid not null,
      "issueId" uuid not null,
      hash text not null,
      "expiresAt" timestamptz,
      wrong integer not null,
      "lockedUntil" timestamptz
    );

    alter table users
      add pin text not null default 'none' check (pin in ('none', 'one_time', 'own')),
      add "pinIssuedAt" timestamptz,
      add "pinIssuedBy" uuid;

    alter table corrections
      add unproved boolean not null default false,
      add "proposedSwitches" jsonb;

    alter table faces add "kioskId" uuid, alter "photoName" drop not null;
    alter table selfies add "kioskId" uuid;

    -- The end of a kiosk is about nobody.
    alter table "accessChanges" alter "userId" drop not null;
  `);
