// Null in older rows, all of which people sent for themselves.
export const up = db => db.raw('alter table punches add column "sentBy" uuid');
