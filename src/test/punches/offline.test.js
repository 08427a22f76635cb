import {HOUR_MS} from '@punchwell/rules/calendar';
import {eventually, setUpWorld, useFakeTimers} from '../support/world';
import {afterArriving, noSignal, serverFault, startShiftPhone} from './support';

const world = setUpWorld();

async function workShift(phone, hours) {
  await phone.clockIn();
  await world.advance({hours: 3});
  await phone.punches().startBreak();
  await world.advance({minutes: 29, seconds: 30});
  await phone.punches().endBreak();
  await world.advance({hours: hours - 3, seconds: 30});
  await phone.punches().clockOut();
  await eventually(() => expect(phone.waiting().at(-1).fix).toBeDefined());
  await world.advance({hours: 23.5 - hours});
}

const hoursOf = entries =>
  entries.map(each => [
    each.clockIn,
    each.clockOut,
    each.workDate,
    each.workedMin,
    each.overtimeMin,
  ]);

async function queuedClockIn(result) {
  const started = await startShiftPhone(world);
  await started.phone.goOffline();
  await started.phone.clockIn(result);
  return started;
}

test('acceptance 7: shifts worked offline show with their hours, then arrive once as shown', async () => {
  const {phone, rows} = await startShiftPhone(world);
  await phone.goOffline();
  await phone.restart();
  await workShift(phone, 8);
  await workShift(phone, 10);
  await phone.restart();
  const shown = hoursOf(phone.entries());
  expect(shown.map(each => each.slice(2))).toEqual([
    ['2027-06-09', 480, 0],
    ['2027-06-10', 600, 120],
  ]);
  expect(phone.waiting()).toHaveLength(8);

  await phone.goOnline();
  await phone.emptied();
  expect(hoursOf(await rows('entries'))).toEqual(shown);
  expect(phone.entries()).toEqual(await rows('entries'));
  expect(phone.entries()[1]).toMatchObject({
    faceResult: 'pass',
    outDistanceM: 30,
    flags: ['sent_late'],
  });
  expect(await rows('punches')).toHaveLength(8);
});

test('a queued selfie that fails marks the entry, and the shift goes on', async () => {
  const {phone} = await queuedClockIn({score: 0.1});
  await phone.goOnline();
  await phone.emptied();
  expect(phone.entries()).toMatchObject([
    {faceResult: 'fail', openFlags: ['face_failed']},
  ]);
  expect(phone.state()).toBe('open');
});

test('a punch whose answer is lost shows once, and later taps queue behind it', async () => {
  const {phone, rows} = await startShiftPhone(world);
  phone.fail('/entries', afterArriving(noSignal));
  expect((await phone.clockIn()).status).toBe('waiting');
  await phone.services.sync.now();
  expect((await phone.punches().startBreak()).status).toBe('waiting');
  expect(phone.entries()).toMatchObject([{state: 'onBreak'}]);

  phone.intercept(null);
  expect(await phone.punches().sendNow()).toEqual({left: 0});
  expect(await rows('punches')).toMatchObject([
    {queued: false},
    {queued: true},
  ]);
});

test('the queue backs off while the server fails, and tries at once on coming to the front', async () => {
  useFakeTimers();
  const {phone} = await queuedClockIn();
  const tries = [];
  phone.fail('/entries', () => serverFault(tries.push(Date.now())));
  await phone.goOnline();
  await eventually(() => expect(tries).not.toEqual([]));
  while (tries.length < 6) {
    await new Promise(setImmediate);
    await jest.advanceTimersByTimeAsync(1000);
  }
  expect(tries[5] - tries[4]).toBeGreaterThanOrEqual(8000);

  phone.intercept(null);
  await phone.set({background: true});
  phone.requests.length = 0;
  await phone.set({background: false});
  await jest.advanceTimersByTimeAsync(0);
  expect(phone.requests).toContain('POST /entries');
  await phone.emptied();
});

test('a lost selfie is skipped, never its punch', async () => {
  const {phone} = await queuedClockIn();
  const {photos} = phone.device;
  await photos.remove(await photos.find((await photos.names())[0]));
  await phone.goOnline();
  await phone.emptied();
  expect(phone.entries()).toMatchObject([
    {state: 'open', flags: ['face_missing']},
  ]);
});

test('a selfie with no face in it is skipped too', async () => {
  const {phone} = await queuedClockIn({problem: 'no_face'});
  await phone.goOnline();
  await phone.emptied();
  expect(phone.entries()).toMatchObject([
    {state: 'open', flags: ['face_missing']},
  ]);
});

test('on a signal too weak for the selfie, the punch goes first and the selfie follows', async () => {
  const {phone, rows} = await queuedClockIn();
  phone.fail('/selfie', noSignal);
  await phone.goOnline();
  await eventually(async () => {
    await phone.services.sync.now();
    expect(await phone.punches().sendNow()).toEqual({left: 0});
  });
  expect(await rows('entries')).toMatchObject([{flags: ['face_missing']}]);

  phone.intercept(null);
  await phone.restart();
  await phone.emptied();
  expect(await rows('entries')).toMatchObject([
    {faceResult: 'pass', flags: []},
  ]);
});

const badRequest = async () =>
  Response.json({code: 'field_invalid', details: {}}, {status: 422});

test.each([
  ['always fails', serverFault, 'waiting'],
  ['refuses', badRequest, 'refused'],
])(
  'a punch that the server %s is kept, and holds up no later shift',
  async (name, fault, status) => {
    const {phone, rows} = await startShiftPhone(world);
    await phone.goOffline();
    await workShift(phone, 8);
    await workShift(phone, 6);
    const [{clientId}] = phone.waiting();
    phone.fail('/entries', (call, send) =>
      call.body.includes(clientId) ? fault() : send(),
    );
    await phone.goOnline();
    await eventually(async () =>
      expect(await phone.punches().sendNow()).toEqual({left: 4}),
    );
    expect(phone.waiting()[0]).toMatchObject({clientId, status});
    expect(await rows('entries')).toMatchObject([{workedMin: 360}]);

    phone.intercept(null);
    expect(await phone.punches().sendNow()).toEqual({left: 0});
    expect(phone.entries()).toMatchObject([{workedMin: 480}, {workedMin: 360}]);
  },
);

test('a Wi-Fi portal’s "200 OK" is not taken for delivery', async () => {
  const {phone, rows} = await queuedClockIn();
  for (const body of ['<html>Sign in to Wi-Fi</html>', '', '{}']) {
    phone.fail('', async () => new Response(body));
    await phone.goOnline();
    expect(await phone.punches().sendNow()).toEqual({left: 1});
  }
  phone.intercept(null);
  await phone.punches().sendNow();
  expect(await rows('entries')).toMatchObject([{faceResult: 'pass'}]);
});

test('a clock that was set back for the tap, and put right before sending, is flagged', async () => {
  const {phone, rows} = await startShiftPhone(world);
  const {clock} = phone.device;
  const {now} = clock;
  await phone.goOffline();
  clock.now = () => now() - HOUR_MS;
  await phone.restart();
  const {entry} = await phone.clockIn();
  clock.now = now;
  await phone.goOnline();
  await phone.emptied();
  expect(await rows('entries')).toMatchObject([
    {clockIn: entry.clockIn, flags: ['clock_skew', 'sent_late']},
  ]);
});
