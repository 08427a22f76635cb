import {HOUR_MS} from '@punchwell/rules/calendar';
import {object, text} from '../../http/schemas.js';
import {forgetOldRevisions, sync} from './sync.js';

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
          'Answers `{cursor, more, changes, deleted}`. `changes` and `deleted` each hold a list for a kind of record, such as `entries`. Pass `cursor` back as `since`, unchanged, and ask again while `more` is true. `reset: true` means that the caller must drop what it holds: the answers then start afresh, with every record dated `completeFrom` or later and every older one that is unsettled. An employee gets their own records, and a manager the whole team’s.',
        tags: ['Sync'],
        querystring: object({}, {since: text({max: 200})}),
      },
    },
    ({user, query}) => sync(ctx, user, query.since),
  );
}
