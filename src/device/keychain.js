import {
  ACCESSIBLE,
  STORAGE_TYPE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import {storage} from './storage';

const THIS_PHONE_ONLY = {
  accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
};

function openKeychain(suffix) {
  const ITEM = {service: `app.punchwell.session${suffix}`};
  const SIGNED_OUT_ITEM = {service: `app.punchwell.signedOut${suffix}`};
  // An iOS keychain item outlives the app, and storage doesn't. Without this
  // marker, whoever installed the app next would be signed in as the last person.
  const MARKER = `device.keychainWritten${suffix}`;

  return {
    /** A keychain of its own, such as a second employer's. */
    of: name => openKeychain(`${suffix}.${name}`),

    async read() {
      // Only a marker known to be absent proves a reinstall; a failed read doesn't.
      const marker = await storage.getItem(MARKER).catch(() => 'unknown');
      try {
        if (marker === null) {
          await resetGenericPassword(ITEM);
          return null;
        }
        const item = await getGenericPassword(ITEM);
        return item ? {userId: item.username, token: item.password} : null;
      } catch {
        // Android can lose the key that decrypts the item. Signing in replaces it.
        return null;
      }
    },

    async write({userId, token}) {
      await setGenericPassword(userId, token, {...ITEM, ...THIS_PHONE_ONLY});
      await storage.setItem(MARKER, '1');
    },

    async clear() {
      await resetGenericPassword(ITEM);
    },

    /** The tokens of sessions that were signed out here, and that the server has yet to end. */
    async readSignedOut() {
      const item = await getGenericPassword(SIGNED_OUT_ITEM).catch(() => null);
      return item ? JSON.parse(item.password) : [];
    },

    async writeSignedOut(tokens) {
      const options = {...SIGNED_OUT_ITEM, ...THIS_PHONE_ONLY};
      if (tokens.length === 0) await resetGenericPassword(SIGNED_OUT_ITEM);
      else await setGenericPassword('tokens', JSON.stringify(tokens), options);
    },
  };
}

/** The signed-in person's token. It never leaves this phone or this install. */
export const keychain = openKeychain('');
