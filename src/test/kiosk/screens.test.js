import {act, fireEvent, screen} from '@testing-library/react-native';
import {BackHandler, Platform} from 'react-native';
import {fill, gone, press, see} from '../kit/steps';
import {eventually, setUpWorld, showApp, useFakeTimers} from '../support';
import {at, pick, shift} from '../timesheets/support';
import {createCrew, startTablet, storedOn} from './support';

const world = setUpWorld();

const ANA = {name: 'Ana Sol'};
const LIST = 'Tap your name';

const entriesOf = ({id}) =>
  world.store.list('entries', {userId: id}, {orderBy: ['clockIn']});
const requestsOf = ({id}) => world.store.list('corrections', {userId: id});

async function showKiosk(kiosk) {
  const tablet = await startTablet(world, kiosk, device =>
    showApp(device, world.url),
  );
  await see(LIST);
  return tablet;
}

const choose = ({name}) => press(new RegExp(`^${name}`));

async function typePin(pin) {
  for (const name of pin) {
    fireEvent.press(await screen.findByRole('button', {name, disabled: false}));
  }
}

async function visit(person) {
  await press('My hours');
  await choose(person);
  await typePin(person.ownPin);
  // `see` would wind fake timers past the request's time limit while the PIN is being hashed.
  await eventually(() => screen.getByText('Change my PIN'));
}

const wait = seconds => act(() => jest.advanceTimersByTime(seconds * 1000));

test('pairing leaves no session behind, and first use leads to a one-tap clock-in in their language', async () => {
  const {manager, site} = await createCrew(world);
  const added = await manager.api.post('/people', {...ANA, siteIds: [site.id]});
  const oneTime = await world.issuePin(manager, added);
  const {code} = await world.addKiosk(manager, site);
  const session = await world.signIn(manager.email);

  // The manager signed out here with no signal, so their token still waits to be revoked.
  const tablet = await world.renderApp();
  await tablet.device.keychain.writeSignedOut([session.token]);
  await press('Use this device as a kiosk');
  await fill('Pairing code', 'bbbb cccc');
  await see(/wrong, used or too old/);
  await fill('Pairing code', ` ${code.toLowerCase()}`);
  await see(LIST);
  expect(JSON.stringify(tablet.disk)).not.toContain(session.token);
  await expect(session.api.get('/me')).rejects.toMatchObject({status: 401});
  expect(tablet.device.isKeptAwake()).toBe(true);

  await choose(ANA);
  await see('Enter your one-time PIN');
  await typePin(oneTime);
  await press('Español');
  await typePin('123456');
  await see(/muy fácil de adivinar/);
  await typePin('592817');
  await see('Escríbelo otra vez');
  await typePin('592871');
  await see(/no coinciden/);
  await typePin('592817');
  await see('Escríbelo otra vez');
  await typePin('592817');
  await press('Tomar foto');
  await press('Acepto');
  await press('Continuar');
  await see('Marcar entrada');
  await press('Volver a la lista');
  await see(LIST);
  expect(await entriesOf(added)).toEqual([]);

  await choose(ANA);
  await see(/^Entrada: 9:0/);
  await see(LIST);
  expect(await entriesOf(added)).toMatchObject([
    {source: 'kiosk', faceResult: 'pass', flags: []},
  ]);
  expect(JSON.stringify(tablet.disk)).not.toMatch(
    new RegExp(`\\b(592817|${oneTime})\\b`),
  );
  expect(tablet.device.photos.cached()).toEqual([]);
});

