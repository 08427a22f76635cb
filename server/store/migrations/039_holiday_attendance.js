// Holiday pay no longer settles a shift that has no punches. The server works out the attendance of
// these afresh once it runs. A day either side allows for the time zone.

export const up = db =>
  db.raw(`
    update shifts set attendance = null
    where attendance = 'leave' and exists (
      select from leave
      where leave."userId" = shifts."userId" and type = 'holiday' and status = 'approved'
        and date between (start at time zone 'UTC')::date - 1 and (start at time zone 'UTC')::date + 1);
  `);
