import {eventually, setUpWorld} from '../support';
import {hear, holdBack, photosOn, see, tap} from './support';

const world = setUpWorld();

async function open(controls) {
  const {employee} = await world.createTeam({employee: {enrolled: false}});
  const phone = await world.renderApp({as: employee, controls});
  await tap('Enrol my face');
  return {phone, face: () => world.store.get('faces', {userId: employee.id})};
}

const expectNoPhoto = phone =>
  eventually(async () => expect(await photosOn(phone)).toEqual([]));

test('the photo leaves the phone only once the person agrees', async () => {
  const {phone, face} = await open();
  await tap('Take photo');
  await tap('Retake');
  await tap('Take photo');
  await see(/Juniper Kitchen keeps your photo/);
  await see(/It’s your choice/);
  expect(phone.requests).not.toContain('PUT /me/face');

  await tap('I agree');
  await hear('You’re all set');
  expect(await face()).toMatchObject({consentVersion: 2});
  await see(/turn your head to one side/);
  await tap('Continue');
  await see('Clocked out');
  await expectNoPhoto(phone);
});

test.each(['I don’t agree', 'Back'])(
  '"%s" deletes the photo, and Home says what to do',
  async button => {
    const {phone} = await open();
    await tap('Take photo');
    await tap(button);

    await see(/or ask your manager to turn the face check off/);
    await expectNoPhoto(phone);
    expect(phone.requests).not.toContain('PUT /me/face');
  },
);

test('going back after agreeing still enrols', async () => {
  const {phone, face} = await open();
  const release = holdBack(phone, '/me/face');
  await tap('Take photo');
  await tap('I agree');
  await tap('Back');
  await see('Clocked out');
  expect(await photosOn(phone)).toHaveLength(1);

  release();
  await expectNoPhoto(phone);
  expect(await face()).not.toBeNull();
});

test('a poor photo leads back to the camera with a hint', async () => {
  const {phone, face} = await open({camera: {problem: 'too_dark'}});
  await tap('Take photo');
  await tap('I agree');

  await see('Take photo');
  await hear('The photo is too dark');
  await expectNoPhoto(phone);
  expect(await face()).toBeNull();
});

test('with no connection the same photo can be sent again', async () => {
  const {phone} = await open();
  await tap('Take photo');
  await phone.goOffline();
  await tap('I agree');
  await see(/No connection/);

  await phone.goOnline();
  await tap('I agree');
  await see('You’re all set');
});

test('a denied camera is explained, and opens once it is allowed in the settings', async () => {
  const {phone} = await open({camera: 'denied'});
  await see(/You can’t clock in without it/);
  await tap('Open phone settings');
  expect(phone.openedSettings).toEqual(['application']);

  await phone.set({camera: 'broken'});
  await tap('Take photo');
  await see(/The camera didn’t take the photo/);
});

test('an enrolled person replaces their photo, told that the manager will see that', async () => {
  const {employee} = await world.createTeam();
  const face = () => world.store.get('faces', {userId: employee.id});
  const before = await face();
  await world.renderApp({as: employee});
  await tap('Settings', 'tab');
  await tap(/Privacy and data/);
  await tap('Retake photo');
  await see('New face photo');
  await tap('Take photo');
  await see(/that your photo was replaced/);
  await tap('I agree');
  await tap('Continue');

  await see('Retake photo');
  expect((await face()).photoName).not.toBe(before.photoName);
});
