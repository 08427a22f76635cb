import moment from 'moment-timezone';

/** A time in the organisation's zone on a day of June 2027. */
export const at = (day, time) =>
  moment
    .tz(`2027-06-${day} ${time}`, 'YYYY-MM-D HH:mm', 'America/Chicago')
    .toISOString();

/** A team whose `schedule(fields)` adds a shift: its employee's, 09:00 to 17:00 on Thursday 10 June. */
export async function createTeam(world, options) {
  const team = await world.createTeam(options);
  const {manager, employee, site} = team;
  return {
    ...team,
    schedule: fields =>
      manager.api.post('/shifts', {
        userId: employee.id,
        siteId: site.id,
        start: at(10, '09:00'),
        end: at(10, '17:00'),
        ...fields,
      }),
    stored: () =>
      world.store.list('shifts', {orgId: manager.orgId}, {orderBy: ['start']}),
  };
}
