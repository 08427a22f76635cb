import {
  proposalFor,
  proposedTimes,
  proposesNothing,
} from '@punchwell/rules/corrections';
import {isProvisional, isSameArrival} from '@punchwell/rules/provisional';
import {noteAnswers} from '../mail/notices.js';
import {pendingCorrection} from './corrections.js';

/** The running provisional entry that a manager means by adding an open one with these fields, if any. */
export async function provisionalMeantBy(
  {tx},
  {userId, clockIn, clockOut, breaks},
) {
  if (clockOut || breaks?.length > 0) return null;
  const running = {userId, standing: 'held', clockOut: null};
  const latest = {orderBy: ['-clockIn'], limit: 1};
  const [entry] = await tx.list('entries', running, latest);
  const isMeant =
    isProvisional(entry) &&
    (clockIn < entry.clockIn || isSameArrival(clockIn, entry.clockIn)) &&
    entry.breaks.every(({start}) => clockIn <= start);
  return isMeant ? entry : null;
}

/** How a manager has answered a request by counting or voiding its entry, if they have. */
function answerGiven(entry, request) {
  if (entry.standing === 'void') return 'rejected';
  const left = {
    ...request,
    ...proposalFor(entry, proposedTimes(entry, request)),
  };
  return entry.standing === 'counted' && proposesNothing(left) && 'approved';
}

/** Keeps a provisional entry's request in step with a save of that entry. */
export async function followProvisional(w, before, saved, why) {
  const {actorId, cause, reason = null} = why;
  const request =
    isProvisional(before) && (await pendingCorrection(w.tx, saved.id));
  if (!request) return;

  if (['edit', 'accept'].includes(cause)) {
    // A time that a manager has set replaces the one that was asked for.
    const times = {
      ...(saved.clockIn !== before.clockIn && {proposedIn: saved.clockIn}),
      ...(saved.clockOut !== before.clockOut && {proposedOut: null}),
    };
    const status = answerGiven(saved, {...request, ...times});
    const answer = {status, reason, decidedBy: actorId, decidedAt: w.now};
    const row = await w.update(
      'corrections',
      request.id,
      status ? answer : times,
    );
    await noteAnswers(w, 'corrections', [row]);
  } else if (saved.clockOut !== before.clockOut) {
    // A new revision, so that a manager who saw it running doesn't approve its end unseen.
    await w.update('corrections', request.id, {});
  }
}
