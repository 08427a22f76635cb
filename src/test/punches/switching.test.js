import {selectAttendance} from '@redux/dashboardSelectors';
import {selectSwitchChoices} from '@redux/switchSelectors';
import {at} from '../support/time';
import {eventually, setUpWorld} from '../support/world';
import {
  afterArriving,
  noSignal,
  refusedWith,
  startShiftPhone,
  withSteps,
} from './support';

const world = setUpWorld();

const today = time => at(9, time);

async function setUp() {
  const team = await startShiftPhone(world);
  const {manager, employee, site, phone} = team;
  const addJob = name =>
    manager.api.post('/jobs', {name, giveTo: [employee.id]});
  const jobs = {server: await addJob('Server'), host: await addJob('Host')};
  const depot = await world.addSite(manager, {
    name: 'Depot',
    lat: site.lat + 0.1,
  });
  await manager.api.patch(`/people/${employee.id}`, {
    siteIds: [site.id, depot.id],
  });
  await phone.services.sync.now();
  const switchTo = async job =>
    phone.punches().switchTo(await phone.punches().checkSwitch(), job?.id);
  return {...team, jobs, depot, switchTo};
}

const briefly = entries =>
  entries.map(({jobId, siteId, workedMin}) => [jobId, siteId, workedMin]);

test('someone with one job and one site has nothing to switch to', async () => {
  const {phone, manager, employee} = await startShiftPhone(world);
  await manager.api.post('/jobs', {name: 'Server', giveTo: [employee.id]});
  await manager.api.post('/jobs', {name: 'Host'});
  await phone.services.sync.now();
  await phone.clockIn();
  expect(phone.select(selectSwitchChoices, world.now())).toBeNull();
});

test('offline, a shift takes its scheduled job, switches twice, and reaches the server as the phone showed it', async () => {
  const {phone, manager, employee, site, depot, jobs, switchTo, rows} =
    await setUp();
  const shift = await manager.api.post('/shifts', {
    userId: employee.id,
    siteId: site.id,
    jobId: jobs.host.id,
    start: today('09:00'),
    end: today('17:00'),
  });
  await phone.services.sync.now();
  await phone.goOffline();
  await phone.clockIn();
  await world.setTime(today('11:00:40'));
  await switchTo(jobs.server);
  await world.setTime(today('14:00:40'));
  await phone.set({site: 'Depot'});
  await switchTo();
  await world.setTime(today('17:00:40'));
  await phone.restart();
  await phone.punches().clockOut();

  const expected = [
    [jobs.host.id, site.id, 120],
    [jobs.server.id, site.id, 180],
    [jobs.server.id, depot.id, 180],
  ];
  expect(briefly(phone.entries())).toEqual(expected);
  await manager.api.patch(`/shifts/${shift.id}`, {jobId: jobs.server.id});
  await phone.goOnline();
  await phone.emptied();
  expect(briefly(phone.entries())).toEqual(expected);
  expect(await rows('entries')).toHaveLength(3);
  expect(await rows('selfies')).toHaveLength(1);
});

test('a double tap whose answer is lost makes one Switch, and the road makes none', async () => {
  const {phone, jobs, switchTo, rows} = await setUp();
  await phone.clockIn();
  await world.setTime(today('11:00:40'));
  await phone.set({position: 'away'});
  await refusedWith(switchTo(jobs.host), 'switch_outside_site');
  await phone.set({position: 'onSite'});

  phone.fail('/switch', afterArriving(noSignal));
  await Promise.all([switchTo(jobs.host), switchTo(jobs.host)]);
  await refusedWith(switchTo(jobs.host), 'nothing_to_switch');
  phone.intercept(null);
  await phone.punches().sendNow();
  await phone.emptied();
  expect(await rows('entries')).toHaveLength(2);
});

test('on the Dashboard they never leave the clock, and are in since their clock-in', async () => {
  const {phone, manager, jobs, switchTo} = await setUp();
  const {entry} = await phone.clockIn();
  await world.setTime(today('11:00:40'));
  const desk = withSteps(await world.startRuntime({as: manager}));
  const states = new Set();
  phone.store.subscribe(() => states.add(phone.state()));
  await switchTo(jobs.host);

  await eventually(() =>
    expect(desk.select(selectAttendance, world.now())).toMatchObject([
      {status: 'working', jobId: jobs.host.id, since: entry.clockIn},
    ]),
  );
  expect(states).toEqual(new Set(['open']));
});
