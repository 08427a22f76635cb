import {LIMITS} from '@punchwell/rules/limits';
import {idParams, line, object} from '../../http/schemas.js';
import {
  addPasskey,
  listPasskeys,
  registrationOptions,
  removePasskey,
  signInOptions,
  signInWithPasskey,
} from './passkeys.js';
import {androidAssetLinks, appleAssociation} from './relyingParty.js';

const tags = ['Passkeys'];
const open = {access: 'public'};

// Platforms differ in which optional parts they send, so the rest is left to the verifier.
const response = {
  ...object({id: {type: 'string', pattern: '^[\\w-]+$', maxLength: 1400}}),
  additionalProperties: true,
};

export default async function passkeyRoutes(app, {ctx}) {
  app.post(
    '/auth/passkey/options',
    {
      config: open,
      schema: {summary: 'Gives the WebAuthn options for signing in', tags},
    },
    () => signInOptions(ctx),
  );

  app.post(
    '/auth/passkey/verify',
    {
      config: open,
      schema: {
        summary: 'Signs in with the authenticator’s whole response',
        description: 'Answers `{token, user}`.',
        tags,
        body: object({response}),
      },
    },
    ({body}) => signInWithPasskey(ctx, body.response),
  );

  app.get(
    '/me/passkeys',
    {
      schema: {
        summary: 'Lists the person’s passkeys',
        description: 'Answers `{passkeys}`.',
        tags,
      },
    },
    async ({user}) => ({passkeys: await listPasskeys(ctx, user)}),
  );

  app.post(
    '/me/passkeys/options',
    {schema: {summary: 'Gives the WebAuthn options for a new passkey', tags}},
    ({user}) => registrationOptions(ctx, user),
  );

  app.post(
    '/me/passkeys',
    {
      schema: {
        summary: 'Adds a passkey from the authenticator’s whole response',
        tags,
        body: object({response}, {name: line(LIMITS.name)}),
      },
    },
    async ({session, body}, reply) =>
      reply.code(201).send(await addPasskey(ctx, session, body)),
  );

  app.delete(
    '/me/passkeys/:id',
    {schema: {summary: 'Removes a passkey', tags, params: idParams}},
    ({user, params}) => removePasskey(ctx, user, params.id),
  );

  app.get(
    '/.well-known/apple-app-site-association',
    {config: open, schema: {summary: 'Vouches for the iOS app', tags}},
    async () => appleAssociation(ctx.settings),
  );

  app.get(
    '/.well-known/assetlinks.json',
    {config: open, schema: {summary: 'Vouches for the Android app', tags}},
    async () => androidAssetLinks(ctx.settings),
  );
}
