import {requestAfter} from '@punchwell/rules/corrections';
import {previewSave} from '@punchwell/rules/hours/changes';
import {likelyJobId} from '@punchwell/rules/jobs';
import {expectedEnd, movesExpectedEnd} from '@punchwell/rules/overrun';
import {applyPunch, entryNamed} from '@punchwell/rules/punch/apply';
import {combine} from '@punchwell/rules/punch/effects';
import {flagsAfter} from '@punchwell/rules/settling';

/** How a stored punch names its entry: by id, or by the `clientId` of the punch that began it. */
const entryNameOf = ({entryId, clientId}) => entryId ?? clientId;

export const isPunchOf = (entry, item) =>
  [entry.id, entry.clientId].includes(entryNameOf(item));

const unsentEntry = (me, id) => ({
  id,
  orgId: me.orgId,
  flags: [],
  openFlags: [],
  faceScore: null,
  faceResult: null,
  editedBy: null,
  onPhoneOnly: true,
});

function entryAfter(known, before, {changes, raise, lower}, now) {
  const {shifts, entries} = known;
  const entry = {...before, ...changes, waiting: true};
  if (entry.jobId === undefined)
    entry.jobId = likelyJobId(known, entry.clockIn);
  if (movesExpectedEnd(before, entry)) {
    Object.assign(entry, expectedEnd(entry, shifts, entries));
  }
  const options = {cause: 'punch', raise, lower, now};
  return {...entry, ...flagsAfter(before, entry, options)};
}

/** The person's entries with this one saved, and with the hours that follow from that. */
function entriesAfter({org, person, entries}, changed) {
  const {entry, knockOn} = previewSave(org, person, entries, changed);
  const saved = [...knockOn.map(({after}) => after), entry];
  const ids = saved.map(({id}) => id);
  return [...entries.filter(({id}) => !ids.includes(id)), ...saved];
}

/** An effect's `entry`, named `newId` if it is new, and all of the `entries` after it. */
function saved(known, effect, newId, now) {
  const before = effect.entry ?? unsentEntry(known.person, newId);
  const entry = entryAfter(known, before, effect, now);
  return {entry, entries: entriesAfter(known, entry)};
}

function requestsAfter(requests, entry, proposal, createdAt) {
  const pending = requests.find(({entryId}) => entryId === entry.id);
  const request = requestAfter(entry, pending, proposal);
  return [
    ...requests.filter(each => each !== pending),
    ...(request ? [{entryId: entry.id, createdAt, ...request}] : []),
  ];
}

/** Does in memory what the server will do in its database, as if the punch arrived when tapped. */
function withPunch(known, item) {
  const {kind, clientId, at} = item;
  // Its answer was lost, and the server won't take it twice.
  if (entryNamed(known, clientId)) return known;

  const punch = {
    ...item,
    entryName: entryNameOf(item),
    queued: true,
    sentAt: at,
  };
  const effect = applyPunch({...known, now: at}, punch);
  const {proposal, outcome, recordedAt} = effect;
  const last = effect.ended && saved(known, effect.ended, punch.entryName, at);
  const {entry, entries} = last
    ? saved(
        {...known, entries: last.entries},
        combine(effect, {changes: {continuesId: last.entry.id}}),
        clientId,
        at,
      )
    : saved(known, effect, punch.entryName, at);
  return {
    ...known,
    entries,
    requests: proposal
      ? requestsAfter(known.requests, entry, proposal, at)
      : known.requests,
    log: [
      ...known.log,
      {entryId: entry.id, kind, clientId, outcome, recordedAt, arrivedAt: at},
    ],
  };
}

/**
 * A person's entries as the server will have them once these queued punches arrive. `synced` is
 * `{person, sites, jobs, shifts, entries, requests}`, as `applyPunch` takes them.
 */
export function withQueuedPunches(org, synced, items) {
  // The punch log isn't synced, but a request tells which entry its "Ask my manager" went to.
  const log = synced.requests.map(({clientId, entryId}) => ({
    clientId,
    entryId,
  }));
  return items.reduce(withPunch, {...synced, org, log}).entries;
}
