import {DAY_MS, addMs} from '@punchwell/rules/calendar';
import {MAIL_TOPICS} from '@punchwell/rules/mail';
import {revokeCredentials} from '../../../accounts/credentials.js';
import {resendName} from '../../../record/names.js';
import {endSessions} from '../../../accounts/sessions.js';
import {updateUser} from '../../../accounts/users.js';
import {dropNotices} from '../../../mail/notices.js';
import {cancelMails} from '../../../mail/outbox.js';
import {closeOpenEntry} from '../../../record/closeOpenEntry.js';
import {saveShifts} from '../../../record/saveShifts.js';
import {translator} from '../../../translations/index.js';
import {eraseFace} from './face.js';
import {eraseLocation} from './location.js';
import {eraseTexts} from './texts.js';

// A phone left in a drawer must still learn that it has an account to forget.
const ENDED_SESSION_LIFE_MS = 730 * DAY_MS;

/**
 * Ends a leaver's access and their open entry, as of their request. It belongs in an earlier write
 * than the erasure: phones are sent the closed entry, and replace it only with a later revision.
 */
export async function shutOut(w, person, {requestedAt, requestedBy}) {
  const deactivatedAt = person.deactivatedAt ?? requestedAt;
  await w.update('users', person.id, {active: false, deactivatedAt});
  await endSessions(w.tx, person.id, 'account_deleted');
  await closeOpenEntry({...w, now: requestedAt}, person.id, {
    actorId: requestedBy,
    cause: 'deletion',
  });
}

async function removeShiftsAfter(w, userId, at) {
  const shifts = await w.tx.list('shifts', {userId, end: {gt: at}});
  const removals = shifts.map(before => ({before}));
  await saveShifts(w, removals);
  return shifts.length;
}

async function eraseCredentials(ctx, w, person) {
  const own = {userId: person.id};
  const passkeys = await w.tx.count('passkeys', own);
  await revokeCredentials(ctx, w.tx, person, 'account_deleted');
  await w.tx.remove('pins', own);
  await w.tx.update('sessions', own, {
    userId: null,
    device: null,
    expiresAt: addMs(w.now, ENDED_SESSION_LIFE_MS),
  });
  return passkeys;
}

/** A request that is carried out again after a restore brings the number that it gave before. */
async function numberFor(w, {formerNumber}) {
  const last = await w.tx.get(
    'users',
    {orgId: w.orgId, formerNumber: {not: null}},
    {orderBy: ['-formerNumber']},
  );
  return Math.max(formerNumber ?? 0, (last?.formerNumber ?? 0) + 1);
}

/** Leaves a numbered stub for the person's hours to belong to, with only what overtime depends on. */
export async function eraseAccount(ctx, w, person, request) {
  const face = await eraseFace(ctx, w, person);
  const location = await eraseLocation(ctx, w, person);
  const counts = {
    profile: 1,
    ...face.counts,
    ...location.counts,
    notes: await eraseTexts(w, person),
    futureShifts: await removeShiftsAfter(w, person.id, request.requestedAt),
    passkeys: await eraseCredentials(ctx, w, person),
  };
  await resendName(w, person.id);
  await cancelMails(w.tx, person.id);
  await dropNotices(w.tx, person.id);
  const number = await numberFor(w, request);
  await updateUser(w, person.id, {
    name: translator('en')('timesheets.formerEmployee', {number}),
    formerNumber: number,
    firstName: null,
    lastName: null,
    payrollId: null,
    formerPayrollId: person.payrollId,
    erasedAt: w.now,
    email: null,
    sharedEmail: null,
    aliases: null,
    active: false,
    role: 'employee',
    siteIds: [],
    jobIds: [],
    faceCheck: true,
    headTurn: true,
    everEnrolled: false,
    neverSignedIn: false,
    invitedAt: null,
    lockedUntil: null,
    pin: 'none',
    pinIssuedAt: null,
    pinIssuedBy: null,
    reminderLeadMin: 30,
    locale: 'en',
    ...Object.fromEntries(MAIL_TOPICS.map(topic => [topic, true])),
    waitingMailedOn: null,
  });
  return {counts, formerNumber: number, photoNames: face.photoNames};
}
