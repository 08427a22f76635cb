import {selectCurrentEntry, selectNeedsEnrolment} from '@redux/punchSelectors';
import {selectMyShifts} from '@redux/scheduleSelectors';
import {
  selectForeground,
  selectHasSynced,
  selectLanguage,
  selectMe,
} from '@redux/selectors';
import {watch} from '@redux/watch';
import i18n from '@translations/i18n';
import {remindersOf} from './reminderList';

const selectSyncing = state => state.connection.syncing;
const selectEnded = state => state.session.ended;
const selectLeadMin = state => selectMe(state)?.reminderLeadMin;

/** Keeps the person's reminders scheduled as local notifications. */
export function createReminders({store, device}) {
  let handedOver = null;
  let hasAsked = false;
  let cleanups = [];

  /** Shows the phone's prompt, and gives the status after it. */
  async function requestPermission() {
    const status = await device.reminders.request();
    scheduleAfresh();
    return status;
  }

  /** Asks once there is something to be reminded of, and never on top of enrolment's own prompts. */
  async function askIfDue(state) {
    if (hasAsked || !selectForeground(state) || selectNeedsEnrolment(state)) {
      return;
    }
    hasAsked = true;
    if ((await device.reminders.status()).notifications === 'unasked') {
      await requestPermission();
    }
  }

  function schedule() {
    const state = store.getState();
    if (cleanups.length === 0 || !selectHasSynced(state)) {
      return;
    }
    const t = i18n.getFixedT(selectLanguage(state));
    const wanted = selectEnded(state) ? [] : remindersOf(state, device, t);
    const channelName = t('schedule.reminder.channel');
    const summary = JSON.stringify([wanted, channelName]);
    // What fails is tried again after the next sync.
    if (summary !== handedOver) {
      handedOver = summary;
      device.reminders
        .replaceAll(wanted, {channelName})
        .catch(() => (handedOver = null));
    }
    if (wanted.length > 0) {
      askIfDue(state).catch(() => (hasAsked = false));
    }
  }

  /** While the app is away, the phone can lose alarms, or change its zone or its permissions. */
  function scheduleAfresh() {
    handedOver = null;
    schedule();
  }

  return {
    requestPermission,
    start() {
      cleanups = [
        watch(store, selectForeground, isBack => isBack && scheduleAfresh()),
        watch(store, selectSyncing, syncing => syncing || schedule()),
        ...[
          selectMyShifts,
          selectCurrentEntry,
          selectLeadMin,
          selectLanguage,
          selectEnded,
        ].map(selector => watch(store, selector, schedule)),
      ];
      scheduleAfresh();
    },
    stop: () => cleanups.splice(0).forEach(cleanup => cleanup()),
    signOut: () => device.reminders.cancelAll(),
  };
}
