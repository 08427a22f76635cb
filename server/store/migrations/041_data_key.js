// At most one row, with a digest that only the server's DATA_KEY gives.
export const up = db =>
  db.raw(`
    create table "dataKey" (
      id integer primary key check (id = 1),
      digest text not null
    );
  `);
