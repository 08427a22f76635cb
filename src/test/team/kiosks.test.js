import {screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {createApiClient} from '../../../dev/world/apiClient';
import {setUpWorld} from '../support';
import {
  createTeam,
  fill,
  gone,
  openTimesheets,
  press,
  see,
} from '../timesheets/support';

const world = setUpWorld();

const shown = async pattern =>
  (await screen.findByText(pattern)).props.children;

test('a phone offers pairing only once the server has a kiosk', async () => {
  const window = Dimensions.get('window');
  Dimensions.set({
    window: Dimensions.get('screen'),
    screen: Dimensions.get('screen'),
  });
  const {manager, site} = await createTeam(world);
  const phone = await world.renderApp();
  await see('Create organisation');
  expect(screen.queryByText('Use this device as a kiosk')).toBeNull();

  await phone.set({background: true});
  await world.addKiosk(manager, site);
  await phone.set({background: false});
  await see('Use this device as a kiosk');
  await screen.unmount();
  Dimensions.set({window, screen: Dimensions.get('screen')});
});

test('a manager makes a kiosk for someone with no email, sees it pair, gives a PIN and ends it', async () => {
  const {manager, site} = await createTeam(world);
  const noor = await manager.api.post('/people', {
    name: 'Noor Haddad',
    siteIds: [site.id],
  });
  await openTimesheets(world, manager);
  await press('Team', 'tab');
  await see('No PIN');
  expect(screen.queryByText('Kiosks')).toBeNull();
  await press(/Noor Haddad/);
  await press(/^Add a kiosk/);
  await fill('Name', 'Front door');
  await press('Get a pairing code');
  const code = await shown(/^[A-Z]{4}-[A-Z]{4}$/);
  await see('1 person here needs a PIN');

  const {token} = await createApiClient(world.url).post('/kiosks/pair', {code});
  const tablet = createApiClient(world.url, token);
  await tablet.put('/kiosk/status', {unsent: 3});
  await screen.findByText('3 unsent', {}, {timeout: 10_000});
  await gone('Pair the tablet');

  await press('Back');
  await press(/^Kiosk PIN/);
  await press('Make a PIN');
  const pin = await shown(/^\d{6}$/);
  const visit = await tablet.post('/kiosk/visits', {userId: noor.id, pin});
  expect(visit.allows).toBe('choose_pin');
  await press('Done');
  await gone(pin);
  await see(/Issued by Maya Okafor/);

  await press('Back');
  await press('Kiosks', 'radio');
  await press(/Front door/);
  await press('End this kiosk');
  await press('End kiosk');
  await gone('End this kiosk');
  await expect(tablet.get('/kiosk')).rejects.toMatchObject({
    code: 'kiosk_ended',
  });
});

test('someone with a phone hears of kiosks once there is one, and sets their own PIN', async () => {
  const {manager, site, employee} = await createTeam(world);
  await world.renderApp({as: employee});
  await press('Settings', 'tab');
  await press('Privacy and data');
  await see('Profile');
  expect(screen.queryByText(/kiosk/i)).toBeNull();
  const kiosk = await world.pairKiosk(manager, site);
  await see(/A kiosk at your site shows your name/);
  await press('Back');
  await press(/^Kiosk PIN/);
  async function save(pin, again = pin) {
    await fill('New PIN', pin);
    await fill('The same again', again);
    await press('Save');
  }
  await save('482913', '482931');
  await see('The two PINs don’t match.');
  await save('123456');
  await see(/too easy to guess/);
  await save('482913');
  await see('Own PIN chosen');
  const asked = {userId: employee.id, pin: '482913'};
  expect((await kiosk.api.post('/kiosk/visits', asked)).allows).toBe(
    'everything',
  );
});
