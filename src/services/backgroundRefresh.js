import {holdEmployers} from './employers';

async function refreshEmployer({services}) {
  const {punches, sync, reminders, cache} = services;
  await punches.sendWaiting();
  await sync.now();
  await reminders.renew();
  await cache.flush();
}

/**
 * What a closed app does when the phone wakes it: for each employer, it sends the waiting punches,
 * syncs, and renews the reminders. It works through the open app's runtimes if there are any. Those
 * read a position only in the foreground.
 */
export async function refreshInBackground(parts) {
  const {employers, release} = holdEmployers(parts);
  try {
    await employers.ready;
    await Promise.allSettled(employers.runtimes().map(refreshEmployer));
  } finally {
    await release();
  }
}
