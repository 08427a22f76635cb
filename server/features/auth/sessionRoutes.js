import {Refusal} from '@punchwell/rules/refusal';
import {liveSessionsOf, signOut} from '../../accounts/sessions.js';
import {anyObject, named, nothing, string} from '../../http/responses.js';
import {
  boolean,
  id,
  idParams,
  instant,
  list,
  nullable,
  object,
  text,
} from '../../http/schemas.js';
import {openSealed, storageKeyOf} from './storageKeys.js';

const tags = ['Signing in'];

// Three photos of the largest size, in base64 twice over.
const SEALED_BYTES = 1200 * 1024;

const SESSION = named('Session', {
  id,
  device: nullable(string),
  createdAt: instant,
  lastUsedAt: instant,
  current: boolean,
});

export default async function sessionRoutes(app, {ctx}) {
  app.post(
    '/auth/sign-out',
    {
      config: {allowDeactivated: true},
      schema: {summary: 'Ends this session', tags, response: {204: nothing}},
    },
    async ({user, session}, reply) => {
      await signOut(ctx, user.id, session.id);
      return reply.code(204).send();
    },
  );

  app.get(
    '/me/storage-key',
    {
      schema: {
        summary:
          'Gives the key under which a browser seals unsent punches at sign-out',
        tags,
        response: {200: object({storageKey: string})},
      },
    },
    async ({user}) => ({storageKey: storageKeyOf(ctx.cipher, user)}),
  );

  app.post(
    '/me/unseal',
    {
      config: {allowDeactivated: true},
      bodyLimit: SEALED_BYTES,
      schema: {
        summary:
          'Opens what a browser sealed under the `storageKey` of an earlier address',
        description:
          '`secrets` is empty if no key of this account opens it. Its `stills` are emptied if a manager or the operator has changed the address since.',
        tags,
        body: object({sealed: text({min: 1, max: SEALED_BYTES})}),
        response: {200: object({secrets: anyObject})},
      },
    },
    async ({user, body}) => ({
      secrets: await openSealed(ctx, user.id, body.sealed),
    }),
  );

  app.get(
    '/me/sessions',
    {
      schema: {
        summary: 'Lists where the person is signed in, the newest first',
        tags,
        response: {200: object({sessions: list(SESSION)})},
      },
    },
    async ({user, session}) => ({
      sessions: (await liveSessionsOf(ctx, user.id)).map(each => ({
        ...each,
        current: each.id === session.id,
      })),
    }),
  );

  app.delete(
    '/me/sessions',
    {
      schema: {
        summary: 'Ends all of their sessions but this one',
        tags,
        response: {204: nothing},
      },
    },
    async ({user, session}, reply) => {
      await signOut(ctx, user.id, {not: session.id});
      return reply.code(204).send();
    },
  );

  app.delete(
    '/me/sessions/:id',
    {
      schema: {
        summary: 'Ends one of their sessions',
        tags,
        params: idParams,
        response: {204: nothing},
      },
    },
    async ({user, params}, reply) => {
      const ended = await signOut(ctx, user.id, params.id);
      if (ended.length === 0) throw new Refusal('not_found');
      return reply.code(204).send();
    },
  );
}
