import {createTeam, openTimesheets, press, shift} from '../timesheets/support';

export const LAST_WEEK = '2027-05-31';
export const THIS_WEEK = '2027-06-07';

/** A team that is paid weekly. Its employee worked 9 hours last week, which is the period due. */
export async function createPaidTeam(world, {ruleSet = 'standard'} = {}) {
  const team = await createTeam(world);
  const {manager, employee} = team;
  await manager.api.patch('/org', {
    ruleSet,
    payEvery: 'week',
    payFrom: LAST_WEEK,
  });
  const entry = await world.addEntry(
    manager,
    employee,
    shift(1, '09:00', '18:00'),
  );
  return {...team, entry};
}

export const readPeriod = (manager, from = LAST_WEEK) =>
  manager.api.get(`/pay-periods/${from}`);

export async function closePeriod(manager, from = LAST_WEEK) {
  const {version} = await readPeriod(manager, from);
  return manager.api.post(`/pay-periods/${from}/close`, {
    version,
    despiteWarnings: true,
  });
}

export async function openPayroll(world, manager) {
  const phone = await openTimesheets(world, manager);
  await press('Payroll', 'radio');
  return phone;
}
