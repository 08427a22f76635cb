import assert from 'node:assert/strict';
import {test} from 'node:test';
import {ok} from '../support/index.js';
import {at, day, useServer} from '../timesheets/support.js';
import {leaveTeam} from './support.js';

const server = useServer();
const from = day(14);

/** An employee scheduled from 09:00 to 17:00, with `minutes` of that day to be sick leave. */
async function scheduled() {
  const team = await leaveTeam(server);
  await team.schedule(from, '09:00-17:00');
  return {
    ...team,
    enterPart: minutes =>
      ok(team.enter({type: 'sick', from, minutes, partDay: true})),
    flagsOf: async entry => (await team.read(entry)).openFlags,
  };
}

test('working through an afternoon of leave is flagged, until the hours fit the day', async () => {
  const {enterPart, punch, edit, flagsOf} = await scheduled();
  await enterPart(240);
  const entry = await punch(null, {clockIn: at(from, '09:00')});
  await punch(entry, {clockOut: at(from, '17:00')});
  assert.deepEqual(await flagsOf(entry), ['on_leave']);

  await ok(edit(entry, {clockOut: at(from, '13:20')}));
  assert.deepEqual(await flagsOf(entry), []);
});

test('coming back after going home ill is flagged, and stays accepted', async () => {
  const {manager, enterPart, add, edit, flagsOf} = await scheduled();
  const morning = await add(from, '09:00-12:00');
  await enterPart(300);
  const afternoon = await add(from, '14:00-17:00');
  assert.deepEqual(await flagsOf(morning), []);
  assert.deepEqual(await flagsOf(afternoon), ['on_leave']);

  await ok(manager.post('/entries/accept', {ids: [afternoon.id]}));
  await ok(edit(afternoon, {clockOut: at(from, '16:55')}));
  assert.deepEqual(await flagsOf(afternoon), []);
});

test('a range of leave that starts on a day worked in full flags that day, until it is cancelled', async () => {
  const {manager, add, ask, decide, read} = await leaveTeam(server);
  const entry = await add(from, '09:00-17:00');
  const days = await ask({from, to: day(15), minutes: 480});
  await ok(decide(days));
  assert.deepEqual((await read(entry)).openFlags, ['on_leave']);

  await ok(
    manager.post(`/leave/${days[0].id}/cancel`, {to: from, reason: 'Worked'}),
  );
  assert.deepEqual((await read(entry)).openFlags, []);
});
