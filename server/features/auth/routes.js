import {HOUR_MS} from '@punchwell/rules/calendar';
import {LIMITS} from '@punchwell/rules/limits';
import {
  boolean,
  clientId,
  code,
  email,
  id,
  line,
  object,
  oneOf,
  timeZone,
} from '../../http/schemas.js';
import {hasAnyKiosk} from '../../kiosks/inUse.js';
import {requestOrg, takesNewOrgs} from './founding.js';
import passkeyRoutes from './passkeyRoutes.js';
import profileRoutes from './profileRoutes.js';
import {PLATFORMS, passkeysWorkOn} from './relyingParty.js';
import {SIGNED_IN, device} from './schemas.js';
import sessionRoutes from './sessionRoutes.js';
import {removeExpired, requestCode, verifyCode} from './signIn.js';

const tags = ['Signing in'];
const config = {access: 'public'};

export default async function authRoutes(app, {ctx}) {
  app.register(profileRoutes, {ctx});
  app.register(passkeyRoutes, {ctx});
  app.register(sessionRoutes, {ctx});
  ctx.jobs.every('remove expired access', HOUR_MS, () => removeExpired(ctx));

  app.get(
    '/auth/options',
    {
      config,
      schema: {
        summary: 'Says which ways in this server offers',
        tags,
        querystring: object({}, {platform: oneOf([...PLATFORMS, 'web'])}),
        response: {
          200: object({passkeys: boolean, createOrg: boolean, kiosks: boolean}),
        },
      },
    },
    async ({query}) => ({
      passkeys: passkeysWorkOn(ctx.settings, query.platform),
      createOrg: await takesNewOrgs(ctx),
      kiosks: await hasAnyKiosk(ctx),
    }),
  );

  app.post(
    '/orgs',
    {
      config,
      schema: {
        summary: 'Mails a code that creates an organisation',
        description:
          'Nothing is created until that code is sent to `POST /auth/code/verify`.',
        tags,
        body: object(
          {
            name: line(LIMITS.name),
            managerName: line(LIMITS.name),
            email,
            timeZone,
          },
          {clientId},
        ),
        response: {202: object({email})},
      },
    },
    async ({body, language, ip}, reply) => {
      await requestOrg(ctx, body, {language, ip});
      return reply.code(202).send({email: body.email});
    },
  );

  app.post(
    '/auth/code/request',
    {
      config,
      schema: {
        summary: 'Mails a sign-in code',
        description:
          'An unknown address gets 404, and a deactivated account 403.',
        tags,
        body: object({email}),
        response: {202: object({email})},
      },
    },
    async ({body, language}, reply) => {
      await requestCode(ctx, body.email, language);
      return reply.code(202).send({email: body.email});
    },
  );

  app.post(
    '/auth/code/verify',
    {
      config,
      schema: {
        summary: 'Signs in with a mailed code',
        description:
          '`code` is the six digits, or the mail’s long code. An address with several employers gets 409 `choose_employer` with `details.choices`: send the same code again with one’s `orgId` or `userId`. `device` names the session in `GET /me/sessions`. With `signInOnly`, a code from `POST /orgs` creates nothing.',
        tags,
        body: object(
          {email, code},
          {orgId: id, userId: id, device, signInOnly: boolean},
        ),
        response: {200: SIGNED_IN},
      },
    },
    ({body, ip}) => verifyCode(ctx, body, ip),
  );
}