test('those who are due come first, and a large site is searched', async () => {
  const {manager, site, kiosk} = await createCrew(world);
  const hire = name => manager.api.post('/people', {name, siteIds: [site.id]});
  for (let i = 10; i < 23; i += 1) await hire(`Alex ${i}`);
  await hire('alex  10');
  const zoe = await hire('Zoë O’Neil');
  await manager.api.post('/shifts', {
    userId: zoe.id,
    siteId: site.id,
    start: at(9, '09:30'),
    end: at(9, '17:00'),
  });
  await showKiosk(kiosk);

  const names = () =>
    screen.getAllByText(/^(Alex|Zoë) /).map(({props}) => props.children);
  expect(names().slice(0, 2)).toEqual(['Zoë O’Neil', 'Alex 10']);
  expect(screen.getAllByText(/^No\. [12] · joined/)).toHaveLength(2);
  await fill('Find your name', 'zoe oneil');
  await eventually(() => expect(names()).toEqual(['Zoë O’Neil']));

  // With neither a face nor a PIN, the time is still recorded.
  await choose(zoe);
  await see('You have no PIN yet');
  await press(/^Ask my manager/);
  await see(/^Clock-in requested for 9:0/);
  expect(await requestsOf(zoe)).toMatchObject([{kind: 'clock_in'}]);

  // Anyone could have asked that, so she can still clock in.
  await press('Done');
  await choose(zoe);
  await see(/^A clock-in under your name/);
  await press('Clock In');
  await see('You have no PIN yet');
});

test('a break goes by face, then by PIN, then to the manager, and a Switch names its job', async () => {
  const {manager, kiosk, crew} = await createCrew(world, ANA);
  const [ana] = crew;
  const jobs = [];
  for (const name of ['Cook', 'Host']) {
    jobs.push(await manager.api.post('/jobs', {name, giveTo: [ana.id]}));
  }
  const tablet = await showKiosk(kiosk);
  // She clocked in at another kiosk a moment ago, which this list doesn't know yet.
  await world.kioskPunch(kiosk, ana, 'clock_in');
  await choose(ana);
  await see(/already clocked in/);
  await world.advance({hours: 2});

  await press('Switch');
  await see('Switch · Host');
  await see(/^Switched at 11:0/);
  await see(/^Today: 2\sh/);
  await press('Done');

  await tablet.set({camera: 'other'});
  await choose(ana);
  await press('Start Break');
  await see('Face not recognised');
  await press('Use my PIN');
  await typePin('905137');
  await see(/Tries left: 4/);
  await typePin(ana.ownPin);
  await see(/^Break started at/);
  await press('Done');

  await world.advance({minutes: 20});
  await choose(ana);
  await press('End Break');
  await press('Use my PIN');
  await press(/^Ask my manager/);
  await see(/^End of break requested for 11:2/);
  expect(await entriesOf(ana)).toMatchObject([
    {jobId: jobs[0].id},
    {jobId: jobs[1].id, state: 'onBreak'},
  ]);
  expect(await requestsOf(ana)).toMatchObject([{unproved: true}]);
});

test('someone whose clock-out a colleague asked for can still take their break', async () => {
  const {kiosk, crew} = await createCrew(world, ANA);
  const [ana] = crew;
  await world.kioskPunch(kiosk, ana, 'clock_in');
  await world.advance({hours: 1});
  await world.kioskPunch(kiosk, ana, 'clock_out', {ask: true});
  await world.advance({hours: 1});
  await showKiosk(kiosk);
  await choose(ana);
  await press('Something else');
  fireEvent.press(await screen.findByText('Start Break'));
  await see(/^Break started/);
  expect(await requestsOf(ana)).toMatchObject([{status: 'withdrawn'}]);
});

test('someone who forgot to clock out says when they left, and starts today’s shift', async () => {
  const {kiosk, crew} = await createCrew(world, ANA);
  const [ana] = crew;
  await world.kioskPunch(kiosk, ana, 'clock_in');
  await world.advance({hours: 24});
  await showKiosk(kiosk);

  await choose(ana);
  await press('Send the real time');
  await pick('Time', '08:00');
  await press('Continue');
  await see('Clock-out must be after clock-in.');
  await pick('Time', '17:15');
  await press('Continue');
  await see(/^Clock-out requested for 5:15/);
  await press('Clock In');
  await see(/^Clocked in at/);
  expect(await requestsOf(ana)).toMatchObject([{proposedOut: at(9, '17:15')}]);
  expect(await entriesOf(ana)).toMatchObject([
    {state: 'closed'},
    {state: 'open'},
  ]);
});

