export const up = db =>
  db.raw(`
    alter table orgs add "usesKiosks" boolean not null default false;
    update orgs set "usesKiosks" = true where id in (select "orgId" from kiosks);
  `);
