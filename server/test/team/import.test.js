import assert from 'node:assert/strict';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {after, test} from 'node:test';
import {LIMITS} from '@punchwell/rules/limits';
import {strToU8, unzipSync, zipSync} from 'fflate';
import writeWorkbook from 'write-excel-file/node';
import {findTraces, readServer} from '../privacy/residue.js';
import {form, newEmail, ok, refused, useTestServer} from '../support/index.js';

const FILES_DIR = mkdtempSync(join(tmpdir(), 'punchwell-import-'));
const server = useTestServer({settings: {FILES_DIR}});
after(() => rmSync(FILES_DIR, {recursive: true}));

const send = (manager, file, fields) =>
  manager.post('/people/import', form({file: Buffer.from(file), ...fields}));
const usersOf = ({id}) =>
  server.store.list('users', {orgId: id}, {orderBy: ['name', 'id']});
const outcomes = ({people}) => people.map(({name, outcome}) => [name, outcome]);

test('a preview saves nothing, an import saves and invites, and the same list again changes nothing', async () => {
  const {org, manager, site} = await server.createTeam();
  const email = newEmail();
  const list = `Name,Email,Payroll ID\nInés Duarte,${email},0071\nKofi Mensah,,0072\nBo Chen,bo@,0073\n`;
  const options = {
    siteIds: JSON.stringify([site.id]),
    invite: true,
    locale: 'es',
  };
  const before = await usersOf(org);

  const preview = await ok(send(manager, list, {...options, preview: true}));
  assert.deepEqual(outcomes(preview), [
    ['Inés Duarte', 'new'],
    ['Kofi Mensah', 'new'],
  ]);
  assert.deepEqual(preview.skipped, [
    {
      row: 4,
      name: 'Bo Chen',
      reason: 'bad_email',
      message: '“bo@” isn’t an email address.',
    },
  ]);
  await ok(manager.post('/people/import?preview=true', form({text: list})));
  assert.deepEqual(await usersOf(org), before);

  const {people, invited} = await ok(send(manager, list, options));
  assert.equal(invited, 1);
  assert.match((await server.mailTo(email)).text, /te dio una cuenta/);
  const kofi = await server.store.get('users', {id: people[1].id});
  assert.deepEqual(
    [kofi.email, kofi.payrollId, kofi.siteIds, kofi.role, kofi.invitedAt],
    [null, '0072', [site.id], 'employee', null],
  );

  await server.ctx.jobs.idle();
  const saved = await usersOf(org);
  const again = await ok(send(manager, list, options));
  assert.deepEqual(
    again.people.map(({outcome}) => outcome),
    ['unchanged', 'unchanged'],
  );
  await server.ctx.jobs.idle();
  assert.deepEqual(await usersOf(org), saved);
  assert.equal(server.mail.filter(({to}) => to === email).length, 1);
});

test('its options are read as curl and other programs send them', async () => {
  const {org, manager, site, addSite} = await server.createTeam();
  const both = [site.id, (await addSite({name: 'Depot'})).id];
  const before = await usersOf(org);
  async function post(query, ...fields) {
    const body = form({file: Buffer.from(`Name,Email\nBo Chen,${newEmail()}`)});
    fields.forEach(field => body.append(...field.split('=')));
    return ok(manager.post(`/people/import${query}`, body));
  }
  for (const asked of [
    ['', 'preview=true', ...both.map(id => `siteIds=${id}`)],
    ['', 'preview=1', ...both.map(id => `siteIds[]=${id}`)],
    ['', 'preview=True', `siteIds=${both}`, 'invite=yes'],
    ['?preview', `siteIds=${JSON.stringify(both)}`],
  ]) {
    assert.deepEqual((await post(...asked)).people[0].siteIds, both);
    assert.deepEqual(await usersOf(org), before);
  }
  assert.equal((await post('', 'preview=0', 'invite=on')).invited, 1);
  const alone = await ok(manager.post('/people', {name: 'Cy Dunn'}));
  assert.equal(alone.email, null);
});

test('people who are here get a new name, id, site or job, and keep their address and role', async () => {
  const {manager, employee, site, addSite} = await server.createTeam();
  const depot = await addSite({name: 'Depot'});
  const job = await ok(manager.post('/jobs', {name: 'Cook'}));
  const answer = await ok(
    send(
      manager,
      [
        'Name;Email;Employee ID;Location;Role',
        `Sam Rivera-Lee;${employee.email};12;depot, Annex;COOK`,
        'MAYA OKAFOR;other@example.com;;;employee',
      ].join('\n'),
    ),
  );
  assert.deepEqual(outcomes(answer), [
    ['Sam Rivera-Lee', 'changed'],
    ['Maya Okafor', 'unchanged'],
  ]);
  assert.deepEqual(answer.people[0].was, {
    name: 'Sam Rivera',
    payrollId: null,
    siteIds: [site.id],
    jobIds: [],
  });
  assert.match(answer.people[1].note, /another email/);
  assert.deepEqual(answer.unknownSites, ['Annex']);

  const sam = await server.store.get('users', {id: employee.id});
  assert.deepEqual(
    [sam.name, sam.payrollId, sam.siteIds, sam.jobIds, sam.aliases[0].name],
    ['Sam Rivera-Lee', '12', [site.id, depot.id], [job.id], 'Sam Rivera'],
  );
  const maya = await server.store.get('users', {id: manager.id});
  assert.deepEqual([maya.email, maya.role], [manager.email, 'manager']);
  await ok(employee.get('/me'));
});

