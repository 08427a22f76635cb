import {SCOPES} from '@punchwell/rules/privacy';
import {boolean, idParams, object, oneOf} from '../../http/schemas.js';
import {sendCopy} from './copy.js';
import {summarise} from './holdings.js';
import {listRegister, receiptOf, registerLineOf} from './register.js';
import {eraseDeactivated, eraseFromApp} from './requests.js';
import {scheduleRetention} from './retention.js';
import webRoutes from './web/routes.js';

const tags = ['Privacy'];
const options = {keepOrganisation: boolean};

export default async function privacyRoutes(app, {ctx}) {
  app.register(webRoutes, {ctx});
  scheduleRetention(ctx);

  app.get(
    '/me/data',
    {
      schema: {
        summary: 'Counts what is held about you',
        description:
          'Answers `{counts, consent, requests}`; the last are your deletion requests, newest first.',
        tags,
      },
    },
    ({user}) => summarise(ctx, user.id),
  );

  app.get(
    '/me/export',
    {schema: {summary: 'Everything held about you, as a JSON file', tags}},
    ({user}, reply) => sendCopy(ctx, user, reply),
  );

  app.post(
    '/deletion-requests',
    {
      schema: {
        summary: 'Erases your face data, location history or account',
        description:
          'Answers `{id, scope, status, requestedAt, completedAt, counts}`. A request that is still `pending` finishes by itself. The last manager’s account is refused while other people exist. The only person’s takes the organisation along, or is refused with `keepOrganisation`.',
        tags,
        body: object({scope: oneOf(SCOPES)}, options),
      },
    },
    async (request, reply) => {
      const made = await eraseFromApp(ctx, request, request.body);
      return reply.code(201).send(receiptOf(made));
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
      },
    },
    async request => {
      const asked = {...request.query, scope: 'account'};
      return receiptOf(await eraseFromApp(ctx, request, asked));
    },
  );

  app.get(
    '/deletion-requests',
    {
      config: {access: 'managePeople'},
      schema: {
        summary: 'The organisation’s register of deletion requests',
        description:
          'Answers `{requests}`, newest first, with nothing of what they erased.',
        tags,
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
        description: 'Answers with the request’s line in the register.',
        tags,
        params: idParams,
      },
    },
    async request =>
      registerLineOf(await eraseDeactivated(ctx, request, request.params.id)),
  );
}
