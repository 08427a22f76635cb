import {toInstant} from '@punchwell/rules/calendar';
import {selectNextShift} from '@redux/nextShiftSelectors';
import {languageChosen} from '@redux/slices/preferences';
import {at} from '../support/time';
import {eventually, setUpWorld} from '../support/world';
import {createTeam} from './team';

const world = setUpWorld();

const scheduledOn = phone => phone.device.reminders.scheduled();

const expectDue = (phone, ...instants) =>
  eventually(() =>
    expect(scheduledOn(phone).map(each => toInstant(each.at))).toEqual(
      instants,
    ),
  );

async function startReminded(options) {
  const team = await createTeam(world, options);
  const path = `/shifts/${(await team.schedule()).id}`;
  const phone = await world.startRuntime({as: team.employee});
  await expectDue(phone, at(10, '08:30'));
  return {...team, path, phone};
}

test('a shift after the clocks go forward is announced on time, in the organisation’s zone', async () => {
  await world.setTime('2026-03-07T17:00:00Z');
  const {employee, schedule} = await createTeam(world, {
    org: {timeZone: 'America/New_York'},
  });
  const phone = await world.startRuntime({
    as: employee,
    timeZone: 'Asia/Tokyo',
  });
  await schedule({start: '2026-03-08T10:00Z', end: '2026-03-08T18:00Z'});

  await expectDue(phone, '2026-03-08T09:30:00.000Z');
  expect(scheduledOn(phone)).toMatchObject([
    {
      title: 'Your shift starts at 6:00\u00a0AM',
      body: 'Riverside · 6:00\u00a0AM – 2:00\u00a0PM',
    },
  ]);
});

test('a reminder follows its shift and the lead time', async () => {
  const {manager, employee, path, phone} = await startReminded();
  await manager.api.patch(path, {start: at(10, '11:00')});
  await expectDue(phone, at(10, '10:30'));
  await employee.api.patch('/me', {reminderLeadMin: 60});
  await expectDue(phone, at(10, '10:00'));
});

test('its words follow the site’s name, and the language even offline', async () => {
  const {manager, site, schedule, phone} = await startReminded();
  await schedule({start: at(11, '13:00'), end: at(11, '17:00')});
  await expectDue(phone, at(10, '08:30'), at(11, '12:30'));
  await manager.api.patch(`/sites/${site.id}`, {name: 'Bar & Grill'});
  await eventually(() =>
    expect(scheduledOn(phone)[0].body).toMatch(/^Bar & Grill/),
  );
  await manager.api.patch(`/sites/${site.id}`, {retired: true});
  await eventually(() =>
    expect(scheduledOn(phone)[0].body).toMatch(/^Bar & Grill \(retired\)/),
  );

  await phone.goOffline();
  phone.store.dispatch(languageChosen('es'));
  expect(scheduledOn(phone).map(({title}) => title)).toEqual([
    'Tu turno empieza a las 9:00\u00a0a.m.',
    'Tu turno empieza a la 1:00\u00a0p.m.',
  ]);
});

test.each([
  ['the shift is deleted', ({manager, path}) => manager.api.delete(path)],
  [
    'the shift goes to someone else',
    ({manager, path}) => manager.api.patch(path, {userId: manager.id}),
  ],
  [
    'a sick day is approved',
    ({manager, employee}) =>
      manager.api.post('/leave', {
        type: 'sick',
        from: '2027-06-10',
        userIds: [employee.id],
      }),
  ],
  ['they sign out', ({phone}) => phone.services.session.signOut()],
  ['their account is deleted', ({employee}) => employee.api.delete('/me')],
  [
    'they are deactivated',
    ({manager, employee}) =>
      manager.api.patch(`/people/${employee.id}`, {active: false}),
  ],
])('it is cancelled when %s', async (_, act) => {
  const reminded = await startReminded();
  await act(reminded);
  await expectDue(reminded.phone);
});

test('holiday pay leaves it, and the next shift on Home, since that shift still stands', async () => {
  const {manager, employee, phone} = await startReminded();
  const userIds = [employee.id];
  await manager.api.post('/leave', {
    type: 'holiday',
    from: '2027-06-10',
    userIds,
  });
  await phone.services.sync.now();
  await phone.services.reminders.renew();
  expect(scheduledOn(phone)).toHaveLength(1);
  const nextAt = time => selectNextShift(phone.store.getState(), at(10, time));
  expect(nextAt('08:00')).toMatchObject({start: at(10, '09:00')});
  expect(nextAt('09:30')).toBeNull();
});

