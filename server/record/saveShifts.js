import {randomUUID} from 'node:crypto';
import {noteShiftChanges} from '../mail/notices.js';
import {inSlices} from '../slices.js';
import {changesWithAttendance, updateAttendance} from './attendance.js';
import {movedEnds, saveEnds} from './expectedEnd.js';

const published = shift => (shift && !shift.draft ? shift : null);

/** The changes as their people see them: publishing a draft adds a shift, and any other change to one is none. */
const seenByPeople = changes =>
  changes
    .map(({before, after}) => ({
      before: published(before),
      after: published(after),
    }))
    .filter(({before, after}) => before || after);

/**
 * Gives running entries the ends of these shifts. It also takes in the punches that have passed a
 * long write, and answers with their people's shifts as they then are.
 */
async function fitToEntries(w, shifts) {
  const people = new Set(shifts.map(({userId}) => userId));
  const ends = await movedEnds(w, [...people]);
  const punched = new Set((await w.holdPunches()).filter(id => people.has(id)));
  const hasPunched = ({userId}) => punched.has(userId);
  await saveEnds(w, [
    ...ends.filter(end => !hasPunched(end)),
    ...(await movedEnds(w, [...punched])),
  ]);
  if (punched.size === 0) return [];
  const theirs = {id: shifts.filter(hasPunched).map(({id}) => id)};
  await updateAttendance(w, theirs);
  return w.tx.list('shifts', theirs);
}

/** A whole shift, from the fields of a new one. */
export const newShift = fields => ({
  id: randomUUID(),
  jobId: null,
  note: '',
  draft: false,
  ...fields,
});

/**
 * Every change to the schedule is saved here, after its checks. Each change is
 * `{before, after}`, both whole shifts, with no `before` for a new one and no `after` for one that
 * goes. Answers with the shifts that were added or changed.
 *
 * For the mail, `about` says if this `isPublish`, or has the `oldOrg` when its time zone has changed.
 */
export async function saveShifts(w, given, about = {}) {
  const changes = await changesWithAttendance(w, given);
  const gone = changes.filter(({after}) => !after);
  const added = changes.filter(({before}) => !before);
  const edited = changes.filter(({before, after}) => before && after);
  const handedOver = edited.filter(
    ({before, after}) => before.userId !== after.userId,
  );
  const befores = some => some.map(({before}) => before);
  const afters = some => some.map(({after}) => after);

  if (gone.length > 0) {
    await w.removeWhere('shifts', {id: gone.map(({before}) => before.id)});
  }
  await w.removeFromPhones('shifts', befores(handedOver));
  const saved = [
    ...(await w.updateEach('shifts', afters(edited))),
    ...(await w.insertMany('shifts', afters(added))),
  ];

  const seen = seenByPeople(changes);
  const shifts = [...befores(seen), ...afters(seen)].filter(Boolean);
  for await (const some of inSlices(seen))
    await noteShiftChanges(w, some, about);
  const fitted = await fitToEntries(w, shifts);
  const latest = new Map(fitted.map(shift => [shift.id, shift]));
  return saved.map(shift => latest.get(shift.id) ?? shift);
}
