import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {saveEntry} from '../../record/saveEntry.js';
import {punch} from '../clock/support.js';
import {eventually, ok, refused, startTestServer} from '../support/index.js';
import {atWork, isGone, share} from './support.js';

let one;
let two;
before(async () => {
  one = await startTestServer({shared: true});
  const {databaseUrl, files, clock} = one;
  two = await startTestServer({shared: true, databaseUrl, files, clock});
});
after(async () => {
  await two.close();
  await one.close();
});

const onTwo = person => two.client(person.token);

const someoneWaitsForALock = () =>
  eventually(async () => {
    const waiting = await one.sql(
      `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
    );
    assert.notEqual(waiting.length, 0);
  });

test('a position sent to one server goes when its socket drops at the other', async () => {
  const {manager, employee, stored} = await atWork(one);
  const dashboard = await manager.connect();
  const phone = await onTwo(employee).connect();
  await ok(share(employee));
  await dashboard.waitFor('position:changed');

  phone.close();
  await dashboard.waitFor('position:changed', isGone);
  assert.deepEqual(await stored(), []);
});

test('a position that arrives while a clock-out commits is refused', async () => {
  const {org, employee, entry, stored} = await atWork(one);
  let sending;
  await one.ctx.write(org.id, async w => {
    await saveEntry(w, entry, {clockOut: w.now}, {actorId: employee.id});
    sending = share(onTwo(employee));
    await someoneWaitsForALock();
  });
  await refused(sending, 'not_clocked_in');
  assert.deepEqual(await stored(), []);
});

const RIVALS = {
  'a clock-out': ({employee, entry}) =>
    punch(employee, 'out', {entry: entry.id}),
  'a deactivation': ({manager, employee}) =>
    manager.patch(`/people/${employee.id}`, {active: false}),
  'an account’s deletion': ({employee}) => employee.delete('/me'),
};

for (const [name, rival] of Object.entries(RIVALS)) {
  test(`positions that race ${name} leave nothing behind`, async () => {
    const crew = await atWork(one);
    const keepSending = async () => {
      while ((await share(onTwo(crew.employee))).status === 200);
    };
    await ok(share(crew.employee));
    await Promise.all([keepSending(), keepSending(), ok(rival(crew))]);
    assert.deepEqual(await crew.stored(), []);
  });
}
