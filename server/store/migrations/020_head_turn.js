export const up = db =>
  db.raw(`
    alter table orgs add "headTurn" boolean not null default true;

    alter table users
      add "headTurn" boolean not null default true,
      -- Tells their phone whether their consent covers learning.
      add "faceLearns" boolean not null default false;
  `);
