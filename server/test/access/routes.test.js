import assert from 'node:assert/strict';
import {readdir} from 'node:fs/promises';
import {describe, test} from 'node:test';
import {isDeepStrictEqual} from 'node:util';
import {ROLES} from '@punchwell/rules/access';
import {listRoutes} from '../../../dev/server/routeList.js';
import {OWN_PIN, addTablet} from '../kiosks/support.js';
import {ok, refused, useTestServer} from '../support/index.js';
import {APART, SEES_PRIVATE, YES} from './outcomes.js';
import {addRecords} from './records.js';
import {VISITOR_ROUTES, privateValuesOf, useOwnedRows} from './support.js';

// Each file in cases/ maps routes to `{public: true}`, `{kiosk: true}`, or one or more `{outcomes, arrange}`.
// `outcomes` is a table from outcomes.js. `arrange({person, manager, org, site, isSelf}, server)`
// makes records for `person`, with the help of a `manager` who is never the caller. It gives a
// valid request about them as `{path, body}`. It may add a text that a successful answer `shows`,
// and which of the person's private values that answer `carries` to those who may see them.

const FOLDER = new URL('cases/', import.meta.url);
const CASES = {};
for (const file of await readdir(FOLDER)) {
  Object.assign(CASES, (await import(new URL(file, FOLDER))).default);
}
const ROUTES = await listRoutes();
const casesOf = ({name}) => [CASES[name] ?? []].flat();

const server = useTestServer();
const rowsOf = useOwnedRows(server);

test('every route has a case for every role, and only the intended ones are public', () => {
  const isWhole = ({outcomes}) =>
    ROLES.every(role => outcomes?.[role]?.self && outcomes[role].employee) &&
    outcomes.supervisor.elsewhere &&
    outcomes.outsider?.employee;
  const isCovered = route =>
    casesOf(route).length > 0 &&
    casesOf(route).every(each =>
      ['public', 'kiosk'].includes(route.access)
        ? each[route.access]
        : isWhole(each),
    );
  const namesOf = routes => routes.map(({name}) => name);
  assert.deepEqual(namesOf(ROUTES.filter(route => !isCovered(route))), []);

  const isStale = name => !namesOf(ROUTES).includes(name);
  assert.deepEqual(Object.keys(CASES).filter(isStale), []);
});

let otherTeam;

/** Makes callers, people and requests on demand. Each is used again until `startAfresh`. */
async function createCast(arrange) {
  const team = await server.createTeam();
  const otherSite = await team.addSite({name: 'Depot'});
  otherTeam ??= server.createTeam();
  const made = new Map();

  async function once(key, make) {
    if (!made.has(key)) made.set(key, await make());
    return made.get(key);
  }

  async function atKiosk(person) {
    await ok(person.put('/me/pin', {pin: OWN_PIN}));
    return (await addTablet(server, team)).visit(person);
  }

  async function newPerson(kind) {
    if (kind === 'outsider') {
      return (await otherTeam).addPerson({role: 'manager'});
    }
    return team.addPerson(
      kind === 'elsewhere' ? {siteIds: [otherSite.id]} : {role: kind},
    );
  }

  async function newRequest(kind, isSelf) {
    const person = await newPerson(kind);
    return {person, ...(await arrange?.({...team, person, isSelf}, server))};
  }

  return {
    org: team.org,
    startAfresh: () => made.clear(),
    async request(role, about) {
      if (role === 'visitor') {
        const isSelf = about === 'self';
        const request = await newRequest(isSelf ? 'manager' : about, isSelf);
        const person = isSelf ? request.person : await newPerson('manager');
        return {...request, caller: await atKiosk(person)};
      }
      if (about === 'self') {
        const own = await newRequest(role, true);
        return {...own, caller: own.person};
      }
      return {
        ...(await once(`about ${about}`, () => newRequest(about, false))),
        caller: await once(role, () => newPerson(role)),
      };
    },
  };
}

function assertPrivateValues(answer, {role, about, person, carries = []}) {
  for (const [name, value] of Object.entries(privateValuesOf(person))) {
    const maySee =
      about === 'self' || Boolean(SEES_PRIVATE[name][role]?.includes(about));
    if (!maySee || carries.includes(name)) {
      assert.equal(answer.includes(value), maySee, `Shows ${name}: ${!maySee}`);
    }
  }
}

async function assertOutcome(outcome, call) {
  const {role, person, shows, response, before, after} = call;
  const answer = JSON.stringify(response.body);
  if (outcome === YES) {
    await ok(response);
    assert.ok(!shows || answer.includes(shows), `${answer} lacks ${shows}`);
    assertPrivateValues(answer, call);
    return;
  }

  const theirs = rows =>
    role === 'outsider'
      ? rows
      : rows.filter(row => [row.id, row.userId].includes(person.id));
  if (outcome === APART) {
    const {status} = response;
    assert.ok(status < 500 && status !== 401 && status !== 403, answer);
    assert.deepEqual(theirs(after), theirs(before));
  } else {
    await refused(response, outcome);
    assert.deepEqual(after, before);
  }
  const shown = theirs(before).filter(({id}) => id && answer.includes(id));
  assert.deepEqual(shown, []);
  assertPrivateValues(answer, {person});
}

async function checkCase({name, method, url}, {outcomes: byRole, arrange}) {
  // A manager who has typed their PIN at a kiosk gets what an employee gets.
  const visitor = VISITOR_ROUTES.includes(name) ? byRole.employee : {};
  const outcomes = {...byRole, visitor};
  const cast = await createCast(arrange);
  const send = ({caller, path = url, body}) =>
    caller[method.toLowerCase()](
      path,
      typeof body === 'function' ? body() : body,
    );

  const valid = await cast.request('employee', 'employee');
  await refused(send({...valid, caller: server.anonymous}), 'signed_out');

  for (const [role, row] of Object.entries(outcomes)) {
    for (const [about, outcome] of Object.entries(row)) {
      const request = await cast.request(role, about);
      const before = await rowsOf(cast.org);
      const response = await send(request);
      const after = await rowsOf(cast.org);
      const call = {...request, role, about, response, before, after};
      await assertOutcome(outcome, call).catch(cause => {
        const expected = `${role} about ${about} should get "${outcome}"`;
        throw new Error(`${expected}: ${cause.message}`, {cause});
      });
      if (!isDeepStrictEqual(after, before)) cast.startAfresh();
    }
  }
}

describe('each caller gets what their role allows', {concurrency: 3}, () => {
  for (const route of ROUTES) {
    for (const each of casesOf(route).filter(({outcomes}) => outcomes)) {
      test(`${route.name} ${each.title ?? ''}`, () => checkCase(route, each));
    }
  }
});

test('the web page gives each role a file of their own data, and nobody else’s', async () => {
  const team = await server.createTeam();
  const people = await Promise.all(ROLES.map(role => team.addPerson({role})));
  for (const person of people) await addRecords({...team, person}, server);
  const submit = (step, fields) =>
    ok(
      server.anonymous.post(
        `/delete-my-data/${step}`,
        new URLSearchParams(fields),
      ),
    );

  for (const {id, email} of people) {
    await submit('code', {email});
    const page = await submit('verify', {
      email,
      code: await server.codeFor(email),
    });
    const [, ticket] = page.match(/name="ticket" value="([\w-]+)"/);
    const file = JSON.stringify(await submit('download', {ticket}));
    for (const person of people) {
      for (const value of [
        person.id,
        ...Object.values(privateValuesOf(person)),
      ]) {
        assert.equal(file.includes(value), person.id === id);
      }
    }
  }
});
