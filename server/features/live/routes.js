import {LIMITS} from '@punchwell/rules/limits';
import {nothing} from '../../http/responses.js';
import {boolean, list, number, object} from '../../http/schemas.js';
import {SHAPES} from '../../http/shapes.js';
import {
  listPositions,
  sharePosition,
  removePositions,
  removeStalePositions,
} from './positions.js';

const SWEEP_MS = 10_000;

const tags = ['Live location'];

export default async function liveRoutes(app, {ctx}) {
  ctx.jobs.every('remove stale positions', SWEEP_MS, () =>
    removeStalePositions(ctx),
  );
  // By session, so that closing the app on a second phone leaves the first one's position.
  ctx.events.onSocketDrop(({userId, sessionId}) =>
    removePositions(ctx, {userId, sessionId}),
  );

  app.put(
    '/live-position',
    {
      schema: {
        summary: 'Shows the managers where you are, while you are clocked in',
        description:
          'Only the latest position is kept. It goes when the entry closes, when this session’s socket drops, or after 2.5 minutes.',
        tags,
        body: object(
          {
            lat: number(LIMITS.lat),
            lng: number(LIMITS.lng),
            accuracyM: number({min: 0}),
          },
          {mocked: boolean},
        ),
        response: {200: SHAPES.livePositions},
      },
    },
    ({session, body}) => sharePosition(ctx, session, body),
  );

  app.delete(
    '/live-position',
    {
      schema: {
        summary: 'Withdraws your position',
        tags,
        response: {204: nothing},
      },
    },
    async ({user}, reply) => {
      await removePositions(ctx, {userId: user.id});
      return reply.code(204).send();
    },
  );

  app.get(
    '/live-positions',
    {
      config: {access: 'seePositions'},
      schema: {
        summary: 'Lists the positions that are being shared',
        tags,
        response: {200: object({positions: list(SHAPES.livePositions)})},
      },
    },
    async ({user}) => ({positions: await listPositions(ctx, user)}),
  );
}
