import {MINUTE_MS} from '@punchwell/rules/calendar';
import {LIMITS} from '@punchwell/rules/limits';
import {PAY_SCHEDULES} from '@punchwell/rules/payPeriods';
import {RULE_SET_NAMES} from '@punchwell/rules/ruleSets';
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
  oneOf,
  text,
  timeOfDay,
  timeZone,
} from '../../http/schemas.js';
import {SHAPES} from '../../http/shapes.js';
import {HOURS} from '../../http/shapes/hours.js';
import {OWN_RULES} from '../../http/shapes/team.js';
import {resumeRestating} from '../../record/restatements.js';
import {makeChange, previewChange} from './payRules.js';
import {changeSchedule, planSchedule} from './paySchedule.js';
import {orgChange, personChange} from './plans.js';

const tags = ['Organisation'];
const config = {access: 'manageRules'};
const backdating = {fromWeek: nullable(date), reason: text(LIMITS.reason)};

const orgBody = object(
  {},
  {
    name: line(LIMITS.name),
    headTurn: boolean,
    browserClockIn: boolean,
    timeZone,
    ruleSet: oneOf(RULE_SET_NAMES),
    weekStartDay: integer({max: 6}),
    dayStartsAt: timeOfDay,
    fortnightFrom: nullable(date),
    overtimeDailyHours: number(LIMITS.overtimeDailyHours),
    overtimeWeeklyHours: number(LIMITS.overtimeWeeklyHours),
    doubleDailyHours: nullable(number(LIMITS.doubleDailyHours)),
    paidBreakMaxMin: integer(LIMITS.paidBreakMaxMin),
    payEvery: oneOf(PAY_SCHEDULES),
    payFrom: date,
    scheduleFrom: nullable(date),
    ...backdating,
  },
);

const PERSON_CHANGES = {
  rules: {
    what: 'a person’s own rule set, their meal waiver, or whether they earn overtime',
    body: object({}, {...OWN_RULES, ...backdating}),
  },
  hourly: {
    what: 'whether a person earns overtime',
    body: object({hourly: boolean}, backdating),
  },
};

const preview = named(
  'RuleChangePreview',
  {
    from: nullable(date),
    people: list(
      object({
        userId: id,
        entries: whole,
        hours: HOURS,
        workedMin: whole,
        overtimeMin: whole,
      }),
    ),
  },
  {mealDays: whole},
);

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
        description:
          '`weekStartDay` is 0 for Sunday and 1 for Monday. Only the rules that are named move. The first request to name a `ruleSet` confirms the rules: it needs no reason, and applies to all hours so far or, in an organisation from version 1.0, to those from `payFrom`. That is the first pay period’s first day: earlier hours count as paid, and it is fixed once a period is closed. A new `payEvery` starts after the last closed day, and `scheduleFrom` is any day on which it starts a period.',
        tags,
        body: orgBody,
        response: {200: SHAPES.orgs},
      },
    },
    async ({user, body}) => {
      // A bad schedule is refused before any rule is saved, and a good one is saved after them, so
      // that the opening balance has the figures that they give.
      const org = await ctx.store.get('orgs', {id: user.orgId});
      planSchedule(org, body, ctx.clock.now());
      await makeChange(ctx, user, orgChange(body), body.reason);
      return changeSchedule(ctx, user, body);
    },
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

  for (const [name, {what, body}] of Object.entries(PERSON_CHANGES)) {
    const input = {tags, params: idParams, body};
    const changeOf = request =>
      personChange(request.user, request.params.id, request.body);

    app.put(
      `/people/:id/${name}`,
      {
        config,
        schema: {
          summary: `Changes ${what}, from next week or, with a reason, from an earlier one`,
          ...input,
          response: {200: SHAPES.users},
        },
      },
      request =>
        makeChange(ctx, request.user, changeOf(request), request.body.reason),
    );

    app.post(
      `/people/:id/${name}/preview`,
      {
        config,
        schema: {
          summary: `Tells what would move with a change to ${what}`,
          ...input,
          response: {200: preview},
        },
      },
      request => previewChange(ctx, request.user, changeOf(request)),
    );
  }
}
