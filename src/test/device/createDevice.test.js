import {mockDisk} from './support/phoneDisk';
import {mockPermissions} from './support/phonePermissions';
import {emitter, mockStorage, startPhone} from './support/startPhone';

jest.mock('react-native-camera-kit', () => ({}));
jest.mock('react-native-date-picker', () => ({}));
jest.mock('react-native-gifted-charts', () => ({}));
jest.mock('react-native-maps', () => ({}));

test.each([
  ['android', false, null],
  ['android', true, 'SiteMap'],
  ['ios', false, 'SiteMap'],
])(
  'on %s, with a Google key %s, the map is %s',
  (os, hasGoogleMapsKey, name) => {
    startPhone(os, {
      NotifeeApiModule: emitter,
      ReactNativeKCKeepAwake: {},
      RNCGeolocation: {...emitter, setConfiguration() {}},
      RNCNetInfo: {...emitter, configure() {}},
      RNDocumentPicker: {},
      RNKeychainManager: {},
      RNLocalize: {},
      RNShare: {getConstants: () => ({})},
    });
    mockDisk();
    mockPermissions();
    mockStorage();
    jest.doMock('react-native-device-info', () =>
      require('react-native-device-info/jest/react-native-device-info-mock'),
    );
    const {Map} = require('../../device').createDevice({hasGoogleMapsKey});
    expect(Map && Map.name).toBe(name);
  },
);
