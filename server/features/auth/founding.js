import {Refusal} from '@punchwell/rules/refusal';
import {sendCode} from '../../accounts/codes.js';
import {foundOrg} from '../../accounts/users.js';
import {KINDS} from '../../http/kinds.js';
import {RATES, checkRateLimit} from '../../rateLimits.js';
import {earlierSave, rememberSave} from '../../saveOnce.js';

export const FOUNDING = 'new_org';

/** A server takes its first organisation, and others only if its operator says so. */
export const takesNewOrgs = async ({settings, store}) =>
  settings.ALLOW_NEW_ORGS || (await store.count('firstOrg', {})) === 0;

/** Whether the first to ask would get this server's only organisation. It then mustn't start. */
export const lacksFounder = async ({settings, store}) =>
  !settings.ALLOW_NEW_ORGS &&
  !settings.FIRST_MANAGER_EMAIL &&
  (await takesNewOrgs({settings, store}));

function checkFounder(
  {settings: {ALLOW_NEW_ORGS, FIRST_MANAGER_EMAIL}},
  email,
) {
  if (ALLOW_NEW_ORGS || !FIRST_MANAGER_EMAIL) return;
  if (email !== KINDS.email(FIRST_MANAGER_EMAIL)) {
    throw new Refusal('not_first_manager', {field: 'email'});
  }
}

const saveOf = (email, clientId) => ({
  table: 'users',
  scope: [email],
  clientId,
});

export async function requestOrg(ctx, fields, {language, ip}) {
  const {name, timeZone, managerName, email, clientId} = fields;
  const isRetry = await earlierSave(ctx.store, saveOf(email, clientId));
  if (!isRetry && !(await takesNewOrgs(ctx))) {
    throw new Refusal('new_orgs_closed');
  }
  await checkRateLimit(ctx, RATES.newOrgs, ip);
  checkFounder(ctx, email);
  await sendCode(ctx, {
    email,
    purpose: FOUNDING,
    payload: {
      org: {name, timeZone},
      manager: {name: managerName, email, locale: language},
      clientId,
    },
    language,
    texts: 'auth.newOrg',
    values: {org: name},
  });
}

/** Creates the organisation that a code was mailed for, once, and gives its manager. */
export async function createOrg(ctx, {org, manager, clientId}) {
  const save = saveOf(manager.email, clientId);
  const earlier = await earlierSave(ctx.store, save);
  if (earlier) return earlier.record;
  // Where the phone app can be had, people use that unless set-up says otherwise.
  const {IOS_APP_URL, ANDROID_APP_URL} = ctx.settings;
  const browserClockIn = !IOS_APP_URL && !ANDROID_APP_URL;
  const founded = await foundOrg(ctx, {...org, browserClockIn}, manager, {
    onlyFirst: !ctx.settings.ALLOW_NEW_ORGS,
    alsoWrite: (w, founder) => rememberSave(w, save, founder),
  });
  return founded.manager;
}
