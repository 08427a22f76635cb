import {MINUTE_MS, addMs} from '@punchwell/rules/calendar';
import {Refusal} from '@punchwell/rules/refusal';
import {parse, serialize} from 'cookie';
import {toRefusal} from '../../../http/refusals.js';
import {refusalText, translator} from '../../../translations/index.js';
import {languageOf} from '../../../pages/compile.js';
import {sendPage} from './pages/render.js';
import {readPage} from './steps.js';
import {VISIT_MIN} from './visits.js';

// A browser can't go back to a page that answered a form, or reload it, without sending the form
// again. So one that keeps cookies is redirected to each page, and a cookie holds what that page
// needs. Any other visitor gets the page as the form's answer. Forms carry their own ticket either
// way, so the cookie alone changes nothing.

export const START = '/delete-my-data';

const COOKIE = {path: START, httpOnly: true, sameSite: 'lax'};
const PENDING_REFRESH_S = 15;
// What is handed back of a refused form must fit in the cookie.
const MOST_TYPED = {email: 300, ticket: 1000};

const cookieOf = ({headers}) => parse(headers.cookie ?? '').visit;

function remember(ctx, reply, visit) {
  const keptUntil = addMs(ctx.clock.now(), VISIT_MIN * MINUTE_MS);
  const sealed = ctx.cipher.seal({visit, keptUntil});
  const secure = reply.request.protocol === 'https';
  reply.header('set-cookie', serialize('visit', sealed, {...COOKIE, secure}));
}

function recall(ctx, request) {
  const {visit, keptUntil} = ctx.cipher.unseal(cookieOf(request)) ?? {};
  return keptUntil > ctx.clock.now() ? visit : {};
}

function redirect(reply, page, query) {
  const path = page === 'address' ? START : `${START}/${page}`;
  const search = new URLSearchParams({
    lang: languageOf(reply.request),
    ...query,
  });
  return reply.redirect(`${path}?${search}`, 303);
}

/** Answers a form with the page that it leads to. `visit` may hold `email`, `ticket` and a `problem`. */
export async function leadTo(ctx, reply, {page, scope, ...visit}) {
  const {request} = reply;
  if (cookieOf(request)) {
    remember(ctx, reply, visit);
    return redirect(reply, page, {
      ...(scope && {scope}),
      ...(visit.problem && {problem: true}),
    });
  }
  const place = {page, scope, ...visit};
  return sendPage(reply, await readPage(ctx, place, languageOf(request)));
}

export function showStart(ctx, request, reply) {
  const {email, problem} = recall(ctx, request);
  if (!cookieOf(request)) remember(ctx, reply, {});
  const refused = request.query.problem && {email, problem};
  return sendPage(reply, {page: 'address', ...refused});
}

/** Shows a later page of the visit that the cookie holds, or else leads back to the first. */
export async function showStep(ctx, request, reply) {
  const {params, query} = request;
  const {problem, ...visit} = recall(ctx, request);
  const place = {
    ...visit,
    page: params.step,
    scope: query.scope,
    problem: query.problem && problem,
  };
  const shown = await readPage(ctx, place, languageOf(request));
  if (!shown) return redirect(reply, visit.ticket ? 'choices' : 'address');
  if (shown.isPending) reply.header('refresh', PENDING_REFRESH_S);
  return sendPage(reply, shown);
}

/** The API names a faulty field as a program knows it, so the pages have their own words. */
function problemText(refusal, language) {
  const usual = refusalText(refusal, language);
  return refusal.code.startsWith('field_')
    ? translator(language)(`privacy.web.faulty.${refusal.details.field}`, usual)
    : usual;
}

function placeOfRefusal({code}, typed) {
  const [email, ticket] = Object.entries(MOST_TYPED).map(([field, most]) =>
    typeof typed[field] === 'string' ? typed[field].slice(0, most) : '',
  );
  if (ticket && code !== 'visit_expired') return {page: 'refused', ticket};
  if (typed.dataCode !== undefined) return {page: 'kiosk'};
  // A mail that seemed to fail may still arrive.
  const mayHaveCode = typed.code !== undefined || code === 'mail_failed';
  const isLong =
    code === 'long_code_needed' || /[a-z]{4}/i.test(typed.code ?? '');
  return {page: email && mayHaveCode ? 'code' : 'address', email, isLong};
}

/** Shows a refusal on the page where the visitor can do something about it. */
export function showRefusal(ctx, error, request, reply) {
  const found = toRefusal(error, request.log);
  const refusal =
    found.details?.field === 'ticket' ? new Refusal('visit_expired') : found;
  const isForm = request.method === 'POST';
  const typed = isForm ? request.body : recall(ctx, request);
  const place = {
    ...placeOfRefusal(refusal, typed ?? {}),
    problem: problemText(refusal, languageOf(request)),
  };
  reply.code(found.status);
  return isForm ? leadTo(ctx, reply, place) : sendPage(reply, place);
}
