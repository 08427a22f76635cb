import {PAY_CODES, CODES, minutesOf} from '@punchwell/rules/payCodes';
import {addUp} from '@punchwell/rules/periodPay';
import {groupBy, groupByPerson} from '@punchwell/rules/totals';

// Each format is a function of a `sheet` (see ../sheet.js), and gives `{name, type, content}`.

export const fileName = ({format, period: {from, to}}, extension) =>
  `punchwell-${format === extension ? 'payroll' : format}-${from}-${to}.${extension}`;

/** A date as MM/DD/YYYY. */
export const usDate = date => date.replace(/(.+)-(.+)-(.+)/, '$2/$3/$1');

/** The lines of each combination of `fields`, person by person in the order of their names. */
export function groupsOf({people, lines}, fields) {
  const sums = addUp(lines, ['userId', ...fields, 'code']);
  const byPerson = groupByPerson(sums);
  return people.flatMap(person => {
    const own = byPerson.get(person.id) ?? [];
    const groups = groupBy(own, line => fields.map(name => line[name]).join());
    return [...groups.values()].map(hours => ({...hours[0], person, hours}));
  });
}

export const codesIn = lines =>
  CODES.filter(
    code => PAY_CODES[code].basic || lines.some(line => line.code === code),
  );

const CELLS = {
  jobId: (id, sheet) => sheet.jobNames.get(id),
  siteId: (id, sheet) => sheet.siteNames.get(id),
  week: date => new Date(date),
  date: date => new Date(date),
};

/** Our own layout, with its headings: the person, then `fields`, then hours for each code. */
export function ownTable(sheet, fields, lines = sheet.lines) {
  const {t} = sheet;
  const codes = codesIn(sheet.lines);
  return [
    [
      ...['payrollId', 'lastName', 'firstName', ...fields].map(name =>
        t(`payroll.columns.${name}`),
      ),
      ...codes.map(code => t(`payCodes.${code}`)),
    ],
    ...groupsOf({...sheet, lines}, fields).map(({person, hours, ...group}) => [
      person.payrollId,
      person.lastName,
      person.hasNamesake && !person.payrollId
        ? `${person.firstName} (${person.email ?? person.id})`
        : person.firstName,
      ...fields.map(name => CELLS[name](group[name], sheet)),
      ...codes.map(code => ({minutes: minutesOf(hours, [code])})),
    ]),
  ];
}
