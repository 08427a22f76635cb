export const up = db =>
  db.raw(`
    alter table users
      add "payrollId" text,
      add "firstName" text,
      add "lastName" text,
      -- A deleted account's, which only payroll files show.
      add "formerPayrollId" text;
    create unique index on users ("orgId", "payrollId") where "payrollId" is not null;

    alter table orgs
      add "payrollFormat" text,
      add "fileSettings" jsonb not null default '{}';
  `);
