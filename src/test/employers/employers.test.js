import {selectHasSynced, selectOrg} from '@redux/selectors';
import {languageChosen} from '@redux/slices/preferences';
import {createEmployers} from '@services/employers';
import {moveThingsOf} from '@services/employers/belongings';
import {FIRST, ownDevice} from '@services/employers/ownDevice';
import i18n from '@translations/i18n';
import {readAddress} from '@utils/serverAddress';
import {createPhotos} from '../../../web/device/photos';
import {noSignal, withSteps} from '../punches/support';
import {at} from '../support/time';
import {eventually, setUpWorld} from '../support/world';
import {secureUrl, wireUp} from './support';

const [cafe, depot] = [setUpWorld(), setUpWorld()];
const email = () => `sam${Math.random()}@example.com`;

/** A phone with no screens. `phone.preset` is what its next start is built with. */
async function startPhone({preset = null, ...options} = {}) {
  const trouble = {};
  const phone = await cafe.startPhone(options, async self => {
    self.sent ??= wireUp(self.device, trouble);
    if (!('preset' in self)) self.preset = preset;
    const employers = createEmployers(self);
    await employers.ready;
    const stop = employers.followTaps();
    return {employers, close: () => employers.close().finally(stop)};
  });
  const showing = () => phone.employers.get().showing;
  const stepsAt = ({id, runtime}) => withSteps({id, ...runtime});
  return Object.assign(phone, {
    trouble,
    showing: () => stepsAt(showing()),
    names: () =>
      phone.employers
        .get()
        .listed.map(({runtime}) => selectOrg(runtime.store.getState())?.name),
    async join(world, person) {
      expect(await phone.employers.connect(secureUrl(world))).toBeNull();
      await phone.showing().signIn(person);
      return phone.showing();
    },
  });
}

async function twoJobs(second = depot) {
  const employee = {email: email()};
  const one = await cafe.createTeam({employee});
  // On one server, signing in by that address would ask which employer.
  const two = await second.createTeam({
    org: {name: 'Dock Depot'},
    employee: second === cafe ? {} : employee,
  });
  const phone = await startPhone();
  const atCafe = await phone.join(cafe, one.employee);
  const atDepot = await phone.join(second, two.employee);
  return {one, two, phone, atCafe, atDepot};
}

const entriesOf = (world, {id}) => world.store.list('entries', {userId: id});

/** Clocks in with no signal, so that the punch and its selfie wait. */
async function queueClockIn(phone, {site}) {
  await phone.set({offline: true, position: {...site, accuracyM: 10}});
  await phone.showing().clockIn();
  expect(phone.showing().waiting()).toHaveLength(1);
}

test.each([
  ['two servers', depot],
  ['one server', cafe],
])(
  'with employers on %s nothing crosses, and the hidden one still sends its punches',
  async (_, second) => {
    const {one, two, phone, atCafe, atDepot} = await twoJobs(second);
    await queueClockIn(phone, two);
    await phone.employers.show(atCafe.id);
    expect([atCafe.state(), atDepot.state()]).toEqual(['out', 'open']);
    expect(await atCafe.stored()).toEqual([]);
    expect(Object.keys(atCafe.select(state => state.records.users))).toEqual([
      one.employee.id,
    ]);

    await phone.restart();
    expect(phone.names()).toEqual(['Juniper Kitchen', 'Dock Depot']);
    expect(phone.showing().id).toBe(atCafe.id);
    await phone.goOnline();
    await eventually(async () =>
      expect(await entriesOf(second, two.employee)).toMatchObject([
        {faceResult: 'pass'},
      ]),
    );
    expect(await entriesOf(cafe, one.employee)).toEqual([]);
    const hostsOf = ({token}) => [
      ...new Set(
        phone.sent.filter(each => each.token === token).map(({url}) => url),
      ),
    ];
    expect(hostsOf(one.employee)).toEqual([secureUrl(cafe)]);
    expect(hostsOf(two.employee)).toEqual([secureUrl(second)]);
    // Only the employer on screen is ever told where the phone is.
    expect(phone.sent.map(({path}) => path)).not.toContain('/live-position');
  },
);

