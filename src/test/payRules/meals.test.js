import {toInstant} from '@punchwell/rules/calendar';
import {fireEvent, screen} from '@testing-library/react-native';
import {eventually, setUpWorld} from '../support';
import {at, createTeam, gone, press, see} from '../timesheets/support';

const world = setUpWorld();

async function createCalifornians() {
  const team = await createTeam(world);
  await team.manager.api.patch('/org', {ruleSet: 'us-ca'});
  return team;
}

const scheduledOn = phone => phone.device.reminders.scheduled();

const expectMealReminders = (phone, ...times) =>
  eventually(() => {
    const all = scheduledOn(phone);
    const meals = all.filter(({id}) => id.startsWith('meal'));
    expect(all.map(({id}) => id)).toContain('clock-out');
    expect(meals.map(each => toInstant(each.at))).toEqual(
      times.map(time => at(9, time)),
    );
  });

test('the phone reminds them before the fifth hour ends, until a whole meal is taken', async () => {
  const {manager, employee} = await createCalifornians();
  const clockIn = at(9, '04:45');
  const {id} = await world.addEntry(manager, employee, {clockIn});
  const phone = await world.startRuntime({as: employee});
  await expectMealReminders(phone, '09:15', '14:15');
  expect(scheduledOn(phone)).toContainEqual(
    expect.objectContaining({
      body: 'Start a 30-minute break, or clock out, by 9:45\u00a0AM.',
    }),
  );

  const rest = (start, end) =>
    manager.api.patch(`/entries/${id}`, {
      breaks: [{start: at(9, start), end: end && at(9, end)}],
      reason: 'Took a break',
    });
  await world.setTime(at(9, '09:20'));
  await rest('09:10', null);
  await expectMealReminders(phone);
  await rest('09:10', '09:20');
  await expectMealReminders(phone, '09:21', '14:15');
  await rest('08:50', '09:20');
  await expectMealReminders(phone, '14:45');
});

test('a waiver spares a short shift its reminder, and other rule sets have none', async () => {
  const {manager, employee, site} = await createCalifornians();
  await manager.api.patch(`/people/${employee.id}`, {mealWaiver: true});
  const shift = await manager.api.post('/shifts', {
    userId: employee.id,
    siteId: site.id,
    start: at(9, '08:00'),
    end: at(9, '14:15'),
  });
  await world.addEntry(manager, employee, {clockIn: at(9, '08:00')});
  const phone = await world.startRuntime({as: employee});
  await expectMealReminders(phone, '12:30');
  await manager.api.patch(`/shifts/${shift.id}`, {end: at(9, '14:00')});
  await expectMealReminders(phone);

  const setRules = rules =>
    manager.api.put(`/people/${employee.id}/rules`, {
      ...rules,
      fromWeek: '2027-06-09',
      reason: 'Set up wrongly',
    });
  await setRules({mealWaiver: false});
  await expectMealReminders(phone, '12:30', '17:30');
  await setRules({ruleSet: 'us'});
  await expectMealReminders(phone);
});

test('a person’s form offers the waiver only under California’s rules', async () => {
  const {manager, employee} = await createTeam(world);
  await world.renderApp({as: manager});
  await press('Team', 'tab');
  await press(/Sam Rivera/);
  await press(/^Overtime rules/);
  await gone('Meal waiver');
  await press(/^California/, 'radio');
  fireEvent(await screen.findByLabelText('Meal waiver'), 'valueChange', true);
  await press('Save');

  await see('Changes saved');
  expect(await world.store.get('users', {id: employee.id})).toMatchObject({
    ruleSet: 'us-ca',
    mealWaiver: true,
  });
});
