import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {DAY_MS, HOUR_MS, addMs} from '@punchwell/rules/calendar';
import {clockIn, enrol, punch} from '../clock/support.js';
import {OWN_PIN, addTablet, issuePin} from '../kiosks/support.js';
import {addPasskey} from '../support/authenticator.js';
import {ok} from '../support/index.js';

export const START = '2027-03-01T14:00:00.000Z';

const after = (days, hours = 0) =>
  addMs(START, days * DAY_MS + hours * HOUR_MS);

/** A folder for FILES_DIR that goes when the test file ends. */
export function temporaryFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'punchwell-files-'));
  process.once('exit', () => rmSync(folder, {recursive: true, force: true}));
  return folder;
}

export const erase = (person, scope) =>
  person.post('/deletion-requests', {scope});

export const deactivate = (manager, {id}) =>
  ok(manager.patch(`/people/${id}`, {active: false}));

export const mailsTo = (server, {email}, subject = /./) =>
  server.mail.filter(mail => mail.to === email && subject.test(mail.subject));

export const assertHas = (row, fields) =>
  assert.deepEqual(row, {...row, ...fields});

let lives = 0;

/** Values that nothing else in the database has, by the scope that must erase them. */
function newTraces() {
  const mark = String.fromCharCode(
    97 + Math.floor(lives / 26),
    97 + (lives % 26),
  );
  const digits = String(++lives).padStart(3, '0');
  return {
    face: {reference: `reference-${mark}`, selfie: `selfie-${mark}`},
    location: {
      inLat: `40.00027${digits}1`,
      inLng: `-75.00003${digits}2`,
      outLat: `40.00021${digits}3`,
      outLng: `-75.00004${digits}4`,
      liveLat: `40.00011${digits}5`,
    },
    account: {
      firstName: `Zoë${mark}`,
      surname: `Quiñones${mark}`,
      email: `${randomUUID()}@example.org`,
      correctionNote: `Bus broke down ${mark}`,
      sickNote: `Migraine again ${mark}`,
      sickReason: `Saw the neurologist letter ${mark}`,
      pastShiftNote: `Light duties ${mark}`,
      futureShiftNote: `Leaves for physio ${mark}`,
      pushToken: `push-token-${mark}`,
    },
  };
}

async function workTwoShifts(server, {employee}, {face, location}) {
  const place = side => ({
    lat: Number(location[`${side}Lat`]),
    lng: Number(location[`${side}Lng`]),
    accuracyM: 10,
  });
  const arrive = () =>
    ok(clockIn(employee, {photo: {tag: face.selfie}, ...place('in')}));

  await ok(enrol(employee, {tag: face.reference}));
  const closed = await arrive();
  for (const [hours, kind] of [
    [4, 'start'],
    [4.5, 'end'],
    [9.5, 'out'],
  ]) {
    server.clock.set(after(0, hours));
    await ok(punch(employee, kind, {entry: closed.id, ...place('out')}));
  }
  server.clock.set(after(1));
  const open = await arrive();
  server.clock.set(after(1, 2));
  const here = {...place('in'), lat: Number(location.liveLat)};
  await ok(employee.put('/live-position', here));
  return {closed, open};
}

async function writeNotes(server, life, said) {
  const {org, site, manager, employee, coworker, closed} = life;
  await ok(
    manager.patch(`/entries/${closed.id}`, {
      clockIn: after(0, -0.5),
      reason: `${said.firstName.toUpperCase()} came early, says ${said.email}`,
    }),
  );
  await ok(
    employee.post('/corrections', {
      entryId: closed.id,
      proposedOut: after(0, 10),
      note: said.correctionNote,
    }),
  );
  const sick = {date: '2027-02-26', note: said.sickNote};
  const {id} = await ok(employee.post('/sick-days', sick));
  const approval = {status: 'approved', reason: said.sickReason};
  await ok(manager.patch(`/sick-days/${id}`, approval));
  await ok(
    manager.post(`/people/${coworker.id}/entries`, {
      siteId: site.id,
      clockIn: after(-3),
      clockOut: after(-3, 8),
      breaks: [],
      reason: `Covered for ${employee.name}`,
    }),
  );
  await server.ctx.write(org.id, async w => {
    for (const [{id: userId}, day, note] of [
      [employee, 0, said.pastShiftNote],
      [employee, 3, said.futureShiftNote],
      [coworker, 3, `Train ${employee.name}`],
    ]) {
      const times = {start: after(day), end: after(day, 8)};
      await w.insert('shifts', {userId, siteId: site.id, ...times, note});
    }
  });
}

/** The employee gets a PIN, and fails a face check at a kiosk. Gives the PIN's hash. */
async function useKiosk(server, team, {face}) {
  const {manager, employee} = team;
  const tablet = await addTablet(server, team);
  const visit = await tablet.visit(employee, await issuePin(manager, employee));
  await ok(visit.put('/me/pin', {pin: OWN_PIN}));
  await tablet.tap(employee, 'break_start', {
    face: {tag: face.selfie, score: 0.2},
  });
  return (await server.store.get('pins', {userId: employee.id})).hash;
}

/** A team whose employee has every kind of data, and has been clocked in for two hours. */
export async function createFullLife(server) {
  server.clock.set(START);
  const traces = newTraces();
  const {firstName, surname, email, pushToken: token} = traces.account;
  const name = `${firstName} ${surname}`;
  const team = await server.createTeam({employee: {name, email}});
  const life = {
    ...team,
    coworker: await team.addPerson(),
    ...(await workTwoShifts(server, team, traces)),
  };
  await writeNotes(server, life, traces.account);

  await ok(team.employee.put('/me/device-token', {token, platform: 'ios'}));
  await ok(server.anonymous.post('/auth/code/request', {email}));
  const {passkey} = await addPasskey(team.employee);
  const {credentialId} = await server.store.get('passkeys', {id: passkey.id});
  const pinHash = await useKiosk(server, team, traces);
  Object.assign(traces.account, traces.face, traces.location, {
    credentialId,
    pinHash,
  });
  return {...life, traces};
}
