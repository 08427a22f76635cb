import assert from 'node:assert/strict';
import {test} from 'node:test';
import {findTraces, readServer} from '../../server/test/privacy/residue.js';
import {eventually, setUpWorld} from '../support/index.js';
import {SPOT, clockIn, confirmWithTick, storedOn} from './steps.js';

const world = setUpWorld();

const TUESDAY = {
  clockIn: '2027-06-08T14:00:00.000Z',
  clockOut: '2027-06-08T21:30:00.000Z',
};

test('acceptance 12: deleting an account leads to Sign In, which then refuses, and the manager sees the entries anonymised', async () => {
  const {manager, employee} = await world.createTeam();
  await world.addEntry(manager, employee, TUESDAY);
  const boss = await world.openPhone({as: manager});
  await boss.tap('Timesheets');
  await boss.see('Sam Rivera');

  const phone = await world.openPhone({as: employee});
  await phone.tap('Settings');
  await phone.tap('Delete account');
  await phone.see('What stays');
  assert.ok(await phone.control('Delete').isDisabled());
  await phone.checkAccessibility();
  await confirmWithTick(phone, 'Delete');

  await phone.see('Sign in to Punchwell');
  await phone.checkAccessibility();
  await phone.tap('See the receipt');
  const {subject} = await world.mailTo(employee.email, /receipt/);
  await phone.see(subject.match(/\((.+)\)/)[1]);
  await phone.see('under “Former employee 1”');
  await phone.tap('Done');
  await phone.fill('Email', employee.email);
  await phone.tap('Get a code');
  await phone.see('Ask your employer for an account.');

  await boss.gone('Sam Rivera');
  await boss.tap(/Former employee 1/);
  await boss.see(/7\sh\s30\smin/);
  await boss.see(/9:00\sAM – 4:30\sPM/);
});

async function tracesOf({id, api, name, email}) {
  const {faces, selfies} = await api.get('/me/export');
  // Past the JPEG's header, which all photos share.
  const sample = base64 => base64.slice(2000, 2100);
  return {
    name,
    email,
    lat: SPOT.lat,
    lng: SPOT.lng,
    sickNote: 'Migraine',
    shiftNote: 'Light duties',
    reference: sample(faces[0].photoJpegBase64),
    template: sample(faces[0].templateBase64),
    selfie: sample(selfies[0].photoJpegBase64),
    queuedSelfie: `photos/${id}`,
    queuedPunch: `punches/${id}`,
  };
}

test('a deleted account leaves nothing on the server, on the manager’s phone or on either of its own', async () => {
  const {manager, employee, site} = await world.createTeam({
    employee: {name: 'Zoë Quiñones'},
  });
  await employee.api.post('/sick-days', {date: '2027-06-07', note: 'Migraine'});
  await manager.api.post('/shifts', {
    userId: employee.id,
    siteId: site.id,
    start: '2027-06-10T14:00:00.000Z',
    end: '2027-06-10T22:00:00.000Z',
    note: 'Light duties',
  });
  const controls = {position: SPOT, notifications: 'granted'};
  const again = await world.signIn(employee.email);
  const phones = {
    spare: await world.openPhone({as: again, controls}),
    own: await world.openPhone({as: employee, controls}),
    manager: await world.openPhone({as: manager}),
  };
  await phones.spare.see('Clocked out');
  await phones.spare.goOffline();
  await Promise.all([clockIn(phones.spare), clockIn(phones.own)]);

  const traces = await tracesOf(employee);
  async function search() {
    const places = await readServer(world.ctx);
    for (const [whose, phone] of Object.entries(phones)) {
      places[whose] = JSON.stringify(await storedOn(phone));
    }
    return findTraces(places, traces);
  }
  await eventually(async () => {
    const found = await search();
    assert.deepEqual(Object.keys(found), Object.keys(traces));
    assert.deepEqual(found.lat.slice(-3), Object.keys(phones));
    assert.notDeepEqual(await phones.own.reminders(), []);
  });

  await phones.own.tap('Settings');
  await phones.own.tap('Delete account');
  await confirmWithTick(phones.own, 'Delete');
  await phones.own.see('Your account is deleted');

  await phones.spare.goOnline();
  await phones.spare.see('These punches never reached your employer');
  await phones.spare.tap('Sign out');
  await phones.spare.tap('Yes, sign out');
  await phones.spare.see('This account has been deleted.');

  await eventually(async () => assert.deepEqual(await search(), {}));
  for (const phone of [phones.own, phones.spare]) {
    // All that stays is the address that the app was built with.
    const {employers, ...rest} = await storedOn(phone);
    const {preset, list} = JSON.parse(employers);
    assert.deepEqual([rest, list], [{}, [{id: 'first', url: preset}]]);
  }
});

test('the last manager erases a deactivated person, and then leaves with the organisation', async () => {
  const {manager, employee} = await world.createTeam();
  await manager.api.patch(`/people/${employee.id}`, {active: false});
  const phone = await world.openPhone({as: manager});
  await phone.tap('Settings');
  await phone.tap('Delete account');
  await phone.see('You’re the only manager');
  await phone.checkAccessibility();

  await phone.tap('See who');
  await phone.see('Deactivated 9 Jun 2027');
  await phone.checkAccessibility();
  await phone.tap('Erase Sam Rivera');
  await confirmWithTick(phone, 'Erase');
  await phone.see('Former employee 1');
  await phone.gone('Sam Rivera');
  await phone.checkAccessibility();

  await phone.tap('Back');
  await phone.tap('Delete account');
  await phone.see('Delete your account and Juniper Kitchen?');
  await phone.checkAccessibility();
  await confirmWithTick(phone, 'Delete both');
  await phone.see('Your account and organisation are deleted');
  assert.equal(await world.store.get('orgs', {id: manager.orgId}), null);
});
