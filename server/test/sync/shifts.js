import {HOUR_MS, addMs} from '@punchwell/rules/calendar';

let hoursUsed = 0;

/** A future shift that overlaps no other. */
export function nextShift({id, siteIds}) {
  const start = addMs('2040-01-01T00:00:00.000Z', hoursUsed++ * HOUR_MS);
  const end = addMs(start, HOUR_MS);
  return {userId: id, siteId: siteIds[0], start, end, note: ''};
}

/** Schedules `count` shifts under one revision. */
export const addShifts = (server, person, count) =>
  server.ctx.write(person.orgId, async w => {
    const shifts = [];
    while (shifts.length < count) {
      shifts.push(await w.insert('shifts', nextShift(person)));
    }
    return shifts;
  });
