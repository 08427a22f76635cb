import assert from 'node:assert/strict';
import {test} from 'node:test';
import {HOUR_MS} from '@punchwell/rules/calendar';
import {PAIRING_MS, isDue} from '@punchwell/rules/kiosks';
import {at} from '../clock/support.js';
import {ok, refused, useTestServer} from '../support/index.js';
import {createKioskCrew} from './support.js';

const server = useTestServer();
const pair = code => server.anonymous.post('/kiosks/pair', {code});

test('a code pairs one tablet, however it is typed, for 15 minutes', async () => {
  const {manager, site} = await server.createTeam();
  const form = {siteId: site.id, name: 'Front door', clientId: 'the form'};
  const lost = await ok(manager.post('/kiosks', form));
  const {id, code, status} = await ok(manager.post('/kiosks', form));
  assert.deepEqual([id, status], [lost.id, 'unpaired']);
  await refused(pair(lost.code), 'pairing_code_wrong');
  await refused(pair('123456'), 'pairing_code_invalid');

  const typed = ` ${code.toLowerCase().replace('-', ' – ')} `;
  const answers = await Promise.all([pair(typed), pair(typed)]);
  assert.deepEqual(answers.map(each => each.status).sort(), [200, 422]);
  const {token} = answers.find(each => each.status === 200).body;
  const stored = JSON.stringify(await server.store.get('kiosks', {id}));
  assert.ok(!stored.includes(token.slice(-20)));

  // The tablet never heard that answer.
  const renew = () => manager.post(`/kiosks/${id}/code`);
  const late = await ok(renew());
  await refused(server.client(token).get('/kiosk'), 'kiosk_unknown');
  server.clock.advance(PAIRING_MS);
  await refused(pair(late.code), 'pairing_code_wrong');
  const paired = await ok(pair((await ok(renew())).code));
  await ok(server.client(paired.token).get('/kiosk'));
  await refused(renew(), 'kiosk_paired');
});

test('an ended kiosk’s code pairs nothing, and guessing is limited', async () => {
  const {manager, site} = await server.createTeam();
  const add = () => manager.post('/kiosks', {siteId: site.id, name: 'Door'});
  server.clock.advance(HOUR_MS);
  const [ended, {code}] = [await ok(add()), await ok(add())];
  await ok(manager.delete(`/kiosks/${ended.id}`));
  for (let i = 0; i < 20; i++)
    await refused(pair(ended.code), 'pairing_code_wrong');
  await refused(pair(code), 'too_often');

  await ok(manager.patch(`/sites/${site.id}`, {retired: true}));
  await refused(add(), 'site_retired');
});

test('a manager sees when a kiosk was last seen and what it has unsent, until a week after its end', async () => {
  const {tablet, manager} = await createKioskCrew(server);
  const listed = async () =>
    (await ok(manager.get('/kiosks'))).kiosks.map(each => [
      each.status,
      each.seenAt,
      each.unsent,
      each.oldestUnsentAt,
    ]);
  server.clock.set(at('10:00'));
  await ok(
    tablet.put('/kiosk/status', {unsent: 3, oldestUnsentAt: at('09:30')}),
  );
  assert.deepEqual(await listed(), [['paired', at('10:00'), 3, at('09:30')]]);
  server.clock.set(at('11:00'));
  await ok(tablet.put('/kiosk/status', {unsent: 0}));
  await ok(manager.delete(`/kiosks/${tablet.id}`));
  server.clock.set(at('10:59', 8));
  await ok(manager.delete(`/kiosks/${tablet.id}`));
  assert.deepEqual(await listed(), [['ended', at('11:00'), 0, null]]);
  server.clock.set(at('11:00', 8));
  assert.deepEqual(await listed(), []);
});

test('the list has the site’s active people and their published shifts there, and no more', async () => {
  const crew = await createKioskCrew(server);
  const {tablet, manager, noor, employee, site} = crew;
  const depot = await crew.addSite({name: 'Depot'});
  await crew.addPerson({name: 'At the depot', siteIds: [depot.id]});
  await crew.addPerson({name: 'A leaver', active: false});
  const plan = ({id: userId}, [start, end], more) =>
    ok(
      manager.post('/shifts', {
        userId,
        siteId: site.id,
        start: at(start),
        end: at(end),
        note: 'Light duties',
        ...more,
      }),
    );
  await plan(noor, ['10:00', '14:00']);
  await plan(employee, ['09:00', '14:00'], {draft: true});

  const {people, version} = await ok(tablet.get('/kiosk'));
  assert.deepEqual(people[0], {
    id: noor.id,
    name: 'Noor Haddad',
    addedAt: at('09:00'),
    locale: 'en',
    face: 'ready',
    headTurn: true,
    pin: 'own',
    state: 'out',
    entryId: null,
    jobId: null,
    jobIds: [],
    isElsewhere: false,
    startAsked: false,
    endAsked: false,
    forgottenSince: null,
    shifts: [{start: at('10:00'), end: at('14:00')}],
  });
  assert.deepEqual(
    people.map(person => [person.id, isDue(person, at('09:00'))]),
    [
      [noor.id, true],
      [employee.id, false],
    ],
  );
  assert.equal(isDue(people[0], at('08:59')), false);

  const since = async () => (await ok(tablet.get('/kiosk', {version}))).people;
  assert.equal(await since(), undefined);
  await ok(tablet.punch(noor, 'clock_in', {face: {}}));
  assert.equal((await since())[0].state, 'in');
});

test('an open period names the kiosks that may still hold its punches', async () => {
  const {tablet, manager} = await createKioskCrew(server);
  const payFrom = '2027-03-01';
  await ok(manager.patch('/org', {ruleSet: 'us', payEvery: 'week', payFrom}));
  const named = async () =>
    (await ok(manager.get(`/pay-periods/${payFrom}`))).quietKiosks.length;
  const report = status => ok(tablet.put('/kiosk/status', status));
  assert.equal(await named(), 0);
  server.clock.set(at('12:00', 8));
  assert.equal(await named(), 1);
  await report({unsent: 2, oldestUnsentAt: at('12:00', 7)});
  assert.equal(await named(), 1);
  await report({unsent: 1, oldestUnsentAt: at('11:00', 8)});
  assert.equal(await named(), 0);

  await report({unsent: 2, oldestUnsentAt: at('12:00', 7)});
  await ok(manager.delete(`/kiosks/${tablet.id}`));
  assert.equal(await named(), 1);
  server.clock.set(at('12:01', 15));
  assert.equal(await named(), 0);
});
