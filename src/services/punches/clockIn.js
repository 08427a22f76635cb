import {mustTurn} from '@punchwell/rules/faceCheck';
import {lockRefusal} from '@punchwell/rules/lockout';
import {mayClockInFrom} from '@punchwell/rules/punch/source';
import {ASK_MANAGER, CLOCK_IN} from '@punchwell/rules/punches';
import {Refusal} from '@punchwell/rules/refusal';
import {
  selectLockedUntil,
  selectMySites,
  selectNeedsEnrolment,
} from '@redux/punchSelectors';
import {selectMe, selectOrg} from '@redux/selectors';
import {FAILED} from '@redux/slices/punches';
import {selectLikelyJobId} from '@redux/switchSelectors';
import {selectLikelyStart} from '@redux/trySelectors';
import {checkMySites, isStillFresh} from '../position';
import {sendRequest} from './sendRequest';

/** The steps of clocking in, for the screens to call in turn. */
export function createClockIn(parts) {
  const {store, device, taps, tryLog, now, phoneNow} = parts;
  const mySites = () => selectMySites(store.getState());
  const likelyStart = () => selectLikelyStart(store.getState(), now());

  function checkPerson() {
    const state = store.getState();
    if (device.page && !mayClockInFrom(selectOrg(state), 'browser')) {
      throw new Refusal('browser_not_allowed');
    }
    const lockedUntil = selectLockedUntil(state, now());
    if (lockedUntil) throw lockRefusal(lockedUntil, now());
    if (selectNeedsEnrolment(state)) throw new Refusal('face_not_enrolled');
    if (mySites().length === 0) throw new Refusal('no_site');
  }

  async function locate() {
    const at = phoneNow();
    checkPerson();
    const {fix, site, distanceM, refusal} = await checkMySites({store, device});
    if (refusal?.code !== 'weak_fix') {
      tryLog.addToLast({siteId: site?.id, distanceM: distanceM ?? undefined});
    }
    if (refusal) throw new Refusal(refusal.code, refusal.details);
    const me = selectMe(store.getState());
    const needsTurn = mustTurn(selectOrg(store.getState()), me);
    return {at, fix, site, needsSelfie: me.faceCheck, needsTurn};
  }

  function checkSite() {
    taps.checkAllowed(CLOCK_IN);
    tryLog.begin();
    return tryLog.watch(locate);
  }

  /** Answers as `taps.tap` does, with the `lateStart` that earlier tries would justify, if any. */
  async function clockIn(attempt, stills = []) {
    try {
      checkPerson();
      const isFresh = isStillFresh(attempt, phoneNow());
      const {at, fix, site} = isFresh ? attempt : await locate();
      const {startAt, tries} = likelyStart();
      const refused = tries.filter(({refusal}) => refusal);
      const wasDelayed = refused.some(each => each.at >= startAt);
      const jobId = selectLikelyJobId(store.getState(), now());
      const outcome = await taps.tap(CLOCK_IN, {
        at,
        fix,
        siteId: site.id,
        ...(jobId && {jobId}),
        stills,
      });
      if (outcome.status === FAILED) tryLog.stopped(outcome.error);
      else tryLog.clear();
      return {
        ...outcome,
        lateStart: wasDelayed ? {startAt, tries: refused} : null,
      };
    } catch (refusal) {
      tryLog.stopped(refusal);
      await Promise.allSettled(stills.map(each => device.photos.remove(each)));
      throw refusal;
    }
  }

  /** Starts a provisional shift. `choices` are any of `{startAt, siteId, tries, note}`. */
  async function askManager(choices) {
    const request = {...likelyStart(), ...choices};
    const outcome = await sendRequest(parts, {
      ...request,
      kind: ASK_MANAGER,
      at: phoneNow(),
      refusal: request.tries.findLast(({refusal}) => refusal)?.refusal,
    });
    await tryLog.clear();
    return outcome;
  }

  return {checkSite, clockIn, askManager};
}
