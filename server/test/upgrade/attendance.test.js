import assert from 'node:assert/strict';
import {test} from 'node:test';
import {DAY_MS, addMs} from '@punchwell/rules/calendar';
import {query} from '../../../dev/server/database.js';
import {up as unsettleHolidays} from '../../store/migrations/039_holiday_attendance.js';
import {startTestServer} from '../support/index.js';
import {SAVED, createSavedDatabase} from './saved.js';

const ADD_SHIFT = `
  insert into shifts (id, "orgId", "userId", "siteId", start, "end", note, revision)
  select gen_random_uuid(), "orgId", $1, (select min(id::text)::uuid from sites where "orgId" = users."orgId"),
    $2, $2::timestamptz + interval '1 minute', $3, 1
  from users where id = $1`;

test('upgrading brings only recent unworked shifts to Review, and mails nobody of them', async t => {
  const {url, drop} = await createSavedDatabase();
  for (const days of [1, 40, 700]) {
    const start = addMs(SAVED.savedAt, -days * DAY_MS);
    await query(url, ADD_SHIFT, [SAVED.people.sam.id, start, `${days} ago`]);
  }
  const server = await startTestServer({databaseUrl: url});
  t.after(() => server.close().finally(drop));
  server.clock.set(addMs(SAVED.savedAt, DAY_MS / 24));
  await server.ctx.jobs.run('find missed shifts');
  await server.ctx.jobs.run('mail notices');
  await server.ctx.jobs.idle();

  const shifts = await server.store.list(
    'shifts',
    {note: ['1 ago', '40 ago', '700 ago']},
    {orderBy: ['start']},
  );
  assert.deepEqual(
    shifts.map(({attendance}) => attendance),
    ['untracked', 'untracked', 'missed'],
  );
  assert.deepEqual(server.mail, []);

  // A later release took holiday pay to settle a shift.
  const {id, userId, start} = shifts[2];
  const day = await server.store.get('leave', {status: 'approved'});
  await server.store.update(
    'leave',
    {id: day.id},
    {userId, type: 'holiday', date: start.slice(0, 10)},
  );
  await server.store.update('shifts', {id}, {attendance: 'leave'});
  await unsettleHolidays({raw: sql => query(url, sql)});
  await server.ctx.jobs.run('find missed shifts');
  assert.equal((await server.store.get('shifts', {id})).attendance, 'missed');
});
