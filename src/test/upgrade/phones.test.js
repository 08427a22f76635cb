import {totalsOf} from '@punchwell/rules/totals';
import {selectLeaveList, selectLeaveRequests} from '@redux/leaveSelectors';
import {selectLockedUntil} from '@redux/punchSelectors';
import {selectMyShifts} from '@redux/scheduleSelectors';
import {selectSyncedEntry} from '@redux/timesheetSelectors';
import {selectLikelyStart} from '@redux/trySelectors';
import {createBrowserTraces} from '@services/browserTraces';
import {createEmployers} from '@services/employers';
import {openDisk} from '@services/punches/disk';
import {openReceipts} from '@services/punches/receipts';
import SAVED from '../../../server/test/upgrade/1.0/names.json';
import PHONES from '../../../server/test/upgrade/1.0/phones.json';
import {withSteps} from '../punches/support';
import {createPhone} from '../support/phone';
import {startServerProcess} from '../support/serverProcess';
import {at} from '../support/time';
import LATER_PHONES from './laterPhones.json';

const phones = [];
let server;

beforeAll(() => {
  server = startServerProcess('upgrade');
});
afterEach(() => Promise.all(phones.splice(0).map(phone => phone.close())));
afterAll(() => server.close());

/** Today's app, started with no connection on what an earlier release left on this phone. */
async function upgradePhone(name, time) {
  await server.ask('setTime', time);
  const phone = await createPhone(
    {now: () => time},
    {controls: {offline: true}},
  );
  const {device} = phone;
  const {keychain, storage, photos} = PHONES[name] ?? LATER_PHONES[name];
  await device.keychain.write(keychain);
  for (const [key, value] of Object.entries(storage)) {
    await device.storage.setItem(key, JSON.stringify(value));
  }
  for (const [file, base64] of Object.entries(photos)) {
    const photo = device.photos.addToCache(Buffer.from(base64, 'base64'));
    await device.photos.keep(photo, file);
  }

  const app = createEmployers({device, preset: await server.ask('url')});
  phones.push(app);
  await app.ready;
  return withSteps({...phone, ...app.get().showing.runtime, device});
}

const rowsOf = (name, table, orderBy) =>
  server.ask('list', table, {userId: SAVED.people[name].id}, {orderBy});

const unsentOn = name =>
  Object.values(PHONES[name].storage).filter(({status}) => status);

async function deliver(phone) {
  await phone.goOnline();
  expect(await phone.punches().sendEverything()).toEqual({left: 0});
  await phone.services.sync.now();
}

const minutesOn = phone => phone.entries().map(({workedMin}) => workedMin);

test('a queue shows the same hours offline, and arrives once with its times, selfie and request', async () => {
  const phone = await upgradePhone('sam', at(9, '16:00'));
  // The last is its "Ask my manager", now a provisional shift.
  const minutes = [615, 480, 480, 330, 120, 0];
  expect(minutesOn(phone).sort()).toEqual([...minutes].sort());
  expect(phone.waiting()).toHaveLength(6);

  await deliver(phone);
  const punches = await rowsOf('sam', 'punches', ['revision']);
  expect(punches.filter(each => each.arrivedAt > SAVED.savedAt)).toMatchObject(
    unsentOn('sam').map(({clientId, kind, ...tap}) => ({
      clientId,
      kind,
      recordedAt: tap.at,
    })),
  );
  const entries = await rowsOf('sam', 'entries', ['clockIn']);
  expect(entries.map(({workedMin}) => workedMin)).toEqual(minutes);
  expect(entries.at(-2)).toMatchObject({
    faceResult: 'pass',
    inDistanceM: 30,
    outDistanceM: 30,
  });
  expect(
    (await rowsOf('sam', 'corrections', ['revision'])).at(-1),
  ).toMatchObject({
    proposedIn: at(9, '15:00'),
    note: 'In the cellar',
  });
  expect(minutesOn(phone).sort()).toEqual([...minutes].sort());
  await phone.emptied();
});

test('a punch that had failed arrives with the time of its tap', async () => {
  const phone = await upgradePhone('priya', at(9, '16:00'));
  await deliver(phone);
  expect((await rowsOf('priya', 'entries', ['clockIn'])).at(-1)).toMatchObject({
    id: SAVED.entries.runningLive,
    clockOut: at(9, '13:00'),
  });
});

test('a manager’s punch that was cut off arrives, and their phone has the team’s running shifts', async () => {
  const phone = await upgradePhone('noor', at(9, '16:00'));
  expect(phone.state()).toBe('open');
  await deliver(phone);
  const held = id => phone.select(selectSyncedEntry, id);
  expect(held(SAVED.entries.onBreak).breaks).toMatchObject([
    {start: at(9, '08:45'), end: at(9, '09:15')},
  ]);
  expect(held(SAVED.entries.running).clockIn).toBe(at(9, '05:00'));
});

test('signing out of a browser whose sign-in brought no key to seal with drops no selfie, position or note', async () => {
  const phone = await upgradePhone('sam', at(9, '16:00'));
  const {id} = SAVED.people.sam;
  const disk = openDisk(phone.device, id);
  const {items} = await disk.load();
  const device = Object.create(phone.device, {page: {value: {}}});
  await createBrowserTraces({...phone, device}).signOut(id, {byChoice: false});

  expect((await disk.load()).items).toEqual(items);
  const {clientId} = items.find(({selfie}) => selfie);
  expect(await disk.findSelfie(clientId)).toHaveLength(1);
});

test('a face lock still counts down, and the first try is remembered', async () => {
  const phone = await upgradePhone('lena', at(9, '09:05'));
  expect(phone.select(selectLockedUntil, at(9, '09:05'))).toBe(at(9, '09:10'));
  expect(phone.select(selectLikelyStart, at(9, '09:05')).startAt).toBe(
    at(9, '09:00'),
  );
});

test('a manager’s stored sick days open offline as leave, with no paid hours', async () => {
  const {store} = await upgradePhone('noor', at(9, '16:00'));
  const requests = selectLeaveRequests(store.getState());
  expect(requests.map(({from, status}) => `${from} ${status}`).sort()).toEqual([
    '2027-05-14 approved',
    '2027-05-19 approved',
    '2027-06-01 pending',
    '2027-06-02 rejected',
    '2027-06-03 withdrawn',
    '2027-06-04 rejected',
  ]);
  expect(totalsOf([], selectLeaveList(store.getState()))).toMatchObject({
    sickDays: 2,
    hours: [],
  });
});

test.each(Object.keys(LATER_PHONES))(
  'a phone from the release %s opens offline with all that it held',
  async name => {
    const {savedAt, keychain} = LATER_PHONES[name];
    const phone = await upgradePhone(name, savedAt);
    expect(phone.entries()).toMatchObject([
      {workedMin: 120, source: 'phone', faceResult: 'pass'},
      {state: 'open'},
    ]);
    expect(phone.select(selectMyShifts)).toMatchObject([
      {start: at(10, '09:00'), draft: false},
    ]);
    expect(phone.select(selectLeaveList)).toMatchObject([
      {type: 'vacation', minutes: 240},
    ]);
    const [clockOut, clockIn] = phone.waiting();
    expect([clockOut.kind, clockIn.kind]).toEqual(['clock_out', 'clock_in']);
    const disk = openDisk(phone.device, keychain.userId);
    expect(await disk.findSelfie(clockIn.clientId)).toHaveLength(3);
    expect(await openReceipts(phone.device).list()).toMatchObject([
      {kind: 'clock_in'},
    ]);
  },
);
