import assert from 'node:assert/strict';
import {test} from 'node:test';
import {HOUR_MS} from '@punchwell/rules/calendar';
import {enrol, punch} from '../clock/support.js';
import {ok, useTestServer} from '../support/index.js';
import {createFullLife, erase, mailsTo} from './support.js';

const server = useTestServer();

const HERE = {lat: 40, lng: -75, accuracyM: 10};

const RECORD_MORE = {
  face: ({employee}) => enrol(employee),
  location: ({employee, open}) =>
    punch(employee, 'out', {entry: open.id, ...HERE}),
};

for (const [scope, recordMore] of Object.entries(RECORD_MORE)) {
  test(`a repeated ${scope} erasure gives the first receipt, until there is more to erase`, async () => {
    const life = await createFullLife(server);
    const {employee, manager} = life;
    const send = () => ok(erase(employee, scope));
    const [first, second] = await Promise.all([send(), send()]);
    server.clock.advance(HOUR_MS);
    assert.deepEqual([second, await send()], [first, first]);
    assert.ok(Object.values(first.counts).every(count => count > 0));
    await server.ctx.jobs.idle();
    assert.equal(mailsTo(server, employee, /receipt/).length, 1);
    assert.equal(
      (await ok(manager.get('/deletion-requests'))).requests.length,
      1,
    );

    await ok(recordMore(life));
    assert.notEqual((await send()).id, first.id);
  });
}

test('a live position that came between two tries goes too, under the first receipt', async () => {
  const {employee} = await createFullLife(server);
  const first = await ok(erase(employee, 'location'));
  await ok(employee.put('/live-position', HERE));
  assert.deepEqual(await ok(erase(employee, 'location')), first);
  assert.equal((await ok(employee.get('/me/data'))).counts.positions, 0);
});
