import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {LIMITS} from '@punchwell/rules/limits';
import {createTestClock} from '../../../dev/server/testClock.js';
import {createHttp} from '../../http/createHttp.js';
import {anyObject} from '../../http/responses.js';
import * as parts from '../../http/schemas.js';
import {createLog} from '../../log.js';
import {ok, refused} from '../support/assertions.js';
import {createClient, form} from '../support/client.js';

const {boolean, date, email, file, instant, list, nullable, object} = parts;

const app = createHttp({
  settings: {},
  clock: createTestClock(),
  log: createLog('silent'),
  isSecure: () => true,
});
const fields = {
  date,
  email,
  at: nullable(instant),
  on: boolean,
  note: parts.text({max: 5}),
  breaks: list(object({start: instant}, {on: boolean}), {max: 2}),
};
const input = object({}, fields);
const response = {200: anyObject};
app.post('/echo', {schema: {body: input, response}}, async ({body}) => body);
app.patch('/echo', {schema: {body: input, response}}, async ({body}) => body);
app.get(
  '/echo',
  {schema: {querystring: input, response}},
  async ({query}) => query,
);
app.post(
  '/upload',
  {schema: {body: object({photo: file}, {on: boolean}), response}},
  async ({body}) => ({...body, photo: body.photo.length}),
);

let client;
before(async () => {
  client = createClient(await app.listen({host: '127.0.0.1', port: 0}));
});
after(() => app.close());

const echo = (body, type) =>
  client.post('/echo', body, type && {'content-type': type});

test('input is brought to one form', async () => {
  const cases = [
    [{at: '2027-03-28T09:00-05:00'}, {at: '2027-03-28T14:00:00.000Z'}],
    [{at: '2027-03-28t09:00:00.123456z'}, {at: '2027-03-28T09:00:00.123Z'}],
    [{at: '2027-03-28T09:00:00+0530'}, {at: '2027-03-28T03:30:00.000Z'}],
    [{at: null}, {at: null}],
    [{date: ' 2028-02-29'}, {date: '2028-02-29'}],
    [{email: "O'Neil+a@Example.COM "}, {email: "o'neil+a@example.com"}],
    [{note: '   n\u0303\na\ud800   '}, {note: 'ñ\na\ufffd'}],
    [{unknown: 1}, {}],
  ];
  for (const [typed, clean] of cases) {
    assert.deepEqual(await ok(echo(typed)), clean);
  }
});

test('input that could be misread is refused', async () => {
  const cases = [
    [{at: '2027-03-28T09:00:00'}, 'field_not_instant'],
    [{at: '2027-02-30T09:00:00Z'}, 'field_not_instant'],
    [{at: '2027-03-28T09:60:00Z'}, 'field_not_instant'],
    [{at: '0000-01-01T00:00:00Z'}, 'field_not_instant'],
    [{at: 1800000000000}, 'field_not_instant'],
    [{date: '2027-02-29'}, 'field_not_date'],
    [{date: '03/04/2027'}, 'field_not_date'],
    [{on: 'false'}, 'field_not_boolean'],
    [{email: 'a@example.com, b@example.com'}, 'email_invalid'],
    [{email: 'a@example.com\nBcc: b'}, 'email_invalid'],
    [{email: 'a\0@example.com'}, 'email_invalid'],
    [{email: {not: null}}, 'email_invalid'],
    [{breaks: [{}, {}, {}]}, 'field_too_many'],
  ];
  for (const [body, code] of cases) await refused(echo(body), code);

  const nested = await refused(echo({breaks: [{}]}), 'field_required');
  assert.equal(nested.details.field, 'breaks.0.start');
});

test('an optional field that is null, or empty in an address, counts as left out', async () => {
  const start = '2027-03-28T14:00:00.000Z';
  const blanks = {on: null, note: null, breaks: [{start, on: null}]};
  assert.deepEqual(await ok(echo(blanks)), {breaks: [{start}]});
  assert.deepEqual(await ok(client.get('/echo', {date: '', on: ''})), {});
  await refused(echo({breaks: [{start: null}]}), 'field_required');
});

test('in a change, null clears a text and is refused for what must have a value', async () => {
  assert.deepEqual(await ok(client.patch('/echo', {note: null})), {note: ''});
  await refused(client.patch('/echo', {on: null}), 'field_required');
});

test('a broken or oversized body gets a refusal of the usual shape', async () => {
  const json = 'application/json';
  assert.deepEqual(await ok(echo('', json)), {});
  await refused(echo('{"note": ', json), 'body_unreadable');
  await refused(echo('{"__proto__": {}}', json), 'body_unreadable');
  await refused(echo('[]', json), 'body_unreadable');
  await refused(echo('<a/>', 'application/xml'), 'body_unreadable');
  await refused(echo({note: 'x'.repeat(70_000)}), 'body_too_large');
  await refused(client.get('/nowhere'), 'route_unknown');
  await refused(client.get('/%zz'), 'not_found');
});

test('an upload may be as large as the limit, and no larger', async () => {
  const {max} = LIMITS.photoBytes;
  const upload = size =>
    client.post('/upload', form({photo: Buffer.alloc(size), on: true}));
  assert.deepEqual(await ok(upload(max)), {photo: max, on: true});
  await refused(upload(max + 1), 'photo_too_large');
  await refused(upload(8_000_000), 'photo_too_large');
  await ok(upload(1));
});

test('an upload that is cut off, doubled or no file is refused', async () => {
  const send = (body, type) =>
    client.post('/upload', body, type && {'content-type': type});
  const cutOff =
    '--b\r\nContent-Disposition: form-data; name="photo"; filename="a"\r\n\r\nabc';
  const multipart = 'multipart/form-data';
  await refused(send(cutOff, `${multipart}; boundary=b`), 'body_unreadable');
  await refused(send(cutOff, multipart), 'body_unreadable');
  const photo = Buffer.alloc(9);
  await refused(send(form({photo, second: photo})), 'body_unreadable');
  await refused(send(form({photo: 'text'})), 'field_not_file');
  await refused(send({}), 'field_required');
});
