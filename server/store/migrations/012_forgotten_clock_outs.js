export const up = db =>
  db.raw(`
    alter table entries
      add "scheduledEnd" timestamptz,
      add "overrunsAt" timestamptz,
      add "lateClockOut" timestamptz;

    create index on shifts ("userId", "end");
  `);
