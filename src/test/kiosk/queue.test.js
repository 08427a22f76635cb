import {selectKioskEnding, selectKioskUnsent} from '@redux/kioskSelectors';
import {refreshInBackground} from '@services/backgroundRefresh';
import {createApiClient} from '../../../dev/world/apiClient';
import {eventually, setUpWorld} from '../support/world';
import {createCrew, startDoor, storedOn} from './support';

const world = setUpWorld();

const ANA = {name: 'Ana Sol'};
const BO = {name: 'Bo Lind'};
const CY = {name: 'Cy Moor', faceCheck: false};

const entriesOf = ({id}) => world.store.list('entries', {userId: id});
const requestsOf = ({id}) => world.store.list('corrections', {userId: id});
const minuteOf = instant => instant?.slice(11, 16);
const fault = () => new Response('', {status: 500});
const isPunchBy = ({id}, {path, body}) =>
  path === '/kiosk/punches' && JSON.parse(body).userId === id;

test('with no signal it takes everyone’s punches across a restart, and each is judged on arrival', async () => {
  const {kiosk, crew} = await createCrew(world, ANA, BO, CY);
  const [ana, bo, cy] = crew;
  const tablet = await startDoor(world, kiosk);
  await tablet.punch(bo, 'clock_in');
  await tablet.goOffline();

  await tablet.punch(ana, 'clock_in');
  await tablet.punch(cy, 'clock_in', {pin: cy.ownPin});
  await world.advance({hours: 2});
  await tablet.punch(ana, 'break_start', {pin: ana.ownPin});
  await tablet.restart();
  expect(tablet.states()).toEqual({
    'Ana Sol': 'onBreak',
    'Bo Lind': 'in',
    'Cy Moor': 'in',
  });
  await world.advance({minutes: 30});
  await tablet.punch(ana, 'break_end');
  // A colleague taps Bo's name, and someone guesses at Cy's PIN.
  await tablet.punch(bo, 'clock_out', {score: 0.1});
  await tablet.punch(cy, 'break_start', {pin: '905137'});
  await world.advance({hours: 1});
  expect(await tablet.punch(ana, 'clock_out')).toMatchObject({result: 'saved'});

  const disk = JSON.stringify(storedOn(tablet));
  const secrets = [
    ...(await world.store.list('pins', {userId: ana.id})).map(({hash}) => hash),
    ...[ana.ownPin, '905137'].flatMap(pin => [
      new RegExp(`(?<![\\da-f])${pin}(?![\\da-f])`),
      Buffer.from(pin).toString('hex'),
      Buffer.from(pin).toString('base64'),
    ]),
    /template|hash/i,
  ];
  expect(disk).toContain('sealedPin');
  secrets.forEach(secret => expect(disk).not.toMatch(secret));

  await tablet.goOnline();
  await tablet.allSent();
  const [worked] = await entriesOf(ana);
  const {clockIn, breaks, clockOut} = worked;
  expect(
    [clockIn, breaks[0].start, breaks[0].end, clockOut].map(minuteOf),
  ).toEqual(['14:00', '16:00', '16:30', '17:30']);
  expect(worked).toMatchObject({standing: 'counted', faceResult: 'pass'});
  expect(await requestsOf(ana)).toEqual([]);
  for (const person of [bo, cy]) {
    expect(await entriesOf(person)).toMatchObject([
      {clockOut: null, breaks: []},
    ]);
    expect(await requestsOf(person)).toMatchObject([
      {status: 'pending', unproved: true},
    ]);
  }
  expect(await tablet.device.photos.names()).toEqual([]);
  expect(JSON.stringify(tablet.disk)).not.toContain('sealedPin');
});

