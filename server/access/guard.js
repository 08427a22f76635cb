import {PERMISSIONS, can} from '@punchwell/rules/access';
import {MINUTE_MS} from '@punchwell/rules/calendar';
import {Refusal} from '@punchwell/rules/refusal';
import {checkRateLimit} from '../rateLimits.js';
import {authenticate, lockCaller} from '../accounts/sessions.js';
import {authenticateKiosk, isKioskToken} from '../kiosks/tokens.js';
import {authenticateVisit, isVisitToken} from '../kiosks/visits.js';

const ACCESS_LEVELS = ['public', 'user', 'kiosk', ...Object.keys(PERMISSIONS)];

const tokenOf = ({headers}) =>
  headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];

export function requirePermission(actor, action) {
  if (!can(actor, action)) throw new Refusal('managers_only');
}

/** `lockCaller` for a change that needs a permission, which the caller may just have lost. */
export async function lockPermitted(ctx, tx, session, action) {
  const actor = await lockCaller(ctx, tx, session);
  requirePermission(actor, action);
  return actor;
}

/** Who is calling: a `{kiosk}`, or a `{user, session}`. Refuses a token of the wrong kind for the route. */
async function identify(ctx, request) {
  const {config, url} = request.routeOptions;
  const token = tokenOf(request);
  const isForKiosks = config.access === 'kiosk';
  if (isKioskToken(token)) {
    const kiosk = await authenticateKiosk(ctx, token, config);
    if (!isForKiosks) throw new Refusal('not_for_kiosks');
    return {kiosk};
  }
  const caller = isVisitToken(token)
    ? await authenticateVisit(ctx, token, `${request.method} ${url}`)
    : await authenticate(ctx, token, config);
  if (isForKiosks) throw new Refusal('kiosks_only');
  return caller;
}

/**
 * Makes every route private, and closed to kiosks. Its `config.access` may say `public` or `kiosk`
 * instead, or name the action that the caller's role must have. Runs before a body is read.
 */
export function guardRoutes(app, ctx) {
  const max = ctx.settings.REQUESTS_PER_MINUTE;
  const requests = {name: 'requests', max, windowMs: MINUTE_MS};

  app.decorateRequest('user', null);
  app.decorateRequest('session', null);
  app.decorateRequest('kiosk', null);

  app.addHook('onRoute', ({url, config: {access = 'user'} = {}}) => {
    if (!ACCESS_LEVELS.includes(access)) {
      throw new Error(`${url} has an unknown access level`);
    }
  });

  app.addHook('onRequest', async request => {
    const {access, unlimited} = request.routeOptions.config;
    if (request.is404) return;
    if (access === 'public') {
      if (!unlimited) await checkRateLimit(ctx, requests, request.ip);
      return;
    }
    const caller = await identify(ctx, request);
    await checkRateLimit(ctx, requests, (caller.kiosk ?? caller.user).id);
    if (access in PERMISSIONS) requirePermission(caller.user, access);
    Object.assign(request, caller);
  });
}
