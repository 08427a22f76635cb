import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createRedactors} from '../../features/privacy/erasing/redaction.js';

const redactorsOf = (name, ...coworkers) =>
  createRedactors(
    {name, email: 'j.p+work@example.com'},
    {
      coworkers: coworkers.map(each => ({name: each})),
      places: [{name: 'Logan Square'}],
    },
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
  [
    'Will Hart',
    'Will forgot, and will be told',
    '[…] forgot, and will be told',
  ],
  ['🙂', 'Forgot', 'Forgot'],
]) {
  test(`“${typed}” loses ${name}`, () => {
    assert.equal(redactorsOf(name).inOwn(typed), expected);
  });
}

const STAYS = null;

for (const [name, typed, expected] of [
  ['Priya Nair', 'Swap with Priya', 'Swap with […]'],
  ['Priya Nair', 'priya’s shift; ask Nair', '[…]’s shift; ask […]'],
  ['Sukarno', 'Covering for Sukarno', 'Covering for […]'],
  ['王小明', '替王小明9点上班,小明请假', '替[…]9点上班,[…]请假'],
  ['王小', '替王小华上班', STAYS],
  ['علي', 'علي غائب، عليه الحضور', '[…] غائب، عليه الحضور'],
  ['Will Hart', 'Will will swap with Will Hart', '[…] will swap with […]'],
  ['Will Hart', 'Will need keys. Will cover, and we will see', STAYS],
  ['Will Cook', 'Cook. Line Cook; he will cook', STAYS],
  [
    'May Chen',
    'May be late in May, on 3 May or from May 5; it may rain',
    STAYS,
  ],
  ['May Chen', 'May rota', STAYS],
  [
    'May Chen',
    'Swap with May. May covered in May',
    'Swap with […]. […] covered in May',
  ],
  ['Luz Vega', 'No había luz; cambió con Luz', 'No había luz; cambió con […]'],
  ['Julio Vega', 'Julio cubrió el 3 de Julio', '[…] cubrió el 3 de Julio'],
  ['Ana Tray', 'Bring the tray to Tray', 'Bring the tray to […]'],
  ['Logan Diaz', 'Logan opens Logan Square', '[…] opens Logan Square'],
  ['Sam Rivera', 'Sam, Sam Stone and Sam Rivera', 'Sam, Sam Stone and […]'],
  ['SAM STONE', 'Sam Stone (j.p+work@example.com)', 'Sam Stone ([…])'],
]) {
  test(`without ${name}, a colleague’s “${typed}” reads “${expected ?? typed}”`, () => {
    const {inOthers} = redactorsOf(name, 'Sam Stone', '王小华');
    assert.equal(inOthers(typed), expected ?? typed);
  });
}

test('a first name that is shared goes as its owner’s signature, and stays elsewhere', () => {
  const {inWritten, inOwn} = redactorsOf('Maya Okafor', 'Maya Chen');
  assert.equal(inWritten('Maya forgot – Maya'), 'Maya forgot – […]');
  assert.equal(
    inOwn('Maya swapped with Maya Chen'),
    '[…] swapped with Maya Chen',
  );
});
