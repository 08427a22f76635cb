import {randomUUID} from 'node:crypto';
import {MINUTE_MS, addMs} from '@punchwell/rules/calendar';
import {zoneOfShift} from '@punchwell/rules/shifts';

// A notice says that a record has changed and its owner hasn't been mailed yet. The write that
// makes the change leaves it, and features/notices/ later turns a person's notices into one mail.

/** How long a person's records must be left alone before they are mailed. */
export const QUIET_MS = 5 * MINUTE_MS;

/** What a mail tells of a shift. */
export const toldOf = (org, {id, start, end, siteId, jobId, note}) => ({
  id,
  start,
  end,
  timeZone: zoneOfShift(org, {start}),
  siteId,
  jobId,
  note,
});

function leaveNotices(w, notices) {
  const dueAt = addMs(w.now, QUIET_MS);
  return w.insertMany(
    'notices',
    notices.map(
      ({userId, kind, recordId, before = null, isPublish = false}) => ({
        id: randomUUID(),
        userId,
        kind,
        recordId,
        before,
        isPublish,
        at: w.now,
        dueAt,
      }),
    ),
  );
}

/** Takes `{before, after}` of published shifts. One that changes hands is news to both people. */
export async function noteShiftChanges(
  w,
  changes,
  {isPublish = false, oldOrg},
) {
  const org = oldOrg ?? (await w.org());
  const notices = changes.flatMap(({before, after}) => {
    const shifts = [before, after].filter(Boolean);
    if (shifts.every(({end}) => end <= w.now)) return [];
    return [...new Set(shifts.map(({userId}) => userId))].map(userId => ({
      userId,
      kind: 'shifts',
      recordId: shifts[0].id,
      before: before?.userId === userId ? toldOf(org, before) : null,
      isPublish,
    }));
  });
  return leaveNotices(w, notices);
}

/** Takes corrections, or days of leave, that have just been saved with an answer. */
export const noteAnswers = (w, kind, rows) =>
  leaveNotices(
    w,
    rows
      .filter(({userId, decidedBy}) => decidedBy && decidedBy !== userId)
      .map(({id, userId}) => ({userId, kind, recordId: id})),
  );

export const dropNotices = (tx, userId) => tx.remove('notices', {userId});
