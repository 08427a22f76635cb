import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {addMs} from '@punchwell/rules/calendar';
import {ok} from '../support/index.js';
import {WEEK, at, csvRows, day, newTeam, useServer} from './support.js';

const server = useServer();

const monday = (time, ms = 0) => addMs(at(day(0), time), ms);

test('a row from 07:00:00 to 10:00:00 has 180 minutes, whether it was punched, queued or typed', async () => {
  const {manager, site, addPerson, post} = await newTeam(server);
  const [clockIn, clockOut] = [monday('07:00', 900), monday('10:00', 100)];
  await ok(post({clockIn, clockOut}));
  for (const queued of [false, true]) {
    const person = await addPerson({faceCheck: false});
    const tap = (path, time) => {
      server.clock.set(time);
      const fix = {lat: site.lat, lng: site.lng, accuracyM: 10};
      return ok(
        person.post(path, {clientId: randomUUID(), queued, at: time, ...fix}),
      );
    };
    const {id} = await tap('/entries', clockIn);
    assert.deepEqual(
      (await tap(`/entries/${id}/clock-out`, clockOut)).flags,
      [],
    );
  }
  assert.deepEqual(
    (await csvRows(manager, WEEK)).map(row => [
      row['Clock in'],
      row['Clock out'],
      row['Worked minutes'],
    ]),
    Array(3).fill([`${day(0)} 07:00:00`, `${day(0)} 10:00:00`, '180']),
  );
});

test('a fraction that version 1.0 kept survives an edit, and another entry can start on it', async () => {
  const {post, punch, edit} = await newTeam(server);
  const [clockIn, clockOut] = [monday('07:00', 900), monday('10:00', 100)];
  const old = await punch(null, {clockIn, clockOut});
  assert.equal((await ok(edit(old, {clockIn, clockOut}))).version, old.version);
  const next = await ok(post({clockIn: clockOut, clockOut: monday('11:00')}));
  assert.equal(next.clockIn, clockOut);
});

test('a missed shift that is sent again with other fractions is one request', async () => {
  const {employee} = await newTeam(server);
  const ask = ms =>
    ok(
      employee.post('/corrections', {
        proposedIn: monday('07:00', ms),
        proposedOut: monday('10:00'),
        note: 'Flat phone',
      }),
    );
  const [first, second] = [await ask(900), await ask(100)];
  assert.deepEqual([second.id, second.proposedIn], [first.id, monday('07:00')]);
});
