import {Refusal} from '@punchwell/rules/refusal';
import {readReference} from '../../faces/references.js';
import {media} from '../../http/responses.js';
import {file, integer, object} from '../../http/schemas.js';
import {SHAPES} from '../../http/shapes.js';
import {agreeAgain, enrol} from './enrolment.js';
import {selfieBody} from './schemas.js';

const tags = ['Face check'];

export default async function faceRoutes(app, {ctx, checkSelfie}) {
  app.put(
    '/me/face',
    {
      schema: {
        summary: 'Enrols a reference photo, with consent',
        description:
          '`consentVersion` names the consent text that the person agreed to: 2, or 1, under which nothing is learned from their selfies. The photo is a JPEG.',
        tags,
        body: object({consentVersion: integer(), photo: file}),
        response: {200: SHAPES.users},
      },
    },
    ({user, body}) => enrol(ctx, user, body),
  );

  app.put(
    '/me/face/consent',
    {
      schema: {
        summary:
          'Agrees to a later consent text, and keeps the reference photo',
        tags,
        body: object({consentVersion: integer()}),
        response: {200: SHAPES.users},
      },
    },
    ({user, body}) => agreeAgain(ctx, user, body),
  );

  app.get(
    '/me/face',
    {
      schema: {
        summary: 'Your own reference photo, as a JPEG',
        tags,
        response: {200: media('image/jpeg')},
      },
    },
    async ({user}, reply) => {
      const photo = await readReference(ctx, user.id);
      if (!photo) throw new Refusal('not_found');
      return reply.type('image/jpeg').send(photo);
    },
  );

  app.post(
    '/selfie',
    {
      config: {allowDeactivated: true},
      schema: {
        summary: 'Checks the selfie of the clock-in with the same clientId',
        description:
          '`photo` faces the camera, and up to two `turned` files show the head turned. A face that fails to match is a result, not a refusal. The right face that didn’t turn is refused with `no_turn`; if it is queued or has no `turned`, its entry is flagged instead. A `clientId` keeps its first result, so try again under a new one.',
        tags,
        body: selfieBody(),
        response: {200: SHAPES.selfies},
      },
    },
    ({user, body}) => checkSelfie(user, body),
  );
}
