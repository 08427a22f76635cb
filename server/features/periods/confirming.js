import {
  areSameFigures,
  confirmationStatus,
  figuresIn,
} from '@punchwell/rules/confirmations';
import {workDateOf} from '@punchwell/rules/payRules';
import {Refusal} from '@punchwell/rules/refusal';
import {groupByPerson} from '@punchwell/rules/totals';
import {findPersonFor} from '../../access/scope.js';
import {within} from '../../record/entries.js';
import {findPeriod} from '../../record/periods.js';
import {readPayLines} from '../../record/recordLines.js';

/** The last answer that each person has given about a period. */
async function latestAnswers(db, where) {
  const answers = await db.list('confirmations', where, {
    orderBy: ['revision'],
  });
  return [...groupByPerson(answers).values()].map(own => own.at(-1));
}

/** Records that a person agrees with their hours or, with a `note`, what is wrong with them. */
export const confirmHours = (ctx, caller, from, {figures: seen, note = ''}) =>
  ctx.write(caller.orgId, async w => {
    const {id: userId} = await findPersonFor(
      w.tx,
      caller,
      'seeHours',
      caller.id,
    );
    const org = await w.org();
    const period = await findPeriod(w.tx, org, from, w.now);
    if (workDateOf(org, w.now) <= period.to)
      throw new Refusal('period_not_ended');
    const {lines} = await readPayLines(w.tx, org.id, date => ({
      userId,
      [date]: within(period),
    }));
    const figures = figuresIn(period, lines);
    if (!areSameFigures(seen, figures)) throw new Refusal('figures_changed');

    const status = note ? 'disputed' : 'confirmed';
    const [last] = await latestAnswers(w.tx, {userId, from});
    const isRepeat =
      last?.note === note && confirmationStatus(last, figures) === status;
    return isRepeat
      ? last
      : w.insert('confirmations', {
          userId,
          from,
          to: period.to,
          status,
          figures,
          note,
          createdAt: w.now,
        });
  });

/** Everyone's last answer about a period, `lapsed` where their hours have changed since. */
export async function confirmationsOf(db, {id: orgId}, period) {
  const answers = await latestAnswers(db, {orgId, from: period.from});
  if (answers.length === 0) return [];
  const {lines} = await readPayLines(db, orgId, date => ({
    [date]: within(period),
  }));
  const record = groupByPerson(lines);
  return answers.map(answer => ({
    ...answer,
    status: confirmationStatus(
      answer,
      figuresIn(period, record.get(answer.userId) ?? []),
    ),
  }));
}
