import {selectOrg, selectUserId} from '@redux/selectors';
import {createDoor} from '@services/kiosk/door';
import {savePairing} from '@services/kiosk/pairing';
import {createKioskBuilders} from '../../../dev/world/kiosks';
import {noSignal, serverFault} from '../punches/support';
import {createPhone} from '../support/phone';
import {at} from '../support/time';
import {eventually} from '../support/world';
import {setUpRestorableWorld} from './support';

const world = setUpRestorableWorld();

const LUNCH = {startBreak: '12:00', endBreak: '12:30'};
const SHIFT = {clockIn: '09:00', ...LUNCH, clockOut: '17:00'};
const VERIFIED = {
  standing: 'counted',
  workedMin: 450,
  faceResult: 'pass',
  inOnSite: true,
  openFlags: [],
};

async function startWork() {
  const team = await world.createTeam();
  return {...team, phone: await world.startPhone(team.employee)};
}

/** Waits until the server and the phone both have just these entries. */
const bothHave = (person, phone, entries) =>
  eventually(async () => {
    const stored = await world.entriesOf(person);
    expect(stored).toMatchObject(entries);
    const key = ({id, revision}) => `${id} ${revision}`;
    expect(phone.entries().map(key).sort()).toEqual(stored.map(key).sort());
  });

const receiptsOn = async ({device}) =>
  (await device.storage.getAllKeys()).filter(key =>
    key.startsWith('receipts/'),
  );

test('a shift that began after the backup goes on, and ends as usual', async () => {
  const {employee, phone} = await startWork();
  await world.backUp();
  await phone.work(7, {clockIn: '09:00'});
  await phone.close();
  await world.setTime(at(7, '10:00'));
  await world.restore();
  await phone.open();

  await bothHave(employee, phone, [{clockIn: at(7, '09:00'), state: 'open'}]);
  await phone.work(7, {...LUNCH, clockOut: '17:00'});
  await phone.work(8, SHIFT);
  await bothHave(employee, phone, [VERIFIED, VERIFIED]);
});

test('four shifts return once, and again after a second restore', async () => {
  const {employee, phone} = await startWork();
  await world.backUp();
  for (const day of [7, 8, 9, 10]) await phone.work(day, SHIFT);
  const handedBack = () =>
    phone.requests.filter(call => call === 'POST /punches/recover');

  await world.restore();
  await bothHave(employee, phone, Array(4).fill(VERIFIED));
  await phone.close();
  await phone.open();
  await phone.work(11, SHIFT);
  expect(handedBack()).toHaveLength(4);

  await world.restore();
  await bothHave(employee, phone, Array(5).fill(VERIFIED));
  expect(await world.store.list('punches', {userId: employee.id})).toHaveLength(
    20,
  );
});

test('punches return after signing out, and after the restore has lost the session', async () => {
  const {employee, phone} = await startWork();
  await world.backUp();
  await phone.work(7, SHIFT);
  await phone.services.session.signOut();
  await phone.signIn(await world.signIn(employee));
  await phone.work(8, SHIFT);

  await world.restore();
  await eventually(() => expect(phone.select(selectUserId)).toBeNull());
  await phone.signIn(await world.signIn(employee));
  await bothHave(employee, phone, [VERIFIED, VERIFIED]);
});

describe('a tap that comes before the phone has noticed', () => {
  async function restoreUnnoticed(phone) {
    await phone.set({background: true});
    await world.restore({filesToo: true, sameTables: true});
  }

  test('ends a shift that the server has lost', async () => {
    const {employee, phone} = await startWork();
    await world.backUp();
    await phone.work(7, {clockIn: '09:00', ...LUNCH});
    await restoreUnnoticed(phone);
    await phone.work(7, {clockOut: '17:00'});
    await bothHave(employee, phone, [VERIFIED]);
    expect(phone.select(selectOrg).restores).toEqual([
      {from: at(7, '08:00'), to: at(7, '17:00')},
    ]);
  });

  test('starts a shift, although the last one is still open in the backup', async () => {
    const {employee, phone} = await startWork();
    await phone.work(7, {clockIn: '09:00', startBreak: '12:00'});
    await world.backUp();
    await phone.work(7, {endBreak: '12:30', clockOut: '17:00'});
    await restoreUnnoticed(phone);
    await phone.work(8, SHIFT);
    await bothHave(employee, phone, [VERIFIED, VERIFIED]);
  });
});

