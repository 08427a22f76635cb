import {screen} from '@testing-library/react-native';
import {eventually, setUpWorld} from '../support';
import {fill, press, see} from '../kit/steps';

const world = setUpWorld();

const signedIn = async () =>
  expect(await screen.findByRole('tab', {name: 'Settings'})).toBeOnTheScreen();

async function askForCode() {
  const {employee} = await world.createTeam();
  const phone = await world.renderApp();
  await fill('Email', ` ${employee.email.toUpperCase()} `);
  await press('Get a code');
  await see(employee.email);
  return {phone, employee, code: await world.codeFor(employee.email)};
}

test('a mistyped address is caught on the phone, and typing clears the error', async () => {
  const phone = await world.renderApp();
  await fill('Email', 'sam@example');
  await press('Get a code');
  await see(/^Enter an email address/);
  expect(phone.requests).not.toContain('POST /auth/code/request');

  await fill('Email', 'sam@example.');
  expect(screen.queryByText(/^Enter an email address/)).toBeNull();
});

test('with no connection the address is kept for another try', async () => {
  const {employee} = await world.createTeam();
  const phone = await world.renderApp();
  await see('Create organisation');
  await phone.goOffline();
  await fill('Email', employee.email);
  await press('Get a code');
  await see(/^No connection/);

  await phone.goOnline();
  await press('Try again');
  await see('Check your email');
});

test('a wrong code is cleared, and a pasted one with spaces signs in', async () => {
  const {code} = await askForCode();
  await fill('Code', code === '000000' ? '111111' : '000000');
  await see(/Tries left: 4/);
  expect(screen.getByLabelText('Code')).toHaveDisplayValue('');

  await fill('Code', `${code.slice(0, 3)} ${code.slice(3)} `);
  await signedIn();
});

test('a code that never reached the server is kept for another try', async () => {
  const {phone, code} = await askForCode();
  await phone.goOffline();
  await fill('Code', code);
  await see(/^No connection/);

  await phone.goOnline();
  await press('Try again');
  await signedIn();
});

test('a new code can be asked for after a minute', async () => {
  const {employee} = await askForCode();
  expect(screen.queryByText('Send a new code')).toBeNull();

  await world.advance({seconds: 60});
  await press('Send a new code');
  await see(/^Get a new code in/);
  await fill('Code', await world.codeFor(employee.email));
  await signedIn();
});

test('the language chosen on Sign In outlasts a restart', async () => {
  const phone = await world.renderApp();
  await press('Language: English');
  await press('Español', 'radio');
  await see('Entra a Punchwell');

  await phone.restart();
  await see('Crear organización');
});

test('mail follows the language that someone signs in with', async () => {
  const {employee} = await world.createTeam();
  await world.renderApp({language: 'es'});
  await fill('Correo electrónico', employee.email);
  await press('Recibir un código');
  await see('Revisa tu correo');
  await fill('Código', await world.codeFor(employee.email));
  await eventually(async () =>
    expect(await employee.api.get('/me')).toMatchObject({locale: 'es'}),
  );
});

test('only the ways in that the server offers are shown', async () => {
  const phone = await world.renderApp({
    device: {passkeys: {supported: () => true}},
  });
  phone.intercept(() => Response.json({passkeys: true, createOrg: false}));
  await phone.restart();
  await see('Use a passkey');
  expect(screen.queryByText('Create organisation')).toBeNull();

  phone.intercept(() => Response.json({passkeys: false, createOrg: true}));
  await phone.restart();
  await see('Create organisation');
  expect(screen.queryByText('Use a passkey')).toBeNull();
});

test('Sign In says why the last session ended', async () => {
  const {manager, employee} = await world.createTeam();
  await world.renderApp({as: employee});
  await manager.api.patch(`/people/${employee.id}`, {
    email: `new.${employee.email}`,
  });
  await see(/^Your email address was changed/);
});
