import {nothing, string} from '../../http/responses.js';
import {list, object} from '../../http/schemas.js';
import {asNotAtKiosk} from '../../kiosks/people.js';
import {inTable} from '../../store/where.js';
import {missingPunches, recoverForKiosk} from './recoverPunches.js';
import {missingBody, recoverBody} from './schemas.js';

const tags = ['At a kiosk'];
const config = {access: 'kiosk'};

export default async function kioskRoutes(app, {ctx}) {
  app.post(
    '/kiosk/punches/missing',
    {
      config,
      schema: {
        summary: 'Says which of the tablet’s punches a restore has lost',
        tags,
        body: missingBody,
        response: {200: object({missing: list(string)})},
      },
    },
    async ({kiosk: {orgId}, body}) => {
      const anyone = {id: inTable('users', 'id', {orgId})};
      return {missing: await missingPunches(ctx.store, anyone, body.clientIds)};
    },
  );

  app.post(
    '/kiosk/punches/recover',
    {
      config,
      schema: {
        summary: 'Puts back lost punches from a receipt',
        description:
          'As `POST /punches/recover`, for anyone in the organisation. It is `not_found` while the restore has lost its person too.',
        tags,
        body: recoverBody,
        response: {204: nothing},
      },
    },
    async ({kiosk, body}, reply) => {
      await recoverForKiosk(ctx, kiosk, body.sealed).catch(asNotAtKiosk);
      return reply.code(204).send();
    },
  );
}
