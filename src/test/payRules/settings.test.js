import {rulesOn} from '@punchwell/rules/payRules';
import {screen} from '@testing-library/react-native';
import {setUpWorld} from '../support';
import {
  createTeam,
  fill,
  gone,
  pick,
  press,
  see,
  shift,
} from '../timesheets/support';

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

test('a limit that is too short, or that contradicts another, is refused beside its field', async () => {
  const manager = await world.createOrg();
  await openSettings(manager);
  async function expectRefusal(field, typed, message) {
    await fill(field, typed);
    await press('Save');
    await see(message);
    // A message that has no field of its own replaces this line.
    await see(/^Check the/);
  }

  await expectRefusal('Daily overtime after', '0.001', /less than a minute/);
  await fill('Daily overtime after', '8');
  await expectRefusal('Weekly overtime after', '6', /higher than the weekly/);
  await fill('Weekly overtime after', '40');
  await press('Add double time');
  await expectRefusal('Daily double time after', '7', /must start later/);
  expect((await orgOf(manager)).revision).toBe(1);
});

test('a backdated rule goes back alone, unless another is ticked', async () => {
  const {manager, employee} = await createTeam(world);
  await world.addEntry(manager, employee, shift(1, '08:00', '18:00'));
  await manager.api.patch('/org', {
    overtimeDailyHours: 9,
    overtimeWeeklyHours: 45,
  });
  await openSettings(manager);
  await fill('Pay breaks up to', '15');
  await press('An earlier week', 'radio');
  await fill('Reason', 'We always paid these');
  await press(/^Other rules to take back/);
  await press(/^Weekly overtime/, 'checkbox');
  await press('Done');
  await press('Save');
  await press('Recalculate');

  await see('Settings saved');
  expect(rulesOn(await orgOf(manager), '2027-06-07')).toMatchObject({
    paidBreakMaxMin: 15,
    overtimeWeeklyHours: 45,
    overtimeDailyHours: 8,
  });
});

test('each rule set shows only its own fields, and the pay schedule can change', async () => {
  const manager = await world.createOrg();
  await manager.api.patch('/org', {
    ruleSet: 'us',
    payEvery: 'week',
    payFrom: '2027-06-07',
  });
  await openSettings(manager);
  await see(/^Overtime starts after 40 h in a week\./);
  await gone(/overtime after|workday starts|14 days start|double time/);

  await press(/^Overtime rules/);
  await press(/^US hospital/, 'radio');
  await see(/^Overtime starts after 8 h in a day or 80 h in 14 days\./);
  await pick('The 14 days start on', '2027-06-06');
  await pick('The workday starts at', '07:00');
  await press(/^How often do you pay/);
  await press(/^Every month/, 'radio');
  await pick('The first pay period starts on', '2027-05-26');
  await see(/26 May – 25 Jun 2027, then 26 Jun – 25 Jul 2027/);
  await press('Save');

  await see('Settings saved');
  expect(await orgOf(manager)).toMatchObject({
    ruleSet: 'us-8-80',
    fortnightFrom: '2027-06-06',
    dayStartsAt: '07:00',
  });
  expect((await manager.api.get('/pay-periods')).periods).toMatchObject([
    {from: '2027-05-26', to: '2027-06-25'},
  ]);
});

test('a person gets a rule set of their own, backdated through the same preview', async () => {
  const {manager, employee} = await createTeam(world);
  await manager.api.patch('/org', {ruleSet: 'us-nv'});
  const times = shift(8, '08:00', '18:00');
  const entry = await world.addEntry(manager, employee, times);
  await world.renderApp({as: manager});
  await press('Team', 'tab');
  await press(/Sam Rivera/);
  await press(/^Overtime rules/);
  await press(/^Most US states/, 'radio');
  await press('An earlier week', 'radio');
  await fill('Reason', 'Earns more than the limit');
  await press('Save');
  await see('Same as everyone → Most US states');
  await press('Cancel');
  expect(await overtimeOf(entry)).toBe(120);

  await press('Save');
  await see('+2 h regular · −2 h overtime');
  await press('Recalculate');
  await see('Changes saved');
  expect(await overtimeOf(entry)).toBe(0);
});