test('each employer keeps its reminders and language, and a tapped reminder opens its own', async () => {
  const {one, two, phone, atCafe, atDepot} = await twoJobs();
  const plan = ({manager, employee, site}, day) =>
    manager.api.post('/shifts', {
      userId: employee.id,
      siteId: site.id,
      start: at(day, '09:00'),
      end: at(day, '17:00'),
    });
  const expectReminders = (...starts) =>
    eventually(() =>
      expect(
        phone.device.reminders
          .scheduled()
          .map(({body}) => body.split(' · ')[0]),
      ).toEqual(starts),
    );
  await Promise.all([plan(one, 10), plan(two, 11)]);
  await phone.set({background: true});
  await phone.set({background: false});
  await expectReminders('Juniper Kitchen', 'Dock Depot');

  atCafe.store.dispatch(languageChosen('es'));
  expect(i18n.language).toBe('en');
  await atCafe.services.cache.flush();
  await phone.goOffline();
  await phone.restart();
  await expectReminders('Juniper Kitchen', 'Dock Depot');
  phone.device.reminders.tap(phone.device.reminders.scheduled()[0]);
  await eventually(() => expect(phone.showing().id).toBe(atCafe.id));
  expect(i18n.language).toBe('es');

  await phone.showing().services.session.signOut();
  await expectReminders('Dock Depot');
  await phone.restart();
  expect(phone.showing().id).toBe(atDepot.id);
});

test('signing in twice to one account leaves one employer, which has the waiting punch', async () => {
  const team = await cafe.createTeam();
  const phone = await startPhone();
  await phone.join(cafe, team.employee);
  await queueClockIn(phone, team);
  await phone.employers.signInAt(secureUrl(cafe));
  const again = await cafe.signIn(team.employee.email);
  await phone.showing().services.session.signIn({user: again, ...again});
  expect(phone.employers.get().listed).toHaveLength(1);

  await phone.goOnline();
  await phone.showing().emptied();
  expect(await entriesOf(cafe, again)).toMatchObject([{faceResult: 'pass'}]);
});

test('a server that was only looked at, or whose account is deleted, leaves nothing behind', async () => {
  const {two, phone, atCafe, atDepot} = await twoJobs();
  await atDepot.services.privacy.deleteAccount({});
  await phone.employers.show(atCafe.id);
  await phone.employers.connect(secureUrl(cafe));
  await phone.restart();
  expect(phone.names()).toEqual(['Juniper Kitchen']);
  expect(
    JSON.parse(await phone.device.storage.getItem('employers')).list,
  ).toHaveLength(2);
  for (const trace of [secureUrl(depot), atDepot.id, two.employee.id]) {
    expect(JSON.stringify(phone.disk)).not.toContain(trace);
  }
});

test('files that were shared go when an employer that isn’t showing ends the session', async () => {
  const {one, phone, atCafe} = await twoJobs();
  const clear = jest.spyOn(phone.device.share, 'clear');
  await one.employee.api.post('/auth/sign-out');
  await atCafe.services.sync.now();
  await eventually(() =>
    expect(phone.names()).toEqual([undefined, 'Dock Depot']),
  );
  expect(clear).toHaveBeenCalled();
});

test('signing out of the first employer in a browser leaves the second whole', async () => {
  const [one, two] = [
    await cafe.createTeam(),
    await cafe.createTeam({org: {name: 'Dock Depot'}}),
  ];
  const phone = await startPhone({
    as: one.employee,
    preset: secureUrl(cafe),
    device: {links: undefined, page: {}},
  });
  const first = phone.showing();
  await (await phone.join(cafe, two.employee)).services.cache.flush();
  await first.services.session.signOut();
  await phone.goOffline();
  await phone.restart();
  expect(phone.names()).toEqual(['Dock Depot']);
});

test('in a browser, a selfie that follows its owner to another sign-in leaves no copy', async () => {
  const kept = new Map([['sam_1', 'data:,']]);
  const device = {
    storage: {
      getAllKeys: async () => [],
      getMany: async () => ({}),
      removeMany() {},
    },
    keychain: {of() {}},
    passkeys: {},
    reminders: {},
    network: {},
    photos: createPhotos({
      getItem: async name => kept.get(name),
      setItem: async (name, uri) => kept.set(name, uri),
      removeItem: async name => kept.delete(name),
      getAllKeys: async () => [...kept.keys()],
    }),
  };
  const [from, to] = [FIRST, 'second'].map(id => ownDevice(device, {id}));
  await moveThingsOf('sam', from, to);
  expect([...kept.keys()]).toEqual(['employers_second_sam_1']);
});

