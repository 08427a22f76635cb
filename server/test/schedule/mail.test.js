import assert from 'node:assert/strict';
import {test} from 'node:test';
import {MINUTE_MS} from '@punchwell/rules/calendar';
import ICAL from 'ical.js';
import {ok, startTestServer, useTestServer} from '../support/index.js';
import {createTeam, june} from './support.js';

const server = useTestServer();

/** A team whose `pass(minutes)` gives the mail that its people get in that time. */
async function createCrew(fields) {
  const team = await createTeam(server, fields);
  const {manager, schedule, org} = team;
  async function pass(minutes = 5, job = 'mail notices', servers = [server]) {
    const seen = server.mail.length;
    server.clock.advance(minutes * MINUTE_MS);
    await Promise.all(servers.map(({ctx}) => ctx.jobs.run(job)));
    await Promise.all(servers.map(({ctx}) => ctx.jobs.idle()));
    const people = await server.store.list('users', {orgId: org.id});
    return server.mail
      .slice(seen)
      .filter(({to}) => people.some(({email}) => email === to));
  }
  const plan = (day, more) =>
    ok(schedule({start: june(day, '09:00'), end: june(day, '17:00'), ...more}));
  const edit = ({id}, changes) => ok(manager.patch(`/shifts/${id}`, changes));
  return {...team, pass, plan, edit};
}

const eventsIn = ({attachments}) =>
  attachments.flatMap(({content}) => {
    const calendar = new ICAL.Component(ICAL.parse(content));
    return calendar.getAllSubcomponents('vevent').map(part => {
      const {uid, sequence, startDate, summary, location, description} =
        new ICAL.Event(part);
      return {
        ...{uid, sequence, summary, location, description},
        method: calendar.getFirstPropertyValue('method'),
        status: part.getFirstPropertyValue('status'),
        start: startDate.toJSDate().toISOString(),
      };
    });
  });

const subjects = mails => mails.map(({subject}) => subject);

test('a publish gives each person one mail with their whole week, in their language', async () => {
  const {manager, employee, addPerson, plan, edit, pass} = await createCrew();
  const ana = await addPerson({locale: 'es'});
  const noAddress = await addPerson({email: null});
  const leaver = await addPerson();
  const single = await plan(21);
  const draft = await plan(22, {draft: true});
  for (const {id} of [employee, ana, noAddress, leaver]) {
    await plan(23, {draft: true, userId: id});
  }
  assert.deepEqual(await pass(), []);

  const week = {from: '2027-06-21', to: '2027-06-27'};
  await ok(manager.post('/shifts/publish', week));
  await edit(draft, {start: june(22, '18:00'), end: june(23, '02:00')});
  await ok(manager.patch(`/people/${leaver.id}`, {active: false}));
  const mails = await pass();
  const mailTo = ({email}) => mails.find(({to}) => to === email);
  assert.equal(mails.length, 2);
  assert.match(mailTo(ana).subject, /^Tu horario: lun.*21.*dom.*27/);
  const {subject, text} = mailTo(employee);
  assert.equal(subject, 'Your schedule for Mon 21 Jun – Sun 27 Jun');
  assert.match(text, /Tue 22 Jun: 6:00\sPM – 2:00\sAM \(Wed 23 Jun\) · Main/);
  const events = eventsIn(mailTo(employee));
  assert.deepEqual(
    events.map(({start}) => start),
    [single.start, june(22, '18:00'), june(23, '09:00')],
  );
  assert.deepEqual(await pass(20 * 24 * 60), []);
});

test('a burst of edits makes one mail, and a calendar follows each change', async () => {
  const {manager, employee, addPerson, plan, edit, pass} = await createCrew();
  const shift = await plan(10);
  const [added] = (await pass()).flatMap(eventsIn);

  await edit(shift, {start: june(10, '10:00')});
  assert.deepEqual(await pass(4), []);
  await edit(shift, {start: june(10, '11:00')});
  assert.deepEqual(await pass(4), []);
  const mails = await pass(1);
  assert.deepEqual(subjects(mails), ['Your schedule changed: Thu 10 Jun']);
  assert.match(mails[0].text, /11:00\sAM.*\nWas: Thu 10 Jun · 9:00\sAM/);
  const [moved] = eventsIn(mails[0]);

  const other = await addPerson();
  await edit(shift, {userId: other.id});
  const both = await pass();
  const [[lost], [gained]] = [employee, other].map(({email}) =>
    eventsIn(both.find(({to}) => to === email)),
  );
  await ok(manager.delete(`/shifts/${shift.id}`));
  const [removed] = (await pass()).flatMap(eventsIn);

  const events = [added, moved, lost, gained, removed];
  assert.deepEqual(
    events.map(({uid, method, status}) => [uid, method, status]),
    [true, true, false, true, false].map(isOn =>
      isOn
        ? [shift.id, 'PUBLISH', 'CONFIRMED']
        : [shift.id, 'CANCEL', 'CANCELLED'],
    ),
  );
  assert.equal(moved.start, june(10, '11:00'));
  assert.ok(added.sequence < moved.sequence && moved.sequence < lost.sequence);
  assert.ok(gained.sequence < removed.sequence);
});

