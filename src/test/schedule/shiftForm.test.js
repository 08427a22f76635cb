import {fireEvent, screen} from '@testing-library/react-native';
import {setUpWorld} from '../support';
import {
  at,
  createTeam,
  fill,
  gone,
  openSchedule,
  pick,
  press,
  see,
} from './support';

const world = setUpWorld();

const THURSDAY_SHIFT = /^Sam Rivera, Thursday 10 June/;
const NEW_YORK = {org: {timeZone: 'America/New_York'}};

async function saveAndExpect({stored}, shifts) {
  await press('Save');
  await gone('Starts');
  expect(await stored()).toMatchObject(shifts);
}

async function startShiftOn(day, team) {
  await openSchedule(world, team.manager, {timeZone: 'Asia/Tokyo'});
  await press(`Add a shift for Sam Rivera, ${day}`);
}

async function editShift() {
  const team = await createTeam(world);
  const shift = await team.schedule();
  const phone = await openSchedule(world, team.manager);
  await press(THURSDAY_SHIFT);
  await fill('Role or note (optional)', 'Bar');
  return {...team, shift, phone, path: `/shifts/${shift.id}`};
}

test('an earlier end time makes a shift overnight, and the next shift repeats it', async () => {
  const team = await createTeam(world);
  await startShiftOn('Thursday 10 June', team);
  await pick('Start time', '22:00');
  await see(/unusually long/);
  await pick('End time', '06:00');
  await see('It ends the next day.');
  await fill('Role or note (optional)', 'Night cook');
  const first = {
    note: 'Night cook',
    userId: team.employee.id,
    siteId: team.site.id,
    start: at(10, '22:00'),
    end: at(11, '06:00'),
  };
  await saveAndExpect(team, [first]);

  await press('Add a shift for Sam Rivera, Friday 11 June');
  await saveAndExpect(team, [
    first,
    {...first, start: at(11, '22:00'), end: at(12, '06:00')},
  ]);
});

test('an end before the start and an overlap are refused with the reason', async () => {
  const team = await createTeam(world);
  await team.schedule();
  await startShiftOn('Wednesday 9 June', team);
  await pick('End date', '2027-06-08');
  await press('Save');
  await see(/A shift must end after it starts/);

  await pick('End date', '2027-06-10');
  await press('Save');
  await see(
    'This overlaps a shift that Sam Rivera already has, from 9:00 AM on 10 Jun until 5:00 PM.',
  );
  expect(await team.stored()).toHaveLength(1);
});

test('when the clocks go forward, 2:30 is refused and 6:00 is stored as 10:00 UTC', async () => {
  await world.setTime('2026-03-07T17:00:00Z');
  const team = await createTeam(world, NEW_YORK);
  await startShiftOn('Sunday 8 March', team);
  await pick('Start time', '02:30');
  await press('Save');
  await see(/That time does not exist on that date/);

  await pick('Start time', '06:00');
  await saveAndExpect(team, [{start: '2026-03-08T10:00:00.000Z'}]);
  await see('6a');
});

test('when the clocks go back, the manager says which 1:30 they mean', async () => {
  await world.setTime('2027-11-05T17:00:00Z');
  const team = await createTeam(world, NEW_YORK);
  await startShiftOn('Sunday 7 November', team);
  await pick('Start time', '01:30');
  await press('Save');
  await see(/Choose which you mean/);

  await press('The second', 'radio');
  await saveAndExpect(team, [{start: '2027-11-07T06:30:00.000Z'}]);
});

test('handing a shift over keeps what another manager changed meanwhile', async () => {
  const team = await editShift();
  const {manager, shift, path} = team;
  const {end} = await manager.api.patch(path, {end: at(10, '18:00')});
  await press(/^Person:/);
  await press('Maya Okafor', 'radio');
  await see(/Maya Okafor can’t clock in at Riverside/);
  await saveAndExpect(team, [
    {id: shift.id, userId: manager.id, note: 'Bar', end},
  ]);
});

test('a move and another manager’s new end are never joined, heard of or not', async () => {
  const team = await editShift();
  const {manager, phone, path} = team;
  const moveTo = day =>
    manager.api.patch(path, {start: at(day, '09:00'), end: at(day, '17:00')});
  await pick('End time', '18:00');
  await moveTo(8);
  await see(/^Sam Rivera · Tue 8 Jun/);
  await see(/^Someone else changed this/);
  await see('9 h shift');

  let isFirst = true;
  phone.intercept(async ({method}, send) => {
    if (method === 'PATCH' && isFirst) {
      isFirst = false;
      await moveTo(7);
    }
    return send();
  });
  await press('Save');
  await see(/^Sam Rivera · Mon 7 Jun/);
  expect(await team.stored()).toMatchObject([
    {start: at(7, '09:00'), note: ''},
  ]);
  await saveAndExpect(team, [
    {start: at(10, '09:00'), end: at(10, '18:00'), note: 'Bar'},
  ]);
});

test('one form saves several days, as drafts if the week has some', async () => {
  const team = await createTeam(world);
  await team.schedule({
    userId: team.manager.id,
    draft: true,
    start: at(10, '08:00'),
  });
  await startShiftOn('Friday 11 June', team);
  await pick('Start time', '22:00');
  await pick('End time', '06:00');
  for (const day of [
    'Wednesday 9',
    'Saturday 12',
    'Sunday 13',
    'Wednesday 9',
  ]) {
    await press(`${day} June`, 'checkbox');
  }
  fireEvent(screen.getByLabelText('Keep as a draft'), 'valueChange', true);
  const nights = [11, 12, 13].map(day => ({
    start: at(day, '22:00'),
    end: at(day + 1, '06:00'),
    draft: true,
  }));
  await saveAndExpect(team, [{}, ...nights]);
});

test('a site that was picked stays, with a warning, and a date last year is asked about', async () => {
  const team = await createTeam(world);
  const depot = await world.addSite(team.manager, {name: 'Depot'});
  await openSchedule(world, team.manager);
  await press('Add a shift');
  await press(/^Site:/);
  await press('Depot', 'radio');
  await press(/^Person:/);
  await press('Sam Rivera', 'radio');
  await see(/Sam Rivera can’t clock in at Depot/);

  await pick('Start date', '2026-06-09');
  await press('Save');
  await see('Save it for Tue 9 Jun 2026?');
  await press('Change the date');
  expect(await team.stored()).toEqual([]);
  await press('Save');
  await press('Keep this date');
  await see('Shift saved for Tue 9 Jun 2026');
  expect(await team.stored()).toMatchObject([{siteId: depot.id}]);
});

test('a shift that was deleted meanwhile can be scheduled again', async () => {
  const team = await editShift();
  await team.manager.api.delete(team.path);
  await see(/Someone has just deleted this shift/);
  await saveAndExpect(team, [{start: team.shift.start, note: 'Bar'}]);
});

test('deleting asks first, shows a failure, and then leaves the form', async () => {
  const {phone, stored} = await editShift();
  await phone.goOffline();
  await press('Delete shift');
  await press('Delete');
  await see(/No connection/);
  expect(await stored()).toHaveLength(1);

  await phone.goOnline();
  await press('Delete');
  await see('No shifts in this week');
  expect(await stored()).toEqual([]);
});
