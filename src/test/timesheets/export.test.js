import {screen} from '@testing-library/react-native';
import {periodsAround} from '@screens/timesheets/export/periods';
import {eventually, setUpWorld} from '../support';
import {
  at,
  createTeam,
  openTimesheets,
  pick,
  press,
  see,
  shift,
} from './support';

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

test('exporting hours again says what that replaces or repeats', async () => {
  const {manager, employee} = await createTeam(world);
  const entry = await world.addEntry(
    manager,
    employee,
    shift(1, '09:00', '16:00'),
  );
  await manager.api.get(
    '/timesheets.csv?from=2027-05-31&to=2027-06-06&layout=totals',
  );
  await manager.api.patch(`/entries/${entry.id}`, {
    clockOut: at(1, '17:00'),
    reason: 'Stayed on',
  });
  await openTimesheets(world, manager);
  await press('Previous week');
  await press('Export hours');
  await see(/Exporting again replaces the file for 31 May – 6 Jun 2027/);
  await see(/The new file includes 1 later change/);

  await press(/^Period:/);
  await press(/This month/, 'radio');
  await see(/also in the export of 31 May – 6 Jun 2027/);
});

test('only a file that is handed on is remembered, and a failure to say so can be mended', async () => {
  const {manager, employee} = await createTeam(world);
  await world.addEntry(manager, employee, shift(7, '09:00', '17:00'));
  const file = jest.fn().mockResolvedValueOnce(false).mockResolvedValue(true);
  const share = {file, async clear() {}};
  const phone = await openTimesheets(world, manager, {device: {share}});
  const remembered = async () => (await manager.api.get('/exports')).exports;
  await press('Export hours');
  await press('Export CSV');
  await eventually(() => expect(file).toHaveBeenCalledTimes(1));
  await screen.findByRole('button', {name: 'Export CSV', busy: false});
  expect(await remembered()).toEqual([]);

  phone.intercept(({method}, send) =>
    method === 'POST' ? new Response('', {status: 500}) : send(),
  );
  await press('Export CSV');
  await see(/The file was shared, but/);
  phone.intercept((call, send) => send());
  await press('Try again');
  await see('Hours exported');
  expect(await remembered()).toHaveLength(1);
  expect(file).toHaveBeenCalledTimes(2);
});
