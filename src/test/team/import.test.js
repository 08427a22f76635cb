import {setUpWorld} from '../support';
import {fill, gone, press, see} from './support';

const world = setUpWorld();

const namesIn = async ({orgId}) =>
  (await world.store.list('users', {orgId}, {orderBy: ['name']})).map(
    ({name}) => name,
  );

const fileOf = (name, content) => ({
  name,
  part: new File([content], name),
  discard: jest.fn(),
});

async function openImport(manager, pick) {
  const phone = await world.renderApp({
    as: manager,
    device: {documents: {pick}},
  });
  await press('Team', 'tab');
  await press('Import people');
  return phone;
}

test('a file is previewed row by row, and is imported once though its first answer is lost', async () => {
  const {manager, employee, site} = await world.createTeam();
  const pick = jest.fn().mockResolvedValueOnce(fileOf('staff.pdf', '%PDF-1.7'));
  const phone = await openImport(manager, pick);
  await press('Choose a file');
  await see(/^That is a PDF/);

  const content = [
    'Name,Email,Payroll ID',
    `Sam Rivera,${employee.email},12`,
    'Inés Duarte,ines.import@example.com,13',
    'Bo Chen,bo@,14',
  ].join('\n');
  const file = fileOf('staff.csv', content);
  pick.mockResolvedValueOnce(file);
  await press('Choose a file');
  await see('1 new · 1 changed · 1 skipped');
  await see('Row 4 · “bo@” isn’t an email address.');
  await see('Gets ID 12');
  await press('New · 1', 'radio');
  await gone('Bo Chen');
  expect(await namesIn(manager)).toHaveLength(2);

  await press(/^Invite 1 person/);
  await press('Now, in Spanish', 'radio');
  phone.intercept(async ({path}, send) => {
    const answer = await send();
    if (path !== '/people/import') return answer;
    phone.intercept(null);
    throw new TypeError('Network request failed');
  });
  await press('Import 2 people');
  await see(/^No connection/);
  await press('Import 2 people');
  await see('2 people imported');
  await see('All · 3');
  expect(file.discard).toHaveBeenCalled();

  const email = 'ines.import@example.com';
  expect(await world.store.get('users', {email})).toMatchObject({
    siteIds: [site.id],
    payrollId: '13',
    locale: 'es',
  });
  await world.mailTo(email);
  expect(world.mail.filter(({to}) => to === email)).toHaveLength(1);
});

test('pasted rows have their columns corrected, aren’t lost without a question, and are invited later', async () => {
  const manager = await world.createOrg();
  await openImport(manager);
  await fill(
    'Or paste rows',
    'Ruiz\tAna\tana.import@example.com\t31\nChen\tBo\t\t32',
  );
  await press('Preview');
  await see('Ruiz Ana');
  await press('Back');
  await press('Back');
  await press('Keep editing');
  await press('Preview');

  await press('Check the columns');
  for (const [field, column] of [
    [/^First name/, 'B · Ana'],
    [/^Last name/, 'A · Ruiz'],
    [/^Payroll ID/, 'D · 31'],
  ]) {
    await press(field);
    await press(column, 'radio');
  }
  await press('Done');
  await see('No email · ID 32');
  await press(/^Invite 1 person/);
  await press('Later, from People', 'radio');
  await press('Import 2 people');
  await see('All · 3');

  expect(await namesIn(manager)).toEqual([
    'Ana Ruiz',
    'Bo Chen',
    'Maya Okafor',
  ]);
  const ana = await world.store.get('users', {email: 'ana.import@example.com'});
  expect(ana).toMatchObject({payrollId: '31', invitedAt: null});
});
