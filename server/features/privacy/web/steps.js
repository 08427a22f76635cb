import {DATA_KINDS, SCOPES, describeCounts} from '@punchwell/rules/privacy';
import {translator} from '../../../translations/index.js';
import {summarise} from '../holdings.js';
import {eraseOwn, takesOrgAlong} from '../requests.js';
import {describeReceipt} from '../wording.js';
import {VISIT_MIN, accountsOf, readTicket, visitorOf} from './visits.js';

// Each step of /delete-my-data that needs a ticket answers with what its page shows.

// Only the app warns that the organisation would go, and offers its export.
const KEEP_ORGANISATION = {keepOrganisation: true};

const orgOf = ({store}, {orgId}) => store.get('orgs', {id: orgId});

/** The visitor's accounts other than the one that `ticket` opens. */
async function othersOf(ctx, ticket) {
  const {id} = readTicket(ctx, ticket);
  return (await accountsOf(ctx, ticket)).filter(({userId}) => userId !== id);
}

export async function choices(ctx, {ticket}, language) {
  const person = await visitorOf(ctx, ticket);
  const {counts} = await summarise(ctx, person.id);
  const t = translator(language);
  return {
    ticket,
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

export async function confirmation(ctx, {ticket, scope}) {
  const person = await visitorOf(ctx, ticket);
  if (scope === 'account') {
    await takesOrgAlong(ctx.store, person, KEEP_ORGANISATION);
  }
  return {ticket, scope, org: (await orgOf(ctx, person)).name};
}

async function erase(ctx, {ticket, scope}, language) {
  const identify = db => visitorOf(ctx, ticket, db);
  const asked = {scope, source: 'web', mailLanguage: language};
  try {
    const person = await identify(ctx.store);
    return await eraseOwn(
      ctx,
      person,
      {...asked, ...KEEP_ORGANISATION},
      identify,
    );
  } catch (error) {
    // A double click or a reload finds the account gone, and should still end on its receipt.
    const own = {userId: readTicket(ctx, ticket).id, scope: 'account'};
    const made = await ctx.store.get('deletionRequests', own);
    if (!made) throw error;
    return made;
  }
}

export async function receipt(ctx, form, language) {
  const request = await erase(ctx, form, language);
  return {
    ...describeReceipt(request, await orgOf(ctx, request), language),
    others: await othersOf(ctx, form.ticket),
    isPending: request.status === 'pending',
    ticket: request.scope === 'account' ? null : form.ticket,
  };
}