test('clocking in early drops that shift’s reminder, and leaving again brings it back', async () => {
  const {employee, schedule, phone} = await startReminded({
    employee: {faceCheck: false},
  });
  await schedule({start: at(10, '19:00'), end: at(10, '22:00')});
  await world.setTime(at(10, '08:00'));
  const entry = await world.clockIn(employee);
  await expectDue(phone, at(10, '17:15'), at(10, '18:30'));

  await world.setTime(at(10, '08:10'));
  await world.clockOut(employee, entry);
  await expectDue(phone, at(10, '08:30'), at(10, '18:30'));
});

test('it arrives once, with the app closed', async () => {
  const {phone} = await startReminded();
  await phone.close();
  await world.setTime(at(10, '08:31'));
  expect(phone.device.reminders.delivered()).toHaveLength(1);

  await phone.restart();
  await phone.services.reminders.renew();
  await world.advance({hours: 1});
  expect(phone.device.reminders.delivered()).toHaveLength(1);
});

test.each([
  [
    'the shift is moved to 25 minutes ahead',
    ({manager, path}) => manager.api.patch(path, {start: at(10, '08:35')}),
  ],
  [
    'the lead is lengthened past it',
    ({employee}) => employee.api.patch('/me', {reminderLeadMin: 60}),
  ],
  [
    'a shift is added at short notice',
    ({schedule}) => schedule({start: at(10, '08:20'), end: at(10, '08:50')}),
  ],
])('it comes now, and only once, when %s', async (_, act) => {
  const reminded = await startReminded();
  const {phone} = reminded;
  const delivered = () => phone.device.reminders.delivered();
  await world.setTime(at(10, '08:10'));
  await act(reminded);
  await eventually(() => expect(delivered()).toHaveLength(1));

  await phone.restart();
  await phone.services.sync.now();
  await phone.services.reminders.renew();
  expect(delivered()).toHaveLength(1);
});

test('alarms that the phone lost are set again when the app opens, offline too', async () => {
  const {phone} = await startReminded();
  await phone.goOffline();
  await phone.set({background: true});
  await phone.device.reminders.cancelAll();
  await phone.set({background: false});
  await expectDue(phone, at(10, '08:30'));

  await phone.device.reminders.cancelAll();
  await phone.restart();
  await expectDue(phone, at(10, '08:30'));
});

test('what the phone refused to schedule is tried again after the next sync', async () => {
  const {schedule, phone} = await startReminded();
  const refusing = jest
    .spyOn(phone.device.reminders, 'replaceAll')
    .mockRejectedValue(new Error('Busy'));
  await schedule({start: at(11, '09:00'), end: at(11, '17:00')});
  await phone.services.sync.now();
  expect(refusing).toHaveBeenCalled();

  refusing.mockRestore();
  await phone.services.sync.now();
  await expectDue(phone, at(10, '08:30'), at(11, '08:30'));
});

test('a manager is reminded of their own shifts only', async () => {
  const {manager, schedule} = await createTeam(world);
  await schedule();
  await schedule({userId: manager.id, start: at(10, '12:00')});
  await expectDue(await world.startRuntime({as: manager}), at(10, '11:30'));
});

test('permission is asked with the first shift, but not during enrolment', async () => {
  const {manager, employee, schedule} = await createTeam(world);
  const newcomer = await world.addPerson(manager, {enrolled: false});
  const phones = [
    await world.startRuntime({as: employee}),
    await world.startRuntime({as: newcomer}),
  ];
  const requests = phones.map(({device}) =>
    jest.spyOn(device.reminders, 'request'),
  );
  async function expectAsked(...times) {
    await Promise.all(phones.map(({services}) => services.sync.now()));
    await eventually(() =>
      expect(requests.map(({mock}) => mock.calls.length)).toEqual(times),
    );
  }

  await expectAsked(0, 0);
  await schedule({userId: newcomer.id});
  await schedule();
  await expectAsked(1, 0);
  await manager.api.patch(`/people/${newcomer.id}`, {faceCheck: false});
  await expectAsked(1, 1);
});

test('signing out withdraws the phone from the push gateway', async () => {
  const {device, services} = (await startReminded()).phone;
  await device.push.register('token');
  expect([...device.push.tokens]).toEqual(['token']);
  await services.session.signOut();
  expect([...device.push.tokens]).toEqual([]);
});
