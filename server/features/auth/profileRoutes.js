import {LANGUAGES, LIMITS, REMINDER_LEADS_MIN} from '@punchwell/rules/limits';
import {nothing} from '../../http/responses.js';
import {line, object, oneOf} from '../../http/schemas.js';
import {SHAPES} from '../../http/shapes.js';
import {MAIL_SETTINGS} from '../../http/shapes/team.js';
import {changeProfile, removeDeviceToken, saveDeviceToken} from './profile.js';
import {PLATFORMS} from './relyingParty.js';

const tags = ['Profile'];
const deviceToken = {type: 'string', pattern: '^[!-~]+$', maxLength: 1024};

export default async function profileRoutes(app, {ctx}) {
  app.get(
    '/me',
    {
      schema: {
        summary: 'Gives the signed-in person',
        tags,
        response: {200: SHAPES.users},
      },
    },
    async ({user}) => user,
  );

  app.patch(
    '/me',
    {
      schema: {
        summary:
          'Changes their reminder lead, language or mail settings, or a manager’s own name',
        tags,
        body: object(
          {},
          {
            name: line(LIMITS.name),
            reminderLeadMin: oneOf(REMINDER_LEADS_MIN),
            locale: oneOf(LANGUAGES),
            ...MAIL_SETTINGS,
          },
        ),
        response: {200: SHAPES.users},
      },
    },
    request => changeProfile(ctx, request, request.body),
  );

  app.put(
    '/me/device-token',
    {
      schema: {
        summary: 'Keeps this phone’s push token until the session ends',
        tags,
        body: object({token: deviceToken, platform: oneOf(PLATFORMS)}),
        response: {204: nothing},
      },
    },
    async ({session, body}, reply) => {
      await saveDeviceToken(ctx, session, body);
      return reply.code(204).send();
    },
  );

  app.delete(
    '/me/device-token',
    {
      schema: {
        summary: 'Forgets this phone’s push token',
        tags,
        response: {204: nothing},
      },
    },
    async ({session}, reply) => {
      await removeDeviceToken(ctx.store, session);
      return reply.code(204).send();
    },
  );
}
