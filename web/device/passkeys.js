import {failure} from '../../src/device/failure';

async function ask(method, publicKey) {
  try {
    return (await navigator.credentials[method]({publicKey})).toJSON();
  } catch (error) {
    if (error.name === 'NotAllowedError') {
      return null;
    }
    throw failure('passkey_failed', error);
  }
}

/** Passkeys through the browser's WebAuthn. */
export const passkeys = {
  supported: () =>
    Boolean(window.PublicKeyCredential?.parseCreationOptionsFromJSON),
  create: async options =>
    ask('create', PublicKeyCredential.parseCreationOptionsFromJSON(options)),
  get: async options =>
    ask('get', PublicKeyCredential.parseRequestOptionsFromJSON(options)),
};
