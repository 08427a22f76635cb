import {wholeSecond} from '@punchwell/rules/wholeSeconds';
import {selectFailedPunch} from '@redux/punchSelectors';
import {openDisk} from '@services/punches/disk';
import {cipher} from '../../../web/device/cipher';
import {eventually, setUpWorld, useFakeTimers} from '../support/world';
import {
  afterArriving,
  refusedWith,
  serverFault,
  startShiftPhone,
} from './support';

const world = setUpWorld();

async function failedClockOut() {
  const started = await startShiftPhone(world);
  const {phone} = started;
  await phone.clockIn();
  await world.advance({hours: 4});
  phone.fail('/clock-out', serverFault);
  expect(await phone.punches().clockOut()).toMatchObject({
    status: 'failed',
    error: {code: 'server_error'},
  });
  phone.intercept(null);
  return {...started, failed: phone.select(selectFailedPunch)};
}

test('a server fault keeps the state, and "Save and send later" keeps the time', async () => {
  const {phone, rows, failed} = await failedClockOut();
  await world.advance({minutes: 10});
  expect(phone.state()).toBe('open');
  await refusedWith(phone.punches().startBreak(), 'punch_undecided');
  await refusedWith(phone.punches().clockOut(), 'punch_undecided');

  await phone.punches().saveForLater();
  expect(phone.state()).toBe('out');
  await phone.emptied();
  expect(await rows('entries')).toMatchObject([
    {clockOut: wholeSecond(failed.at)},
  ]);
});

test.each([
  ['startBreak', 'open', 'onBreak'],
  ['endBreak', 'onBreak', 'open'],
  ['clockOut', 'open', 'out'],
])(
  'a failed %s is sent by itself, with its own time',
  async (action, before, after) => {
    useFakeTimers();
    const {phone, rows} = await startShiftPhone(world);
    await phone.clockIn();
    if (before === 'onBreak') await phone.punches().startBreak();
    await world.advance({minutes: 30});
    phone.fail('', serverFault);
    await phone.punches()[action]();
    const {at} = phone.select(selectFailedPunch);

    await jest.advanceTimersByTimeAsync(10000);
    await phone.punches().sendNow();
    expect(phone.select(selectFailedPunch)).toMatchObject({at});
    expect(phone.state()).toBe(before);

    phone.intercept(null);
    await jest.advanceTimersByTimeAsync(4000);
    await phone.emptied();
    expect(phone.state()).toBe(after);
    expect((await rows('punches')).pop()).toMatchObject({
      recordedAt: wholeSecond(at),
    });
  },
);

/** Closes the app with its one punch sealed, as a browser's is after a change of address. */
async function suspendSealed(phone, employee) {
  await phone.services.session.suspend();
  const [{fix, ...item}] = phone.items();
  const {storageKey} = await employee.api.get('/me/storage-key');
  const sealed = await cipher.seal({fix}, storageKey);
  await openDisk(phone.device, employee.id).writeItem({...item, sealed});
  return item;
}

test.each([
  ['recovers', 2, {inOnSite: true}],
  ['never does', 10, {inLat: null}],
])(
  'a sealed punch waits for a failing server to open it, and arrives when that %s',
  async (_, faults, entry) => {
    const {phone, employee, rows} = await startShiftPhone(world);
    await phone.goOffline();
    await phone.clockIn();
    const item = await suspendSealed(phone, employee);

    let left = faults;
    phone.fail('/me/unseal', (call, send) =>
      left-- > 0 ? serverFault() : send(),
    );
    await phone.services.session.resume();
    await phone.goOnline();
    await eventually(async () =>
      expect(await phone.punches().sendNow()).toEqual({left: 0}),
    );
    expect(await rows('entries')).toMatchObject([
      {clockIn: wholeSecond(item.at), ...entry},
    ]);
  },
);

async function failedSealedClockIn() {
  const started = await startShiftPhone(world);
  const {phone, employee} = started;
  phone.fail('/entries', serverFault);
  await phone.clockIn();
  await suspendSealed(phone, employee);
  phone.intercept(null);
  await phone.services.session.resume();
  return started;
}

test('a sealed clock-in that is tried again at once arrives whole', async () => {
  const {phone, rows} = await failedSealedClockIn();
  await phone.punches().tryAgain();
  await phone.emptied();
  expect(await rows('entries')).toMatchObject([{inOnSite: true}]);
});

test('an erasure reaches into the seal of a punch that waits for a choice', async () => {
  const {phone} = await failedSealedClockIn();
  await phone.services.privacy.erase('location');
  expect(phone.items()).toMatchObject([{sealed: null, fix: null}]);
});

