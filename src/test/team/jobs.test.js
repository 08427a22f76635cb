import {screen} from '@testing-library/react-native';
import {openSchedule} from '../schedule/support';
import {setUpWorld} from '../support';
import {
  createTeam,
  fill,
  gone,
  openTimesheets,
  press,
  see,
  seeLabel,
  shift,
} from '../timesheets/support';

const world = setUpWorld();

async function teamWithJobs() {
  const team = await createTeam(world);
  const {api} = team.manager;
  const server = await api.post('/jobs', {
    name: 'Server',
    giveTo: [team.employee.id],
  });
  return {...team, server, host: await api.post('/jobs', {name: 'Host'})};
}

test('with no jobs, neither a person’s form nor a shift’s mentions them', async () => {
  const {manager} = await createTeam(world);
  await openSchedule(world, manager);
  await press('Add a shift for Sam Rivera, Thursday 10 June');
  await see('Starts');
  expect(screen.queryByText(/job/i)).toBeNull();
  await press('Back');
  await press('Team', 'tab');
  await press(/Sam Rivera/);
  await see('Edit person');
  expect(screen.queryByText(/^Jobs?$/)).toBeNull();
});

test('a manager schedules a job, gives it to the person, and is told of a name that is taken', async () => {
  const {manager, employee, server, host} = await teamWithJobs();
  await openSchedule(world, manager);
  await press('Add a shift for Sam Rivera, Thursday 10 June');
  await press('Job: Their usual job');
  await press('Host', 'radio');
  await press('Save');
  await gone('Starts');
  expect(await world.store.list('shifts', {userId: employee.id})).toMatchObject(
    [{jobId: host.id}],
  );

  await press('Team', 'tab');
  await press(/Sam Rivera/);
  await press('Jobs: Server');
  await press('Host', 'checkbox');
  await press('Done');
  await press('Save');
  await gone('Edit person');
  expect(await world.store.get('users', {id: employee.id})).toMatchObject({
    jobIds: [server.id, host.id],
  });

  await press('Jobs', 'radio');
  await press(/^Host/);
  await fill('Name', 'server');
  await press('Save');
  await see('There is already a job called Server.');
});

test('changing an entry’s job shows in its history and in the week’s hours by job', async () => {
  const {manager, employee} = await teamWithJobs();
  await world.addEntry(manager, employee, shift(7, '09:00', '13:00'));
  await world.addEntry(manager, employee, shift(8, '10:00', '12:00'));
  await openTimesheets(world, manager);
  await press(/Sam Rivera/);
  await see(/9:00\sAM/);
  expect(screen.queryByText(/^By (job|site)/)).toBeNull();

  await press(/9:00\sAM/);
  await press('Edit');
  await press('Job: Server');
  await press('Host', 'radio');
  await fill('Reason', 'Was on the door');
  await press('Save');
  await seeLabel(/^Job.*Server.*Host/);
  await press('Back');
  await see('By job');
});
