import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {HOUR_MS} from '@punchwell/rules/calendar';
import {at} from '../clock/support.js';
import {ok} from '../support/index.js';
import {createPhone} from '../support/phone.js';
import {startRestorableServer} from './restorable.js';

const server = await startRestorableServer(at('00:00'));
after(() => server.close());

function anHourLater() {
  server.clock.advance(HOUR_MS);
  return server.clock.now();
}

const spansOf = async manager => (await ok(manager.get('/org'))).restores;

for (const [how, options] of Object.entries({
  'from a dump, with the folder lost too': {filesToo: true},
  'from a snapshot of its disk': {sameTables: true},
})) {
  test(`a database that was restored ${how} says what span is gone, and phones start afresh`, async () => {
    const {manager} = await server.createTeam();
    const phone = createPhone(manager);
    await phone.sync();
    const from = anHourLater();
    await server.backUp();
    const to = anHourLater();
    await server.restore(options);

    assert.equal((await phone.sync())[0].reset, true);
    assert.deepEqual(phone.rows('orgs')[0].restores, [{from, to}]);
  });
}

test('a restart is no restore, and a second restore leaves the first on record', async () => {
  const {manager} = await server.createTeam();
  const spans = [];
  while (spans.length < 2) {
    anHourLater();
    await server.restart();
    assert.deepEqual(await spansOf(manager), spans);
    const from = anHourLater();
    await server.backUp();
    spans.push({from, to: anHourLater()});
    await server.restore();
  }
  assert.deepEqual(await spansOf(manager), spans);
});
