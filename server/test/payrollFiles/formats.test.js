import assert from 'node:assert/strict';
import {test} from 'node:test';
import readWorkbook from 'read-excel-file/node';
import {day, useServer} from '../periods/support.js';
import {ok} from '../support/index.js';
import {FIRST, SECOND, newFiles, rowsIn} from './support.js';

const server = useServer();

const usDate = date =>
  `${date.slice(5, 7)}/${date.slice(8)}/${date.slice(0, 4)}`;
const FORMULA = '=1+1 Peña';
const NAMES = {regular: 'Hourly', overtime: 'OT', double: 'DT', sick: 'Sick'};

/** In the first week Sam works 13 h as a cook and three times 20 minutes, and the other is off sick. */
async function closedWeek() {
  const team = await newFiles(server);
  const {manager, employee, add, edit, change} = team;
  const other = await team.addPerson({name: FORMULA});
  await ok(change(employee, {payrollId: '0042'}));
  await ok(change(other, {payrollId: '7'}));
  const {id: jobId} = await ok(manager.post('/jobs', {name: 'Cook, line'}));
  for (const date of [0, 1, 2]) await add(day(date), '09:00-09:20');
  const long = await ok(edit(await add(day(3), '06:00-19:00'), {jobId}));
  const sick = {type: 'sick', from: day(1), to: day(1), minutes: 450};
  await ok(manager.post('/leave', {...sick, userIds: [other.id]}));
  await ok(team.close(FIRST));
  return {...team, long};
}

test('our CSV has a row for each person and job, with minutes added before they become hours', async () => {
  const {rows} = await closedWeek();
  assert.deepEqual(await rows('csv'), [
    'Payroll ID|Last name|First name|Job|Regular|Overtime|Double time|Sick leave',
    "7|Peña|'=1+1||0.00|0.00|0.00|7.50",
    '0042|Rivera|Sam||1.00|0.00|0.00|0.00',
    '0042|Rivera|Sam|Cook, line|8.00|4.00|1.00|0.00',
  ]);
  const [headings] = await rows('csv', FIRST, {'accept-language': 'es'});
  assert.match(headings, /^ID de nómina\|Apellido/);
});

test('the workbook has real numbers and dates, and names and ids as text', async () => {
  const {file, edit, long, add} = await closedWeek();
  await ok(
    edit(long, {clockOut: new Date(Date.parse(long.clockOut) - 30 * 60_000)}),
  );
  await add(day(8), '09:00-16:30');
  const sheets = await readWorkbook(await ok(file('xlsx', SECOND)));
  const sam = ['0042', 'Rivera', 'Sam'];
  const job = 'Cook, line';
  assert.deepEqual(
    Object.fromEntries(sheets.map(({sheet, data}) => [sheet, data.slice(1)])),
    {
      Totals: [
        [...sam, null, 7.5, 0, 0],
        [...sam, job, 0, 0, -0.5],
      ],
      'By week': [
        [...sam, new Date(FIRST), job, 0, 0, -0.5],
        [...sam, new Date(SECOND), null, 7.5, 0, 0],
      ],
      'By site': [[...sam, 'Main Street', 7.5, 0, -0.5]],
      Adjustments: [[...sam, new Date(day(3)), job, 0, 0, -0.5]],
    },
  );
  const [{data}] = await readWorkbook(await ok(file('xlsx')));
  assert.deepEqual(data[1].slice(0, 3), ['7', 'Peña', '=1+1']);
});

test('Gusto’s has zeros only for hours that the clock counts', async () => {
  const {rows} = await closedWeek();
  assert.deepEqual(await rows('gusto'), [
    'last_name|first_name|title|gusto_employee_id|regular_hours|overtime_hours|double_overtime_hours|sick_hours',
    "Peña|'=1+1||7||||7.50",
    'Rivera|Sam||0042|1.00|0.00|0.00|',
    'Rivera|Sam|Cook, line|0042|8.00|4.00|1.00|',
  ]);
});

test('ADP Workforce Now’s has six-digit file numbers, and a row for each other code', async () => {
  const {setUp, file} = await closedWeek();
  await ok(setUp('adp-wfn', {companyCode: 'x1z'}, {double: 'DT', sick: 'S'}));
  const nameOf = ({headers}) =>
    headers.get('content-disposition').split('"')[1];
  const answer = await file('adp-wfn');
  assert.deepEqual(rowsIn(answer.body), [
    'Co Code|Batch ID|File #|Reg Hours|O/T Hours|Hours 3 Code|Hours 3 Amount',
    'X1Z|01|000007|||S|7.50',
    'X1Z|01|000042|9.00|4.00||',
    'X1Z|01|000042|||DT|1.00',
  ]);
  assert.equal(nameOf(answer), 'PRX1ZEPI.csv');
  await ok(setUp('adp-wfn', {fileName: 'EPIcccbb', batchId: '7'}));
  assert.equal(nameOf(await file('adp-wfn')), 'EPIX1Z07.csv');
});

