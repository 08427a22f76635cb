import {chacha20poly1305} from '@noble/ciphers/chacha.js';
import {x25519} from '@noble/curves/ed25519.js';
import {hkdf} from '@noble/hashes/hkdf.js';
import {sha256} from '@noble/hashes/sha2.js';
import {
  bytesToHex,
  concatBytes,
  hexToBytes,
  utf8ToBytes,
} from '@noble/hashes/utils.js';

// A PIN waits on a kiosk's disk sealed to the server's public key, under a key pair that is made
// for it and then forgotten. So the tablet can neither read it nor test a guess against it.
// The seal opens only for its own punch.

const KEY_BYTES = 32;
const FORMAT = utf8ToBytes('punchwell pin 1');
// Each key seals one message.
const NONCE = new Uint8Array(12);

export const SEAL_RANDOM_BYTES = KEY_BYTES;

function cipherFor(shared, senderKey, {userId, clientId, kind, at}) {
  const key = hkdf(sha256, shared, senderKey, FORMAT, KEY_BYTES);
  const punch = JSON.stringify([userId, clientId, kind, Date.parse(at)]);
  return chacha20poly1305(key, NONCE, utf8ToBytes(punch));
}

export const publicKeyOf = secretKey =>
  bytesToHex(x25519.getPublicKey(secretKey));

/** `random` must be fresh bytes from the system's secure source. */
export function sealPin({pin, publicKey, random}, punch) {
  const senderKey = x25519.getPublicKey(random);
  const shared = x25519.getSharedSecret(random, hexToBytes(publicKey));
  const text = cipherFor(shared, senderKey, punch).encrypt(utf8ToBytes(pin));
  return bytesToHex(concatBytes(senderKey, text));
}

/** The PIN, or null if it was sealed for another punch or another server. */
export function openPin(sealed, secretKey, punch) {
  try {
    const bytes = hexToBytes(sealed);
    const senderKey = bytes.subarray(0, KEY_BYTES);
    const shared = x25519.getSharedSecret(secretKey, senderKey);
    const cipher = cipherFor(shared, senderKey, punch);
    return String.fromCharCode(...cipher.decrypt(bytes.subarray(KEY_BYTES)));
  } catch {
    return null;
  }
}
