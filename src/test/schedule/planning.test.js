import {screen} from '@testing-library/react-native';
import {setUpWorld} from '../support';
import {at, createTeam, gone, openSchedule, press, see} from './support';

const world = setUpWorld();

const on = (day, from = '09:00', to = '17:00') => ({
  start: at(day, from),
  end: at(day, to),
});
const seeLabel = label => screen.findByLabelText(label);

const giveLeave = ({manager, employee}, type, day) =>
  manager.api.post('/leave', {
    type,
    from: `2027-06-${day}`,
    minutes: 480,
    userIds: [employee.id],
  });

async function createTwoSites() {
  const team = await createTeam(world);
  const depot = await world.addSite(team.manager, {name: 'Depot'});
  const ana = await world.addPerson(team.manager, {
    name: 'Ana Silva',
    siteIds: [depot.id, team.site.id],
    enrolled: false,
  });
  return {...team, depot, ana};
}

test('a copy says what it skipped, can be discarded, and is nobody’s shift meanwhile', async () => {
  const team = await createTeam(world);
  const {manager, schedule, stored} = team;
  await schedule(on(10));
  await schedule(on(11));
  await schedule({...on(11), userId: manager.id});
  await giveLeave(team, 'vacation', 18);
  const phone = await openSchedule(world, manager);

  await press('Copy a week');
  await press('Copy 3 shifts');
  await see('2 shifts copied as drafts');
  await see('On leave');
  await see(/^Fri 18 Jun/);
  await press('Done');
  await seeLabel('Sam Rivera, Thursday 17 June, 9a – 5p, Riverside, Draft');
  await seeLabel('Add a shift for Sam Rivera, Friday 18 June, Leave, Vacation');
  expect(phone.device.reminders.scheduled()).toHaveLength(1);

  await press('Discard drafts');
  await press('Discard');
  await see('No shifts in this week');
  expect(await stored()).toHaveLength(3);
});

test('the site filter narrows the grid, the headcounts and Publish alike', async () => {
  const {manager, ana, depot, schedule, stored} = await createTwoSites();
  await schedule({...on(10), draft: true});
  await schedule({...on(10), draft: true, userId: ana.id, siteId: depot.id});
  await schedule({...on(11), draft: true, userId: ana.id});
  await world.renderApp({as: manager});
  await see(/^Shifts from Thursday 10 June are still drafts/);
  await press('Check and publish');
  await seeLabel('Thursday 10 June: 2 people');
  await see('Publish 3 shifts');
  // Sam's one site is named once. Ana's two are named too, and told apart in her cells.
  await see('Depot, Riverside');
  expect(screen.getAllByText('Riverside')).toHaveLength(2);

  await press('All sites');
  await press('Depot', 'radio');
  await seeLabel('Thursday 10 June: 1 person');
  expect(screen.queryByText('Sam Rivera')).toBeNull();
  await press('Publish 1 shift');
  await press('Publish');
  await see('1 shift published');
  expect((await stored()).filter(({draft}) => !draft)).toMatchObject([
    {siteId: depot.id},
  ]);
});

test('drafts that another manager has settled are never said to be published or discarded', async () => {
  const {manager, schedule, stored} = await createTeam(world);
  const week = {from: '2027-06-07', to: '2027-06-13'};
  const kim = await manager.api.post('/people', {name: 'Kim Doe'});
  await schedule({...on(10), draft: true, userId: kim.id});
  await openSchedule(world, manager);
  await press('Publish 1 shift');
  await see('No email address, so tell them yourself: Kim Doe.');
  await manager.api.post('/shifts/discard', week);
  await gone(/^Publish/);

  const {id} = await schedule({...on(10), draft: true});
  await press('Discard drafts');
  // The phone hasn't heard of it yet.
  await world.store.update('shifts', {id}, {draft: false});
  await press('Discard');
  await see(/^No drafts were left/);
  expect(await stored()).toHaveLength(1);
});

test('overtime counts the hours worked so far, and a sick day takes a shift out of it', async () => {
  const team = await createTeam(world);
  const {manager, employee, schedule} = team;
  for (const day of [7, 8]) {
    await world.addEntry(manager, employee, {
      clockIn: at(day, '09:00'),
      clockOut: at(day, '17:00'),
    });
  }
  for (const day of [10, 11, 12]) await schedule(on(day));
  await schedule(on(13, '09:00', '12:00'));
  await openSchedule(world, manager);
  await see('3 h overtime');

  await giveLeave(team, 'sick', 10);
  await seeLabel(
    'Sam Rivera, Thursday 10 June, 9a – 5p, Cover, Riverside, Needs cover',
  );
  await seeLabel('Thursday 10 June: 0 people');
  await gone('3 h overtime');
  await press('1 shift needs fixing');
  await see(/^These need cover/);
});

test('retiring a site counts its shifts, marks them, and moves them in one go', async () => {
  const {manager, ana, depot, site, schedule, stored} = await createTwoSites();
  for (const day of [8, 10, 17])
    await schedule({...on(day), userId: ana.id, siteId: depot.id});
  await world.renderApp({as: manager});
  await press('Team', 'tab');
  await press('Sites', 'radio');
  await press(/1 person/);
  await press('Retire site');
  await see(/^2 shifts are still planned here/);
  await press('Retire');

  await press('Schedule', 'tab');
  await seeLabel(
    'Ana Silva, Thursday 10 June, 9a – 5p, Site?, Depot, Site retired',
  );
  await press('2 shifts need fixing');
  await press('Move all');
  await press('Move');
  await see('Nothing to fix');
  expect((await stored()).map(({siteId}) => siteId)).toEqual([
    depot.id,
    site.id,
    site.id,
  ]);
});

test('taking a site from a person counts their shifts there, and marks them', async () => {
  const {manager, ana, depot, schedule} = await createTwoSites();
  await schedule({userId: ana.id, siteId: depot.id});
  await world.renderApp({as: manager});
  await press('Team', 'tab');
  await press(/^Ana Silva/);
  await press(/^Work sites/);
  await press('Depot', 'checkbox');
  await press('Done');
  await see(/^1 planned shift would be at a site/);
  await press('Save');
  await press('Schedule', 'tab');
  await seeLabel(
    'Ana Silva, Thursday 10 June, 9a – 5p, Site?, Depot, Not their site',
  );
});
