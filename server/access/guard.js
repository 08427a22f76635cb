import {MINUTE_MS} from '@punchwell/rules/calendar';
import {Refusal} from '@punchwell/rules/refusal';
import {spend} from './limits.js';
import {authenticate} from './sessions.js';

const ACCESS_LEVELS = ['public', 'user', 'manager'];

const tokenOf = ({headers}) =>
  headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];

/** Makes every route private, unless its `config.access` says otherwise. Runs before a body is read. */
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
      if (!unlimited) await spend(ctx, requests, request.ip);
      return;
    }
    const token = tokenOf(request);
    const {user, session} = await authenticate(ctx, token, {allowDeactivated});
    await spend(ctx, requests, user.id);
    if (access === 'manager' && user.role !== 'manager') {
      throw new Refusal('managers_only');
    }
    Object.assign(request, {user, session});
  });
}
