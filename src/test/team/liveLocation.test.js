import {distanceM} from '@punchwell/rules/geofence';
import {selectSharingLocation} from '@redux/slices/liveLocation';
import {eventually, setUpWorld, useFakeTimers} from '../support/world';

const world = setUpWorld();

async function startShift({clockedIn = true, controls} = {}) {
  const team = await world.createTeam({employee: {faceCheck: false}});
  const {employee, site} = team;
  const entry = clockedIn && (await world.clockIn(employee));
  const phone = await world.startRuntime({as: employee, controls});
  const stored = () => world.store.get('livePositions', {userId: employee.id});
  return {
    ...team,
    entry,
    phone,
    stored,
    sent: () => phone.requests.filter(call => call.includes('live-position')),
    walkTo: northM =>
      phone.set({position: {lat: site.lat + northM / 111195, lng: site.lng}}),
    /** Waits until the server has them so far from the site, or with null not at all. */
    isShownAt: metres =>
      eventually(async () => {
        const position = await stored();
        expect(position && Math.round(distanceM(site, position))).toBe(metres);
        expect(selectSharingLocation(phone.store.getState())).toBe(
          metres !== null,
        );
      }),
  };
}

test('a position is shared from clock-in, through a break, to clock-out', async () => {
  const {phone, sent, walkTo, isShownAt} = await startShift({clockedIn: false});
  const {punches} = phone.services;
  const attempt = await punches.checkSite();
  expect(sent()).toEqual([]);

  await punches.clockIn(attempt);
  await isShownAt(30);
  await punches.startBreak();
  await walkTo(300);
  await isShownAt(300);
  await punches.clockOut();
  await isShownAt(null);
});

test('a simulated position is shared as one, until a real one follows', async () => {
  const {phone, site, stored, walkTo, isShownAt} = await startShift();
  await isShownAt(30);
  await phone.set({
    position: {lat: site.lat + 0.001, lng: site.lng, mocked: true},
  });
  await isShownAt(111);
  expect((await stored()).mocked).toBe(true);
  await walkTo(20);
  await isShownAt(20);
  expect((await stored()).mocked).toBe(false);
});

test('it is sent again after 50 m, or else after a minute', async () => {
  useFakeTimers();
  const {sent, walkTo, isShownAt} = await startShift();
  await isShownAt(30);
  await jest.advanceTimersByTimeAsync(1000);
  await walkTo(81);
  await isShownAt(81);
  const before = sent().length;

  await walkTo(130);
  await jest.advanceTimersByTimeAsync(50_000);
  expect(sent()).toHaveLength(before);
  await jest.advanceTimersByTimeAsync(10_000);
  await isShownAt(130);
  expect(sent()).toHaveLength(before + 1);
});

test('in the background it is withdrawn, and the phone stops watching', async () => {
  const {phone, sent, walkTo, isShownAt} = await startShift();
  await isShownAt(30);
  await phone.set({background: true});
  await walkTo(500);
  await isShownAt(null);
  expect(sent().at(-1)).toBe('DELETE /live-position');

  await phone.set({background: false});
  await isShownAt(500);
});

test('a slow position can’t outlive the withdrawal that follows it', async () => {
  const {phone, sent, walkTo, isShownAt} = await startShift();
  await isShownAt(30);
  let release;
  phone.intercept(async ({method}, send) => {
    if (method === 'PUT') await new Promise(resolve => (release = resolve));
    return send();
  });
  await walkTo(200);
  await eventually(() => expect(release).toBeDefined());

  await phone.set({background: true});
  await isShownAt(null);
  expect(sent().at(-1)).toBe('PUT /live-position');
  release();
  await eventually(() => expect(sent().at(-1)).toBe('DELETE /live-position'));
  await isShownAt(null);
});

test.each(['off', 'weak'])(
  'an old position is not repeated once location is %s',
  async position => {
    useFakeTimers();
    const {phone, isShownAt} = await startShift();
    await isShownAt(30);
    await phone.set({position});
    await jest.advanceTimersByTimeAsync(60_000);
    await isShownAt(null);

    await phone.set({position: 'onSite'});
    await isShownAt(30);
  },
);

test('an offline clock-in shares nothing until the server has it', async () => {
  const {phone, sent, isShownAt} = await startShift({clockedIn: false});
  const {punches} = phone.services;
  await phone.goOffline();
  await punches.clockIn(await punches.checkSite());
  await isShownAt(null);
  expect(sent()).toEqual([]);

  await phone.goOnline();
  await isShownAt(30);
});

test('sharing ends when a manager voids the entry, and on sign-out', async () => {
  const voided = await startShift();
  await voided.isShownAt(30);
  await voided.manager.api.patch(`/entries/${voided.entry.id}`, {
    standing: 'void',
    reason: 'Wrong person',
  });
  await voided.isShownAt(null);

  const leaving = await startShift();
  await leaving.isShownAt(30);
  await leaving.phone.services.session.signOut();
  await leaving.isShownAt(null);
});
