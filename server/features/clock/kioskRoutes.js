import {LIMITS} from '@punchwell/rules/limits';
import {
  BREAK_END,
  BREAK_START,
  CLOCK_IN,
  CLOCK_OUT,
  SWITCH,
} from '@punchwell/rules/punches';
import {position} from '../../http/position.js';
import {named, whole} from '../../http/responses.js';
import {
  boolean,
  clientId,
  id,
  instant,
  line,
  nullable,
  object,
  oneOf,
} from '../../http/schemas.js';
import {SHAPES} from '../../http/shapes.js';
import {asNotAtKiosk, findAtKiosk} from '../../kiosks/people.js';
import {KIOSK_PERSON} from '../../kiosks/roster.js';
import {receipted} from '../../record/receipts.js';
import {takeKioskPunch} from './kioskPunches.js';
import {queuedFields, selfieBody} from './schemas.js';

const tags = ['At a kiosk'];
const kind = oneOf([CLOCK_IN, BREAK_START, BREAK_END, SWITCH, CLOCK_OUT]);

// A score would tell someone how near a colleague's photo had come.
const {faceScore, ...faceResult} = SHAPES.selfies.properties;

const PUNCHED = receipted(
  named('KioskPunch', {
    result: oneOf(['recorded', 'flagged', 'requested']),
    recordedAt: instant,
    person: nullable(KIOSK_PERSON),
    todayMin: nullable(whole),
  }),
);

export default async function kioskRoutes(app, {ctx, checkSelfie}) {
  app.post(
    '/kiosk/selfie',
    {
      config: {access: 'kiosk'},
      schema: {
        summary: 'Checks the selfie of the punch with the same clientId',
        description:
          'As `POST /selfie`, for any kind of punch. The photo isn’t kept. Three failures lock only the face check at kiosks.',
        tags,
        body: selfieBody({userId: id}),
        response: {200: object(faceResult)},
      },
    },
    async ({kiosk, body}) => {
      const {person} = await findAtKiosk(ctx.store, kiosk, body);
      const user = {...person, atKiosk: kiosk.id};
      return checkSelfie(user, body).catch(asNotAtKiosk);
    },
  );

  app.post(
    '/kiosk/punches',
    {
      config: {access: 'kiosk', allowEnded: true},
      schema: {
        summary: 'Takes a punch for one of the kiosk’s people',
        description:
          'Unless it is `queued` or says `ask` (“Ask my manager”), it needs a selfie that passed or a `sealedPin`. `at` is the time of the tap. `startAt` is the first try of a clock-in that asks, and `leftAt` the real end of a forgotten shift. See [Kiosks](kiosk.md#proof). A repeat gets 200.',
        tags,
        body: object(
          {userId: id, clientId, kind, at: instant},
          {
            ...queuedFields,
            clockChanged: boolean,
            ...position,
            entryName: clientId,
            jobId: id,
            sealedPin: line({max: 200}),
            ask: boolean,
            startAt: instant,
            refusal: line(LIMITS.name),
            leftAt: instant,
          },
        ),
        response: {200: PUNCHED, 201: PUNCHED},
      },
    },
    async ({kiosk, body, arrivedAt}, reply) => {
      const taken = await takeKioskPunch(ctx, kiosk, body, arrivedAt);
      return reply.code(taken.isRepeat ? 200 : 201).send(taken.answer);
    },
  );
}
