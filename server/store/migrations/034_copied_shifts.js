// It has no foreign key, since a copy outlives its original.
export const up = db => db.raw('alter table shifts add "copiedFrom" uuid');
