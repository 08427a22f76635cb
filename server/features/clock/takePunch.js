import {NOT_APPLIED, PROPOSED, combine} from '@punchwell/rules/punch/effects';
import {clockOutPosition} from '@punchwell/rules/punch/positions';
import {CLOCK_IN, CLOCK_OUT, earlier} from '@punchwell/rules/punches';
import {
  checkMayPunch,
  findRepeat,
  savePunch,
  sitesOf,
} from '../../record/punches.js';
import {entryAwaiting} from '../../record/runningEntries.js';
import {saveEntry} from '../../record/saveEntry.js';
import {judgeFace} from './faceVerdict.js';
import {checkWasOffline} from './wasOnline.js';

/** A clock-out doesn't wait for its position, so a repeat of it may bring one. */
async function repeatPunch(w, {person, punch, arrivedAt: now}, logged) {
  const entry = await w.tx.get('entries', {id: logged.entryId});
  const lacksPosition =
    entry.clockOut &&
    entry.outOnSite === null &&
    (entry.outLat === null || entry.flags.includes('no_position'));
  const endedIt =
    logged.kind === CLOCK_OUT &&
    ![PROPOSED, NOT_APPLIED].includes(logged.outcome);
  if (!punch.fix || !endedIt || !lacksPosition) return entry;

  // The position dates from the tap, and an erasure may have come since.
  const at = earlier(logged.tappedAt, logged.arrivedAt);
  const {changes, raise, lower} = clockOutPosition(
    {person, now, sites: await sitesOf(w, person, entry.siteId)},
    {...punch, queued: true, at},
    entry,
  );
  return saveEntry(w, entry, changes, {
    actorId: person.id,
    user: person,
    // The first sending raised it, and a manager may have settled it since.
    raise: raise.filter(flag => flag !== 'no_position'),
    lower,
  });
}

/** Saves a punch that its person has sent themselves. */
function saveOwn(w, arrival, session) {
  const verify = async ({recordedAt}) =>
    combine(
      arrival.punch.kind === CLOCK_IN &&
        (await judgeFace(w, arrival, recordedAt)),
      await checkWasOffline(w, arrival, session),
    );
  return savePunch(w, arrival, {verify});
}

/** A clock-in joins the rest of its shift, if a kiosk has delivered that first. */
async function withItsEntry(w, arrival) {
  const {person, punch} = arrival;
  const begun =
    punch.kind === CLOCK_IN && (await entryAwaiting(w, person, punch));
  return begun ? {...arrival, punch: {...punch, entryName: begun.id}} : arrival;
}

/**
 * Takes a punch exactly once, and answers `{entry, isRepeat}`. `userId` is the person who punched.
 * The route must have made sure that `caller` may send it for them. `session` is the caller's.
 * A kiosk has checks of its own, so it gives `save(w, arrival)`.
 */
export function takePunch(ctx, caller, sending) {
  const {userId, punch, arrivedAt, session, save = saveOwn} = sending;
  async function take(w) {
    const person = await w.lockUser(userId);
    const arrival = {person, punch, sentBy: caller.id, arrivedAt};
    checkMayPunch(person, punch, arrivedAt);

    const logged = await findRepeat(w, arrival);
    const entry = logged
      ? await repeatPunch(w, arrival, logged)
      : await save(w, await withItsEntry(w, arrival), session);
    return {entry, isRepeat: Boolean(logged)};
  }
  return ctx.write(caller.orgId, take, {isPunch: true});
}
