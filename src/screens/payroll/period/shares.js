import {groupByPerson} from '@punchwell/rules/totals';

const PARTS = ['totals', 'adjustments', 'difference', 'confirmations'];

/** By user id, each person's `{totals, adjustments, difference, answer}` in a period. */
export function sharesOf(period) {
  const groups = PARTS.map(part => groupByPerson(period[part]));
  const userIds = new Set(groups.flatMap(group => [...group.keys()]));
  return new Map(
    [...userIds].map(userId => {
      const [totals, adjustments, difference, [answer]] = groups.map(
        group => group.get(userId) ?? [],
      );
      return [userId, {totals, adjustments, difference, answer}];
    }),
  );
}

export const NO_SHARE = {totals: [], adjustments: [], difference: []};
