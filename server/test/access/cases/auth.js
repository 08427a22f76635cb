import {randomUUID} from 'node:crypto';
import {askToProveAddress} from '../../../features/team/addresses.js';
import {addPasskey, createAuthenticator} from '../../support/authenticator.js';
import {newEmail, ok} from '../../support/index.js';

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
  'GET /me/sessions': {own: true},
  'DELETE /me/sessions': {own: true},
  'DELETE /me/sessions/:id': {
    async arrange({employee}, server) {
      await server.signIn(employee);
      const {sessions} = await ok(employee.get('/me/sessions'));
      return {path: `/me/sessions/${sessions.find(each => !each.current).id}`};
    },
  },
  'POST /me/email/verify': {
    own: true,
    async arrange({employee}, server) {
      const email = newEmail();
      await askToProveAddress(server.ctx, employee, email);
      return {body: {email, code: await server.codeFor(email)}};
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
