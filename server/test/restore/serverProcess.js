import {enrol} from '../clock/support.js';
import {ok} from '../support/index.js';
import {takeOrders} from '../support/takeOrders.js';
import {startRestorableServer} from './restorable.js';

takeOrders(startRestorableServer('2027-01-01T00:00:00.000Z'), {
  async createTeam(server, fields) {
    const team = await server.createTeam(fields);
    if (team.employee.faceCheck) await ok(enrol(team.employee));
    return team;
  },
  signIn: (server, user) => server.signIn(user),
  backUp: server => server.backUp(),
  restore: (server, options) => server.restore(options),
});
