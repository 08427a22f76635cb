import {addEntry} from '../../support/entries.js';
import {ok} from '../../support/index.js';

const body = {lat: 40, lng: -75, accuracyM: 10};

async function shared({employee}, server) {
  await addEntry(server, employee, {clockIn: server.clock.now()});
  await ok(employee.put('/live-position', body));
  return {};
}

export default {
  'PUT /live-position': {
    own: true,
    arrange: (team, server) => shared(team, server).then(() => ({body})),
  },
  'DELETE /live-position': {own: true, arrange: shared},
  'GET /live-positions': {own: true, arrange: shared},
};
