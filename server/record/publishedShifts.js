/** The `where` for the shifts that count as planned work. A draft counts nowhere. */
export const PUBLISHED = {draft: false};

/** How everything outside the schedule's own routes reads shifts. */
export const listPublishedShifts = (db, where, options) =>
  db.list('shifts', {...where, ...PUBLISHED}, options);
