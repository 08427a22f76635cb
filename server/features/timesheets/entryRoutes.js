import {LIMITS} from '@punchwell/rules/limits';
import {MEAL_CHOICES} from '@punchwell/rules/meals';
import {extended, named, pageOf, string} from '../../http/responses.js';
import {
  boolean,
  clientId,
  id,
  idParams,
  instant,
  integer,
  list,
  nullable,
  object,
  oneOf,
  pageQuery,
} from '../../http/schemas.js';
import {SHAPES} from '../../http/shapes.js';
import {acceptEntries, addEntry, editEntry} from './edits.js';
import {decideMeals} from './meals.js';
import {describeEntry, listEntries} from './reading.js';
import {breaks, reason} from './schemas.js';

const tags = ['Timesheets'];
const clockOut = nullable(instant);

const punch = named('Punch', {
  kind: oneOf([
    'clock_in',
    'break_start',
    'break_end',
    'clock_out',
    'ask_manager',
    'switch',
  ]),
  queued: boolean,
  tappedAt: instant,
  recordedAt: instant,
  arrivedAt: instant,
  outcome: string,
});

const entryWithHistory = extended('EntryWithHistory', SHAPES.entries, {
  audit: list(SHAPES.auditLog),
  punches: list(punch),
  requests: list(SHAPES.corrections),
});

export default async function entryRoutes(app, {ctx}) {
  app.get(
    '/entries',
    {
      schema: {
        summary: 'Lists the entries of a range of work dates, a page at a time',
        tags,
        querystring: pageQuery,
        response: {200: pageOf('entries', SHAPES.entries)},
      },
    },
    ({user, query}) => listEntries(ctx, user, query),
  );

  app.get(
    '/entries/:id',
    {
      schema: {
        summary: 'Gives an entry with its audit rows, punches and requests',
        tags,
        params: idParams,
        response: {200: entryWithHistory},
      },
    },
    ({user, params}) => describeEntry(ctx, user, params.id),
  );

  app.patch(
    '/entries/:id',
    {
      config: {access: 'editHours'},
      schema: {
        summary: 'Edits, closes, voids or restores an entry. Needs a reason',
        tags,
        params: idParams,
        body: object(
          {},
          {
            reason,
            clockIn: instant,
            clockOut,
            breaks,
            siteId: id,
            jobId: nullable(id),
            standing: oneOf(['counted', 'void']),
            version: nullable(integer()),
            clientId,
          },
        ),
        response: {200: SHAPES.entries},
      },
    },
    ({user, params, body}) => editEntry(ctx, user, params.id, body),
  );

  app.post(
    '/people/:id/entries',
    {
      config: {access: 'editHours'},
      schema: {
        summary: 'Adds a missed shift, open if it has no end. Needs a reason',
        tags,
        params: idParams,
        body: object(
          {siteId: id, clockIn: instant},
          {reason, clockOut, breaks, jobId: nullable(id), clientId},
        ),
        response: {201: SHAPES.entries},
      },
    },
    ({user, params, body}, reply) => {
      reply.code(201);
      return addEntry(ctx, user, params.id, body);
    },
  );

  app.put(
    '/entries/:id/meal-decision',
    {
      config: {access: 'review'},
      schema: {
        summary: 'Decides whether an entry’s missed meals earn the premium',
        description:
          '`waive` says that they were offered or waived, and null takes the decision back. Nothing else settles `meal_missed`. `version` and `meals`, the numbers in `missedMeals`, are those seen.',
        tags,
        params: idParams,
        body: object(
          {choice: nullable(oneOf(MEAL_CHOICES))},
          {
            version: integer(),
            meals: list(integer({min: 1, max: 2}), {max: 6}),
            reason,
          },
        ),
        response: {200: SHAPES.entries},
      },
    },
    ({user, params, body}) => decideMeals(ctx, user, params.id, body),
  );

  app.post(
    '/entries/accept',
    {
      config: {access: 'review'},
      schema: {
        summary:
          'Accepts entries that wait for review. `versions` are those seen, in the order of `ids`',
        description:
          'With several `ids`, or with `bulk`, it refuses them all if one has a flag that must be decided singly.',
        tags,
        body: object(
          {ids: list(id, {min: 1, ...LIMITS.acceptIds})},
          {versions: list(integer(), LIMITS.acceptIds), bulk: boolean, reason},
        ),
        response: {200: object({entries: list(SHAPES.entries)})},
      },
    },
    ({user, body}) => acceptEntries(ctx, user, body),
  );
}