test('a clock-out on a second phone is kept, and its shift is whole once the first phone is back', async () => {
  const {employee, phone: first} = await startWork();
  const second = await world.startPhone(await world.signIn(employee));
  await world.backUp();
  await first.work(7, {clockIn: '09:00', ...LUNCH});
  await first.close();
  await second.services.sync.now();
  await second.set({background: true});
  await world.restore();

  await second.work(7, {clockOut: '17:00'});
  await second.set({background: false});
  await bothHave(employee, second, [
    {standing: 'held', clockOut: at(7, '17:00')},
  ]);
  await first.open();
  await bothHave(employee, first, [VERIFIED]);
});

test('a queue that gets through ahead of the receipts gives the same hours', async () => {
  const {employee, phone} = await startWork();
  await phone.work(7, {clockIn: '09:00'});
  await world.backUp();
  await phone.work(7, {startBreak: '12:00'});
  await phone.goOffline();
  await world.setTime(at(7, '12:30'));
  await phone.punches().endBreak();
  await world.restore();

  phone.fail('/missing', noSignal);
  await phone.goOnline();
  await phone.emptied();
  await phone.services.sync.now();
  await phone.work(7, {clockOut: '17:00'});
  phone.intercept(null);
  await phone.close();
  await phone.open();
  await bothHave(employee, phone, [VERIFIED]);
});

test('receipts go ahead of the queue, however slow the server is to ask for them', async () => {
  const {phone} = await startWork();
  await world.backUp();
  await phone.work(7, {clockIn: '09:00'});
  await phone.goOffline();
  await world.setTime(at(7, '17:00'));
  await phone.punches().clockOut();
  await world.restore();

  phone.requests.length = 0;
  phone.fail('/missing', async (call, send) => {
    await new Promise(resolve => setTimeout(resolve, 200));
    return send();
  });
  await phone.goOnline();
  await phone.emptied();
  expect(phone.requests.find(call => /recover|clock-out/.test(call))).toBe(
    'POST /punches/recover',
  );
});

test('someone hired after the backup gets their punches back when they are added again', async () => {
  const {manager, site} = await world.createTeam();
  const fields = {
    name: 'Ben Adler',
    email: 'ben@example.com',
    siteIds: [site.id],
    faceCheck: false,
  };
  const hire = () => manager.api.post('/people', fields).then(world.signIn);
  await world.backUp();
  const phone = await world.startPhone(await hire());
  phone.clockIn = async () =>
    phone.punches().clockIn(await phone.punches().checkSite());
  await phone.work(7, {clockIn: '09:00', ...LUNCH});
  await phone.goOffline();
  await world.setTime(at(7, '17:00'));
  await phone.punches().clockOut();

  await world.restore();
  await phone.goOnline();
  await eventually(() => expect(phone.select(selectUserId)).toBeNull());
  const again = await hire();
  await phone.signIn(again);
  await bothHave(again, phone, [{...VERIFIED, faceResult: 'exempt'}]);
  await phone.emptied();
});

test('if the key was lost too, the hours return on the phone’s word, for review', async () => {
  const {employee, phone} = await startWork();
  await world.backUp();
  await phone.work(7, SHIFT);
  await phone.close();
  for (const key of await receiptsOn(phone)) {
    const receipt = JSON.parse(await phone.device.storage.getItem(key));
    const sealed = [...receipt.sealed].reverse().join('');
    await phone.device.storage.setItem(
      key,
      JSON.stringify({...receipt, sealed}),
    );
  }
  await world.restore();
  await phone.open();
  await bothHave(employee, phone, [
    {workedMin: 450, openFlags: expect.arrayContaining(['face_missing'])},
  ]);
});

