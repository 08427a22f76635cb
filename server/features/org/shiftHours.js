import {DAY_MS, addMs} from '@punchwell/rules/calendar';
import {rulesOn, workDateOf} from '@punchwell/rules/payRules';
import {atSameHours} from '@punchwell/rules/planning';
import {Refusal} from '@punchwell/rules/refusal';
import {endingAfter, zoneOfShift} from '@punchwell/rules/shifts';
import {saveShifts} from '../../record/saveShifts.js';

const zonesOf = org => [...org.pastRules, org].map(({timeZone}) => timeZone);

/** Where two zones meet, a shift can be moved onto the one before it. */
async function refuseCollision(w, org, changes) {
  const lastEnds = new Map();
  for (const {before, after} of changes) {
    const {userId, start, end} = after;
    if (end <= start || start < lastEnds.get(userId)) {
      const {name} = await w.tx.get('users', {id: userId});
      const date = workDateOf(org, before.start);
      throw new Refusal('shifts_collide', {name, date, shiftId: before.id});
    }
    lastEnds.set(userId, end);
  }
}

/** After a change of time zone, gives the shifts and drafts to come the hours that they were typed with. */
export async function keepShiftHours(w, oldOrg) {
  const org = await w.org();
  if (new Set([oldOrg, org].flatMap(zonesOf)).size === 1) return;
  // No two zones are two days apart, so no earlier shift can be in the way.
  const shifts = await w.tx.list(
    'shifts',
    {orgId: org.id, ...endingAfter(addMs(w.now, -2 * DAY_MS))},
    {orderBy: ['start']},
  );
  const moves = shift =>
    shift.end > w.now &&
    zoneOfShift(oldOrg, shift) !==
      rulesOn(org, workDateOf(oldOrg, shift.start)).timeZone;
  const changes = shifts.map(before => ({
    before,
    after: moves(before)
      ? {...before, ...atSameHours(before, oldOrg, 0, org)}
      : before,
  }));
  await refuseCollision(w, oldOrg, changes);
  await saveShifts(
    w,
    changes.filter(({before, after}) => before !== after),
    {oldOrg},
  );
}
