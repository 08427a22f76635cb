import {media, whole} from '../../http/responses.js';
import {object, oneOf, rangeQuery} from '../../http/schemas.js';
import {LAYOUT_NAMES} from '../../record/timesheetCsv.js';
import {sendCsv} from './download.js';
import {outstandingIn} from './reading.js';

const tags = ['Export'];
const layout = {...oneOf(LAYOUT_NAMES), default: 'entries'};

const outstanding = object({
  entries: whole,
  open: whole,
  flagged: whole,
  held: whole,
  corrections: whole,
  leave: whole,
  sickDays: whole,
});

export default async function exportRoutes(app, {ctx}) {
  app.get(
    '/timesheets.csv',
    {
      exposeHeadRoute: false,
      schema: {
        summary: 'Gives hours as CSV: the team’s, or an employee’s own',
        description:
          '`audit` has every original punch and every change. It is a plain read, and marks nothing as paid. The header `Punchwell-Revision` names the moment that the file shows.',
        tags,
        querystring: rangeQuery({layout}),
        response: {200: media('text/csv')},
      },
    },
    (request, reply) => sendCsv(ctx, request, reply),
  );

  app.get(
    '/timesheets/outstanding',
    {
      schema: {
        summary: 'Counts what is still open or waiting for review in a range',
        tags,
        querystring: rangeQuery(),
        response: {200: outstanding},
      },
    },
    ({user, query}) => outstandingIn(ctx, user, query),
  );
}
