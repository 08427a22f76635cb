import assert from 'node:assert/strict';
import {test} from 'node:test';
import {ok} from '../support/index.js';
import {SAVED, startUpgradedServer} from './saved.js';

// A Saturday, so the period starts in mid-week.
const payFrom = '2027-05-01';
const [rules, schedule] = [{ruleSet: 'us'}, {payEvery: 'two_weeks', payFrom}];

const answering = answers => async t => {
  const server = await startUpgradedServer();
  t.after(server.close);
  const maya = server.as('maya');
  async function figures() {
    const {entries} = await ok(maya.get('/entries', SAVED.range));
    const hoursOf = list => list.map(({id, hours}) => [id, hours]);
    const unpaid = entries.filter(({workDate}) => workDate >= payFrom);
    return {
      paid: hoursOf(entries.filter(entry => !unpaid.includes(entry))),
      withDailyOvertime: [entries, unpaid].map(list =>
        list.some(entry => entry.dailyOvertimeMin > 0),
      ),
    };
  }

  const before = await figures();
  assert.deepEqual(before.withDailyOvertime, [true, true]);
  for (const answer of answers) await ok(maya.patch('/org', answer));
  assert.deepEqual(await figures(), {
    paid: before.paid,
    withDailyOvertime: [true, false],
  });
};

test(
  'confirming the rules moves no figure from before the first pay period',
  answering([{...rules, ...schedule}]),
);

test(
  'the confirmed rules reach back to a first period that is chosen, or moved, afterwards',
  answering([rules, {...schedule, payFrom: '2027-06-01'}, schedule]),
);
