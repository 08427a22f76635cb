import {HOUR_MS} from '@punchwell/rules/calendar';
import {SYNCED_KINDS} from '@punchwell/rules/records';
import {string} from '../../http/responses.js';
import {
  boolean,
  date,
  id,
  list,
  object,
  oneOf,
  text,
} from '../../http/schemas.js';
import {SHAPES} from '../../http/shapes.js';
import {forgetOldRevisions, sync} from './sync.js';

const listsByKind = itemOf =>
  object({
    ...Object.fromEntries(SYNCED_KINDS.map(kind => [kind, list(itemOf(kind))])),
    sickDays: list(itemOf('leave')),
  });

const page = object(
  {
    cursor: string,
    more: boolean,
    changes: listsByKind(kind => SHAPES[kind]),
    deleted: listsByKind(() => id),
  },
  {reset: boolean, completeFrom: date, loading: oneOf(['current', 'history'])},
);

export default async function syncRoutes(app, {ctx}) {
  ctx.jobs.every('forget old revisions', HOUR_MS, () =>
    forgetOldRevisions(ctx),
  );

  app.get(
    '/sync',
    {
      schema: {
        summary: 'Gives what has changed since a cursor',
        description:
          'Pass `cursor` back as `since`, unchanged, and ask again while `more` is true. `reset: true` means that the caller must drop what it holds: the answers then start afresh, with every record dated `completeFrom` or later and every older one that is unsettled. Until all of that has come, `loading` says what is next: the `current` records (people, sites, the caller’s own, the last two days and the unsettled), and then the team’s `history`. Everyone gets what their role lets them see, and starts afresh when that changes. Draft shifts come only with `drafts=true`.',
        tags: ['Sync'],
        querystring: object({}, {since: text({max: 2000}), drafts: boolean}),
        response: {200: page},
      },
    },
    ({user, query}) => sync(ctx, user, query),
  );
}
