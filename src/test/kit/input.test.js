import {LIMITS} from '@punchwell/rules/limits';
import {Refusal} from '@punchwell/rules/refusal';
import {errorText} from '@utils/errors';
import {emailAddress, numberIn, reasonText} from '@utils/schemas';
import {search} from '@utils/search';

const SCHEMAS = {
  hours: numberIn(LIMITS.overtimeDailyHours),
  radius: numberIn(LIMITS.radiusM, {integer: true}),
  longitude: numberIn(LIMITS.lng),
  email: emailAddress(),
  reason: reasonText(),
};

test.each([
  ['hours', ' 7,5 ', 7.5],
  ['hours', '8.', 8],
  ['hours', 0, 0],
  ['radius', '1,000', 1000],
  ['radius', '1.500', 1500],
  ['longitude', '−87,629', -87.629],
  ['email', ' Sam.Rivera@Example.COM ', 'sam.rivera@example.com'],
])('%s typed as "%s" is %s', (name, typed, clean) => {
  expect(SCHEMAS[name].validateSync(typed)).toBe(clean);
});

test.each([
  ['hours', '7:30', 'Enter a number.'],
  ['hours', '1 2', 'Enter a number.'],
  ['hours', '25', 'Enter a number from 0 to 24.'],
  ['radius', '75,5', 'Enter a whole number.'],
  ['email', 'sam@example', 'Enter an email address'],
  ['reason', ' \n ', 'Give a reason.'],
])('%s typed as %j is refused with "%s"', (name, typed, message) => {
  expect(() => SCHEMAS[name].validateSync(typed)).toThrow(message);
});

test('a search ignores letter case, accents and word order', () => {
  const names = ['José Núñez', 'Joseph Nunn', 'Ana Ruiz'];
  const find = query => search(names, query, name => name);
  expect(find(' NUNEZ  jose ')).toEqual(['José Núñez']);
  expect(find('josé')).toEqual(['José Núñez', 'Joseph Nunn']);
  expect(find(' ')).toEqual(names);
});

test('a name that is typed in full comes before its namesakes', () => {
  const names = ['Sofía A. Reyes', 'Sofía S. Reyes', 'Sofía T. Reyes'];
  expect(search(names, 'sofia s reyes', name => name)).toEqual([
    'Sofía S. Reyes',
    'Sofía A. Reyes',
    'Sofía T. Reyes',
  ]);
});

test.each([
  ["o'neil", 'Seán O’Neil'],
  ['ONeil sean', 'Seán O’Neil'],
  ['O´Neil', 'Seán O’Neil'],
  ['d’arcy', "Mary–Jane D'Arcy"],
  ['mary-jane', "Mary–Jane D'Arcy"],
  ['maryjane', "Mary–Jane D'Arcy"],
  ['mary\u00a0jane', "Mary–Jane D'Arcy"],
  ['soren weiss', 'Søren Weiß'],
  ['delapena', 'Ana de la Peña'],
  ['ana', 'Ana de la Peña'],
])('a search for %s finds only %s', (query, name) => {
  const names = [
    'Seán O’Neil',
    'Neil Young',
    "Mary–Jane D'Arcy",
    'Søren Weiß',
    'Ana de la Peña',
    'Juan Arce',
  ];
  expect(search(names, query, each => each)).toEqual([name]);
});

test.each([
  [{code: 'newer_than_this_app', status: 409, message: 'Not now.'}, 'Not now.'],
  [{code: 'offline', status: 0, message: 'offline'}, 'No connection.'],
  [new Refusal('code_wrong', {attemptsLeft: 2}), 'Tries left: 2.'],
  [new TypeError('x is not a function'), 'Something went wrong.'],
])('the error %j reads "%s"', (error, text) => {
  expect(errorText(error)).toContain(text);
});
