import {MINUTE_MS} from '@punchwell/rules/calendar';
import {LIMITS} from '@punchwell/rules/limits';
import {named, whole} from '../../http/responses.js';
import {
  boolean,
  date,
  id,
  idParams,
  integer,
  line,
  list,
  nullable,
  number,
  object,
  text,
  timeZone,
} from '../../http/schemas.js';
import {SHAPES} from '../../http/shapes.js';
import {resumeRestating} from '../../record/restatements.js';
import {
  makeChange,
  orgChange,
  personChange,
  previewChange,
} from './payRules.js';

const tags = ['Organisation'];
const config = {access: 'manageRules'};
const backdating = {fromWeek: nullable(date), reason: text(LIMITS.reason)};

const orgBody = object(
  {},
  {
    name: line(LIMITS.name),
    timeZone,
    weekStartDay: integer({max: 6}),
    overtimeDailyHours: number(LIMITS.overtimeDailyHours),
    overtimeWeeklyHours: number(LIMITS.overtimeWeeklyHours),
    paidBreakMaxMin: integer(LIMITS.paidBreakMaxMin),
    ...backdating,
  },
);

const hourlyInput = {
  params: idParams,
  body: object({hourly: boolean}, backdating),
};

const preview = named('RuleChangePreview', {
  from: nullable(date),
  people: list(
    object({userId: id, entries: whole, workedMin: whole, overtimeMin: whole}),
  ),
});

export default async function orgRoutes(app, {ctx}) {
  ctx.jobs.atStart('finish restating', () => resumeRestating(ctx));
  ctx.jobs.every('resume restating', MINUTE_MS, () => resumeRestating(ctx));

  app.get(
    '/org',
    {
      schema: {
        summary: 'Gives the organisation and its pay rules',
        tags,
        response: {200: SHAPES.orgs},
      },
    },
    ({user}) => ctx.store.get('orgs', {id: user.orgId}),
  );

  app.patch(
    '/org',
    {
      config,
      schema: {
        summary:
          'Changes the name, and the pay rules from next week or, with a reason, from an earlier one',
        description: '`weekStartDay` is 0 for Sunday and 1 for Monday.',
        tags,
        body: orgBody,
        response: {200: SHAPES.orgs},
      },
    },
    ({user, body}) => makeChange(ctx, user, orgChange(body), body.reason),
  );

  app.post(
    '/org/preview',
    {
      config,
      schema: {
        summary:
          'Tells when a change of pay rules would start, and whose hours it would move',
        tags,
        body: orgBody,
        response: {200: preview},
      },
    },
    ({user, body}) => previewChange(ctx, user, orgChange(body)),
  );

  app.put(
    '/people/:id/hourly',
    {
      config,
      schema: {
        summary:
          'Changes whether a person earns overtime, from next week or, with a reason, from an earlier one',
        tags,
        ...hourlyInput,
        response: {200: SHAPES.users},
      },
    },
    ({user, params, body}) =>
      makeChange(ctx, user, personChange(user, params.id, body), body.reason),
  );

  app.post(
    '/people/:id/hourly/preview',
    {
      config,
      schema: {
        summary:
          'Tells what a change to whether a person earns overtime would move',
        tags,
        ...hourlyInput,
        response: {200: preview},
      },
    },
    ({user, params, body}) =>
      previewChange(ctx, user, personChange(user, params.id, body)),
  );
}
