import {fireEvent, screen} from '@testing-library/react-native';
import {eventually, setUpWorld} from '../support';
import {at, createTeam, gone, openReview, press, see, shift} from './support';

const world = setUpWorld();

async function createCrew() {
  const team = await createTeam(world);
  const {manager, site} = team;
  const hire = (name, more) =>
    world.addPerson(manager, {
      name,
      siteIds: [site.id],
      faceCheck: false,
      ...more,
    });
  const plan = (person, day, from = '09:00', to = '17:00') =>
    manager.api.post('/shifts', {
      userId: person.id,
      siteId: site.id,
      start: at(day, from),
      end: at(day, to),
    });
  return {...team, hire, plan};
}

const attendanceOf = async ({id}) =>
  (await world.store.get('shifts', {id})).attendance;

test('the Dashboard marks who is late, and who missed the second of two shifts', async () => {
  const {manager, hire, plan} = await createCrew();
  async function arrive(name, ...entries) {
    const person = await hire(name);
    await plan(person, 9, '08:00', '16:00');
    for (const times of entries) await world.addEntry(manager, person, times);
    return person;
  }
  await arrive('Lena Late', {clockIn: at(9, '08:12')});
  await arrive('Otto Ontime', {clockIn: at(9, '08:04')});
  await arrive('Bea Back', shift(9, '08:00', '08:20'), {
    clockIn: at(9, '08:40'),
  });
  await plan(
    await arrive('Dov Double', shift(9, '04:00', '08:02')),
    9,
    '04:00',
    '08:00',
  );
  await plan(manager, 9, '08:00', '16:00');
  await world.renderApp({as: manager});

  const rowOf = name => screen.findByRole('button', {name: new RegExp(name)});
  expect(await rowOf('Lena')).toHaveTextContent(/12 min late/);
  expect(await rowOf('Otto')).not.toHaveTextContent(/late/);
  expect(await rowOf('Bea')).not.toHaveTextContent(/late/);
  expect(await rowOf('Dov')).toHaveTextContent(/Not in yet.*1 h.* late/);
  // The salaried manager, who has no site, isn't expected to clock in.
  expect(screen.getAllByRole('button', {name: /Not in yet/})).toHaveLength(1);
});

test('shifts that nobody worked wait in Review until they are punched or marked absent', async () => {
  const {manager, employee, hire, plan} = await createCrew();
  const [ana, ben, ivy] = [
    await hire('Ana'),
    await hire('Ben'),
    await hire('Ivy'),
  ];
  const forgotten = await plan(employee, 8, '10:00', '14:00');
  const skipped = [await plan(ana, 7), await plan(ana, 8)];
  const longAgo = await manager.api.post('/shifts', {
    userId: ben.id,
    siteId: forgotten.siteId,
    start: '2026-11-02T15:00:00Z',
    end: '2026-11-02T20:00:00Z',
  });
  await plan(ivy, 8);
  await ivy.api.post('/leave', {type: 'sick', from: '2027-06-08'});
  await openReview(world, manager);
  await see('Shifts not worked (4)');

  await press(/^Ana, 2 shifts/, 'checkbox');
  await press(/^Ben, /, 'checkbox');
  await press('Mark 3 absent');
  await see('Shifts not worked (1)');
  for (const each of [...skipped, longAgo]) {
    expect(await attendanceOf(each)).toBe('absent');
  }

  await eventually(() =>
    expect(screen.getByRole('button', {name: 'Mark absent'})).toBeEnabled(),
  );
  await press('Add missed punches');
  await press('Forgot to clock in');
  await press('Save');
  await gone(/^Shifts not worked/);
  expect(
    await world.store.list('entries', {userId: employee.id}),
  ).toMatchObject([{clockIn: forgotten.start, clockOut: forgotten.end}]);
});

test('a supervisor settles their people’s and not their own, and can take a mark back', async () => {
  const {employee, hire, plan} = await createCrew();
  const supervisor = await hire('Sue', {role: 'supervisor'});
  await plan(supervisor, 8);
  const theirs = await plan(employee, 8);
  await openReview(world, supervisor);
  await see('Shifts not worked (1)');
  await press('Hours', 'radio');
  await see('1 to review');
  await press(/^Sam Rivera/);
  await press(/Not worked/);
  fireEvent.press(screen.getAllByRole('button', {name: /Mark absent/}).at(-1));
  await press(/Absent/);
  await press(/Put back in Review/);
  await see('Not worked');
  expect(await attendanceOf(theirs)).toBe('missed');
});

test('a person turns a kind of mail off in Settings', async () => {
  const {employee} = await createCrew();
  await world.renderApp({as: employee});
  await press('Settings', 'tab');
  await press(/Emails/);
  expect(screen.queryByLabelText('What waits for review')).toBeNull();
  fireEvent(screen.getByLabelText('My schedule'), 'valueChange', false);
  await press('Save');
  await see('Some are off');
  expect(await employee.api.get('/me')).toMatchObject({
    mailSchedule: false,
    mailAnswers: true,
  });
});
