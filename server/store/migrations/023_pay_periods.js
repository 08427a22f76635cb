export const up = db =>
  db.raw(`
    alter table orgs
      add "payEvery" text check ("payEvery" in ('week', 'two_weeks', 'half_month', 'month')),
      add "payFrom" date,
      add "scheduleFrom" date,
      add "closedThrough" date,
      add "reopenedThrough" date;

    -- The closing of a period or, with no "from", a part of the opening balance. It is a draft
    -- until it has "closedAt".
    create table closings (
      id uuid primary key,
      "orgId" uuid not null references orgs on delete cascade,
      "from" date,
      "to" date not null,
      version text,
      "readRevision" bigint,
      "readAt" timestamptz not null,
      "warningCount" integer not null default 0,
      "draftedAt" timestamptz not null,
      "closedAt" timestamptz,
      "closedBy" uuid not null,
      "reopenedAt" timestamptz,
      "reopenedBy" uuid,
      reason text,
      "isFiled" boolean not null default false,
      revision bigint
    );
    create unique index closings_once on closings ("orgId", "from")
      where "closedAt" is not null and "reopenedAt" is null;
    create index on closings ("orgId", revision);
    create index on closings ("closedBy");
    create index on closings ("draftedAt") where "closedAt" is null;
    create index on closings ("closedAt") where not "isFiled" and "from" is not null;

    create table "payLines" (
      "closingId" uuid not null references closings on delete cascade,
      "userId" uuid not null,
      "sourceId" uuid not null,
      date date not null,
      code text not null,
      "jobId" uuid,
      "siteId" uuid,
      minutes integer not null check (minutes <> 0),
      cause text,
      "auditId" uuid
    );
    create index on "payLines" ("closingId");
    create index on "payLines" ("sourceId");
    create index on "payLines" ("userId");

    create function keep_pay_lines() returns trigger language plpgsql as $$
    begin
      if tg_op = 'UPDATE' or exists (
        select from closings
        where "closedAt" is not null and id in (select "closingId" from touched)
      ) then
        raise exception 'The lines of a closed period never change';
      end if;
      return null;
    end $$;
    create trigger no_insert after insert on "payLines" referencing new table as touched
      execute function keep_pay_lines();
    create trigger no_update after update on "payLines" referencing old table as touched
      execute function keep_pay_lines();
    create trigger no_delete after delete on "payLines" referencing old table as touched
      execute function keep_pay_lines();

    -- It can be reopened once, lose a name from its reason, and go with its organisation.
    create function keep_closing() returns trigger language plpgsql as $$
    declare
      free text[] := array['reason', 'isFiled'] || case when old."reopenedAt" is null
        then array['reopenedAt', 'reopenedBy', 'revision'] end;
    begin
      if to_jsonb(new) - free is distinct from to_jsonb(old) - free
        and exists (select from orgs where id = old."orgId")
      then
        raise exception 'A closing never changes';
      end if;
      return null;
    end $$;
    create trigger no_change after update or delete on closings
      for each row when (old."closedAt" is not null) execute function keep_closing();

    -- One person's share of a closing, for their phone.
    create table payslips (
      id uuid primary key,
      "orgId" uuid not null references orgs on delete cascade,
      "userId" uuid not null,
      "closingId" uuid not null,
      "from" date not null,
      "to" date not null,
      lines jsonb not null,
      "closedAt" timestamptz not null,
      "reopenedAt" timestamptz,
      revision bigint not null
    );
    create index on payslips ("userId", revision);
    create index on payslips ("orgId", "closingId");
    create trigger no_update after update of "userId", "from", "to", lines on payslips
      for each row execute function keep_closing();

    create table confirmations (
      id uuid primary key,
      "orgId" uuid not null references orgs on delete cascade,
      "userId" uuid not null references users deferrable initially deferred,
      "from" date not null,
      "to" date not null,
      status text not null check (status in ('confirmed', 'disputed')),
      figures jsonb not null,
      note text not null,
      "createdAt" timestamptz not null,
      revision bigint not null
    );
    create index on confirmations ("userId", revision);
    create index on confirmations ("orgId", "from");

    -- What version 1.0 listed as unpaid under its exports, which stays out of the opening balance.
    create table "unpaidChanges" (
      "orgId" uuid not null references orgs on delete cascade,
      "userId" uuid not null,
      "entryId" uuid,
      "siteId" uuid,
      "workDate" date not null,
      hours jsonb not null,
      "sickDays" integer not null,
      revision bigint not null,
      at timestamptz not null
    );
    create index on "unpaidChanges" ("orgId");
  `);
