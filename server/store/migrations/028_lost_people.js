export const up = db =>
  db.raw(`
    -- Someone who was paid, and whose account a restore has lost. "heirId" is their new account.
    create table "lostPeople" (
      id uuid primary key,
      "orgId" uuid not null references orgs on delete cascade,
      "lostAt" timestamptz not null,
      "heirId" uuid
    );
    create index on "lostPeople" ("orgId");
  `);
