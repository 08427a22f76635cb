import {Buffer} from 'node:buffer';

/**
 * The key under which a browser seals unsent punches at sign-out. A new address gives a new key,
 * since that mailbox could be a manager's.
 */
export const storageKeyOf = (cipher, {id, email}) =>
  cipher.digest(`storage ${id} ${email}`);

/**
 * What a browser sealed under any address of this account, or nothing. A change of address that
 * its owner didn't prove erases their face data, so no selfie comes back from before one.
 */
export async function openSealed({store, cipher}, id, sealed) {
  const user = await store.get('users', {id});
  let newer = user;
  let isProved = true;
  for (const older of [user, ...(user.aliases ?? []).toReversed()]) {
    isProved &&= older.email === newer.email || Boolean(older.proved);
    newer = older;
    const key = storageKeyOf(cipher, {id, email: older.email});
    const secrets = cipher.unseal(sealed, Buffer.from(key, 'base64url'));
    if (secrets) return isProved ? secrets : {...secrets, stills: []};
  }
  return {};
}
