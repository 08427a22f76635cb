export const up = db =>
  db.raw(`
    alter table faces
      -- Null until an older reference is next used.
      add fingerprint bytea,
      -- Agreeing again moves "consentAt", and not this.
      add "enrolledAt" timestamptz,
      -- When each selfie that the template has learned from was taken.
      add "learnedAt" jsonb not null default '[]',
      add misses jsonb not null default '[]';
    update faces set "enrolledAt" = "consentAt";
    alter table faces alter "enrolledAt" set not null;

    alter table selfies
      add fingerprint bytea,
      add reused boolean not null default false,
      add "lacksTurn" boolean not null default false,
      add misses integer not null default 0;
  `);