test('a failed clock-in waits for the person’s choice', async () => {
  const {phone, rows} = await startShiftPhone(world);
  phone.fail('/entries', serverFault);
  await phone.clockIn();
  phone.intercept(null);
  await phone.restart();
  await phone.punches().sendNow();
  expect([phone.state(), await rows('punches')]).toEqual(['out', []]);
});

test.each([
  [5, false],
  [3600, true],
])(
  'trying again after %i seconds is the same punch (queued: %s)',
  async (seconds, queued) => {
    const {phone, rows, failed} = await failedClockOut();
    await world.advance({seconds});
    await phone.punches().tryAgain();
    await phone.emptied();
    expect(await rows('punches')).toMatchObject([
      {},
      {clientId: failed.clientId, queued},
    ]);
    expect(await rows('entries')).toMatchObject([{workedMin: 240}]);
  },
);

test('a discarded punch is never sent', async () => {
  const {phone, rows, failed} = await failedClockOut();
  await phone.punches().discard(failed.clientId);
  await phone.restart();
  await phone.punches().sendNow();
  expect([phone.state(), await phone.stored()]).toEqual(['open', []]);
  expect(await rows('punches')).toHaveLength(1);
});

test('a punch that got through despite a timeout settles by itself, and is not doubled', async () => {
  useFakeTimers();
  const {phone, rows} = await startShiftPhone(world);
  const hang = ({signal}) =>
    new Promise((resolve, reject) => {
      phone.intercept(null);
      signal.addEventListener('abort', reject);
      jest.advanceTimersByTime(10000);
    });
  phone.fail('/entries', afterArriving(hang));
  expect(await phone.clockIn()).toMatchObject({
    status: expect.stringMatching(/failed|waiting/),
  });
  await phone.emptied();
  expect(phone.state()).toBe('open');
  expect(await rows('punches')).toMatchObject([{queued: false}]);
});

test('ten seconds without an answer is a failure, and the selfie is kept for later', async () => {
  useFakeTimers();
  const {phone, rows} = await startShiftPhone(world);
  phone.fail(
    '/selfie',
    ({signal}) =>
      new Promise((resolve, reject) =>
        signal.addEventListener('abort', reject),
      ),
  );
  const tap = phone.clockIn();
  await eventually(() => expect(phone.requests).toContain('POST /selfie'));
  await jest.advanceTimersByTimeAsync(10000);
  expect(await tap).toMatchObject({status: 'failed', error: {code: 'timeout'}});
  expect(phone.state()).toBe('out');

  phone.intercept(null);
  const {entry} = await phone.punches().saveForLater();
  await phone.emptied();
  expect(await rows('entries')).toMatchObject([
    {clockIn: entry.clockIn, faceResult: 'pass'},
  ]);
});

test('a punch that can’t be saved is refused, and not sent', async () => {
  const {phone, rows} = await startShiftPhone(world);
  const full = jest
    .spyOn(phone.device.storage, 'setItem')
    .mockRejectedValue(new Error('Disk full'));
  await refusedWith(phone.clockIn(), 'punch_not_saved');
  expect([await phone.stored(), await rows('punches')]).toEqual([[], []]);
  full.mockRestore();
  expect((await phone.clockIn()).status).toBe('sent');
});

test.each([{minutes: 3}, {hours: 8}])(
  'a clock-in keeps its time when the phone sleeps for %j during the face check',
  async asleep => {
    const {phone, rows} = await startShiftPhone(world);
    phone.fail('/selfie', (call, send) =>
      send().finally(() => world.advance(asleep)),
    );
    const attempt = await phone.punches().checkSite();

    await phone.punches().clockIn(attempt, phone.stills());

    await phone.emptied();
    expect(await rows('entries')).toMatchObject([
      {clockIn: wholeSecond(attempt.at), faceResult: 'pass'},
    ]);
  },
);

test.each([401, 404])(
  "a gateway's own %i in JSON neither drops a punch nor signs anyone out",
  async status => {
    const {phone} = await startShiftPhone(world);
    await phone.clockIn();
    phone.fail('/clock-out', () =>
      Response.json({code: status, message: 'No such app'}, {status}),
    );
    await phone.punches().clockOut();
    expect(phone.select(selectFailedPunch).error.code).toBe('server_error');
  },
);

test('a photo that the app died holding is removed at the next start', async () => {
  const {phone} = await startShiftPhone(world);
  phone.stills();
  await phone.restart();
  await phone.emptied();
});
