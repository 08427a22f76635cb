export const up = db =>
  db.raw(`
    drop index "closings_closedAt_idx";
    create index on closings ("closedAt") where not "isFiled";
  `);
