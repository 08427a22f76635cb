import {openFolder} from './disk.js';

/** Stands in for async-storage. */
export function createStorage(disk) {
  const {read, write, remove, keys} = openFolder(disk, 'storage');
  return {
    getItem: async key => read(key),
    setItem: async (key, value) => write(key, value),
    removeItem: async key => remove(key),
    getMany: async list =>
      Object.fromEntries(list.map(key => [key, read(key)])),
    removeMany: async list => list.forEach(remove),
    getAllKeys: async () => keys(),
  };
}

/** Stands in for the platform's keychain. */
export function createKeychain(disk, path = 'keychain') {
  const folder = openFolder(disk, path);
  return {
    of: name => createKeychain(disk, `${path}/${name}`),
    read: async () => folder.read('session'),
    write: async ({userId, token}) => folder.write('session', {userId, token}),
    clear: async () => folder.remove('session'),
    readSignedOut: async () => folder.read('signedOut') ?? [],
    writeSignedOut: async tokens =>
      tokens.length > 0
        ? folder.write('signedOut', tokens)
        : folder.remove('signedOut'),
  };
}
