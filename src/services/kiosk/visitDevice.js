const nothing = async () => {};

function memoryStorage(initial) {
  const items = new Map(Object.entries(initial));
  const read = key => items.get(key) ?? null;
  return {
    getItem: async key => read(key),
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, read(key)])),
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async key => void items.delete(key),
  };
}

/**
 * The tablet as one person's visit sees it. Nothing that the visit stores reaches the disk, and
 * the door's punches and selfies are out of its reach. `onSaved` follows each change that it sends.
 */
export function visitDevice(device, {token, user, onSaved}) {
  const {photos, network, permissions} = device;
  return Object.assign(Object.create(device), {
    storage: memoryStorage({language: user.locale}),
    keychain: {read: async () => ({userId: user.id, token}), clear: nothing},
    // The camera's cache, for enrolment.
    photos: {
      uploadPart: photo => photos.uploadPart(photo),
      remove: photo => photos.remove(photo),
      clearCache: nothing,
    },
    // With no way into the tablet's settings.
    permissions: {...permissions, openSettings: undefined},
    share: {clear: nothing},
    push: {unregister: nothing},
    network: {
      subscribe: listener => network.subscribe(listener),
      async fetch(url, init) {
        const response = await network.fetch(url, init);
        if (response.ok && !['GET', 'DELETE'].includes(init.method)) onSaved();
        return response;
      },
    },
  });
}
