import {
  PERSON_RULES,
  nextWeekStart,
  pickRules,
} from '@punchwell/rules/payRules';
import {changeRules} from '@punchwell/rules/ruleChanges';

/** `from`, or null if `whose` entries all lie after it, so that no earlier rules need keeping. */
export async function startOfChange(tx, whose, from) {
  const earlier = await tx.get('entries', {...whose, workDate: {lt: from}});
  return earlier ? from : null;
}

/**
 * The columns to store for any of a person's rules that `asked` changes: from next week, or at
 * once if they have no entries yet.
 */
export async function personRulesAfter(w, user, asked) {
  const names = PERSON_RULES.filter(
    name => name in asked && asked[name] !== user[name],
  );
  if (names.length === 0) return {};
  const nextWeek = nextWeekStart(await w.org(), w.now);
  const from = await startOfChange(w.tx, {userId: user.id}, nextWeek);
  return changeRules(user, pickRules(asked, names), from);
}
