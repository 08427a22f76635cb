import {screen, userEvent} from '@testing-library/react-native';
import {setUpWorld, useFakeTimers} from '../support';
import {pick} from '../timesheets/support';
import {ASK, at, gone, hear, punch, see, takeSelfie, tap} from './support';

const world = setUpWorld();
beforeEach(() => void useFakeTimers());

const UNAPPROVED = 'Counts once your manager approves';

async function openSheet() {
  const team = await world.createTeam();
  const uptown = await world.addSite(team.manager, {name: 'Uptown', lat: 42});
  const phone = await world.renderApp({
    as: team.employee,
    controls: {position: 'weak'},
  });
  await tap('Clock In');
  await see('Weak location signal');
  await world.advance({minutes: 5});
  await tap('Try again');
  await tap(ASK);
  const mine = table => world.store.list(table, {userId: team.employee.id});
  return {...team, uptown, phone, mine};
}

test('asking starts a shift from the first try, which runs on once it is approved', async () => {
  const {manager, site, mine} = await openSheet();
  await screen.findByRole('button', {name: /^Start time: 9:00/});
  await screen.findByRole('button', {name: /^Site: Riverside/});
  await userEvent.paste(screen.getByLabelText('Note (optional)'), 'Basement');
  await tap('Send request');
  await see(UNAPPROVED);
  expect(screen.queryByText(/Clocked in at/)).toBeNull();
  expect(screen.queryByText('This week')).toBeNull();
  await punch('Start Break');
  await see('On break');

  const [request] = await mine('corrections');
  expect(request).toMatchObject({
    note: 'Basement',
    siteId: site.id,
    proposedIn: expect.stringContaining('T14:00'),
    tries: [{refusal: 'weak_fix'}, {refusal: 'weak_fix'}],
  });
  await manager.api.patch(`/corrections/${request.id}`, {status: 'approved'});
  await gone(UNAPPROVED);
  await gone('Waiting for your manager');
  await see('On break');
  await see('This week');
});

test('the time and the site can be changed, but not to a time still to come', async () => {
  const {uptown, mine} = await openSheet();
  await pick('Start time', '09:30');
  await tap('Send request');
  await see('That time is in the future.');

  await pick('Start time', '08:45');
  await tap(/^Site:/);
  await tap('Uptown', 'radio');
  await tap('Send request');
  await see('Request sent to your manager');
  expect(await mine('entries')).toMatchObject([
    {clockIn: at(9, '08:45'), siteId: uptown.id},
  ]);
});

test('just after midnight, a time before it is yesterday’s', async () => {
  await world.setTime(at(10, '00:10'));
  const {mine} = await openSheet();
  await pick('Start time', '23:50');
  await tap('Send request');
  await see('Request sent to your manager');
  expect(await mine('entries')).toMatchObject([{clockIn: at(9, '23:50')}]);
});

test('a real clock-in soon after takes the provisional shift over', async () => {
  const {phone, mine} = await openSheet();
  await tap('Send request');
  await tap('Try clocking in again');
  await see('You’ve asked your manager for a 9:00 AM start.');
  expect(screen.queryByRole('button', {name: ASK})).toBeNull();

  await world.advance({minutes: 7});
  await phone.set({position: 'onSite'});
  await takeSelfie('Try again');
  await hear('Clocked in at 9:12');
  await gone(UNAPPROVED);
  await see('Start time requested: Today, 9:00 AM');
  expect(await mine('entries')).toMatchObject([
    {standing: 'counted', faceResult: 'pass'},
  ]);
});
