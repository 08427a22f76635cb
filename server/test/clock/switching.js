import {randomUUID} from 'node:crypto';
import {ok} from '../support/index.js';
import {ON_SITE, at, createCrew, punch} from './support.js';

/** 11 and 22 km north of the builders' site. */
export const AT_DEPOT = {lat: 40.1, lng: -75, accuracyM: 10};
export const AT_YARD = {lat: 40.2, lng: -75, accuracyM: 10};

/** A crew whose employee has three sites, and the jobs Server and Host. */
export async function createSwitchingCrew(server, {faceCheck = false} = {}) {
  const crew = await createCrew(server, {
    org: {timeZone: 'UTC'},
    employee: {faceCheck},
  });
  const {manager, employee, site} = crew;
  const addSite = (name, {lat, lng}) =>
    ok(manager.post('/sites', {name, lat, lng, radiusM: 100}));
  const addJob = name => ok(manager.post('/jobs', {name}));
  const sites = {
    site,
    depot: await addSite('Depot', AT_DEPOT),
    yard: await addSite('Yard', AT_YARD),
  };
  const jobs = {server: await addJob('Server'), host: await addJob('Host')};
  const idsOf = records => Object.values(records).map(({id}) => id);
  await ok(
    manager.patch(`/people/${employee.id}`, {
      siteIds: idsOf(sites),
      jobIds: idsOf(jobs),
    }),
  );

  const sendSwitch = (name, fields) =>
    employee.post(`/entries/${name}/switch`, {
      clientId: randomUUID(),
      ...ON_SITE,
      jobId: jobs.host.id,
      ...fields,
    });
  const entries = () =>
    server.store.list(
      'entries',
      {userId: employee.id},
      {orderBy: ['clockIn', 'clockOut']},
    );

  return {
    ...crew,
    sites,
    jobs,
    addJob,
    sendSwitch,
    entries,
    /** Moves the clock to `time`, and makes a live punch, which may be a `switch`. */
    live(kind, time, entry, {day, ...fields} = {}) {
      server.clock.set(at(time, day));
      return ok(
        kind === 'switch'
          ? sendSwitch(entry.id, fields)
          : punch(employee, kind, {entry: entry?.id, ...fields}),
      );
    },
    /** Each entry as `09:00-13:00 counted 240`, then its open flags. */
    async record() {
      const time = instant => instant?.slice(11, 16) ?? '';
      return (await entries()).map(
        ({clockIn, clockOut, standing, workedMin, openFlags}) =>
          [
            `${time(clockIn)}-${time(clockOut)}`,
            standing,
            workedMin,
            ...openFlags,
          ].join(' '),
      );
    },
  };
}
