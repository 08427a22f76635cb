import {addEntry} from '../../support/entries.js';
import {newEmail} from '../../support/index.js';

export default {
  'GET /people': {own: true},
  'POST /people': {
    arrange: ({site}) => ({
      body: {name: 'Luis', email: newEmail(), siteIds: [site.id]},
    }),
  },
  'PATCH /people/:id': {
    arrange: ({employee}) => ({
      path: `/people/${employee.id}`,
      body: {role: 'manager'},
    }),
  },
  'GET /sites': {own: true},
  'POST /sites': {
    own: true,
    arrange: ({org}) => ({
      body: {orgId: org.id, name: 'Depot', lat: 1, lng: 2, radiusM: 50},
    }),
  },
  'PATCH /sites/:id': {
    arrange: ({site}) => ({path: `/sites/${site.id}`, body: {name: 'Depot'}}),
  },
  'GET /sync': {
    own: true,
    async arrange({employee}, server) {
      await addEntry(server, employee, {clockIn: server.clock.now()});
    },
  },
};
