import {overlaps} from '../entryChecks.js';
import {hoursDifference} from '../payCodes.js';
import {countedAmong} from '../standing.js';
import {
  datesOfSave,
  hoursAfterRules,
  movesPay,
  previewSave,
} from './changes.js';
import {entriesAround} from './context.js';

/**
 * What saving `entry` would do to a person's pay: the `hours` that each of some `dates` would gain,
 * and whether any of that is because an earlier version's figure `wasOutdated`.
 */
export function payEffect(org, person, entries, entry) {
  const counted = countedAmong(entries);
  const stored = counted.find(({id}) => id === entry.id);
  if (counted.some(other => other !== stored && overlaps(other, entry))) {
    return {dates: [], wasOutdated: false};
  }

  const {entry: saved, knockOn} = previewSave(org, person, counted, entry);
  const old = [stored, ...knockOn.map(({before}) => before)].filter(Boolean);
  const fresh = [saved, ...knockOn.map(({after}) => after)];
  const hoursOn = (date, list) =>
    list.filter(({workDate}) => workDate === date).flatMap(({hours}) => hours);
  const dates = [...new Set([...old, ...fresh].map(({workDate}) => workDate))]
    .sort()
    .map(date => ({
      date,
      hours: hoursDifference(hoursOn(date, old), hoursOn(date, fresh)),
    }))
    .filter(({hours}) => hours.length > 0);

  const around = entriesAround(
    org,
    person,
    counted,
    datesOfSave(org, stored, entry),
  );
  const wasOutdated =
    dates.length > 0 &&
    hoursAfterRules(org, person, around, null).some(
      change => old.includes(change.before) && movesPay(change),
    );
  return {dates, wasOutdated};
}
