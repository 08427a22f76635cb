import {at} from '../support/time';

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
