// A page of a sync starts at the row where the last one stopped, even among thousands that tie.
export const up = db =>
  db.raw(`
    drop index "entries_orgId_revision_idx", "shifts_orgId_revision_idx", "shifts_orgId_end_idx";
    create index on entries ("orgId", revision, id);
    create index on shifts ("orgId", revision, id);
    create index on shifts ("orgId", start, id);
    create index on users ("orgId", name, id);
  `);
