import assert from 'node:assert/strict';
import {test} from 'node:test';
import {setUpWorld} from '../support/index.js';

const world = setUpWorld();

test('a manager names jobs, and an employee’s day is shared between them and two sites, partly offline', async () => {
  const {manager, employee, site} = await world.createTeam({
    employee: {faceCheck: false},
  });
  const depot = await world.addSite(manager, {
    name: 'Depot',
    lat: site.lat + 0.1,
  });
  await manager.api.patch(`/people/${employee.id}`, {
    siteIds: [site.id, depot.id],
  });

  const desk = await world.openPhone({as: manager});
  await desk.tap('Settings');
  await desk.tap('More features');
  await desk.tap(/^Track hours by job/);
  await desk.fill('Name', 'Fitter');
  await desk.tap(/^Who does it/);
  await desk.tap('Sam Rivera');
  await desk.tap('Done');
  await desk.tap('Save');
  await desk.see('1 person');
  await manager.api.post('/jobs', {name: 'Driver', giveTo: [employee.id]});

  const phone = await world.openPhone({as: employee});
  await phone.tap('Clock In');
  await phone.see('Fitter · Riverside');
  assert.equal(phone.taps, 1);
  await world.advance({hours: 3});
  await phone.tap('Switch');
  await phone.tap('Driver');
  await phone.checkAccessibility();
  await phone.tap('Switch now');
  await phone.see('Switched to Driver · Riverside');

  await phone.set({position: {lat: depot.lat, lng: depot.lng}});
  await phone.goOffline();
  await world.advance({hours: 1});
  await phone.tap('Switch');
  await phone.see('Your journey is paid, and counts toward Riverside');
  await phone.tap('Fitter');
  await phone.tap('Switch now');
  await phone.see('Switched to Fitter · Depot');
  await phone.see(/Since 9:00/);
  await world.advance({hours: 2});
  await phone.tap('Clock Out');
  await phone.see(/6\sh( 1\smin)? worked/);
  await phone.goOnline();

  await desk.tap(/^Timesheets/);
  await desk.tap('Hours by job and site');
  await desk.see('Depot');
  await desk.checkAccessibility();
  const entries = await world.store.list(
    'entries',
    {userId: employee.id},
    {orderBy: ['clockIn']},
  );
  assert.deepEqual(
    entries.map(({siteId, workedMin}) => [siteId, Math.round(workedMin / 60)]),
    [
      [site.id, 3],
      [site.id, 1],
      [depot.id, 2],
    ],
  );
});
