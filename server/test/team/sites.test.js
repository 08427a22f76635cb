import assert from 'node:assert/strict';
import {test} from 'node:test';
import {ok, refused, useTestServer} from '../support/index.js';

const server = useTestServer();

const SITE = {name: 'Depot', lat: -33.8688197, lng: 151.2092955, radiusM: 50};

test('a site is stored exactly, and a change reaches every phone in the organisation', async () => {
  const {manager, employee, site: first} = await server.createTeam();
  const site = await ok(manager.post('/sites', SITE));
  assert.deepEqual(site, {...site, ...SITE, retired: false});

  const live = await employee.connect();
  const wider = await ok(manager.patch(`/sites/${site.id}`, {radiusM: 2000}));
  assert.deepEqual(wider, {
    ...site,
    radiusM: 2000,
    revision: site.revision + 1,
  });
  await live.waitFor('records:changed');
  assert.deepEqual(await ok(employee.get('/sites')), {sites: [wider, first]});
});

test('bad input names its field and its cause', async () => {
  const {manager} = await server.createTeam();
  const cases = [
    [{radiusM: 49}, '“radiusM” must be 50 or more.'],
    [{radiusM: 2001}, '“radiusM” must be 2000 or less.'],
    [{radiusM: 75.5}, '“radiusM” must be a whole number.'],
    [{lat: null}, '“lat” is required.'],
    [{lat: undefined}, '“lat” is required.'],
    [{lat: '40,5'}, '“lat” must be a number, such as 12.5.'],
    [{lng: -180.1}, '“lng” must be -180 or more.'],
    [{name: ' \n '}, '“name” is required.'],
    [{name: 'a\0b'}, '“name” must be text, without control characters.'],
    [{name: 'x'.repeat(101)}, '“name” can have 100 characters at most.'],
  ];
  for (const [fields, message] of cases) {
    const {status, body} = await manager.post('/sites', {...SITE, ...fields});
    assert.deepEqual(
      [status, body.message, body.details.field],
      [422, message, Object.keys(fields)[0]],
    );
  }
  await refused(manager.patch('/sites/not-an-id', SITE), 'not_found');
});

test('a site is given to people and taken from them, which leaves their other sites and everyone else alone', async () => {
  const {manager, employee, site: first, addPerson} = await server.createTeam();
  const [other, stranger] = [
    await addPerson(),
    (await server.createTeam()).employee,
  ];
  const sitesOf = async ({id}) =>
    (await server.store.get('users', {id})).siteIds;
  const add = giveTo =>
    manager.post('/sites', {...SITE, clientId: 'a', giveTo});

  await refused(add([stranger.id]), 'not_found');
  // The first answer was lost, and the choice was changed before the second try.
  await ok(add([manager.id]));
  const {id} = await ok(add([employee.id, other.id]));
  assert.deepEqual(await sitesOf(manager), []);
  await ok(manager.patch(`/sites/${id}`, {takeFrom: [other.id]}));
  assert.deepEqual(await sitesOf(employee), [first.id, id]);
  assert.deepEqual(await sitesOf(other), [first.id]);

  const noted = await server.store.list(
    'accessChanges',
    {userId: other.id},
    {orderBy: ['revision']},
  );
  assert.deepEqual(
    noted.map(({details, isFiled}) => [details.siteIds, isFiled]),
    [
      [[first.id, id], true],
      [[first.id], true],
    ],
  );
  await ok(manager.patch(`/sites/${id}`, {retired: true}));
  await refused(
    manager.patch(`/sites/${id}`, {giveTo: [other.id]}),
    'site_retired',
  );
});

test('a change to a person or a site that has since moved on is refused, but a retry isn’t', async () => {
  const {manager, employee, site, addSite} = await server.createTeam();
  const {id} = await addSite({name: 'Depot'});
  const person = `/people/${employee.id}`;
  const was = {siteIds: [site.id]};
  await ok(manager.patch(person, {siteIds: [], was}));
  await ok(manager.patch(person, {siteIds: [], was}));
  await refused(
    manager.patch(person, {siteIds: [site.id, id], was}),
    'changed_meanwhile',
  );

  const widen = radiusM =>
    manager.patch(`/sites/${id}`, {radiusM, was: {radiusM: 100}});
  await ok(widen(200));
  await refused(widen(300), 'changed_meanwhile');
});
