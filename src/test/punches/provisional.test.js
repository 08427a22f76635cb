import {selectAttendance} from '@redux/dashboardSelectors';
import {selectCurrentEntry} from '@redux/punchSelectors';
import {at} from '../support/time';
import {eventually, setUpWorld} from '../support/world';
import {refusedWith, startShiftPhone, withSteps} from './support';

const world = setUpWorld();

const today = time => at(9, time);
const about = time => expect.stringContaining(today(time).slice(0, 16));
const WRONG_FACE = {score: 0.1};

async function tapAt(time, tap) {
  await world.setTime(today(time));
  return tap();
}

test.each(['online', 'offline'])(
  'a provisional shift takes a break and a clock-out %s, and counts once approved',
  async network => {
    const {phone, manager, rows} = await startShiftPhone(world, {
      controls: {position: 'weak'},
    });
    if (network === 'offline') await phone.goOffline();
    await refusedWith(phone.punches().checkSite(), 'weak_fix');
    await tapAt('09:12', phone.restart);
    await phone.punches().askManager();
    expect(phone.state()).toBe('open');

    await phone.set({position: 'onSite'});
    await tapAt('11:00', phone.punches().startBreak);
    expect(phone.state()).toBe('onBreak');
    await tapAt('11:30', phone.punches().endBreak);
    await tapAt('13:00:30', phone.punches().clockOut);
    expect(phone.entries()).toMatchObject([{standing: 'held', workedMin: 0}]);

    await tapAt('20:00', phone.goOnline);
    await phone.emptied();
    const [{id}] = await rows('corrections');
    await manager.api.patch(`/corrections/${id}`, {status: 'approved'});
    await eventually(() =>
      expect(phone.entries()).toMatchObject([
        {standing: 'counted', workedMin: 210},
      ]),
    );
  },
);

test('a try from 12 km away isn’t taken for the arrival, and the manager gets both', async () => {
  await world.setTime(today('08:05'));
  const {phone, site, rows} = await startShiftPhone(world);
  await phone.set({
    position: {lat: site.lat + 0.108, lng: site.lng, accuracyM: 10},
  });
  await refusedWith(phone.punches().checkSite(), 'outside_site');
  await tapAt('09:00', () => phone.set({position: 'onSite'}));
  await refusedWith(phone.clockIn(WRONG_FACE), 'face_no_match');

  await phone.punches().askManager();
  expect(await rows('corrections')).toMatchObject([
    {
      proposedIn: about('09:00'),
      tries: [
        {at: about('08:05'), refusal: 'outside_site', distanceM: 12009},
        {at: about('09:00'), refusal: 'face_no_match', siteId: site.id},
      ],
    },
  ]);
});

test('with two sites and no position, the shift is at the one where they are scheduled', async () => {
  const {phone, manager, employee, site, rows} = await startShiftPhone(world, {
    controls: {position: 'off'},
  });
  const second = await world.addSite(manager, {name: 'Uptown', lat: 42});
  await manager.api.patch(`/people/${employee.id}`, {
    siteIds: [site.id, second.id],
  });
  await manager.api.post('/shifts', {
    userId: employee.id,
    siteId: second.id,
    start: today('09:15'),
    end: today('17:00'),
  });
  await phone.services.sync.now();

  await refusedWith(phone.punches().checkSite(), 'location_off');
  await phone.punches().askManager();
  expect(await rows('entries')).toMatchObject([{siteId: second.id}]);
});

test.each(['the same', 'another'])(
  'locked at 11:00, asking at 11:32 from %s phone is for 11:00',
  async which => {
    const {phone, employee, rows} = await startShiftPhone(world);
    await world.setTime(today('11:00'));
    for (const code of ['face_no_match', 'face_no_match', 'face_locked']) {
      await refusedWith(phone.clockIn(WRONG_FACE), code);
    }
    await world.setTime(today('11:32'));
    const asking =
      which === 'another'
        ? withSteps(await world.startRuntime({as: employee}))
        : phone;
    await refusedWith(asking.clockIn(WRONG_FACE), 'face_no_match');

    await asking.punches().askManager();
    const [{proposedIn, tries}] = await rows('corrections');
    expect(proposedIn).toEqual(about('11:00'));
    expect(tries.filter(({refusal}) => refusal === 'face_locked')).toHaveLength(
      1,
    );
  },
);

test('a try from this morning isn’t offered for this evening’s shift', async () => {
  const {phone, rows} = await startShiftPhone(world, {
    controls: {position: 'off'},
  });
  await refusedWith(phone.punches().checkSite(), 'location_off');
  await refusedWith(tapAt('17:00', phone.punches().checkSite), 'location_off');
  await phone.punches().askManager();
  expect(await rows('entries')).toMatchObject([{clockIn: about('17:00')}]);
});

test.each([
  ['working', 'open'],
  ['on a break', 'onBreak'],
])(
  'an offline shift that a manager’s entry overlaps keeps running, %s',
  async (_, state) => {
    const {phone, manager, employee, rows} = await startShiftPhone(world);
    await phone.goOffline();
    await phone.clockIn();
    await tapAt('09:20', () =>
      world.addEntry(manager, employee, {
        clockIn: today('08:00'),
        clockOut: today('09:15'),
      }),
    );
    if (state === 'onBreak') await tapAt('11:50', phone.punches().startBreak);
    await tapAt('12:00', phone.goOnline);
    await phone.emptied();
    await phone.services.sync.now();
    expect(phone.select(selectCurrentEntry)).toMatchObject({
      standing: 'held',
      state,
    });

    await tapAt('12:20', phone.punches().clockOut);
    expect(phone.state()).toBe('out');
    expect((await rows('entries')).at(-1)).toMatchObject({
      clockIn: about('09:00'),
      clockOut: about('12:20'),
      inReview: true,
    });
  },
);

test('a second phone shows the provisional shift, and the Dashboard has the person at work', async () => {
  const {phone, manager, employee} = await startShiftPhone(world);
  await phone.punches().askManager();
  const second = withSteps(await world.startRuntime({as: employee}));
  const dashboard = withSteps(await world.startRuntime({as: manager}));
  expect(dashboard.select(selectAttendance, world.now())).toMatchObject([
    {userId: employee.id, status: 'working', concern: 'flagged'},
  ]);

  await second.punches().clockOut();
  await eventually(() => expect(phone.state()).toBe('out'));
});

test('a deactivated person’s phone delivers the provisional shift that they worked before', async () => {
  const {phone, manager, employee, rows} = await startShiftPhone(world);
  await phone.goOffline();
  await phone.punches().askManager();
  await tapAt('13:00', phone.punches().clockOut);
  await tapAt('15:00', () =>
    manager.api.patch(`/people/${employee.id}`, {active: false}),
  );
  await phone.goOnline();
  await phone.emptied();
  expect(await rows('entries')).toMatchObject([
    {clockOut: about('13:00'), standing: 'held'},
  ]);
});

test('erasing location data takes the tries out of a request that is still on the phone', async () => {
  const {phone} = await startShiftPhone(world, {controls: {position: 'away'}});
  await phone.goOffline();
  await refusedWith(phone.punches().checkSite(), 'outside_site');
  await phone.punches().askManager();
  expect(phone.items()).toMatchObject([{tries: [{distanceM: 800}]}]);
  await phone.punches().erasePositions();
  expect(phone.items()).toMatchObject([{tries: []}]);
});