test('offline, someone whom the list has as out can still clock out', async () => {
  const {kiosk, crew} = await createCrew(world, ANA);
  const [ana] = crew;
  const tablet = await showKiosk(kiosk);
  await tablet.goOffline();
  await world.kioskPunch(kiosk, ana, 'clock_in');
  await world.advance({hours: 3});

  await press('Break or Clock Out');
  await choose(ana);
  await press('Clock Out');
  await see(/^Saved here/);
  await press('Done');
  await see(/1 punch is waiting/);
  await tablet.goOnline();
  await eventually(async () =>
    expect(await entriesOf(ana)).toMatchObject([{workedMin: 180}]),
  );
});

test('a PIN opens their hours and requests, even a manager’s no more, and nothing of it stays', async () => {
  const {manager, site, kiosk, crew} = await createCrew(world, ANA);
  const [ana] = crew;
  await manager.api.patch('/org', {
    ruleSet: 'standard',
    payEvery: 'week',
    payFrom: '2027-05-31',
  });
  await world.addEntry(manager, ana, shift(1, '09:00', '18:00'));
  await manager.api.post('/shifts', {
    userId: ana.id,
    siteId: site.id,
    start: at(11, '09:00'),
    end: at(11, '17:00'),
  });
  await manager.api.patch(`/people/${manager.id}`, {siteIds: [site.id]});
  await manager.api.put('/me/pin', {pin: '592817'});
  await world.addEntry(
    manager,
    {...manager, siteIds: [site.id]},
    shift(8, '10:00', '12:00'),
  );
  const tablet = await showKiosk(kiosk);
  await eventually(() =>
    expect(JSON.stringify(tablet.disk)).toContain('publicKey'),
  );
  const before = storedOn(tablet);

  await visit(ana);
  await press(/^Are your hours right/);
  await press('Confirm');
  await see('You confirmed these hours on 9 Jun.');
  await press('Back');
  await press('My schedule');
  await see(/^9:00\sAM – 5:00\sPM/);
  await press('Back');
  await press('Ask for a sick day');
  await fill('Paid hours', '6');
  await press('Send request');
  await see('Change my PIN');
  await press('Privacy and data');
  await press(/^Get a copy of my data/);
  await see(/^[A-Z]{4}-[A-Z]{4}-[A-Z]{4}$/);
  expect(storedOn(tablet)).toEqual(before);
  await press('I’m done');

  expect(await world.store.list('leave', {userId: ana.id})).toMatchObject([
    {status: 'pending'},
  ]);
  const {confirmations} = await manager.api.get('/pay-periods/2027-05-31');
  expect(confirmations).toMatchObject([{status: 'confirmed'}]);

  await visit({...manager, ownPin: '592817'});
  await press(/^My timesheet/);
  await press(/Riverside/);
  await see('Ask for a correction');
  expect(
    screen.queryByRole('button', {name: /^(Edit|Export|Void)/}),
  ).toBeNull();
  await press('Ask for a correction');
  await pick('Clock-out time', '12:30');
  await fill('Note for your manager', 'Stayed for the delivery');
  await press('Send request');
  await see('Withdraw request');
  await press('I’m done');
  await see(LIST);
  expect(storedOn(tablet)).toEqual(before);
  expect(tablet.shared).toEqual([]);
});

test('someone who has left deletes their account by name and PIN, and is given a code, not a mail', async () => {
  const {manager, kiosk, crew} = await createCrew(world, ANA);
  const [ana] = crew;
  const tablet = await showKiosk(kiosk);
  await choose(ana);
  await press('Done');
  await manager.api.patch(`/people/${ana.id}`, {active: false});

  await press('My hours');
  await press('I’m not on the list');
  await fill('Full name', 'ana  sol');
  await typePin(ana.ownPin);
  await press(/^Delete account/);
  expect(screen.queryByText(/We email you/)).toBeNull();
  await press(/^I understand/, 'checkbox');
  await press('Delete');
  await see('Your account is deleted');
  await see(/^[A-Z]{4}-[A-Z]{4}-[A-Z]{4}$/);
  await press('Done');
  await see('Nobody works here yet');
  expect(JSON.stringify(tablet.disk)).not.toMatch(
    new RegExp(`${ana.id}|Ana Sol`),
  );
});

