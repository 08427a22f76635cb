import {figuresOf} from '@punchwell/rules/overtime';
import {screen} from '@testing-library/react-native';
import {setUpWorld} from '../support';
import {
  at,
  createTeam,
  gone,
  openTimesheets,
  pick,
  press,
  see,
  seeLabel,
  shift,
} from './support';

const world = setUpWorld();
const PROVISIONAL = /^Overtime is provisional/;

test('overtime is provisional until the rules are confirmed, and then each code names its rule', async () => {
  const {manager, employee} = await createTeam(world);
  await world.addEntry(manager, employee, {
    clockIn: at(6, '20:00'),
    clockOut: at(7, '04:00'),
  });
  await world.addEntry(manager, employee, shift(7, '12:00', '18:00'));
  await world.addEntry(manager, employee, shift(8, '08:00', '17:00'));
  await world.renderApp({as: employee});
  await see(/: 1 h overtime$/);
  await see(PROVISIONAL);

  await manager.api.patch('/org', {ruleSet: 'ca-bc', weekStartDay: 1});
  await see('This week: 5 h overtime');
  await see('This week: 2 h double time');
  await gone(PROVISIONAL);
  await press('Timesheet', 'tab');
  await seeLabel('Double time: 2 h');
  await press(/^12:00/);
  await see('4 h past the daily limit of 8 h');
  await see('2 h of double time, past 12 h in a day');
  await see(
    'The day counts from Sun 6 Jun, 8:00 PM. It already had 8 h before this shift.',
  );
});

test('Home says whether the running break is paid', async () => {
  const {manager, employee} = await createTeam(world);
  await world.renderApp({as: employee});
  await press('Clock In');
  await see('Clock Out');
  await world.advance({hours: 2});
  await press('Start Break');
  await see('This break is unpaid');
  await manager.api.patch('/org', {ruleSet: 'us'});
  await see('This break is paid if it stays within 20 min');
  await world.advance({minutes: 21});
  await see('Over 20 min, so this break is unpaid');
});

test('an edit to a week from version 1.0 previews all that today’s rules change in it', async () => {
  const {manager, employee} = await createTeam(world);
  await world.addEntry(manager, employee, {
    clockIn: at(7, '19:00'),
    clockOut: at(8, '01:00'),
  });
  const {id} = await world.addEntry(
    manager,
    employee,
    shift(8, '01:30', '07:30'),
  );
  await world.addEntry(manager, employee, shift(9, '06:00', '07:00'));
  await world.store.update('entries', {id}, figuresOf(360));

  await openTimesheets(world, manager);
  await press(/Sam Rivera/);
  await press(/6:00.*7:00/);
  expect(screen.queryByText('Double time')).toBeNull();
  await press(/^Edit/);
  await pick('Clock-out time', '08:00');
  await see('Tue 8 Jun: −4 h regular · +4 h overtime');
  await see('Wed 9 Jun: +1 h regular');
  await see(/^An earlier version of Punchwell worked out this week/);
});
