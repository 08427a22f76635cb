import {MINUTE_MS, msBetween} from '@punchwell/rules/calendar';
import {FAILED} from '@redux/slices/punches';

// A clock-in is always at one of three steps: `{attempt}` needs its selfie, `{refusal}` was
// stopped, and `{outcome}` has started the shift.

const WORTH_ASKING_MS = 2 * MINUTE_MS;

// Plain values, since a step travels as a route's parameters.
export const refusedStep = ({code, status, message, details}) => ({
  refusal: {code, status, message, details},
});

/** The step that a punch leads to. One that failed is still on the phone, as `failedId`. */
export const stepAfter = punching =>
  punching.then(
    outcome =>
      outcome?.status === FAILED
        ? {refusal: outcome.error, failedId: outcome.clientId}
        : {outcome: outcome ?? {}},
    refusedStep,
  );

/** Checks the site, and goes as far as it can without a photo. */
export async function firstStep(punches) {
  try {
    const attempt = await punches.checkSite();
    if (!attempt.needsSelfie) return stepAfter(punches.clockIn(attempt));
    await punches.allowCamera();
    return {attempt};
  } catch (refusal) {
    return refusedStep(refusal);
  }
}

/** Whether earlier refusals cost this clock-in enough time to ask a manager for it. */
const startedLate = ({lateStart, entry}) =>
  Boolean(lateStart && entry) &&
  msBetween(lateStart.startAt, entry.clockIn) >= WORTH_ASKING_MS;

/** Whether a step leaves nothing more to show. */
export const isLastStep = ({outcome}) =>
  Boolean(outcome) && !startedLate(outcome);
