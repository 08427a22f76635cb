import {
  PERSON_RULES,
  nextWeekStart,
  pickRules,
} from '@punchwell/rules/payRules';
import {changeRules} from '@punchwell/rules/ruleChanges';
import {restate} from './restate.js';

/** `from`, or null if `whose` entries all lie after it, so that no earlier rules need keeping. */
export async function startOfChange(tx, whose, from) {
  const earlier = await tx.get('entries', {...whose, workDate: {lt: from}});
  return earlier ? from : null;
}

/**
 * The columns to store for any of a person's rules that `asked` changes: from next week, or at
 * once if they have no entries yet. A fortnight that this cuts short is restated.
 */
export async function personRulesAfter(w, user, asked, actorId) {
  const names = PERSON_RULES.filter(
    name => name in asked && asked[name] !== user[name],
  );
  if (names.length === 0) return {};
  const nextWeek = nextWeekStart(await w.org(), w.now);
  const from = await startOfChange(w.tx, {userId: user.id}, nextWeek);
  const rules = changeRules(user, pickRules(asked, names), from);
  await restate(w, [{...user, ...rules}], {from, actorId});
  return rules;
}
