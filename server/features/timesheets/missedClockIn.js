import {randomUUID} from 'node:crypto';
import {msBetween} from '@punchwell/rules/calendar';
import {
  plainBreaks,
  refuseProblem,
  timesProblem,
} from '@punchwell/rules/entryChecks';
import {LIMITS} from '@punchwell/rules/limits';
import {ASK_MANAGER} from '@punchwell/rules/punches';
import {checkSite} from '../../access/scope.js';
import {pendingCorrection} from '../../record/corrections.js';
import {checkMayPunch, findRepeat, savePunch} from '../../record/punches.js';
import {joinNotes, requireNote} from './requests.js';

function punchIn(body, arrivedAt) {
  const {clientId = randomUUID(), proposedIn, siteId, source} = body;
  const queued = Boolean(body.queued);
  return {
    kind: ASK_MANAGER,
    clientId,
    entryName: clientId,
    queued,
    at: queued ? (body.at ?? proposedIn) : arrivedAt,
    sentAt: body.sentAt ?? arrivedAt,
    startAt: proposedIn,
    siteId,
    source,
    breaks: queued ? [] : plainBreaks(body.proposedBreaks ?? []),
  };
}

/** Nobody is there to mend a request that waited in a phone's queue, so only a live one is checked. */
async function checkLive(w, {startAt, breaks, siteId}, body) {
  requireNote(body);
  refuseProblem(timesProblem({clockIn: startAt, breaks}, w.now));
  await checkSite(w, siteId);
}

/** The request's tries with these added. Those from before a location erasure aren't kept. */
function triesAfter(request, {locationErasedAt}, added = []) {
  const kept = added.filter(({at}) => !(at <= locationErasedAt));
  const byTime = new Map(
    [...kept, ...(request.tries ?? [])].map(each => [each.at, each]),
  );
  const tries = [...byTime.values()].sort((a, b) => msBetween(b.at, a.at));
  return tries.length > 0 ? tries.slice(0, LIMITS.tries.max) : null;
}

const latestRequest = ({tx}, {entryId}) =>
  tx.get('corrections', {entryId}, {orderBy: ['-createdAt']});

/**
 * "Ask my manager": a punch that starts a provisional entry, or joins the entry that its shift
 * has already. Either way that entry's one request asks for the time.
 */
export async function askForClockIn(w, {body, ...sending}) {
  const {person, arrivedAt} = sending;
  const punch = punchIn(body, arrivedAt);
  const arrival = {...sending, punch};
  const repeat = await findRepeat(w, arrival);
  if (repeat)
    return {correction: await latestRequest(w, repeat), isRepeat: true};
  checkMayPunch(person, punch, arrivedAt);
  if (!punch.queued) await checkLive(w, punch, body);

  const entry = await savePunch(w, arrival, {
    newRequest: {kind: 'clock_in', clientId: body.clientId ?? null},
  });
  const request = await pendingCorrection(w.tx, entry.id);
  const correction = await w.update('corrections', request.id, {
    source: 'person',
    siteId: entry.siteId,
    refusal: body.refusal ?? request.refusal,
    note: joinNotes(request.note, body.note),
    tries: triesAfter(request, person, body.tries),
  });
  return {correction, isRepeat: false};
}
