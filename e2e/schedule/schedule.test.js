import assert from 'node:assert/strict';
import {test} from 'node:test';
import {eventually, setUpWorld} from '../support/index.js';
import {pick} from '../timesheets/steps.js';

const world = setUpWorld();

const expectReminders = (phone, ...instants) =>
  eventually(async () =>
    assert.deepEqual(
      (await phone.reminders()).map(({at}) => at),
      instants.map(Date.parse),
    ),
  );

test('acceptance 9: a shift in 35 minutes is announced 5 minutes later', async () => {
  const {manager, employee} = await world.createTeam();
  await employee.api.patch('/me', {reminderLeadMin: 15});
  const phone = await world.openPhone({as: employee});
  await phone.tap('Settings');
  await phone.tap(/Shift reminder/);
  await phone.page.getByRole('combobox').selectOption('30');
  await phone.tap('Save');
  await phone.see('Reminders set to 30 minutes before');

  const office = await world.openPhone({as: manager});
  await office.tap('Schedule');
  await office.tap('Add a shift for Sam Rivera, Wednesday 9 June');
  await pick(office, 'Start time', '09:35');
  await office.tap('Save');
  await expectReminders(phone, '2027-06-09T09:05-05:00');

  await phone.set({background: true});
  await world.setTime('2027-06-09T14:04:00Z');
  assert.deepEqual(await phone.notifications(), []);
  await world.advance({minutes: 1});
  await phone.see('Your shift starts at 9:35 AM');
  assert.equal((await phone.notifications()).length, 1);
});

test('a schedule built on a phone in another zone reaches an open app', async () => {
  const {manager, employee, site} = await world.createTeam();
  await world.addPerson(manager, {
    name: 'Ana Silva',
    siteIds: [site.id],
    enrolled: false,
  });
  const phone = await world.openPhone({as: employee});
  await phone.tap('Schedule');
  await phone.see('When your manager schedules you');
  await phone.checkAccessibility();

  const office = await world.openPhone({
    as: manager,
    timeZone: 'Pacific/Auckland',
  });
  await office.tap('Schedule');
  await office.tap('See one person’s week');
  await office.page.getByRole('dialog').getByText('Sam Rivera').click();
  await office.see('Tap a day to add a shift.');
  const friday = await office.page
    .getByText('Fri', {exact: true})
    .last()
    .boundingBox();
  await office.page.mouse.click(friday.x, friday.y + 200);
  await pick(office, 'Start time', '22:00');
  await pick(office, 'End time', '06:00');
  await office.fill('Role or note (optional)', 'Night bake');
  await office.checkAccessibility();
  await office.tap('Save');
  await office.see('1 shift · 8 h');
  await office.checkAccessibility();

  await phone.see('Night bake');
  await expectReminders(phone, '2027-06-11T21:30-05:00');
  await phone.checkAccessibility();

  await office.tap(/Night bake/);
  await office.tap(/^Person:/);
  await office.tap('Ana Silva');
  await office.tap('Save');
  await phone.see('When your manager schedules you');
  await expectReminders(phone);

  await office.see('No shifts in this week');
  await office.tap('Back');
  await office.see('1 shift · 8 h');
  await office.checkAccessibility();
  await office.tap('Ana Silva, Friday 11 June, 10p – 6a, Riverside');
  await office.tap('Delete shift');
  await office.checkAccessibility();
  await office.tap('Delete');
  await office.see('No shifts in this week');
  assert.equal(await world.store.count('shifts', {siteId: site.id}), 0);
});
