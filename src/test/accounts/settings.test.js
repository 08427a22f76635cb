import {fireEvent, screen} from '@testing-library/react-native';
import {eventually, setUpWorld} from '../support';
import {fill, gone, press, see} from '../kit/steps';

const world = setUpWorld();

async function openSettings(options) {
  const {employee} = await world.createTeam();
  const phone = await world.renderApp({as: employee, ...options});
  await press('Settings', 'tab');
  return {phone, profile: () => employee.api.get('/me')};
}

test('an employee is told who can change their name', async () => {
  await openSettings();
  await press(/Sam Rivera/);
  await see('To change your name, email, role or sites, ask a manager.');
  expect(screen.queryByText(/^(Save|Edit my details)$/)).toBeNull();
});

test('a manager changes their own name from their profile', async () => {
  const manager = await world.createOrg();
  await world.renderApp({as: manager});
  await press('Settings', 'tab');
  await press(/Maya Okafor/);
  await press('Edit my details');
  await fill('Full name', ' Maya Berg ');
  await press('Save');
  await see('Changes saved');
  expect(await manager.api.get('/me')).toMatchObject({name: 'Maya Berg'});
});

test('the lead time is saved, and a failure shows inside its sheet', async () => {
  const {phone, profile} = await openSettings();
  await press(/^Shift reminder/);
  fireEvent(
    screen.getByLabelText('How long before each shift?'),
    'valueChange',
    60,
  );
  await phone.goOffline();
  await press('Save');
  await see(/^No connection/);

  await phone.goOnline();
  await press('Save');
  await see('60 minutes before');
  expect(await profile()).toMatchObject({reminderLeadMin: 60});
});

test('the language changes at once, and is saved for mail', async () => {
  const {profile} = await openSettings();
  await press(/^Language/);
  await press('Español', 'radio');
  await see('Cerrar sesión');
  await eventually(async () =>
    expect(await profile()).toMatchObject({locale: 'es'}),
  );
});

test('notices lead to the settings that hold reminders back, and go once those are fixed', async () => {
  const {phone} = await openSettings({
    controls: {notifications: 'denied', exactAlarms: false},
  });
  async function fixInPhoneSettings(change) {
    await press('Open phone settings');
    await phone.set({background: true, ...change});
    await phone.set({background: false});
  }

  await see(/^Notifications are off/);
  await fixInPhoneSettings({notifications: 'granted'});
  await see(/^Reminders may arrive late/);
  await fixInPhoneSettings({exactAlarms: true});
  await gone('Open phone settings');
  expect(phone.openedSettings).toEqual(['notifications', 'alarms']);
});

test('signing out warns of a punch that has not been sent', async () => {
  const {employee} = await world.createTeam();
  await world.clockIn(employee);
  const phone = await world.renderApp({as: employee});
  await phone.goOffline();
  await press('Clock Out');
  await press('Settings', 'tab');
  await press('Sign out');
  await see(/^1 punch hasn’t been sent yet/);

  await press('Yes, sign out');
  await see('Sign in to Punchwell');
});

test('an employee sees what support asks for, and none of the rows for managers', async () => {
  await openSettings();
  await see('Punchwell 1.0.0 (1) Preview phone · Android 16');
  expect(screen.queryByText('Organisation settings')).toBeNull();
  expect(screen.queryByText('My clock')).toBeNull();
});
