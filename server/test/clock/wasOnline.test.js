import assert from 'node:assert/strict';
import {test} from 'node:test';
import {ok, useTestServer} from '../support/index.js';
import {at, createCrew} from './support.js';

const server = useTestServer();

async function syncAt(phone, ...times) {
  for (const time of times) {
    server.clock.set(at(time));
    await ok(phone.get('/sync'));
  }
}

test('a queued clock-in shows in its entry as queued, with when it arrived', async () => {
  const {manager, deliver} = await createCrew(server);
  server.clock.set(at('09:14'));
  const {id, flags} = await deliver('in', '09:00');
  assert.deepEqual(flags, []);
  assert.deepEqual((await ok(manager.get(`/entries/${id}`))).punches, [
    {
      kind: 'clock_in',
      queued: true,
      tappedAt: at('09:00'),
      recordedAt: at('09:00'),
      arrivedAt: at('09:14'),
      outcome: 'applied',
    },
  ]);
});

for (const [story, syncs, flags] of [
  ['was online meanwhile', ['09:07'], ['was_online']],
  [
    'was online meanwhile, and synced again first',
    ['09:07', '09:13:58', '09:13:59'],
    ['was_online'],
  ],
  [
    'was online all along',
    ['09:09', '09:10', '09:11', '09:12', '09:13', '09:14'],
    ['was_online'],
  ],
  ['lost its signal at the tap', ['09:00:20'], []],
  ['has only just found a signal', ['09:13', '09:14'], []],
]) {
  test(`a clock-in that claims 14 minutes ago, from a phone that ${story}`, async () => {
    const {employee, deliver} = await createCrew(server);
    await syncAt(employee, ...syncs);
    server.clock.set(at('09:14'));
    assert.deepEqual((await deliver('in', '09:00')).openFlags, flags);
  });
}

test('a second phone that was online says nothing about this one', async () => {
  const {employee, deliver} = await createCrew(server);
  await syncAt(await server.signIn(employee), '09:07');
  server.clock.set(at('09:14'));
  assert.deepEqual((await deliver('in', '09:00')).openFlags, []);
});

test('a long queue that takes minutes to send is only late', async () => {
  const {employee, deliver} = await createCrew(server);
  await syncAt(employee, '18:00');
  const {id} = await deliver('in', '09:00');
  await deliver('start', '12:00', {entry: id});
  server.clock.set(at('18:06'));
  const {flags} = await deliver('end', '12:30', {entry: id});
  assert.deepEqual(flags, ['sent_late']);
});