test('ADP RUN’s names the period’s own frequency, also after the schedule has changed', async () => {
  const {setUp, rows, manager} = await closedWeek();
  await ok(setUp('adp-run', {companyId: '2345'}, {double: 'DBL', sick: 'SCK'}));
  await ok(manager.patch('/org', {payEvery: 'month'}));
  const when = `2345|W|${usDate(FIRST)}|${usDate(day(6))}`;
  assert.deepEqual(await rows('adp-run'), [
    '##GENERIC## V1.0',
    'IID|Pay Frequency|Pay Period Start|Pay Period End|Employee ID|Earnings Code|Pay Hours|Dollars|Separate Check|Worked In Dept|Rate Code',
    ...['7|SCK|7.50', '0042|REG|9.00', '0042|OVT|4.00', '0042|DBL|1.00'].map(
      hours => `${when}|${hours}||0||BASE`,
    ),
  ]);
});

test('Paychex’s has every column, and no rate', async () => {
  const {setUp, rows} = await closedWeek();
  await ok(setUp('paychex', {clientId: 'AB123456'}, NAMES));
  assert.deepEqual(await rows('paychex'), [
    'Client ID|Worker ID|Org|Job Number|Pay Component|Rate|Rate Number|Hours|Units|Line Date|Amount|Check Seq Number|Override State|Override Local|Override Local Jurisdiction|Labor Assignment',
    ...[
      '7|||Sick|||7.50',
      '0042|||Hourly|||9.00',
      '0042|||OT|||4.00',
      '0042|||DT|||1.00',
    ].map(hours => `AB123456|${hours}||||||||`),
  ]);
});

test('QuickBooks’ has a row for each day, and pays adjustments inside the period', async () => {
  const {setUp, manager, add, edit, long, close} = await closedWeek();
  const company = {
    companyName: 'Juniper',
    companyCreateTime: '1208544781',
    nameOrder: 'lastFirst',
  };
  await ok(setUp('quickbooks', company, NAMES));
  async function rows(from) {
    const answer = await fetch(
      `${server.url}/pay-periods/${from}/file?format=quickbooks`,
      {headers: {authorization: `Bearer ${manager.token}`}},
    );
    const text = new TextDecoder('windows-1252').decode(
      await answer.arrayBuffer(),
    );
    return rowsIn(text, {delimiter: '\t'});
  }
  const time = (date, item, duration, {name = 'Rivera, Sam', note = ''} = {}) =>
    `TIMEACT|${usDate(day(date)).replace(/\/20(\d\d)$/, '/$1')}||${name}||${item}|${duration}||${note}|Y|0`;

  assert.deepEqual(await rows(FIRST), [
    '!TIMERHDR|VER|REL|COMPANYNAME|IMPORTEDBEFORE|FROMTIMER|COMPANYCREATETIME',
    'TIMERHDR|8|0|Juniper|N|Y|1208544781',
    '!TIMEACT|DATE|JOB|EMP|ITEM|PITEM|DURATION|PROJ|NOTE|XFERTOPAYROLL|BILLINGSTATUS',
    time(1, 'Sick', '07:30', {name: 'Peña, =1+1'}),
    ...[0, 1, 2].map(date => time(date, 'Hourly', '00:20')),
    time(3, 'Hourly', '08:00'),
    time(3, 'OT', '04:00'),
    time(3, 'DT', '01:00'),
  ]);

  // 24 regular hours were missed, and 3 of overtime and 1 of double time are taken back.
  for (const date of [4, 5, 6]) await add(day(date), '09:00-17:00');
  await ok(
    edit(long, {clockOut: new Date(Date.parse(long.clockOut) - 240 * 60_000)}),
  );
  for (const date of [8, 9]) await add(day(date), '08:00-18:00');
  await ok(close(SECOND));
  const note = 'Includes an adjustment for earlier periods';
  assert.deepEqual((await rows(SECOND)).slice(3), [
    time(7, 'Hourly', '23:59', {note}),
    time(7, 'Hourly', '00:01', {note}),
    time(8, 'Hourly', '08:00'),
    time(9, 'Hourly', '08:00'),
    time(9, 'OT', '01:00', {note}),
  ]);
});
