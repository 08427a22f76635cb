import {LIMITS} from '@punchwell/rules/limits';
import {presentOrg, presentUser} from '../../access/present.js';
import {
  boolean,
  date,
  idParams,
  integer,
  line,
  nullable,
  number,
  object,
  text,
  timeZone,
} from '../../http/schemas.js';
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

export default async function orgRoutes(app, {ctx}) {
  app.get(
    '/org',
    {schema: {summary: 'Gives the organisation and its pay rules', tags}},
    ({user}) => ctx.store.get('orgs', {id: user.orgId}).then(presentOrg),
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
      },
    },
    ({user, body}) =>
      makeChange(ctx, user, orgChange(body), body.reason).then(presentOrg),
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
      },
    },
    async ({user, params, body}) => {
      const change = personChange(params.id, body);
      return presentUser(
        await makeChange(ctx, user, change, body.reason),
        user,
      );
    },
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
      },
    },
    ({user, params, body}) =>
      previewChange(ctx, user, personChange(params.id, body)),
  );
}
