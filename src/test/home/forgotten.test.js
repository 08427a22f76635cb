import {toInstant} from '@punchwell/rules/calendar';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {eventually, setUpWorld, useFakeTimers} from '../support';
import {fill, pick} from '../timesheets/support';
import {at, failWith500, gone, later, punch, see, tap} from './support';

const world = setUpWorld();
beforeEach(() => void useFakeTimers());

const QUESTION = 'When did you leave?';

async function createTeam({scheduled = true} = {}) {
  const team = await world.createTeam({employee: {faceCheck: false}});
  const {manager, employee, site} = team;
  const userId = employee.id;
  if (scheduled) {
    await manager.api.post('/shifts', {
      userId,
      siteId: site.id,
      start: at(9, '17:00'),
      end: at(9, '22:00'),
    });
  }
  await world.setTime(at(9, '17:00'));
  const requests = () => world.store.list('corrections', {userId});
  const expectRequest = fields =>
    eventually(async () =>
      expect(await requests()).toMatchObject([{status: 'pending', ...fields}]),
    );
  return {...team, requests, expectRequest};
}

/** On the clock since 17:00, with Home open at 07:58 next morning. */
async function forget({meanwhile, ...options} = {}) {
  const team = await createTeam(options);
  const entry = await world.clockIn(team.employee);
  await meanwhile?.(team.employee.api, entry);
  await world.setTime(at(10, '07:58'));
  const phone = await world.renderApp({as: team.employee});
  await see(QUESTION);
  const closeAt = clockOut =>
    team.manager.api.patch(`/entries/${entry.id}`, {
      clockOut,
      reason: 'Forgot',
    });
  return {...team, entry, phone, closeAt};
}

test('clocking out next morning gets a prompt, not praise, and a Review item', async () => {
  const {manager, entry, expectRequest} = await forget();
  await tap('Clock Out');
  await see('Clocked out at 7:58 AM');
  await see('Your shift was due to end on Wed 9 Jun at 10:00 PM.');
  await eventually(async () =>
    expect(await manager.api.get(`/entries/${entry.id}`)).toMatchObject({
      openFlags: ['overran'],
      inReview: true,
    }),
  );

  await tap('I left at 10:00 PM');
  await see('You asked to end it at 10:00 PM');
  await gone(QUESTION);
  await gone('This week');
  await expectRequest({entryId: entry.id, proposedOut: at(9, '22:00')});
});

test('the manager sees it on the Dashboard and in Review while it is still open', async () => {
  const {manager, employee} = await createTeam();
  await world.clockIn(employee);
  await world.setTime(at(10, '00:01'));
  await world.renderApp({as: manager});
  await see('Longer than expected');
  await tap(/^Timesheet/, 'tab');
  await tap(/^Review/, 'radio');
  await screen.findByRole('button', {name: 'Still working'});
});

test('offline, one tap ends the shift and asks for its scheduled end', async () => {
  const {phone, expectRequest} = await forget();
  await phone.goOffline();
  await tap('I left at 10:00 PM');
  await see('Offline. 2 punches are waiting.');
  await phone.restart();
  await see('Clocked out');
  await see('You asked to end it at 10:00 PM');
  await gone('This week');
  await gone(QUESTION);

  await phone.goOnline();
  await expectRequest({proposedOut: at(9, '22:00')});
});

test('the answer outlasts a clock-out that fails', async () => {
  const {phone, expectRequest} = await forget();
  failWith500(phone, /clock-out/);
  await tap('I left at 10:00 PM');
  await see('2 punches are waiting to be sent.');
  phone.intercept(null);
  await phone.restart();
  await expectRequest({proposedOut: at(9, '22:00')});
});

test('a shift that the server has never seen is reminded of, and asked about', async () => {
  const {employee, expectRequest} = await createTeam();
  const phone = await world.renderApp({as: employee});
  const reminders = () =>
    phone.device.reminders.scheduled().map(each => toInstant(each.at));
  await see('Not clocked in');
  await phone.goOffline();
  await tap('Clock In');
  await eventually(() => expect(reminders()).toEqual([at(9, '22:15')]));

  await later(world, phone, {hours: 14});
  await tap('I left at 10:00 PM');
  await see('Offline. 3 punches are waiting.');
  await phone.goOnline();
  await expectRequest({proposedOut: at(9, '22:00')});
});

test('the reminder follows the schedule, and goes with the clock-out', async () => {
  const {manager, employee} = await createTeam();
  await world.clockIn(employee);
  const phone = await world.renderApp({as: employee});
  const expectReminders = (...times) =>
    eventually(() =>
      expect(phone.device.reminders.scheduled()).toMatchObject(
        times.map(time => ({
          title: 'Still working?',
          at: Date.parse(at(9, time)),
        })),
      ),
    );
  await expectReminders('22:15');
  const {id} = await world.store.get('shifts', {userId: employee.id});
  await manager.api.patch(`/shifts/${id}`, {end: at(9, '23:00')});
  await expectReminders('23:15');
  await see(/Until 11:00 PM/);
  await tap('Clock Out');
  await expectReminders();
});

