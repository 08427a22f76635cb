import {LIMITS} from '@punchwell/rules/limits';
import {pageOf} from '../../http/responses.js';
import {
  boolean,
  clientId,
  id,
  idParams,
  instant,
  nullable,
  object,
  pageQuery,
  text,
} from '../../http/schemas.js';
import {SHAPES} from '../../http/shapes.js';
import {listPage} from '../../record/lists.js';
import {addShift, changeShift, removeShift} from './shifts.js';

const tags = ['Schedule'];
const config = {access: 'editSchedule'};
const fields = {userId: id, siteId: id, start: instant, end: instant};
const options = {note: text(LIMITS.note), jobId: nullable(id)};
const was = object({}, {...fields, ...options});

export default async function scheduleRoutes(app, {ctx}) {
  app.get(
    '/shifts',
    {
      schema: {
        summary:
          'Lists the shifts that start in a range of dates, a page at a time',
        tags,
        querystring: pageQuery,
        response: {200: pageOf('shifts', SHAPES.shifts)},
      },
    },
    ({user, query}) => listPage(ctx, user, 'shifts', query),
  );

  app.post(
    '/shifts',
    {
      config,
      schema: {
        summary: 'Schedules a shift',
        tags,
        body: object(fields, {...options, draft: boolean, clientId}),
        response: {201: SHAPES.shifts},
      },
    },
    ({user, body}, reply) => {
      reply.code(201);
      return addShift(ctx, user, body);
    },
  );

  app.patch(
    '/shifts/:id',
    {
      config,
      schema: {
        summary: 'Changes a shift, or hands it to someone else',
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
