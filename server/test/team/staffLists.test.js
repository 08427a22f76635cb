import assert from 'node:assert/strict';
import {test} from 'node:test';
import {comparableId} from '@punchwell/rules/names';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import {readStaffList} from '../../adapters/staffList/read.js';
import {planImport} from '../../features/team/import/plan.js';

const userOf = (fields, id) => ({
  id,
  active: true,
  email: null,
  payrollId: null,
  siteIds: [],
  jobIds: [],
  ...fields,
});

async function plan(list, users = []) {
  const source = typeof list === 'string' ? {text: list} : {file: list};
  const {rows} = await readStaffList({...source, today: '2027-06-09'});
  return planImport(rows, {users, sites: [], jobs: [], siteIds: []});
}

/** Each person as "name|email|payroll id", and then each skipped row as "number: reason". */
async function read(list, users = []) {
  const {people, skipped} = await plan(list, users.map(userOf));
  return [
    ...people.map(({user, fields}) => {
      const {name, email, payrollId} = {...user, ...fields};
      return `${user ? `#${user.id} ` : ''}${name}|${email ?? ''}|${payrollId ?? ''}`;
    }),
    ...skipped.map(({row, skip}) => `${row}: ${skip.reason}`),
  ];
}

const CLEAN =
  'First name,Last name,Email,Payroll ID\nInés,del Río,ines@example.com,0071\nKofi,Añan,,0072\n';
const PEOPLE = ['Inés del Río|ines@example.com|0071', 'Kofi Añan||0072'];

test('a list gives the same people however it was saved', async () => {
  const texts = [
    CLEAN,
    CLEAN.replace('Río', 'Río\0\0'),
    CLEAN + ',,,,,\r\n'.repeat(100_000),
    CLEAN.replaceAll(',', ';').replaceAll('\n', '\r\n'),
    CLEAN.replaceAll(',', '\t').replaceAll('\n', '\r'),
    CLEAN.replaceAll(',', ' , ').replace('\n', '\r\n\n,,,\n'),
    CLEAN.replace(/[^,\n]+/g, '"$&"'),
    CLEAN.replace(/007\d/g, '="$&"'),
    CLEAN.replace('ines@example.com', 'Inés <mailto:INES@example.com>').replace(
      ',,',
      ',n/a,',
    ),
    CLEAN.replace(/^.*/, 'FIRST_NAME,lastName,E-mail address *,Employee #'),
    CLEAN.replace(
      /^.*/,
      'Nombre(s),Apellidos,Correo electrónico,N.º de empleado',
    ),
    `sep=,\nEmployees\nHarbour Café; June, 2027\n\n${CLEAN}`,
    CLEAN.replace(/^(.+)$/gm, '|$1|')
      .replaceAll(',', ' | ')
      .replace('\n', '\n|---|---|\n'),
  ];
  for (const text of texts) assert.deepEqual(await read(text), PEOPLE, text);
  for (const encoding of ['utf8', 'utf16le', 'utf16be', 'windows-1252']) {
    for (const addBOM of [true, false]) {
      const file = iconv.encode(CLEAN, encoding, {addBOM});
      assert.deepEqual(await read(file), PEOPLE, encoding);
    }
    const late = `Name,Notes\nBo Chen,${'none '.repeat(60_000)}\nAna Peña,`;
    assert.deepEqual(await read(iconv.encode(late, encoding)), [
      'Bo Chen||',
      'Ana Peña||',
    ]);
  }
});

test('accents that a Mac or MS-DOS saved are refused, and never stored garbled', async () => {
  const listOf = (name, encoding) =>
    read(
      iconv.encode(`Employee’s name,Notes\n${name},cook—weekends`, encoding),
    );
  const code = 'import_encoding';
  for (const encoding of ['macintosh', 'cp850']) {
    for (const text of [CLEAN, 'Nombre;Correo electrónico\nBo Chen;']) {
      await assert.rejects(read(iconv.encode(text, encoding)), {code});
    }
  }
  const accented =
    'María Raúl Solís Martí López Léa Hernán Jörg Álvaro Úrsula Óscar Éric MARÍA RAÚL PEÑA JOSÉ';
  for (const name of accented.split(' ').map(first => `${first} Chen`)) {
    await assert.rejects(listOf(name, 'macintosh'), {code}, name);
    assert.deepEqual(await listOf(name, 'windows-1252'), [`${name}||`]);
  }
  for (const name of ['Žana O’Neil–Day', 'Mª Lebœuf', 'Ra’ed Miloš Peña']) {
    assert.deepEqual(await listOf(name, 'windows-1252'), [`${name}||`]);
  }
});

