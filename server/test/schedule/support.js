/** An instant from a New York time in June 2027. */
export const june = (day, time) =>
  new Date(`2027-06-${day}T${time}:00-04:00`).toISOString();

/** A team whose `schedule(fields)` asks for a shift: its employee's, 09:00 to 17:00 on 10 June. */
export async function createTeam(server, fields) {
  server.clock.set(june('09', '09:00'));
  const team = await server.createTeam(fields);
  const schedule = shift =>
    team.manager.post('/shifts', {
      userId: team.employee.id,
      siteId: team.site.id,
      start: june(10, '09:00'),
      end: june(10, '17:00'),
      ...shift,
    });
  return {...team, schedule};
}
