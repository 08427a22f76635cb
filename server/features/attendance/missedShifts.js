import {Refusal} from '@punchwell/rules/refusal';
import {findPeopleFor, visibleTo} from '../../access/scope.js';
import {updateAttendance} from '../../record/attendance.js';
import {listPublishedShifts} from '../../record/publishedShifts.js';

// Few enough that a punch never waits long behind one write.
const SHIFTS_PER_WRITE = 300;

/** Works out the attendance of every shift that has ended since the last run. */
export async function findMissedShifts({store, clock, write, jobs}) {
  const where = {attendance: null};
  const ended = await listPublishedShifts(
    store,
    {...where, end: {lte: clock.now()}},
    {columns: ['orgId']},
  );
  const some = {orderBy: ['end'], limit: SHIFTS_PER_WRITE};
  for (const orgId of new Set(ended.map(shift => shift.orgId))) {
    let count = SHIFTS_PER_WRITE;
    while (count === SHIFTS_PER_WRITE && !jobs.isStopping()) {
      count = await write(orgId, w => updateAttendance(w, where, some));
    }
  }
}

export const markAbsent = (ctx, caller, {ids, absent = true}) =>
  ctx.write(caller.orgId, async w => {
    const named = {id: ids, ...visibleTo(caller, 'shifts')};
    const read = () => listPublishedShifts(w.tx, named, {orderBy: ['start']});
    const shifts = await read();
    if (shifts.length < new Set(ids).size) throw new Refusal('not_found');
    const userIds = shifts.map(({userId}) => userId);
    await findPeopleFor(w.tx, caller, 'review', userIds);
    if (shifts.some(({end}) => end > w.now)) {
      throw new Refusal('shift_not_over');
    }

    await updateAttendance(w, {id: ids});
    await w.updateWhere(
      'shifts',
      {id: ids, ...(absent ? {attendance: 'missed'} : {absentAt: {not: null}})},
      {absentBy: absent ? caller.id : null, absentAt: absent ? w.now : null},
    );
    await updateAttendance(w, {id: ids});
    return read();
  });
