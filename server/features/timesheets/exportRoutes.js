import {extended, media, named, whole} from '../../http/responses.js';
import {
  boolean,
  date,
  id,
  idParams,
  instant,
  list,
  nullable,
  object,
  oneOf,
  rangeQuery,
} from '../../http/schemas.js';
import {SHAPES} from '../../http/shapes.js';
import {LAYOUTS} from '../../record/csvLayouts.js';
import {rememberExport, sendCsv} from './download.js';
import {describeExport, listExports, settleChanges} from './pastExports.js';
import {outstandingIn} from './reading.js';
import {revision} from './schemas.js';

const tags = ['Export'];
const config = {access: 'runPayroll'};
const layout = {...oneOf(Object.keys(LAYOUTS)), default: 'entries'};

const outstanding = object({
  entries: whole,
  open: whole,
  flagged: whole,
  held: whole,
  corrections: whole,
  leave: whole,
});

const listedExport = extended('ListedExport', SHAPES.exports, {
  replacedBy: nullable(id),
  unpaid: whole,
});

const payChange = named('PayChange', {
  userId: id,
  workDate: date,
  entryIds: list(id),
  workedMin: whole,
  regularMin: whole,
  overtimeMin: whole,
  sickDays: whole,
  changedAt: instant,
  settledAt: nullable(instant),
  settledBy: nullable(id),
  alsoIn: nullable(id),
});

const exportWithChanges = extended('ExportWithChanges', SHAPES.exports, {
  replacedBy: nullable(id),
  asOf: whole,
  changes: list(payChange),
});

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

  app.get(
    '/exports',
    {
      config,
      schema: {
        summary: 'Lists past exports, each with its number of unpaid changes',
        tags,
        response: {200: object({exports: list(listedExport)})},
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
        response: {201: SHAPES.exports},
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
        response: {200: exportWithChanges},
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
        response: {200: exportWithChanges},
      },
    },
    ({user, params, body}) => settleChanges(ctx, user, params.id, body),
  );
}
