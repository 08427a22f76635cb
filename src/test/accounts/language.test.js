import {selectLanguage} from '@redux/selectors';
import {languageChosen} from '@redux/slices/preferences';
import {eventually, setUpWorld} from '../support/world';

const world = setUpWorld();

const spokenOn = phone => selectLanguage(phone.store.getState());
const storedFor = async ({id}) => (await world.store.get('users', {id})).locale;
const becomes = (person, locale) =>
  eventually(async () => expect(await storedFor(person)).toBe(locale));

async function signIn(phone, {email}, {api}) {
  await api.post('/auth/code/request', {email});
  const code = await world.codeFor(email);
  await phone.services.session.signIn(
    await api.post('/auth/code/verify', {email, code}),
  );
  await phone.services.sync.now();
}

test.each([
  ['es', 'en'],
  ['en', 'es'],
])('an account in %s keeps that on a phone in %s', async (locale, language) => {
  const {employee, manager} = await world.createTeam();
  await employee.api.patch('/me', {locale});
  const phone = await world.startRuntime({language});
  await signIn(phone, employee, manager);
  expect(spokenOn(phone)).toBe(locale);

  await phone.restart();
  expect(spokenOn(phone)).toBe(locale);
  expect(phone.requests).not.toContain('PATCH /me');
});

test('the last person’s choice, saved or not, never reaches the next account', async () => {
  const {employee, manager} = await world.createTeam();
  const phone = await world.startRuntime({as: employee});
  await phone.goOffline();
  phone.store.dispatch(languageChosen('es'));
  await phone.services.session.signOut();
  await phone.goOnline();
  await phone.restart();

  await signIn(phone, manager, manager);
  expect(spokenOn(phone)).toBe('en');
  expect(phone.requests).not.toContain('PATCH /me');
});

test('a choice made with no signal is saved later, and a second phone follows', async () => {
  const {employee} = await world.createTeam();
  const phone = await world.startRuntime({as: employee});
  const second = await world.startRuntime({as: employee});
  await phone.goOffline();
  phone.store.dispatch(languageChosen('es'));
  await phone.restart();
  await phone.goOnline();

  await becomes(employee, 'es');
  await eventually(() => expect(spokenOn(second)).toBe('es'));
});

test('a choice made on Sign In is the choice of whoever then signs in', async () => {
  const {employee, manager} = await world.createTeam();
  const phone = await world.startRuntime();
  phone.store.dispatch(languageChosen('es'));
  await signIn(phone, employee, manager);
  await becomes(employee, 'es');
  expect(spokenOn(phone)).toBe('es');
});

test('a new account starts in the language of its first phone, and keeps it', async () => {
  const manager = await world.createOrg();
  const fields = {name: 'Luz', email: 'luz@example.com', siteIds: []};
  const newcomer = await manager.api.post('/people', fields);
  const first = await world.startRuntime({language: 'es'});
  await signIn(first, newcomer, manager);
  await becomes(newcomer, 'es');
  await first.services.session.signOut();

  const second = await world.startRuntime({language: 'en'});
  await signIn(second, newcomer, manager);
  expect([spokenOn(second), await storedFor(newcomer)]).toEqual(['es', 'es']);
});
