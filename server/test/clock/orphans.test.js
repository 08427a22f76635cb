import assert from 'node:assert/strict';
import {test} from 'node:test';
import {ok, refused, useTestServer} from '../support/index.js';
import {at, createCrew} from './support.js';

const server = useTestServer();
const clientId = 'overtaken';

/** At 13:00, delivers punches of a shift whose clock-in hasn't arrived. */
async function withOrphans(taps) {
  const crew = await createCrew(server);
  server.clock.set(at('13:00'));
  for (const [kind, time] of Object.entries(taps)) {
    crew.held = await crew.deliver(kind, time, {entry: clientId});
  }
  return crew;
}

const REST = {start: '12:50', end: '12:55', out: '13:00'};

test('punches whose clock-in never came are held in one entry for the manager', async () => {
  const {rows} = await withOrphans(REST);
  assert.deepEqual(
    (await rows('entries')).map(e => [e.standing, e.clockOut, e.openFlags]),
    [['held', at('13:00'), ['no_clock_in']]],
  );
});

test('a clock-in that arrives after the rest of its shift makes it whole', async () => {
  const {deliver, held} = await withOrphans(REST);
  const entry = await deliver('in', '09:00', {clientId});
  assert.deepEqual(
    [entry.id, entry.standing, entry.workedMin, entry.faceResult, entry.flags],
    [held.id, 'counted', 235, 'pass', ['out_of_order', 'sent_late']],
  );
});

test('a shift that collides once it is whole stays held', async () => {
  const {deliver, addEntry} = await withOrphans(REST);
  await addEntry({clockIn: at('09:00'), clockOut: at('12:00')});
  const entry = await deliver('in', '09:00', {clientId});
  assert.deepEqual(
    [entry.standing, entry.clockIn, entry.openFlags[0]],
    ['held', at('09:00'), 'overlap'],
  );
});

test('a clock-in that arrives after the manager gave one becomes a request', async () => {
  const {deliver, edit, rows, held} = await withOrphans(REST);
  await edit(held, {clockIn: at('10:00'), standing: 'counted'});
  const entry = await deliver('in', '09:00', {clientId});
  const [request] = await rows('corrections');
  assert.deepEqual(
    [entry.clockIn, request.proposedIn],
    [at('10:00'), at('09:00')],
  );
});

test('one that is later than the manager’s is flagged, and leaves the person’s request alone', async () => {
  const {employee, deliver, edit, rows, held} = await withOrphans(REST);
  await edit(held, {clockIn: at('08:00'), standing: 'counted'});
  const asked = {proposedIn: at('07:00'), proposedOut: at('12:59')};
  await ok(
    employee.post('/corrections', {entryId: held.id, note: 'Early', ...asked}),
  );
  const {openFlags} = await deliver('in', '09:00', {clientId});
  const [request] = await rows('corrections');
  assert.deepEqual(
    [openFlags, request.proposedIn],
    [['clock_skew', 'sent_late'], at('07:00')],
  );
});

test('accepting the open shift of someone who has left needs its end', async () => {
  const {deliver, manager, employee} = await withOrphans({});
  await ok(manager.patch(`/people/${employee.id}`, {active: false}));
  const {id} = await deliver('start', '12:50', {entry: clientId});
  await refused(
    manager.post('/entries/accept', {ids: [id]}),
    'clock_out_required',
  );
});
