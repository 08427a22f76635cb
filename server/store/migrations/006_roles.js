export const up = db =>
  db.raw(`
    alter table users drop constraint users_role_check;
    alter table users add constraint users_role_check
      check (role in ('employee', 'supervisor', 'bookkeeper', 'manager'));
    create index on users ("orgId", role);
  `);
