import assert from 'node:assert/strict';
import {test} from 'node:test';
import {addPasskey} from '../support/authenticator.js';
import {newEmail, ok, refused, useTestServer} from '../support/index.js';

const server = useTestServer();

const post = (path, body) => server.anonymous.post(path, body);
const verify = body => post('/auth/code/verify', body);
const hire = ({manager}, email) =>
  manager.post('/people', {name: 'Sam', email, siteIds: []});

async function mailedCode(email) {
  await ok(post('/auth/code/request', {email}));
  return server.codeFor(email);
}

async function twoJobs() {
  const email = newEmail();
  const job = name => server.createTeam({org: {name}, employee: {email}});
  return {email, cafe: await job('Café Sol'), bar: await job('Bar Luna')};
}

test('a second employer adds an address that the first has, or had, and is answered as for a new one', async () => {
  const [first, second] = [
    await server.createTeam(),
    await server.createTeam(),
  ];
  const leaver = await first.addPerson({active: false});
  for (const email of [first.employee.email, leaver.email, newEmail()]) {
    const {status, body} = await hire(second, email);
    assert.deepEqual(
      [status, body.orgId, body.name],
      [201, second.org.id, 'Sam'],
    );
    await server.mailTo(email, /account is ready/);
  }
  const {email} = first.manager;
  await ok(second.manager.patch(`/people/${second.employee.id}`, {email}));
  await ok(first.manager.get('/me'));
});

test('the choices come only after the right code, which then opens the chosen account, once', async () => {
  const {email, cafe, bar} = await twoJobs();
  assert.deepEqual(await ok(post('/auth/code/request', {email})), {email});
  const code = await server.codeFor(email);
  const wrong = {email, code: code === '000000' ? '000001' : '000000'};
  for (const orgId of [undefined, cafe.org.id, cafe.site.id]) {
    const {details} = await refused(verify({...wrong, orgId}), 'code_wrong');
    assert.equal(details.choices, undefined);
  }

  for (let asked = 0; asked < 12; asked++) {
    const {status, body} = await verify({email, code});
    assert.equal(status, 409);
    assert.deepEqual(
      body.details.choices.map(({orgId, name}) => [orgId, name]),
      [
        [bar.org.id, 'Bar Luna'],
        [cafe.org.id, 'Café Sol'],
      ],
    );
  }
  const elsewhere = (await server.createTeam()).org.id;
  await refused(verify({email, code, orgId: elsewhere}), 'unknown_email');
  const {user} = await ok(verify({email, code, orgId: cafe.org.id}));
  assert.equal(user.id, cafe.employee.id);
  await refused(verify({email, code, orgId: bar.org.id}), 'code_expired');
});

const ENDINGS = {
  deactivated: ({manager, employee}) =>
    manager.patch(`/people/${employee.id}`, {active: false}),
  'given another address': ({manager, employee}) =>
    manager.patch(`/people/${employee.id}`, {email: newEmail()}),
  erased: ({employee}) => employee.delete('/me'),
};

for (const [ending, end] of Object.entries(ENDINGS)) {
  test(`when one account is ${ending}, the other keeps its session, passkey and mailed code`, async () => {
    const {email, cafe, bar} = await twoJobs();
    await addPasskey(bar.employee);
    const before = await ok(bar.employee.get('/me'));
    const code = await mailedCode(email);
    await ok(end(cafe));

    assert.deepEqual(await ok(bar.employee.get('/me')), before);
    assert.equal(
      (await ok(bar.employee.get('/me/passkeys'))).passkeys.length,
      1,
    );
    assert.notEqual(
      (await verify({email, code, orgId: cafe.org.id})).status,
      200,
    );
    assert.equal((await ok(verify({email, code}))).user.id, bar.employee.id);
    await server.ctx.jobs.idle();
    assert.ok(server.mail.every(({to}) => to !== bar.manager.email));
  });
}

test('someone who is employed founds an organisation, and is signed in to that one', async () => {
  const {employee} = await server.createTeam();
  const {email} = employee;
  await ok(
    post('/orgs', {
      name: 'Own Van',
      managerName: 'Sam',
      timeZone: 'UTC',
      email,
    }),
  );
  const {user} = await ok(verify({email, code: await server.codeFor(email)}));
  assert.equal(user.role, 'manager');
  assert.notEqual(user.orgId, employee.orgId);
  assert.equal((await ok(employee.get('/me'))).role, 'employee');
});

test('each account has its own passkey, which a phone lists under the employer’s name', async () => {
  const {email, cafe, bar} = await twoJobs();
  for (const {employee, org} of [cafe, bar]) {
    const options = await ok(employee.post('/me/passkeys/options'));
    assert.equal(options.user.name, `${email} (${org.name})`);
    assert.deepEqual(options.excludeCredentials, []);
    const {phone} = await addPasskey(employee);
    const response = phone.get(await ok(post('/auth/passkey/options')));
    const {user} = await ok(post('/auth/passkey/verify', {response}));
    assert.equal(user.id, employee.id);
  }
});

test('on the web, one code leads to each account, and each is erased by itself', async () => {
  const {email, cafe, bar} = await twoJobs();
  await ok(ENDINGS.deactivated(bar));
  const submit = (step, fields) =>
    ok(post(`/delete-my-data/${step}`, new URLSearchParams(fields)));
  const ticketTo = (page, name) =>
    page.match(new RegExp(`value="([\\w-]+)">\\s*<strong>${name}`))?.[1];

  await submit('code', {email});
  const list = await submit('verify', {
    email,
    code: await server.codeFor(email),
  });
  const ticket = ticketTo(list, 'Bar Luna');
  const copy = await submit('download', {ticket});
  assert.equal(copy.user.id, bar.employee.id);
  assert.doesNotMatch(JSON.stringify(copy), /Café Sol/);
  assert.match(
    await submit('confirm', {ticket, scope: 'account'}),
    /account at Bar Luna/,
  );

  const receipt = await submit('erase', {ticket, scope: 'account'});
  assert.equal((await ok(cafe.employee.get('/me'))).email, email);
  assert.deepEqual(await ok(cafe.manager.get('/deletion-requests')), {
    requests: [],
  });
  assert.equal(ticketTo(receipt, 'Bar Luna'), undefined);
  await submit('erase', {
    ticket: ticketTo(receipt, 'Café Sol'),
    scope: 'account',
  });
  assert.equal(await server.store.count('users', {email}), 0);
});

const SPELLINGS = [
  [
    "o'brien@example.com",
    'O’Brien@example.com',
    'o‘brien@example.com',
    'oʼbrien@example.com',
  ],
  [
    'ana@bücher.example',
    'ana@xn--bcher-kva.example',
    'Ana@XN--BCHER-KVA.example',
    'ana@BU\u0308CHER.example',
  ],
  ['li@example.com', 'li@ｅｘａｍｐｌｅ。com'],
];

for (const [stored, ...others] of SPELLINGS) {
  test(`every spelling of ${stored} is one account`, async () => {
    const team = await server.createTeam();
    const person = await ok(hire(team, others[0]));
    assert.equal(person.email, stored);
    for (const email of [stored, ...others]) {
      await refused(hire(team, email), 'email_taken');
      await ok(post('/auth/code/request', {email}));
      const code = await server.codeFor(stored);
      assert.equal((await ok(verify({email, code}))).user.id, person.id);
    }
  });
}
