import {requestAfter} from '@punchwell/rules/corrections';
import {previewSave} from '@punchwell/rules/hours/changes';
import {expectedEnd, movesExpectedEnd} from '@punchwell/rules/overrun';
import {applyPunch, entryNamed} from '@punchwell/rules/punch/apply';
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

function entryAfter({shifts, entries}, before, {changes, raise, lower}, now) {
  const entry = {...before, ...changes, waiting: true};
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
  const before = effect.entry ?? unsentEntry(known.person, punch.entryName);
  const entry = entryAfter(known, before, effect, at);
  return {
    ...known,
    entries: entriesAfter(known, entry),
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
 * `{person, sites, entries, requests}`, as `applyPunch` takes them, and the person's `shifts`.
 */
export function withQueuedPunches(org, synced, items) {
  // The punch log isn't synced, but a request tells which entry its "Ask my manager" went to.
  const log = synced.requests.map(({clientId, entryId}) => ({
    clientId,
    entryId,
  }));
  return items.reduce(withPunch, {...synced, org, log}).entries;
}
