import {FINE, mockPermissions} from './support/phonePermissions';
import {emitter, startPhone} from './support/startPhone';

const NOW = Date.parse('2027-01-08T09:00:00Z');
const DAY_MS = 86_400_000;
const TIMEOUT_MS = 10_000;
const pass = ms => jest.advanceTimersByTimeAsync(ms);

beforeEach(() => jest.useFakeTimers({now: NOW}));
afterEach(() => jest.useRealTimers());

const position = (accuracy, rest) => ({
  coords: {
    latitude: 41.9,
    longitude: -87.6,
    accuracy,
    altitude: 180,
    heading: 0,
    speed: 0,
  },
  timestamp: Date.now(),
  mocked: false,
  ...rest,
});

function setUp(os, statuses) {
  const native = {
    ...emitter,
    setConfiguration: jest.fn(),
    getCurrentPosition: jest.fn(),
    startObserving: jest.fn(() => (native.watching = true)),
    stopObserving: () => (native.watching = false),
  };
  const {DeviceEventEmitter: events} = startPhone(os, {RNCGeolocation: native});
  mockPermissions(statuses);
  const {location} = require('../../device/location');
  return {
    native,
    location,
    send: (...args) => events.emit('geolocationDidChange', position(...args)),
    fail: code =>
      events.emit('geolocationError', {code, message: 'No location'}),
    /** The fix, or the error, of a request during which `meanwhile` happens. */
    async fixWhile(meanwhile, isEnough) {
      const outcome = location
        .getFix({timeoutMs: TIMEOUT_MS, isEnough})
        .catch(error => error);
      await pass(0);
      await meanwhile?.();
      return outcome;
    },
  };
}

test('the library neither prompts, nor runs in the background, nor uses Play services', () => {
  expect(setUp('android').native.setConfiguration).toHaveBeenCalledWith({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    locationProvider: 'android',
    enableBackgroundLocationUpdates: false,
  });
});

describe.each(['ios', 'android'])('on %s', os => {
  test('the first fix within 200 m answers, and the watch ends', async () => {
    const {fixWhile, send, native} = setUp(os);
    const fix = await fixWhile(() => [1400, 201, 200, 5].forEach(m => send(m)));
    expect(fix).toEqual({
      lat: 41.9,
      lng: -87.6,
      accuracyM: 200,
      mocked: false,
      at: NOW,
    });
    expect(native.watching).toBe(false);
    expect(jest.getTimerCount()).toBe(0);
  });

  test('with only rough fixes, the best one answers when time is up', async () => {
    const {fixWhile, send} = setUp(os);
    const fix = await fixWhile(() => {
      [1400, 350, 900].forEach(m => send(m));
      return pass(TIMEOUT_MS);
    });
    expect(fix.accuracyM).toBe(350);
  });

  test('a fix that is not enough waits for the next', async () => {
    const {fixWhile, send} = setUp(os);
    const fix = await fixWhile(
      () => [150, 65, 12, 5].forEach(m => send(m)),
      ({accuracyM}) => accuracyM < 20,
    );
    expect(fix.accuracyM).toBe(12);
  });

  test('silence is a time-out, and the search goes on for the next try', async () => {
    const {fixWhile, native} = setUp(os);
    expect((await fixWhile(() => pass(TIMEOUT_MS))).code).toBe(
      'location_timeout',
    );
    expect(native.watching).toBe(true);
    await pass(60_000);
    expect(native.watching).toBe(false);
  });

  test('a simulated position says so', async () => {
    const {fixWhile, send} = setUp(os);
    expect((await fixWhile(() => send(5, {mocked: true}))).mocked).toBe(true);
  });

  test('a permission withdrawn during the wait is a refusal', async () => {
    const {fixWhile, fail} = setUp(os);
    expect((await fixWhile(() => fail(1))).code).toBe('location_denied');
  });

  test('a watch outlives a single request and another watch', async () => {
    const {fixWhile, location, send, native} = setUp(os);
    const heard = [];
    const stopOther = location.watch(() => {});
    const stop = location.watch(fix => heard.push(fix.accuracyM));
    stopOther();
    await fixWhile(() => send(10));
    send(20);
    stop();
    send(30);
    expect(heard).toEqual([10, 20]);
    expect(native.watching).toBe(false);
  });
});

test("iOS's remembered and invalid fixes are skipped", async () => {
  const {fixWhile, send} = setUp('ios');
  const fix = await fixWhile(() => {
    send(5, {timestamp: NOW - DAY_MS});
    send(-1);
    send(30, {timestamp: NOW - 400.25});
  });
  expect(fix).toMatchObject({accuracyM: 30, at: NOW - 400});
});

test('iOS keeps waiting after "unavailable", and gets no single request', async () => {
  const {fixWhile, send, fail, native} = setUp('ios');
  const fix = await fixWhile(() => {
    fail(2);
    send(12);
  });
  expect(fix.accuracyM).toBe(12);
  expect(native.getCurrentPosition).not.toHaveBeenCalled();
});

test('on Android, "unavailable" means that location is off', async () => {
  const {fixWhile, fail} = setUp('android');
  expect((await fixWhile(() => fail(2))).code).toBe('location_off');
});

test('approximate permission is refused at once, since waiting never helps', async () => {
  const {fixWhile, native} = setUp('android', {[FINE]: 'denied'});
  expect((await fixWhile()).code).toBe('location_denied');
  expect(native.startObserving).not.toHaveBeenCalled();
});

test('indoors, Android answers from Wi-Fi, and never from its memory', async () => {
  const {fixWhile, native} = setUp('android');
  // The library's own test of age, on a phone whose clock was set back a day.
  native.getCurrentPosition.mockImplementation((options, answer) => {
    const remembered = position(5, {timestamp: NOW + DAY_MS});
    if (Date.now() - remembered.timestamp < options.maximumAge)
      answer(remembered);
    else if (!options.enableHighAccuracy)
      setTimeout(() => answer(position(40)), 500);
  });
  expect((await fixWhile(() => pass(TIMEOUT_MS))).accuracyM).toBe(40);
});

test("Android's satellite time may differ from the phone's clock", async () => {
  const {fixWhile, send} = setUp('android');
  expect((await fixWhile(() => send(8, {timestamp: NOW - 300_000}))).at).toBe(
    NOW,
  );
});

test('a watch that began with location off is started again', async () => {
  const {location, fail, native} = setUp('android');
  const stop = location.watch(() => {});
  fail(2);
  await pass(20_000);
  expect(native.startObserving).toHaveBeenCalledTimes(2);
  stop();
});
