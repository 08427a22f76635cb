import {HOUR_MS} from '@punchwell/rules/calendar';
import {selectLockedUntil, selectNeedsEnrolment} from '@redux/punchSelectors';
import {errorText} from '@utils/errors';
import {fakePhoto} from '../../../dev/face/fakeMatcher';
import {eventually, setUpWorld} from '../support/world';
import {refusedWith, startShiftPhone, withSteps} from './support';

const world = setUpWorld();

test('a live punch is saved first, then sent, then removed from the disk', async () => {
  const {phone, rows} = await startShiftPhone(world);
  let storedWhenSent;
  phone.fail('/selfie', async (call, send) => {
    storedWhenSent = await phone.stored();
    return send();
  });
  const {status, entry} = await phone.clockIn();
  expect([status, entry.faceResult, phone.state()]).toEqual([
    'sent',
    'pass',
    'open',
  ]);
  expect(storedWhenSent).toHaveLength(4);
  expect(await phone.stored()).toEqual([]);
  expect(await rows('punches')).toMatchObject([
    {kind: 'clock_in', queued: false},
  ]);
});

test('a double tap is one punch', async () => {
  const {phone, rows} = await startShiftPhone(world);
  await phone.clockIn();
  await Promise.all([
    phone.punches().startBreak(),
    phone.punches().startBreak(),
  ]);
  await refusedWith(phone.punches().startBreak(), 'already_on_break');
  expect(await rows('punches')).toHaveLength(2);
});

test('each way of not being on site has its own refusal, offline too', async () => {
  const {phone} = await startShiftPhone(world);
  await phone.goOffline();
  for (const [position, code] of Object.entries({
    away: 'outside_site',
    weak: 'weak_fix',
    approximate: 'location_approximate',
    noFix: 'location_timeout',
    off: 'location_off',
    denied: 'location_denied',
    restricted: 'location_restricted',
  })) {
    await phone.set({position});
    await refusedWith(phone.punches().checkSite(), code);
  }
  await phone.set({camera: 'denied'});
  await refusedWith(phone.punches().allowCamera(), 'camera_denied');
  await phone.set({camera: 'restricted'});
  await refusedWith(phone.punches().allowCamera(), 'camera_restricted');
});

test('a refusal names the site that the phone is at, and distances in the phone’s own units', async () => {
  const {manager, employee, site} = await world.createTeam();
  const at = northM => ({lat: site.lat + northM / 111195, lng: site.lng});
  await world.addSite(manager, {name: 'Yard', ...at(17_000)});
  const phone = await world.startRuntime({as: employee, country: 'US'});
  const refusalAt = async northM => {
    await phone.set({position: at(northM)});
    const refusal = await phone.services.punches.checkSite().catch(no => no);
    return errorText(refusal).replace(/\s/g, ' ');
  };
  expect(await refusalAt(17_000)).toMatch(
    /^You are at Yard\. Ask your manager/,
  );
  expect(await refusalAt(8_000)).toBe(
    'You are 5 mi from Riverside. Move within 330 ft to clock in.',
  );
});

test('yesterday’s position on site is not used', async () => {
  const {phone} = await startShiftPhone(world);
  const remembered = await phone.device.location.getFix();
  await world.advance({days: 1});
  phone.device.location.getFix = async () => remembered;
  await refusedWith(phone.punches().checkSite(), 'location_timeout');
});

test('someone who walks off with the camera open is checked again', async () => {
  const {phone} = await startShiftPhone(world);
  const attempt = await phone.punches().checkSite();
  await world.advance({minutes: 10});
  await phone.set({position: 'away'});
  await refusedWith(
    phone.punches().clockIn(attempt, phone.stills()),
    'outside_site',
  );
  expect(await phone.stored()).toEqual([]);
});

