import {REFUSALS} from '@punchwell/rules/refusal';
import {screen} from '@testing-library/react-native';
import {setUpWorld} from '../support';
import {
  at,
  createTeam,
  deliverShift,
  fill,
  gone,
  openReview,
  openTimesheets,
  pick,
  press,
  see,
  seeLabel,
  shift,
} from './support';

const world = setUpWorld();

const stored = ({id}) => world.store.get('entries', {id});

async function openEntry(times = shift(7, '09:00:41', '13:00:12')) {
  const team = await createTeam(world);
  const entry = await world.addEntry(team.manager, team.employee, times);
  const phone = await openTimesheets(world, team.manager);
  await press(/Sam Rivera/);
  await press(/9:00\sAM/);
  return {...team, entry, phone};
}

async function refusedWith(text) {
  await press('Save');
  await see(text);
}

test('each kind of bad input is named and changes nothing, and the form still saves afterwards', async () => {
  const {manager, employee, entry} = await openEntry();
  await world.addEntry(manager, employee, shift(7, '14:00', '18:00'));
  const before = await stored(entry);
  await press('Edit');

  await fill('Reason', '   ');
  await refusedWith('Give a reason.');
  await fill('Reason', 'Checked the rota');
  await refusedWith(/same as what is recorded/);
  await pick('Clock-out time', '08:00');
  await refusedWith('Clock-out must be after clock-in.');
  await pick('Clock-out date', '2027-06-10');
  await gone('Clock-out must be after clock-in.');
  await refusedWith('That time is in the future.');
  await pick('Clock-out date', '2027-06-07');
  await pick('Clock-out time', '15:00');
  await refusedWith(
    'These hours overlap the entry that starts at 2:00 PM on 7 Jun.',
  );
  await pick('Clock-out time', '13:30');
  await press('Add a break');
  await refusedWith('Give this break a start and an end, or remove it.');
  await pick('Break 1 start', '13:15');
  await pick('Break 1 end', '13:45');
  await refusedWith(/A break falls outside the shift/);
  expect(await stored(entry)).toEqual(before);

  await pick('Break 1 end', '13:25');
  await see('4 h 19 min worked');
  await see(/^20\smin more than is recorded/);
  await press('Save');
  await see('Entry saved');
  expect(await stored(entry)).toMatchObject({
    clockIn: at(7, '09:00:41'),
    clockOut: at(7, '13:30'),
    workedMin: 259,
  });
});

test('an edit that another change has overtaken is refused, and keeps its reason', async () => {
  const {manager, entry} = await openEntry();
  await press('Edit');
  await pick('Clock-out time', '14:00');
  await press('Forgot to clock out');
  await manager.api.patch(`/entries/${entry.id}`, {
    clockIn: at(7, '08:00'),
    reason: 'Came early',
  });

  await refusedWith(/Someone has just changed this entry/);
  expect((await stored(entry)).clockOut).toBe(entry.clockOut);

  await press('Load the new times');
  expect(screen.getByLabelText('Reason')).toHaveDisplayValue(
    'Forgot to clock out',
  );
  await pick('Clock-out time', '14:00');
  await press('Save');
  await see('Entry saved');
  expect(await stored(entry)).toMatchObject(shift(7, '08:00', '14:00'));
});

test('adding an entry refuses a time that was skipped, and asks about one that happened twice', async () => {
  const {manager, employee} = await createTeam(world);
  await openTimesheets(world, manager, {timeZone: 'Asia/Tokyo'});
  await press(/Sam Rivera/);
  await press('Add an entry');
  await press('Phone problem');
  await pick('Clock-in date', '2027-03-14');
  await pick('Clock-in time', '02:30');
  await refusedWith(/does not exist on that date/);

  await pick('Clock-in date', '2026-10-31');
  await pick('Clock-in time', '20:00');
  await refusedWith(/give the time that it ended/);
  await pick('Clock-out time', '01:30');
  await press('It ended the next day');
  await refusedWith(/Choose which you mean/);
  await press('The first', 'radio');
  await see('5 h 30 min worked');
  await press('The second', 'radio');
  await press('Save');

  await see('Entry saved');
  expect(
    await world.store.list('entries', {userId: employee.id}),
  ).toMatchObject([{clockOut: '2026-11-01T07:30:00.000Z', workedMin: 390}]);
});

