import {screen} from '@testing-library/react-native';
import {fill, gone, press, see} from '../kit/steps';
import {noSignal} from '../punches/support';
import {eventually, setUpWorld, showApp} from '../support';
import {secureUrl, wireUp} from './support';

const [cafe, depot] = [setUpWorld(), setUpWorld()];
const ADDRESS = 'Your employer’s Punchwell address';
const hostOf = world => new URL(world.url).host;

function openApp({preset = null, trouble, link, ...options} = {}) {
  return cafe.startPhone(options, phone => {
    phone.sent ??= wireUp(phone.device, trouble);
    if (link) phone.device.links.open(link);
    if (!('preset' in phone)) phone.preset = preset;
    return showApp(phone.device, phone.preset);
  });
}

async function signIn(world, {email}) {
  await fill('Email', email);
  await press('Get a code');
  await see(email);
  await fill('Code', await world.codeFor(email));
}

test('a typed address is shown before anything is sent to it, and each failure names its cause', async () => {
  const {employee} = await cafe.createTeam();
  const trouble = {};
  const phone = await openApp({trouble});
  await fill(ADDRESS, employee.email);
  await press('Continue');
  await see(/^That’s an email address/);
  await fill(ADDRESS, ` HTTP://${hostOf(cafe)}/join?lang=es `);
  await press('Continue');
  await see(hostOf(cafe));
  expect(phone.sent).toEqual([]);

  const page = status => async () => new Response('<html>', {status});
  const badCertificate = () => Promise.reject({code: 'bad_certificate'});
  for (const [fault, message] of [
    [noSignal, /^Nothing answers at 127/],
    [page(200), /isn’t a Punchwell server/],
    [page(502), /isn’t working just now/],
    [page(404), /isn’t a Punchwell server/],
    [badCertificate, /certificate isn’t valid/],
  ]) {
    trouble[secureUrl(cafe)] = fault;
    await press('Connect');
    await see(message);
  }
  delete trouble[secureUrl(cafe)];
  await phone.goOffline();
  await press('Connect');
  await see(/has no connection/);

  await phone.goOnline();
  await press('Connect');
  await see('Change');
  await phone.restart();
  await signIn(cafe, employee);
  await see('Clock In');
  expect(screen.queryByRole('button', {name: 'Switch employer'})).toBeNull();
});

test('only Punchwell’s QR code is taken, and no photo of it is kept', async () => {
  const phone = await openApp({
    controls: {qrCode: 'https://menu.example.com/today'},
  });
  await press('Scan a QR code');
  await see(/isn’t a Punchwell code/);
  await phone.set({qrCode: `${secureUrl(cafe)}/join`});
  await see(hostOf(cafe));
  expect([phone.sent, phone.device.photos.cached()]).toEqual([[], []]);
  await press('Connect');
  await see('Get a code');
});

test('a link adds a second employer once it is agreed to, and Home says which is showing', async () => {
  const one = await cafe.createTeam();
  const two = await depot.createTeam({org: {name: 'Dock Depot'}});
  await cafe.clockIn(one.employee);
  const link = `punchwell://join/${hostOf(depot)}`;
  const phone = await openApp({
    as: one.employee,
    preset: secureUrl(cafe),
    link,
  });
  await see(hostOf(depot));
  await press('Cancel');
  await see('Clock Out');
  expect(phone.sent.filter(({url}) => url === secureUrl(depot))).toEqual([]);

  phone.device.links.open(link);
  await press('Connect');
  await signIn(depot, two.employee);
  await see('Dock Depot');
  await see('Clock In');
  await see('You’re clocked in at Juniper Kitchen.');
  phone.device.links.open(link);
  await see('You’re signed in to Dock Depot');
  await press('Stay here');

  await press('Switch employer');
  await see('Clocked in');
  await press(/Juniper Kitchen/, 'radio');
  await see('Clock Out');
  await see('Juniper Kitchen');
});

test('a released phone in a build with no preset opens on its hours, and asks for the address', async () => {
  const {employee} = await cafe.createTeam();
  await cafe.clockIn(employee);
  const phone = await openApp({as: employee, preset: secureUrl(cafe)});
  await see('Clock Out');
  await phone.device.storage.removeItem('employers');
  phone.preset = null;
  await phone.restart();
  phone.sent.length = 0;
  await press('Clock Out');
  await press('Find your employer');
  await fill(ADDRESS, hostOf(cafe));
  await press('Continue');
  expect(phone.sent).toEqual([]);
  await press('Connect');
  await signIn(cafe, employee);
  await see('Clock In');
  await gone('Not connected');
  await eventually(async () =>
    expect(
      (await cafe.store.get('entries', {userId: employee.id})).clockOut,
    ).not.toBeNull(),
  );
});

test('a manager invites in Spanish, sees who has never signed in, and resends', async () => {
  const {manager} = await cafe.createTeam();
  const email = 'luis@example.com';
  const subjects = () =>
    cafe.mail.filter(({to}) => to === email).map(({subject}) => subject);
  await cafe.renderApp({as: manager});
  await press('Team', 'tab');
  await press('Add a person');
  await fill('Full name', 'Luis Peña');
  await fill(/^Email/, email);
  await press('Español', 'radio');
  await press('Save');
  await cafe.mailTo(email, /Tu cuenta/);

  await press('Never signed in · 1', 'radio');
  expect(screen.queryByText('Face not enrolled')).toBeNull();
  await press('Resend their invitation');
  await press('Send');
  await see(/was sent minutes ago/);
  await press(/Luis Peña/);
  await press(/Resend their invitation/);
  await press(/Send in English/);
  await see('1 invitation is on its way.');
  await cafe.mailTo(email, /is ready/);
  expect(subjects()).toHaveLength(2);

  await cafe.signIn(email);
  await gone('Never signed in');
});
