import {acceptableFlags} from '@punchwell/rules/flags';
import {assignedSites} from '@punchwell/rules/geofence';
import {policyOn} from '@punchwell/rules/payRules';
import {isSameArrival} from '@punchwell/rules/provisional';
import {PROPOSED} from '@punchwell/rules/punch/effects';
import {
  ASK_MANAGER,
  CLOCK_IN,
  CLOCK_OUT,
  SWITCH,
  earlier,
  tappedBy,
} from '@punchwell/rules/punches';
import {Refusal} from '@punchwell/rules/refusal';
import {isOnTheClock} from '@punchwell/rules/standing';
import {workedMinutes} from '@punchwell/rules/workedTime';
import {asNotAtKiosk, findAtKiosk} from '../../kiosks/people.js';
import {describePeople, peopleAt, readRunning} from '../../kiosks/roster.js';
import {endedRefusal} from '../../kiosks/tokens.js';
import {savePunch} from '../../record/punches.js';
import {withReceipt} from '../../record/receipts.js';
import {entryMeantBy} from '../../record/runningEntries.js';
import {and} from '../../store/where.js';
import {hasRightPin, judgeProof, proofOf} from './kioskProof.js';
import {readPunch} from './readPunch.js';
import {takePunch} from './takePunch.js';

const STARTS = [CLOCK_IN, ASK_MANAGER];

/** `asks` says that it is only to be put to a manager. `logged` is its row, if it has come before. */
function punchIn(kiosk, body, arrivedAt, {asks, logged}) {
  const {entryName, startAt, leftAt} = body;
  const punch = {...readPunch(body, arrivedAt), siteId: kiosk.siteId};
  const start = logged?.kind ?? (asks ? ASK_MANAGER : CLOCK_IN);
  const isStart = body.kind === CLOCK_IN && STARTS.includes(start);
  const isLikely = startAt && isSameArrival(startAt, punch.at);
  return {
    ...punch,
    source: 'kiosk',
    kind: isStart ? start : body.kind,
    entryName: isStart ? body.clientId : entryName,
    startAt: isLikely ? earlier(startAt, punch.at) : punch.at,
    leftAt,
  };
}

function checkLive(site, person, {kind}) {
  const beginsWork = [...STARTS, SWITCH].includes(kind);
  if (beginsWork && assignedSites(person, [site]).length === 0) {
    throw new Refusal('not_at_kiosk');
  }
}

/**
 * Someone whose unproved clock-out still waits must be able to start their next shift. The last one
 * ends where that begins, and its request goes on asking for the earlier end.
 */
async function endShiftThatWaits(w, arrival) {
  const {person, punch} = arrival;
  const running = await readRunning(w.tx, {userId: person.id});
  const {entry, request} = running.get(person.id) ?? {};
  if (!isOnTheClock(entry) || !(request?.proposedOut < punch.at)) return;
  const ending = {
    ...punch,
    kind: CLOCK_OUT,
    clientId: `${punch.clientId} end`,
    entryName: entry.id,
    leftAt: request.proposedOut,
  };
  await savePunch(w, {...arrival, punch: ending}, {});
}

async function saveStart(w, arrival, {proof, refusal}) {
  const {kind, siteId} = arrival.punch;
  if (kind === ASK_MANAGER) {
    const newRequest = {kind: 'clock_in', source: 'person', siteId, refusal};
    return savePunch(w, arrival, {newRequest});
  }
  if (proof) await endShiftThatWaits(w, arrival);
  const verify = ({recordedAt}) => judgeProof(w, arrival, proof, recordedAt);
  return savePunch(w, arrival, {verify});
}

async function saveFollowing(w, arrival, {proof, refusal}) {
  const {person, punch} = arrival;
  const entry = await entryMeantBy(w, person, punch);
  if (!entry && !punch.queued) throw new Refusal('shift_ended');
  const entryName = entry?.id ?? punch.entryName ?? punch.clientId;
  const source = proof && punch.leftAt ? 'person' : 'punches';
  return savePunch(
    w,
    {...arrival, punch: {...punch, entryName}},
    {newRequest: {source, refusal}},
  );
}

async function workedOnDayOf(db, {org, now}, person, {id, workDate}) {
  const entries = await db.list('entries', [
    {id},
    {userId: person.id, workDate, standing: 'counted'},
  ]);
  const policy = policyOn(org, person, workDate);
  const minutesOf = entry =>
    entry.clockOut ? entry.workedMin : workedMinutes(entry, policy, now);
  return entries.reduce((sum, entry) => sum + minutesOf(entry), 0);
}

function resultOf(entry, {kind, outcome}) {
  if (kind === ASK_MANAGER || outcome === PROPOSED) return 'requested';
  return acceptableFlags(entry).length > 0 ? 'flagged' : 'recorded';
}

/** An entry's times and hours go to the tablet only while its person is known to be standing there. */
async function answerFor(ctx, {kiosk, site, person, punch}, entry, isThere) {
  const {store, clock} = ctx;
  const {clientId} = punch;
  const logged = await store.get('punches', {userId: person.id, clientId});
  const {recordedAt} = logged;
  const unseen = {recordedAt, person: null, todayMin: null};
  if (kiosk.endedAt) return {...unseen, result: 'requested'};

  const org = await store.get('orgs', {id: kiosk.orgId});
  const here = {org, site, now: clock.now()};
  const [{people}, {receipt}, todayMin] = await Promise.all([
    describePeople(store, here, and({id: person.id}, peopleAt(site))),
    withReceipt(ctx, person, {clientId, withReceipt: true}, {id: entry.id}),
    isThere ? workedOnDayOf(store, here, person, entry) : null,
  ]);
  const result = resultOf(entry, logged);
  return {result, recordedAt, person: people[0] ?? null, todayMin, receipt};
}

/**
 * Takes a punch that a kiosk sends for the person whom it names, and answers `{answer, isRepeat}`.
 * An ended kiosk may be in a thief's hands, so nothing that it sends is taken as proved.
 */
export async function takeKioskPunch(ctx, kiosk, body, arrivedAt) {
  const {userId, clientId, queued, ask, refusal = null} = body;
  const tap = readPunch(body, arrivedAt);
  if (kiosk.endedAt && !(queued && tappedBy(kiosk.endedAt, tap, arrivedAt))) {
    throw endedRefusal(kiosk);
  }
  const logged = await ctx.store.get('punches', {userId, clientId});
  const {person, site} = await findAtKiosk(ctx.store, kiosk, {
    userId,
    queued: queued || logged,
  });
  const asks = Boolean(ask || kiosk.endedAt);
  const punch = punchIn(kiosk, body, arrivedAt, {asks, logged});
  if (!queued && !logged) checkLive(site, person, punch);
  const byPin = !asks && !logged && (await hasRightPin(ctx, body));

  async function save(w, sent) {
    const proof = asks ? null : await proofOf(w, sent, {byPin});
    if (!proof && !asks && !queued) throw new Refusal('proof_needed');
    const arrival = {...sent, punch: {...sent.punch, unproved: !proof}};
    const saveKind = STARTS.includes(punch.kind) ? saveStart : saveFollowing;
    return saveKind(w, arrival, {proof, refusal});
  }
  const sending = {userId, punch, arrivedAt, save};
  const {entry, isRepeat} = await takePunch(ctx, kiosk, sending).catch(
    asNotAtKiosk,
  );
  const isThere = !queued && !asks && !isRepeat;
  const about = {kiosk, site, person, punch};
  return {answer: await answerFor(ctx, about, entry, isThere), isRepeat};
}
