import {CLOCK_IN, wrongState} from '@punchwell/rules/punches';
import {selectFailedPunch, selectMySyncedEntries} from '@redux/punchSelectors';
import {isPunchOf} from '@redux/queuedEntries';
import {selectForeground} from '@redux/selectors';
import {watch} from '@redux/watch';

/**
 * Whether the failed punch needs no choice any more: the records show that it, or something
 * like it, did arrive, or the session is over. Queued, it is either a repeat or a late punch.
 */
function selectFailureOvertaken(state) {
  const failed = selectFailedPunch(state);
  if (!failed) return false;
  if (state.session.ended) return true;
  const entry = selectMySyncedEntries(state).find(each =>
    isPunchOf(each, failed),
  );
  return Boolean(
    entry && (failed.kind === CLOCK_IN || wrongState(entry, failed.kind)),
  );
}

/** Makes the queue follow the phone's circumstances. Returns the function that stops it. */
export function followCircumstances({store, queue, taps, clockWatch}) {
  const when = (selector, act) => {
    if (selector(store.getState())) act();
    return watch(store, selector, isSo => isSo && act());
  };
  const cleanups = [
    when(selectForeground, () => {
      clockWatch.check();
      queue.wake();
    }),
    when(({connection}) => connection.online, queue.wake),
    when(({connection}) => connection.reachable, queue.wake),
    when(selectFailureOvertaken, taps.saveForLater),
  ];
  return () => cleanups.forEach(cleanup => cleanup());
}
