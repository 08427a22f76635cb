import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import {createMutex} from '@utils/mutex';
import {storage} from './storage';

const CHANNEL_ID = 'shift-reminders';
const ASKED = 'device.notificationsAsked';

// iOS drops what exceeds 64, and some Android phones fire only about 26.
const MAX_REMINDERS = 25;
// Notifee throws on a time that has passed by the moment it checks.
const MARGIN_MS = 1000;

let tapListener = null;

async function hear({type, detail}) {
  if (type === EventType.PRESS) tapListener?.(detail.notification.id);
}

// Android tells this of a tap while the app is in the background.
notifee.onBackgroundEvent(hear);

/** Tells `listener` the id of each reminder that is tapped, beginning with any that started the app. */
function onOpen(listener) {
  tapListener = listener;
  notifee.getInitialNotification().then(
    initial => initial && tapListener?.(initial.notification.id),
    () => {},
  );
  const unsubscribe = notifee.onForegroundEvent(hear);
  return () => {
    tapListener = null;
    unsubscribe();
  };
}

async function permissionFrom(authorization) {
  if (authorization === AuthorizationStatus.NOT_DETERMINED) return 'unasked';
  if (authorization !== AuthorizationStatus.DENIED) return 'granted';
  // Android says "denied" before it has ever asked.
  const unasked = Platform.OS === 'android' && !(await storage.getItem(ASKED));
  return unasked ? 'unasked' : 'denied';
}

async function status() {
  const settings = await notifee.getNotificationSettings();
  return {
    notifications: await permissionFrom(settings.authorizationStatus),
    exactAlarms: settings.android.alarm !== AndroidNotificationSetting.DISABLED,
  };
}

// On Android, Notifee reads these texts as HTML.
const asText = text =>
  Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;')
    : text;

const notificationOf = ({id, title, body}) => ({
  id,
  title: asText(title),
  body: asText(body),
  android: {
    channelId: CHANNEL_ID,
    smallIcon: 'ic_notification',
    pressAction: {id: 'default'},
  },
  ios: {sound: 'default'},
});

const createChannel = name =>
  notifee.createChannel({
    id: CHANNEL_ID,
    name,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });

async function show(reminder, {channelName}) {
  await createChannel(channelName);
  await notifee.displayNotification(notificationOf(reminder));
}

async function schedule(reminder, exactAlarms) {
  const {at} = reminder;
  // One that is about to fire is left as it was scheduled before.
  if (at <= Date.now() + MARGIN_MS) return;
  // Without the permission Android drops an exact alarm silently. Late is better.
  const type = exactAlarms
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  await notifee.createTriggerNotification(notificationOf(reminder), {
    type: TriggerType.TIMESTAMP,
    timestamp: at,
    alarmManager: {type},
  });
}

async function replaceAll(all, {channelName}) {
  const wanted = all
    .filter(({at}) => at > Date.now())
    .sort((a, b) => a.at - b.at)
    .slice(0, MAX_REMINDERS);

  for (const id of await notifee.getTriggerNotificationIds()) {
    if (!wanted.some(reminder => reminder.id === id)) {
      await notifee.cancelTriggerNotification(id);
    }
  }

  await createChannel(channelName);
  // Each is set again, since a force-stop kills alarms but leaves their ids listed.
  const {exactAlarms} = await status();
  const errors = [];
  for (const reminder of wanted) {
    await schedule(reminder, exactAlarms).catch(error => errors.push(error));
  }
  if (errors.length > 0) throw errors[0];
}

// A sync that is still scheduling must not undo the cancelling at sign-out.
const runExclusive = createMutex();

/** Local notifications. `replaceAll` leaves exactly the nearest future ones scheduled, and `show` rings now. */
export const reminders = {
  status,
  onOpen,
  async request() {
    await notifee.requestPermission();
    await storage.setItem(ASKED, '1');
    return status();
  },
  replaceAll: (all, options) => runExclusive(() => replaceAll(all, options)),
  show: (reminder, options) => runExclusive(() => show(reminder, options)),
  cancelAll: () => runExclusive(() => notifee.cancelAllNotifications()),
};
