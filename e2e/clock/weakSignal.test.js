import assert from 'node:assert/strict';
import {test} from 'node:test';
import {SECOND_MS, addMs} from '@punchwell/rules/calendar';
import {eventually, setUpWorld} from '../support/index.js';

const world = setUpWorld();

// The browser's clock is set from the server's, and may trail it by the time that takes.
const DRIFT_MS = 5 * SECOND_MS;

async function start() {
  const {employee} = await world.createTeam();
  const phone = await world.openPhone({as: employee});
  await phone.see('Clocked out');
  const mine = table => world.store.list(table, {userId: employee.id});
  return {phone, mine};
}

/** Taps, waits for the result, and gives the check that an instant is that tap's. */
async function timedTap(phone, button, result) {
  const from = addMs(world.now(), -DRIFT_MS);
  await phone.tap(button);
  await phone.see(result);
  const to = addMs(world.now(), DRIFT_MS);
  return at =>
    assert.ok(from <= at && at <= to, `${at} is not from ${from} to ${to}`);
}

test('acceptance 7: an offline clock-in outlives a reload and arrives once, with its own time', async () => {
  const {phone, mine} = await start();
  await phone.goOffline();
  const assertTapTime = await timedTap(phone, 'Clock In', 'Clocked in at');

  await world.advance({hours: 2});
  await phone.reload();
  await phone.see('Clocked in');
  await phone.checkAccessibility();
  await phone.tap('Offline. 1 punch is waiting.');
  await phone.see('Send now');
  await phone.checkAccessibility();
  assert.deepEqual(await mine('entries'), []);

  await phone.goOnline();
  await phone.see('Nothing is waiting');
  await phone.reload();
  await phone.see('Clocked in');
  const [entry, ...others] = await mine('entries');
  assert.deepEqual(others, []);
  assertTapTime(entry.clockIn);
  assert.equal(entry.faceResult, 'pass');
  assert.deepEqual(entry.flags, ['sent_late']);
  assert.equal((await mine('punches')).length, 1);
});

test('a whole shift can be worked in an app that starts with a dead signal', async () => {
  const {phone, mine} = await start();
  await phone.set({background: true});
  await phone.loseSignal();
  await phone.set({background: false});
  await phone.reload();

  const assertIn = await timedTap(phone, 'Clock In', 'Clocked in at');
  await world.advance({hours: 6});
  const assertOut = await timedTap(phone, 'Clock Out', /6\sh worked/);
  await phone.tap('Offline. 2 punches are waiting.');
  await phone.tap('Send now');
  await phone.see('2 punches couldn’t be sent');

  await phone.goOnline();
  await world.advance({minutes: 2});
  await phone.see('Nothing is waiting');
  const [entry] = await mine('entries');
  assertIn(entry.clockIn);
  assertOut(entry.clockOut);
  assert.equal(entry.workedMin, 360);
});

test('a server fault shows as failed, and "Save and send later" keeps the time of the tap', async () => {
  const {phone, mine} = await start();
  await phone.page.route('**/entries', route => route.fulfill({status: 500}));
  const assertTapTime = await timedTap(phone, 'Clock In', 'isn’t working');

  await world.advance({minutes: 20});
  await phone.reload();
  await phone.see('clock-in didn’t go through');
  await phone.see('Clocked out');
  await phone.checkAccessibility();

  await phone.page.unroute('**/entries');
  await phone.tap('Save and send later');
  await phone.see('Clocked in');
  await eventually(async () => assert.equal((await mine('entries')).length, 1));
  const [entry] = await mine('entries');
  assertTapTime(entry.clockIn);
  assert.equal(entry.faceResult, 'pass');
});

test('a server that takes over 10 seconds shows as slow, and the punch can be saved', async () => {
  const {phone, mine} = await start();
  await phone.page.route('**/selfie', () => {}, {times: 1});
  const sent = phone.page.waitForRequest('**/selfie');
  const assertTapTime = await timedTap(phone, 'Clock In', 'Checking that');
  await sent;
  await world.advance({seconds: 10});
  await phone.see('The server is slow');
  assert.deepEqual(await mine('entries'), []);

  await world.advance({minutes: 5});
  await phone.tap('Save and send later');
  await phone.see('Clocked in at');
  await eventually(async () => assert.equal((await mine('entries')).length, 1));
  assertTapTime((await mine('entries'))[0].clockIn);
});