test('one person’s stuck punch holds up nobody else’s, and the manager sees that it is unsent', async () => {
  const {manager, kiosk, crew} = await createCrew(world, ANA, BO);
  const [ana, bo] = crew;
  const tablet = await startDoor(world, kiosk);
  await tablet.goOffline();
  for (const kind of ['clock_in', 'break_start']) {
    for (const person of crew) await tablet.punch(person, kind);
  }
  tablet.intercept((call, send) => (isPunchBy(ana, call) ? fault() : send()));
  await tablet.goOnline();

  await eventually(async () =>
    expect(await entriesOf(bo)).toMatchObject([{state: 'onBreak'}]),
  );
  await eventually(() =>
    expect(tablet.select(selectKioskUnsent)).toHaveLength(2),
  );
  expect(await tablet.punch(bo, 'break_end')).toMatchObject({
    result: 'recorded',
  });
  await tablet.services.sync.now();
  expect((await manager.api.get('/kiosks')).kiosks).toMatchObject([
    {unsent: 2},
  ]);

  // With the app closed, the phone's background refresh delivers them.
  await tablet.close();
  tablet.intercept(null);
  await refreshInBackground({device: tablet.device, apiUrl: world.url});
  expect(await entriesOf(ana)).toMatchObject([{state: 'onBreak'}]);
});

test('a punch whose answer is lost is kept and counted once, and those behind it don’t wait', async () => {
  const {kiosk, crew} = await createCrew(world, ANA, BO);
  const [ana, bo] = crew;
  const tablet = await startDoor(world, kiosk);
  tablet.intercept((call, send) =>
    call.path === '/kiosk/punches' ? send().then(fault) : send(),
  );
  expect(await tablet.punch(ana, 'clock_in')).toMatchObject({result: 'saved'});
  tablet.intercept(null);
  expect(await tablet.punch(bo, 'clock_in')).toMatchObject({result: 'saved'});

  await tablet.services.punches.sendNow();
  for (const person of crew) {
    expect(await entriesOf(person)).toMatchObject([
      {state: 'open', faceResult: 'pass'},
    ]);
  }
  await world.advance({minutes: 90});
  expect(await tablet.punch(ana, 'clock_out')).toMatchObject({todayMin: 90});
});

test('a clock-in that had just failed when the tablet stopped is sent after the restart', async () => {
  const {kiosk, crew} = await createCrew(world, ANA);
  const tablet = await startDoor(world, kiosk);
  await tablet.goOffline();
  await tablet.punch(crew[0], 'clock_in');
  const {storage} = tablet.device;
  const [{clientId}] = tablet.select(selectKioskUnsent);
  const key = (await storage.getAllKeys()).find(each =>
    each.endsWith(clientId),
  );
  const item = JSON.parse(await storage.getItem(key));
  await storage.setItem(key, JSON.stringify({...item, status: 'failed'}));
  await tablet.restart();
  await tablet.goOnline();
  await tablet.allSent();
  expect(await entriesOf(crew[0])).toMatchObject([{faceResult: 'pass'}]);
});

test('a list that was fetched before a punch doesn’t undo it', async () => {
  const {manager, kiosk, crew} = await createCrew(world, ANA, BO);
  const tablet = await startDoor(world, kiosk);
  await manager.api.patch(`/people/${crew[1].id}`, {name: 'Bo Lindqvist'});
  tablet.intercept(async (call, send) => {
    const answer = await send();
    if (call.path === '/kiosk') await tablet.punch(crew[0], 'clock_in');
    return answer;
  });
  await tablet.services.sync.now();
  expect(tablet.states()).toEqual({'Ana Sol': 'in', 'Bo Lindqvist': 'out'});
});

test('wrong PINs lock that person’s PIN, and leave no punch waiting', async () => {
  const {kiosk, crew} = await createCrew(world, CY, {...CY, name: 'Di Fox'});
  const tablet = await startDoor(world, kiosk);
  const codes = [];
  for (const pin of [...Array(5).fill('905137'), crew[0].ownPin]) {
    await tablet
      .punch(crew[0], 'clock_in', {pin})
      .catch(({code}) => codes.push(code));
  }
  expect(codes).toEqual([
    ...Array(4).fill('pin_wrong'),
    'pin_locked',
    'pin_locked',
  ]);
  expect(tablet.select(selectKioskUnsent)).toEqual([]);
  await tablet.punch(crew[1], 'clock_in', {pin: crew[1].ownPin});
  expect(tablet.states()).toEqual({'Cy Moor': 'out', 'Di Fox': 'in'});
});

