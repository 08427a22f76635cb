const belongsTo = (table, column, parent) =>
  table
    .uuid(column)
    .notNullable()
    .references(`${parent}.id`)
    .onDelete('CASCADE');

export async function up(db) {
  await db.schema.alterTable('users', table => {
    table.boolean('everEnrolled').notNullable().defaultTo(false);
    // Set from a later enrolment until an entry has been flagged for it.
    table.timestamp('reenrolledAt');
    // What was tapped before an erasure and arrives after it must not undo it.
    table.timestamp('faceErasedAt');
    table.timestamp('locationErasedAt');
  });

  await db.schema.createTable('faces', table => {
    belongsTo(table, 'userId', 'users').primary();
    // New with each enrolment.
    table.uuid('id').notNullable();
    table.uuid('orgId').notNullable();
    table.text('photoName').notNullable();
    table.binary('template').notNullable();
    table.integer('consentVersion').notNullable();
    table.timestamp('consentAt').notNullable();
  });

  await db.schema.createTable('selfies', table => {
    belongsTo(table, 'userId', 'users');
    table.text('clientId').notNullable();
    table.text('photoName');
    table.double('faceScore').notNullable();
    table.text('faceResult').notNullable().checkIn(['pass', 'fail']);
    table.boolean('lookalike').notNullable();
    table.boolean('queued').notNullable();
    table.integer('attemptsLeft').notNullable();
    table.timestamp('lockedUntil');
    table.timestamp('checkedAt').notNullable().index();
    table.primary(['userId', 'clientId']);
  });

  await db.schema.createTable('punches', table => {
    belongsTo(table, 'userId', 'users');
    table.text('clientId').notNullable();
    table.uuid('orgId').notNullable();
    belongsTo(table, 'entryId', 'entries').index();
    table
      .text('kind')
      .notNullable()
      .checkIn(['clock_in', 'break_start', 'break_end', 'clock_out']);
    table.boolean('queued').notNullable();
    table.timestamp('tappedAt').notNullable();
    table.timestamp('recordedAt').notNullable();
    table.timestamp('arrivedAt').notNullable();
    table.text('outcome').notNullable();
    table.bigInteger('revision').notNullable();
    table.primary(['userId', 'clientId']);
  });

  // Depth 0 is a statement of our own. Deeper is the cascade from a deleted organisation.
  await db.raw(`
    CREATE FUNCTION refuse_punch_change() RETURNS trigger LANGUAGE plpgsql AS $$
      BEGIN RAISE EXCEPTION 'punches is append-only'; END $$;
    CREATE TRIGGER append_only BEFORE UPDATE OR DELETE ON punches FOR EACH ROW
      WHEN (pg_trigger_depth() = 0) EXECUTE FUNCTION refuse_punch_change();
  `);
}
