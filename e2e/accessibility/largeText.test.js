import assert from 'node:assert/strict';
import {test} from 'node:test';
import {eventually, setUpWorld} from '../support/index.js';

const world = setUpWorld();
const CRAMPED = {size: 'small', textScale: 1.3};

/** Waits until the whole of something is on the screen, with no scrolling by the person. */
const inView = locator =>
  eventually(async () => {
    const shown = await locator.evaluate(
      element =>
        new Promise(resolve =>
          new IntersectionObserver(([{intersectionRatio}]) =>
            resolve(intersectionRatio),
          ).observe(element),
        ),
    );
    assert.ok(shown > 0.99, `Only ${shown} of it is in view.`);
  });

test('a form scrolls back to a time that is missing', async () => {
  const {employee} = await world.createTeam({employee: {faceCheck: false}});
  const phone = await world.openPhone({as: employee, ...CRAMPED});
  await phone.tap('Timesheet');
  await phone.tap('Add a missed shift');
  await phone.field('Note for your manager').scrollIntoViewIfNeeded();
  await phone.tap('Send request');
  await inView(phone.text('Give the time that the shift started.'));
});

test('every choice about a failed punch is in view, and its toast goes at a touch', async () => {
  const {employee} = await world.createTeam({employee: {faceCheck: false}});
  await world.clockIn(employee);
  const phone = await world.openPhone({as: employee, ...CRAMPED});
  await phone.page.route('**/clock-out', route => route.fulfill({status: 500}));
  await phone.tap('Clock Out');
  await inView(phone.control('Save and send later'));
  await inView(phone.control('Try again'));

  await phone.tap('Save and send later');
  await phone.see('Saved on this phone');
  await eventually(async () => {
    const strip = await phone.control(/1 punch is waiting/).boundingBox();
    const toast = await phone.text('Saved on this phone').boundingBox();
    assert.ok(toast.y > strip.y + strip.height, 'The toast covers the strip.');
  });
  await phone.tap(/1 punch is waiting/);
  await phone.see('Send now');
  assert.equal(await phone.text('Saved on this phone').count(), 0);
});

test('a toast goes when another tab is chosen', async () => {
  const {employee} = await world.createTeam({employee: {faceCheck: false}});
  const phone = await world.openPhone({as: employee, ...CRAMPED});
  await phone.tap('Clock In');
  await phone.see('Clocked in at');
  await phone.tap('Settings');
  await phone.see('Preferences');
  assert.equal(await phone.text('Clocked in at').count(), 0);
});
