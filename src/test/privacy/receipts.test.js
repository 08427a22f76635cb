import {screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import i18n from '@translations/i18n';
import {fill, press, see} from '../kit/steps';
import {setUpWorld} from '../support';
import {shift} from '../timesheets/support';

const world = setUpWorld();

afterEach(() => jest.restoreAllMocks());

function leaveNextErasurePending() {
  jest
    .spyOn(world.ctx.files, 'remove')
    .mockRejectedValueOnce(new Error('Full'));
  jest.spyOn(world.ctx.log, 'error').mockImplementationOnce(() => {});
}

const finishErasures = () => world.ctx.jobs.run('resume erasures');

async function eraseFace() {
  await press('Settings', 'tab');
  await press('Privacy and data');
  await press(/^Erase face data/);
  await press('Erase');
}

test('an erasure whose answer is lost is tried again, and shows what the first try erased', async () => {
  const {employee} = await world.createTeam();
  const phone = await world.renderApp({as: employee});
  phone.intercept(async ({path}, send) => {
    const answer = await send();
    return path === '/deletion-requests'
      ? new Response('', {status: 500})
      : answer;
  });
  await eraseFace();
  await see(/^The server had a problem/);
  phone.intercept(null);
  await press('Erase');

  await see('Your face data is erased');
  // The reference photo and its thumbnail.
  expect(screen.getAllByText('1')).toHaveLength(2);
  expect(
    await world.store.count('deletionRequests', {userId: employee.id}),
  ).toBe(1);
});

test('an open receipt sees its erasure finish', async () => {
  const {employee} = await world.createTeam();
  await world.renderApp({as: employee});
  leaveNextErasurePending();
  await eraseFace();
  await see('Your request is recorded');

  await finishErasures();
  await see('Your face data is erased');
  await see('What was erased');
});

test('a manager’s open register sees a request arrive and finish', async () => {
  const {employee, manager} = await world.createTeam();
  await world.renderApp({as: manager});
  await press('Settings', 'tab');
  await press('Deletion requests');
  await see(/^No /);

  leaveNextErasurePending();
  await employee.api.post('/deletion-requests', {scope: 'face'});
  await see('Face data');
  await see('In progress');
  await finishErasures();
  await see('Erased');
});

test('a deactivated person is led to their data, when signed out and when signing in', async () => {
  const {employee, manager} = await world.createTeam();
  const open = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  await world.renderApp({as: employee});
  await see('Clock In');
  await manager.api.patch(`/people/${employee.id}`, {active: false});
  await press('Download or erase your data');

  await fill('Email', employee.email);
  await press('Get a code');
  await see(/^This account has been deactivated/);
  await press('Download or erase your data');
  const page = `${world.url}/delete-my-data?lang=en`;
  expect(open.mock.calls).toEqual([[page], [page]]);
});

test('a deleted manager is a former employee in the reader’s language', async () => {
  const {employee, manager} = await world.createTeam();
  const leaver = await world.addPerson(manager, {
    name: 'Ines Roy',
    role: 'manager',
  });
  await world.addEntry(leaver, employee, shift(7, '09:00', '17:00'));
  const {id} = await employee.api.post('/sick-days', {date: '2027-06-08'});
  await leaver.api.patch(`/sick-days/${id}`, {status: 'approved'});
  await leaver.api.delete('/me');

  await world.renderApp({as: employee});
  await press('Settings', 'tab');
  await press(/^Language/);
  await press('Español', 'radio');
  await press('Horas', 'tab');
  for (const record of [/9:00.* – /, /^Día .* enfermedad$/]) {
    await press(record);
    await see(/^Exempleado 1 · /);
    await press(i18n.t('common.back'));
  }
});
