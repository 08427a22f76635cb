import {screen} from '@testing-library/react-native';
import {setUpWorld} from '../support';

const world = setUpWorld();

test('a new phone opens on Sign In', async () => {
  await world.renderApp();
  expect(await screen.findByLabelText(/email/i)).toBeOnTheScreen();
});

test('a signed-in phone opens on its tabs, also after a restart offline', async () => {
  const phone = await world.renderApp({as: await world.createOrg()});
  expect(await screen.findByRole('tab', {name: /Settings/})).toBeOnTheScreen();

  await phone.goOffline();
  await phone.restart();
  expect(await screen.findByRole('tab', {name: /Settings/})).toBeOnTheScreen();
});
