import {HOUR_MS} from '@punchwell/rules/calendar';
import {LIMITS} from '@punchwell/rules/limits';
import {CODES} from '@punchwell/rules/payCodes';
import {
  boolean,
  date,
  integer,
  line,
  list,
  object,
  oneOf,
  text,
} from '../../http/schemas.js';
import {SHAPES} from '../../http/shapes.js';
import {removeAbandonedDrafts} from '../../record/closings.js';
import {
  completeOpeningBalances,
  previewOpeningBalance,
} from '../../record/openingBalance.js';
import {listPeriods} from '../../record/periods.js';
import {closePeriod, reopenPeriod} from './closing.js';
import {confirmHours} from './confirming.js';
import {describePeriod, summaryOf} from './reading.js';
import {listedPeriod, openingBalance, period} from './schemas.js';

const tags = ['Payroll'];
const config = {access: 'runPayroll'};
const params = object({from: date});
const version = line({max: 100});

const LONGEST_PERIOD_DAYS = 31;
const figures = list(object({date, code: oneOf(CODES), minutes: integer()}), {
  max: LONGEST_PERIOD_DAYS * CODES.length,
});

export default async function periodRoutes(app, {ctx}) {
  ctx.jobs.every('remove draft closings', HOUR_MS, () =>
    removeAbandonedDrafts(ctx),
  );
  ctx.jobs.every('complete opening balances', HOUR_MS, () =>
    completeOpeningBalances(ctx),
  );

  /** A handler that answers with the period, after doing `change` to it. */
  const withPeriod =
    change =>
    ({user, params: {from}, body}) =>
      ctx.queues.reports(user.id, async () => {
        await change?.(ctx, user, from, body);
        return describePeriod(ctx, user.orgId, from);
      });

  app.get(
    '/pay-periods',
    {
      config,
      schema: {
        summary: 'Lists the pay periods so far, oldest first',
        description:
          'There are none until `PATCH /org` has set `payEvery` and `payFrom`. After that, at least one is open.',
        tags,
        response: {200: object({periods: list(listedPeriod)})},
      },
    },
    ({user}) =>
      ctx.store.snapshot(async db => {
        const org = await db.get('orgs', {id: user.orgId});
        const periods = await listPeriods(db, org, ctx.clock.now());
        return {periods: periods.map(summaryOf)};
      }),
  );

  app.get(
    '/pay-periods/opening',
    {
      config,
      schema: {
        summary: 'Gives the hours on each side of a possible `payFrom`',
        description:
          'Those before it would count as `paid`, except for changes made since they were paid, which are `carried` into the first period.',
        tags,
        querystring: object({payFrom: date}),
        response: {200: openingBalance},
      },
    },
    ({user, query}) =>
      ctx.queues.reports(user.id, () =>
        previewOpeningBalance(ctx, user.orgId, query.payFrom),
      ),
  );

  app.get(
    '/pay-periods/:from',
    {
      config,
      schema: {
        summary: 'Gives what a period pays, and what is still doubtful',
        description:
          'A total’s `minutes` include its `adjustmentMin`. `difference` is what the period has more than its last superseded closing.',
        tags,
        params,
        response: {200: period},
      },
    },
    withPeriod(),
  );

  app.post(
    '/pay-periods/:from/close',
    {
      config,
      schema: {
        summary: 'Closes a period, with the figures that came with `version`',
        description:
          'A period with `warnings` needs `despiteWarnings`. Sending the same request again is harmless.',
        tags,
        params,
        body: object({version}, {despiteWarnings: boolean}),
        response: {200: period},
      },
    },
    withPeriod(closePeriod),
  );

  app.post(
    '/pay-periods/:from/reopen',
    {
      config,
      schema: {
        summary: 'Reopens the period that was closed last',
        description:
          'By sending this you state that payroll hasn’t run for it. With a `version`, it is refused if the period has been closed again since.',
        tags,
        params,
        body: object({reason: text(LIMITS.reason)}, {version}),
        response: {200: period},
      },
    },
    withPeriod(reopenPeriod),
  );

  app.post(
    '/pay-periods/:from/confirm',
    {
      schema: {
        summary:
          'Confirms your own hours in a period that has ended or, with a `note`, says what is wrong',
        description:
          '`figures` are the minutes that you saw for each date and code. It is refused if the record now says otherwise.',
        tags,
        params,
        body: object({figures}, {note: text(LIMITS.note)}),
        response: {200: SHAPES.confirmations},
      },
    },
    ({user, params: {from}, body}) => confirmHours(ctx, user, from, body),
  );
}
