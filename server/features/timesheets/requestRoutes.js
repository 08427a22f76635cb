import {LIMITS} from '@punchwell/rules/limits';
import {pageOf} from '../../http/responses.js';
import {
  boolean,
  clientId,
  id,
  idParams,
  instant,
  integer,
  line,
  nullable,
  object,
  oneOf,
  pageQuery,
} from '../../http/schemas.js';
import {SHAPES} from '../../http/shapes.js';
import {sourceOf} from '../../http/source.js';
import {listPage} from '../../record/lists.js';
import {receipted, withReceipt} from '../../record/receipts.js';
import {decideCorrection} from './approvals.js';
import {askForCorrection} from './corrections.js';
import {withdrawCorrection} from './requests.js';
import {breaks, note, reason, revision, tries} from './schemas.js';

const tags = ['Requests'];
const config = {access: 'review'};
const status = oneOf(['approved', 'rejected']);

const ABOUT_BULK =
  'Send `bulk` when approving requests without reading each: one that needs a closer look is then refused.';

export default async function requestRoutes(app, {ctx}) {
  app.get(
    '/corrections',
    {
      schema: {
        summary:
          'Lists the correction requests of a range of dates, a page at a time',
        tags,
        querystring: pageQuery,
        response: {200: pageOf('corrections', SHAPES.corrections)},
      },
    },
    ({user, query}) => listPage(ctx, user, 'corrections', query),
  );

  app.post(
    '/corrections/:id/withdraw',
    {
      schema: {
        summary: 'Withdraws the caller’s own pending correction request',
        tags,
        params: idParams,
        response: {200: SHAPES.corrections},
      },
    },
    ({user, params}) => withdrawCorrection(ctx, user, params.id),
  );

  const asked = receipted(SHAPES.corrections);

  app.post(
    '/corrections',
    {
      config: {allowDeactivated: true},
      schema: {
        summary:
          'Asks for a change to an entry, a missed shift or, with no end, a missed clock-in. Needs a note unless queued',
        description:
          'A missed clock-in starts a [provisional shift](hours.md#provisional-shifts), whose entry is the answer’s `entryId`. `tries` are the refused clock-ins that led to it and, if `queued`, `at` is when it was asked for.',
        tags,
        body: object(
          {},
          {
            note,
            entryId: nullable(id),
            siteId: nullable(id),
            proposedIn: nullable(instant),
            proposedOut: nullable(instant),
            proposedBreaks: nullable(breaks),
            clientId,
            queued: boolean,
            at: instant,
            sentAt: instant,
            refusal: nullable(line(LIMITS.name)),
            tries,
            withReceipt: boolean,
          },
        ),
        response: {200: asked, 201: asked},
      },
    },
    async (request, reply) => {
      const {user, body, arrivedAt} = request;
      const {correction, isRepeat} = await askForCorrection(
        ctx,
        user,
        {...body, source: sourceOf(request)},
        arrivedAt,
      );
      const answer = await withReceipt(ctx, user, body, correction);
      return reply.code(isRepeat ? 200 : 201).send(answer);
    },
  );

  app.patch(
    '/corrections/:id',
    {
      config,
      schema: {
        summary:
          'Decides a correction request. `clockOut` ends a missed clock-in as a shift of its own',
        description: `${ABOUT_BULK} \`revision\` is the request’s and \`version\` its entry’s, as you saw them. Approving needs \`version\` if the entry was voided after the request was sent.`,
        tags,
        params: idParams,
        body: object(
          {status},
          {
            reason,
            revision,
            version: integer(),
            bulk: boolean,
            clockOut: instant,
            siteId: id,
          },
        ),
        response: {200: SHAPES.corrections},
      },
    },
    ({user, params, body}) => decideCorrection(ctx, user, params.id, body),
  );
}
