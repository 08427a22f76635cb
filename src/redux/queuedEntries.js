import {overlaps} from '@punchwell/rules/entryChecks';
import {withHours} from '@punchwell/rules/overtime';
import {overtimeSpan, workDateOf} from '@punchwell/rules/payRules';
import {
  CLOCK_IN,
  clampTime,
  placeShift,
  punchChanges,
  wrongState,
} from '@punchwell/rules/punches';

/** Whether a punch belongs to an entry, which it may know only by its clock-in's `clientId`. */
export const isPunchOf = (entry, {kind, clientId, entryId}) =>
  kind === CLOCK_IN
    ? entry.clientId === clientId
    : entry.id === entryId || entry.clientId === entryId;

const counted = entries => entries.filter(each => each.standing === 'counted');

const openedBy = (punch, me, entries) => ({
  id: punch.clientId,
  clientId: punch.clientId,
  orgId: me.orgId,
  userId: me.id,
  siteId: punch.siteId,
  ...punchChanges(null, CLOCK_IN, punch.at),
  ...placeShift(punch.at, counted(entries)),
  flags: [],
  openFlags: [],
  inDistanceM: punch.distanceM ?? null,
  inOnSite: true,
  faceScore: null,
  faceResult: null,
  editedBy: null,
  waiting: true,
  onPhoneOnly: true,
});

function afterPunch(entry, {kind, at}, entries) {
  if (wrongState(entry, kind)) return entry;
  const changes = punchChanges(entry, kind, clampTime(entry, at, at));
  const after = {...entry, ...changes, waiting: true};
  const fitsNow =
    after.standing === 'held' &&
    after.clockOut &&
    !counted(entries).some(other => overlaps(other, after));
  return fitsNow ? {...after, standing: 'counted'} : after;
}

// A punch whose answer was lost is already in its entry, and must change nothing.
function withPunch(entries, punch, me) {
  const own = entries.find(entry => isPunchOf(entry, punch));
  if (punch.kind === CLOCK_IN) {
    return own ? entries : [...entries, openedBy(punch, me, entries)];
  }
  return entries.map(entry =>
    entry === own ? afterPunch(own, punch, entries) : entry,
  );
}

/** A person's entries as the server will have them once these queued punches arrive. */
export function withQueuedPunches(org, me, synced, punches) {
  const entries = punches.reduce(
    (sofar, punch) => withPunch(sofar, punch, me),
    synced,
  );
  const dateOf = entry => entry.workDate ?? workDateOf(org, entry.clockIn);
  const spans = entries
    .filter(entry => entry.waiting)
    .map(entry => overtimeSpan(org, dateOf(entry)));
  const isTouched = entry =>
    spans.some(({from, to}) => from <= dateOf(entry) && dateOf(entry) <= to);
  return [
    ...entries.filter(entry => !isTouched(entry)),
    ...withHours(org, me, entries.filter(isTouched)),
  ];
}
