import {Buffer} from 'node:buffer';
import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  hkdfSync,
  randomBytes,
} from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const IV_BYTES = 12;
const TAG_BYTES = 16;

/** Encryption and keyed hashes, each under its own key derived from DATA_KEY. */
export function createCipher(dataKey) {
  const derive = use =>
    Buffer.from(hkdfSync('sha256', Buffer.from(dataKey, 'hex'), '', use, 32));
  const encryptionKey = derive('encryption');
  const digestKey = derive('digest');

  /** Takes bytes or text. */
  function encrypt(plain) {
    const iv = randomBytes(IV_BYTES);
    const cipher = createCipheriv(ALGORITHM, encryptionKey, iv);
    const body = [cipher.update(plain), cipher.final()];
    return Buffer.concat([iv, ...body, cipher.getAuthTag()]);
  }

  /** Throws if the bytes were altered, or sealed with another key. */
  function decrypt(sealed, key = encryptionKey) {
    const iv = sealed.subarray(0, IV_BYTES);
    const decipher = createDecipheriv(ALGORITHM, key, iv, {
      authTagLength: TAG_BYTES,
    }).setAuthTag(sealed.subarray(-TAG_BYTES));
    const body = sealed.subarray(IV_BYTES, -TAG_BYTES);
    return Buffer.concat([decipher.update(body), decipher.final()]);
  }

  return {
    encrypt,
    decrypt,

    /** The secret half of the key to which kiosks seal PINs. */
    pinKey: derive('sealed pins'),

    /** A JSON value as encrypted text, which fits in an address or a cookie. */
    seal: value => encrypt(JSON.stringify(value)).toString('base64url'),

    /** The value that `seal` was given, or null for any text that the key didn't seal. A browser seals in the same format. */
    unseal(text, key) {
      try {
        return JSON.parse(decrypt(Buffer.from(text, 'base64url'), key));
      } catch {
        return null;
      }
    },

    digest: text =>
      createHmac('sha256', digestKey).update(text).digest('base64url'),
  };
}
