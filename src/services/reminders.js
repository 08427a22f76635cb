import {selectMyLeave} from '@redux/leaveSelectors';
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
import {createReminderLog} from './reminderLog';

const selectSyncing = state => state.connection.syncing;
const selectEnded = state => state.session.ended;
const selectLeadMin = state => selectMe(state)?.reminderLeadMin;

/** Keeps the person's reminders scheduled as local notifications. */
export function createReminders({store, device}) {
  const log = createReminderLog(device);
  let handedOver = null;
  let underWay = Promise.resolve();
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

  async function showOverdue(wanted, asking, options) {
    for (const reminder of await log.overdueAmong(wanted)) {
      await asking;
      if (cleanups.length > 0) await device.reminders.show(reminder, options);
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
    const coming = wanted.filter(({at}) => at > device.clock.now());
    const summary = JSON.stringify([coming, channelName]);
    // What fails is tried again after the next sync.
    const replacing =
      summary !== handedOver &&
      device.reminders
        .replaceAll(coming, {channelName})
        .catch(() => (handedOver = null));
    handedOver = summary;
    const asking =
      wanted.length > 0 && askIfDue(state).catch(() => (hasAsked = false));
    const showing = showOverdue(wanted, asking, {channelName}).catch(() => {});
    underWay = Promise.all([underWay, replacing, showing]).then(() => {});
  }

  /** While the app is away, the phone can lose alarms, or change its zone or its permissions. */
  function scheduleAfresh() {
    handedOver = null;
    schedule();
  }

  return {
    requestPermission,
    /** Sets them all again, and resolves once the phone has them. */
    renew() {
      scheduleAfresh();
      return underWay;
    },
    async start() {
      await log.load();
      cleanups = [
        watch(store, selectForeground, isBack => isBack && scheduleAfresh()),
        watch(store, selectSyncing, syncing => syncing || schedule()),
        ...[
          selectMyShifts,
          selectMyLeave,
          selectCurrentEntry,
          selectLeadMin,
          selectLanguage,
          selectEnded,
        ].map(selector => watch(store, selector, schedule)),
      ];
      scheduleAfresh();
    },
    stop: () => cleanups.splice(0).forEach(cleanup => cleanup()),
    signOut: () => Promise.all([device.reminders.cancelAll(), log.clear()]),
  };
}