test('a failed save keeps what was typed', async () => {
  const {entry, phone} = await openEntry();
  await press('Edit');
  await pick('Clock-out time', '14:00');
  await fill('Reason', 'Stayed on');
  await phone.goOffline();
  await press('Save');
  await see(REFUSALS.offline.en);
  expect((await stored(entry)).version).toBe(1);

  await phone.goOnline();
  await press('Save');
  await see('“Stayed on”');
  expect((await stored(entry)).clockOut).toBe(at(7, '14:00'));
});

test('voiding needs a reason, takes the hours out, and can be undone', async () => {
  const {entry} = await openEntry(shift(7, '09:00', '13:00'));
  await press('Void this entry');
  await press('Void entry');
  await see('Give a reason.');
  await fill('Reason', 'Entered twice');
  await press('Void entry');
  await seeLabel('Status: from Counted to Void');
  expect((await stored(entry)).workedMin).toBe(0);

  await press('Restore');
  await fill('Reason', 'It was right');
  await press('Restore entry');
  await seeLabel('Status: from Void to Counted');
  expect((await stored(entry)).workedMin).toBe(240);
});

test('a forgotten entry is closed from the review list, at the end of its scheduled shift', async () => {
  const team = await createTeam(world);
  const {employee, site} = team;
  const entry = await deliverShift(world, team, {clockIn: at(8, '09:00')});
  await team.manager.api.post('/shifts', {
    userId: employee.id,
    siteId: site.id,
    start: at(8, '08:45'),
    end: at(8, '16:30'),
  });
  await openReview(world, team.manager);
  await see('Over 16 hours');
  expect(screen.queryByRole('checkbox')).toBeNull();

  await press('Set clock-out');
  await press('Save');
  await see(/give the time that it ended/);
  await press(/End as scheduled: 4:30/);
  expect(screen.getByLabelText('Reason')).toHaveDisplayValue(
    'Forgot to clock out',
  );
  await press('Save');
  await see('Routine (1)');
  expect(await stored(entry)).toMatchObject(shift(8, '09:00', '16:30'));
});

test('a clock-out punched the next morning is replaced, never accepted in bulk', async () => {
  const team = await createTeam(world);
  const entry = await deliverShift(world, team, {
    clockIn: at(7, '09:00'),
    clockOut: at(8, '08:55'),
  });
  await openReview(world, team.manager);
  await see('Over 16 hours');
  expect(screen.queryByRole('checkbox')).toBeNull();

  await press('Set clock-out');
  await pick('Clock-out time', '17:00');
  await press('Save');
  await see('Routine (1)');
  expect(await stored(entry)).toMatchObject(shift(7, '09:00', '17:00'));
});

test('a held entry counts once it is trimmed to the minute in which the other ended', async () => {
  const team = await createTeam(world);
  await world.addEntry(
    team.manager,
    team.employee,
    shift(7, '09:00', '13:00:41'),
  );
  const held = await deliverShift(world, team, shift(7, '12:00', '15:00:50'));
  await openReview(world, team.manager);
  await see(/9:00\sAM – 1:00\sPM is already recorded/);
  expect(screen.queryByRole('button', {name: 'Count it'})).toBeNull();

  await press('Edit');
  await pick('Clock-in time', '13:00');
  await fill('Reason', 'The first hour is recorded already');
  await press('Save');
  await see('Routine (1)');
  expect(await stored(held)).toMatchObject({
    standing: 'counted',
    clockIn: at(7, '13:00:41'),
    workedMin: 120,
  });
});
