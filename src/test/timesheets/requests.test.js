import {screen, userEvent} from '@testing-library/react-native';
import {setUpWorld} from '../support';
import {
  at,
  createTeam,
  fill,
  gone,
  openTimesheets,
  pick,
  press,
  see,
  seeLabel,
  shift,
} from './support';

const world = setUpWorld();

const rowsOf = (table, {id}) => world.store.list(table, {userId: id});

test('a correction needs a note and a change, holds only that change, and can be withdrawn', async () => {
  const {manager, employee} = await createTeam(world);
  await world.addEntry(manager, employee, {
    ...shift(7, '09:00:20', '17:00:40'),
    breaks: [{start: at(7, '12:00'), end: at(7, '12:30')}],
  });
  await openTimesheets(world, employee);
  await press(/30\smin break/);
  await press('Ask for a correction');

  await press('Send request');
  await see('Add a note that tells your manager what happened.');
  await fill('Note for your manager', 'I worked through lunch');
  await press('Send request');
  await see(/same as what is recorded/);
  await press('Remove break 1');
  await press('Send request');

  await seeLabel('Worked: recorded 7 h 30 min, proposed 8 h');
  expect(await rowsOf('corrections', employee)).toMatchObject([
    {
      status: 'pending',
      proposedIn: null,
      proposedOut: null,
      proposedBreaks: [],
    },
  ]);
  await gone('Ask for a correction');

  await press('Withdraw request');
  await press('Withdraw');
  await see('Withdrawn');
  await see('Ask for a correction');
});

test('a shift under way can be corrected without giving it an end', async () => {
  const {manager, employee} = await createTeam(world);
  await world.addEntry(manager, employee, {
    clockIn: at(9, '04:00'),
    breaks: [{start: at(9, '06:00'), end: at(9, '08:30')}],
  });
  await openTimesheets(world, employee);
  await press(/now/);
  await press('Ask for a correction');
  await pick('Break 1 end', '06:30');
  await fill('Note for your manager', 'Forgot to end my break');
  await press('Send request');

  await see('Sent to your manager');
  expect(await rowsOf('corrections', employee)).toMatchObject([
    {
      proposedOut: null,
      proposedBreaks: [{start: at(9, '06:00'), end: at(9, '06:30')}],
    },
  ]);
});

test('a forgotten clock-out is put right without picking a date or typing a note', async () => {
  const {manager, employee, site} = await createTeam(world);
  await manager.api.post('/shifts', {
    userId: employee.id,
    siteId: site.id,
    start: at(9, '09:00'),
    end: at(9, '17:00'),
  });
  const entry = await world.clockIn(employee);
  await world.advance({hours: 23});
  await world.clockOut(employee, entry);
  await world.renderApp({as: employee});

  await press('Another time');
  await see(/End as scheduled: 5:00/);
  await pick('Clock-out time', '17:20');
  await press('Send request');
  await see('Your manager has been asked to approve that time');
  expect(await rowsOf('corrections', employee)).toMatchObject([
    {proposedOut: at(9, '17:20'), note: 'I forgot to clock out.'},
  ]);
});

test('a missed shift whose answer was lost is asked for once, however often it is sent', async () => {
  const {employee, site} = await createTeam(world);
  const phone = await openTimesheets(world, employee);
  await press('Add a missed shift');
  await fill('Note for your manager', 'Flat battery');
  await press('Send request');
  await see('Give the time that the shift started.');
  await pick('Clock-in date', '2027-06-08');
  await pick('Clock-in time', '09:00');
  await pick('Clock-out time', '15:00');

  phone.intercept(async ({method}, send) => {
    const answer = await send();
    return method === 'POST' ? new Response('', {status: 502}) : answer;
  });
  await press('Send request');
  await see(/server/i);
  phone.intercept(null);
  await press('Send request');

  await see('Waiting');
  expect(await rowsOf('corrections', employee)).toMatchObject([
    {
      kind: 'missed_shift',
      siteId: site.id,
      proposedIn: at(8, '09:00'),
      proposedOut: at(8, '15:00'),
    },
  ]);
});

test('a sick day is refused on a worked or taken date, and one in a later week can be found and withdrawn', async () => {
  const {manager, employee} = await createTeam(world);
  await world.addEntry(manager, employee, shift(7, '09:00', '17:00'));
  await employee.api.post('/sick-days', {date: '2027-06-09'});
  await openTimesheets(world, employee);
  await press('Ask for a sick day');

  await press('Send request');
  await see('There is already leave on 9 Jun for Sam Rivera.');
  await pick('First day', '2027-06-07');
  await userEvent.press(screen.getByText('Only part of the day'));
  await press('Send request');
  await see(/worked on 7 Jun/);
  await pick('First day', '2027-06-15');
  await press('Send request');

  await see('Requests in other weeks');
  await press(/Tue 15 Jun/);
  await press('Withdraw request');
  await press('Withdraw');
  await see('Withdrawn');
  await press('Back');
  await see('Mon 7 Jun');
  await gone('Requests in other weeks');
  expect(
    await world.store.get('leave', {
      userId: employee.id,
      date: '2027-06-15',
    }),
  ).toMatchObject({status: 'withdrawn'});
});
