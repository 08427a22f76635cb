export const up = db =>
  db.raw(`
    create table shifts (
      id uuid primary key,
      "orgId" uuid not null references orgs on delete cascade,
      "userId" uuid not null references users on delete cascade,
      "siteId" uuid not null references sites on delete cascade,
      start timestamptz not null,
      "end" timestamptz not null,
      note text not null,
      revision bigint not null,
      constraint shifts_end_after_start check ("end" > start),
      constraint shifts_no_overlap
        exclude using gist ("userId" with =, tstzrange(start, "end") with &&)
    );
    create index on shifts ("orgId", revision);
    create index on shifts ("userId", revision);
    create index on shifts ("orgId", "end");

    create table "livePositions" (
      "userId" uuid primary key references users on delete cascade,
      "orgId" uuid not null references orgs on delete cascade,
      "sessionId" uuid,
      lat double precision not null,
      lng double precision not null,
      "accuracyM" double precision not null,
      "updatedAt" timestamptz not null
    );
    create index on "livePositions" ("orgId");

    create table "deviceTokens" (
      token text primary key,
      "userId" uuid not null references users on delete cascade,
      "sessionId" uuid not null references sessions on delete cascade,
      platform text not null check (platform in ('ios', 'android'))
    );
    create index on "deviceTokens" ("userId");
    create index on "deviceTokens" ("sessionId");
  `);
