import {randomUUID} from 'node:crypto';
import {addMs} from '@punchwell/rules/calendar';
import {screen} from '@testing-library/react-native';
import {setUpWorld} from '../support';
import {
  at,
  createTeam,
  deliverShift,
  openTimesheets,
  press,
  see,
  seeLabel,
  shift,
} from './support';

const world = setUpWorld();

async function openEntry({manager}, times) {
  await openTimesheets(world, manager);
  await press(/Sam Rivera/);
  await press(times);
}

test('a manager sees when each punch was tapped, when it arrived and what became of it', async () => {
  const team = await createTeam(world);
  const {id} = await deliverShift(world, team, {clockIn: at(9, '08:46')});
  for (const [action, time] of [
    ['end', '08:50'],
    ['start', '08:30'],
    // Losing a fraction of a second is no move.
    ['end', '08:55'],
  ]) {
    await team.employee.api.post(`/entries/${id}/break`, {
      clientId: randomUUID(),
      queued: true,
      at: addMs(at(9, time), 400),
      action,
    });
  }
  await openEntry(team, /8:46/);

  await see(/Queued for 14\smin\sArrived 9:00\sAM/);
  await see(/^8:50\sAM$/);
  await see('Not applied');
  await see(/^8:30\sAM$/);
  expect(screen.getByText(/Moved to/)).toHaveTextContent(/8:46\sAM/);
});

test('a restore and a moved date read as what they were', async () => {
  const team = await createTeam(world);
  const {id} = await deliverShift(world, team, shift(7, '09:00', '17:00'));
  for (const changes of [
    {standing: 'void'},
    {standing: 'counted'},
    shift(8, '09:00', '17:00'),
  ]) {
    await team.manager.api.patch(`/entries/${id}`, {
      ...changes,
      reason: 'Checked',
    });
  }
  await openEntry(team, /9:00/);

  await see('Restored');
  await see('Moved to another date');
  await seeLabel('Clock in: from 9:00 AM (7 Jun) to 9:00 AM (8 Jun)');
  expect(screen.queryByText(/Over 16 hours/)).toBeNull();
});

test('a selfie that couldn’t be used isn’t said to have failed, or never to have arrived', async () => {
  const team = await world.createTeam();
  await deliverShift(world, team, shift(7, '09:00', '17:00'));
  await openEntry(team, /9:00/);

  await see('No usable selfie');
  await see(/too dark, too old, showed no face, or was lost/);
  expect(screen.queryByText('Face didn’t match')).toBeNull();
});
