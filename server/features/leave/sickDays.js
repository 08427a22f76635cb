import {LIMITS} from '@punchwell/rules/limits';
import {Refusal} from '@punchwell/rules/refusal';
import {find, visibleTo} from '../../access/scope.js';
import {pageOf} from '../../http/responses.js';
import {
  boolean,
  clientId,
  date,
  idParams,
  object,
  oneOf,
  pageQuery,
  text,
} from '../../http/schemas.js';
import {SHAPES} from '../../http/shapes.js';
import {SICK_DAYS} from '../../record/leave.js';
import {listPage} from '../../record/lists.js';
import {addLeave} from './adding.js';
import {cancelLeave, decideLeave, withdrawLeave} from './decisions.js';

// The API's "sick days" are a view of leave: its whole days of the type `sick`, one at a time.

const REFUSED_AS = {
  leave_overlap: ['sick_day_exists', {field: 'date'}],
  leave_worked: ['sick_day_worked', {field: 'date'}],
  date_too_far: ['date_too_far', {field: 'date'}],
  leave_not_approved: ['sick_day_not_approved'],
};

const tags = ['Leave'];
const config = {access: 'review'};
const reason = text(LIMITS.reason);
const aboutOne = {tags, params: idParams, response: {200: SHAPES.leave}};

async function asSickDay(saving) {
  try {
    return (await saving)[0];
  } catch (error) {
    const refusal = REFUSED_AS[error.code];
    throw refusal ? new Refusal(...refusal) : error;
  }
}

export default async function sickDayRoutes(app, {ctx}) {
  async function change(work, {user, params}, answer) {
    const where = {id: params.id, ...SICK_DAYS, ...visibleTo(user, 'leave')};
    const day = await find(ctx.store, 'leave', where);
    const target = {id: day.id, from: day.date, to: day.date};
    return asSickDay(work(ctx, user, target, answer));
  }

  app.get(
    '/sick-days',
    {
      schema: {
        summary:
          'Lists the whole days of sick leave in a range of dates, a page at a time',
        tags,
        querystring: pageQuery,
        response: {200: pageOf('sickDays', SHAPES.leave)},
      },
    },
    async ({user, query}) => {
      const page = await listPage(ctx, user, 'leave', query, SICK_DAYS);
      return {sickDays: page.leave, next: page.next};
    },
  );

  app.post(
    '/sick-days',
    {
      schema: {
        summary:
          'Asks for one whole day of sick leave, with its scheduled hours',
        tags,
        body: object({date}, {note: text(LIMITS.note), clientId}),
        response: {201: SHAPES.leave},
      },
    },
    ({user, body: {date: from, ...rest}}, reply) => {
      reply.code(201);
      return asSickDay(addLeave(ctx, user, {type: 'sick', from, ...rest}));
    },
  );

  app.patch(
    '/sick-days/:id',
    {
      config,
      schema: {
        summary: 'Decides one sick day',
        ...aboutOne,
        body: object(
          {status: oneOf(['approved', 'rejected'])},
          {reason, bulk: boolean},
        ),
      },
    },
    request => change(decideLeave, request, request.body),
  );

  app.post(
    '/sick-days/:id/withdraw',
    {
      schema: {
        summary: 'Withdraws the caller’s own pending sick day',
        ...aboutOne,
      },
    },
    request => change(withdrawLeave, request),
  );

  app.post(
    '/sick-days/:id/cancel',
    {
      config,
      schema: {
        summary: 'Takes back the approval of one sick day. Needs a reason',
        ...aboutOne,
        body: object({}, {reason}),
      },
    },
    request => change(cancelLeave, request, request.body.reason),
  );
}
