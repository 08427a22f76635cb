import {screen} from '@testing-library/react-native';
import {eventually, setUpWorld, useFakeTimers} from '../support';
import {ASK, gone, hear, photosOn, see, takeSelfie, tap} from './support';

const world = setUpWorld();
beforeEach(() => void useFakeTimers());

async function start(controls, fields) {
  const team = await world.createTeam({employee: fields});
  const phone = await world.renderApp({as: team.employee, controls});
  const mine = table => world.store.list(table, {userId: team.employee.id});
  return {...team, phone, mine};
}

async function expectRefusal(title, text) {
  await see(title);
  await see(text);
  await hear(title);
  await screen.findByRole('button', {name: ASK, disabled: false});
}

test('each refusal of a position has its own words, and the next try can pass', async () => {
  const {phone, mine} = await start({position: 'away'});
  await tap('Clock In');
  await expectRefusal('Too far from the site', /You are 800 m from Riverside/);

  for (const [position, title, text] of [
    ['weak', 'Weak location signal', /only known to within 350 m/],
    ['denied', 'Location isn’t allowed', /needs your location/],
    ['approximate', 'Precise location is off', /Turn on precise location/],
    ['off', 'Location is off', /switched off on this phone/],
    ['noFix', 'Position not found', /couldn’t find its position/],
  ]) {
    await phone.set({position});
    await tap('Try again');
    await expectRefusal(title, text);
  }
  expect(await mine('entries')).toEqual([]);

  await phone.set({position: 'onSite'});
  await takeSelfie('Try again');
  await see('Clocked in');
});

test('each poor photo gets its hint, costs no try and is not kept', async () => {
  const {phone} = await start({camera: 'broken'});
  await takeSelfie();
  await expectRefusal('The camera didn’t work', /Close other apps/);

  for (const [camera, title, text] of [
    ['noFace', 'We couldn’t see your face', /lower any mask/],
    [{problem: 'too_dark'}, 'More light is needed', /Face a light/],
    [{problem: 'blurred'}, 'Hold still', /Wipe the lens/],
    [{problem: 'several_faces'}, 'Just you, please', /more than one face/],
    ['other', 'Face not recognised', /Tries left: 2/],
  ]) {
    await phone.set({camera});
    await takeSelfie('Try again');
    await expectRefusal(title, text);
  }
  expect(await photosOn(phone)).toEqual([]);
});

test.each([
  [{position: 'denied'}, 'Location isn’t allowed'],
  [{camera: 'denied'}, 'The camera isn’t allowed'],
])('%o leads to the phone’s settings', async (controls, title) => {
  const {phone} = await start(controls);
  await tap('Clock In');
  await expectRefusal(title, /[Ii]n your phone’s settings/);
  await tap('Open phone settings');
  expect(phone.openedSettings).toEqual(['application']);
});

test('someone who isn’t enrolled is led to enrolment', async () => {
  await start({}, {enrolled: false});
  await tap('Clock In');
  await expectRefusal('Your face isn’t enrolled', /Enrol your face before/);
  await tap('Enrol my face');
  await see('Take photo');
});

test('the lock counts down, also offline after a restart, and then lets go', async () => {
  const {phone} = await start({camera: 'other'});
  await takeSelfie();
  await takeSelfie('Try again');
  await see(/Tries left: 1/);
  await takeSelfie('Try again');
  await expectRefusal('Clock-in is locked', /locked until 9:10 AM/);
  expect(screen.getByRole('button', {name: 'Try again'})).toBeDisabled();

  await phone.goOffline();
  await world.advance({minutes: 4, seconds: 5});
  await phone.restart();
  await see('Locked');
  await see('Unlocks in 6 min');
  await screen.findByRole('button', {name: ASK});

  await world.advance({minutes: 6});
  await see('Clocked out');
  await gone(/locked until/);
});

test('someone with no site and no signal can still ask', async () => {
  const {phone, mine} = await start({}, {siteIds: []});
  await see('Clocked out');
  await phone.goOffline();
  await tap('Clock In');
  await expectRefusal('No site assigned', /You have no work site yet/);
  await tap(ASK);
  await tap('Send request');
  await see('Waiting for your manager');

  await phone.goOnline();
  await eventually(async () =>
    expect(await mine('corrections')).toHaveLength(1),
  );
});

test('a clock-in that refusals delayed offers to ask for the lost minutes', async () => {
  const {phone, mine} = await start({position: 'noFix'});
  await tap('Clock In');
  await see('Position not found');
  await world.advance({minutes: 7});
  await phone.set({position: 'onSite'});
  await takeSelfie('Try again');

  await see(/Clocked in at 9:07 AM, but you first tried at 9:00 AM/);
  await tap(ASK);
  await tap('Send request');
  await see('Waiting for your manager');
  expect((await mine('corrections'))[0].proposedIn).toContain('T14:00');
});
