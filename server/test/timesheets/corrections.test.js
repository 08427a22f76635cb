import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {proposeCorrection} from '../../record/corrections.js';
import {ok, refused} from '../support/index.js';
import {NOW, WEEK, at, day, newTeam, times, useServer} from './support.js';

const server = useServer();
const TODAY = day(16);

async function setUp() {
  const team = await newTeam(server);
  const ask = body =>
    team.employee.post('/corrections', {note: 'I forgot', ...body});
  const decide = ({id}, answer) =>
    team.manager.patch(`/corrections/${id}`, {status: 'approved', ...answer});
  return {
    ...team,
    ask,
    decide,
    askQueued: body =>
      ask({clientId: randomUUID(), queued: true, note: '', ...body}),
    withdraw: ({id}) => team.employee.post(`/corrections/${id}/withdraw`),
    approvedEntry: async (request, answer) =>
      team.read({id: (await ok(decide(request, answer))).entryId}),
    latePunches: (entry, {clockOut, breaks = entry.breaks}) =>
      server.ctx.write(team.org.id, w =>
        proposeCorrection(w, entry, {clockOut, breaks}),
      ),
  };
}

test('a request holds only what differs, and approving it is an audited edit', async () => {
  const team = await setUp();
  const {id: entryId, clockIn} = await team.add(day(0), '09:00-17:00');
  const proposedOut = at(day(0), '18:00');
  const request = await ok(
    team.ask({entryId, proposedIn: clockIn, proposedOut}),
  );
  assert.deepEqual([request.proposedIn, request.status], [null, 'pending']);
  await ok(team.edit({id: entryId}, {clockIn: at(day(0), '08:30')}));

  const {workedMin, audit, requests} = await team.approvedEntry(request);
  const {cause, newValue, reason} = audit.at(-1);
  assert.equal(workedMin, 570);
  assert.deepEqual(
    [cause, newValue, reason],
    ['correction', proposedOut, 'Request approved'],
  );
  assert.deepEqual(
    requests.map(each => [each.status, each.decidedByName]),
    [['approved', team.manager.name]],
  );
});

test('a request that could never be approved is refused at once', async () => {
  const {add, ask, employee} = await setUp();
  const {id: entryId} = await add(day(0), '09:00-13:00');
  await add(day(0), '14:00-18:00');
  const endingAt = time => ({entryId, proposedOut: at(day(0), time)});

  await refused(ask({...endingAt('13:30'), note: '  '}), 'note_required');
  await refused(ask(endingAt('13:00')), 'nothing_changed');
  await refused(ask(endingAt('08:00')), 'out_before_in');
  await refused(ask(endingAt('15:00')), 'entry_overlap');
  await refused(
    ask({...endingAt('20:00'), entryId: null}),
    'clock_in_required',
  );
  await refused(ask({proposedIn: at(TODAY, '12:01')}), 'time_in_future');
  assert.deepEqual(
    (await ok(employee.get('/corrections', WEEK))).corrections,
    [],
  );
});

test('an entry has one pending request, until it is withdrawn', async () => {
  const {add, ask, decide, withdraw} = await setUp();
  const entry = await add(day(0), '09:00-17:00');
  const body = {entryId: entry.id, proposedOut: at(day(0), '18:00')};
  const first = await ok(ask(body));

  await refused(ask(body), 'request_pending');
  await ok(withdraw(first));
  await refused(decide(first), 'request_withdrawn');
  await ok(ask(body));
});

test('a missed shift that two managers approve at once is added once', async () => {
  const {ask, decide, withdraw, list, site} = await setUp();
  const {clockIn, clockOut, breaks} = times(day(0), '09:00-17:30 12:00-12:30');
  const request = await ok(
    ask({
      siteId: site.id,
      proposedIn: clockIn,
      proposedOut: clockOut,
      proposedBreaks: breaks,
    }),
  );
  const answers = await Promise.all([decide(request), decide(request)]);

  assert.deepEqual(answers.map(({body}) => body.code).sort(), [
    'already_decided',
    undefined,
  ]);
  assert.deepEqual(
    (await list()).map(each => [each.workedMin, each.siteId, each.faceResult]),
    [[480, site.id, null]],
  );
  await refused(withdraw(request), 'already_decided');
});