test('other products’ exports are read past their traps', async () => {
  const cases = [
    [
      [
        'Name,Given Name,Family Name,Nickname,E-mail 1 - Type,E-mail 1 - Value',
        'Ana M. Ruiz,Ana,Ruiz,Annie,* Work,ana@example.com ::: ana@example.org',
      ],
      ['Ana Ruiz|ana@example.com|'],
    ],
    [
      [
        'Payroll Name,File Number,Position Status,Use Email for Notices,Personal Contact: Personal Email,Work Contact: Work Email',
        '"Ruiz, Ana M",000031,Active,Yes,ana@home.example,ana@work.example',
        '"King, Lee, Jr.",000032,Leave,No,lee@home.example,',
        '"Dunn, Cy",000033,Terminated,No,,',
      ],
      [
        'Ana Ruiz|ana@work.example|000031',
        'Lee King Jr.|lee@home.example|000032',
        '4: left',
      ],
    ],
    [
      [
        'First Name,Last Name,Deputy ID,Termination Date,Payroll ID',
        'Ana,Ruiz,901,,07',
        'Bo,Chen,902,2027-07-01,08',
        'Cy,Dunn,903,03/07/2027,09',
        'Di,Eze,904,12/31/9999,4.17E+11',
        'Ed,Fox,905,46156,10',
      ],
      [
        'Ana Ruiz||07',
        'Bo Chen||08',
        '4: left',
        '5: bad_payroll_id',
        '6: left',
      ],
    ],
    [
      [
        'Timesheets,,',
        'Name,Employee number,Hours',
        'Ana Ruiz,,8',
        'ANA RUIZ,7,6',
        'Totals for Ana Ruiz,,14',
        'Name,Employee number,Hours',
        'Bo Chen,8,5',
        'Generated on 9 June 2027',
      ],
      [
        'ANA RUIZ||7',
        'Bo Chen||8',
        '5: not_a_person',
        '6: not_a_person',
        '8: not_a_person',
      ],
    ],
    [
      [
        'Nombre;Apellido paterno;Apellido materno;Activo',
        'Ana;Ruiz;Soto;Sí',
        'Bo;Chen;;No',
        'Cy;Dunn;;No activo',
        'Di;Eze;;Not active',
      ],
      ['Ana Ruiz Soto||', '3: left', '4: left', '5: left'],
    ],
    [
      [
        'First Name,Middle Name,Last Name',
        'José,Luis,Gil',
        'José,María,Gil',
        'José,l.,Gil',
      ],
      ['José Gil||', 'José Gil||'],
    ],
    [
      ['Name', 'Ruiz, Ana', 'Lee King, Jr.'],
      ['Ana Ruiz||', 'Lee King, Jr.||'],
    ],
    [
      ['Ana Ruiz <ana@example.com>', 'Bo Chen bo@example.com', 'Cy Dunn'],
      ['Ana Ruiz|ana@example.com|', 'Bo Chen|bo@example.com|', 'Cy Dunn||'],
    ],
    [
      ['Ana Ruiz, ana@example.com', 'Bo Chen'],
      ['Ana Ruiz|ana@example.com|', 'Bo Chen||'],
    ],
    [
      [
        'Name,Email',
        'Ana Ruiz,ana ruiz@example.com',
        ',bo@example.com',
        '12345,',
      ],
      ['2: bad_email', '3: no_name', '4: bad_name'],
    ],
  ];
  for (const [lines, expected] of cases)
    assert.deepEqual(await read(lines.join('\n')), expected);
});

