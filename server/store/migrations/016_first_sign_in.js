export const up = db =>
  db.raw(`
    -- Null where it isn't known, as for the accounts that are here already.
    alter table users add "neverSignedIn" boolean;

    alter table saves add "recordVersion" integer;
  `);
