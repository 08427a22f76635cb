export const FINE = 'android.permission.ACCESS_FINE_LOCATION';
export const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';
export const WHEN_IN_USE = 'ios.permission.LOCATION_WHEN_IN_USE';

/** The library's own mock, answering from `statuses`. All else is granted. */
export function mockPermissions(statuses = {}) {
  const library = require('react-native-permissions/mock');
  const answer = async names =>
    Object.fromEntries(names.map(name => [name, statuses[name] ?? 'granted']));
  library.checkMultiple.mockImplementation(answer);
  library.requestMultiple.mockImplementation(answer);
  jest.doMock('react-native-permissions', () => library);
  return library;
}
