import {openFolder} from './disk.js';
import {createLinks} from './links.js';

const MAX_SCHEDULED = 25;

/** Local notifications. They outlast a restart, and fire when the phone's clock reaches them. */
export function createReminders({controls, disk, clock, onNotification}) {
  const folder = openFolder(disk, 'reminders');
  const scheduled = () => folder.read('scheduled') ?? [];
  const delivered = () => folder.read('delivered') ?? [];

  const taps = createLinks();

  function deliver(due) {
    if (controls.get().notifications === 'granted') {
      folder.write('delivered', [...delivered(), ...due]);
      due.forEach(reminder => onNotification(reminder));
    }
  }

  function fireDue() {
    const now = clock.now();
    const due = scheduled().filter(({at}) => at <= now);
    if (due.length === 0) {
      return;
    }
    folder.write('scheduled', scheduled().slice(due.length));
    deliver(due);
  }

  async function status() {
    const {notifications, exactAlarms} = controls.get();
    return {notifications, exactAlarms};
  }

  return {
    status,
    onOpen: taps.subscribe,
    async request() {
      if (controls.get().notifications === 'unasked') {
        controls.set({notifications: 'granted'});
      }
      return status();
    },
    async replaceAll(reminders) {
      fireDue();
      const nearest = reminders
        .filter(({at}) => at > clock.now())
        .sort((a, b) => a.at - b.at)
        .slice(0, MAX_SCHEDULED);
      folder.write('scheduled', nearest);
    },
    show: async reminder => deliver([reminder]),
    async cancelAll() {
      fireDue();
      folder.remove('scheduled');
    },

    // For the preview and for tests.
    fireDue,
    tap: ({id}) => taps.open(id),
    scheduled() {
      fireDue();
      return scheduled();
    },
    delivered() {
      fireDue();
      return delivered();
    },
  };
}
