import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {at} from '../clock/support.js';
import {
  OWN_PIN,
  addTablet,
  createKioskCrew,
  issuePin,
  setUpAt,
} from '../kiosks/support.js';
import {ok, refused} from '../support/index.js';
import {startRestorableServer} from './restorable.js';

const server = await startRestorableServer(at('00:00'));
after(() => server.close());

test('a restore revives no ended kiosk or replaced PIN, and receipts bring back every punch', async () => {
  const crew = await createKioskCrew(server);
  const {tablet: stolen, manager, noor, employee, entries, pending} = crew;
  await ok(employee.put('/me/pin', {pin: OWN_PIN}));
  await server.backUp();

  server.clock.set(at('10:00'));
  await ok(manager.delete(`/kiosks/${stolen.id}`));
  await issuePin(manager, employee);
  const lost = await addTablet(server, crew);
  const add = name =>
    ok(
      manager.post('/people', {
        name,
        siteIds: [crew.site.id],
        faceCheck: false,
      }),
    );
  const tomas = await add('Tomás Ibarra');
  await setUpAt(lost, manager, tomas);
  const tap = (person, kind, fields) =>
    ok(lost.punch(person, kind, {clientId: `${person.id} ${kind}`, ...fields}));
  await tap(noor, 'clock_in', {face: {}});
  const his = await tap(tomas, 'clock_in', {pin: OWN_PIN});
  server.clock.set(at('12:00'));
  const hers = await tap(noor, 'clock_out', {ask: true});

  server.clock.set(at('13:00'));
  await server.restore();
  await refused(stolen.get('/kiosk'), 'kiosk_ended');
  await refused(lost.get('/kiosk'), 'kiosk_unknown');
  const tablet = await addTablet(server, crew);
  const oldPin = tablet.punch(employee, 'clock_in', {pin: OWN_PIN});
  await refused(oldPin, 'pin_not_set');
  assert.equal((await tablet.rowOf(employee)).pin, 'none');
  await tablet.visit(noor);

  const clientIds = [`${noor.id} clock_out`, `${tomas.id} clock_in`];
  const missing = async () =>
    (await ok(tablet.post('/kiosk/punches/missing', {clientIds}))).missing;
  const recover = ({receipt}) => tablet.post('/kiosk/punches/recover', receipt);
  assert.deepEqual(await missing(), clientIds);
  await ok(recover(hers));
  const [{clockIn, clockOut, faceResult, source, flags}] = await entries();
  assert.deepEqual(
    [clockIn, clockOut, faceResult, source, flags],
    [at('10:00'), null, 'pass', 'kiosk', []],
  );
  const {proposedOut, unproved} = await pending();
  assert.deepEqual([proposedOut, unproved], [at('12:00'), true]);

  await refused(recover(his), 'not_found');
  const again = await add('Tomas Ibarra');
  await ok(recover(his));
  assert.equal((await tablet.rowOf(again)).state, 'in');
  assert.deepEqual(await missing(), []);
});

test('a punch for a shift that the restore lost waits for it, and never ends the one that the backup left open', async () => {
  server.clock.set(at('14:00'));
  const {tablet, noor, entries} = await createKioskCrew(server);
  const tap = (kind, time, fields) => {
    server.clock.set(at(time));
    return tablet.punch(noor, kind, {clientId: time, face: {}, ...fields});
  };
  await ok(tap('clock_in', '14:00'));
  await server.backUp();
  const lost = [
    await ok(tap('clock_out', '15:00')),
    await ok(tap('clock_in', '18:00')),
  ];
  const entryName = lost[1].person.entryId;
  await server.restore();

  await refused(tap('break_start', '19:00', {entryName}), 'shift_ended');
  await ok(
    tap('clock_out', '20:00', {
      entryName,
      queued: true,
      at: at('20:00'),
      sentAt: at('20:00'),
    }),
  );
  for (const {receipt} of lost)
    await ok(tablet.post('/kiosk/punches/recover', receipt));
  assert.deepEqual(
    (await entries()).map(each => [each.clockIn, each.clockOut, each.standing]),
    [
      [at('14:00'), at('15:00'), 'counted'],
      [at('18:00'), at('20:00'), 'counted'],
    ],
  );
});
