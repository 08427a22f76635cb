import {Refusal} from '@punchwell/rules/refusal';
import {liveSessionsOf, signOut} from '../../accounts/sessions.js';
import {named, nothing, string} from '../../http/responses.js';
import {
  boolean,
  id,
  idParams,
  instant,
  list,
  nullable,
  object,
} from '../../http/schemas.js';

const tags = ['Signing in'];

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