test('a row is matched by id, address or an unshared name, and never to someone who may be another', async () => {
  const users = [
    {name: 'Ana Ruiz', email: 'ruiz@example.com', payrollId: '007'},
    {name: 'Seán O’Neil'},
    {name: 'Bo Chen', payrollId: '8'},
    {name: 'Bo Chen', payrollId: '9'},
    {name: 'Cy Dunn', active: false},
    {name: 'Daniel Paz', email: 'paz@example.com', payrollId: '20'},
    {name: 'María José Gil', email: 'gil@example.com'},
  ];
  const ana = '#0 Ana Ruiz|ruiz@example.com|007';
  const cases = [
    [['ana ruiz,new@example.com,7'], [ana]],
    [['Ana,ruiz@example.com,'], [ana]],
    [['Ana Soto,,7'], ['#0 Ana Soto|ruiz@example.com|007']],
    [['Ana Ruiz,ruiz@example.com,70'], ['#0 Ana Ruiz|ruiz@example.com|70']],
    [['ONeil Sean,sean@example.com,5'], ['#1 Seán O’Neil||5']],
    [['Ana Ruiz,,70'], ['Ana Ruiz||70']],
    [['Luis Ruiz,ruiz@example.com,'], ['2: email_taken']],
    [['Dan Paz,paz@example.com,'], ['#5 Dan Paz|paz@example.com|20']],
    [['Daniela Paz,paz@example.com,'], ['2: email_taken']],
    [['Daniel Paz Jr.,paz@example.com,'], ['2: email_taken']],
    [['Daniel Soto,paz@example.com,21'], ['2: email_taken']],
    [['María Elena Gil,gil@example.com,'], ['2: email_taken']],
    [['José María Gil,gil@example.com,'], ['2: email_taken']],
    [['Gil María José,,3'], ['#6 María José Gil|gil@example.com|3']],
    [['José María Gil,,3'], ['José María Gil||3']],
    [
      ['James Thomas,,', 'Thomas James,,'],
      ['James Thomas||', 'Thomas James||'],
    ],
    [
      ['Di Eze,eze@example.com,', 'Di Eze Jr,eze@example.com,'],
      ['Di Eze|eze@example.com|', '3: email_repeated'],
    ],
    [['Di Eze,,7'], ['2: id_taken']],
    [
      ['Ana Ruiz,ruiz@example.com,70', 'Di Eze,,7'],
      ['2: id_elsewhere', '3: id_taken'],
    ],
    [['Bo Chen,,'], ['2: name_shared']],
    [['Cy Dunn,,'], ['2: deactivated']],
    [
      ['Di Eze,eze@example.com,', 'Ed Eze,eze@example.com,'],
      ['Di Eze|eze@example.com|', '3: email_repeated'],
    ],
    [
      ['Di Eze,,', 'Di Eze,,1', 'Di Eze,,2'],
      ['Di Eze||1', 'Di Eze||2', '2: name_shared'],
    ],
  ];
  for (const [rows, expected] of cases) {
    assert.deepEqual(
      await read(['Name,Email,Payroll ID', ...rows].join('\n'), users),
      expected,
      rows.join(),
    );
  }
});

test('whatever the list and the team, no id or address is shared, and a second import changes nothing', async () => {
  const row = fc.tuple(
    fc.constantFrom(
      'Ana',
      'Ana Ruiz',
      'Ana Ruiz Soto',
      'Luis Ruiz',
      '"Chen, Bo A"',
      '"Chen, Bo Z"',
      '',
    ),
    fc.constantFrom('', '', 'a@example.com', 'b@example.com', 'c@example.com'),
    fc.constantFrom('', '', '1', '01', '2', '3'),
  );
  const list = fc
    .array(row, {maxLength: 5})
    .map(rows => ['Name,Email,Payroll ID', 'Total', ...rows].join('\n'));

  async function imported(text, users) {
    const after = [...users];
    for (const {user, fields} of (await plan(text, users)).people) {
      if (user) after[user.id] = {...user, ...fields};
      else after.push(userOf(fields, after.length));
    }
    return after;
  }

  const property = fc.asyncProperty(list, list, async (earlier, text) => {
    const before = await imported(earlier, []);
    const after = await imported(text, before);
    for (const keyOf of [
      ({email}) => email,
      ({payrollId}) => payrollId && comparableId(payrollId),
    ]) {
      const keys = after.map(keyOf).filter(Boolean);
      assert.equal(new Set(keys).size, keys.length);
    }
    before.forEach(({email}, id) => assert.equal(after[id].email, email));
    assert.deepEqual(await imported(text, after), after);
  });
  await fc.assert(property, {
    seed: 17,
    numRuns: 500,
  });
});
