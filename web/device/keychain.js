/** The signed-in person's token and storage key, on a shelf of the database. */
export function createKeychain(shelf, key = 'session') {
  // A computer may be shared, so these are never written down. One that is lost can't be used.
  let signedOut = [];

  return {
    of: name => createKeychain(shelf, `${key}.${name}`),
    read: () => shelf.getItem(key),
    async write({userId, token, storageKey}) {
      await shelf.setItem(key, {userId, token, storageKey});
      // Otherwise a browser that is short of space may drop unsent punches.
      navigator.storage.persist().catch(() => {});
    },
    clear: () => shelf.removeItem(key),
    readSignedOut: async () => signedOut,
    writeSignedOut: async tokens => void (signedOut = tokens),
  };
}
