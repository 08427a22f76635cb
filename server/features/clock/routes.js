import {
  BREAK_END,
  BREAK_START,
  CLOCK_IN,
  CLOCK_OUT,
  SWITCH,
} from '@punchwell/rules/punches';
import {position} from '../../http/position.js';
import {extended} from '../../http/responses.js';
import {clientId, id, nullable, object, oneOf} from '../../http/schemas.js';
import {SHAPES} from '../../http/shapes.js';
import {sourceOf} from '../../http/source.js';
import {receipted, withReceipt} from '../../record/receipts.js';
import faceRoutes from './faceRoutes.js';
import kioskRoutes from './kioskRoutes.js';
import {readPunch} from './readPunch.js';
import {punchBody} from './schemas.js';
import {createSelfieCheck} from './selfies.js';
import {takePunch} from './takePunch.js';

const tags = ['Clock'];
const config = {allowDeactivated: true};
// An entry's id, or the clientId of its clock-in.
const params = object({id: clientId});

const PUNCHED = receipted(SHAPES.entries);
const SWITCHED = receipted(
  extended('SwitchedEntry', SHAPES.entries, {
    previous: nullable(SHAPES.entries),
  }),
);
const BREAKS = {start: BREAK_START, end: BREAK_END};

export default async function clockRoutes(app, {ctx}) {
  const checkSelfie = createSelfieCheck(ctx);
  app.register(faceRoutes, {ctx, checkSelfie});
  app.register(kioskRoutes, {ctx, checkSelfie});

  // On these routes people punch for themselves.
  async function take(request, kind) {
    const {user, session, params, body, arrivedAt} = request;
    const source = sourceOf(request);
    const entryName = params.id ?? body.clientId;
    const punch = {kind, entryName, source, ...readPunch(body, arrivedAt)};
    const taken = await takePunch(ctx, user, {
      userId: user.id,
      punch,
      arrivedAt,
      session,
    });
    return {...taken, entry: await withReceipt(ctx, user, body, taken.entry)};
  }

  app.post(
    '/entries',
    {
      config,
      schema: {
        summary: 'Clocks in',
        description:
          'Unless `queued`, it needs `lat`, `lng` and `accuracyM` at an assigned site and, if the person’s face check is on, a selfie that passed. With no `jobId`, it takes the scheduled job or the person’s last. A repeat gets 200.',
        tags,
        body: punchBody({
          optional: {...position, siteId: id, jobId: id},
          live: ['lat', 'lng', 'accuracyM'],
        }),
        response: {200: PUNCHED, 201: PUNCHED},
      },
    },
    async (request, reply) => {
      const {entry, isRepeat} = await take(request, CLOCK_IN);
      return reply.code(isRepeat ? 200 : 201).send(entry);
    },
  );

  app.post(
    '/entries/:id/break',
    {
      config,
      schema: {
        summary: 'Starts or ends a break',
        tags,
        params,
        body: punchBody({required: {action: oneOf(Object.keys(BREAKS))}}),
        response: {200: PUNCHED},
      },
    },
    async request => (await take(request, BREAKS[request.body.action])).entry,
  );

  app.post(
    '/entries/:id/switch',
    {
      config,
      schema: {
        summary: 'Changes job or site: ends the entry, and begins the next',
        description:
          'Unless `queued`, it needs a position at an assigned site, which becomes the new entry’s. It needs no selfie. With no `jobId`, the job stays. `previous` is the entry that it ended. A repeat gets 200.',
        tags,
        params,
        body: punchBody({
          optional: {...position, siteId: id, jobId: id},
          live: ['lat', 'lng', 'accuracyM'],
        }),
        response: {200: SWITCHED, 201: SWITCHED},
      },
    },
    async (request, reply) => {
      const {entry, isRepeat} = await take(request, SWITCH);
      const previous =
        entry.continuesId &&
        (await ctx.store.get('entries', {id: entry.continuesId}));
      return reply.code(isRepeat ? 200 : 201).send({...entry, previous});
    },
  );

  app.post(
    '/entries/:id/clock-out',
    {
      config,
      schema: {
        summary: 'Clocks out. A repeat may add the position',
        tags,
        params,
        body: punchBody({optional: position}),
        response: {200: PUNCHED},
      },
    },
    async request => (await take(request, CLOCK_OUT)).entry,
  );
}
