import {
  emitter,
  mockStorage,
  nativeError,
  startPhone,
} from './support/startPhone';

const NOW = Date.parse('2027-01-08T09:00:00Z');
const MINUTE = 60_000;
const reminder = (id, inMs) => ({
  id,
  at: NOW + inMs,
  title: 'Shift at 10:00',
  body: 'Dock Street',
});

beforeEach(() => jest.useFakeTimers({now: NOW}));
afterEach(() => jest.useRealTimers());

function setUp(os, {authorizationStatus = 1, alarm = 1} = {}) {
  const scheduled = new Map();
  const settings = async () =>
    os === 'ios'
      ? {authorizationStatus, ios: {}}
      : {authorizationStatus, android: {alarm}};
  const native = {
    ...emitter,
    ANDROID_API_LEVEL: 35,
    getNotificationSettings: settings,
    requestPermission: settings,
    displayNotification: jest.fn(async () => {}),
    createChannel: jest.fn(async () => {}),
    createTriggerNotification: jest.fn(async (notification, trigger) => {
      scheduled.set(notification.id, {notification, trigger});
    }),
    getTriggerNotificationIds: async () => [...scheduled.keys()],
    cancelTriggerNotification: async id => scheduled.delete(id),
    cancelAllNotificationsWithIds: async ([id]) => scheduled.delete(id),
    cancelAllNotifications: async () => scheduled.clear(),
  };
  startPhone(os, {NotifeeApiModule: native});
  mockStorage();
  const {reminders} = require('../../device/reminders');
  return {
    native,
    scheduled,
    reminders,
    replace: (...all) =>
      reminders.replaceAll(all, {channelName: 'Shift reminders'}),
    ids: () => [...scheduled.keys()],
  };
}

describe.each(['ios', 'android'])('on %s', os => {
  test('one that is overdue is shown at once', async () => {
    const {reminders, native} = setUp(os);
    await reminders.show(reminder('late', -MINUTE), {channelName: 'Shifts'});
    expect(native.displayNotification).toHaveBeenCalledWith(
      expect.objectContaining({id: 'late', title: 'Shift at 10:00'}),
    );
  });

  test('a moved shift moves its reminder, and a deleted one loses it', async () => {
    const {replace, scheduled, ids} = setUp(os);
    await replace(
      reminder('moved', 5 * MINUTE),
      reminder('deleted', 9 * MINUTE),
    );
    await replace(reminder('moved', 65 * MINUTE));
    expect(ids()).toEqual(['moved']);
    expect(scheduled.get('moved')).toMatchObject({
      notification: {title: 'Shift at 10:00', body: 'Dock Street'},
      trigger: {timestamp: NOW + 65 * MINUTE},
    });
  });

  test('a past reminder, on which the library throws, costs no other', async () => {
    const {replace, ids} = setUp(os);
    await replace(
      reminder('past', -MINUTE),
      reminder('now', 0),
      reminder('next', MINUTE),
    );
    expect(ids()).toEqual(['next']);
  });

  test('a sync just before a reminder fires leaves it alone', async () => {
    const {replace, ids, native} = setUp(os);
    await replace(reminder('due', MINUTE));
    jest.setSystemTime(NOW + MINUTE - 300);
    await replace(reminder('due', MINUTE));
    expect(ids()).toEqual(['due']);
    expect(native.createTriggerNotification).toHaveBeenCalledTimes(1);
  });
});

test('only the nearest 25 are scheduled', async () => {
  const {replace, ids} = setUp('ios');
  const all = Array.from({length: 70}, (_, n) =>
    reminder(`${n}`, (n + 1) * MINUTE),
  );
  await replace(...[...all].reverse());
  expect(ids()).toEqual(all.slice(0, 25).map(({id}) => id));
});

test('one that the phone refuses is reported after the rest are set', async () => {
  const {replace, ids, native} = setUp('android');
  native.createTriggerNotification.mockRejectedValueOnce(
    nativeError('unknown', 'Too many alarms'),
  );
  await expect(
    replace(reminder('a', MINUTE), reminder('b', 2 * MINUTE)),
  ).rejects.toThrow('Too many alarms');
  expect(ids()).toEqual(['b']);
  await replace(reminder('c', MINUTE));
  expect(ids()).toEqual(['c']);
});

test('signing out during a sync leaves no reminder', async () => {
  const {replace, reminders, ids} = setUp('android');
  await Promise.all([replace(reminder('a', MINUTE)), reminders.cancelAll()]);
  expect(ids()).toEqual([]);
});

test.each([
  [1, 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
  [-1, 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
  [0, 'SET_AND_ALLOW_WHILE_IDLE'],
])("Android's alarm setting %i gives %s", async (alarm, type) => {
  const {replace, reminders, scheduled, native} = setUp('android', {alarm});
  const {AlarmType} = require('@notifee/react-native');
  await replace(reminder('a', MINUTE));
  const [[channel]] = native.createChannel.mock.calls;
  expect(channel.name).toBe('Shift reminders');
  expect(scheduled.get('a')).toMatchObject({
    notification: {
      android: {channelId: channel.id, smallIcon: 'ic_notification'},
    },
    trigger: {alarmManager: {type: AlarmType[type]}},
  });
  expect((await reminders.status()).exactAlarms).toBe(alarm !== 0);
});

test.each([
  ['android', 'R&amp;D &lt;b&gt; wing'],
  ['ios', 'R&D <b> wing'],
])("on %s, a site's name is shown as it was typed", async (os, sent) => {
  const {replace, scheduled} = setUp(os);
  await replace({
    ...reminder('a', MINUTE),
    title: 'R&D <b> wing',
    body: 'R&D <b> wing',
  });
  expect(scheduled.get('a').notification).toMatchObject({
    title: sent,
    body: sent,
  });
});

test('Android\'s "denied" counts only once the person has been asked', async () => {
  const {reminders} = setUp('android', {authorizationStatus: 0});
  expect((await reminders.status()).notifications).toBe('unasked');
  expect((await reminders.request()).notifications).toBe('denied');
});

test.each([
  [-1, 'unasked'],
  [0, 'denied'],
  [1, 'granted'],
  [2, 'granted'],
])("iOS's status %i is %s", async (authorizationStatus, notifications) => {
  const {reminders} = setUp('ios', {authorizationStatus});
  expect(await reminders.status()).toEqual({notifications, exactAlarms: true});
});

test('a tapped reminder is heard, whether it starts the app or finds it running', async () => {
  const {native, reminders} = setUp('android');
  const {DeviceEventEmitter} = require('react-native');
  native.getInitialNotification = async () => ({notification: {id: 'first'}});
  const heard = [];
  const stop = reminders.onOpen(id => heard.push(id));
  await jest.advanceTimersByTimeAsync(0);
  const emit = (type, id) =>
    DeviceEventEmitter.emit('app.notifee.notification-event', {
      type,
      detail: {notification: {id}},
    });
  emit(3, 'only delivered');
  emit(1, 'second');
  stop();
  emit(1, 'too late');
  expect(heard).toEqual(['first', 'second']);
});
