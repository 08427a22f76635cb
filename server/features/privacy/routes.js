import {SCOPES} from '@punchwell/rules/privacy';
import {mapOf, media, named, string, whole} from '../../http/responses.js';
import {
  boolean,
  idParams,
  instant,
  list,
  nullable,
  object,
  oneOf,
} from '../../http/schemas.js';
import {DELETION_RECEIPT, SHAPES} from '../../http/shapes.js';
import {sendCopy} from './copy.js';
import {issueDataCode} from './dataCodes.js';
import {summarise} from './holdings.js';
import {listRegister} from './register.js';
import {eraseDeactivated, eraseFromApp} from './requests.js';
import {scheduleRetention} from './retention.js';
import webRoutes from './web/routes.js';

const tags = ['Privacy'];
const options = {keepOrganisation: boolean};

const dataCode = named('DataCode', {
  code: string,
  expiresAt: instant,
  url: string,
});
const NEW_RECEIPT = {
  ...DELETION_RECEIPT,
  title: 'NewReceipt',
  properties: {...DELETION_RECEIPT.properties, dataCode},
};

export default async function privacyRoutes(app, {ctx}) {
  app.register(webRoutes, {ctx});
  scheduleRetention(ctx);

  app.get(
    '/me/data',
    {
      schema: {
        summary: 'Counts what is held about you',
        description: '`requests` are your deletion requests, newest first.',
        tags,
        response: {
          200: object({
            counts: mapOf(whole),
            consent: nullable(object({version: whole, at: instant})),
            requests: list(DELETION_RECEIPT),
          }),
        },
      },
    },
    ({user}) => summarise(ctx, user.id),
  );

  app.get(
    '/me/export',
    {
      schema: {
        summary: 'Everything held about you, as a JSON file',
        tags,
        response: {200: media('application/json')},
      },
    },
    ({user}, reply) => sendCopy(ctx, user, reply),
  );

  app.post(
    '/me/data-code',
    {
      schema: {
        summary: 'Gives someone with no email a code for the web page',
        description:
          'For 7 days it opens their copy and their receipts at `url`, on any device.',
        tags,
        response: {201: dataCode},
      },
    },
    async ({user}, reply) =>
      reply.code(201).send(await issueDataCode(ctx, user)),
  );

  app.post(
    '/deletion-requests',
    {
      schema: {
        summary: 'Erases your face data, location history or account',
        description:
          'A request that is still `pending` finishes by itself. The last manager’s account is refused while other people exist. The only person’s takes the organisation along, or is refused with `keepOrganisation`.',
        tags,
        body: object({scope: oneOf(SCOPES)}, options),
        response: {201: NEW_RECEIPT},
      },
    },
    async (request, reply) => {
      const made = await eraseFromApp(ctx, request, request.body);
      return reply.code(201).send(made);
    },
  );

  app.delete(
    '/me',
    {
      schema: {
        summary: 'Deletes your account',
        description: 'The same as a deletion request with scope `account`.',
        tags,
        querystring: object({}, options),
        response: {200: NEW_RECEIPT},
      },
    },
    async request => {
      const asked = {...request.query, scope: 'account'};
      return eraseFromApp(ctx, request, asked);
    },
  );

  app.get(
    '/deletion-requests',
    {
      config: {access: 'managePeople'},
      schema: {
        summary: 'The organisation’s register of deletion requests',
        description: 'Newest first, with nothing of what they erased.',
        tags,
        response: {200: object({requests: list(SHAPES.deletionRequests)})},
      },
    },
    async ({user}) => ({requests: await listRegister(ctx.store, user.orgId)}),
  );

  app.delete(
    '/people/:id',
    {
      config: {access: 'managePeople'},
      schema: {
        summary: 'Deletes a deactivated person’s account for them',
        tags,
        params: idParams,
        response: {200: SHAPES.deletionRequests},
      },
    },
    request => eraseDeactivated(ctx, request, request.params.id),
  );
}
