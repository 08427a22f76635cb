// Shifts from before the last five weeks of use, and those of closed pay periods, stay out of
// Review. The server works out the others' attendance once it runs.

export const up = db =>
  db.raw(`
    alter table shifts
      add attendance text check (attendance in ('worked', 'leave', 'missed', 'absent', 'untracked')),
      add "absentBy" uuid,
      add "absentAt" timestamptz;

    update shifts set attendance = 'untracked'
    from (
      select id, "closedThrough",
        coalesce((select max(at) from revisions where "orgId" = orgs.id), now()) as "usedAt"
      from orgs
    ) as org
    where org.id = "orgId" and not draft and (
      "end" < "usedAt" - interval '35 days' or
      ("end" <= "usedAt" and (start at time zone 'UTC')::date < "closedThrough"));

    -- Checks left waiting would forbid the indexes.
    set constraints all immediate;
    create index on shifts ("end") where attendance is null and not draft;
    create index on shifts ("orgId", start, id) where attendance = 'missed';
  `);