test('two managers who import the same people at once add each of them once', async () => {
  const {org, manager, addPerson} = await server.createTeam();
  const second = await addPerson({name: 'Lee Park', role: 'manager'});
  const rows = [`Ana Ruiz,${newEmail()}`, 'Bo Chen,', `Cy Dunn,${newEmail()}`];
  await Promise.all([
    ok(send(manager, ['Name,Email', ...rows].join('\n'), {invite: true})),
    ok(
      send(second, ['Name,Email', ...rows.toReversed()].join('\n'), {
        invite: true,
      }),
    ),
  ]);
  assert.equal((await usersOf(org)).length, 6);
});

test('a fault late in the save leaves nothing of it', async () => {
  const {org, manager, site} = await server.createTeam();
  const before = await usersOf(org);
  await server.sql(
    `alter table users add constraint refuses check (name <> 'Cy Fault')`,
  );
  const list = 'Name,Payroll ID\nSam Rivera,5\nAna Ruiz,6\nCy Fault,7';
  await refused(send(manager, list, {siteIds: site.id}), 'server_error');
  await server.sql('alter table users drop constraint refuses');
  assert.deepEqual(await usersOf(org), before);
});

test('unused columns reach no answer, table, file or log', async () => {
  const {manager} = await server.createTeam();
  const list =
    'Payroll Name,Tax ID,Rate\n"Haddad, Noor T",987-65-4321,31.4159\nTotal,,31.4159';
  const answers = [
    await ok(send(manager, list, {preview: true})),
    await ok(send(manager, list)),
  ];
  assert.deepEqual(outcomes(answers[1]), [['Noor Haddad', 'new']]);
  assert.doesNotMatch(
    JSON.stringify([answers, server.logs]),
    /987-65-4321|31\.4159/,
  );
  const traces = {taxId: '987-65-4321', rate: '31.4159'};
  assert.deepEqual(findTraces(await readServer(server.ctx), traces), {});
});

test('rows with no headings are previewed by a guess, and saved once the columns are given', async () => {
  const {manager} = await server.createTeam();
  const text = 'Ana\tRuiz\tana@example.com\t31\nBo\tChen\t\t32';
  const paste = fields =>
    manager.post('/people/import', form({text, ...fields}));
  const guess = await ok(paste({preview: true}));
  assert.deepEqual(
    [guess.isGuess, guess.columns],
    [true, {firstName: 1, lastName: 2, email: 3}],
  );
  await refused(paste(), 'import_no_headings');
  await refused(paste({columns: 'salary=4'}), 'field_invalid');
  const {people} = await ok(
    paste({columns: 'firstName=1,lastName=2,payrollId=4'}),
  );
  assert.deepEqual(
    people.map(({name, email, payrollId}) => [name, email, payrollId]),
    [
      ['Ana Ruiz', null, '31'],
      ['Bo Chen', null, '32'],
    ],
  );
});

const workbook = sheets =>
  writeWorkbook(
    Object.entries(sheets).map(([sheet, data]) => ({sheet, data})),
  ).toBuffer();

test('of a workbook, the sheet with people is read, or the one that is asked for', async () => {
  const {manager} = await server.createTeam();
  const file = await workbook({
    Notes: [['Read me first']],
    Kitchen: [
      ['Staff list'],
      [null],
      ['Nombre', 'Apellidos', 'Nº de empleado'],
      ['Ana', 'Ruiz', 417],
      ['Eli', 'Ruiz', {value: 418, format: '000000'}],
      ['Ida', 'Ruiz', {value: 419, format: '"E-"0000'}],
      ['Leo', 'Ruiz', {value: 4200, format: '#,##0.00'}],
    ],
    Bar: [['Name'], ['Bo Chen']],
  });
  const first = await ok(send(manager, file, {preview: true}));
  assert.deepEqual(
    [first.sheet, first.sheets],
    ['Kitchen', ['Notes', 'Kitchen', 'Bar']],
  );
  assert.deepEqual(
    [first.people.map(({payrollId}) => payrollId), first.people[0].rows],
    [['417', '000418', 'E-0419', '4200'], [4]],
  );
  assert.deepEqual(outcomes(await ok(send(manager, file, {sheet: 'Bar'}))), [
    ['Bo Chen', 'new'],
  ]);
});

test('a file that can’t be used is refused by its cause', async () => {
  const {org, manager} = await server.createTeam();
  const good = await workbook({Staff: [['Name'], ['Ana Ruiz']]});
  const withSheet = xml =>
    zipSync({...unzipSync(good), 'xl/worksheets/sheet1.xml': strToU8(xml)});
  const farCell = '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>';
  const cases = [
    ['', 'import_empty'],
    ['Name,Email\n,\n', 'import_empty'],
    ['Email\nana@example.com', 'import_no_headings'],
    ['Name,Email\n"Ana Ruiz,a@example.com\nBo Chen,', 'import_open_quote'],
    ['%PDF-1.7', 'import_pdf'],
    [Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'import_old_workbook'],
    [zipSync({'Index/Document.iwa': strToU8('x')}), 'import_numbers'],
    [zipSync({'content.xml': strToU8('x')}), 'import_not_table'],
    ['<html><table><tr><td>Name', 'import_not_table'],
    [good.subarray(0, good.length / 2), 'import_damaged'],
    [
      `Name\n${'Ana Ruiz\n'.repeat(LIMITS.importRows.max + 1)}`,
      'import_too_many_rows',
    ],
    [Buffer.alloc(LIMITS.importBytes.max + 1, 'a'), 'import_too_large'],
    [withSheet(' '.repeat(51 * 2 ** 20)), 'import_too_much'],
    [
      withSheet(`<worksheet><sheetData>${farCell}</sheetData></worksheet>`),
      'import_far_cell',
    ],
  ];
  for (const [file, code] of cases) await refused(send(manager, file), code);
  await refused(
    manager.post('/people/import', form({invite: true})),
    'field_required',
  );
  assert.equal((await usersOf(org)).length, 2);
});