test('an edit that is undone makes no mail, and edits that never pause still make one', async () => {
  const {manager, addPerson, plan, edit, pass} = await createCrew();
  const shift = await plan(10);
  await pass();
  await edit(shift, {start: june(10, '10:00'), userId: (await addPerson()).id});
  await edit(shift, {start: shift.start, userId: shift.userId});
  await ok(manager.delete(`/shifts/${(await plan(11)).id}`));
  assert.deepEqual(await pass(), []);

  const counts = [];
  for (let minute = 10; minute < 18; minute += 1) {
    await edit(shift, {start: june(10, `09:${minute}`)});
    counts.push((await pass(4)).length);
  }
  assert.deepEqual(counts, [0, 0, 0, 0, 0, 0, 0, 1]);
});

test('a change further off is mailed three days ahead, with all that follow it', async () => {
  const {plan, pass} = await createCrew();
  await plan(15);
  await plan(16);
  assert.deepEqual(await pass(), []);
  server.clock.set(june(12, '08:50'));
  assert.deepEqual(await pass(), []);
  assert.deepEqual(subjects(await pass()), [
    'Your schedule changed: Tue 15 Jun – Wed 16 Jun',
  ]);
  assert.deepEqual(await pass(2 * 24 * 60), []);
});

test('ending a running shift early cancels nothing, and a new time zone invents no old hours', async () => {
  const {manager, plan, edit, pass} = await createCrew();
  const running = await plan('09');
  await plan(10);
  await pass();
  await edit(running, {end: server.clock.now()});
  assert.deepEqual(await pass(), []);

  await ok(manager.patch('/org', {timeZone: 'America/Chicago'}));
  const [mail] = await pass();
  assert.match(mail.text, /Thu 10 Jun: 9:00\sAM – 5:00\sPM/);
  assert.doesNotMatch(mail.text, /Was:/);
  assert.equal(eventsIn(mail)[0].start, june(10, '10:00'));
});

test('users’ text stays text', async () => {
  const name = '<b>A; B, \\C</b> {{org}} $t(notices.was)';
  const note = 'Keys\nEND:VEVENT\nBEGIN:VEVENT <a href="x">🔑';
  const {plan, pass} = await createCrew({org: {name}, site: {name}});
  await plan(10, {note});
  const [mail] = await pass();
  assert.doesNotMatch(mail.html, /<b>|<a href="x"/);
  assert.ok(mail.text.includes(`${name} has changed your schedule.`));
  assert.deepEqual(
    eventsIn(mail).map(each => [each.summary, each.location, each.description]),
    [[`Shift · ${name}`, name, note]],
  );
});

test('answers are mailed together, and nobody is told of their own decision', async () => {
  const {manager, employee, site, pass} = await createCrew();
  const ask = async (person, from, to) =>
    (await ok(person.post('/leave', {type: 'sick', from, to}))).leave[0];
  const leave = await ask(employee, '2027-06-14', '2027-06-15');
  const own = await ask(manager, '2027-06-14');
  const correction = await ok(
    employee.post('/corrections', {
      siteId: site.id,
      proposedIn: june('08', '09:00'),
      proposedOut: june('08', '17:00'),
      note: 'No phone',
    }),
  );
  await ok(manager.patch(`/leave/${leave.id}`, {status: 'approved'}));
  await ok(manager.patch(`/leave/${own.id}`, {status: 'approved'}));
  const no = {status: 'rejected', reason: 'We were shut'};
  await ok(manager.patch(`/corrections/${correction.id}`, no));
  const mails = await pass();
  assert.deepEqual(subjects(mails), ['2 of your requests were answered']);
  assert.match(mails[0].text, /Tue 8 Jun: Rejected\nReason: We were shut/);
  assert.match(mails[0].text, /Sick leave\nMon 14 Jun – Tue 15 Jun: Approved/);

  await ok(manager.post(`/leave/${leave.id}/cancel`, {reason: 'Came in'}));
  assert.deepEqual(subjects(await pass()), ['Your leave was cancelled']);
});

