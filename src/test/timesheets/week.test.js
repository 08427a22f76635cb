import {randomUUID} from 'node:crypto';
import {screen} from '@testing-library/react-native';
import {fakePhoto} from '../../../dev/face/fakeMatcher';
import {setUpWorld} from '../support';
import {
  at,
  createTeam,
  goToDate,
  gone,
  openTimesheets,
  pick,
  press,
  see,
  seeLabel,
  shift,
} from './support';

const world = setUpWorld();

const CLOCK_CHANGE_NIGHT = {
  clockIn: '2026-11-01T03:00:00.000Z',
  clockOut: '2026-11-01T12:00:00.000Z',
};

test('an old week of the team’s shows no total until it is loaded, and afterwards opens offline', async () => {
  const {manager, employee} = await createTeam(world);
  await world.addEntry(manager, employee, CLOCK_CHANGE_NIGHT);
  const phone = await openTimesheets(world, manager);
  await seeLabel('Team total: 0 min');

  await phone.goOffline();
  await goToDate('2026-10-31');
  await see('This week isn’t on your phone');
  expect(screen.queryByText('Team total')).toBeNull();
  await phone.goOnline();
  await seeLabel('Team total: 9 h');

  await phone.goOffline();
  await press('Next week');
  await see('This week isn’t on your phone');
  await press('Previous week');
  await seeLabel('Team total: 9 h');
});

test('an employee finds a night from long ago offline, with its next day and its clock change marked', async () => {
  const {manager, employee} = await createTeam(world);
  await world.addEntry(manager, employee, CLOCK_CHANGE_NIGHT);
  const phone = await openTimesheets(world, employee, {
    timeZone: 'Pacific/Auckland',
  });
  await see('No hours in this week');

  await phone.goOffline();
  await phone.restart();
  await press('Timesheet', 'tab');
  await goToDate('2026-10-31');
  await seeLabel('Worked: 9 h');
  await press(/10:00\sPM – 6:00\sAM\s\(\+1\)/);
  await see('Clocks went back 1 h');
  await see('Clock out · Sun 1 Nov 2026');
  await see('1 h past the daily limit of 8 h');
  await see('The history needs a connection.');
  await phone.goOnline();
  await see('Added by hand');
});

test('hours that wait on the phone are in the totals, and their entry stays open on screen once sent', async () => {
  const {manager, employee} = await createTeam(world);
  await world.addEntry(manager, employee, shift(9, '01:00', '08:00'));
  const phone = await world.renderApp({as: employee});
  await see('Clock In');
  await phone.goOffline();
  await press('Clock In');
  await see('Clock Out');
  await world.advance({hours: 2});
  await press('Clock Out');

  await press('Timesheet', 'tab');
  await seeLabel('Worked: 9 h');
  await seeLabel('Overtime: 1 h');
  await see(/still waiting on this phone/);
  await press(/Waiting to send/);
  await see(/It already had 7 h before this shift/);
  expect(screen.queryByText('Ask for a correction')).toBeNull();

  await phone.goOnline();
  await see('Ask for a correction');
  await see('Clocked out at 11:00 AM');
  await gone('Waiting to send');
});

test('a queued selfie that failed is shown to its owner, and the hours stay', async () => {
  const {employee, site} = await world.createTeam();
  const clientId = randomUUID();
  const selfie = new FormData();
  selfie.set('clientId', clientId);
  selfie.set('queued', 'true');
  selfie.set(
    'photo',
    new Blob([fakePhoto({score: 0.799})], {type: 'image/jpeg'}),
    'selfie.jpg',
  );
  await employee.api.post('/selfie', selfie);
  const entry = await employee.api.post('/entries', {
    clientId,
    queued: true,
    at: at(9, '06:00'),
    sentAt: world.now(),
    lat: site.lat,
    lng: site.lng,
    accuracyM: 10,
  });
  await world.clockOut(employee, entry);

  await openTimesheets(world, employee);
  await seeLabel('Worked: 3 h');
  await press(/Face didn’t match/);
  await see('Face check · score 0.79');
  expect(await see('Face didn’t match')).toHaveLength(3);
  await see('These hours count while your manager looks at them.');
});

test('the sum tells paid breaks from unpaid ones', async () => {
  const {manager, employee} = await createTeam(world);
  await manager.api.patch('/org', {paidBreakMaxMin: 20});
  await world.addEntry(manager, employee, {
    ...shift(7, '09:00:30', '17:00'),
    breaks: [
      {start: at(7, '10:30'), end: at(7, '10:45')},
      {start: at(7, '13:00'), end: at(7, '13:30:10')},
    ],
  });
  await openTimesheets(world, employee, {uses24Hour: true});
  await press(/45\smin break/);

  await see('09:00:30');
  await see('Paid break · 15 min');
  await see('Unpaid break · 30 min 10 s');
  await Promise.all(['7 h 59 min', '−30 min', '7 h 29 min'].map(see));
  await see(/so 15\smin wasn’t taken off/);
});

test('a zone that starts next week leaves this week’s times as they were', async () => {
  const {manager, employee} = await createTeam(world);
  await world.addEntry(manager, employee, shift(7, '09:00', '17:00'));
  await manager.api.patch('/org', {timeZone: 'Europe/Madrid'});
  await openTimesheets(world, employee);
  await press(/9:00\sAM – 5:00\sPM/);
  await seeLabel('Clock in: 9:00 AM');
});

test('a session that ends while an entry is open leads to Sign In', async () => {
  const {manager, employee} = await createTeam(world);
  await world.addEntry(manager, employee, shift(7, '09:00', '17:00'));
  await openTimesheets(world, employee);
  await press(/9:00\sAM – 5:00\sPM/);
  await see('Added by hand');

  await manager.api.patch(`/people/${employee.id}`, {active: false});
  await see('Sign in to Punchwell');
});

test('the history of one’s own entry, once seen, opens offline after a restart', async () => {
  const {manager, employee} = await createTeam(world);
  const {id} = await world.addEntry(
    manager,
    employee,
    shift(7, '09:00', '17:00'),
  );
  await manager.api.patch(`/entries/${id}`, {
    clockOut: at(7, '16:00'),
    reason: 'Left early',
  });
  const phone = await world.renderApp({as: employee});
  await press(/^Last shift/);
  await see(/Left early/);

  await phone.goOffline();
  await phone.restart();

  await press(/^Last shift/);
  await see(/Left early/);
  expect(JSON.stringify(phone.disk)).not.toContain(manager.name);
});

test('an employee checks a month’s payslip, offline too', async () => {
  const {manager, employee} = await createTeam(world);
  for (const date of ['02-28', '03-01', '03-31', '04-01']) {
    await world.addEntry(manager, employee, {
      clockIn: `2027-${date}T14:00:00.000Z`,
      clockOut: `2027-${date}T23:20:00.000Z`,
    });
  }
  const phone = await openTimesheets(world, employee);
  await phone.goOffline();
  await press('Check a payslip');
  await pick('From', '2027-03-01');
  await pick('To', '2027-03-31');

  await see('16.00 hours');
  await see('2.67 hours');
  await see('18.67 hours');
});
