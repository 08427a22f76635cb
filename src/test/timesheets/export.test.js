import {screen} from '@testing-library/react-native';
import {periodsAround} from '@screens/timesheets/export/periods';
import {setUpWorld} from '../support';
import {createTeam, openTimesheets, pick, press, see, shift} from './support';

const world = setUpWorld();

test('the usual periods follow the organisation’s week and the calendar’s months', () => {
  expect(periodsAround({weekStartDay: 0, pastRules: []}, '2028-03-01')).toEqual(
    {
      thisWeek: {from: '2028-02-27', to: '2028-03-04'},
      lastWeek: {from: '2028-02-20', to: '2028-02-26'},
      lastTwoWeeks: {from: '2028-02-13', to: '2028-02-26'},
      thisMonth: {from: '2028-03-01', to: '2028-03-31'},
      lastMonth: {from: '2028-02-01', to: '2028-02-29'},
    },
  );
});

test('a bad range is named, and a failed download shares nothing', async () => {
  const {manager} = await createTeam(world);
  const phone = await openTimesheets(world, manager);
  await press('Export hours');
  await see('No shifts are recorded on these dates.');

  await pick('From', '2027-07-01');
  await see('The last date is before the first.');
  expect(screen.getByRole('button', {name: 'Export CSV'})).toBeDisabled();
  await pick('From', '2007-07-01');
  await see(/Choose a range of at most/);

  await pick('From', '2027-06-01');
  phone.intercept(({path}, send) =>
    path.endsWith('.csv') ? new Response('', {status: 500}) : send(),
  );
  await press('Export CSV');
  await see(/server/i);
  expect(phone.shared).toEqual([]);
});

test('a shift that starts while the screen is open is still warned about', async () => {
  const {manager, employee} = await createTeam(world);
  await world.addEntry(manager, employee, shift(7, '09:00', '17:00'));
  const phone = await openTimesheets(world, manager);
  await press('Export hours');
  await see('1 entry, and nothing is open or waiting.');

  await world.clockIn(employee);
  await press('Export CSV');
  await see('Before you export');
  await see('1 entry is still open, and counts no hours.');
  expect(phone.shared).toEqual([]);
});
