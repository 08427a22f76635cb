import {LIMITS} from '@punchwell/rules/limits';
import {SCOPES} from '@punchwell/rules/privacy';
import {fixIn, position} from '../../http/position.js';
import {nothing, string} from '../../http/responses.js';
import {
  boolean,
  id,
  instant,
  integer,
  line,
  list,
  object,
  oneOf,
  pin,
  timeZone,
} from '../../http/schemas.js';
import {SHAPES} from '../../http/shapes.js';
import {KIOSK_PERSON} from '../../kiosks/roster.js';
import {VISIT_ROUTES, endVisit} from '../../kiosks/visits.js';
import {beginVisit, describeKiosk, noteStatus} from './tablet.js';

const tags = ['At a kiosk'];
const config = {access: 'kiosk'};
const identity = {id, name: string};

/** As many as fit in a request. */
const MOST_PEOPLE = 1500;

export default async function tabletRoutes(app, {ctx}) {
  app.get(
    '/kiosk',
    {
      config,
      schema: {
        summary: 'Gives the kiosk’s site and its people',
        description:
          '`people` is left out if `version` is still that of the last answer. PINs are sealed to `publicKey`.',
        tags,
        querystring: object({}, {version: line({max: 100})}),
        response: {
          200: object(
            {
              ...identity,
              org: object({...identity, timeZone}),
              site: object({...identity, retired: boolean}),
              publicKey: string,
              jobs: list(object(identity)),
              version: string,
            },
            {people: list(KIOSK_PERSON)},
          ),
        },
      },
    },
    ({kiosk, query}) => describeKiosk(ctx, kiosk, query.version),
  );

  app.put(
    '/kiosk/status',
    {
      config,
      schema: {
        summary: 'Reports what the tablet has unsent, and where it is',
        description:
          '`userIds` are the people whose punches or selfies it holds. `erased` says what it must drop.',
        tags,
        body: object(
          {unsent: integer()},
          {
            oldestUnsentAt: instant,
            ...position,
            userIds: list(id, {max: MOST_PEOPLE}),
          },
        ),
        response: {
          200: object({
            erased: list(
              object({userId: id, scope: oneOf(SCOPES), at: instant}),
            ),
          }),
        },
      },
    },
    async ({kiosk, body}) => ({
      erased: await noteStatus(ctx, kiosk, {...body, fix: fixIn(body)}),
    }),
  );

  app.post(
    '/kiosk/visits',
    {
      config,
      schema: {
        summary:
          'Takes a person’s PIN, and gives a token for their own records',
        description:
          'Someone who isn’t on the list gives their `name` in place of `userId`. The token works for 10 minutes, on [a few routes](kiosk.md#visits).',
        tags,
        body: {
          ...object({pin}, {userId: id, name: line(LIMITS.name)}),
          if: {required: ['name']},
          else: {required: ['userId']},
        },
        response: {
          201: object({
            token: string,
            expiresAt: instant,
            user: SHAPES.users,
            allows: oneOf(Object.keys(VISIT_ROUTES)),
          }),
        },
      },
    },
    async ({kiosk, body}, reply) =>
      reply.code(201).send(await beginVisit(ctx, kiosk, body)),
  );

  app.delete(
    '/kiosk/visit',
    {
      config,
      schema: {
        summary: 'Ends the visit that is under way',
        tags,
        response: {204: nothing},
      },
    },
    async ({kiosk}, reply) => {
      await endVisit(ctx, kiosk);
      return reply.code(204).send();
    },
  );
}
