import {screen} from '@testing-library/react-native';
import {setUpWorld} from '../support';
import {fill, press, see} from '../kit/steps';

const world = setUpWorld();

async function fillForm(email) {
  const phone = await world.renderApp();
  await press('Create organisation');
  await fill('Organisation name', 'Harbour Bakery');
  await fill('Your name', 'Inés Duarte');
  await fill('Your email', email);
  return phone;
}

test('each blank field gets its own message, and nothing is sent', async () => {
  const phone = await world.renderApp();
  await press('Create organisation');
  await fill('Your name', '   ');
  await press('Continue');
  await see(/^Enter an email address/);
  expect(screen.getAllByText('Fill this in.')).toHaveLength(2);
  expect(phone.requests).not.toContain('POST /orgs');
});

test('someone who is employed elsewhere founds one, and lands on its Dashboard', async () => {
  const {employee} = await world.createTeam();
  await fillForm(employee.email);
  await press('Continue');
  await see('Check your email');
  await fill('Code', await world.codeFor(employee.email));
  expect(await screen.findByRole('tab', {name: 'Team'})).toBeOnTheScreen();
});

test('a failed save is shown and loses nothing', async () => {
  const phone = await fillForm('ines@example.com');
  phone.intercept(() => new Response('', {status: 500}));
  await press('Continue');
  await see(/^The server had a problem/);

  phone.intercept(null);
  await press('Continue');
  await see('Check your email');
});

test('going back asks before it discards what was typed', async () => {
  await fillForm('');
  await press('Back');
  await press('Keep editing');
  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Inés Duarte');

  await press('Back');
  await press('Discard');
  await see('Sign in to Punchwell');
});
