import {screen} from '@testing-library/react-native';
import {setUpWorld} from '../support';
import {createTeam, press, see, shift} from '../timesheets/support';
import {LAST_WEEK} from './support';

const world = setUpWorld();

test('a bookkeeper waits for a manager’s schedule and rules, and can then close', async () => {
  const {manager, employee} = await createTeam(world);
  await world.addEntry(manager, employee, shift(1, '09:00', '17:00'));
  const bookkeeper = await world.addPerson(manager, {
    name: 'Bea Okafor',
    role: 'bookkeeper',
  });
  await world.renderApp({as: bookkeeper});
  await press('Payroll', 'tab');
  await see(/once a manager has confirmed the pay rules/);
  await see('Export hours');
  expect(screen.queryByText('Set up pay periods')).toBeNull();

  await manager.api.patch('/org', {payEvery: 'week', payFrom: LAST_WEEK});
  await see(/^No period can be closed until a manager confirms/);
  expect(screen.queryByText('Confirm the rules')).toBeNull();
  expect(screen.queryByText('Close period')).toBeNull();

  await manager.api.patch('/org', {ruleSet: 'us'});
  await see('Close period');
});
