import assert from 'node:assert/strict';
import {test} from 'node:test';
import knex from 'knex';
import {connectionOptions} from '../../store/connection.js';
import {up} from '../../store/migrations/007_conflict_causes.js';
import {at, createCrew} from '../clock/support.js';
import {ok, useTestServer} from '../support/index.js';

const server = useTestServer();

const deactivate = ({manager, employee}) =>
  ok(manager.patch(`/people/${employee.id}`, {active: false}));

const STORIES = {
  async overlap({addEntry, deliver}) {
    await addEntry({clockIn: at('06:00'), clockOut: at('08:59')});
    return deliver('in', '08:50');
  },
  no_clock_in: ({deliver}) => deliver('out', '08:55', {entry: 'lost'}),
  async voided_while_open({deliver, edit}) {
    const entry = await edit(await deliver('in', '08:50'), {standing: 'void'});
    return deliver('out', '08:55', {entry: entry.id});
  },
  async account_ended(crew) {
    const entry = await crew.deliver('in', '08:50');
    await deactivate(crew);
    return entry;
  },
  async out_of_order({deliver}) {
    return deliver('end', '08:55', {entry: (await deliver('in', '08:50')).id});
  },
  async on_leave({employee, manager, deliver}) {
    const {id} = await ok(employee.post('/sick-days', {date: '2027-03-01'}));
    await ok(manager.patch(`/sick-days/${id}`, {status: 'approved'}));
    return deliver('in', '08:50');
  },
};

/** Gives the entry the flags that 1.0 stored, and answers with those that it has once migrated. */
async function migrated({id}, flags, openFlags) {
  await server.sql(
    'update entries set flags = $2, "openFlags" = $3 where id = $1',
    [id, JSON.stringify(flags), JSON.stringify(openFlags)],
  );
  // The migration reads the table by the name that it had then.
  await server.sql('create or replace view "sickDays" as select * from leave');
  const connection = connectionOptions(server.databaseUrl);
  const db = knex({client: 'pg', connection});
  await up(db).finally(() => db.destroy());
  const entry = await server.store.get('entries', {id});
  return [entry.flags, entry.openFlags];
}

for (const [cause, tell] of Object.entries(STORIES)) {
  test(`a stored conflict is traced to ${cause}`, async () => {
    const entry = await tell(await createCrew(server));
    const stored = ['conflict', 'sent_late'];
    assert.deepEqual(await migrated(entry, stored, stored), [
      [cause, 'sent_late'],
      [cause, 'sent_late'],
    ]);
  });
}

test('a cause that a manager had settled stays settled beside a later one', async () => {
  const crew = await createCrew(server);
  const entry = await STORIES.on_leave(crew);
  server.clock.set(at('09:05'));
  await ok(crew.manager.post('/entries/accept', {ids: [entry.id]}));
  server.clock.set(at('09:10'));
  await crew.deliver('end', '09:08', {entry: entry.id});
  assert.deepEqual(await migrated(entry, ['conflict'], ['conflict']), [
    ['out_of_order', 'on_leave'],
    ['out_of_order'],
  ]);
});
