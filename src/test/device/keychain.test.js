import {mockStorage, nativeError, startPhone} from './support/startPhone';

const SESSION = {userId: 'ana', token: 'secret'};

function phoneKeychain() {
  const items = new Map();
  return {
    items,
    setGenericPasswordForOptions: jest.fn(
      async ({service}, username, password) => {
        items.set(service, {service, username, password, storage: 'keychain'});
        return {service, storage: 'keychain'};
      },
    ),
    getGenericPasswordForOptions: jest.fn(
      async ({service}) => items.get(service) ?? false,
    ),
    resetGenericPasswordForOptions: async ({service}) => items.delete(service),
  };
}

function launch(native, stored) {
  startPhone('ios', {RNKeychainManager: native});
  return {storage: mockStorage(stored), ...require('../../device/keychain')};
}

async function signedIn() {
  const native = phoneKeychain();
  const stored = new Map();
  await launch(native, stored).keychain.write(SESSION);
  return {native, stored};
}

test('a session survives a restart, until it is cleared', async () => {
  const {native, stored} = await signedIn();
  const {keychain} = launch(native, stored);
  expect(await keychain.read()).toEqual(SESSION);
  await keychain.clear();
  expect(await keychain.read()).toBeNull();
});

test('each employer has an item of its own, and the first keeps the one it always had', async () => {
  const {native, stored} = await signedIn();
  const {keychain} = launch(native, stored);
  const second = {userId: 'ana2', token: 'other'};
  await keychain.of('b').write(second);
  expect(await keychain.of('c').read()).toBeNull();
  expect([...native.items.keys()]).toEqual([
    'app.punchwell.session',
    'app.punchwell.session.b',
  ]);
  await keychain.clear();
  expect(await keychain.of('b').read()).toEqual(second);
});

test('the token is for this phone only, and never in plain storage', async () => {
  const {native, stored} = await signedIn();
  expect(native.setGenericPasswordForOptions.mock.calls[0][0]).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
  expect(JSON.stringify([...stored])).not.toContain(SESSION.token);
});

test('a signed-out token outlasts a restart without signing anyone in', async () => {
  const {native, stored} = await signedIn();
  const before = launch(native, stored).keychain;
  await before.writeSignedOut([SESSION.token]);
  await before.clear();

  const {keychain} = launch(native, stored);
  expect(await keychain.read()).toBeNull();
  expect(await keychain.readSignedOut()).toEqual([SESSION.token]);
  await keychain.writeSignedOut([]);
  expect(native.items.size).toBe(0);
});

test('a session left by an earlier install is erased', async () => {
  const {native} = await signedIn();
  expect(await launch(native, new Map()).keychain.read()).toBeNull();
  expect(native.items.size).toBe(0);
});

test('storage that fails to read is not taken for a reinstall', async () => {
  const {native, stored} = await signedIn();
  const {keychain, storage} = launch(native, stored);
  storage.getItem.mockRejectedValue(new Error('database is locked'));
  expect(await keychain.read()).toEqual(SESSION);
});

test.each([
  'E_STORAGE_ACCESS_ERROR',
  'E_INTERNAL_ERROR',
  'E_AUTH_INTERACTION_NOT_ALLOWED',
])('%s reads as signed out, and erases nothing', async code => {
  const {native, stored} = await signedIn();
  const {keychain} = launch(native, stored);
  native.getGenericPasswordForOptions.mockRejectedValueOnce(nativeError(code));
  expect(await keychain.read()).toBeNull();
  expect(await keychain.read()).toEqual(SESSION);
});
