import {LIMITS} from '@punchwell/rules/limits';
import {extended, named, string, whole} from '../../http/responses.js';
import {
  boolean,
  clientId,
  id,
  idParams,
  instant,
  line,
  list,
  nullable,
  object,
  oneOf,
  pairingCode,
  pin,
} from '../../http/schemas.js';
import {SHAPES} from '../../http/shapes.js';
import {
  addKiosk,
  endKiosk,
  listKiosks,
  pairKiosk,
  renewCode,
} from './kiosks.js';
import {choosePin, issuePin} from './pinChanges.js';
import tabletRoutes from './tabletRoutes.js';

const tags = ['Kiosks'];
const config = {access: 'manageSites'};

const KIOSK = named('Kiosk', {
  id,
  siteId: id,
  name: string,
  status: oneOf(['unpaired', 'paired', 'ended']),
  createdAt: instant,
  pairedAt: nullable(instant),
  seenAt: nullable(instant),
  unsent: whole,
  oldestUnsentAt: nullable(instant),
  isAway: boolean,
  endedAt: nullable(instant),
});

const WITH_CODE = extended('KioskWithCode', KIOSK, {
  code: string,
  codeExpiresAt: instant,
});

export default async function kioskRoutes(app, {ctx}) {
  app.register(tabletRoutes, {ctx});

  app.get(
    '/kiosks',
    {
      config,
      schema: {
        summary: 'Lists the kiosks, with those ended in the last 7 days',
        description:
          '`unsent`, `oldestUnsentAt` and `isAway` are as its tablet last reported them.',
        tags,
        response: {200: object({kiosks: list(KIOSK)})},
      },
    },
    async ({user}) => ({kiosks: await listKiosks(ctx, user)}),
  );

  app.post(
    '/kiosks',
    {
      config,
      schema: {
        summary: 'Makes a kiosk for a site, with the code that pairs a tablet',
        description: 'The code works once, for 15 minutes.',
        tags,
        body: object({siteId: id, name: line(LIMITS.name)}, {clientId}),
        response: {201: WITH_CODE},
      },
    },
    async (request, reply) =>
      reply.code(201).send(await addKiosk(ctx, request, request.body)),
  );

  app.post(
    '/kiosks/:id/code',
    {
      config,
      schema: {
        summary: 'Replaces the code of a kiosk whose tablet has yet to be seen',
        tags,
        params: idParams,
        response: {200: WITH_CODE},
      },
    },
    request => renewCode(ctx, request, request.params.id),
  );

  app.delete(
    '/kiosks/:id',
    {
      config,
      schema: {
        summary: 'Ends a kiosk',
        description:
          'For 7 days more its tablet can deliver what it had queued, as requests, and do nothing else.',
        tags,
        params: idParams,
        response: {200: KIOSK},
      },
    },
    request => endKiosk(ctx, request, request.params.id),
  );

  app.post(
    '/kiosks/pair',
    {
      config: {access: 'public'},
      schema: {
        summary: 'Gives a tablet its kiosk’s token, once',
        tags,
        body: object({code: pairingCode}),
        response: {200: object({token: string, id, name: string})},
      },
    },
    ({body, ip}) => pairKiosk(ctx, body.code, ip),
  );

  app.post(
    '/people/:id/pin',
    {
      config: {access: 'managePeople'},
      schema: {
        summary: 'Gives a person a one-time PIN, in place of any that they had',
        description:
          'It works for 7 days, and only to choose their own at a kiosk.',
        tags,
        params: idParams,
        response: {
          201: object({pin: string, expiresAt: instant, user: SHAPES.users}),
        },
      },
    },
    async (request, reply) =>
      reply.code(201).send(await issuePin(ctx, request, request.params.id)),
  );

  app.put(
    '/me/pin',
    {
      schema: {
        summary: 'Sets your own PIN for kiosks: six digits that aren’t obvious',
        tags,
        body: object({pin}),
        response: {200: SHAPES.users},
      },
    },
    request => choosePin(ctx, request, request.body.pin),
  );
}
