import {HOUR_MS, addMs, msBetween} from '@punchwell/rules/calendar';
import {act, screen, waitFor} from '@testing-library/react-native';
import {setUpWorld, useFakeTimers} from '../support';
import {StreetMap, fill, gone, press, see, streetMap} from './support';

const world = setUpWorld();

const inHours = hours => addMs(world.now(), hours * HOUR_MS);
const rowOf = name => screen.findByRole('button', {name: new RegExp(name)});

async function createCrew() {
  const team = await world.createTeam();
  const {manager, site} = team;
  const hire = (name, {id} = site) =>
    world.addPerson(manager, {name, siteIds: [id], faceCheck: false});
  const schedule = (person, from, to) =>
    world.ctx.write(manager.orgId, w =>
      w.insert('shifts', {
        userId: person.id,
        siteId: site.id,
        start: inHours(from),
        end: inHours(to),
        note: '',
      }),
    );
  const work = (person, hoursAgo, fields) =>
    world.addEntry(manager, person, {clockIn: inHours(-hoursAgo), ...fields});
  return {...team, hire, schedule, work};
}

test('the list follows a shift as it happens', async () => {
  const {manager, employee} = await createCrew();
  await world.renderApp({as: manager});
  await see('Nobody is working right now');

  const entry = await world.clockIn(employee);
  expect(await rowOf('Sam Rivera')).toHaveTextContent(/Clocked in.*Riverside/);
  await employee.api.post(`/entries/${entry.id}/break`, {
    clientId: 'lunch',
    action: 'start',
  });
  await see('On break · 0 min');
  await screen.findByRole('checkbox', {name: 'On break: 1'});
  await world.clockOut(employee, entry);
  await see('Nobody is working right now');
});

test('a forgotten entry comes first, marked, and waits for review', async () => {
  const {manager, employee, hire, work} = await createCrew();
  await work(employee, 2.5);
  await work(await hire('Ana Duarte'), 17);
  await world.renderApp({as: manager});

  const [first, second] = await screen.findAllByRole('button', {
    name: /Clocked in/,
  });
  expect(first).toHaveTextContent(/Ana Duarte17 h.*8 Jun.*Over 16 hours/);
  expect(second).toHaveTextContent(/Sam Rivera2 h 30 min/);
  expect(second).not.toHaveTextContent(/Over 16/);
  await see('1 flagged entry');
});

test('"Not in yet" holds only those whose shift has begun without them', async () => {
  const {manager, employee, hire, schedule, work} = await createCrew();
  const due = async (name, from = -1) => {
    const person = await hire(name);
    await schedule(person, from, 7);
    return person;
  };
  const callInSick = ({api}) => api.post('/sick-days', {date: '2027-06-09'});
  await schedule(employee, -1, 7);
  await work(employee, 1);
  await due('Lena Late');
  await due('Eve Evening', 3);
  await work(await due('Gus Gone'), 1, {clockOut: inHours(-0.5)});
  await callInSick(await due('Pia Poorly'));
  const {id} = await callInSick(await due('Abe Abed'));
  await manager.api.patch(`/sick-days/${id}`, {status: 'approved'});
  await world.renderApp({as: manager});

  await press('Not in yet: 2', 'checkbox');
  await gone('Sam Rivera');
  const [lena, pia] = screen.getAllByRole('button', {name: /Due at/});
  expect(lena).toHaveTextContent(/Lena Late/);
  expect(pia).toHaveTextContent(/Pia Poorly.*Asked for a sick day/);
  await press('Show everyone');
  await see('Sam Rivera');
});

test('a long list folds, and can be searched or narrowed to a site', async () => {
  const {manager, hire, work} = await createCrew();
  const depot = await world.addSite(manager, {name: 'Depot', lat: 42});
  await work(await hire('Íñigo Early', depot), 9);
  for (let i = 1; i <= 8; i++) await work(await hire(`Cook ${i}`), i);
  await world.renderApp({as: manager});

  await see('Show all 9');
  await gone('Íñigo Early');
  await fill('Find someone', 'inigo');
  await see('Íñigo Early');
  await fill('Find someone', '');
  await press('Show all 9');
  await see('Íñigo Early');

  await press('Depot');
  await screen.findByRole('checkbox', {name: 'Clocked in: 1'});
  await gone('Cook 1');
  await press('All sites');
  await see('Cook 1');
});

test('elapsed time moves on without the screen being drawn again', async () => {
  useFakeTimers();
  const {manager, employee, work} = await createCrew();
  await work(employee, 0, {clockIn: '2027-06-09T13:00:40Z'});
  await world.renderApp({as: manager});
  await see('59 min');
  const drawn = text => screen.getByText(text).props;
  const [heading, name] = ['Right now', 'Sam Rivera'].map(drawn);

  const gapMs = msBetween(world.now(), '2027-06-09T14:00:46Z');
  await act(() => jest.advanceTimersByTimeAsync(gapMs));
  await see('1 h');
  expect(drawn('Right now')).toBe(heading);
  expect(drawn('Sam Rivera')).toBe(name);
});

test('the street map gets sites and people, and gives way to the list without tiles or a connection', async () => {
  const {manager, employee, site} = await createCrew();
  const away = {lat: site.lat + 800 / 111195, lng: site.lng, accuracyM: 10};
  await world.clockIn(employee);
  await employee.api.put('/live-position', away);
  const phone = await world.renderApp({as: manager, device: {Map: StreetMap}});

  await see('800 m from site');
  expect(streetMap()).toMatchObject({
    sites: [{name: 'Riverside', radiusM: 100}],
    people: [{name: 'Sam Rivera', ...away}],
  });

  await employee.api.put('/live-position', {...away, mocked: true});
  await see('Simulated position');
  expect(streetMap().marks).toMatchObject([
    {title: 'Sam Rivera', detail: 'Simulated position', lat: away.lat},
  ]);

  act(() => streetMap().onFail());
  await see(/The map didn’t load/);
  await see('Sam Rivera');
  await press('Try again');
  await see('1 person is sharing their location.');

  await phone.goOffline();
  await gone(/sharing their location|from site/);
  await see('Sam Rivera');
  await employee.api.delete('/live-position');
  await phone.goOnline();
  await waitFor(() => expect(streetMap().people).toEqual([]));
});
