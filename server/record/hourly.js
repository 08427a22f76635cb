import {nextWeekStart} from '@punchwell/rules/payRules';
import {changeHourly} from '@punchwell/rules/ruleChanges';

/** `from`, or null if `whose` entries all lie after it, so that no earlier rules need keeping. */
export async function startOfChange(tx, whose, from) {
  const earlier = await tx.get('entries', {...whose, workDate: {lt: from}});
  return earlier ? from : null;
}

/**
 * The `{hourly, pastHourly}` to store when a person's `hourly` changes: from next week, or
 * at once if they have no entries yet.
 */
export async function hourlyChange(w, user, hourly) {
  const nextWeek = nextWeekStart(await w.org(), w.now);
  const from = await startOfChange(w.tx, {userId: user.id}, nextWeek);
  return changeHourly(user, hourly, from);
}
