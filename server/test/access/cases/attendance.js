import {HOUR_MS, addMs} from '@punchwell/rules/calendar';
import {ok} from '../../support/index.js';
import {DECIDE} from '../outcomes.js';
import {about, newShift} from '../records.js';

const addMissedShift = (team, server) =>
  ok(
    team.manager.post('/shifts', {
      ...newShift(team, server),
      start: addMs(server.clock.now(), -2 * HOUR_MS),
      end: addMs(server.clock.now(), -HOUR_MS),
    }),
  );

export default {
  'POST /shifts/absences': about(addMissedShift, DECIDE, ({id}) => ({
    body: {ids: [id]},
  })),
};
