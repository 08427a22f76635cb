// A sick day becomes a whole day of sick leave. Those that were decided had no hours, and get none.
// A pending one has null, so it takes its scheduled hours if it is approved.

export const up = db =>
  db.raw(`
    alter table "sickDays" rename to leave;
    alter table leave
      add "requestId" uuid,
      add type text not null default 'sick'
        check (type in ('sick', 'vacation', 'holiday', 'unpaid')),
      add portion text not null default 'whole' check (portion in ('whole', 'part', 'none')),
      add minutes integer default 0 check (minutes between 0 and 1440),
      add "askedMinutes" integer,
      add "enteredBy" uuid,
      add check (status <> 'approved' or minutes is not null);

    -- An update would leave the deferred key on "userId" unchecked, and so forbid altering the table.
    alter table leave
      alter "requestId" type uuid using id,
      alter minutes type integer using case when status <> 'pending' then 0 end;
    alter table leave
      alter "requestId" set not null,
      alter type drop default,
      alter portion drop default,
      alter minutes drop default;

    drop index "sickDays_one_per_date";
    create unique index leave_one_per_date on leave ("userId", date)
      where status in ('pending', 'approved') and portion <> 'none';
    create index on leave ("requestId", "userId");
  `);
