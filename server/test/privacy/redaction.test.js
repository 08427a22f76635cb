import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createRedactors} from '../../features/privacy/erasing/redaction.js';

const redactorsOf = (name, ...coworkers) =>
  createRedactors(
    {name, email: 'j.p+work@example.com'},
    coworkers.map(each => ({name: each})),
  );

for (const [name, typed, expected] of [
  ['José Peña', 'JOSE PENA forgot', '[…] forgot'],
  ['Jose Pena', 'Llamó Peña, José', 'Llamó […], […]'],
  ['José Peña', 'José’s bus; ask @jose_pena', '[…]’s bus; ask @[…]'],
  ['José Peña', 'From <J.P+Work@Example.com>.', 'From <[…]>.'],
  [
    'Ana de la Cruz',
    'Ana de la Cruz: fin de la mañana',
    '[…]: fin de la mañana',
  ],
  ['Sam Li', 'Same list as Sam', 'Same list as […]'],
  ["Mary-Jo O'Brien", 'O’Brien and Mary', 'O’[…] and […]'],
  ['Иван Петров', 'ИВАН опоздал', '[…] опоздал'],
  ['王伟', '王伟忘记打卡', '[…]忘记打卡'],
  ['김민준', '김민준이 늦음', '[…]이 늦음'],
  ['(.*) [a-z]+', 'Forgot (again)', 'Forgot (again)'],
  ['🙂', 'Forgot', 'Forgot'],
]) {
  test(`“${typed}” loses ${name}`, () => {
    assert.equal(redactorsOf(name).inOwn(typed), expected);
  });
}

test('other people’s records lose only what can mean nobody else', () => {
  const text = 'Will will swap with Will Hart (j.p+work@example.com)';
  assert.equal(
    redactorsOf('Will Hart', 'Will Stone').inOthers(text),
    'Will will swap with […] ([…])',
  );
  for (const unsure of [
    redactorsOf('Will'),
    redactorsOf('Will Hart', 'WILL HART'),
  ]) {
    assert.equal(unsure.inOthers(text), 'Will will swap with Will Hart ([…])');
  }
});
