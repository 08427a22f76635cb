const KEY = 'reminderLog';

const keyOf = ({id, startsAt}) => `${id} ${startsAt}`;

/**
 * Remembers when each coming shift's reminder rings or rang. So one whose time has passed, because
 * the shift or the lead changed, can be told from one that has been given.
 */
export function createReminderLog({storage, clock}) {
  let log = {};

  return {
    async load() {
      log = JSON.parse((await storage.getItem(KEY).catch(() => null)) ?? '{}');
    },

    /** Takes all the reminders that are wanted, and gives those that are overdue. Each is given once. */
    async overdueAmong(reminders) {
      const now = clock.now();
      const next = Object.fromEntries(
        Object.entries(log).filter(
          ([, {at, startsAt}]) => at <= now && now < startsAt,
        ),
      );
      const coming = reminders.filter(({startsAt}) => now < startsAt);
      const overdue = coming.filter(
        each => each.at <= now && !next[keyOf(each)],
      );
      for (const reminder of coming) {
        const {at, startsAt} = reminder;
        next[keyOf(reminder)] ??= {at, startsAt};
      }
      const text = JSON.stringify(next);
      const isNew = text !== JSON.stringify(log);
      log = next;
      if (isNew) await storage.setItem(KEY, text).catch(() => {});
      return overdue;
    },

    clear: () => storage.removeItem(KEY),
  };
}
