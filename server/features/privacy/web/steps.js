import {DATA_KINDS, SCOPES, describeCounts} from '@punchwell/rules/privacy';
import {translator} from '../../../translations/index.js';
import {summarise} from '../holdings.js';
import {eraseOwn, takesOrgAlong} from '../requests.js';
import {describeReceipt} from '../wording.js';
import {VISIT_MIN, visitorOf} from './visits.js';

// Each step of /delete-my-data that needs a ticket answers with what its page shows.

// Only the app warns that the organisation would go, and offers its export.
const KEEP_ORGANISATION = {keepOrganisation: true};

const orgOf = ({store}, {orgId}) => store.get('orgs', {id: orgId});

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
  return {ticket, scope};
}

export async function receipt(ctx, {ticket, scope}, language) {
  const person = await visitorOf(ctx, ticket);
  const org = await orgOf(ctx, person);
  const request = await eraseOwn(
    ctx,
    person,
    {scope, source: 'web', mailLanguage: language, ...KEEP_ORGANISATION},
    tx => visitorOf(ctx, ticket, tx),
  );
  return {
    ...describeReceipt(request, org, language),
    isPending: request.status === 'pending',
    ticket: scope === 'account' ? null : ticket,
  };
}
