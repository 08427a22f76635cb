import {LANGUAGES} from '@punchwell/rules/limits';
import {DATA_KINDS, SCOPES} from '@punchwell/rules/privacy';
import {toRefusal} from '../../../http/refusals.js';
import {code, email, object, oneOf, text} from '../../../http/schemas.js';
import {renderPage} from './pages/render.js';
import {FONT_FILES} from './pages/styles.js';
import {refusalText} from '../../../translations/index.js';
import {sendCopy} from '../copy.js';
import {choices, confirmation, receipt} from './steps.js';
import {accountsOf, invite, issueTicket, visitorOf} from './visits.js';

const START = '/delete-my-data';
const ticket = text({min: 1, max: 2000});
const scope = oneOf(SCOPES);

const route = (summary, schema) => ({
  config: {access: 'public'},
  schema: {summary, tags: ['Web pages'], ...schema},
});

const form = (summary, fields) => route(summary, {body: object(fields)});

const languageOf = ({query, language}) =>
  LANGUAGES.includes(query.lang) ? query.lang : language;

const show = (reply, page, values) =>
  reply
    .type('text/html; charset=utf-8')
    .send(renderPage(page, languageOf(reply.request), values));

/** Shows a refusal on the page where the visitor can do something about it. */
function showRefusal(error, request, reply) {
  const refusal = toRefusal(error, request.log);
  const problem = refusalText(refusal, languageOf(request));
  const typed = request.body ?? {};
  reply.code(refusal.status);
  if (typed.ticket && refusal.code !== 'visit_expired') {
    return show(reply, 'refused', {problem, ticket: typed.ticket});
  }
  // A mail that seemed to fail may still arrive.
  const mayHaveCode =
    typed.code !== undefined || refusal.code === 'mail_failed';
  return show(reply, mayHaveCode ? 'code' : 'address', {
    problem,
    email: typed.email,
    isLong:
      refusal.code === 'long_code_needed' || /[a-z]{4}/i.test(typed.code ?? ''),
  });
}

async function deleteMyDataRoutes(app, {ctx}) {
  app.setErrorHandler(showRefusal);

  const step = (page, read) => async (request, reply) =>
    show(reply, page, await read(ctx, request.body, languageOf(request)));

  app.get(
    START,
    route('Download or erase your data without the app'),
    (request, reply) => show(reply, 'address'),
  );

  app.get(
    `${START}/:step`,
    route('Leads from a bookmarked step back to the first'),
    (request, reply) => reply.redirect(`${START}?lang=${languageOf(request)}`),
  );

  app.post(
    `${START}/code`,
    form('Mails a code that proves an address and can’t sign in', {email}),
    async (request, reply) => {
      await invite(ctx, request.body.email, languageOf(request));
      return show(reply, 'code', request.body);
    },
  );

  app.post(
    `${START}/verify`,
    form('Takes that code and shows the choices', {email, code}),
    async (request, reply) => {
      const visit = {ticket: await issueTicket(ctx, request.body, request.ip)};
      const accounts = await accountsOf(ctx, visit.ticket);
      if (accounts.length > 1) return show(reply, 'employers', {accounts});
      const language = languageOf(request);
      return show(reply, 'choices', await choices(ctx, visit, language));
    },
  );

  app.post(
    `${START}/choices`,
    form('Shows the choices again', {ticket}),
    step('choices', choices),
  );

  app.post(
    `${START}/download`,
    form('Gives the visitor’s data as a JSON file', {ticket}),
    async ({body}, reply) =>
      sendCopy(ctx, await visitorOf(ctx, body.ticket), reply),
  );

  app.post(
    `${START}/confirm`,
    form('Says what an erasure would do', {ticket, scope}),
    step('confirmation', confirmation),
  );

  app.post(
    `${START}/erase`,
    form('Erases, and shows the receipt', {ticket, scope}),
    step('receipt', receipt),
  );
}

export default async function webRoutes(app, {ctx}) {
  app.register(deleteMyDataRoutes, {ctx});

  app.get('/privacy', route('The privacy notice'), (request, reply) =>
    show(reply, 'notice', {kinds: Object.keys(DATA_KINDS), scopes: SCOPES}),
  );

  app.get(
    '/fonts/:name',
    route('A font of these pages', {params: object({name: oneOf(FONT_FILES)})}),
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
