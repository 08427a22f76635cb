import assert from 'node:assert/strict';
import {test} from 'node:test';
import {eventually} from '../../dev/world/eventually.js';
import {ROUTES} from '../../src/constants/routes.js';
import {setUpWorld} from '../support/index.js';
import {createScreenAudit} from '../support/screenAudit.js';

const world = setUpWorld();

const NOTE = 'Migraine again';
const MONDAY = {
  clockIn: '2027-06-07T14:00:00Z',
  clockOut: '2027-06-07T22:00:00Z',
};

/** Sam, who worked on Monday, asked to be off sick on Tuesday and is clocked in, and a colleague in `role`. */
async function createTeamWith(role) {
  const team = await world.createTeam();
  const {manager, employee, site} = team;
  const colleague = await world.addPerson(manager, {
    name: 'Elena Marsh',
    role,
    faceCheck: false,
    siteIds: role === 'supervisor' ? [site.id] : [],
  });
  await world.addEntry(manager, employee, MONDAY);
  await employee.api.post('/sick-days', {date: '2027-06-08', note: NOTE});
  return {...team, colleague, entry: await world.clockIn(employee)};
}

/** Those of `traces` that are anywhere in the app's storage. */
async function storedOn(phone, traces) {
  const stored = Object.entries(await phone.disk()).filter(
    ([name]) => !name.startsWith('controls/'),
  );
  return traces.filter(trace => JSON.stringify(stored).includes(trace));
}

test('a supervisor clocks in and runs their site, and someone who leaves it leaves their phone', async () => {
  const {manager, employee, colleague, entry} =
    await createTeamWith('supervisor');
  const phone = await world.openPhone({as: colleague});
  await phone.tap('Clock In');
  await phone.see('Clock Out');
  assert.equal(phone.taps, 1);

  for (const tab of ['Dashboard', 'Schedule', /^Timesheets/]) {
    await phone.tap(tab);
    await phone.see('Sam Rivera');
    await phone.checkAccessibility();
  }
  await phone.tap(/^Review/);
  await phone.see(NOTE);
  await phone.checkAccessibility();
  await phone.tap('Approve');
  await phone.gone(NOTE);

  await phone.tap('Hours');
  await phone.tap(/Sam Rivera/);
  const traces = [employee.id, employee.name, employee.email, entry.id, NOTE];
  await eventually(async () =>
    assert.deepEqual(await storedOn(phone, traces), traces),
  );

  const {id} = await world.addSite(manager, {name: 'Hilltop', lat: 42});
  await manager.api.patch(`/people/${employee.id}`, {siteIds: [id]});
  await phone.see('No longer at your sites');
  await phone.checkAccessibility();
  await eventually(async () =>
    assert.deepEqual(await storedOn(phone, traces), []),
  );

  await phone.goOffline();
  await phone.reload();
  await phone.see('Clock Out');
  await phone.tap('Timesheets');
  await phone.see('Elena Marsh');
  await phone.gone('Sam Rivera');
});

test('a bookkeeper reads the history and exports, and their phone holds no position, score or sick note', async () => {
  const {colleague, entry} = await createTeamWith('bookkeeper');
  const audit = createScreenAudit('bookkeeper');
  const phone = await world.openPhone({as: colleague});
  await phone.see('1 to review');
  await phone.checkAccessibility();
  await phone.tap(/Sam Rivera/);
  await phone.tap(/9:00\sAM – 5:00\sPM/);
  await phone.see('Forgot to clock in');
  await phone.checkAccessibility();
  await phone.tap('Back');
  await phone.tap('Back');

  await phone.tap('Payroll');
  await phone.see('once a manager has confirmed the pay rules');
  await audit.check(phone, ROUTES.PAYROLL);
  audit.assertComplete();
  await phone.tap('Export hours');
  await phone.tap(/^Period:/);
  await phone.tap(/^This week/);
  await phone.tap('Export CSV');
  await phone.tap('Export anyway');
  assert.match((await phone.sharedFile()).text, /Sam Rivera.*,480,/);
  for (const name of ['Audit', 'Export CSV', 'Export anyway']) {
    await phone.tap(name);
  }
  assert.match(
    (await phone.sharedFile()).text,
    /Changed by.*Forgot to clock in/s,
  );

  const {inLat, faceScore} = await world.store.get('entries', {id: entry.id});
  const traces = [
    entry.id,
    NOTE,
    `inLat\\":${inLat}`,
    `faceScore\\":${faceScore}`,
    'faceScore\\":null',
  ];
  await eventually(async () =>
    assert.deepEqual(await storedOn(phone, traces), [traces[0], traces.at(-1)]),
  );
});
