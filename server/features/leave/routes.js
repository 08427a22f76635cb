import {LEAVE_TYPES} from '@punchwell/rules/leave';
import {LIMITS} from '@punchwell/rules/limits';
import {pageOf} from '../../http/responses.js';
import {
  boolean,
  clientId,
  date,
  id,
  idParams,
  integer,
  list,
  object,
  oneOf,
  pageQuery,
  text,
} from '../../http/schemas.js';
import {SHAPES} from '../../http/shapes.js';
import {listPage} from '../../record/lists.js';
import {addLeave} from './adding.js';
import {cancelLeave, decideLeave, withdrawLeave} from './decisions.js';

const tags = ['Leave'];
const config = {access: 'review'};
const reason = text(LIMITS.reason);
const minutes = integer(LIMITS.leaveMinutes);
const hours = {minutes, days: list(object({date, minutes}), LIMITS.leaveDays)};
const days = object({leave: list(SHAPES.leave)});

export default async function leaveRoutes(app, {ctx}) {
  app.get(
    '/leave',
    {
      schema: {
        summary:
          'Lists the leave of a range of dates, a page at a time, with a row for each person and date',
        tags,
        querystring: pageQuery,
        response: {200: pageOf('leave', SHAPES.leave)},
      },
    },
    ({user, query}) => listPage(ctx, user, 'leave', query),
  );

  app.post(
    '/leave',
    {
      schema: {
        summary:
          'Asks for leave. With `userIds`, a manager or supervisor enters it for those people, approved',
        description:
          '`minutes` is for every date of the range, and `days` for single dates in its place. A date with neither takes its scheduled shifts’ minutes, so a day off gets none. `partDay` says that the person also works that day. See [Leave](leave.md).',
        tags,
        body: object(
          {type: oneOf(LEAVE_TYPES), from: date},
          {
            to: date,
            ...hours,
            partDay: boolean,
            userIds: list(id, LIMITS.leavePeople),
            note: text(LIMITS.note),
            clientId,
          },
        ),
        response: {201: days},
      },
    },
    async ({user, body}, reply) =>
      reply.code(201).send({leave: await addLeave(ctx, user, body)}),
  );

  app.patch(
    '/leave/:id',
    {
      config,
      schema: {
        summary:
          'Decides a request for leave, which the id of any of its days names',
        description:
          'An approval’s `minutes` and `days` replace those asked for. Send `bulk` when approving requests without reading each: one that needs a closer look is then refused.',
        tags,
        params: idParams,
        body: object(
          {status: oneOf(['approved', 'rejected'])},
          {...hours, reason, bulk: boolean},
        ),
        response: {200: days},
      },
    },
    async ({user, params, body}) => ({
      leave: await decideLeave(ctx, user, params, body),
    }),
  );

  app.post(
    '/leave/:id/withdraw',
    {
      schema: {
        summary: 'Withdraws the caller’s own pending request for leave',
        tags,
        params: idParams,
        response: {200: days},
      },
    },
    async ({user, params}) => ({leave: await withdrawLeave(ctx, user, params)}),
  );

  app.post(
    '/leave/:id/cancel',
    {
      config,
      schema: {
        summary:
          'Takes back the approval of one person’s leave, or of its days between `from` and `to`. Needs a reason',
        description:
          '`forEveryone` does the same for all who were given it together, and whose requests the caller decides.',
        tags,
        params: idParams,
        body: object({}, {reason, from: date, to: date, forEveryone: boolean}),
        response: {200: days},
      },
    },
    async ({user, params, body}) => {
      const target = {...body, id: params.id};
      return {leave: await cancelLeave(ctx, user, target, body.reason)};
    },
  );
}