test('the setting and the mail’s own link each turn one kind off', async () => {
  const {manager, employee, plan, pass} = await createCrew();
  await plan(10);
  const [{headers, text}] = await pass();
  const url = headers['List-Unsubscribe'].value.slice(1, -1);
  assert.ok(text.includes(url));
  const local = url.replace(/^.*?(?=\/mail)/, server.url);
  const oneClick = address =>
    fetch(address, {
      method: 'POST',
      body: new URLSearchParams(headers['List-Unsubscribe-Post']),
    });
  const settings = async () => {
    const {mailSchedule, mailAnswers} = await ok(employee.get('/me'));
    return [mailSchedule, mailAnswers];
  };

  assert.match(await (await fetch(local)).text(), /Stop these emails\?/);
  for (const altered of [
    local.replace('mailSchedule', 'mailAnswers'),
    local.replace(employee.id, manager.id),
    local.slice(0, 60),
  ]) {
    assert.match(await (await oneClick(altered)).text(), /no longer works/);
  }
  assert.deepEqual(await settings(), [true, true]);
  await plan(11);
  assert.equal((await oneClick(local)).status, 200);
  assert.deepEqual(await settings(), [false, true]);
  assert.deepEqual(await pass(), []);

  await ok(employee.patch('/me', {mailSchedule: true}));
  await plan(12);
  assert.equal((await pass()).length, 1);
});

test('erasure takes pending notices with it, and the name out of colleagues’', async () => {
  const {manager, addPerson, plan: planFor, pass} = await createCrew();
  const employee = await addPerson({name: 'Wanjiru Oduya'});
  const plan = (day, more) => planFor(day, {userId: employee.id, ...more});
  const covered = await planFor(10, {note: 'Covering for Wanjiru'});
  await pass();
  await ok(manager.delete(`/shifts/${covered.id}`));
  await plan(20, {note: 'Bring your boots'});
  const count = () => server.store.count('notices', {userId: employee.id});
  assert.equal(await count(), 1);
  await ok(employee.delete('/me'));
  await server.ctx.jobs.idle();
  assert.equal(await count(), 0);
  const [cancelled] = (await pass()).flatMap(eventsIn);
  assert.equal(cancelled.description, 'Covering for […]');
});

test('two servers mail a change once, and a reviewer once in the organisation’s day', async t => {
  const {databaseUrl, clock, mailer} = server;
  const second = await startTestServer({databaseUrl, clock, mailer});
  t.after(second.close);
  const {manager, employee, addPerson, addSite, plan, pass} =
    await createCrew();
  const both = [server, second];
  const waiting = async instant => {
    clock.set(instant);
    const mails = await pass(0, 'mail what waits', both);
    return mails.map(({to, subject}) => [to, subject]).sort();
  };
  await plan(10);
  assert.equal((await pass(5, 'mail notices', both)).length, 1);

  const supervisor = await addPerson({role: 'supervisor'});
  await addPerson({role: 'supervisor', siteIds: [(await addSite()).id]});
  await addPerson({role: 'bookkeeper'});
  await addPerson({role: 'manager', mailWaiting: false});
  assert.deepEqual(await waiting(june('09', '12:00')), []);
  const away = {type: 'vacation', from: '2027-07-01', to: '2027-07-03'};
  await ok(employee.post('/leave', away));
  await ok(supervisor.post('/leave', away));
  const expected = [
    [manager.email, '2 things wait for your review'],
    [supervisor.email, '1 thing waits for your review'],
  ].sort();
  assert.deepEqual(await waiting(june('09', '12:10')), expected);
  assert.deepEqual(await waiting(june('09', '23:50')), []);
  assert.deepEqual(await waiting(june(10, '06:50')), []);
  assert.deepEqual(await waiting(june(10, '07:00')), expected);
});

test('someone who was imported hears nothing until they are invited', async () => {
  const {manager, site, plan, pass} = await createCrew();
  const list = new FormData();
  list.append('text', 'Name,Email\nBo Chen,bo.chen@example.com');
  list.append('siteIds', site.id);
  await ok(manager.post('/people/import', list));
  const {id} = await server.store.get('users', {email: 'bo.chen@example.com'});
  await plan(10, {userId: id});
  assert.deepEqual(await pass(), []);

  await ok(manager.post('/invitations', {userId: id}));
  await plan(11, {userId: id});
  await server.ctx.jobs.idle();
  assert.equal((await pass()).length, 1);
});
