import {toInstant} from '@punchwell/rules/calendar';
import {refreshInBackground} from '@services/backgroundRefresh';
import {holdEmployers} from '@services/employers';
import {at} from '../support/time';
import {eventually, setUpWorld} from '../support/world';
import {withSteps} from './support';

const world = setUpWorld();

async function openApp({device}) {
  const {employers, release} = holdEmployers({device, apiUrl: world.url});
  await employers.ready;
  return {employers, close: release};
}

const refresh = ({device}) => refreshInBackground({device, apiUrl: world.url});

const entriesOf = ({id}) => world.store.list('entries', {userId: id});

/** A phone that is out of sight and back online, with a clock-in waiting for each of its employers. */
async function pocketPhone(employerCount = 1) {
  const phone = await world.startPhone({}, openApp);
  const teams = [];
  const shown = () =>
    withSteps({...phone, ...phone.employers.get().showing.runtime});
  while (teams.length < employerCount) {
    await phone.goOnline();
    teams.push(await world.createTeam());
    await phone.employers.signInAt(world.url);
    await shown().signIn(teams.at(-1).employee);
    phone.intercept(() => Promise.reject(new TypeError('No signal')));
    await phone.goOffline();
    await shown().clockIn();
    if (teams.length < employerCount) {
      phone.intercept(({path}, send) =>
        /entries|selfie/.test(path) ? Promise.reject(new TypeError()) : send(),
      );
    }
  }
  await phone.set({background: true});
  await phone.close();
  phone.close = async () => {};
  phone.intercept(null);
  await phone.goOnline();
  phone.requests.length = 0;
  for (const {employee} of teams) expect(await entriesOf(employee)).toEqual([]);
  return {phone, teams};
}

test('a closed app sends each employer’s punches and renews their reminders, and reads no position', async () => {
  const {phone, teams} = await pocketPhone(2);
  for (const [i, {manager, employee, site}] of teams.entries()) {
    await manager.api.post('/shifts', {
      userId: employee.id,
      siteId: site.id,
      start: at(11 + i, '09:00'),
      end: at(11 + i, '17:00'),
    });
  }
  const {location, reminders} = phone.device;
  const asked = [
    ...Object.keys(location).map(name => jest.spyOn(location, name)),
    jest.spyOn(reminders, 'request'),
  ];

  await refresh(phone);

  for (const {employee} of teams) {
    expect(await entriesOf(employee)).toMatchObject([{faceResult: 'pass'}]);
  }
  expect(reminders.scheduled().map(each => toInstant(each.at))).toEqual(
    expect.arrayContaining([at(11, '08:30'), at(12, '08:30')]),
  );
  asked.forEach(spy => expect(spy).not.toHaveBeenCalled());
  expect(phone.requests.join()).not.toMatch(/position/);
});

test('refreshes and the opening app never send one queue twice', async () => {
  const {phone, teams} = await pocketPhone();
  const first = refresh(phone);
  const [app] = await Promise.all([openApp(phone), refresh(phone), first]);
  expect(app.employers.runtimes()[0].services.session.token()).toBeTruthy();
  expect(phone.requests.filter(each => each === 'POST /entries')).toHaveLength(
    1,
  );
  expect(await entriesOf(teams[0].employee)).toHaveLength(1);

  // Nor does the next runtime start while the last is still closing.
  const {cache} = app.employers.runtimes()[0].services;
  let finishClosing;
  cache.stop = () => new Promise(resolve => (finishClosing = resolve));
  const reads = jest.spyOn(phone.device.keychain, 'read');
  const both = Promise.all([app.close(), refresh(phone)]);
  await eventually(() => expect(finishClosing).toBeDefined());
  expect(reads).not.toHaveBeenCalled();
  finishClosing();
  await both;
  expect(reads).toHaveBeenCalled();
});

test('while the keychain can’t be read, nothing is sent and nothing is lost', async () => {
  const {phone, teams} = await pocketPhone();
  const {keychain, reminders} = phone.device;
  const scheduled = reminders.scheduled();
  const locked = jest.spyOn(keychain, 'read').mockResolvedValue(null);
  await refresh(phone);
  expect(phone.requests).toEqual([]);
  expect(reminders.scheduled()).toEqual(scheduled);

  locked.mockRestore();
  await refresh(phone);
  expect(await entriesOf(teams[0].employee)).toHaveLength(1);
});
