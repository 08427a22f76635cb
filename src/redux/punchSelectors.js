import {msBetween, toInstant} from '@punchwell/rules/calendar';
import {assignedSites} from '@punchwell/rules/geofence';
import {LOCK_MS} from '@punchwell/rules/lockout';
import {byClockIn} from '@punchwell/rules/overtime';
import {isProvisional, runningEntry} from '@punchwell/rules/provisional';
import {SKEW_LIMIT_MS, later} from '@punchwell/rules/punches';
import {createSelector} from '@reduxjs/toolkit';
import {withQueuedPunches} from './queuedEntries';
import {selectMyShifts} from './scheduleSelectors';
import {
  listOf,
  rowsOf,
  selectMe,
  selectOrg,
  selectSites,
  selectUserId,
} from './selectors';
import {ASK_END, FAILED, REFUSED, SENDING, WAITING} from './slices/punches';

const selectItems = state => state.punches.items;

const firstWith = status => state =>
  selectItems(state).find(item => item.status === status) ?? null;

/** The punch that is being sent live, or null. */
export const selectSendingPunch = firstWith(SENDING);

/** The punch that failed and is yet to be sent, saved for later or discarded, or null. */
export const selectFailedPunch = firstWith(FAILED);

/** All that only this phone is known to hold, oldest first: queued, failed and refused. */
export const selectWaitingPunches = createSelector([selectItems], items =>
  items.filter(({status}) => [WAITING, FAILED, REFUSED].includes(status)),
);

/** The keys of the notices that I have closed. */
export const selectDismissed = createSelector(
  [state => state.punches.notes.dismissed],
  keys => new Set(keys),
);

/** What to add to the phone's clock. Queued punches have the phone's time, so timers do while any wait. */
export const selectClockOffsetMs = state =>
  selectItems(state).some(({status}) => status === WAITING)
    ? 0
    : state.connection.clockOffsetMs;

const mine = kind => state => rowsOf(kind)(state, selectUserId(state));

/** My entries as the server last told them. */
export const selectMySyncedEntries = createSelector(
  [mine('entries')],
  entries => [...entries].sort(byClockIn),
);

const selectMyPendingCorrections = createSelector(
  [mine('corrections')],
  requests => requests.filter(({status}) => status === 'pending'),
);

/**
 * My entries in clock-in order, with queued punches applied and their hours worked out. One that
 * the queue changes has `waiting`; one that the server has never seen also has `onPhoneOnly`.
 */
export const selectMyEntries = createSelector(
  [
    selectOrg,
    selectMe,
    listOf('sites'),
    listOf('jobs'),
    selectMySyncedEntries,
    selectMyPendingCorrections,
    selectMyShifts,
    selectItems,
  ],
  (org, person, sites, jobs, entries, requests, shifts, items) => {
    const queued = items.filter(
      ({status, kind}) => status === WAITING && kind !== ASK_END,
    );
    const synced = {person, sites, jobs, entries, requests, shifts};
    return org && queued.length > 0
      ? withQueuedPunches(org, synced, queued).sort(byClockIn)
      : entries;
  },
);

// A phone whose clock is behind can queue a shift that seems to start before the last one.
const isQueuedClockIn = entry =>
  entry.onPhoneOnly && !entry.clockOut && !isProvisional(entry);

/** The entry that I am working on, or null. It may be held, or provisional. */
export const selectCurrentEntry = createSelector(
  [selectMyEntries],
  entries => entries.find(isQueuedClockIn) ?? runningEntry(entries),
);

/** The sites where I may clock in. */
export const selectMySites = createSelector(
  [selectMe, selectSites],
  (me, sites) => (me ? assignedSites(me, Object.values(sites)) : []),
);

/** Whether I must enrol before I can clock in. */
export function selectNeedsEnrolment(state) {
  const me = selectMe(state);
  return Boolean(me?.faceCheck && !me.enrolledAt);
}

/** When the face lock ends, or null if there is none at `now`. */
export function selectLockedUntil(state, now) {
  const {lock} = state.punches.notes;
  const {faceCheck, lockedUntil: synced} = selectMe(state) ?? {};
  if (!faceCheck) return null;
  const until = lock ? later(synced, lock.serverUntil) : synced;
  const leftMs = until ? msBetween(toInstant(now), until) : 0;
  // More than a whole lock to go means that this clock is wrong, and the server decides.
  return leftMs > 0 && leftMs <= LOCK_MS + SKEW_LIMIT_MS ? until : null;
}
