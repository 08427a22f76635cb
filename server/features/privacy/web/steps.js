import {DATA_KINDS, SCOPES, describeCounts} from '@punchwell/rules/privacy';
import {translator} from '../../../translations/index.js';
import {summarise} from '../holdings.js';
import {latestRequest} from '../register.js';
import {eraseOwn, takesOrgAlong} from '../requests.js';
import {describeReceipt} from '../wording.js';
import {VISIT_MIN, accountsOf, readTicket, visitorOf} from './visits.js';

// Each step of /delete-my-data that needs a ticket answers with what its page shows.

// Only the app warns that the organisation would go, and offers its export.
const KEEP_ORGANISATION = {keepOrganisation: true};

const orgOf = ({store}, {orgId}) => store.get('orgs', {id: orgId});

const requestOf = (ctx, ticket, scope) =>
  latestRequest(ctx.store, {userId: readTicket(ctx, ticket).id, scope});

/** The visitor's accounts other than the one that `ticket` opens. */
async function othersOf(ctx, ticket) {
  const {id} = readTicket(ctx, ticket);
  return (await accountsOf(ctx, ticket)).filter(({userId}) => userId !== id);
}

async function choices(ctx, {ticket}, language) {
  const person = await visitorOf(ctx, ticket);
  const {counts} = await summarise(ctx, person.id);
  const t = translator(language);
  return {
    name: person.name,
    org: (await orgOf(ctx, person)).name,
    minutes: VISIT_MIN,
    scopes: SCOPES,
    others: await othersOf(ctx, ticket),
    held: Object.keys(DATA_KINDS).map(kind => ({
      label: t(`privacy.kinds.${kind}.title`),
      value: describeCounts(t, kind, counts),
    })),
  };
}

async function confirmation(ctx, {ticket, scope}) {
  const person = await visitorOf(ctx, ticket);
  if (scope === 'account') {
    await takesOrgAlong(ctx.store, person, KEEP_ORGANISATION);
  }
  return {org: (await orgOf(ctx, person)).name};
}

/** Does nothing for an account that has gone, so that a double click still ends on its receipt. */
export async function erase(ctx, {ticket, scope}, language) {
  const identify = db => visitorOf(ctx, ticket, db);
  const asked = {scope, source: 'web', mailLanguage: language};
  try {
    const person = await identify(ctx.store);
    await eraseOwn(ctx, person, {...asked, ...KEEP_ORGANISATION}, identify);
  } catch (error) {
    if (!(await requestOf(ctx, ticket, 'account'))) throw error;
  }
}

async function receipt(ctx, {ticket, scope}, language) {
  if (scope !== 'account') await visitorOf(ctx, ticket);
  const request = await requestOf(ctx, ticket, scope);
  return (
    request && {
      ...describeReceipt(request, await orgOf(ctx, request), language),
      others: await othersOf(ctx, ticket),
      isMailed: Boolean(readTicket(ctx, ticket).email),
      isPending: request.status === 'pending',
      hasAccount: scope !== 'account',
    }
  );
}

const ACCOUNT_PAGES = new Map(Object.entries({choices, confirmation, receipt}));

async function readWithTicket(ctx, place, language) {
  const {page, ticket, scope} = place;
  if (page === 'code') return {email: readTicket(ctx, ticket).email};
  if (await requestOf(ctx, ticket, 'account')) {
    const deleted = await receipt(ctx, {ticket, scope: 'account'}, language);
    return {...deleted, page: 'receipt'};
  }
  if (page === 'employers') return {accounts: await accountsOf(ctx, ticket)};
  if (page !== 'choices' && !SCOPES.includes(scope)) return null;
  return ACCOUNT_PAGES.get(page)?.(ctx, place, language);
}

/**
 * Adds to a `place`, `{page, email, ticket, scope, problem}`, what its page shows. Null if it isn't
 * a page, or lacks what that needs. Once an account is deleted, its pages all show the receipt.
 */
export async function readPage(ctx, place, language) {
  const {page, email, ticket, problem} = place;
  const needsNoMore =
    ['address', 'kiosk'].includes(page) ||
    (page === 'code' && email) ||
    (page === 'refused' && problem);
  if (needsNoMore) return place;
  const values = ticket && (await readWithTicket(ctx, place, language));
  return values ? {...place, ...values} : null;
}
