import assert from 'node:assert/strict';
import {test} from 'node:test';
import {setUpWorld} from '../support/index.js';

const world = setUpWorld();

test('a refused employee works a provisional shift, partly offline, and is paid once it is approved', async () => {
  const {manager, employee} = await world.createTeam();
  const entries = () => world.store.list('entries', {userId: employee.id});
  const phone = await world.openPhone({
    as: employee,
    controls: {position: 'away'},
  });

  await phone.tap('Clock In');
  await phone.tap('Ask my manager to add this time');
  await phone.see('Start time');
  await phone.checkAccessibility();
  await phone.tap('Send request');
  await phone.see('Counts once your manager approves');
  await phone.checkAccessibility();

  await phone.set({position: 'onSite'});
  await phone.goOffline();
  await world.advance({hours: 2});
  await phone.tap('Start Break');
  await phone.see('On break');
  await world.advance({minutes: 30});
  await phone.tap('End Break');
  await phone.see('Break ended');
  await world.advance({hours: 2, seconds: 20});
  await phone.tap('Clock Out');
  await phone.see('3 punches are waiting');
  await phone.see(/Shift requested: Today, 9:00\sAM – 1:3/);
  await phone.goOnline();

  const review = await world.openPhone({as: manager});
  await review.tap(/^Timesheets/);
  await review.tap(/^Review/);
  await review.see(/800\sm from Riverside/);
  await review.see(/^4\sh/);
  assert.equal((await entries())[0].workedMin, 0);
  await review.checkAccessibility();
  await review.tap('Approve');
  await review.see('Request approved');

  const [entry, ...others] = await entries();
  assert.deepEqual(
    [entry.standing, Math.round(entry.workedMin / 60), others],
    ['counted', 4, []],
  );
});
