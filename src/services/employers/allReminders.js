import {FIRST} from './ownDevice';

const SEPARATOR = '@';

/** The employer that a scheduled reminder belongs to. */
export const employerOfReminder = id => id.split(SEPARATOR)[1] ?? FIRST;

/**
 * The phone keeps one list of reminders, so each employer's are joined into it. Nothing is handed
 * over until `loaded`, or the first employer to start would cancel the others'. `labelOf(id)`
 * names an employer, where the person has several.
 */
export function joinReminders(reminders, {loaded, labelOf}) {
  const wanted = new Map();
  let options = null;

  function marked([employerId, list]) {
    const label = labelOf(employerId);
    return list.map(reminder => ({
      ...reminder,
      ...(employerId !== FIRST && {id: reminder.id + SEPARATOR + employerId}),
      ...(label && {body: `${label} · ${reminder.body}`}),
    }));
  }

  async function handOver() {
    await loaded();
    await reminders.replaceAll([...wanted].flatMap(marked), options);
  }

  return {
    of: employerId => ({
      replaceAll(list, given) {
        wanted.set(employerId, list);
        options = given;
        return handOver();
      },
      async show(reminder, given) {
        await loaded();
        await reminders.show(marked([employerId, [reminder]])[0], given);
      },
      async cancelAll() {
        wanted.delete(employerId);
        await reminders.cancelAll();
        if (wanted.size > 0) await handOver();
      },
    }),
  };
}
