import {Refusal} from '@punchwell/rules/refusal';
import {sendCode} from '../../accounts/codes.js';
import {foundOrg} from '../../accounts/users.js';
import {RATES, checkRateLimit} from '../../rateLimits.js';

export const FOUNDING = 'new_org';

/** A server takes its first organisation, and others only if its operator says so. */
export const takesNewOrgs = async ({settings, store}) =>
  settings.ALLOW_NEW_ORGS || (await store.count('firstOrg', {})) === 0;

export async function requestOrg(ctx, fields, {language, ip}) {
  const {name, timeZone, managerName, email} = fields;
  if (!(await takesNewOrgs(ctx))) throw new Refusal('new_orgs_closed');
  await checkRateLimit(ctx, RATES.newOrgs, ip);
  await sendCode(ctx, {
    email,
    purpose: FOUNDING,
    payload: {
      org: {name, timeZone},
      manager: {name: managerName, email, locale: language},
    },
    language,
    texts: 'auth.newOrg',
    values: {org: name},
  });
}

/** Creates the organisation that a code was mailed for, and gives its manager. */
export async function createOrg(ctx, {org, manager}) {
  const onlyFirst = !ctx.settings.ALLOW_NEW_ORGS;
  return (await foundOrg(ctx, org, manager, {onlyFirst})).manager;
}
