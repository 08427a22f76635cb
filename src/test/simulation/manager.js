import {MINUTE_MS, addMs, toInstant} from '@punchwell/rules/calendar';
import {createApiClient} from '../../../dev/world/apiClient';

const reason = 'Checked against the rota';

/** A manager who changes people's hours with no idea of what their phones still hold. */
export function createSimulatedManager(world, people) {
  const {server, site, tally} = world;
  const api = createApiClient(world.url, world.manager.token);
  const chance = world.chance.split();
  const ago = (least, most) =>
    toInstant(world.now() - chance.between(least, most) * MINUTE_MS);

  const change = (table, where, changesFor) => async userId => {
    const latest = {orderBy: ['-revision'], limit: 1};
    const [row] = await server.ask('list', table, {userId, ...where}, latest);
    return (
      row && api.patch(`/${table}/${row.id}`, {reason, ...changesFor(row)})
    );
  };

  const DEEDS = [
    change('entries', {standing: 'counted', clockOut: null}, () => ({
      clockOut: ago(0, 20),
    })),
    change('entries', {standing: 'counted'}, ({clockIn}) => ({
      clockIn: addMs(clockIn, -5 * MINUTE_MS),
    })),
    change('entries', {standing: ['counted', 'held']}, () => ({
      standing: 'void',
    })),
    change('corrections', {status: 'pending'}, () => ({
      status: chance.pick(['approved', 'rejected']),
    })),
    userId =>
      api.post(`/people/${userId}/entries`, {
        siteId: site.id,
        clockIn: ago(20, 200),
        clockOut: chance.percent(70) ? ago(0, 19) : undefined,
        breaks: [],
        reason,
      }),
  ];

  async function meddle({id}) {
    try {
      if (await chance.pick(DEEDS)(id)) tally('manager edits');
    } catch (error) {
      if (![409, 422].includes(error.status)) throw error;
    }
  }

  async function approve({id, userId, proposedIn}) {
    const send = more =>
      api.patch(`/corrections/${id}`, {status: 'approved', ...more});
    try {
      await send();
    } catch (error) {
      if (error.code !== 'clock_out_required') throw error;
      // A restore lost the request, and it came back after the clock-in that followed it.
      const later = {userId, clockIn: {gt: proposedIn}};
      const [next] = await server.ask('list', 'entries', later, {
        orderBy: ['clockIn'],
        limit: 1,
      });
      await send({clockOut: next.clockIn});
    }
  }

  return {
    async approveAll(askers) {
      const where = {userId: askers.map(({id}) => id), status: 'pending'};
      for (const request of await server.ask('list', 'corrections', where)) {
        await approve(request);
      }
    },

    async takeTurn() {
      for (const person of people) if (chance.percent(25)) await meddle(person);
    },
  };
}
