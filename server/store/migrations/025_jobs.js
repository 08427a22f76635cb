export const up = db =>
  db.raw(`
    create table jobs (
      id uuid primary key,
      "orgId" uuid not null references orgs on delete cascade,
      name text not null,
      retired boolean not null,
      revision bigint not null
    );
    create index on jobs ("orgId", revision);

    alter table users add "jobIds" jsonb not null default '[]';
    alter table shifts add "jobId" uuid references jobs deferrable initially deferred;
    alter table entries
      add "jobId" uuid references jobs deferrable initially deferred,
      add "firstClockIn" timestamptz;
    create index on entries ("continuesId") where "continuesId" is not null;

    alter table punches drop constraint punches_kind_check;
    alter table punches add constraint punches_kind_check
      check (kind in ('clock_in', 'break_start', 'break_end', 'clock_out', 'ask_manager', 'switch'));
  `);
