import {screen} from '@testing-library/react-native';
import {setUpWorld} from '../support';
import {
  at,
  createTeam,
  fill,
  goToDate,
  openSchedule,
  press,
  see,
} from './support';

const world = setUpWorld();

const blocks = () =>
  screen
    .queryAllByLabelText(/, Riverside$/)
    .map(({props}) => props.accessibilityLabel);

test('with no site yet, the builder leads to adding one', async () => {
  await openSchedule(world, await world.createOrg());
  await see('Add a work site first');
  expect(screen.getByRole('button', {name: 'Add a site'})).toBeOnTheScreen();
});

test('the week is the organisation’s, for everyone or for one person', async () => {
  const {manager, schedule} = await createTeam(world);
  await schedule({start: at(6, '22:00'), end: at(7, '06:00')});
  await schedule({start: at(13, '20:30'), end: at(13, '23:00')});
  await schedule({userId: manager.id});
  await openSchedule(world, manager, {timeZone: 'Asia/Tokyo'});

  await see('2 shifts · 10 h 30 min');
  expect(blocks()).toEqual([
    'Maya Okafor, Thursday 10 June, 9a – 5p, Riverside',
    'Sam Rivera, Sunday 13 June, 8:30p – 11p, Riverside',
  ]);

  await press(/^Sam Rivera$/);
  await see('1 shift · 2 h 30 min');
  expect(blocks()).toEqual([
    'Sam Rivera, Sunday 6 June, 10p – 6a, Riverside',
    'Sam Rivera, Sunday 13 June, 8:30p – 11p, Riverside',
  ]);
});

test('an old week is fetched, and never passed off as empty meanwhile', async () => {
  const {manager, schedule} = await createTeam(world);
  await schedule({start: '2027-02-02T15:00Z', end: '2027-02-02T23:00Z'});
  const phone = await openSchedule(world, manager, {uses24Hour: true});
  await phone.goOffline();
  await goToDate('2027-02-02');
  await see('Try again');
  expect(screen.queryByText('No shifts in this week')).toBeNull();

  await phone.goOnline();
  await see('1 shift · 8 h');
  expect(blocks()).toEqual([
    'Sam Rivera, Tuesday 2 February, 09:00 – 17:00, Riverside',
  ]);
});

test('someone deactivated stays only in weeks where their shifts need cover', async () => {
  const {manager, employee, schedule} = await createTeam(world);
  await schedule();
  await manager.api.patch(`/people/${employee.id}`, {active: false});
  await openSchedule(world, manager);
  await see('Deactivated');
  expect(screen.queryByLabelText(/^Add a shift for Sam/)).toBeNull();

  await press('Next week');
  await see('No shifts in this week');
  expect(screen.queryByText('Sam Rivera')).toBeNull();
});

test('a large team is drawn a screen at a time, and anyone can be found', async () => {
  const {manager} = await createTeam(world);
  for (let number = 1; number <= 35; number += 1) {
    await world.addPerson(manager, {name: `Cook ${number}`, enrolled: false});
  }
  await openSchedule(world, manager);
  expect((await see(/^Cook/)).length).toBeLessThan(15);

  await press('See one person’s week');
  await fill('Search', 'cook 35');
  await press('Cook 35');
  await see('Tap a day to add a shift.');
  expect(screen.getByRole('heading', {name: 'Cook 35'})).toBeOnTheScreen();
});
