import {showBanner} from './banner';

const TICK_MS = 5000;
// The computer was asleep, and the moment has gone.
const TOO_LATE_MS = 10 * 60000;

const PERMISSIONS = {default: 'unasked', granted: 'granted', denied: 'denied'};

// Safari on an iPhone has notifications only once the app is on the home screen.
const permission = () => window.Notification?.permission ?? 'denied';
const worker = async () => navigator.serviceWorker?.getRegistration();

async function ring({id, title, body}) {
  const isSeen = !document.hidden && document.hasFocus();
  const registration = await worker();
  if (isSeen || permission() !== 'granted' || !registration?.active) {
    return showBanner({title, body});
  }
  await registration.showNotification(title, {
    body,
    tag: id,
    icon: '/app/icon-192.png',
  });
}

/** Reminders that ring for as long as the page is open. Only a push vendor could wake a closed one. */
export function createReminders() {
  let waiting = [];

  function ringDue() {
    const now = Date.now();
    const due = waiting.filter(({at}) => at <= now && now - at < TOO_LATE_MS);
    waiting = waiting.filter(({at}) => at > now);
    due.forEach(ring);
  }
  setInterval(ringDue, TICK_MS);

  const status = async () => ({
    notifications: PERMISSIONS[permission()],
    onlyWhileOpen: true,
  });

  return {
    status,
    async request() {
      // A browser holds a prompt that nobody clicked for against the site.
      if (navigator.userActivation.isActive) {
        await window.Notification?.requestPermission();
      }
      return status();
    },
    async replaceAll(all) {
      ringDue();
      waiting = all.filter(({at}) => at > Date.now());
    },
    show: ring,
    async cancelAll() {
      waiting = [];
      const shown = await (await worker())?.getNotifications?.();
      shown?.forEach(notification => notification.close());
    },
  };
}
