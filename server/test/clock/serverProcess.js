// The server of the app's simulation, on PostgreSQL. It has a process of its own because Jest
// can't load the migrations, and takes its orders as messages.
import {ok, startTestServer} from '../support/index.js';
import {enrol} from './support.js';

const ERROR_LEVEL = 50;

const starting = startTestServer();

const ORDERS = {
  async createCrew(server, size) {
    const {manager, site, employee, addPerson} = await server.createTeam();
    const people = [employee];
    while (people.length < size) people.push(await addPerson());
    for (const person of people) await ok(enrol(person));
    return {url: server.url, manager, site, people};
  },
  setTime: (server, time) => server.clock.set(time),
  list: (server, ...query) => server.store.list(...query),
  errors: server =>
    server.logs.filter(line => JSON.parse(line).level >= ERROR_LEVEL),
};

process.on('message', async ({id, order, input}) => {
  process.send({id, answer: await ORDERS[order](await starting, ...input)});
});
process.on('disconnect', async () => (await starting).close());