test('a screen that is left alone, put away or backed out of returns to the list, and ends the visit', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const {kiosk, crew} = await createCrew(
    world,
    {...ANA, locale: 'es'},
    {name: 'Bo Lind'},
  );
  const [ana, bo] = crew;
  useFakeTimers();
  const tablet = await showKiosk(kiosk);
  const visitIsOver = async () => {
    await see(LIST);
    await eventually(() =>
      expect(tablet.requests.at(-3)).toBe('DELETE /kiosk/visit'),
    );
    tablet.requests.length = 0;
  };

  await press('My hours');
  await choose(ana);
  await see('Escribe tu PIN');
  await wait(21);
  await see(/¿Sigues ahí\?/);
  fireEvent(screen.getByText('Escribe tu PIN'), 'touchStart');
  await wait(15);
  await see('Escribe tu PIN');
  await wait(16);
  await see(LIST);
  await gone(/¿Sigues ahí\?/);

  await visit(bo);
  await wait(61);
  await visitIsOver();

  await visit(bo);
  await tablet.set({background: true});
  await see(LIST);
  await tablet.set({background: false});

  // The listener that was added last hears first, and Back never reaches the system.
  const goBack = () =>
    act(() =>
      expect(
        listen.mock.calls.toReversed().some(([, listener]) => listener()),
      ).toBe(true),
    );
  await visit(bo);
  await press('Privacy and data');
  await see(/^Erase face data/);
  await goBack();
  await gone(/^Erase face data/);
  await see('Change my PIN');
  await goBack();
  await visitIsOver();
  await goBack();
  await see(LIST);
  jest.restoreAllMocks();
});

test('a punch that was tapped after a deactivation is shown for a week, and until a manager has noted it', async () => {
  const {manager, kiosk, crew} = await createCrew(world, {
    ...ANA,
    faceCheck: false,
  });
  const [ana] = crew;
  const tablet = await showKiosk(kiosk);
  await tablet.goOffline();
  await manager.api.patch(`/people/${ana.id}`, {active: false});
  await world.advance({hours: 1});
  await choose(ana);
  await typePin(ana.ownPin);
  await press('Done');
  await tablet.goOnline();

  await see('Nobody works here yet');
  await press('See which');
  await see('Ana Sol');
  await see(/can’t be removed before 16 Jun/);
  expect(screen.queryByRole('checkbox')).toBeNull();
  await press('Cancel');
  await world.advance({days: 7, hours: 1});
  await press('See which');
  await press('A manager has noted these times', 'checkbox');
  await press('Remove');
  await gone('1 punch wasn’t accepted');
  expect(JSON.stringify(tablet.disk)).not.toContain('Ana Sol');
});

test('an ended kiosk shows what it can no longer deliver, until it is cleared', async () => {
  const {manager, kiosk, crew} = await createCrew(world, ANA);
  const tablet = await showKiosk(kiosk);
  await tablet.goOffline();
  await manager.api.delete(`/kiosks/${kiosk.id}`);
  await world.advance({hours: 1});
  await choose(crew[0]);
  await press('Done');
  await tablet.goOnline();

  await see(/^These punches came too late/);
  await see('Ana Sol');
  await see(/^Clock-in · Wed 9 Jun, 10:0/);
  await press('Clear this device');
  await press('Clear');
  await see(/^No names, photos or punches are left/);
  expect(storedOn(tablet)).toEqual({});
  expect(tablet.device.isKeptAwake()).toBe(false);
  await press('Go to Sign In');
  await see('Get a code');
});
