// The server of the app's simulation.
import {ok, startTestServer} from '../support/index.js';
import {takeOrders} from '../support/takeOrders.js';
import {enrol} from './support.js';

const ERROR_LEVEL = 50;

takeOrders(startTestServer(), {
  async createCrew(server, size) {
    const {manager, site, employee, addPerson} = await server.createTeam();
    const people = [employee];
    while (people.length < size) people.push(await addPerson());
    for (const person of people) await ok(enrol(person));
    return {url: server.url, manager, site, people};
  },
  errors: server =>
    server.logs.filter(line => JSON.parse(line).level >= ERROR_LEVEL),
});
