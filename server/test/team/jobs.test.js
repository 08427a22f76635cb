import assert from 'node:assert/strict';
import {test} from 'node:test';
import {at} from '../clock/support.js';
import {createSwitchingCrew} from '../clock/switching.js';
import {newEmail, ok, refused, useTestServer} from '../support/index.js';

const server = useTestServer();

async function setUp() {
  const crew = await createSwitchingCrew(server);
  const {manager, employee, site, live} = crew;
  return {
    ...crew,
    change: ({id}, changes) => manager.patch(`/jobs/${id}`, changes),
    schedule: (jobId, day) =>
      manager.post('/shifts', {
        userId: employee.id,
        siteId: site.id,
        start: at('09:00', day),
        end: at('17:00', day),
        jobId,
      }),
    async jobWorkedOn(day) {
      const entry = await live('in', '09:00', null, {day});
      return (await live('out', '10:00', entry, {day})).jobId;
    },
  };
}

test('a job is named once, however it is typed or however often it is sent', async () => {
  const {manager, employee, jobs, change} = await setUp();
  const add = fields => manager.post('/jobs', fields);
  const cook = await ok(add({name: '  Line   cook ', clientId: 'form'}));
  assert.equal(
    (await ok(add({name: 'Line cook', clientId: 'form'}))).id,
    cook.id,
  );
  await refused(add({name: 'LINE COOK'}), 'job_name_taken');
  await refused(change(jobs.host, {name: 'server'}), 'job_name_taken');
  await ok(change(jobs.host, {name: 'HOST', retired: true}));
  await refused(add({name: 'Host'}), 'job_name_retired');

  const {changes} = await ok(employee.get('/sync'));
  assert.deepEqual(
    changes.jobs.map(({name, retired}) => [name, retired]),
    [
      ['HOST', true],
      ['Line cook', false],
      ['Server', false],
    ],
  );
});

test('a job is given to people and taken from them, and their other jobs stay', async () => {
  const {manager, employee, jobs, change} = await setUp();
  const cook = await ok(
    manager.post('/jobs', {name: 'Cook', giveTo: [employee.id]}),
  );
  await ok(change(jobs.server, {takeFrom: [employee.id]}));
  const {users} = await ok(manager.get('/people'));
  assert.deepEqual(users.find(({id}) => id === employee.id).jobIds, [
    jobs.host.id,
    cook.id,
  ]);
});

test('an entry takes the scheduled job, or else the last of the person’s own', async () => {
  const {jobs, addJob, schedule, change, jobWorkedOn, addEntry} = await setUp();
  const cover = await addJob('Cover');
  await ok(schedule(jobs.host.id, 2));
  await ok(schedule(cover.id, 4));
  await ok(schedule(jobs.host.id, 6));

  const worked = [];
  for (const day of [1, 2, 3, 4, 5]) worked.push(await jobWorkedOn(day));
  assert.deepEqual(
    worked,
    [jobs.server, jobs.host, jobs.host, cover, jobs.host].map(({id}) => id),
  );
  const added = await addEntry({clockIn: at('12:00'), clockOut: at('13:00')});
  assert.equal(added.jobId, jobs.server.id);

  await ok(change(jobs.host, {retired: true}));
  assert.equal(await jobWorkedOn(6), jobs.server.id);
});

test('a retired or foreign job is refused by name wherever it is newly given, and nothing changes', async () => {
  const {manager, employee, site, jobs, addJob, change, schedule, live, rows} =
    await setUp();
  const foreign = (await setUp()).jobs.host;
  const retired = await ok(change(await addJob('Valet'), {retired: true}));
  const shift = await ok(schedule(jobs.host.id, 2));
  const entry = await live('in', '09:00');
  const reason = 'Wrong job';
  const stored = () =>
    Promise.all([rows('entries'), rows('shifts'), ok(manager.get('/people'))]);
  const before = await stored();

  for (const send of [
    jobId => manager.patch(`/people/${employee.id}`, {jobIds: [jobId]}),
    jobId =>
      manager.post('/people', {
        name: 'Luis',
        email: newEmail(),
        siteIds: [],
        jobIds: [jobId],
      }),
    jobId => schedule(jobId, 3),
    jobId => manager.patch(`/shifts/${shift.id}`, {jobId}),
    jobId => manager.patch(`/entries/${entry.id}`, {jobId, reason}),
    jobId =>
      manager.post(`/people/${employee.id}/entries`, {
        siteId: site.id,
        clockIn: at('06:00'),
        clockOut: at('07:00'),
        jobId,
        reason,
      }),
  ]) {
    const {message} = await refused(send(retired.id), 'job_retired');
    assert.equal(message, 'The job Valet is retired. Choose another.');
    await refused(send(foreign.id), 'job_unknown');
  }
  assert.deepEqual(await stored(), before);
});

test('whatever had a job before it was retired can still be saved', async () => {
  const {manager, employee, jobs, change, schedule, live, edit} = await setUp();
  const {id: jobId} = jobs.server;
  const shift = await ok(schedule(jobId, 2));
  const entry = await live('in', '09:00');
  await ok(change(jobs.server, {retired: true}));

  const saved = [
    (await ok(manager.patch(`/people/${employee.id}`, {jobIds: [jobId]})))
      .jobIds[0],
    (await ok(manager.patch(`/shifts/${shift.id}`, {jobId, note: 'Patio'})))
      .jobId,
    (await edit(entry, {jobId, clockIn: at('08:00')})).jobId,
  ];
  assert.deepEqual(saved, [jobId, jobId, jobId]);
});

test('the entries CSV gains a last column for the job, only once there are jobs', async () => {
  const linesOf = async ({manager}) => {
    const text = await ok(
      manager.get('/timesheets.csv', {from: '2027-03-01', to: '2027-03-01'}),
    );
    return String(text).trim().split('\r\n');
  };
  const [plain] = await linesOf(await server.createTeam());
  const crew = await setUp();
  await crew.jobWorkedOn(1);
  await ok(crew.change(crew.jobs.server, {name: '=Server', retired: true}));

  const [headings, row] = await linesOf(crew);
  assert.equal(headings, `${plain},Job`);
  assert.equal(row.split(',').at(-1), "'=Server");
});

test('a manager’s change of an entry’s job is audited', async () => {
  const {manager, jobs, live, edit} = await setUp();
  const entry = await live('in', '09:00');
  await edit(entry, {jobId: jobs.host.id});

  const {audit} = await ok(manager.get(`/entries/${entry.id}`));
  const {field, oldValue, newValue, actorId, reason} = audit.at(-1);
  assert.deepEqual(
    [field, oldValue, newValue, actorId, reason],
    ['jobId', jobs.server.id, jobs.host.id, manager.id, 'Checked'],
  );
});
