import {
  COARSE,
  FINE,
  WHEN_IN_USE,
  mockPermissions,
} from './support/phonePermissions';
import {nativeError, startPhone} from './support/startPhone';

function setUp(os, statuses) {
  startPhone(os);
  return {
    library: mockPermissions(statuses),
    ...require('../../device/permissions'),
  };
}

test.each([
  ['granted', 'granted', 'granted'],
  ['denied', 'granted', 'approximate'],
  ['blocked', 'granted', 'approximate'],
  ['denied', 'denied', 'denied'],
  ['blocked', 'blocked', 'blocked'],
])(
  'on Android, fine %s with coarse %s is %s',
  async (fine, coarse, expected) => {
    const {permissions, library} = setUp('android', {
      [FINE]: fine,
      [COARSE]: coarse,
    });
    expect(await permissions.request('location')).toBe(expected);
    // Android 12 ignores a request for the fine permission alone.
    expect(library.requestMultiple.mock.calls).toEqual([[[FINE, COARSE]]]);
  },
);

test('on iOS, reduced accuracy is approximate, and a request asks to raise it', async () => {
  const {permissions, library} = setUp('ios');
  library.checkLocationAccuracy.mockResolvedValue('reduced');
  expect(await permissions.check('location')).toBe('approximate');
  expect(library.requestMultiple).not.toHaveBeenCalled();
  expect(library.requestLocationAccuracy).not.toHaveBeenCalled();

  library.requestLocationAccuracy.mockResolvedValue('full');
  expect(await permissions.request('location')).toBe('granted');
  expect(library.requestLocationAccuracy).toHaveBeenCalledWith({
    purposeKey: 'ClockIn',
  });
});

test('location stays approximate when iOS declines to show its prompt', async () => {
  const {permissions, library} = setUp('ios');
  library.requestLocationAccuracy.mockRejectedValue(nativeError('18'));
  expect(await permissions.request('location')).toBe('approximate');
});

test('iOS is not asked about accuracy while location is blocked', async () => {
  const {permissions, library} = setUp('ios', {[WHEN_IN_USE]: 'blocked'});
  expect(await permissions.request('location')).toBe('blocked');
  expect(library.requestLocationAccuracy).not.toHaveBeenCalled();
});

test.each(['ios', 'android'])(
  '%s is asked for its own camera permission',
  async os => {
    const {permissions} = setUp(os, {[`${os}.permission.CAMERA`]: 'blocked'});
    expect(await permissions.request('camera')).toBe('blocked');
  },
);
