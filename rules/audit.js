import {plainBreaks} from './entryChecks.js';
import {groupBy} from './totals.js';

// How each audited field is written as text. Positions and face scores are never audited,
// so erasing them leaves the history whole.
const RECORDED = {
  clockIn: entry => entry.clockIn,
  breaks: entry => JSON.stringify(plainBreaks(entry.breaks)),
  clockOut: entry => entry.clockOut,
  siteId: entry => entry.siteId,
  jobId: entry => entry.jobId ?? null,
  standing: entry => entry.standing,
  mealDecision: entry => entry.mealDecision?.choice ?? null,
  flags: entry => JSON.stringify(entry.openFlags),
};

// These follow from the times, so they are audited only when a change of rules moves them.
const COMPUTED = {
  workDate: entry => entry.workDate,
  workedMin: entry => String(entry.workedMin),
  overtimeMin: entry => String(entry.overtimeMin),
  hours: entry => JSON.stringify(entry.hours, ['code', 'minutes']),
};

// A clock-out's position nearly always follows it within seconds, which is no part of its history.
const PUNCHED = {
  ...RECORDED,
  flags: entry =>
    JSON.stringify(entry.openFlags.filter(flag => flag !== 'no_position')),
};

const BY_CAUSE = {rules: COMPUTED, punch: PUNCHED};

const FIELD_ORDER = Object.keys({...RECORDED, ...COMPUTED});
const JSON_FIELDS = ['breaks', 'flags', 'workedMin', 'overtimeMin', 'hours'];

/** `{field, oldValue, newValue}` for each audited field that differs. Values are text or null. */
export const auditChanges = (before, after, cause) =>
  Object.entries(BY_CAUSE[cause] ?? RECORDED)
    .map(([field, textOf]) => ({
      field,
      oldValue: textOf(before),
      newValue: textOf(after),
    }))
    .filter(({oldValue, newValue}) => oldValue !== newValue);

/** Orders an entry's audit rows, oldest first. */
export const byAuditOrder = (a, b) =>
  a.version - b.version ||
  FIELD_ORDER.indexOf(a.field) - FIELD_ORDER.indexOf(b.field);

const valueOf = (field, text) =>
  JSON_FIELDS.includes(field) ? JSON.parse(text) : text;

/**
 * An entry's audit rows as one step per save, oldest first:
 * `{version, at, actorId, actorName, cause, reason, changes: {[field]: {from, to}}}`.
 */
export function auditSteps(audit) {
  const saves = groupBy([...audit].sort(byAuditOrder), row => row.version);
  return [...saves.values()].map(rows => {
    const {version, at, actorId, actorName, cause, reason} = rows[0];
    const changes = Object.fromEntries(
      rows.map(({field, oldValue, newValue}) => [
        field,
        {from: valueOf(field, oldValue), to: valueOf(field, newValue)},
      ]),
    );
    return {version, at, actorId, actorName, cause, reason, changes};
  });
}
