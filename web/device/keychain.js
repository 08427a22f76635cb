const SESSION = 'session';

/** The signed-in person's token, on a shelf of the database. */
export function createKeychain(shelf) {
  // A computer may be shared, so these are never written down. One that is lost can't be used.
  let signedOut = [];

  return {
    read: () => shelf.getItem(SESSION),
    async write({userId, token}) {
      await shelf.setItem(SESSION, {userId, token});
      // Otherwise a browser that is short of space may drop unsent punches.
      navigator.storage.persist().catch(() => {});
    },
    clear: () => shelf.removeItem(SESSION),
    readSignedOut: async () => signedOut,
    writeSignedOut: async tokens => void (signedOut = tokens),
  };
}
