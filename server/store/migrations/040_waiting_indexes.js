// These indexes are often empty when PostgreSQL samples the table, at night. It then takes them for
// the quickest way to one person's rows, and reads everyone's. `"orgId" is not null` holds for every
// row, and keeps them to the queries that name an organisation.
export const up = db =>
  db.raw(`
    drop index entries_unsettled, "corrections_orgId_idx", "sickDays_orgId_idx";
    create index entries_unsettled on entries ("orgId", "userId")
      where "orgId" is not null and ("inReview" or "clockOut" is null or standing = 'held');
    create index corrections_pending on corrections ("orgId", "userId")
      where "orgId" is not null and status = 'pending';
    create index leave_pending on leave ("orgId", "userId")
      where "orgId" is not null and status = 'pending';
  `);
