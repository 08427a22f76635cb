import {after, before} from 'node:test';
import {parse} from 'csv-parse/sync';
import {createTestDatabase, query} from '../../../dev/server/database.js';
import {ZONE, at, day, times} from '../../../rules/test/support/hours.js';
import {saveEntry} from '../../record/saveEntry.js';
import {ok, startTestServer} from '../support/index.js';

export {at, day, sum, times} from '../../../rules/test/support/hours.js';

export const WEEK = {from: day(0), to: day(6)};

/** Wednesday of the third week. */
export const NOW = at(day(16), '12:00');

/** One server for a file, with the process, the database and the organisations in three time zones. */
export function useServer() {
  const server = {};
  let database;
  before(async () => {
    database = await createTestDatabase({mayHaveTables: true});
    await query(
      database.url,
      `alter database ${database.name} set timezone = 'Europe/Berlin'`,
    );
    Object.assign(server, await startTestServer({databaseUrl: database.url}));
  });
  after(async () => {
    await server.close?.();
    await database?.drop();
  });
  return server;
}

/** A download's rows, keyed by heading. */
export async function csvRows(person, search, headers) {
  const text = await ok(person.get('/timesheets.csv', search, headers));
  return parse(text, {bom: true, columns: true});
}

/** A new team at `NOW`, with short ways to make and read its employee's hours. */
export async function newTeam(server, rules) {
  server.clock.set(NOW);
  const team = await server.createTeam({org: {timeZone: ZONE, ...rules}});
  const {org, site, manager, employee} = team;

  const post = (shift, person = employee) =>
    manager.post(`/people/${person.id}/entries`, {
      siteId: site.id,
      reason: 'Phone was flat',
      ...shift,
    });
  const list = async (range = WEEK) =>
    (await ok(employee.get('/entries', range))).entries;

  return {
    ...team,
    post,
    list,
    add: (date, text, person) =>
      ok(post(times(date, text, org.timeZone), person)),
    edit: ({id}, changes) =>
      manager.patch(`/entries/${id}`, {reason: 'Checked the rota', ...changes}),
    read: ({id}) => ok(manager.get(`/entries/${id}`)),
    overtime: async range => (await list(range)).map(each => each.overtimeMin),

    /** Writes as the employee's own punch would. `entry` is null for a new one. */
    punch: (entry, changes, raise) =>
      server.ctx.write(org.id, async w =>
        saveEntry(
          w,
          entry && (await w.tx.get('entries', {id: entry.id})),
          {userId: employee.id, siteId: site.id, ...changes},
          {actorId: employee.id, raise},
        ),
      ),
  };
}
