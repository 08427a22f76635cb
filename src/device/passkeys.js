import {Passkey} from 'react-native-passkey';
import {failure} from './failure';

// The library rejects with a plain `{error, message}`.
function nullIfCancelled(rejection) {
  if (rejection.error === 'UserCancelled') return null;
  throw failure('passkey_failed', rejection);
}

/** Takes the server's WebAuthn options as they are, and answers what it verifies. */
export const passkeys = {
  supported: () => Passkey.isSupported(),
  create: options => Passkey.create(options).catch(nullIfCancelled),
  get: options => Passkey.get(options).catch(nullIfCancelled),
};
