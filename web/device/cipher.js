import {Buffer} from 'buffer';

const name = 'AES-GCM';
const IV_BYTES = 12;

const keyOf = (text, use) =>
  crypto.subtle.importKey('raw', Buffer.from(text, 'base64'), name, false, [
    use,
  ]);

/** Encrypts a JSON value as text, under the `storageKey` that came with a sign-in. */
export const cipher = {
  async seal(value, storageKey) {
    const iv = crypto.getRandomValues(Buffer.alloc(IV_BYTES));
    const key = await keyOf(storageKey, 'encrypt');
    const plain = Buffer.from(JSON.stringify(value));
    const body = await crypto.subtle.encrypt({name, iv}, key, plain);
    return Buffer.concat([iv, Buffer.from(body)]).toString('base64');
  },

  /** Rejects if another key sealed it. */
  async unseal(text, storageKey) {
    const bytes = Buffer.from(text, 'base64');
    const [iv, body] = [bytes.subarray(0, IV_BYTES), bytes.subarray(IV_BYTES)];
    const key = await keyOf(storageKey, 'decrypt');
    const plain = await crypto.subtle.decrypt({name, iv}, key, body);
    return JSON.parse(Buffer.from(plain).toString());
  },
};
