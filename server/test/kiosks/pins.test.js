import assert from 'node:assert/strict';
import {test} from 'node:test';
import {MINUTE_MS} from '@punchwell/rules/calendar';
import {ONE_TIME_PIN_MS, PIN_LOCK_MS, VISIT_MS} from '@punchwell/rules/kiosks';
import {createCipher} from '../../adapters/cipher.js';
import {isPinOf} from '../../kiosks/pins.js';
import {at} from '../clock/support.js';
import {ok, refused, useTestServer} from '../support/index.js';
import {OWN_PIN, WRONG_PIN, createKioskCrew, issuePin} from './support.js';

const server = useTestServer();

const tryPin = (tablet, {id: userId}, pin) =>
  tablet.post('/kiosk/visits', {userId, pin});

test('a one-time PIN only lets its person choose their own, which isn’t obvious', async () => {
  const {tablet, manager, employee} = await createKioskCrew(server);
  await refused(tryPin(tablet, employee, OWN_PIN), 'pin_not_set');
  const stale = await issuePin(manager, employee);
  server.clock.advance(ONE_TIME_PIN_MS);
  await refused(tryPin(tablet, employee, stale), 'pin_expired');

  const pin = await issuePin(manager, employee);
  await refused(tablet.punch(employee, 'clock_in', {pin}), 'pin_one_time');
  const visit = await tablet.visit(employee, pin.replace(/.../, '$& '));
  assert.equal(visit.allows, 'choose_pin');
  const choose = own => visit.put('/me/pin', {pin: own});
  await refused(choose(pin), 'pin_unchanged');
  await refused(choose('4829'), 'pin_invalid');
  for (const obvious of '000000 123456 567890 654321 121212 123123 112233 111222 123321 147258'.split(
    ' ',
  )) {
    await refused(choose(obvious), 'pin_obvious');
  }
  await ok(visit.patch('/me', {locale: 'es'}));
  await ok(choose(OWN_PIN));
  await ok(visit.get('/sync'));
  await refused(tryPin(tablet, employee, pin), 'pin_wrong');
  const {locale, pin: state} = await tablet.rowOf(employee);
  assert.deepEqual([locale, state], ['es', 'own']);
});

test('the database alone can’t tell a right PIN, or two that are the same', async () => {
  const {noor, employee} = await createKioskCrew(server);
  await ok(employee.put('/me/pin', {pin: OWN_PIN}));
  const rows = await server.store.list('pins', {
    userId: [noor.id, employee.id],
  });
  assert.notEqual(rows[0].hash, rows[1].hash);
  const thief = {cipher: createCipher('ab'.repeat(32))};
  assert.equal(await isPinOf(server.ctx, rows[0], OWN_PIN), true);
  assert.equal(await isPinOf(thief, rows[0], OWN_PIN), false);
  const copy = JSON.stringify(await ok(employee.get('/me/export')));
  assert.ok(rows.every(({hash}) => !copy.includes(hash)));
});

test('five wrong PINs, even at once, lock that PIN for a while and nothing else', async () => {
  const {tablet, noor, employee} = await createKioskCrew(server);
  await ok(employee.put('/me/pin', {pin: OWN_PIN}));
  const guesses = await Promise.all(
    Array.from({length: 12}, () => tryPin(tablet, noor, WRONG_PIN)),
  );
  const left = guesses.map(({body}) => body.details.attemptsLeft);
  assert.deepEqual(left.filter(Boolean).sort(), [1, 2, 3, 4]);
  const {details} = await refused(tryPin(tablet, noor, OWN_PIN), 'pin_locked');
  assert.equal(details.minutes, 15);
  await ok(tryPin(tablet, employee, OWN_PIN));
  await ok(tablet.punch(noor, 'clock_in', {face: {}}));

  server.clock.advance(PIN_LOCK_MS);
  const wrong = () => refused(tryPin(tablet, noor, WRONG_PIN), 'pin_wrong');
  for (let i = 0; i < 4; i++) await wrong();
  await ok(tryPin(tablet, noor, OWN_PIN));
  assert.equal((await wrong()).details.attemptsLeft, 4);
});

test('queued PINs count too, once each, and a right one proves nothing during the lock', async () => {
  const {tablet, noor, manager} = await createKioskCrew(server);
  await ok(tablet.punch(noor, 'clock_in', {face: {}}));
  server.clock.set(at('10:00'));
  const deliver = (pin, clientId) =>
    tablet.deliver(noor, 'clock_out', '09:59', {pin, clientId});
  for (const clientId of 'aaaaabcd') await deliver(WRONG_PIN, clientId);
  assert.equal((await server.store.get('pins', {userId: noor.id})).wrong, 4);
  await deliver(WRONG_PIN, 'e');
  assert.equal((await deliver(OWN_PIN, 'f')).result, 'requested');
  await ok(tryPin(tablet, noor, await issuePin(manager, noor)));
});

test('a reset is told to its person, shows who made it, and ends their visit', async () => {
  const {tablet, manager, employee} = await createKioskCrew(server);
  await ok(employee.put('/me/pin', {pin: OWN_PIN}));
  const visit = await tablet.visit(employee);
  const pin = await issuePin(manager, employee);
  await refused(visit.get('/me'), 'visit_ended');
  const mail = await server.mailTo(employee.email, /kiosk PIN/);
  assert.match(mail.text, /Maya Okafor/);
  assert.ok(!mail.text.includes(pin));

  await ok(
    (await tablet.visit(employee, pin)).put('/me/pin', {pin: WRONG_PIN}),
  );
  const {pinIssuedAt, pinIssuedBy} = await ok(employee.get('/me'));
  assert.deepEqual([pinIssuedAt, pinIssuedBy], [at('09:00'), manager.id]);
});

test('a visit ends when it is closed, when the next begins, and after ten minutes', async () => {
  const {tablet, noor} = await createKioskCrew(server);
  for (const end of [
    () => tablet.delete('/kiosk/visit'),
    () => tablet.visit(noor),
    () => server.clock.advance(MINUTE_MS),
  ]) {
    const visit = await tablet.visit(noor);
    server.clock.advance(VISIT_MS - MINUTE_MS);
    await ok(visit.get('/me'));
    await end();
    await refused(visit.get('/me'), 'visit_ended');
  }
});

test('a manager’s PIN gives no manager’s powers, and never deletes the organisation', async () => {
  const {tablet, manager, employee, noor, site} = await createKioskCrew(server);
  await ok(manager.patch(`/people/${manager.id}`, {siteIds: [site.id]}));
  await ok(manager.put('/me/pin', {pin: OWN_PIN}));
  const visit = await tablet.visit(manager);
  const {changes} = await ok(visit.get('/sync'));
  assert.deepEqual(
    changes.users.map(({id}) => id),
    [manager.id],
  );
  await refused(visit.patch('/me', {name: 'Someone Else'}), 'managers_only');
  const leave = {type: 'sick', from: '2027-03-02', minutes: 60};
  for (const {id} of [manager, employee]) {
    await refused(
      visit.post('/leave', {...leave, userIds: [id]}),
      'managers_only',
    );
  }

  await refused(visit.delete('/me'), 'last_manager');
  await ok(employee.delete('/me'));
  await ok((await server.signIn(noor)).delete('/me'));
  await refused(visit.delete('/me'), 'organisation_would_go');
});