test.each([0, -HOUR_MS, HOUR_MS])(
  'the lock lasts ten minutes, offline and across a restart, on a clock that is %i ms off',
  async offsetMs => {
    const {phone} = await startShiftPhone(world);
    const {clock} = phone.device;
    clock.now = () => Date.parse(world.now()) + offsetMs;
    await refusedWith(phone.clockIn({problem: 'too_dark'}), 'photo_too_dark');
    await refusedWith(phone.clockIn({score: 0.1}), 'face_no_match', {
      attemptsLeft: 2,
    });
    await refusedWith(phone.clockIn({score: 0.1}), 'face_no_match', {
      attemptsLeft: 1,
    });
    await refusedWith(phone.clockIn({score: 0.1}), 'face_locked', {
      minutes: 10,
    });
    expect(await phone.stored()).toEqual([]);

    await phone.goOffline();
    await phone.restart();
    // The phone counts from when the answer came, so a whole minute would be a matter of milliseconds.
    await world.advance({minutes: 9.5});
    await refusedWith(phone.punches().checkSite(), 'face_locked', {minutes: 1});
    await world.advance({minutes: 1});
    expect(
      phone.select(selectLockedUntil, phone.services.time.now()),
    ).toBeNull();
  },
);

test('clocking out doesn’t wait for a position, and attaches the one that follows', async () => {
  const {phone, site, rows} = await startShiftPhone(world);
  await phone.clockIn();
  let giveFix;
  phone.device.location.getFix = () =>
    new Promise(resolve => (giveFix = resolve));
  const {status, entry} = await phone.punches().clockOut();
  expect([status, entry.outLat]).toEqual(['sent', null]);

  await phone.goOffline();
  giveFix({
    lat: site.lat,
    lng: site.lng,
    accuracyM: 5,
    at: phone.device.clock.now(),
  });
  await eventually(() => expect(phone.items()).toHaveLength(1));
  expect(phone.waiting()).toEqual([]);
  await phone.goOnline();
  await phone.emptied();
  expect(await rows('entries')).toMatchObject([
    {clockOut: entry.clockOut, outDistanceM: 0, flags: []},
  ]);
});

test('a position that comes only when the app wakes at home is not attached', async () => {
  const {phone, rows} = await startShiftPhone(world);
  await phone.clockIn();
  const at = phone.device.clock.now() + HOUR_MS;
  phone.device.location.getFix = async () => ({
    lat: 42,
    lng: -88,
    accuracyM: 5,
    at,
  });
  await phone.punches().clockOut();
  await phone.emptied();
  expect(await rows('entries')).toMatchObject([
    {outLat: null, flags: ['no_position']},
  ]);
});

test('enrolling lets someone clock in, and keeps the photo only until it is sent', async () => {
  const {employee} = await world.createTeam({employee: {enrolled: false}});
  const phone = withSteps(await world.startRuntime({as: employee}));
  await refusedWith(phone.punches().checkSite(), 'face_not_enrolled');
  const photo = phone.device.photos.addToCache(fakePhoto());
  await phone.goOffline();
  await refusedWith(phone.punches().enrol(photo), 'offline');
  await phone.goOnline();
  await phone.punches().enrol(photo);
  expect([phone.select(selectNeedsEnrolment), await phone.stored()]).toEqual([
    false,
    [],
  ]);
  expect((await phone.clockIn()).status).toBe('sent');
});

describe("a phone's rough first fix", () => {
  const north = ({lat, lng}, metres, accuracyM) => ({
    lat: lat + metres / 111195,
    lng,
    accuracyM,
  });

  test('neither refuses nor flags someone who is on site', async () => {
    const {phone, site, rows} = await startShiftPhone(world);
    await phone.set({position: [north(site, 260, 180), north(site, 90, 8)]});
    await phone.clockIn();
    await phone.punches().clockOut();
    await eventually(async () =>
      expect(await rows('entries')).toMatchObject([
        {inDistanceM: 90, outDistanceM: 90, flags: []},
      ]),
    );
  });

  test('is answer enough when it is far away', async () => {
    const {phone, site} = await startShiftPhone(world);
    await phone.set({position: [north(site, 800, 180), north(site, 700, 8)]});
    await refusedWith(phone.clockIn(), 'outside_site', {distanceM: 800});
  });
});
