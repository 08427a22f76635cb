// A pending missed clock-in used to find its entry when it was approved, and could take a later
// shift for it. Now it names its entry from the start: one that began within the next hour. One
// that finds none here becomes an entry of its own when it is approved.
export const up = db =>
  db.raw(`
    alter table corrections add column tries jsonb;

    alter table punches drop constraint punches_kind_check;
    alter table punches add constraint punches_kind_check
      check (kind in ('clock_in', 'break_start', 'break_end', 'clock_out', 'ask_manager'));

    with next as (
      select distinct on (c.id) c.id, c."proposedIn", e.id as "entryId", e."workDate"
      from corrections c
      join entries e on e."userId" = c."userId" and e.standing = 'counted'
        and e."clockIn" between c."proposedIn" and c."proposedIn" + interval '1 hour'
      where c.kind = 'clock_in' and c.status = 'pending' and c."entryId" is null
        and c."proposedBreaks" is null
      order by c.id, e."clockIn"
    ), earliest as (
      select distinct on ("entryId") * from next
      where not exists (
        select from corrections where "entryId" = next."entryId" and status = 'pending'
      )
      order by "entryId", "proposedIn"
    )
    update corrections set "entryId" = earliest."entryId", "workDate" = earliest."workDate"
    from earliest where corrections.id = earliest.id;
  `);
