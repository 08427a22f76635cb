import {openSchedule} from '../schedule/support';
import {setUpWorld} from '../support';
import {
  createTeam,
  fill,
  gone,
  openTimesheets,
  pick,
  press,
  see,
  shift,
} from '../timesheets/support';

const world = setUpWorld();

const count = (table, {orgId}) => world.store.count(table, {orgId});

/** Presses a form's button, loses the server's answer, and presses it again until the form closes. */
async function saveTwice(phone, button = 'Save') {
  phone.intercept(async ({method}, send) => {
    const answer = await send();
    return method === 'GET' ? answer : new Response('', {status: 504});
  });
  await press(button);
  await see(/^The server had a problem/);
  phone.intercept(null);
  await press(button);
  await gone(button);
}

test('a site is saved once', async () => {
  const manager = await world.createOrg();
  const phone = await world.renderApp({as: manager});
  await press('Add your first site');
  await fill('Site name', 'Depot');
  await fill('Coordinates or map link', '41.88, -87.62');
  await saveTwice(phone);
  expect(await count('sites', manager)).toBe(1);
});

test('a person is saved once', async () => {
  const {manager} = await createTeam(world);
  const phone = await world.renderApp({as: manager});
  await press('Team', 'tab');
  await press('Add a person');
  await fill('Full name', 'Ana Duarte');
  await fill('Email', 'ana@example.com');
  await saveTwice(phone);
  expect(await count('users', manager)).toBe(3);
});

test('a shift is saved once', async () => {
  const {manager} = await createTeam(world);
  const phone = await openSchedule(world, manager);
  await press('Add a shift for Sam Rivera, Thursday 10 June');
  await saveTwice(phone);
  expect(await count('shifts', manager)).toBe(1);
});

test('an entry is added once and edited once', async () => {
  const {manager, employee} = await createTeam(world);
  const phone = await openTimesheets(world, manager);
  await press(/Sam Rivera/);
  await press('Add an entry');
  await press('Phone problem');
  await pick('Clock-in time', '06:00');
  await pick('Clock-out time', '07:00');
  await saveTwice(phone);

  await press(/6:00\sAM/);
  await press('Edit');
  await pick('Clock-out time', '08:00');
  await press('Forgot to clock out');
  await saveTwice(phone);
  expect(
    await world.store.list('entries', {userId: employee.id}),
  ).toMatchObject([{...shift(9, '06:00', '08:00'), version: 2}]);
});

test('a range of leave keeps its hours, though its first try has since reached the phone', async () => {
  const {employee} = await createTeam(world);
  const phone = await openTimesheets(world, employee);
  await press('Ask for vacation or other leave');
  await pick('Last day', '2027-06-10');
  await fill('Hours for each working day', '8');
  await saveTwice(phone, 'Send request');
  expect(await world.store.list('leave', {userId: employee.id})).toMatchObject(
    Array(2).fill({status: 'pending', minutes: 480}),
  );
});

test('a sick day is asked for once', async () => {
  const {employee} = await createTeam(world);
  const phone = await openTimesheets(world, employee);
  await press('Ask for a sick day');
  await saveTwice(phone, 'Send request');
  expect(await count('leave', employee)).toBe(1);
});
