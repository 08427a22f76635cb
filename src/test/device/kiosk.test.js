import {randomBytes} from 'node:crypto';
import {startPhone} from './support/startPhone';

test('the screen is kept on, again after each return to the app, until it is let go', () => {
  const module = {activate: jest.fn(), deactivate: jest.fn()};
  const {AppState} = startPhone('android', {ReactNativeKCKeepAwake: module});
  AppState.currentState = 'active';

  const letGo = require('../../device/keepAwake').keepAwake();
  expect(module.activate).toHaveBeenCalledTimes(1);
  const [[, changeTo]] = AppState.addEventListener.mock.calls;
  changeTo('background');
  changeTo('active');
  expect(module.activate).toHaveBeenCalledTimes(2);

  expect(module.deactivate).not.toHaveBeenCalled();
  letGo();
  expect(module.deactivate).toHaveBeenCalledTimes(1);
});

test('with no `crypto`, as in Hermes, random bytes are the platform’s', () => {
  const bytes = randomBytes(32);
  const getRandomBase64 = () => bytes.toString('base64');
  startPhone('ios', {RNGetRandomValues: {getRandomBase64}});
  Object.defineProperty(globalThis, 'crypto', {value: null, writable: true});
  Object.assign(globalThis, {crypto: undefined, RN$Bridgeless: true});

  require('react-native-get-random-values');
  expect([...crypto.getRandomValues(new Uint8Array(32))]).toEqual([...bytes]);
});
