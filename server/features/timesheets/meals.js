import {mealChoiceOf} from '@punchwell/rules/meals';
import {Refusal} from '@punchwell/rules/refusal';
import {findFor} from '../../access/scope.js';
import {restateWaiting} from '../../record/restate.js';
import {saveEntry} from '../../record/saveEntry.js';
import {checkVersion} from './edits.js';

/** Records whether an entry's missed meals earn the premium. A `choice` of null asks the question again. */
export const decideMeals = (ctx, actor, id, body) =>
  ctx.write(actor.orgId, async w => {
    const {choice, version, meals: seen, reason} = body;
    const {userId} = await findFor(w.tx, actor, 'review', 'entries', id);
    await restateWaiting(w, userId);
    const entry = await w.tx.get('entries', {id});
    const meals = entry.missedMeals.map(({meal}) => meal);
    if (meals.length === 0) throw new Refusal('no_meal_missed');
    // A second tap, or a retry after a lost answer.
    if (choice === mealChoiceOf(entry)) return entry;
    checkVersion(entry, version);
    // Later work that day can add a missed meal to an entry, without a new version.
    if (seen && seen.join() !== meals.join()) {
      throw new Refusal('entry_changed', {entryId: id});
    }
    return saveEntry(
      w,
      entry,
      {mealDecision: choice && {choice, meals}},
      {actorId: actor.id, cause: 'meal', reason: reason || null},
    );
  });