test('an erased person’s name, photos, punches and receipts go, even while nothing can be sent', async () => {
  const {manager, kiosk, crew} = await createCrew(world, ANA, BO);
  const [ana, bo] = crew;
  const tablet = await startDoor(world, kiosk);
  await tablet.punch(ana, 'clock_in');
  await tablet.goOffline();
  await tablet.punch(ana, 'clock_out');
  await tablet.punch(bo, 'clock_in');
  expect(await tablet.device.photos.names()).toHaveLength(6);

  await world.advance({minutes: 5});
  await manager.api.patch(`/people/${ana.id}`, {active: false});
  await manager.api.delete(`/people/${ana.id}`);
  const {token} = await kiosk.api.post('/kiosk/visits', {
    userId: bo.id,
    pin: bo.ownPin,
  });
  await createApiClient(world.url, token).post('/deletion-requests', {
    scope: 'face',
  });
  tablet.intercept(({path}, send) =>
    ['/kiosk/selfie', '/kiosk/punches'].includes(path) ? fault() : send(),
  );
  await tablet.goOnline();
  await tablet.services.sync.now();

  expect(await tablet.device.photos.names()).toEqual([]);
  expect(JSON.stringify(tablet.disk)).not.toMatch(
    new RegExp(`${ana.id}|Ana Sol`),
  );
  expect(tablet.select(selectKioskUnsent)).toMatchObject([{userId: bo.id}]);
});

test('an ended kiosk sends what it holds, stays ended with no signal, and then clears itself', async () => {
  const {manager, kiosk, crew} = await createCrew(world, ANA);
  const [ana] = crew;
  const tablet = await startDoor(world, kiosk);
  await tablet.goOffline();
  await tablet.punch(ana, 'clock_in');
  await world.advance({hours: 4});
  await tablet.punch(ana, 'clock_out');
  await world.advance({minutes: 5});
  await manager.api.delete(`/kiosks/${kiosk.id}`);

  tablet.intercept((call, send) => (isPunchBy(ana, call) ? fault() : send()));
  await tablet.goOnline();
  await eventually(() =>
    expect(tablet.select(selectKioskEnding)).toBe('kiosk_ended'),
  );
  await tablet.goOffline();
  await tablet.restart();
  expect(tablet.select(selectKioskEnding)).toBe('kiosk_ended');
  expect(tablet.select(selectKioskUnsent)).toHaveLength(2);

  tablet.intercept(null);
  await tablet.goOnline();
  await eventually(() =>
    expect(tablet.select(state => state.kiosk.isCleared)).toBe(true),
  );
  expect(storedOn(tablet)).toEqual({});
  expect(await requestsOf(ana)).toMatchObject([{status: 'pending'}]);
  const [{clockIn, clockOut}] = await entriesOf(ana);
  const [{proposedOut}] = await requestsOf(ana);
  expect([clockIn, proposedOut ?? clockOut].map(minuteOf)).toEqual([
    '14:00',
    '18:00',
  ]);
});

test('a kiosk that the server has lost keeps its punches for a new pairing, with the same employer only', async () => {
  const {manager, site, kiosk, crew} = await createCrew(world, ANA);
  const tablet = await startDoor(world, kiosk);
  await tablet.goOffline();
  await tablet.punch(crew[0], 'clock_in');
  await world.store.update('kiosks', {id: kiosk.id}, {tokenHash: null});
  await tablet.goOnline();
  await eventually(() =>
    expect(tablet.select(selectKioskEnding)).toBe('kiosk_unknown'),
  );

  const {pairAgain} = tablet.services.session;
  const stranger = await createCrew(world);
  const foreign = await world.addKiosk(stranger.manager, stranger.site);
  await expect(pairAgain(foreign.code)).rejects.toMatchObject({
    code: 'kiosk_of_another',
  });
  await pairAgain((await world.addKiosk(manager, site)).code);
  await tablet.allSent();
  expect(tablet.select(selectKioskEnding)).toBeNull();
  expect(await entriesOf(crew[0])).toMatchObject([{faceResult: 'pass'}]);
});
