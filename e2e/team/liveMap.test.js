import assert from 'node:assert/strict';
import {test} from 'node:test';
import {setUpWorld} from '../support/index.js';

const world = setUpWorld();

/** A manager's Dashboard, with an employee who is clocked in. */
async function watchShift() {
  const {manager, employee, site} = await world.createTeam({
    employee: {faceCheck: false},
  });
  await world.clockIn(employee);
  const dashboard = await world.openPhone({as: manager});
  const mark = dashboard.page.getByRole('img', {name: 'Sam Rivera on the map'});

  async function leavesTheMap() {
    await mark.waitFor({state: 'detached'});
    await dashboard.see('People appear while on shift');
    await dashboard.see('Sam Rivera');
    const held = await world.store.list('livePositions', {userId: employee.id});
    assert.deepEqual(held, []);
  }
  return {employee, site, dashboard, mark, leavesTheMap};
}

test('acceptance 8: in the background, an employee leaves the map and stays on the list', async () => {
  const {employee, dashboard, mark, leavesTheMap} = await watchShift();
  const phone = await world.openPhone({as: employee});
  await phone.see('Location is being shared');
  await mark.waitFor();
  await dashboard.checkAccessibility();

  await phone.set({background: true});
  await leavesTheMap();

  await phone.set({background: false, position: 'away'});
  await mark.waitFor();
  await dashboard.see(/800\sm from site/);
});

test('acceptance 8: so does one whose app dies without a word', async () => {
  const {employee, mark, leavesTheMap} = await watchShift();
  const phone = await world.openPhone({as: employee});
  const methods = [];
  phone.page.on('request', request => methods.push(request.method()));
  await mark.waitFor();

  await phone.kill();
  await leavesTheMap();
  assert.ok(!methods.includes('DELETE'));
});

test('acceptance 8: and one whose phone is suspended before any socket drops', async () => {
  const {employee, site, mark, leavesTheMap} = await watchShift();
  const {lat, lng} = site;
  await employee.api.put('/live-position', {lat, lng, accuracyM: 10});
  await mark.waitFor();

  await world.advance({seconds: 150});
  await world.ctx.jobs.run('remove stale positions');
  await leavesTheMap();
});
