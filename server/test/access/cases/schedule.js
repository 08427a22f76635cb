import {HOUR_MS, addDays, addMs} from '@punchwell/rules/calendar';
import {ok} from '../../support/index.js';

const newShift = ({employee, site}, {clock}) => ({
  userId: employee.id,
  siteId: site.id,
  start: clock.now(),
  end: addMs(clock.now(), HOUR_MS),
});

const givenShift = request => ({
  arrange: async (team, server) =>
    request(await ok(team.manager.post('/shifts', newShift(team, server)))),
});

export default {
  'GET /shifts': {
    own: true,
    ...givenShift(({start}) => ({
      path: `/shifts?from=${addDays(start, -1)}&to=${addDays(start, 1)}`,
    })),
  },
  'POST /shifts': {arrange: (team, server) => ({body: newShift(team, server)})},
  'PATCH /shifts/:id': givenShift(({id}) => ({
    path: `/shifts/${id}`,
    body: {note: 'Bar'},
  })),
  'DELETE /shifts/:id': givenShift(({id}) => ({path: `/shifts/${id}`})),
};
