import {MISSES_FLAGGED} from '@punchwell/rules/faceCheck';
import {combine} from '@punchwell/rules/punch/effects';
import {CLOCK_IN} from '@punchwell/rules/punches';
import {Refusal} from '@punchwell/rules/refusal';
import {openPin} from '@punchwell/rules/sealedPin';
import {checkPin} from '../../kiosks/pins.js';
import {judgeFace, vouchesFor} from './faceVerdict.js';

// What shows that the person whose name was tapped is the one at the kiosk: their `face` or their `pin`.

/** Whether a punch's sealed PIN is its person's own. A live punch is refused with the reason why not. */
export async function hasRightPin(ctx, body) {
  const {userId, sealedPin, queued} = body;
  const pin = sealedPin && openPin(sealedPin, ctx.cipher.pinKey, body);
  if (!pin) return false;
  try {
    const {expiresAt} = await checkPin(ctx, userId, pin);
    // Their manager knows it too.
    if (expiresAt) throw new Refusal('pin_one_time');
    return true;
  } catch (error) {
    if (queued && error instanceof Refusal) return false;
    throw error;
  }
}

// On a clock-in each of these is a flag. Any other punch could cut a shift short.
const isDoubtful = ({lookalike, reused, lacksTurn, queued, misses}) =>
  lookalike || reused || lacksTurn || (queued && misses >= MISSES_FLAGGED);

async function hasRightFace({tx}, {person, punch, arrivedAt}) {
  const selfie =
    person.faceCheck &&
    (await tx.get('selfies', {
      userId: person.id,
      clientId: punch.clientId,
      kioskId: {not: null},
    }));
  return (
    vouchesFor(selfie, punch, arrivedAt) &&
    (punch.kind === CLOCK_IN || !isDoubtful(selfie))
  );
}

/** A punch's proof, or null. */
export async function proofOf(w, arrival, {byPin}) {
  if (await hasRightFace(w, arrival)) return 'face';
  return byPin ? 'pin' : null;
}

/** What its proof, or the lack of one, brings to a clock-in at `clockIn`. */
export async function judgeProof(w, arrival, proof, clockIn) {
  if (proof === 'pin' && arrival.person.faceCheck) {
    return {changes: {faceResult: 'fail'}, raise: ['pin_only']};
  }
  return combine(
    await judgeFace(w, arrival, clockIn),
    !proof && {raise: ['unproved']},
  );
}
