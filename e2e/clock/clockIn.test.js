import assert from 'node:assert/strict';
import {test} from 'node:test';
import {MINUTE_MS, addMs, msBetween} from '@punchwell/rules/calendar';
import {setUpWorld} from '../support/index.js';

const world = setUpWorld();

const entriesOf = ({id}) => world.store.list('entries', {userId: id});

test('acceptance 2: one tap, 30 m from the site, opens a verified entry that the manager sees', async () => {
  const {manager, site, employee} = await world.createTeam();
  const phone = await world.openPhone({as: employee});
  const dashboard = await world.openPhone({as: manager});
  await dashboard.see('Nobody is working right now');

  await phone.tap('Clock In');
  await phone.see('Turn your head');
  await phone.see('Clocked in at');
  await dashboard.control(/Sam Rivera.*Clocked in/).waitFor({timeout: 5000});

  const [entry, ...others] = await entriesOf(employee);
  assert.deepEqual(others, []);
  assert.equal(entry.state, 'open');
  assert.equal(entry.siteId, site.id);
  assert.equal(entry.inDistanceM, 30);
  assert.equal(entry.faceResult, 'pass');
  assert.deepEqual(entry.flags, []);
  assert.equal(phone.taps, 1);

  await phone.tap('Clock Out');
  await phone.see('Clocked out at');
  assert.equal((await entriesOf(employee))[0].state, 'closed');
  assert.equal(phone.taps, 2);
  await dashboard.see('Nobody is working right now');
  await phone.checkAccessibility();
});

test('acceptance 3: 800 m away, the clock-in is refused with the distance', async () => {
  const {employee} = await world.createTeam();
  const phone = await world.openPhone({
    as: employee,
    controls: {position: 'away'},
  });

  await phone.tap('Clock In');
  await phone.see('You are 800 m from Riverside');
  assert.deepEqual(await entriesOf(employee), []);
  await phone.checkAccessibility();
});

test('acceptance 4: three tries with another face lock the clock-in for 10 minutes', async () => {
  const {employee} = await world.createTeam();
  const phone = await world.openPhone({
    as: employee,
    controls: {camera: 'other'},
  });

  await phone.tap('Clock In');
  await phone.see('Tries left: 2');
  await phone.tap('Try again');
  await phone.see('Tries left: 1');
  await phone.tap('Try again');
  await phone.see('Clock-in is locked');
  const {lockedUntil} = await world.store.get('users', {id: employee.id});
  assert.equal(Math.ceil(msBetween(world.now(), lockedUntil) / MINUTE_MS), 10);

  // The lock is the server's, so it holds for the right face on a new phone too.
  await phone.kill();
  await world.setTime(addMs(lockedUntil, -MINUTE_MS));
  const other = await world.openPhone({as: employee});
  await other.see('Clock-in is locked');
  await other.checkAccessibility();
  await other.tap('Clock In');
  assert.ok(await other.control('Try again').isDisabled());
  assert.deepEqual(await entriesOf(employee), []);

  await world.setTime(lockedUntil);
  await other.tap('Try again');
  await other.see('Clocked in at');
});

test('a printed photo of the person is refused, and the person then clocks in', async () => {
  const {employee} = await world.createTeam();
  const phone = await world.openPhone({
    as: employee,
    controls: {camera: 'printed'},
  });

  await phone.tap('Clock In');
  await phone.see('We didn’t see your head turn');
  await phone.see('Ask my manager');
  assert.deepEqual(await entriesOf(employee), []);
  await phone.checkAccessibility();

  await phone.set({camera: 'enrolled'});
  await phone.tap('Try again');
  await phone.see('Clocked in at');
  assert.deepEqual((await entriesOf(employee))[0].flags, []);
});

test('acceptance 5: 8.5 hours with a 30-minute break are 480 worked minutes', async () => {
  const {employee} = await world.createTeam();
  const {clockIn} = await world.clockIn(employee);
  await world.advance({hours: 4});
  const phone = await world.openPhone({as: employee});
  const entry = async () => (await entriesOf(employee))[0];

  await phone.tap('Start Break');
  await phone.see('On break');
  await phone.checkAccessibility();
  await world.setTime(addMs((await entry()).breaks[0].start, 30 * MINUTE_MS));
  await phone.tap('End Break');
  await phone.see('Break ended');

  // The clocks run while the test taps, so the shift gets the moments that the break overran by.
  const [{start, end}] = (await entry()).breaks;
  await world.setTime(addMs(clockIn, 480 * MINUTE_MS + msBetween(start, end)));
  await phone.tap('Clock Out');
  await phone.see(/8\sh\sworked/);

  const {clockOut, workedMin} = await entry();
  assert.equal(Math.floor(msBetween(clockIn, clockOut) / MINUTE_MS), 510);
  assert.equal(workedMin, 480);
});

test('a newcomer on a small phone enrols at first sign-in and clocks in, never scrolling for the button', async () => {
  const {employee} = await world.createTeam({employee: {enrolled: false}});
  await world.advance({minutes: 2});
  const phone = await world.openPhone({
    size: 'small',
    controls: {camera: {sample: 'A1'}},
  });
  await phone.signIn(employee.email);

  await phone.see('Take photo');
  await phone.checkAccessibility();
  await phone.tap('Take photo');
  await phone.see('Do you agree to face checks?');
  await phone.checkAccessibility();
  await phone.tap('I agree');
  await phone.see('turn your head');
  await phone.checkAccessibility();
  await phone.tap('Continue');

  await phone.set({camera: 'enrolled'});
  await phone.tap('Clock In');
  await phone.see('Clocked in at');
  const [{faceResult, flags, source}] = await entriesOf(employee);
  assert.deepEqual([faceResult, flags, source], ['pass', [], 'phone']);

  await phone.goOffline();
  await phone.tap('Start Break');
  await phone.see('1 punch is waiting');
  const button = await phone.control('End Break').boundingBox();
  const tab = await phone.control('Home').boundingBox();
  assert.ok(button.y > 0 && button.y + button.height <= tab.y);
});
