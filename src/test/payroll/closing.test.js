import {screen} from '@testing-library/react-native';
import {setUpWorld} from '../support';
import {
  at,
  fill,
  gone,
  openReview,
  press,
  see,
  shift,
} from '../timesheets/support';
import {closePeriod, createPaidTeam, openPayroll, readPeriod} from './support';

const world = setUpWorld();

test('figures that changed are shown before they can be closed, and a lost answer is harmless', async () => {
  const {manager, employee} = await createPaidTeam(world);
  const phone = await openPayroll(world, manager);
  await press('Close period');
  await world.addEntry(manager, employee, shift(2, '09:00', '13:00'));
  await press('Close it');
  await see(/^The hours have changed/);
  await see('13.00 hours');
  expect((await readPeriod(manager)).status).toBe('open');

  phone.intercept(async ({path}, send) => {
    const answer = await send();
    if (path.endsWith('/close')) throw new TypeError('Network request failed');
    return answer;
  });
  await press('Close it');
  await see('Share the file');
  expect(await readPeriod(manager)).toMatchObject({
    status: 'closed',
    totals: [{minutes: 720}, {minutes: 60}],
    superseded: [],
  });
});

test('decimal totals are the sums of each person’s rounded hours, as in the files', async () => {
  const {manager, employee, entry} = await createPaidTeam(world);
  const {siteIds} = employee;
  const colleague = await world.addPerson(manager, {
    name: 'Bea Okafor',
    siteIds,
  });
  await manager.api.patch(`/entries/${entry.id}`, {
    standing: 'void',
    reason: 'Not worked',
  });
  // 1.33 and 8.33 regular hours, and 0.33 of overtime.
  await world.addEntry(manager, colleague, shift(2, '09:00', '10:20'));
  await world.addEntry(manager, employee, shift(2, '09:00', '17:20'));
  await world.addEntry(manager, employee, shift(3, '09:00', '09:20'));
  await openPayroll(world, manager);
  const figures = ['9.66 hours', '0.33 hours', '9.99 hours'];
  for (const figure of figures) expect(await see(figure)).toHaveLength(1);
  await press('Close period');
  await see('Close it');
  expect(screen.queryByText(/^(9\.67|10\.00) hours/)).toBeNull();
});

test('a doubt leads to its fix, and then leaves the list', async () => {
  const {manager, employee} = await createPaidTeam(world);
  await employee.api.post('/leave', {
    type: 'sick',
    from: '2027-06-03',
    minutes: 480,
  });
  await openPayroll(world, manager);
  await press(/^1 day of leave to answer/);
  await press('Approve');
  await see('Request approved');
  await press('Back');
  await see('17.00 hours');
  await gone('Still in doubt');
});

test('a bookkeeper’s tab shows what came in meanwhile, and closes despite it', async () => {
  const {manager, employee} = await createPaidTeam(world);
  const bookkeeper = await world.addPerson(manager, {
    name: 'Bea Okafor',
    role: 'bookkeeper',
  });
  await world.renderApp({as: bookkeeper});
  await press('Payroll', 'tab');
  await see('Close period');
  await press('Timesheets', 'tab');
  await employee.api.post('/leave', {
    type: 'sick',
    from: '2027-06-03',
    minutes: 480,
  });
  await press('Payroll', 'tab');
  await press(/^1 day of leave to answer/);
  await screen.findByRole('button', {name: 'Back'});
  expect(screen.queryByText('Approve')).toBeNull();
  await press('Back');
  await press('Close period');
  await press('Close anyway');
  await see('Closed despite 1 warning');
});

test('a change to a closed date says where it goes, and shows there with its cause', async () => {
  const {manager, employee} = await createPaidTeam(world);
  await closePeriod(manager);
  await employee.api.post('/leave', {
    type: 'sick',
    from: '2027-06-03',
    minutes: 480,
  });
  await openPayroll(world, manager);
  await press(/^1 day of leave to answer/);
  await see(/Any difference goes into the period from 7 Jun/);
  await press('Approve');
  await see('Request approved');
  await press('Back');
  await see('Adjustment for Thu 3 Jun · Leave approved or cancelled');
  await see(/^\+8\sh sick leave$/);
});

test('deciding a meal of a closed date says where the premium goes, and so does taking it back', async () => {
  const {manager} = await createPaidTeam(world, {ruleSet: 'us-ca'});
  const notice = /Any difference goes into the period from 7 Jun/;
  await closePeriod(manager);
  await openReview(world, manager);
  await see(notice);
  await press(/Sam Rivera/);
  await see('How it adds up');
  await see(notice);
  await press('Pay the premium');
  await see('Decide again');
  await gone('Pay the premium');
  expect(await see(notice)).toHaveLength(1);
});

test('reopening takes a statement and a reason, and closing again shows the difference', async () => {
  const {manager, entry} = await createPaidTeam(world);
  await closePeriod(manager);
  await manager.api.patch(`/entries/${entry.id}`, {
    clockOut: at(1, '19:00'),
    reason: 'Stayed late',
  });
  await openPayroll(world, manager);
  await see('Close early');
  await press('Previous period');
  await press('Reopen this period');
  await fill('Reason', 'Sam’s late hour');
  expect(screen.getByRole('button', {name: 'Reopen'})).toBeDisabled();
  await press(/^Payroll hasn’t run/, 'checkbox');
  await press('Reopen');
  await press('Close period');
  await press('Close it');
  await see('Share the file');
  await see('Changed since the earlier closing');
  await see(/^\+1\sh overtime$/);
  await see('“Sam’s late hour”');
});
