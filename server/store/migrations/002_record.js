export const up = db =>
  db.raw(`
    create table entries (
      id uuid primary key,
      "orgId" uuid not null references orgs on delete cascade,
      "userId" uuid not null references users deferrable initially deferred,
      "siteId" uuid references sites deferrable initially deferred,
      "clientId" text,
      "clockIn" timestamptz not null,
      "clockOut" timestamptz,
      breaks jsonb not null,
      state text not null check (state in ('open', 'onBreak', 'closed')),
      standing text not null check (standing in ('counted', 'held', 'void')),
      flags jsonb not null,
      "openFlags" jsonb not null,
      "inReview" boolean not null,
      "inLat" double precision,
      "inLng" double precision,
      "inDistanceM" double precision,
      "inOnSite" boolean,
      "outLat" double precision,
      "outLng" double precision,
      "outDistanceM" double precision,
      "outOnSite" boolean,
      "faceScore" double precision,
      "faceResult" text,
      "workDate" date not null,
      "workedMin" integer not null,
      "overtimeMin" integer not null,
      "dailyOvertimeMin" integer not null,
      "editedBy" uuid,
      "editedAt" timestamptz,
      version integer not null,
      revision bigint not null,
      unique ("userId", "clientId"),
      constraint entries_out_after_in check ("clockOut" >= "clockIn"),
      constraint entries_overtime_is_worked
        check ("overtimeMin" between "dailyOvertimeMin" and "workedMin"),
      constraint entries_no_overlap
        exclude using gist ("userId" with =, tstzrange("clockIn", "clockOut") with &&)
        where (standing = 'counted')
    );
    create unique index entries_one_open on entries ("userId")
      where standing = 'counted' and "clockOut" is null;
    create index on entries ("orgId", revision);
    create index on entries ("userId", revision);
    create index on entries ("orgId", "workDate", "clockIn");
    create index on entries ("userId", "workDate");
    create index on entries ("userId", "clockOut");
    create index entries_unsettled on entries ("orgId")
      where "inReview" or "clockOut" is null or standing = 'held';

    create table "auditLog" (
      id uuid primary key,
      "orgId" uuid not null references orgs on delete cascade,
      "entryId" uuid not null references entries deferrable initially deferred,
      "userId" uuid not null,
      "actorId" uuid,
      cause text not null,
      version integer not null,
      field text not null,
      "oldValue" text,
      "newValue" text,
      reason text,
      at timestamptz not null,
      unique ("entryId", version, field)
    );
    create index on "auditLog" ("userId");

    create table corrections (
      id uuid primary key,
      "orgId" uuid not null references orgs on delete cascade,
      "userId" uuid not null references users deferrable initially deferred,
      "entryId" uuid references entries deferrable initially deferred,
      "siteId" uuid references sites deferrable initially deferred,
      "clientId" text,
      kind text not null check (kind in ('change', 'missed_shift', 'clock_in')),
      source text not null check (source in ('person', 'punches')),
      refusal text,
      "workDate" date not null,
      "proposedIn" timestamptz,
      "proposedOut" timestamptz,
      "proposedBreaks" jsonb,
      note text not null,
      status text not null
        check (status in ('pending', 'approved', 'rejected', 'withdrawn')),
      "decidedBy" uuid,
      "decidedAt" timestamptz,
      reason text,
      "createdAt" timestamptz not null,
      revision bigint not null,
      unique ("userId", "clientId")
    );
    create unique index corrections_one_pending on corrections ("entryId")
      where status = 'pending';
    create index on corrections ("entryId");
    create index on corrections ("orgId", revision);
    create index on corrections ("userId", revision);
    create index on corrections ("orgId", "workDate");
    create index on corrections ("orgId") where status = 'pending';

    create table "sickDays" (
      id uuid primary key,
      "orgId" uuid not null references orgs on delete cascade,
      "userId" uuid not null references users deferrable initially deferred,
      date date not null,
      note text not null,
      status text not null
        check (status in ('pending', 'approved', 'rejected', 'withdrawn')),
      "decidedBy" uuid,
      "decidedAt" timestamptz,
      reason text,
      "createdAt" timestamptz not null,
      revision bigint not null,
      unique ("userId", date)
    );
    create index on "sickDays" ("orgId", revision);
    create index on "sickDays" ("userId", revision);
    create index on "sickDays" ("orgId", date);
    create index on "sickDays" ("orgId") where status = 'pending';

    create table exports (
      id uuid primary key,
      "orgId" uuid not null references orgs on delete cascade,
      "userId" uuid,
      "from" date not null,
      "to" date not null,
      revision bigint not null,
      "createdBy" uuid not null,
      "createdAt" timestamptz not null
    );
    create index on exports ("orgId", revision);

    create table "payChanges" (
      id uuid primary key,
      "orgId" uuid not null references orgs on delete cascade,
      "userId" uuid not null,
      "entryId" uuid,
      "workDate" date not null,
      "workedMin" integer not null,
      "overtimeMin" integer not null,
      "sickDays" integer not null,
      revision bigint not null,
      at timestamptz not null,
      "settledAt" timestamptz,
      "settledBy" uuid
    );
    create index on "payChanges" ("orgId", "workDate", revision);
  `);
