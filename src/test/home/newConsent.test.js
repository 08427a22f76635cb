import {screen} from '@testing-library/react-native';
import {fakePhoto} from '../../../dev/face/fakeMatcher';
import {form} from '../../../dev/world/http';
import {setUpWorld} from '../support';
import {gone, see, tap} from './support';

const world = setUpWorld();

const OFFER = 'Fewer face check retries';

async function openUnderFirstConsent() {
  const {employee} = await world.createTeam({employee: {enrolled: false}});
  await employee.api.put(
    '/me/face',
    form({consentVersion: 1, photo: fakePhoto()}),
  );
  const phone = await world.renderApp({as: employee});
  const version = async () =>
    (await employee.api.get('/me/data')).consent.version;
  await tap('Read the new consent');
  await see(/The measurements learn/);
  return {phone, version};
}

test('Home offers the new consent, and agreeing needs no new photo', async () => {
  const {version} = await openUnderFirstConsent();
  await tap('I agree');
  await gone(OFFER);
  expect(await version()).toBe(2);
});

test('after a no it is offered only in Settings, beside the words that were agreed to', async () => {
  const {phone, version} = await openUnderFirstConsent();
  await tap('No, thanks');
  await gone(OFFER);
  await phone.restart();
  await see('Clocked out');
  expect(screen.queryByText(OFFER)).toBeNull();
  expect(await version()).toBe(1);

  await tap('Settings', 'tab');
  await tap(/Privacy and data/);
  await see(OFFER);
  await tap('My consent');
  await see(/keeps this photo and measurements/);
});
