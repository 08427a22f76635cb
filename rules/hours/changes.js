import {addDays} from '../calendar.js';
import {HOURS_FIELDS, HOURS_INPUTS, addsUp, withHours} from '../overtime.js';
import {
  fortnightOn,
  limitPeriod,
  policyOn,
  weekOf,
  workDateOf,
} from '../payRules.js';
import {datesOf, entriesAround} from './context.js';

// Which stored figures a change replaces. The rest stay as they are, even those that an earlier
// version worked out differently. A change to an entry's figures is `{before, after}`.

function isSame(a, b) {
  if (!a || !b || typeof a !== 'object') return (a ?? null) === (b ?? null);
  const keys = Object.keys(a);
  return (
    keys.length === Object.keys(b).length &&
    keys.every(key => isSame(a[key], b[key]))
  );
}

const differIn = (fields, a, b) =>
  fields.some(field => !isSame(a[field], b[field]));

const isChange = ({before, after}) => differIn(HOURS_FIELDS, before, after);

/** Whether a change moves any minute to another date or code, and not just its explanation. */
export const movesPay = ({before, after}) =>
  differIn(['workDate', 'hours'], before, after);

/** Whether saving `entry` over `stored`, which is null for a new one, can move any hours. */
export const canMoveHours = (stored, entry) =>
  !stored || differIn(HOURS_INPUTS, stored, entry);

/** Whether a save's figures need the entries around it. Those of a shift that is just running don't. */
export const needsNeighbours = (stored, entry) =>
  addsUp(entry) || Boolean(entry.continuesId || (stored && addsUp(stored)));

const byId = entries => new Map(entries.map(entry => [entry.id, entry]));

function afresh(org, person, entries) {
  const given = byId(entries);
  return withHours(org, person, entries).map(after => ({
    before: given.get(after.id),
    after,
  }));
}

/** The dates that an entry leaves and joins when it is saved. */
export function datesOfSave(org, stored, entry) {
  const date = workDateOf(org, entry.clockIn);
  const [from, to] = [stored?.workDate ?? date, date].sort();
  return {from, to};
}

/**
 * What saving `entry` over `stored` gives: that `entry` with its figures, and the `knockOn` changes
 * to `others`, the entries around it. Each week whose hours the save moves is worked out afresh.
 */
export function hoursAfterSave(org, person, others, stored, entry) {
  const all = afresh(org, person, [...others, entry]);
  const own = all.find(({before}) => before === entry);
  const changes = all.filter(change => change !== own && isChange(change));
  if (changes.length === 0) return {entry: own.after, knockOn: []};

  const unsaved = byId(
    withHours(org, person, stored ? [...others, stored] : others),
  );
  const moved = all
    .filter(change => change !== own)
    .map(({after}) => ({before: unsaved.get(after.id), after}))
    .filter(isChange)
    .flatMap(({before, after}) => [before, after]);
  const weekStart = ({workDate}) => weekOf(org, workDate).from;
  const saved = [stored, own.after].filter(each => each && addsUp(each));
  const weeks = new Set([...saved, ...moved].map(weekStart));
  return {
    entry: own.after,
    knockOn: changes.filter(({after}) => weeks.has(weekStart(after))),
  };
}

/** The same, on a phone, from all of the person's `entries` that it holds. */
export function previewSave(org, person, entries, entry) {
  const stored = entries.find(({id}) => id === entry.id) ?? null;
  if (!canMoveHours(stored, entry)) return {entry, knockOn: []};
  if (!needsNeighbours(stored, entry))
    return hoursAfterSave(org, person, [], stored, entry);
  const dates = datesOfSave(org, stored, entry);
  const unsaved = [{...entry, workDate: workDateOf(org, entry.clockIn)}];
  const others = entriesAround(org, person, entries, dates, unsaved).filter(
    other => other !== stored,
  );
  return hoursAfterSave(org, person, others, stored, entry);
}

/** Whether work from a date on can change an earlier entry: some rules weigh up its whole week. */
function looksAheadTo(date, entry, policy) {
  if (!policy.runHours && !policy.seventhDay) return false;
  const shared = limitPeriod(policy, addDays(date, -1));
  return datesOf(entry, policy).to >= shared.from;
}

/** The first date that a change of rules from a date reaches: it may cut short a fortnight that has begun. */
export function firstDateReached(org, person, from) {
  const start = from && fortnightOn(org, person, addDays(from, -1));
  return start && from < addDays(start, 14) ? start : from;
}

/** The changes to a person's entries once rules have changed from a date, or from null for always. */
export function hoursAfterRules(org, person, entries, start) {
  const from = firstDateReached(org, person, start);
  return afresh(org, person, entries)
    .filter(isChange)
    .filter(
      ({before}) =>
        !from ||
        before.workDate >= from ||
        looksAheadTo(from, before, policyOn(org, person, before.workDate)),
    );
}
