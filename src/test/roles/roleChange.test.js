import {screen} from '@testing-library/react-native';
import {eventually, setUpWorld} from '../support';
import {gone, press, see, tabNames} from './support';

const world = setUpWorld();

const createTeam = () => world.createTeam({employee: {faceCheck: false}});
const stored = (table, {id}) => world.store.get(table, {id});

test('a new role is saved only after a sheet has said what it gives', async () => {
  const {manager, employee} = await createTeam();
  await world.renderApp({as: manager});
  await press('Team', 'tab');
  await see('All · 2');
  expect(screen.queryByText(/Supervisor|Bookkeeper/)).toBeNull();
  await press(/Sam Rivera/);
  await press('Role: Employee');
  await press(/^Supervisor/, 'radio');
  await press('Save');

  await see('Make Sam Rivera a supervisor?');
  await see('Their sites: Riverside.');
  await see(/Can’t edit their own hours/);
  await press('Cancel');
  await gone('Make Sam Rivera a supervisor?');
  expect((await stored('users', employee)).role).toBe('employee');

  await press('Save');
  await press('Change role');
  await see('Supervisors · 1');
  expect((await stored('users', employee)).role).toBe('supervisor');
});

test.each([
  ['supervisor', 'Home', 'tab'],
  ['bookkeeper', 'My clock', 'tab'],
  ['manager', /My clock/, 'button'],
])(
  'someone made a salaried %s mid-shift, with no site left, is a tap from Clock Out',
  async (role, ...clock) => {
    const {manager, employee} = await createTeam();
    const entry = await world.clockIn(employee);
    await world.renderApp({as: employee});
    await see('Clock Out');
    world.advance({hours: 1});

    const promotion = {role, hourly: false, siteIds: []};
    await manager.api.patch(`/people/${employee.id}`, promotion);
    await eventually(() => expect(tabNames()).toContain('Timesheets'));
    await press(...clock);
    await press('Clock Out');
    await eventually(async () =>
      expect((await stored('entries', entry)).state).toBe('closed'),
    );
  },
);

test('a salaried manager has their own clock for as long as they have a site', async () => {
  const {manager, site} = await createTeam();
  const assign = siteIds =>
    manager.api.patch(`/people/${manager.id}`, {siteIds});
  await assign([site.id]);
  await world.renderApp({as: manager});
  await press('Settings', 'tab');
  await see('My clock');

  await assign([]);
  await gone('My clock');
  await see('Organisation settings');
});
