export const up = db =>
  db.raw(`
    -- The people whom a backdated rule has yet to reach.
    create table restatements (
      id uuid primary key,
      "orgId" uuid not null references orgs on delete cascade,
      "userId" uuid not null unique references users on delete cascade,
      "from" date,
      "actorId" uuid not null,
      reason text not null
    );
    create index on restatements ("orgId");

    -- Whether there are any. Every write reads this row anyway, so a punch learns it for nothing.
    alter table orgs add restating boolean not null default false;
  `);