test.each([
  ['22:30', at(9, '22:30')],
  ['00:45', at(10, '00:45')],
])(
  '"Send the real time" next evening puts %s in the shift’s own night',
  async (time, proposedOut) => {
    const {phone, expectRequest} = await forget({scheduled: false});
    await tap('Clock Out');
    await see(/ran for 14 h 5[78] min/);
    await later(world, phone, {hours: 15});
    await tap('Send the real time');
    await pick('Clock-out time', time);
    await tap('Send request');
    await expectRequest({proposedIn: null, proposedOut});
  },
);

test('the phone’s Back button closes "Another time" only while it is untouched', async () => {
  const {expectRequest} = await forget();
  const pressBack = () =>
    fireEvent(screen.getByText('Send request'), 'requestClose');
  await tap('Another time');
  await see('Send request');
  await pressBack();
  await gone('Send request');

  await tap('Another time');
  await pick('Clock-out time', '22:30');
  await pressBack();
  await act(() => jest.advanceTimersByTimeAsync(500));
  await tap('Send request');
  await expectRequest({proposedOut: at(9, '22:30')});
});

test('the full correction form also moves the date with the time', async () => {
  const {phone, expectRequest} = await forget();
  await tap('Clock Out');
  await see('Clocked out');
  await later(world, phone, {hours: 15});
  await tap(/^Last shift/);
  await tap('Ask for a correction');
  await pick('Clock-out time', '22:30');
  await fill('Note for your manager', 'I forgot');
  await tap('Send request');
  await expectRequest({proposedOut: at(9, '22:30')});
});

test('a break that was never ended is asked about too', async () => {
  const {expectRequest} = await forget({
    async meanwhile(api, {id}) {
      await world.setTime(at(9, '19:00'));
      await api.post(`/entries/${id}/break`, {
        clientId: 'tea',
        action: 'start',
      });
    },
  });
  await gone('I left at 10:00 PM');
  await tap('Send the real time');
  await pick('Clock-out time', '22:00');
  await pick('Break 1 end', '19:30');
  await tap('Send request');
  await expectRequest({
    proposedOut: at(9, '22:00'),
    proposedBreaks: [{end: at(9, '19:30')}],
  });
});

test('the answer joins a request that was already waiting', async () => {
  const {expectRequest} = await forget({
    meanwhile: (api, {id}) =>
      api.post('/corrections', {
        entryId: id,
        proposedIn: at(9, '16:45'),
        note: 'Came early',
      }),
  });
  await tap('I left at 10:00 PM');
  await expectRequest({
    proposedIn: at(9, '16:45'),
    proposedOut: at(9, '22:00'),
  });
});

test('someone who is still working stays on the clock, and is asked again after 16 hours', async () => {
  const {phone, requests} = await forget();
  await tap('I’m still working');
  await gone(QUESTION);
  await see('Still clocked in');
  await later(world, phone, {hours: 2});
  await see(QUESTION);
  await punch('Clock Out');
  await tap('I worked it all');
  await gone(QUESTION);
  expect(await requests()).toEqual([]);
});

describe('once a manager has closed the shift, unknown to the offline phone', () => {
  const TOLD = 'Your manager had already ended this shift';

  async function tapUnaware(button) {
    const parts = await forget();
    await parts.phone.goOffline();
    await parts.closeAt(at(9, '22:00'));
    await tap(button);
    await see(/^Offline\. \d punch/);
    await parts.phone.goOnline();
    await gone(/punch(es)? (is|are) waiting/);
    return parts;
  }

  test('Clock Out leaves the fix standing, and Home says so', async () => {
    const {requests} = await tapUnaware('Clock Out');
    await see(TOLD);
    await see(/^5:00 PM – 10:00 PM/);
    await tap('No, keep 10:00 PM');
    await gone(TOLD);
    expect(await requests()).toEqual([]);
  });

  test('the tapped time can still be requested', async () => {
    const {expectRequest} = await tapUnaware('Clock Out');
    await tap('Yes, ask for 7:58 AM');
    await gone(TOLD);
    await expectRequest({
      proposedOut: expect.stringContaining('2027-06-10T12:58'),
    });
  });

  test('giving the same end as the manager leaves nothing to do', async () => {
    const {requests} = await tapUnaware('I left at 10:00 PM');
    await see('A shift was changed');
    await gone(TOLD);
    expect(await requests()).toEqual([]);
  });
});

test('a likely clock-out that meets a manager’s becomes a request, and Home says so', async () => {
  const {manager, employee} = await createTeam();
  const {id} = await world.clockIn(employee);
  await world.setTime(at(9, '22:20'));
  const phone = await world.renderApp({as: employee});
  await see(/Due out 10:00 PM/);
  await phone.goOffline();
  await manager.api.patch(`/entries/${id}`, {
    clockOut: at(9, '22:00'),
    reason: 'Closing',
  });
  await tap('Clock Out');
  await see('Clocked out');
  await phone.goOnline();
  await see('Your punches went to your manager');
});
