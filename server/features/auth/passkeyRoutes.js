import {LIMITS} from '@punchwell/rules/limits';
import {anyObject} from '../../http/responses.js';
import {idParams, line, list, object} from '../../http/schemas.js';
import {SHAPES} from '../../http/shapes.js';
import {
  addPasskey,
  listPasskeys,
  registrationOptions,
  removePasskey,
  signInOptions,
  signInWithPasskey,
} from './passkeys.js';
import {androidAssetLinks, appleAssociation} from './relyingParty.js';
import {SIGNED_IN, device} from './schemas.js';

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
      schema: {
        summary: 'Gives the WebAuthn options for signing in',
        tags,
        response: {200: anyObject},
      },
    },
    () => signInOptions(ctx),
  );

  app.post(
    '/auth/passkey/verify',
    {
      config: open,
      schema: {
        summary: 'Signs in with the authenticator’s whole response',
        tags,
        body: object({response}, {device}),
        response: {200: SIGNED_IN},
      },
    },
    ({body}) => signInWithPasskey(ctx, body),
  );

  app.get(
    '/me/passkeys',
    {
      schema: {
        summary: 'Lists the person’s passkeys',
        tags,
        response: {200: object({passkeys: list(SHAPES.passkeys)})},
      },
    },
    async ({user}) => ({passkeys: await listPasskeys(ctx, user)}),
  );

  app.post(
    '/me/passkeys/options',
    {
      schema: {
        summary: 'Gives the WebAuthn options for a new passkey',
        tags,
        response: {200: anyObject},
      },
    },
    ({user}) => registrationOptions(ctx, user),
  );

  app.post(
    '/me/passkeys',
    {
      schema: {
        summary: 'Adds a passkey from the authenticator’s whole response',
        tags,
        body: object({response}, {name: line(LIMITS.name)}),
        response: {201: SHAPES.passkeys},
      },
    },
    async ({session, body}, reply) =>
      reply.code(201).send(await addPasskey(ctx, session, body)),
  );

  app.delete(
    '/me/passkeys/:id',
    {
      schema: {
        summary: 'Removes a passkey',
        tags,
        params: idParams,
        response: {200: SHAPES.passkeys},
      },
    },
    ({user, params}) => removePasskey(ctx, user, params.id),
  );

  app.get(
    '/.well-known/apple-app-site-association',
    {
      config: open,
      schema: {
        summary: 'Vouches for the iOS app',
        tags,
        response: {200: anyObject},
      },
    },
    async () => appleAssociation(ctx.settings),
  );

  app.get(
    '/.well-known/assetlinks.json',
    {
      config: open,
      schema: {
        summary: 'Vouches for the Android app',
        tags,
        response: {200: list(anyObject)},
      },
    },
    async () => androidAssetLinks(ctx.settings),
  );
}
