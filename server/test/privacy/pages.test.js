import assert from 'node:assert/strict';
import {test} from 'node:test';
import {MINUTE_MS} from '@punchwell/rules/calendar';
import {TEXTS} from '../../translations/index.js';
import {createKioskCrew} from '../kiosks/support.js';
import {newEmail, ok, refused, useTestServer} from '../support/index.js';
import {createFullLife, deactivate, mailsTo} from './support.js';

const server = useTestServer();

const submit = (step, fields) =>
  server.anonymous.post(`/delete-my-data/${step}`, new URLSearchParams(fields));

async function codeFor({email}) {
  await ok(submit('code', {email}));
  return server.codeFor(email);
}

async function ticketFor({email}) {
  const page = await ok(
    submit('verify', {email, code: await codeFor({email})}),
  );
  return page.match(/name="ticket" value="([\w-]+)"/)[1];
}

async function assertPage(call, expectedStatus, pattern) {
  const {status, body, headers} = await call;
  assert.deepEqual(
    [status, headers.get('content-type'), headers.get('set-cookie')],
    [expectedStatus, 'text/html; charset=utf-8', null],
  );
  assert.match(body, pattern);
  assert.doesNotMatch(body, /<script|privacy\.\w|\{\{/);
}

test('every privacy text exists in Spanish, with the same gaps', () => {
  const shapeOf = texts =>
    JSON.parse(JSON.stringify(texts), (key, value) =>
      typeof value === 'string'
        ? (value.match(/{{\w+|\d+/g) ?? []).sort()
        : value,
    );
  assert.deepEqual(shapeOf(TEXTS.es.privacy), shapeOf(TEXTS.en.privacy));
});

test('the notice has the retention schedule and what a map provider sees, in either language', async () => {
  const {get} = server.anonymous;
  const english = /lang="en">[^]*Clock-in selfies[^]*30 days[^]*IP address/;
  const spanish = /<html lang="es">[^]*30 días[^]*dirección IP/;
  await assertPage(get('/privacy'), 200, english);
  await assertPage(get('/privacy', {lang: 'fr'}), 200, english);
  await assertPage(get('/privacy', {lang: 'es'}), 200, spanish);
  await assertPage(
    get('/privacy', null, {'accept-language': 'es-MX'}),
    200,
    spanish,
  );

  assert.doesNotMatch((await get('/privacy')).body, /kiosk/i);
  await createKioskCrew(server);
  await assertPage(get('/privacy'), 200, /A kiosk at your site shows/);
});

test('the pages’ fonts come from this server, and no other file does', async () => {
  const page = await ok(server.anonymous.get('/delete-my-data'));
  const urls = page.match(/(?<=url\()[^)]+/g);
  assert.equal(urls.length, 2);
  for (const url of urls) {
    assert.ok((await ok(server.anonymous.get(url))).length > 100_000);
  }
  await refused(server.anonymous.get('/fonts/Nunito-OFL.txt'), 'not_found');
});

test('a deactivated person downloads their data and deletes their account', async () => {
  const {employee, manager} = await createFullLife(server);
  await deactivate(manager, employee);
  const typed = `  ${employee.email.toUpperCase()} `;
  await assertPage(submit('code', {email: typed}), 200, /Check your email/);
  assert.equal(mailsTo(server, employee, /your Punchwell data/).length, 1);
  const ticket = await ticketFor(employee);

  const copy = await ok(submit('download', {ticket}));
  assert.deepEqual([copy.user.id, copy.entries.length], [employee.id, 2]);

  const asked = {ticket, scope: 'account'};
  await assertPage(submit('confirm', asked), 200, /What goes[^]*What stays/);
  assert.deepEqual(await ok(manager.get('/deletion-requests')), {requests: []});
  await assertPage(submit('erase?lang=es', asked), 200, /Exempleado 1/);
  await server.mailTo(employee.email, /comprobante/);
  await assertPage(submit('erase', asked), 200, /Former employee 1/);
  await assertPage(submit('download', {ticket}), 403, /has expired/);
});

test('the page’s code can’t sign in, a sign-in code can’t open the page, and a ticket is no token', async () => {
  const {employee, manager} = await server.createTeam();
  const {post} = server.anonymous;
  const own = {email: employee.email, code: await codeFor(employee)};
  await refused(post('/auth/code/verify', own), 'code_expired');

  const {email} = manager;
  await ok(post('/auth/code/request', {email}));
  const code = await server.codeFor(email);
  await assertPage(submit('verify', {email, code}), 422, /no longer works/);
  await refused(
    server.client(await ticketFor(employee)).get('/me'),
    'signed_out',
  );
});

test('a ticket ends when it is old or altered, or the address has changed hands', async () => {
  const {employee, coworker, manager} = await createFullLife(server);
  const [ticket, moved] = [
    await ticketFor(employee),
    await ticketFor(coworker),
  ];
  const assertEnded = each =>
    assertPage(
      submit('erase', {ticket: each, scope: 'face'}),
      403,
      /has expired/,
    );

  await assertEnded(`AAAA${ticket}`);
  await ok(manager.patch(`/people/${coworker.id}`, {email: newEmail()}));
  await assertEnded(moved);
  await assertPage(submit('choices', {ticket}), 200, /2 selfies/);
  server.clock.advance(30 * MINUTE_MS);
  await assertEnded(ticket);
  assert.deepEqual(await ok(manager.get('/deletion-requests')), {requests: []});
});

test('the page follows the last-manager rule, and never deletes an organisation', async () => {
  const {manager, employee} = await server.createTeam();
  const asked = {ticket: await ticketFor(manager), scope: 'account'};
  for (const step of ['confirm', 'erase']) {
    await assertPage(submit(step, asked), 409, /needs an active manager/);
  }
  await ok(employee.delete('/me'));
  for (const step of ['confirm', 'erase']) {
    await assertPage(submit(step, asked), 409, /from Settings in the app/);
  }
  await ok(manager.get('/me'));
});

test('mistakes are explained on the page, and what was typed stays text', async () => {
  const name = '<script>alert(1)</script>';
  const {employee} = await server.createTeam({employee: {name}});
  const {email} = employee;
  const escaped = /&lt;script&gt;alert/;
  await assertPage(submit('code', {email: `">${name}`}), 422, escaped);
  await assertPage(
    submit('choices', {ticket: await ticketFor(employee)}),
    200,
    escaped,
  );

  const code = (await codeFor(employee)) === '000000' ? '000001' : '000000';
  await assertPage(submit('verify', {email, code}), 422, /Tries left: 9/);
  await assertPage(submit('verify', {email, code: '12'}), 422, /name="code"/);

  const nobody = {email: newEmail()};
  await assertPage(submit('code', nobody), 200, /Check your email/);
  assert.deepEqual(mailsTo(server, nobody), []);
  const {headers} = await server.anonymous.get('/delete-my-data/erase?lang=es');
  assert.equal(headers.get('location'), '/delete-my-data?lang=es');
});

test('a form that is sent twice, with no cookies, leads to the same page until the visit is finished', async () => {
  const {employee} = await createFullLife(server);
  const typed = {email: employee.email, code: await codeFor(employee)};
  await assertPage(submit('verify', typed), 200, /2 selfies/);
  await assertPage(submit('verify', typed), 200, /2 selfies/);

  const asked = {ticket: await ticketFor(employee), scope: 'face'};
  const first = await ok(submit('erase', asked));
  assert.match(first, /Selfies<\/dt><dd>2/);
  assert.equal(await ok(submit('erase', asked)), first);

  await assertPage(submit('finish', {ticket: asked.ticket}), 200, /Get a code/);
  await assertPage(submit('verify', typed), 422, /no longer works/);
});

test('a faulty field is named in words, in the page’s language', async () => {
  const email = newEmail();
  await assertPage(submit('code?lang=es', {}), 422, /Escribe tu correo, como/);
  await assertPage(
    submit('code', {email: 'a'.repeat(400)}),
    422,
    /email address/,
  );
  await assertPage(submit('verify', {email}), 422, /Enter the code from/);
  await assertPage(submit('choices', {}), 422, /has expired/);
});

test('the pages accept a trailing slash', async () => {
  const {get} = server.anonymous;
  assert.match(await ok(get('/privacy/')), /<h1>Privacy notice/);
  assert.match(await ok(get('/delete-my-data/?lang=es')), /<html lang="es">/);
});
