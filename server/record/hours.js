import {HOURS_FIELDS, withHours} from '@punchwell/rules/overtime';

/** Just the computed columns of an entry. */
export const hoursIn = entry =>
  Object.fromEntries(HOURS_FIELDS.map(field => [field, entry[field]]));

/** `{before, after}` for each of a person's entries whose figures differ once worked out afresh. */
export function recomputed(org, user, entries) {
  const stored = new Map(entries.map(entry => [entry.id, entry]));
  return withHours(org, user, entries)
    .map(after => ({before: stored.get(after.id), after}))
    .filter(({before, after}) =>
      HOURS_FIELDS.some(field => before[field] !== after[field]),
    );
}
