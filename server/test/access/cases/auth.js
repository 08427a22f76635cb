import {randomUUID} from 'node:crypto';
import {askToProveAddress} from '../../../features/team/addresses.js';
import {addPasskey, createAuthenticator} from '../../support/authenticator.js';
import {newEmail, ok} from '../../support/index.js';
import {OWN, OWNER_ONLY} from '../outcomes.js';

const newPhone = () => ({token: randomUUID(), platform: 'ios'});

const withPasskey = {
  outcomes: OWN,
  arrange: async ({person}) => void (await addPasskey(person)),
};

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
  'POST /auth/sign-out': {outcomes: OWN},
  'GET /me': {outcomes: OWN, arrange: ({person}) => ({shows: person.id})},
  'PATCH /me': {
    outcomes: OWN,
    arrange: ({person}) => ({
      body: {id: person.id, role: 'manager', locale: 'es'},
      shows: `"role":"${person.role}"`,
    }),
  },
  'PUT /me/device-token': {outcomes: OWN, arrange: () => ({body: newPhone})},
  'DELETE /me/device-token': {
    outcomes: OWN,
    async arrange({person}) {
      await ok(person.put('/me/device-token', newPhone()));
    },
  },
  'GET /me/storage-key': {outcomes: OWN},
  'POST /me/unseal': {outcomes: OWN, arrange: () => ({body: {sealed: 'AAAA'}})},
  'GET /me/sessions': {outcomes: OWN},
  'DELETE /me/sessions': {outcomes: OWN},
  'DELETE /me/sessions/:id': {
    outcomes: OWNER_ONLY,
    async arrange({person}, server) {
      await server.signIn(person);
      const {sessions} = await ok(person.get('/me/sessions'));
      return {path: `/me/sessions/${sessions.find(each => !each.current).id}`};
    },
  },
  'POST /me/email/verify': {
    outcomes: OWN,
    async arrange({person}, server) {
      const email = newEmail();
      await askToProveAddress(server.ctx, person, email);
      return {body: {email, code: await server.codeFor(email)}};
    },
  },
  'GET /me/passkeys': withPasskey,
  'POST /me/passkeys/options': withPasskey,
  'POST /me/passkeys': {
    outcomes: OWN,
    async arrange({person}) {
      const options = await ok(person.post('/me/passkeys/options'));
      return {body: {response: createAuthenticator().create(options)}};
    },
  },
  'DELETE /me/passkeys/:id': {
    outcomes: OWNER_ONLY,
    async arrange({person}) {
      const {passkey} = await addPasskey(person);
      return {path: `/me/passkeys/${passkey.id}`};
    },
  },
};
