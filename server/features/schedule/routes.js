import {LIMITS} from '@punchwell/rules/limits';
import {pageOf} from '../../http/responses.js';
import {
  boolean,
  clientId,
  id,
  idParams,
  instant,
  list,
  nullable,
  object,
  pageQuery,
  text,
} from '../../http/schemas.js';
import {SHAPES} from '../../http/shapes.js';
import {listPage} from '../../record/lists.js';
import {
  MOST_IN_BATCH,
  addShifts,
  changeShift,
  moveShifts,
  removeShift,
} from './shifts.js';
import weekRoutes from './weekRoutes.js';

const tags = ['Schedule'];
const config = {access: 'editSchedule'};
const fields = {userId: id, siteId: id, start: instant, end: instant};
const options = {note: text(LIMITS.note), jobId: nullable(id)};
const newShift = object(fields, {...options, draft: boolean, clientId});
const shiftList = object({shifts: list(SHAPES.shifts)});
const was = object({}, {...fields, ...options});

export default async function scheduleRoutes(app, {ctx}) {
  app.register(weekRoutes, {ctx});

  app.get(
    '/shifts',
    {
      schema: {
        summary:
          'Lists the shifts that start in a range of dates, a page at a time',
        description:
          'Whoever may change a person’s shifts also gets their drafts, unless `draft` is false.',
        tags,
        querystring: {
          ...pageQuery,
          properties: {...pageQuery.properties, draft: boolean},
        },
        response: {200: pageOf('shifts', SHAPES.shifts)},
      },
    },
    ({user, query: {draft, ...query}}) =>
      listPage(ctx, user, 'shifts', query, draft === undefined ? {} : {draft}),
  );

  app.post(
    '/shifts',
    {
      config,
      schema: {
        summary:
          'Schedules a shift, which is published at once unless it is a `draft`',
        tags,
        body: newShift,
        response: {201: SHAPES.shifts},
      },
    },
    async ({user, body}, reply) => {
      reply.code(201);
      return (await addShifts(ctx, user, {shifts: [body]}))[0];
    },
  );

  app.post(
    '/shifts/batch',
    {
      config,
      schema: {
        summary: 'Schedules several shifts: all of them, or none',
        description:
          'Sent again with the same `clientId`, it replaces the shifts of the earlier try that differ.',
        tags,
        body: object(
          {shifts: list(newShift, {min: 1, max: MOST_IN_BATCH})},
          {clientId},
        ),
        response: {201: shiftList},
      },
    },
    async ({user, body}, reply) => {
      reply.code(201);
      return {shifts: await addShifts(ctx, user, body)};
    },
  );

  app.post(
    '/shifts/move',
    {
      config,
      schema: {
        summary:
          'Moves the shifts that are still to come at one site to another, for everyone or one person',
        tags,
        body: object({fromSiteId: id, siteId: id}, {userId: id}),
        response: {200: shiftList},
      },
    },
    async ({user, body}) => ({shifts: await moveShifts(ctx, user, body)}),
  );

  app.patch(
    '/shifts/:id',
    {
      config,
      schema: {
        summary: 'Changes a shift, or hands it to someone else',
        description:
          '`was` holds values as they were last read. If someone has changed any of them since, the answer is `changed_meanwhile`. `draft: false` publishes a draft.',
        tags,
        params: idParams,
        body: object({}, {...fields, ...options, draft: boolean, was}),
        response: {200: SHAPES.shifts},
      },
    },
    ({user, params, body}) => changeShift(ctx, user, params.id, body),
  );

  app.delete(
    '/shifts/:id',
    {
      config,
      schema: {
        summary: 'Deletes a shift',
        tags,
        params: idParams,
        response: {200: SHAPES.shifts},
      },
    },
    ({user, params}) => removeShift(ctx, user, params.id),
  );
}
