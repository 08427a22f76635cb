import {CONSENT_VERSION} from '@punchwell/rules/lockout';
import {Refusal} from '@punchwell/rules/refusal';
import {presentUser} from '../../access/present.js';
import {readReference} from '../../faces/references.js';
import {file, integer, object} from '../../http/schemas.js';
import {enrol} from './enrolment.js';
import {clientId, queuedFields} from './schemas.js';
import {createSelfieCheck} from './selfies.js';

const tags = ['Face check'];

export default async function faceRoutes(app, {ctx}) {
  const checkSelfie = createSelfieCheck(ctx);

  app.put(
    '/me/face',
    {
      schema: {
        summary: 'Enrols a reference photo, with consent',
        description: `\`consentVersion\` names the consent text that the person agreed to, and must be ${CONSENT_VERSION}. The photo is a JPEG. Answers with the person.`,
        tags,
        body: object({consentVersion: integer(), photo: file}),
      },
    },
    async ({user, body}) => presentUser(await enrol(ctx, user, body)),
  );

  app.get(
    '/me/face',
    {schema: {summary: 'Your own reference photo, as a JPEG', tags}},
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
          'Answers 200 with `{faceScore, faceResult, attemptsLeft, lockedUntil}`, whether `faceResult` is `pass` or `fail`. A `clientId` keeps its first result, so try again under a new one.',
        tags,
        body: object({clientId, photo: file}, queuedFields),
      },
    },
    ({user, body}) => checkSelfie(user, body),
  );
}
