import {screen} from '@testing-library/react-native';
import {setUpWorld} from '../support';
import {createTeam, fill, pick, press, see, shift} from './support';

const world = setUpWorld();

async function openSettings(manager) {
  await world.renderApp({as: manager});
  await press('Settings', 'tab');
  await press(/Organisation settings/);
}

const orgOf = ({orgId}) => world.store.get('orgs', {id: orgId});
const overtimeOf = async ({id}) =>
  (await world.store.get('entries', {id})).overtimeMin;

test('before any hours exist, rules are checked, read as typed and applied at once', async () => {
  const manager = await world.createOrg();
  await openSettings(manager);
  await see(/changes apply at once/);
  expect(screen.queryByText('An earlier week')).toBeNull();

  await fill('Daily overtime after', '25');
  await fill('Weekly overtime after', 'forty');
  await fill('Pay breaks up to', '7.5');
  await press('Save');
  await see('Enter a number from 0 to 24.');
  await see('Enter a number.');
  await see('Enter a whole number.');

  await fill('Daily overtime after', '0');
  await fill('Weekly overtime after', ' 37,5 ');
  await fill('Pay breaks up to', '20');
  await press(/^Week starts on/);
  await press('Sunday', 'radio');
  await press('Save');
  await see('Settings saved');
  expect(await orgOf(manager)).toMatchObject({
    overtimeDailyHours: 0,
    overtimeWeeklyHours: 37.5,
    paidBreakMaxMin: 20,
    weekStartDay: 0,
    pastRules: [],
  });
});

test('a change starts next week, and reaches back only after its effect was shown', async () => {
  const {manager, employee} = await createTeam(world);
  const entry = await world.addEntry(
    manager,
    employee,
    shift(1, '08:00', '18:00'),
  );
  await openSettings(manager);
  await fill('Daily overtime after', '9');
  await see(/From Mon 14 Jun 2027/);
  await press('Save');
  await press(/Organisation settings/);
  await see('Daily overtime after: 8 h → 9 h');
  expect(await overtimeOf(entry)).toBe(120);

  await press('An earlier week', 'radio');
  await press('Save');
  await see('Give a reason.');
  await fill('Reason', 'The contract says nine hours');
  await pick('Any day in that week', '2027-07-01');
  await press('Save');
  await see('A change can start next week at the latest.');
  await pick('Any day in that week', '2027-06-02');
  await press('Save');

  await see('Recalculate from 31 May 2027?');
  await see('Sam Rivera');
  await see('+1 h regular · −1 h overtime');
  expect(await overtimeOf(entry)).toBe(120);
  await press('Recalculate');
  await screen.findByRole('button', {name: /Organisation settings/});
  expect(await overtimeOf(entry)).toBe(60);
});

test('saving leaves alone a rule that another manager has changed meanwhile', async () => {
  const manager = await world.createOrg();
  await openSettings(manager);
  await fill('Organisation name', 'Harbour Kitchen');
  await manager.api.patch('/org', {overtimeDailyHours: 10});

  await press('Save');

  await see('Settings saved');
  expect(await orgOf(manager)).toMatchObject({
    name: 'Harbour Kitchen',
    overtimeDailyHours: 10,
  });
});
