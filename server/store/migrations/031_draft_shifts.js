// The overlap is checked once a statement ends, so that one statement can move a run of shifts.
export const up = db =>
  db.raw(`
    alter table shifts
      add draft boolean not null default false,
      drop constraint shifts_no_overlap,
      add constraint shifts_no_overlap
        exclude using gist ("userId" with =, tstzrange(start, "end") with &&) deferrable;
    alter table "syncDeletions" add draft boolean not null default false;
  `);
