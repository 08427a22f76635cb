import {MINUTE_MS, msBetween} from '@punchwell/rules/calendar';
import {checkSites} from '@punchwell/rules/geofence';
import {LIMITS} from '@punchwell/rules/limits';
import {lockRefusal} from '@punchwell/rules/lockout';
import {CLOCK_IN} from '@punchwell/rules/punches';
import {Refusal} from '@punchwell/rules/refusal';
import {
  selectLockedUntil,
  selectMySites,
  selectNeedsEnrolment,
} from '@redux/punchSelectors';
import {selectMe, selectOffline} from '@redux/selectors';
import {
  ASK_MANAGER,
  FAILED,
  REFUSED,
  SENT,
  WAITING,
} from '@redux/slices/punches';
import {allowLocation, fixForSites} from '../position';

/** After this long at the camera, the site is checked again. */
const ATTEMPT_LIFE_MS = 2 * MINUTE_MS;
/** Tries that are further apart than this are for different shifts. */
const SAME_SHIFT_MS = 30 * MINUTE_MS;

const isWithin = (limitMs, a, b) => Math.abs(msBetween(a, b)) <= limitMs;

/** The steps of clocking in, for the screens to call in turn. */
export function createClockIn(parts) {
  const {store, device, outbox, queue, taps, now, phoneNow} = parts;
  const mySites = () => selectMySites(store.getState());

  function noteTry(at) {
    const {tries} = outbox.notes();
    const earlier = tries && isWithin(SAME_SHIFT_MS, tries.lastAt, at) && tries;
    outbox.note({tries: {firstAt: at, ...earlier, lastAt: at}});
  }

  function checkPerson() {
    const state = store.getState();
    const lockedUntil = selectLockedUntil(state, now());
    if (lockedUntil) throw lockRefusal(lockedUntil, now());
    if (selectNeedsEnrolment(state)) throw new Refusal('face_not_enrolled');
    if (mySites().length === 0) throw new Refusal('no_site');
  }

  async function checkSite() {
    const at = phoneNow();
    taps.checkAllowed(CLOCK_IN);
    noteTry(now());
    checkPerson();
    await allowLocation(device);
    const fix = await fixForSites(device, mySites());
    const {site, distanceM, refusal} = checkSites(fix, mySites());
    outbox.note({tries: {...outbox.notes().tries, siteId: site?.id}});
    if (refusal) throw new Refusal(refusal.code, refusal.details);
    const needsSelfie = selectMe(store.getState()).faceCheck;
    return {at, fix, site, distanceM, needsSelfie};
  }

  async function clockIn(attempt, photo) {
    try {
      checkPerson();
      const isFresh = isWithin(ATTEMPT_LIFE_MS, attempt.at, phoneNow());
      const {at, fix, site, distanceM} = isFresh ? attempt : await checkSite();
      const {firstAt, lastAt} = outbox.notes().tries ?? {};
      const firstTryAt = firstAt === lastAt ? null : firstAt;
      const outcome = await taps.tap(CLOCK_IN, {
        at,
        fix,
        siteId: site.id,
        distanceM,
        photo,
      });
      if (outcome.status !== FAILED) outbox.note({tries: null});
      return {...outcome, firstTryAt};
    } catch (refusal) {
      if (photo) await device.photos.remove(photo).catch(() => {});
      throw refusal;
    }
  }

  async function askManager({note = '', refusal, at, siteId} = {}) {
    const {tries} = outbox.notes();
    const {clientId} = await taps.write({
      kind: ASK_MANAGER,
      status: WAITING,
      at: at ?? tries?.firstAt ?? now(),
      siteId: siteId ?? tries?.siteId ?? mySites()[0]?.id,
      refusal,
      note: note.trim().slice(0, LIMITS.note.max),
    });
    const isQuick =
      !selectOffline(store.getState()) && outbox.items().length === 1;
    await (isQuick ? queue.send() : queue.wake());

    const {status = SENT, error} = outbox.find(clientId) ?? {};
    if (status === REFUSED) {
      await outbox.remove(clientId);
      throw error;
    }
    await outbox.note({tries: null});
    return {status, clientId};
  }

  return {checkSite, clockIn, askManager};
}
