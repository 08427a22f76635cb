import {randomUUID} from 'node:crypto';
import {addPasskey, createAuthenticator} from '../../support/authenticator.js';
import {ok} from '../../support/index.js';

const newPhone = () => ({token: randomUUID(), platform: 'ios'});

const withPasskey = async ({employee}) => void (await addPasskey(employee));

export default {
  'GET /health': {public: true},
  'GET /openapi.json': {public: true},
  'GET /auth/options': {public: true},
  'POST /orgs': {public: true},
  'POST /auth/code/request': {public: true},
  'POST /auth/code/verify': {public: true},
  'POST /auth/passkey/options': {public: true},
  'POST /auth/passkey/verify': {public: true},
  'GET /.well-known/apple-app-site-association': {public: true},
  'GET /.well-known/assetlinks.json': {public: true},
  'POST /auth/sign-out': {own: true},
  'GET /me': {own: true},
  'PATCH /me': {
    own: true,
    arrange: ({employee}) => ({body: {id: employee.id, name: 'Samuel'}}),
  },
  'PUT /me/device-token': {own: true, arrange: () => ({body: newPhone})},
  'DELETE /me/device-token': {
    own: true,
    async arrange({employee}) {
      await ok(employee.put('/me/device-token', newPhone()));
    },
  },
  'GET /me/passkeys': {own: true, arrange: withPasskey},
  'POST /me/passkeys/options': {own: true, arrange: withPasskey},
  'POST /me/passkeys': {
    own: true,
    async arrange({employee}) {
      const options = await ok(employee.post('/me/passkeys/options'));
      return {body: {response: createAuthenticator().create(options)}};
    },
  },
  'DELETE /me/passkeys/:id': {
    async arrange({employee}) {
      const {passkey} = await addPasskey(employee);
      return {path: `/me/passkeys/${passkey.id}`};
    },
  },
};
