import BackgroundFetch from 'react-native-background-fetch';

const SCHEDULE = {
  // The least that either system allows. Each decides for itself when, and whether.
  minimumFetchInterval: 15,
  // The rest is for Android: also once the app is swiped away, and after a restart.
  stopOnTerminate: false,
  startOnBoot: true,
  enableHeadless: true,
  requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
};

/** Has the phone call `work` now and then, also while the app is closed. Call it as the bundle loads. */
export function startBackgroundRefresh(work) {
  // The system wakes an app less often if a task isn't finished, whatever became of it.
  const finish = taskId => BackgroundFetch.finish(taskId);
  async function run(taskId) {
    await work().catch(() => {});
    finish(taskId);
  }

  BackgroundFetch.registerHeadlessTask(async ({taskId, timeout}) =>
    timeout ? finish(taskId) : run(taskId),
  );
  // iOS refuses while Background App Refresh is switched off.
  BackgroundFetch.configure(SCHEDULE, run, finish).catch(() => {});
}
