import {MINUTE_MS} from '@punchwell/rules/calendar';
import {LANGUAGES} from '@punchwell/rules/limits';
import {whole} from '../../http/responses.js';
import {id, object, oneOf} from '../../http/schemas.js';
import {inviteAgain, sendDueInvitations} from './invitations.js';

export default async function invitationRoutes(app, {ctx}) {
  ctx.jobs.every('send invitations', MINUTE_MS, () => sendDueInvitations(ctx));

  app.post(
    '/invitations',
    {
      config: {access: 'managePeople'},
      schema: {
        summary: 'Invites one person, or everyone, who has never signed in',
        description:
          '`locale` becomes their language. It passes over anyone who was invited in that language in the last 10 minutes (`justInvited`), or three times today (`enoughToday`), so it is safe to repeat.',
        tags: ['People and sites'],
        body: object({}, {userId: id, locale: oneOf(LANGUAGES)}),
        response: {
          200: object({invited: whole, justInvited: whole, enoughToday: whole}),
        },
      },
    },
    request => inviteAgain(ctx, request, request.body),
  );
}
