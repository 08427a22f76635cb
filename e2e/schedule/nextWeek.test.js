import assert from 'node:assert/strict';
import {test} from 'node:test';
import {setUpWorld} from '../support/index.js';
import {at, pick} from '../timesheets/steps.js';

const world = setUpWorld();

async function mailAfterDelay() {
  await world.advance({minutes: 10});
  await world.ctx.jobs.run('mail notices');
  await world.ctx.jobs.idle();
}

test('a manager of 35 copies last week, changes two shifts and publishes in under 20 taps', async () => {
  const {manager, employee, site} = await world.createTeam();
  const people = [employee];
  while (people.length < 35) {
    const name = `Cook ${people.length}`;
    people.push(
      await world.addPerson(manager, {
        name,
        siteIds: [site.id],
        enrolled: false,
      }),
    );
  }
  for (const [i, {id: userId}] of people.entries()) {
    const days = i < 11 ? [7, 8, 9, 10, 11] : [9, 10, 11, 12];
    const shifts = days.map(day => ({
      userId,
      siteId: site.id,
      start: at(day, '09:00'),
      end: at(day, '17:00'),
    }));
    await manager.api.post('/shifts/batch', {shifts});
  }
  await mailAfterDelay();
  const mailedBefore = world.mail.length;
  const phone = await world.openPhone({as: employee});
  await phone.tap('Schedule');
  await phone.see('3 upcoming shifts');

  const office = await world.openPhone({as: manager});
  await office.tap('Schedule');
  await office.tap('Next week');
  await office.tap('Copy last week');
  await office.checkAccessibility();
  await office.tap('Copy 151 shifts');
  await office.tap(/^Cook 1, Monday 14 June/);
  await pick(office, 'End time', '15:00');
  await office.tap('Save');
  await office.tap(/^Cook 2, Tuesday 15 June/);
  await pick(office, 'Start time', '11:00');
  await office.tap('Save');
  await office.see('151 shifts · 1204 h');
  await office.checkAccessibility();

  await mailAfterDelay();
  assert.equal(world.mail.length, mailedBefore);
  await phone.see('3 upcoming shifts');
  assert.equal((await phone.reminders()).length, 2);

  await office.tap('Publish 151 shifts');
  await office.see('35 people will see their shifts');
  await office.checkAccessibility();
  await office.tap('Publish');
  await office.see('151 shifts published');
  assert.ok(office.taps < 20, `${office.taps} taps`);

  await phone.see('8 upcoming shifts');
  await mailAfterDelay();
  const mails = world.mail.slice(mailedBefore);
  assert.deepEqual(
    mails.map(({to}) => to).sort(),
    people.map(({email}) => email).sort(),
  );
  for (const {subject} of mails) assert.match(subject, /^Your schedule for/);
});
