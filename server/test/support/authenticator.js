import {createHash, generateKeyPairSync, randomBytes, sign} from 'node:crypto';
import {isoCBOR} from '@simplewebauthn/server/helpers';
import {ok} from './assertions.js';

const USER_PRESENT = 0x01;
const USER_VERIFIED = 0x04;
const HAS_CREDENTIAL = 0x40;

const sha256 = data => createHash('sha256').update(data).digest();
const encoded = bytes => Buffer.from(bytes).toString('base64url');

function coseKey(publicKey) {
  const {x, y} = publicKey.export({format: 'jwk'});
  return isoCBOR.encode(
    new Map([
      [1, 2],
      [3, -7],
      [-1, 1],
      [-2, Buffer.from(x, 'base64url')],
      [-3, Buffer.from(y, 'base64url')],
    ]),
  );
}

/** One passkey in software. Like iOS, it sends no optional part and its counter stays 0. */
export function createAuthenticator(usualOrigin = 'http://localhost') {
  const keys = generateKeyPairSync('ec', {namedCurve: 'P-256'});
  const rawId = randomBytes(16);
  const id = encoded(rawId);

  const clientData = (type, {challenge}, origin) =>
    JSON.stringify({type, challenge, origin});
  const header = (rpId, flags) =>
    Buffer.concat([sha256(rpId), Buffer.from([flags, 0, 0, 0, 0])]);
  const answer = response => ({id, rawId: id, type: 'public-key', response});

  return {
    create(options) {
      const authData = Buffer.concat([
        header(options.rp.id, USER_PRESENT | USER_VERIFIED | HAS_CREDENTIAL),
        Buffer.alloc(16),
        Buffer.from([0, rawId.length]),
        rawId,
        coseKey(keys.publicKey),
      ]);
      const attestation = {fmt: 'none', attStmt: new Map(), authData};
      const data = clientData('webauthn.create', options, usualOrigin);
      return answer({
        clientDataJSON: encoded(data),
        attestationObject: encoded(
          isoCBOR.encode(new Map(Object.entries(attestation))),
        ),
      });
    },

    get(options, {origin = usualOrigin, verified = true} = {}) {
      const data = clientData('webauthn.get', options, origin);
      const flags = USER_PRESENT | (verified ? USER_VERIFIED : 0);
      const authData = header(options.rpId, flags);
      const signed = Buffer.concat([authData, sha256(data)]);
      return answer({
        clientDataJSON: encoded(data),
        authenticatorData: encoded(authData),
        signature: encoded(sign('sha256', signed, keys.privateKey)),
      });
    },
  };
}

export async function addPasskey(person, phone = createAuthenticator()) {
  const response = phone.create(await ok(person.post('/me/passkeys/options')));
  const body = {response, name: 'Pixel 9'};
  return {phone, passkey: await ok(person.post('/me/passkeys', body))};
}