test('a phone hands its punches back before it leaves a deactivated account', async () => {
  const {manager, employee, phone} = await startWork();
  await world.backUp();
  await phone.work(7, SHIFT);
  await phone.close();
  await manager.api.patch(`/people/${employee.id}`, {active: false});
  await world.restore();
  await phone.open();
  await eventually(() => expect(phone.select(selectUserId)).toBeNull());
  expect(await world.entriesOf(employee)).toMatchObject([VERIFIED]);
});

test('the phone shows its shift for as long as it is failing to hand it back', async () => {
  const {employee, phone} = await startWork();
  await world.backUp();
  await phone.work(7, {clockIn: '09:00'});
  await phone.close();
  await world.restore();
  phone.fail('/recover', serverFault);
  await phone.set({background: true});
  await phone.open();
  await phone.services.sync.now();
  expect(phone.state()).toBe('open');

  phone.intercept(null);
  await phone.services.sync.now();
  await bothHave(employee, phone, [{state: 'open'}]);
});

test('receipts go after 35 days, and with the account', async () => {
  const {phone} = await startWork();
  await phone.work(7, SHIFT);
  await phone.work(8, SHIFT);
  await phone.close();
  await world.setTime('2027-07-13T12:00:00.000Z');
  await phone.open();
  await eventually(async () => expect(await receiptsOn(phone)).toHaveLength(4));

  await phone.services.privacy.deleteAccount({});
  expect(await receiptsOn(phone)).toEqual([]);
});

test('a kiosk that is never restarted brings back the punches of someone who is added again', async () => {
  const {manager, site} = await world.createTeam();
  const {pairKiosk, addKioskPerson} = createKioskBuilders(world);
  const kiosk = await pairKiosk(manager, site);
  await world.backUp();
  const noor = {name: 'Noor Haddad', faceCheck: false};
  const lost = await addKioskPerson(manager, kiosk, noor);

  const {device} = await createPhone(world, {});
  const pairing = {url: world.url, language: 'en'};
  await savePairing(device, kiosk, pairing);
  const door = createDoor({device, pairing});
  const {sync, punches} = door.services;
  try {
    await door.ready;
    await sync.now();
    const tap = {kind: 'clock_in', at: punches.tapTime()};
    await punches.punch(lost.id, tap, {pin: lost.ownPin});
    await sync.now();
    await world.restore();
    await sync.now();

    await world.setTime(at(7, '08:30'));
    const added = await addKioskPerson(manager, kiosk, noor);
    await sync.now();
    expect(await world.entriesOf(added)).toMatchObject([
      {clockIn: at(7, '08:00'), source: 'kiosk'},
    ]);
  } finally {
    await door.close();
  }
});

test('a kiosk keeps its list while a lost punch is still to be handed back', async () => {
  const {manager, site} = await world.createTeam();
  const {pairKiosk, addKioskPerson} = createKioskBuilders(world);
  const kiosk = await pairKiosk(manager, site);
  const crew = [];
  for (const name of ['Noor Haddad', 'Bo Lind']) {
    crew.push(await addKioskPerson(manager, kiosk, {name, faceCheck: false}));
  }
  await world.backUp();

  const tablet = await createPhone(world, {});
  const pairing = {url: world.url, language: 'en'};
  await savePairing(tablet.device, kiosk, pairing);
  const door = createDoor({device: tablet.device, pairing});
  const {sync, punches} = door.services;
  try {
    await door.ready;
    await sync.now();
    for (const {id, ownPin: pin} of crew) {
      await punches.punch(id, {kind: 'clock_in', at: punches.tapTime()}, {pin});
    }
    await sync.now();
    let handedBack = 0;
    tablet.intercept(({path}, send) =>
      path.endsWith('/recover') && handedBack++ > 0 ? serverFault() : send(),
    );
    await world.restore();
    await sync.now();

    const {people} = door.store.getState().kiosk;
    expect(crew.map(({id}) => people[id].state)).toEqual(['in', 'in']);
    expect(await world.entriesOf(crew[1])).toEqual([]);
  } finally {
    await door.close();
  }
});
