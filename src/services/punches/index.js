import {toInstant} from '@punchwell/rules/calendar';
import {BREAK_END, BREAK_START, CLOCK_OUT} from '@punchwell/rules/punches';
import {Refusal} from '@punchwell/rules/refusal';
import {selectWaitingPunches} from '@redux/punchSelectors';
import {FAILED, REFUSED, WAITING, punchesChanged} from '@redux/slices/punches';
import {createClockIn} from './clockIn';
import {createClockWatch} from './clockWatch';
import {createCourier} from './courier';
import {openDisk} from './disk';
import {allowCamera, enrol} from './enrolment';
import {openOutbox} from './outbox';
import {createQueue} from './queue';
import {askForEnd} from './realEnd';
import {openReceipts} from './receipts';
import {createRecovery} from './recovery';
import {checkSwitch, switchTo} from './switching';
import {createTaps} from './taps';
import {followCircumstances} from './triggers';
import {createTryLog} from './tryLog';

const NOTICES_REMEMBERED = 50;

/** The parts that work for one sign-in. Each is handed those made before it. */
async function assemble(runtime, userId) {
  const parts = {
    ...runtime,
    request: runtime.api.pinRequest(),
    now: runtime.services.time.now,
    // Stamps a punch and its sending, so that the server can see a wrong clock.
    phoneNow: () => toInstant(runtime.device.clock.now()),
    outbox: await openOutbox(runtime.device, userId, changes =>
      runtime.store.dispatch(punchesChanged(changes)),
    ),
  };
  parts.clockWatch = createClockWatch(parts);
  parts.recovery = createRecovery(parts, userId);
  parts.courier = createCourier(parts);
  parts.queue = createQueue(parts);
  parts.taps = createTaps(parts);
  parts.tryLog = createTryLog(parts);
  parts.steps = createClockIn(parts);
  parts.unfollow = followCircumstances(parts);
  return parts;
}

async function sendNow({store, outbox, queue}) {
  await outbox.updateEach(item => item.status === REFUSED, {
    status: WAITING,
    error: null,
  });
  await queue.send();
  return {left: selectWaitingPunches(store.getState()).length};
}

/** Clocking in and out, online or not. docs/offline.md describes how a punch travels. */
export function createPunchService(runtime) {
  let current = null;

  const signedIn =
    action =>
    async (...input) => {
      if (!current) throw new Refusal('signed_out');
      return action(current, ...input);
    };

  return {
    checkSite: signedIn(({steps}) => steps.checkSite()),
    allowCamera: signedIn(({tryLog, device}) =>
      tryLog.watch(() => allowCamera(device)),
    ),
    /** For a try that the screen itself saw fail. */
    noteRefusal: error => current?.tryLog.stopped(error),
    clockIn: signedIn(({steps}, attempt, stills) =>
      steps.clockIn(attempt, stills),
    ),
    startBreak: signedIn(({taps}) => taps.tap(BREAK_START)),
    endBreak: signedIn(({taps}) => taps.tap(BREAK_END)),
    clockOut: signedIn(({taps}) => taps.tap(CLOCK_OUT)),
    checkSwitch: signedIn(checkSwitch),
    switchTo: signedIn(switchTo),
    askManager: signedIn(({steps}, request) => steps.askManager(request)),
    askForEnd: signedIn(askForEnd),
    enrol: signedIn(enrol),

    tryAgain: signedIn(({taps}) => taps.tryAgain()),
    saveForLater: signedIn(({taps}) => taps.saveForLater()),

    /** Drops a punch that failed or was refused. A queued one can't be dropped. */
    discard: signedIn(async ({outbox}, clientId) => {
      if ([FAILED, REFUSED].includes(outbox.find(clientId)?.status)) {
        await outbox.remove(clientId);
      }
    }),

    /** One round of the queue, whatever the phone last said about its network. */
    sendWaiting: signedIn(({queue}) => queue.send()),

    /** Answers `{left}`, the number of punches that are still only on this phone. */
    sendNow: signedIn(sendNow),

    /** The same, with failed and lost punches too: for when the account is about to go. */
    sendEverything: signedIn(async parts => {
      await parts.recovery.run();
      await parts.taps.saveForLater();
      return sendNow(parts);
    }),

    watchRequest: () => current?.recovery.watchRequest(),

    eraseSelfies: signedIn(async ({outbox, device}) => {
      await outbox.updateEach(item => item.selfie, {selfie: false});
      await device.photos.clearCache();
    }),

    erasePositions: signedIn(async ({outbox, tryLog}) => {
      outbox.note({
        locationErasures: (outbox.notes().locationErasures ?? 0) + 1,
      });
      await outbox.updateEach(item => item.fix, {fix: null, distanceM: null});
      await outbox.updateEach(item => item.tries, {tries: []});
      await tryLog.clear();
    }),

    /** Remembers, across restarts, that the person has closed a notice about their punches. */
    dismissNotice: signedIn(({outbox}, key) => {
      const {dismissed = []} = outbox.notes();
      return outbox.note({
        dismissed: [...dismissed, key].slice(-NOTICES_REMEMBERED),
      });
    }),

    async start(userId) {
      current = await assemble(runtime, userId);
    },

    async stop() {
      const parts = current;
      current = null;
      parts?.unfollow();
      parts?.queue.stop();
      await parts?.outbox.close();
      await parts?.recovery.stop();
    },

    forget: userId =>
      Promise.all([
        openDisk(runtime.device, userId).wipe(),
        openReceipts(runtime.device).wipe(userId),
      ]),
  };
}
