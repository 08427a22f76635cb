import {REFUSALS} from '@punchwell/rules/refusal';
import {act, screen} from '@testing-library/react-native';
import {setUpWorld} from '../support';
import {StreetMap, fill, press, see, streetMap} from './support';

const world = setUpWorld();

const COORDINATES = 'Coordinates or map link';
const siteOf = ({orgId}) => world.store.get('sites', {orgId});

async function openSites(manager, options) {
  const phone = await world.renderApp({as: manager, ...options});
  await press('Team', 'tab');
  await press('Sites', 'radio');
  return phone;
}

async function openNewSite(options) {
  const manager = await world.createOrg();
  const phone = await world.renderApp({as: manager, ...options});
  await press('Add your first site');
  await fill('Site name', 'Depot');
  return {manager, phone};
}

test('each fault in a site is named, and a failed save loses nothing', async () => {
  const {manager, phone} = await openNewSite();
  await fill('Radius', '20');
  await press('Save');
  await see(/^Place the pin/);
  await see('Enter a number from 50 to 2000.');

  await fill('Radius', '1.000');
  await fill(COORDINATES, 'https://maps.app.goo.gl/Xy12');
  await press('Save');
  await see(/^This link holds no coordinates/);

  await fill(COORDINATES, '34,6037 S 58,3816 O');
  await see('34.6037° south · 58.3816° west');
  phone.intercept(() => new Response('', {status: 500}));
  await press('Save');
  await see(REFUSALS.server_error.en);
  phone.intercept(null);
  await press('Save');
  await see('1 of 3');
  expect(await siteOf(manager)).toMatchObject({
    name: 'Depot',
    lat: -34.6037,
    lng: -58.3816,
    radiusM: 1000,
  });
});

test('"Use my location" explains a refusal, and takes only a precise position', async () => {
  const {phone} = await openNewSite({controls: {position: 'denied'}});
  await press('Use my location');
  await see('Open phone settings');

  await phone.set({position: 'weak'});
  await press('Use my location');
  await see(/only known to within 350 m/);
  expect(screen.getByLabelText(COORDINATES)).toHaveDisplayValue('');

  await phone.set({position: {lat: 51.50072919, lng: -0.1246254}});
  await press('Use my location');
  await screen.findByDisplayValue('51.500729, -0.124625');
});

test('on a US phone the radius is read and typed in feet, and kept in metres', async () => {
  const {manager} = await world.createTeam();
  await openSites(manager, {country: 'US'});
  await press(/330 ft radius/);
  expect(await screen.findByLabelText('Radius')).toHaveDisplayValue('330');
  await fill('Radius', '100');
  await press('Save');
  await see(/165 to 6560\.$/);
  await fill('Radius', '500');
  await press('Save');
  await see('1 person · 500 ft radius');
  expect((await siteOf(manager)).radiusM).toBe(152);
});

test('the street map moves the pin, and our own plot takes over when its tiles fail', async () => {
  const {manager} = await world.createTeam();
  await openSites(manager, {device: {Map: StreetMap}});
  await press(/1 person/);
  await fill('Radius', '250');
  act(() => streetMap().onPick({lat: 41.9, lng: -87.6}));
  expect(streetMap().sites).toMatchObject([{lat: 41.9, radiusM: 250}]);

  act(() => streetMap().onFail());
  expect(screen.queryByTestId('streets')).not.toBeOnTheScreen();
  screen.getByText('200 m', {includeHiddenElements: true});
  await press('Save');
  await see('1 person · 250 m radius');
  expect(await siteOf(manager)).toMatchObject({lat: 41.9, lng: -87.6});
});

test('retiring says who is left without a site, and can be undone', async () => {
  const {manager} = await world.createTeam();
  await openSites(manager);
  await press(/1 person/);
  await press('Retire site');
  await see(/^1 person has no other site/);
  await press('Retire');

  await press('Retired');
  expect((await siteOf(manager)).retired).toBe(true);
  await press('Restore site');
  await see('Retire site');
  expect((await siteOf(manager)).retired).toBe(false);
});
