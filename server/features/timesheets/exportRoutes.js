import {
  boolean,
  date,
  id,
  idParams,
  object,
  oneOf,
  rangeQuery,
} from '../../http/schemas.js';
import {LAYOUTS} from '../../record/csvLayouts.js';
import {downloadCsv, rememberExport} from './download.js';
import {describeExport, listExports, settleChanges} from './pastExports.js';
import {outstandingIn} from './reading.js';
import {revision} from './schemas.js';

const tags = ['Export'];
const config = {access: 'runPayroll'};
const layout = {...oneOf(Object.keys(LAYOUTS)), default: 'entries'};

// A download holds a database connection, so one that stalls is cut off.
const STALL_MS = 30_000;

export default async function exportRoutes(app, {ctx}) {
  app.get(
    '/timesheets.csv',
    {
      exposeHeadRoute: false,
      schema: {
        summary: 'Gives hours as CSV: the team’s, or an employee’s own',
        description:
          'A manager’s finished download is remembered as an export, unless `remember` is false. The header `Punchwell-Revision` names the moment that the file shows.',
        tags,
        querystring: rangeQuery({layout, remember: boolean}),
      },
    },
    async ({user, query, language}, reply) => {
      const csv = await downloadCsv(ctx, user, query, language);
      const name = `punchwell-${query.layout}-${query.from}-${query.to}.csv`;
      reply.raw.setTimeout(STALL_MS);
      return reply
        .type('text/csv; charset=utf-8')
        .header('content-disposition', `attachment; filename="${name}"`)
        .header('punchwell-revision', csv.revision)
        .send(csv.body);
    },
  );

  app.get(
    '/timesheets/outstanding',
    {
      schema: {
        summary: 'Counts what is still open or waiting for review in a range',
        tags,
        querystring: rangeQuery(),
      },
    },
    ({user, query}) => outstandingIn(ctx, user, query),
  );

  app.get(
    '/exports',
    {
      config,
      schema: {
        summary: 'Lists past exports, each with its number of unpaid changes',
        tags,
      },
    },
    ({user}) => listExports(ctx, user),
  );

  app.post(
    '/exports',
    {
      config,
      schema: {
        summary:
          'Remembers a download as an export afterwards, by its `Punchwell-Revision`',
        tags,
        body: object({from: date, to: date, revision}, {userId: id}),
      },
    },
    ({user, body}, reply) => {
      reply.code(201);
      return rememberExport(ctx, user, body);
    },
  );

  app.get(
    '/exports/:id',
    {
      config,
      schema: {
        summary:
          'Gives what has changed in an export’s range since it was made',
        tags,
        params: idParams,
      },
    },
    ({user, params}) => describeExport(ctx, user, params.id),
  );

  app.post(
    '/exports/:id/settle',
    {
      config,
      schema: {
        summary:
          'Marks an export’s changes as paid, up to the `asOf` that came with them',
        tags,
        params: idParams,
        body: object({asOf: revision}),
      },
    },
    ({user, params, body}) => settleChanges(ctx, user, params.id, body),
  );
}
