import {Refusal} from '@punchwell/rules/refusal';
import {hostOf} from '@utils/serverAddress';

/** The employer whose things have no prefix, as they had before a phone could hold several. */
export const FIRST = 'first';

/** The key of the list of employers, and the start of every further employer's keys and photos. */
export const LIST_KEY = 'employers';

/** Maps names into and out of one employer's part of a store. */
function namespace(id, separator) {
  const prefix = id === FIRST ? '' : [LIST_KEY, id, ''].join(separator);
  const isOwn = name =>
    prefix ? name.startsWith(prefix) : !name.startsWith(LIST_KEY);
  return {
    full: name => prefix + name,
    own: names => names.filter(isOwn).map(name => name.slice(prefix.length)),
  };
}

function ownStorage(storage, id) {
  const {full, own} = namespace(id, '/');
  return {
    getItem: key => storage.getItem(full(key)),
    setItem: (key, value) => storage.setItem(full(key), value),
    removeItem: key => storage.removeItem(full(key)),
    getAllKeys: async () => own(await storage.getAllKeys()),
    removeMany: keys => storage.removeMany(keys.map(full)),
    async getMany(keys) {
      const found = await storage.getMany(keys.map(full));
      return Object.fromEntries(keys.map(key => [key, found[full(key)]]));
    },
  };
}

function ownPhotos(photos, id) {
  const {full, own} = namespace(id, '_');
  return {
    keep: (photo, name) => photos.keep(photo, full(name)),
    find: name => photos.find(full(name)),
    names: async () => own(await photos.names()),
  };
}

/**
 * For a server that the build doesn't name. iOS gives it no passkeys. Android does, but tells
 * every server the same origin, so one that could ask for another's passkey could sign in with it.
 */
function guardedPasskeys({passkeys, info}, url) {
  const domain = hostOf(url ?? '').replace(/:\d+$/, '');
  const forOwnDomain = (ask, domainIn) => async options => {
    if (domainIn(options) !== domain) throw new Refusal('passkey_failed');
    return ask(options);
  };
  return {
    supported: () => info.platform === 'android' && passkeys.supported(),
    create: forOwnDomain(passkeys.create, options => options.rp?.id),
    get: forOwnDomain(passkeys.get, options => options.rpId),
  };
}

const NO_NETWORK = {
  fetch: () => Promise.reject(new TypeError('The server is not known')),
  subscribe(listener) {
    listener(false);
    return () => {};
  },
};

/** An adapter with some of its functions replaced. */
const withOwn = (adapter, own) => Object.assign(Object.create(adapter), own);

/** The device as one employer's runtime sees it, with nothing of any other employer's in reach. */
export function ownDevice(device, {id, url, isPreset, isShowing, reminders}) {
  return withOwn(device, {
    storage: ownStorage(device.storage, id),
    keychain: id === FIRST ? device.keychain : device.keychain.of(id),
    photos: withOwn(device.photos, {
      ...ownPhotos(device.photos, id),
      ...(!url && {fromServer: () => Promise.reject(new Refusal('offline'))}),
      // It may hold the selfie that is being taken for whoever is on screen.
      clearCache: async () => isShowing() && device.photos.clearCache(),
    }),
    reminders: withOwn(device.reminders, reminders),
    passkeys: isPreset ? device.passkeys : guardedPasskeys(device, url),
    network: url ? device.network : withOwn(device.network, NO_NETWORK),
  });
}
