import {screen} from '@testing-library/react-native';
import {longCodeIn} from '../../../dev/world/mailbox';
import {setUpWorld, useFakeTimers} from '../support';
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
  await see(/Tries left: 9/);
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

test('someone with two employers picks one after the code', async () => {
  const {employee} = await world.createTeam();
  const other = await world.createOrg({name: 'Bar Luna'});
  const {email} = employee;
  const second = await other.api.post('/people', {
    name: 'Sam',
    email,
    siteIds: [],
    faceCheck: false,
  });
  const phone = await world.renderApp();
  await fill('Email', email);
  await press('Get a code');
  await see('Check your email');
  await fill('Code', await world.codeFor(email));
  await see('Juniper Kitchen');

  await phone.goOffline();
  await press(/Bar Luna/);
  await see(/^No connection/);
  await phone.goOnline();
  await press(/Bar Luna/);
  await signedIn();
  expect(await phone.device.keychain.read()).toMatchObject({userId: second.id});
});

test('a code can be typed although its mail took longer than the app waits', async () => {
  const {employee} = await world.createTeam();
  useFakeTimers();
  const phone = await world.renderApp();
  await see('Create organisation');
  const mailed = new Promise(resolve =>
    phone.intercept(async ({signal}, send) => {
      resolve(await send());
      return new Promise((_, reject) =>
        signal.addEventListener('abort', reject),
      );
    }),
  );
  await fill('Email', employee.email);
  await press('Get a code');
  await mailed;
  phone.intercept(null);
  await jest.advanceTimersByTimeAsync(12_000);
  await see(/^This is taking longer/);
  await fill('Code', await world.codeFor(employee.email));
  await signedIn();
});

test('asking for a sixth code leads to typing the fifth', async () => {
  const {employee} = await world.createTeam();
  const {email, api} = employee;
  for (let sent = 0; sent < 5; sent++)
    await api.post('/auth/code/request', {email});
  await world.renderApp();
  await fill('Email', email);
  await press('Get a code');
  await see(/^Several codes were sent already/);
  await fill('Code', await world.codeFor(email));
  await signedIn();
});

test('when a stranger has used up the guesses, the long code signs in', async () => {
  const {employee, code} = await askForCode();
  const guess = {
    email: employee.email,
    code: code === '000000' ? '111111' : '000000',
  };
  for (let tries = 0; tries < 10; tries++) {
    await expect(
      employee.api.post('/auth/code/verify', guess),
    ).rejects.toThrow();
  }
  await fill('Code', code);
  await see(/^Too many wrong codes/);
  await fill('Long code', 'AAAA-AAAA-AAAA');
  await see(/^That long code is not right/);
  await fill('Long code', longCodeIn(await world.mailTo(employee.email)));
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

test('only the ways in that the server offers are shown', async () => {
  const phone = await world.renderApp({
    device: {passkeys: {supported: () => true}},
  });
  const offer = options =>
    phone.intercept(() =>
      Response.json(options, {headers: {'Server-Time': world.now()}}),
    );
  offer({passkeys: true, createOrg: false});
  await phone.restart();
  await see('Use a passkey');
  expect(screen.queryByText('Create organisation')).toBeNull();

  offer({passkeys: false, createOrg: true});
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
