import {REFUSALS} from '@punchwell/rules/refusal';
import {act, screen} from '@testing-library/react-native';
import {fill, gone, press, see} from '../kit/steps';
import {eventually, setUpWorld, useFakeTimers} from '../support';

const world = setUpWorld();

const failing = isFailing => (call, send) =>
  isFailing(call) ? new Response('', {status: 500}) : send();

const isErased = async ({id}) =>
  Boolean((await world.store.get('users', {id})).erasedAt);

async function openSheet() {
  await press('Settings', 'tab');
  await press('Delete account');
}

async function confirm() {
  await openSheet();
  await press(/^I understand/, 'checkbox');
  await press('Delete');
}

/** A phone whose clock-out, tapped an hour ago, the server keeps failing on. */
async function phoneWithUnsentPunch() {
  const {employee} = await world.createTeam();
  const entry = await world.clockIn(employee);
  await world.advance({hours: 2});
  const phone = await world.renderApp({as: employee});
  phone.intercept(failing(({path}) => path.endsWith('/clock-out')));
  await press('Clock Out');
  await see('Save and send later');
  await world.advance({hours: 1});
  return {employee, entry, phone};
}

test('a waiting punch is sent before the account goes', async () => {
  const {entry, phone} = await phoneWithUnsentPunch();
  phone.intercept(null);
  await confirm();
  await see('Your account is deleted');
  expect(await world.store.get('entries', {id: entry.id})).toMatchObject({
    workedMin: 120,
  });
});

test('a punch that can’t be sent is shown, and stops the deletion until the person insists', async () => {
  const {employee, phone} = await phoneWithUnsentPunch();
  await confirm();
  await see('1 punch would be lost');
  await see(/^Clock.out: Wed 9 Jun, 11:00\sAM$/i);
  expect(await isErased(employee)).toBe(false);

  const clearShared = jest.spyOn(phone.device.share, 'clear');
  await press('Delete anyway');
  await see('Your account is deleted');
  expect(JSON.stringify(phone.disk)).not.toContain(employee.id);
  expect(clearShared).toHaveBeenCalled();
});

test('a server error keeps the sheet and the account, and being offline disables it', async () => {
  const {employee} = await world.createTeam();
  const phone = await world.renderApp({as: employee});
  phone.intercept(failing(({path}) => path === '/me'));
  await confirm();
  await see(REFUSALS.server_error.en);

  await phone.goOffline();
  await see('You’re offline. Deletion needs a connection.');
  expect(screen.getByRole('button', {name: 'Delete'})).toBeDisabled();
  expect(await isErased(employee)).toBe(false);
  expect(await phone.device.keychain.read()).toMatchObject({
    userId: employee.id,
  });
});

test('a phone that never hears the answer still ends up clean', async () => {
  const {employee} = await world.createTeam();
  const phone = await world.renderApp({as: employee});
  phone.intercept(async ({path}, send) => {
    const response = await send();
    return path === '/me' ? new Response('', {status: 504}) : response;
  });
  await confirm();
  await see('This account has been deleted.');
  expect(JSON.stringify(phone.disk)).not.toContain(employee.id);
});

test('an erasure that hasn’t finished isn’t called done', async () => {
  const {employee} = await world.createTeam();
  await world.renderApp({as: employee});
  jest
    .spyOn(world.ctx.files, 'remove')
    .mockRejectedValueOnce(new Error('Full'));
  jest.spyOn(world.ctx.log, 'error').mockImplementationOnce(() => {});
  await confirm();
  await press('See the receipt');
  await see(/^Erasing hasn’t finished yet/);
  expect(screen.queryByText('What was erased')).toBeNull();
});

test.each([
  [
    'it has been read',
    () => press('See the receipt').then(() => press('Done')),
  ],
  ['someone starts to sign in', () => fill('Email', 'n')],
  [
    'the phone is put away',
    async phone => {
      await phone.set({background: true});
      await phone.set({background: false});
    },
  ],
  [
    'a minute has passed',
    () => act(() => jest.advanceTimersByTimeAsync(60_000)),
  ],
])('the receipt can’t be opened once %s', async (_, handOn) => {
  useFakeTimers();
  const {employee} = await world.createTeam();
  const phone = await world.renderApp({as: employee});
  await confirm();
  await see('See the receipt');
  await handOn(phone);
  await see('Sign in to Punchwell');
  await gone(/receipt|Reference/);
});

test('the last manager is led to the team, and the only person to the export', async () => {
  const {manager, employee} = await world.createTeam();
  await world.renderApp({as: manager});
  await openSheet();
  await press('Open Team');
  await see('Sam Rivera');

  await employee.api.delete('/me');
  await eventually(() => expect(screen.queryByText('Sam Rivera')).toBeNull());
  await openSheet();
  await press('Export the hours first');
  expect(
    await screen.findByRole('heading', {name: /^Export/}),
  ).toBeOnTheScreen();
});
