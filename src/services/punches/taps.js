import {MINUTE_MS, msBetween} from '@punchwell/rules/calendar';
import {isProvisional} from '@punchwell/rules/provisional';
import {CLOCK_IN, CLOCK_OUT, wrongState} from '@punchwell/rules/punches';
import {Refusal} from '@punchwell/rules/refusal';
import {partAt} from '@punchwell/rules/switches';
import {
  selectCurrentEntry,
  selectFailedPunch,
  selectMyEntries,
  selectMySites,
} from '@redux/punchSelectors';
import {isPunchOf} from '@redux/queuedEntries';
import {selectOffline} from '@redux/selectors';
import {FAILED, SENDING, SENT, WAITING} from '@redux/slices/punches';
import {createMutex} from '@utils/mutex';
import {fixForSites} from '../position';
import {createLiveSender} from './live';
import {writePunch} from './write';

/** A live punch takes the server's time, so an older one is queued, to keep its own. */
const LIVE_RETRY_MS = MINUTE_MS;

/** The one path of every punch: onto the disk, then live or into the queue. */
export function createTaps(parts) {
  const {store, device, outbox, courier, queue, clockWatch, phoneNow} = parts;
  const sendLive = createLiveSender(parts);
  const underWay = new Map();
  const runExclusive = createMutex();

  const failedPunch = () => selectFailedPunch(store.getState());
  const isRecent = ({at}) =>
    Math.abs(msBetween(at, phoneNow())) <= LIVE_RETRY_MS;
  const mustQueue = () =>
    selectOffline(store.getState()) ||
    outbox.items().some(({status}) => status === WAITING);

  /** One at a time. A second tap on the same button is the first one again. */
  function press(button, task) {
    if (!underWay.has(button)) {
      const done = runExclusive(task).finally(() => underWay.delete(button));
      underWay.set(button, done);
    }
    return underWay.get(button);
  }

  /** Refuses a punch that can't be made now. Answers with the entry that it is for. */
  function checkAllowed(kind) {
    if (failedPunch()) throw new Refusal('punch_undecided');
    const entry = selectCurrentEntry(store.getState());
    if (kind === CLOCK_IN && isProvisional(entry)) return entry;
    const code = wrongState(entry, kind);
    if (code) throw new Refusal(code);
    return entry;
  }

  const write = (fields, stills) =>
    writePunch(
      parts,
      {status: mustQueue() ? WAITING : SENDING, ...fields},
      stills,
    );

  async function dispatch(item) {
    const status =
      item.status === SENDING ? await sendLive(item.clientId) : WAITING;
    if (status === SENT) clockWatch.reset();
    if (status === FAILED) queue.wakeAfterFailure();
    else queue.wake();
    const entries = selectMyEntries(store.getState());
    const named = entries.find(entry => isPunchOf(entry, item));
    const stored = outbox.find(item.clientId);
    return {
      status: stored?.status === WAITING ? WAITING : status,
      clientId: item.clientId,
      entry: named ? partAt(named, entries) : null,
      error: stored?.error ?? null,
    };
  }

  async function resume(failed, status) {
    await outbox.update(failed.clientId, {status, error: null});
    return dispatch({...failed, status});
  }

  function tryAgain(failed) {
    // Only the queue opens a seal.
    const isLive = isRecent(failed) && !failed.sealed && !mustQueue();
    return resume(failed, isLive ? SENDING : WAITING);
  }

  async function attachPosition(item) {
    const erasures = outbox.notes().locationErasures;
    const fix = await fixForSites(device, selectMySites(store.getState()));
    if (erasures !== outbox.notes().locationErasures) return;
    if (await courier.attachPosition(item, fix)) queue.wake();
  }

  const withFailed = (button, choose) => () =>
    press(button, () => (failedPunch() ? choose(failedPunch()) : null));

  return {
    checkAllowed,
    write,

    /** Answers `{status, clientId, entry, error}`, or rejects with a refusal. */
    tap(kind, {stills, ...fields} = {}) {
      const at = phoneNow();
      return press(kind, async () => {
        const failed = failedPunch();
        if (failed?.kind === kind && isRecent(failed)) return tryAgain(failed);
        const entry = checkAllowed(kind);
        const entryId =
          kind === CLOCK_IN ? undefined : (entry.clientId ?? entry.id);
        const item = await write({kind, at, entryId, ...fields}, stills);
        if (kind === CLOCK_OUT) attachPosition(item).catch(() => {});
        return dispatch(item);
      });
    },

    tryAgain: withFailed('tryAgain', tryAgain),
    saveForLater: withFailed('save', failed => resume(failed, WAITING)),
  };
}
