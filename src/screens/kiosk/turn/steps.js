import {CLOCK_IN} from '@punchwell/rules/punches';
import {selectIsFaceLocked} from '@redux/kioskSelectors';
import {selectOffline} from '@redux/selectors';
import {WRONG_STATES} from '@services/punches/live';

// A turn at the door is always at one `step`, which Turn.js draws. Those that lead to a punch
// carry it as `punch`, with the time at which it was first tapped.

const SEND_BEFORE_VISIT_MS = 3000;

export const missed = (punch, refusal) => ({step: 'missed', punch, refusal});

/** Their PIN, or why they can't use one. A one-time PIN only opens their first use. */
export function pinStep({store}, person, punch) {
  if (person.pin === 'none') return missed(punch, {code: 'no_pin'});
  if (person.pin === 'one_time' && selectOffline(store.getState())) {
    return missed(punch, {code: 'needs_signal'});
  }
  return {step: 'pin', punch};
}

/** Begins a punch of `kind`: by face where that can be, and otherwise by PIN. */
export function proofStep(door, person, kind, fields) {
  const {punches, time} = door.services;
  const punch = {
    kind,
    at: punches.tapTime(),
    ...(kind === CLOCK_IN && {triedAt: time.now()}),
    ...fields,
  };
  if (person.face !== 'ready') return pinStep(door, person, punch);
  if (!selectIsFaceLocked(door.store.getState(), person.id, time.now())) {
    return {step: 'face', punch};
  }
  const refusal = {code: 'face_locked'};
  return person.pin === 'own'
    ? {step: 'pin', punch, refusal}
    : missed(punch, refusal);
}

/** Where a tap on a name leads, in each of the list's modes. */
export function firstStep(door, person, mode) {
  if (mode === 'hours') return pinStep(door, person);
  if (mode === 'actions') return {step: 'actions', showsAll: true};
  return person.state === 'out' && !person.endAsked
    ? proofStep(door, person, CLOCK_IN)
    : {step: 'actions'};
}

/** Sends a punch with its `proof`, or as a request, and answers with the step that follows. */
export async function stepAfter({services}, userId, punch, {ask, ...proof}) {
  const {triedAt, ...fields} = punch;
  const asking = ask && {ask: true, startAt: triedAt, refusal: ask.code};
  try {
    const outcome = await services.punches.punch(
      userId,
      {...fields, ...asking},
      proof,
    );
    return {step: 'result', punch, outcome, wasAsked: Boolean(ask)};
  } catch (refusal) {
    if (!WRONG_STATES.includes(refusal.code))
      return {...missed(punch, refusal), wasSent: true};
    // They have punched somewhere else since the list was fetched.
    await services.sync.now();
    return {step: 'actions', refusal};
  }
}

/** What follows a PIN that has opened a visit: first use, or the person's own screens. */
export async function visitStep({services}, {user, allows}, punch) {
  services.language.speak(user.locale);
  if (allows === 'choose_pin') return {step: 'setUp', user, punch};
  // Their hours should include what they have just tapped, if that can be sent quickly.
  await Promise.race([
    services.punches.sendNow(user.id),
    new Promise(resolve => setTimeout(resolve, SEND_BEFORE_VISIT_MS)),
  ]);
  return {step: 'visit', user, allows, runtime: await services.visits.enter()};
}

/** First use is over. They may have come before their shift, so nothing is punched until they say so. */
export async function stepAfterSetUp({services}) {
  await services.visits.end();
  return {step: 'actions'};
}
