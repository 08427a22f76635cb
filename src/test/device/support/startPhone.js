/**
 * A fresh React Native on the given platform, with these native modules in place of
 * the phone's. Whatever is required afterwards runs each library's real JavaScript.
 */
export function startPhone(os, nativeModules = {}) {
  jest.resetModules();
  const reactNative = require('react-native');
  Object.defineProperties(reactNative.Platform, {
    OS: {value: os},
    Version: {value: os === 'ios' ? '18.0' : 35, writable: true},
  });
  Object.assign(reactNative.NativeModules, nativeModules);
  return reactNative;
}

/** What a native module needs in order to send events. */
export const emitter = {addListener() {}, removeListeners() {}};

function withinSqliteLimit(keys) {
  if (keys.length > 999) throw new Error('too many SQL variables');
  return keys;
}

/** Gives the adapters an empty AsyncStorage, or one that holds `items`. */
export function mockStorage(items = new Map()) {
  const storage = {
    getItem: jest.fn(async key => items.get(key) ?? null),
    setItem: async (key, value) => void items.set(key, value),
    getMany: async keys =>
      Object.fromEntries(
        withinSqliteLimit(keys).map(key => [key, items.get(key) ?? null]),
      ),
    removeMany: async keys =>
      withinSqliteLimit(keys).forEach(key => items.delete(key)),
  };
  jest.doMock('@react-native-async-storage/async-storage', () => storage);
  return storage;
}

/** A rejection as a native module's promise gives it. */
export const nativeError = (code, message = code) =>
  Object.assign(new Error(message), {code});