test('a rejection keeps its reason and leaves the entry alone', async () => {
  const {add, ask, decide, list} = await setUp();
  const entry = await add(day(0), '09:00-17:00');
  const request = await ok(
    ask({entryId: entry.id, proposedOut: at(day(0), '19:00')}),
  );
  const {reason} = await ok(
    decide(request, {status: 'rejected', reason: 'We shut at 5'}),
  );
  assert.deepEqual([reason, await list()], ['We shut at 5', [entry]]);
});

test('breaks punched after a request in mid-shift survive its approval', async () => {
  const team = await setUp();
  const entry = await team.punch(
    null,
    times(TODAY, '07:00- 09:00-11:00 11:50-'),
  );
  const proposedBreaks = times(TODAY, '07:00- 09:00-09:30 11:50-').breaks;
  const request = await ok(team.ask({entryId: entry.id, proposedBreaks}));

  server.clock.set(at(TODAY, '16:00'));
  await team.punch(
    entry,
    times(TODAY, '07:00-16:00 09:00-11:00 11:50-12:10 14:00-14:10'),
  );
  assert.equal((await team.approvedEntry(request)).workedMin, 480);
});

test('a void entry counts again when a request about it is approved', async () => {
  const team = await setUp();
  const entry = await team.add(day(0), '09:00-17:00');
  await ok(team.edit(entry, {standing: 'void'}));
  const request = await ok(team.ask({entryId: entry.id}));
  assert.equal((await team.approvedEntry(request)).workedMin, 480);
});

test('a request that late punches have changed is not approved unseen', async () => {
  const {add, decide, latePunches} = await setUp();
  const entry = await add(day(0), '09:00-17:00');
  const seen = await latePunches(entry, {clockOut: at(day(0), '17:10')});
  await latePunches(entry, {clockOut: at(day(0), '21:00')});
  await refused(decide(seen, {revision: seen.revision}), 'request_changed');
});

test('late punches that end up agreeing with the entry leave nothing to decide', async () => {
  const {add, decide, latePunches} = await setUp();
  const entry = await add(day(0), '09:00-17:00 12:00-12:30');
  const halfway = await latePunches(
    entry,
    times(day(0), '09:00-17:00 12:00-17:00'),
  );
  await latePunches(entry, times(day(0), '09:00-17:00 12:00-12:30'));
  await refused(decide(halfway), 'request_withdrawn');
});

test('approving a failed clock-in opens an entry when there is none', async () => {
  const team = await setUp();
  const siteId = team.site.id;
  const request = await ok(team.ask({siteId, proposedIn: at(TODAY, '09:00')}));
  const entry = await team.approvedEntry(request);
  assert.deepEqual(
    [entry.state, entry.clockIn, entry.siteId],
    ['open', request.proposedIn, siteId],
  );
});

test('yesterday’s failed clock-in needs its end, and never stretches today’s shift', async () => {
  const team = await setUp();
  const request = await ok(team.askQueued({proposedIn: at(day(15), '09:00')}));
  await refused(team.decide(request), 'clock_out_required');
  await team.punch(null, times(TODAY, '09:00-'));
  await refused(team.decide(request), 'clock_out_required');

  const entry = await team.approvedEntry(request, {
    clockOut: at(day(15), '15:00'),
  });
  assert.deepEqual([entry.workDate, entry.workedMin], [day(15), 360]);
});

test('a queued request is kept once, whatever its clock or site', async () => {
  const {askQueued, decide} = await setUp();
  const body = {
    clientId: 'first try',
    siteId: randomUUID(),
    proposedIn: at(TODAY, '13:00'),
  };
  const answers = await Promise.all([askQueued(body), askQueued(body)]);
  const request = answers[0].body;
  assert.deepEqual(answers.map(({status}) => status).sort(), [200, 201]);
  assert.deepEqual([request.proposedIn, request.siteId], [NOW, null]);

  const rejected = await ok(decide(request, {status: 'rejected'}));
  assert.deepEqual(await ok(askQueued(body)), rejected);
});

test('a deactivated person’s phone delivers only what was tapped before', async () => {
  const {ask, askQueued, employee} = await setUp();
  const deactivatedAt = at(TODAY, '10:00');
  await server.store.update(
    'users',
    {id: employee.id},
    {active: false, deactivatedAt},
  );

  await ok(askQueued({proposedIn: at(TODAY, '09:00')}));
  await refused(
    askQueued({proposedIn: at(TODAY, '11:00')}),
    'account_deactivated',
  );
  await refused(ask({proposedIn: at(TODAY, '09:00')}), 'account_deactivated');
});
