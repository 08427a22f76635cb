import {test} from 'node:test';
import {ROUTES} from '../../src/constants/routes.js';
import {createScreenAudit, setUpWorld} from '../support/index.js';
import {at, shift} from '../timesheets/steps.js';

const world = setUpWorld();
const audit = createScreenAudit('manager');

/** A phone whose `check(text, route)` waits for the text and then runs axe. A sheet has no route. */
async function openAs(manager) {
  const phone = await world.openPhone({as: manager});
  async function check(text, route) {
    await phone.see(text);
    await audit.check(phone, route);
  }
  return {...phone, check};
}

const createTeam = () => world.createTeam({employee: {faceCheck: false}});

test('setting up an organisation', async () => {
  const {tap, check} = await openAs(await world.createOrg());
  await check('Get set up', ROUTES.DASHBOARD);
  await tap('Start');
  await tap(/^Kentucky/);
  await check('isn’t legal advice', ROUTES.CONFIRM_RULES);
  await tap(/^How often/);
  await tap(/^Every week/);
  await tap('Confirm');
  await tap(/Your pay rules/);
  await check('changes apply at once', ROUTES.ORGANISATION_SETTINGS);
});

test('the Dashboard, people, sites and the deletion register', async () => {
  const {manager, employee, site} = await createTeam();
  await world.clockIn(employee);
  await employee.api.put('/live-position', {
    lat: site.lat,
    lng: site.lng,
    accuracyM: 10,
  });
  const leaver = await world.addPerson(manager, {
    name: 'Ana Duarte',
    faceCheck: false,
  });
  await leaver.api.post('/deletion-requests', {scope: 'location'});
  await manager.api.patch(`/people/${leaver.id}`, {active: false});
  const {tap, check} = await openAs(manager);
  await check('1 person is sharing', ROUTES.DASHBOARD);

  await tap('Team');
  await tap('Sites');
  await check('100 m radius', ROUTES.TEAM);
  await tap(/Riverside.*radius/);
  await check('Edit site', ROUTES.SITE_FORM);
  await tap('Back');
  await tap('People');
  await check('Ana Duarte', ROUTES.TEAM);
  await tap('Settings');
  await tap('More features');
  await check('A shared tablet');
  await tap(/^Track hours by job/);
  await check('Who does it', ROUTES.JOB_FORM);
  await tap('Back');
  await tap(/Ana Duarte/);
  await check('Edit person', ROUTES.PERSON_FORM);
  await tap('Erase their data');
  await check('Deletion requests', ROUTES.DELETION_REGISTER);
  await tap('Requests');
  await check('Themselves, in the app', ROUTES.DELETION_REGISTER);
});

test('kiosks and PINs', async () => {
  const {manager} = await createTeam();
  const {tap, fill, check} = await openAs(manager);
  for (const name of ['Settings', 'More features', /^Add a kiosk/])
    await tap(name);
  await fill('Name', 'Front door');
  await check('shared tablet', ROUTES.KIOSK_FORM);
  await tap('Get a pairing code');
  await check('Works once', ROUTES.KIOSK_DETAIL);
  for (const name of ['Back', 'Kiosks']) await tap(name);
  await check('No tablet yet', ROUTES.TEAM);
  for (const name of ['People', /Sam Rivera/, /^Kiosk PIN/, 'Make a PIN']) {
    await tap(name);
  }
  await check('One-time PIN for Sam Rivera');
});

test('importing people, through the browser’s own file picker', async () => {
  const {tap, check, page} = await openAs((await createTeam()).manager);
  const buffer = Buffer.from(
    'Nombre;Correo\r\nInés Peña;\r\nBo Chen;bo@',
    'latin1',
  );
  page.on('filechooser', chooser =>
    chooser.setFiles({name: 'staff.csv', mimeType: 'text/csv', buffer}),
  );
  await tap('Team');
  await tap('Import people');
  await check('Add everyone at once', ROUTES.IMPORT_PEOPLE);
  await tap('Choose a file');
  await check('Inés Peña', ROUTES.IMPORT_PEOPLE);
  await tap(/^Columns/);
  await check('The list has headings', ROUTES.IMPORT_PEOPLE);
  await tap('Done');
  await tap('Import 1 person');
  await check('Inés Peña', ROUTES.TEAM);
});

test('the schedule', async () => {
  const {manager, employee, site} = await createTeam();
  for (const day of [9, 10]) {
    await manager.api.post('/shifts', {
      userId: employee.id,
      siteId: site.id,
      start: at(day, '10:00'),
      end: at(day, '18:00'),
    });
  }
  const {tap, check} = await openAs(manager);
  await tap('Schedule');
  await check('2 shifts', ROUTES.SCHEDULE_BUILDER);
  await tap(/^Sam Rivera 16/);
  await check('Tomorrow', ROUTES.PERSON_SCHEDULE);
  await tap(/Thursday 10 June/);
  await check('Edit shift', ROUTES.SHIFT_FORM);
  await tap('Delete shift');
  await check('Delete this shift?');
  for (const name of ['Cancel', 'Back', 'Back']) await tap(name);
  await manager.api.patch(`/sites/${site.id}`, {retired: true});
  await check('2 shifts need fixing');
  await tap('2 shifts need fixing');
  await check('Retired site', ROUTES.SHIFTS_TO_FIX);
  await tap('Move all');
  await check('Move 2 shifts');
});

test('hours and review', async () => {
  const {manager, employee, site} = await createTeam();
  await manager.api.post('/shifts', {
    userId: employee.id,
    siteId: site.id,
    start: at(7, '19:00'),
    end: at(7, '22:00'),
  });
  const {id} = await world.addEntry(
    manager,
    employee,
    shift(7, '08:00', '17:00'),
  );
  await manager.api.patch(`/entries/${id}`, {
    clockOut: at(7, '18:00'),
    reason: 'Stayed to lock up',
  });
  await employee.api.post('/corrections', {
    entryId: id,
    proposedIn: at(7, '07:30'),
    note: 'I opened up',
  });
  await world.addEntry(manager, employee, {clockIn: at(8, '09:00')});
  const {tap, check} = await openAs(manager);

  await tap(/^Timesheets/);
  await check('Sam Rivera', ROUTES.TEAM_TIMESHEETS);
  await tap(/Sam Rivera/);
  await check('Edited', ROUTES.PERSON_TIMESHEET);
  await tap('Back');
  await tap(/^Review/);
  await tap(/^Sam Rivera, .*Correction/);
  await check('Accept 1', ROUTES.TEAM_TIMESHEETS);
  await tap('Set clock-out');
  await check('Add a break', ROUTES.ENTRY_FORM);
});

test('every screen was visited', audit.assertComplete);
