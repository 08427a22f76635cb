// The server of the app's restore tests and of its simulation.
import {enrol} from '../clock/support.js';
import {OWN_PIN, addTablet, setUpAt} from '../kiosks/support.js';
import {ok} from '../support/index.js';
import {takeOrders} from '../support/takeOrders.js';
import {startRestorableServer} from './restorable.js';

const ERROR_LEVEL = 50;

takeOrders(startRestorableServer('2027-01-01T00:00:00.000Z'), {
  async createTeam(server, fields) {
    const team = await server.createTeam(fields);
    if (team.employee.faceCheck) await ok(enrol(team.employee));
    return team;
  },
  async createCrew(server, size, withNoEmail) {
    const {manager, site, employee, addPerson} = await server.createTeam();
    const people = [employee];
    while (people.length < size) people.push(await addPerson());
    for (const person of people) await ok(enrol(person));
    const tablet = await addTablet(server, {manager, site});
    const kioskOnly = [];
    while (kioskOnly.length < withNoEmail) {
      kioskOnly.push(await addPerson({email: null}));
      await setUpAt(tablet, manager, kioskOnly.at(-1));
    }
    for (const person of people)
      await ok(person.put('/me/pin', {pin: OWN_PIN}));
    const giveTo = [...people, ...kioskOnly].map(({id}) => id);
    const jobs = [];
    for (const name of ['Server', 'Host'])
      jobs.push(await ok(manager.post('/jobs', {name, giveTo})));
    return {
      url: server.url,
      manager,
      site,
      jobs,
      people,
      kiosk: tablet,
      kioskOnly,
    };
  },
  errors: server =>
    server.allLogs().filter(line => JSON.parse(line).level >= ERROR_LEVEL),
  signIn: (server, user) => server.signIn(user),
  backUp: server => server.backUp(),
  restore: (server, options) => server.restore(options),
});
