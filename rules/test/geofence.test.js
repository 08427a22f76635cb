import assert from 'node:assert/strict';
import {test} from 'node:test';
import {checkSites, distanceM, isOnSite} from '../geofence.js';

const SITE = {name: 'Depot', lat: 40, lng: -75, radiusM: 100};
const north = metres => 40 + metres / 111195;
const fix = (lat, accuracyM) => ({lat, lng: -75, accuracyM});

test('accuracy widens the radius by at most 100 m, and past 200 m decides nothing', () => {
  const fixes = [
    fix(40.0017, 90),
    fix(40.0017, 50),
    fix(40.0019, 150),
    fix(40, 201),
    fix(40, 200),
  ];
  assert.deepEqual(
    fixes.map(each => checkSites(each, [SITE]).refusal?.code ?? 'pass'),
    ['pass', 'outside_site', 'outside_site', 'weak_fix', 'pass'],
  );
});

test('of the sites that pass the nearest is used, though a nearer one fails', () => {
  const small = {...SITE, lat: north(120), radiusM: 50};
  const large = {...SITE, lat: north(300), radiusM: 500};
  const larger = {...SITE, lat: north(400), radiusM: 2000};
  assert.deepEqual(checkSites(fix(40, 10), [small, larger, large]), {
    passed: true,
    site: large,
    distanceM: 300,
    refusal: null,
  });
});

test('a refusal says how far, and from which site', () => {
  const details = metres =>
    checkSites(fix(north(metres), 10), [SITE]).refusal.details;
  assert.deepEqual(details(800), {
    site: 'Depot',
    radiusM: 100,
    distanceM: 800,
    radius: '100 m',
    distance: '800 m',
  });
  assert.equal(details(42300).distance, '42 km');
  assert.equal(checkSites(fix(40, 10), []).refusal.code, 'no_site');
});

test('distance is right across the date line and to the far side of the earth', () => {
  assert.equal(
    Math.round(distanceM({lat: 0, lng: 179.9995}, {lat: 0, lng: -179.9995})),
    111,
  );
  assert.equal(Math.round(distanceM(SITE, {lat: -40, lng: 105}) / 1000), 20015);
});

test('a weak fix puts a clock-out off site only when it can’t be on it', () => {
  assert.equal(isOnSite(fix(north(1000), 3000), [SITE]), null);
  assert.equal(isOnSite(fix(north(9000), 3000), [SITE]), false);
  assert.equal(isOnSite(fix(north(50), 10), [SITE]), true);
});
