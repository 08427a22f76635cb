import {setUpWorld} from '../support';
import {
  at,
  fill,
  gone,
  openTimesheets,
  press,
  see,
  shift,
} from '../timesheets/support';
import {THIS_WEEK, closePeriod, createPaidTeam, readPeriod} from './support';

const world = setUpWorld();

test('Home asks about the period that ended, and again once its hours change', async () => {
  const {manager, employee, entry} = await createPaidTeam(world);
  const answers = async () => (await readPeriod(manager)).confirmations;
  await world.renderApp({as: employee});
  await press(/^Are your hours right/);
  await press('Report a mistake');
  await fill('What is wrong, and on which day?', 'I left at seven');
  await press('Send');
  await see('On 9 Jun you reported: “I left at seven”');
  expect(await answers()).toMatchObject([{status: 'disputed'}]);
  await press('Back');
  await see('Clock In');
  await gone(/^Are your hours right/);

  await manager.api.patch(`/entries/${entry.id}`, {
    clockOut: at(1, '19:00'),
    reason: 'As Sam says',
  });
  await press(/^Your hours changed/);
  await see('10.00 hours');
  await press('Confirm');
  await see('You confirmed these hours on 9 Jun.');
  expect(await answers()).toMatchObject([{status: 'confirmed'}]);
});

test('closed periods show what they paid, with adjustments, offline too', async () => {
  const {manager, employee} = await createPaidTeam(world);
  await closePeriod(manager);
  await world.addEntry(manager, employee, shift(2, '09:00', '11:00'));
  await world.addEntry(manager, employee, shift(7, '09:00', '14:30'));
  await closePeriod(manager, THIS_WEEK);
  const phone = await openTimesheets(world, employee);
  await phone.goOffline();

  await press('Check a payslip');
  await see('9.00 hours');
  await see('Changed since it closed');
  await press('Next period');
  await see('7.50 hours');
  await see(/^Includes adjustments: \+2\sh regular$/);
  await see('Wed 2 Jun');
});
