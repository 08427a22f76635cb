import {selectSession} from '@redux/selectors';
import {eventually, setUpWorld} from '../support/world';
import {noSignal, serverFault, startShiftPhone} from './support';

const world = setUpWorld();

async function queuedShift() {
  const started = await startShiftPhone(world);
  const {phone} = started;
  await phone.goOffline();
  await phone.clockIn();
  await world.advance({hours: 4});
  await phone.punches().clockOut();
  await eventually(() => expect(phone.waiting()[1].fix).toBeDefined());
  await world.advance({hours: 1});
  return started;
}

const sessionBecomes = (phone, session) =>
  eventually(() => expect(phone.select(selectSession)).toMatchObject(session));

test('the next person on the phone neither sees nor sends them, and their owner later does', async () => {
  const {phone, manager, employee, site, rows} = await queuedShift();
  const ana = await world.addPerson(manager, {name: 'Ana', siteIds: [site.id]});
  await phone.services.session.signOut();
  await phone.goOnline();
  await phone.signIn(ana);
  await phone.punches().sendNow();
  expect([phone.waiting(), phone.entries()]).toEqual([[], []]);
  expect(await world.store.count('punches', {orgId: manager.orgId})).toBe(0);

  await phone.signIn(await world.signIn(employee.email));
  await phone.emptied();
  expect(await rows('entries')).toMatchObject([
    {workedMin: 240, faceResult: 'pass'},
  ]);
});

test('a tap that meets an expired token is sent after the next sign-in, with its own time', async () => {
  const {phone, employee, rows} = await startShiftPhone(world);
  await phone.clockIn();
  await world.advance({hours: 4});
  await world.store.remove('sessions', {userId: employee.id});
  expect((await phone.punches().clockOut()).status).toBe('waiting');
  await sessionBecomes(phone, {userId: null, notice: 'signed_out'});

  await world.advance({hours: 2});
  await phone.signIn(await world.signIn(employee.email));
  await phone.emptied();
  expect(await rows('entries')).toMatchObject([{workedMin: 240}]);
});

test('a deactivated person’s phone delivers what came before, and shows what came after', async () => {
  const {phone, manager, employee, rows} = await queuedShift();
  await manager.api.patch(`/people/${employee.id}`, {active: false});
  await world.advance({hours: 1});
  await phone.clockIn();
  await phone.goOnline();
  await eventually(() =>
    expect(phone.waiting()).toMatchObject([
      {
        kind: 'clock_in',
        status: 'refused',
        error: {code: 'account_deactivated'},
      },
    ]),
  );
  expect(await rows('entries')).toMatchObject([
    {workedMin: 240, faceResult: 'pass'},
  ]);
  await sessionBecomes(phone, {
    userId: employee.id,
    ended: 'account_deactivated',
  });
});

test('told that the account is deleted, a phone lists its punches and then wipes them', async () => {
  const {phone, employee} = await queuedShift();
  await world.ctx.write(employee.orgId, w =>
    w.update('users', employee.id, {active: false, erasedAt: w.now}),
  );
  await phone.goOnline();
  await sessionBecomes(phone, {ended: 'account_deleted'});
  expect(await phone.punches().sendNow()).toEqual({left: 2});

  await phone.services.session.leave();
  expect(await phone.stored()).toEqual([]);
  expect(JSON.stringify(phone.disk)).not.toContain(employee.id);
});

test('before an account goes, a failed punch is sent with the rest', async () => {
  const {phone, rows} = await startShiftPhone(world);
  phone.fail('/entries', serverFault);
  await phone.clockIn();
  phone.fail('/entries', noSignal);
  expect(await phone.punches().sendEverything()).toEqual({left: 1});
  phone.intercept(null);
  expect(await phone.punches().sendEverything()).toEqual({left: 0});
  expect(await rows('punches')).toHaveLength(1);
});

test('an erasure takes the photos and positions out of the queue, and leaves the hours', async () => {
  const {phone, site, rows} = await queuedShift();
  const {lat} = phone.waiting()[0].fix;
  expect(JSON.stringify(phone.disk)).toContain(String(lat));
  await phone.punches().eraseSelfies();
  await phone.punches().erasePositions();
  expect(JSON.stringify(phone.disk)).not.toContain(String(lat));
  expect(await phone.device.photos.names()).toEqual([]);

  await phone.goOnline();
  await phone.emptied();
  expect(await rows('entries')).toMatchObject([
    {workedMin: 240, siteId: site.id, inLat: null, outLat: null},
  ]);
  expect(await rows('selfies')).toEqual([]);
});
