import {PERMISSIONS, can} from '@punchwell/rules/access';
import {MINUTE_MS} from '@punchwell/rules/calendar';
import {Refusal} from '@punchwell/rules/refusal';
import {checkRateLimit} from '../rateLimits.js';
import {authenticate, lockCaller} from '../accounts/sessions.js';

const ACCESS_LEVELS = ['public', 'user', ...Object.keys(PERMISSIONS)];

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

/**
 * Makes every route private. Its `config.access` may say `public` instead, or name the action that
 * the caller's role must have. Runs before a body is read.
 */
export function guardRoutes(app, ctx) {
  const max = ctx.settings.REQUESTS_PER_MINUTE;
  const requests = {name: 'requests', max, windowMs: MINUTE_MS};

  app.decorateRequest('user', null);
  app.decorateRequest('session', null);

  app.addHook('onRoute', ({url, config: {access = 'user'} = {}}) => {
    if (!ACCESS_LEVELS.includes(access)) {
      throw new Error(`${url} has an unknown access level`);
    }
  });

  app.addHook('onRequest', async request => {
    const {access, allowDeactivated, unlimited} = request.routeOptions.config;
    if (request.is404) return;
    if (access === 'public') {
      if (!unlimited) await checkRateLimit(ctx, requests, request.ip);
      return;
    }
    const token = tokenOf(request);
    const {user, session} = await authenticate(ctx, token, {allowDeactivated});
    await checkRateLimit(ctx, requests, user.id);
    if (access in PERMISSIONS) requirePermission(user, access);
    Object.assign(request, {user, session});
  });
}
