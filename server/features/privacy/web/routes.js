import {DATA_KINDS, SCOPES} from '@punchwell/rules/privacy';
import {media, nothing} from '../../../http/responses.js';
import {
  code,
  dataCode,
  email,
  object,
  oneOf,
  text,
} from '../../../http/schemas.js';
import {hasAnyKiosk} from '../../../kiosks/inUse.js';
import {languageOf} from '../../../pages/compile.js';
import {FONT_FILES} from '../../../pages/styles.js';
import {sendCopy} from '../copy.js';
import {START, leadTo, showRefusal, showStart, showStep} from './navigation.js';
import {sendPage} from './pages/render.js';
import {erase} from './steps.js';
import {
  accountsOf,
  endVisit,
  invite,
  issueTicket,
  ticketForDataCode,
  visitorOf,
} from './visits.js';

const ticket = text({min: 1, max: 2000});
const scope = oneOf(SCOPES);

const route = (summary, schema) => ({
  config: {access: 'public'},
  schema: {
    summary,
    tags: ['Web pages'],
    response: {200: media('text/html'), 303: nothing},
    ...schema,
  },
});

const form = (summary, fields, schema) =>
  route(summary, {
    consumes: ['application/x-www-form-urlencoded'],
    body: object(fields),
    ...schema,
  });

async function deleteMyDataRoutes(app, {ctx}) {
  app.setErrorHandler((...args) => showRefusal(ctx, ...args));

  app.get(
    START,
    route('Download or erase your data without the app'),
    (request, reply) => showStart(ctx, request, reply),
  );

  app.get(
    `${START}/:step`,
    route('Shows a later page of a visit, or leads back to the first'),
    (request, reply) => showStep(ctx, request, reply),
  );

  app.post(
    `${START}/code`,
    form('Mails a code that proves an address and can’t sign in', {email}),
    async (request, reply) => {
      await invite(ctx, request.body.email, languageOf(request));
      return leadTo(ctx, reply, {page: 'code', email: request.body.email});
    },
  );

  app.post(
    `${START}/verify`,
    form('Takes that code and shows the choices', {email, code}),
    async ({body, ip}, reply) => {
      const issued = await issueTicket(ctx, body, ip);
      const {length} = await accountsOf(ctx, issued);
      const page = length > 1 ? 'employers' : 'choices';
      return leadTo(ctx, reply, {page, ticket: issued});
    },
  );

  app.post(
    `${START}/kiosk`,
    form('Takes the code from a kiosk and shows the choices', {dataCode}),
    async ({body}, reply) => {
      const issued = await ticketForDataCode(ctx, body.dataCode);
      return leadTo(ctx, reply, {page: 'choices', ticket: issued});
    },
  );

  app.post(
    `${START}/choices`,
    form('Shows the choices again', {ticket}),
    ({body}, reply) =>
      leadTo(ctx, reply, {page: 'choices', ticket: body.ticket}),
  );

  app.post(
    `${START}/download`,
    form(
      'Gives the visitor’s data as a JSON file',
      {ticket},
      {response: {200: media('application/json')}},
    ),
    async ({body}, reply) =>
      sendCopy(ctx, await visitorOf(ctx, body.ticket), reply),
  );

  app.post(
    `${START}/confirm`,
    form('Says what an erasure would do', {ticket, scope}),
    ({body}, reply) =>
      leadTo(ctx, reply, {
        page: 'confirmation',
        ticket: body.ticket,
        scope: body.scope,
      }),
  );

  app.post(
    `${START}/erase`,
    form('Erases, and shows the receipt', {ticket, scope}),
    async (request, reply) => {
      const {body} = request;
      await erase(ctx, body, languageOf(request));
      return leadTo(ctx, reply, {
        page: 'receipt',
        ticket: body.ticket,
        scope: body.scope,
      });
    },
  );

  app.post(
    `${START}/finish`,
    form('Ends the visit in this browser, and cancels its code', {ticket}),
    async ({body}, reply) => {
      await endVisit(ctx, body.ticket);
      return leadTo(ctx, reply, {page: 'address'});
    },
  );
}

export default async function webRoutes(app, {ctx}) {
  app.register(deleteMyDataRoutes, {ctx});

  app.get('/privacy', route('The privacy notice'), async (request, reply) =>
    sendPage(reply, {
      page: 'notice',
      context: (await hasAnyKiosk(ctx)) ? 'kiosk' : undefined,
      kinds: Object.keys(DATA_KINDS),
      scopes: SCOPES,
    }),
  );

  app.get(
    '/fonts/:name',
    route('A font of these pages', {
      params: object({name: oneOf(FONT_FILES)}),
      response: {200: media('font/ttf')},
    }),
    async ({params}, reply) => {
      const font = await ctx.fonts.read(params.name);
      if (!font) return reply.callNotFound();
      return reply
        .type('font/ttf')
        .header('cache-control', 'public, max-age=2592000')
        .send(font);
    },
  );
}
