import {fireEvent, screen} from '@testing-library/react-native';
import {setUpWorld} from '../support';
import {eventually} from '../support/world';
import {fill, gone, press, see, shift} from '../timesheets/support';
import {closePeriod, createPaidTeam, openPayroll} from './support';

const world = setUpWorld();

const textOf = ({content}) => Buffer.from(content).toString();
const submitId = () =>
  fireEvent(screen.getByLabelText('Payroll ID'), 'submitEditing');

test('what a file lacks is named and filled in on the spot, once', async () => {
  const {manager} = await createPaidTeam(world);
  const phone = await openPayroll(world, manager);
  await press('Close period');
  await press('Close it');
  await press('Share the file');
  await press('ADP Workforce Now');
  await see('A valid payroll ID for Sam Rivera');
  expect(phone.shared).toEqual([]);

  await press('Fill in for 1 person');
  await fill('Payroll ID', 'S-17');
  await submitId();
  await see(/doesn’t take this ID/);
  await fill('Payroll ID', ' 17 ');
  await submitId();
  await gone('A valid payroll ID for Sam Rivera');
  await fill('Company code', 'TOOLONG');
  await press('Save');
  await see(/doesn’t take “TOOLONG”/);
  await fill('Company code', 'XYZ');
  await press('Save');

  await press('Share ADP Workforce Now file');
  await eventually(() => expect(phone.shared).toHaveLength(1));
  expect(phone.shared[0].name).toBe('PRXYZEPI.csv');
  expect(textOf(phone.shared[0])).toContain('XYZ,01,000017,8.00,1.00');
});

test('every download lists what is left to enter by hand, and none is a gateway’s page', async () => {
  const {manager, employee, entry} = await createPaidTeam(world);
  await manager.api.put('/payroll-formats/gusto', {});
  await closePeriod(manager);
  await manager.api.patch(`/entries/${entry.id}`, {
    ...shift(1, '09:00', '17:00'),
    reason: 'Left at five',
  });
  await world.addEntry(manager, employee, shift(7, '09:00', '15:00'));
  const phone = await openPayroll(world, manager);
  const byHand = 'Sam Rivera · Overtime: −1.00 hours';
  await press('Close early');
  await see(byHand);
  await press('Close it');

  await press('Share Gusto file');
  await see(byHand);
  await see('A file for Gusto can’t carry a negative total.');
  await press('Share the rest');
  await see('File shared');
  expect(textOf(phone.shared[0])).toContain('Rivera,Sam');

  phone.intercept(({path}, send) =>
    path.endsWith('/file') ? new Response('Log in first') : send(),
  );
  await press('Share Gusto file');
  await see(byHand);
  await press('Share the rest');
  await see(/^No connection/);
  expect(phone.shared).toHaveLength(1);
});
