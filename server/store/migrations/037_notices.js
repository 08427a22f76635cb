export const up = db =>
  db.raw(`
    alter table users
      add "mailSchedule" boolean not null default true,
      add "mailAnswers" boolean not null default true,
      add "mailWaiting" boolean not null default true,
      add "waitingMailedOn" date;

    create table notices (
      id uuid primary key,
      "orgId" uuid not null references orgs on delete cascade,
      "userId" uuid not null references users on delete cascade,
      kind text not null check (kind in ('shifts', 'corrections', 'leave')),
      "recordId" uuid not null,
      before jsonb,
      "isPublish" boolean not null,
      at timestamptz not null,
      "dueAt" timestamptz not null,
      revision bigint not null
    );
    create index on notices ("userId");
    create index on notices ("dueAt");
  `);