describe('what a build with a preset stored', () => {
  /** A phone with a waiting punch. Without its list, it is as released builds left it. */
  async function storedAtCafe() {
    const team = await cafe.createTeam();
    const phone = await startPhone({
      as: team.employee,
      preset: secureUrl(cafe),
    });
    await eventually(() =>
      expect(phone.showing().select(selectHasSynced)).toBe(true),
    );
    await queueClockIn(phone, team);
    return {...team, phone};
  }

  test.each([
    ['signed in', async () => {}],
    ['signed out', phone => phone.showing().services.session.signOut()],
  ])(
    'goes only to the server that knows its owner, in a build with none, %s',
    async (_, leave) => {
      const {employee, phone} = await storedAtCafe();
      await leave(phone);
      await phone.device.storage.removeItem('employers');
      phone.preset = null;
      await phone.restart();
      phone.sent.length = 0;
      await phone.goOnline();

      const other = await depot.createTeam({
        org: {name: 'Dock Depot'},
        employee: {email: employee.email},
      });
      expect((await phone.join(depot, other.employee)).waiting()).toEqual([]);
      const tokens = phone.sent.map(({token}) => token).filter(Boolean);
      expect(new Set(tokens)).toEqual(new Set([other.employee.token]));
      expect(phone.employers.get().listed).toHaveLength(2);

      await (
        await phone.join(cafe, await cafe.signIn(employee.email))
      ).emptied();
      expect(await entriesOf(cafe, employee)).toMatchObject([
        {faceResult: 'pass'},
      ]);
      expect(phone.names()).toEqual(['Dock Depot', 'Juniper Kitchen']);
      // The token that was replaced is ended, on its own server.
      await eventually(() => expect(employee.api.get('/me')).rejects.toThrow());
    },
  );

  test.each([null, depot])(
    'stays with its server when the preset changes (%#)',
    async next => {
      const {employee, phone} = await storedAtCafe();
      phone.preset = next && secureUrl(next);
      await phone.restart();
      await phone.goOnline();
      await phone.showing().emptied();
      expect(await entriesOf(cafe, employee)).toHaveLength(1);
      expect(phone.sent.filter(({url}) => url !== secureUrl(cafe))).toEqual([]);
    },
  );

  test('opens on a new preset’s Sign In if nobody is signed in, and sends it nothing', async () => {
    const {phone} = await storedAtCafe();
    await phone.showing().services.session.signOut();
    phone.preset = secureUrl(depot);
    await phone.restart();
    await phone.goOnline();
    const {showing, listed} = phone.employers.get();
    expect(showing.url).toBe(secureUrl(depot));
    expect(listed).toMatchObject([{url: secureUrl(cafe), unsent: 1}]);
    expect(phone.sent.filter(({url}) => url !== secureUrl(cafe))).toEqual([]);
  });

  test('follows a server that has moved to the new preset, after one sign-in', async () => {
    const {employee, phone} = await storedAtCafe();
    phone.trouble[secureUrl(cafe)] = noSignal;
    phone.preset = secureUrl(cafe).replace('127.0.0.1', 'localhost');
    const moved = {url: phone.preset};
    await phone.restart();
    await phone.goOnline();
    await (
      await phone.join(moved, await cafe.signIn(employee.email))
    ).emptied();
    expect(await entriesOf(cafe, employee)).toHaveLength(1);
    expect(phone.names()).toEqual(['Juniper Kitchen']);
  });
});

test('a server that the build doesn’t name gets no passkey on iOS, and only its own on Android', async () => {
  const passkeys = {supported: () => true, get: jest.fn(async () => 'signed')};
  async function passkeysAt(platform, preset) {
    const phone = await startPhone({
      preset,
      device: {passkeys, info: {platform}},
    });
    await phone.employers.signInAt(secureUrl(cafe));
    return phone.showing().device.passkeys;
  }
  expect((await passkeysAt('ios', secureUrl(cafe))).supported()).toBe(true);
  expect((await passkeysAt('ios', null)).supported()).toBe(false);
  const android = await passkeysAt('android', null);
  expect(await android.get({rpId: '127.0.0.1'})).toBe('signed');
  await expect(android.get({rpId: 'other.example.com'})).rejects.toMatchObject({
    code: 'passkey_failed',
  });
  expect(passkeys.get).toHaveBeenCalledTimes(1);
});

test('an address is read as people type, paste and scan it', () => {
  const read = typed => Object.values(readAddress(typed))[0];
  for (const typed of [
    'clock.example.com',
    ' Clock. Example.COM. ',
    'clock,example,com',
    'HTTP://clock.example.com/',
    'https//clock.example.com',
    'https:/clock.example.com:443/app/clock?x=1#y',
    '<https://clock.example.com/join?lang=es>',
    'Get started: https://clock.example.com/join?lang=en and sign in as sam@example.org',
    'punchwell://join/clock.example.com',
    '\u200bclock.example.com\n',
    'https://clock.example.com\\@other.example',
  ]) {
    expect([typed, read(typed)]).toEqual([typed, 'https://clock.example.com']);
  }
  expect(
    [
      'httpsolutions.example:08443',
      'Bücher.example',
      'сlock.example.com',
      ' ',
      'sam@example.com',
      'https://clock.example.com@other.example/join',
      'Juniper Kitchen',
      'clock..example.com',
      'clock.example.com:70000',
      'ftp://clock.example.com',
      'a.'.repeat(5000),
    ].map(read),
  ).toEqual([
    'https://httpsolutions.example:8443',
    'https://xn--bcher-kva.example',
    'https://xn--lock-k6d.example.com',
    'blank',
    'email',
    ...Array(6).fill('malformed'),
  ]);
});
