import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {setUpWorld} from '../support';
import {fill, gone, press, see} from './support';

const world = setUpWorld();

const stored = where => world.store.get('users', where);
const flip = async (name, on) =>
  fireEvent(await screen.findByRole('switch', {name}), 'valueChange', on);

async function openPeople({manager}) {
  const phone = await world.renderApp({as: manager});
  await press('Team', 'tab');
  return phone;
}

test('"Save and add another" keeps the site and switches, and a taken address loses nothing', async () => {
  const team = await world.createTeam();
  await openPeople(team);
  await press('Add a person');
  await fill('Full name', '  Ana Duarte ');
  await fill('Email', ' Ana@Example.com');
  await flip('Face check', false);
  await press('Role: Employee');
  await press(/^Manager/, 'radio');
  await press('Save and add another');
  await see('Ana Duarte can now sign in as ana@example.com');
  await waitFor(() =>
    expect(screen.getByLabelText('Full name')).toHaveDisplayValue(''),
  );

  await fill('Full name', 'Bo Chen');
  await fill('Email', 'ANA@example.com');
  await press('Save');
  expect(await screen.findByText(/already/)).toHaveProp('role', 'alert');
  await fill('Email', 'bo@example.com');
  await press('Save');
  await see('All · 4');

  const alike = {siteIds: [team.site.id], hourly: true, faceCheck: false};
  expect(await stored({email: 'ana@example.com'})).toMatchObject({
    ...alike,
    name: 'Ana Duarte',
    role: 'manager',
  });
  expect(await stored({name: 'Bo Chen'})).toMatchObject({
    ...alike,
    role: 'employee',
  });
});

test('people are found by name or site, and by what they lack', async () => {
  const team = await world.createTeam();
  await world.addPerson(team.manager, {name: 'Tomás Ibáñez', enrolled: false});
  await openPeople(team);

  await fill('Search people', ' IBANEZ ');
  await gone('Sam Rivera');
  await see('Face not enrolled');
  await see('No site');
  await fill('Search people', 'riverside');
  await see('Sam Rivera');
  await fill('Search people', 'zzz');
  await see('No matches');

  await press('Clear search');
  await press('Not enrolled · 1', 'radio');
  await see('Tomás Ibáñez');
  await gone('Sam Rivera');
});

test('an edit warns about a new address, and leaves another manager’s change alone', async () => {
  const team = await world.createTeam();
  const {id} = team.employee;
  await openPeople(team);
  await press(/Sam Rivera/);
  await fill('Email', 'sam.new@example.com');
  await see(/signs them out and erases their face data/);
  await team.manager.api.patch(`/people/${id}`, {name: 'Sam Rivera-Lee'});
  await press('Save');

  await see('Changes saved');
  expect(await stored({id})).toMatchObject({
    name: 'Sam Rivera-Lee',
    email: 'sam.new@example.com',
  });
});

test('deactivating says what follows, and can be undone', async () => {
  const team = await world.createTeam();
  const entry = await world.clockIn(team.employee);
  await openPeople(team);
  await press(/Sam Rivera/);
  await press('Deactivate account');
  await see(/That entry ends now/);
  await press('Deactivate');

  await press('Deactivated · 1', 'radio');
  expect((await world.store.get('entries', {id: entry.id})).state).toBe(
    'closed',
  );
  await press(/Sam Rivera/);
  await press('Reactivate');
  await see('Deactivate account');
  expect((await stored({id: team.employee.id})).active).toBe(true);
});

test('the last manager can’t step down, and is told why', async () => {
  await openPeople(await world.createTeam());
  await press(/Maya Okafor/);
  await press('Role: Manager');
  await press(/^Employee/, 'radio');
  await gone('Deactivate account');
  await press('Save');
  await see(/You will lose the manager screens/);
  await press('Change role');
  await see(/needs an active manager/);
});

test('a change of hourly starts next week, and can be backdated after a preview', async () => {
  const team = await world.createTeam({employee: {hourly: false}});
  const {id} = await world.addEntry(team.manager, team.employee, {
    clockIn: '2027-06-07T13:00:00Z',
    clockOut: '2027-06-07T23:00:00Z',
  });
  const overtime = async () =>
    (await world.store.get('entries', {id})).overtimeMin;
  await openPeople(team);
  await press(/Sam Rivera/);
  await flip('Paid by the hour', true);
  await press('Save');

  await press(/Sam Rivera/);
  await see('From 14 Jun 2027');
  await see('Paid by the hour: Off → On');
  await press('Apply to earlier weeks');
  await fill('Reason', 'Set up as salaried by mistake');
  await press('Save');
  await see('Recalculate from 7 Jun 2027?');
  await see('Hours change for 1 person');
  expect(await overtime()).toBe(0);
  await press('Recalculate');
  await gone('Edit person');
  expect(await overtime()).toBe(120);
});

test('a new person is offered overtime rules of their own only where rules could differ', async () => {
  const team = await world.createTeam();
  await openPeople(team);
  await press('Add a person');
  await see('Paid by the hour');
  expect(screen.queryByText('Overtime rules')).toBeNull();

  await world.addSite(team.manager, {name: 'Reno', lat: 39.5, lng: -119.8});
  await see('Overtime rules');
});

test('someone with no email can be added, but only as an employee', async () => {
  const team = await world.createTeam();
  await openPeople(team);
  await press('Add a person');
  await fill('Full name', 'Noor Haddad');
  await press('Role: Employee');
  await press(/^Supervisor/, 'radio');
  await press('Save');
  await see(/^Only an employee can be without an email/);
  await press('Role: Supervisor');
  await press(/^Employee/, 'radio');
  await press('Save');
  await see('Noor Haddad was added, with no email');

  const where = {orgId: team.manager.orgId, name: 'Noor Haddad'};
  expect((await stored(where)).email).toBeNull();
  await press(/Noor Haddad/);
  await fill('Email', 'noor@example.com');
  await press('Save');
  await see('Changes saved');
  expect((await stored(where)).email).toBe('noor@example.com');
});

test('when two managers edit one person’s sites, the second is told and a removed site stays removed', async () => {
  const team = await world.createTeam();
  const {id} = team.employee;
  const depot = await world.addSite(team.manager, {name: 'Depot'});
  const phone = await openPeople(team);
  await press(/Sam Rivera/);
  await press(/^Work sites/);
  await press('Depot', 'checkbox');
  await press('Done');
  // The other manager's save arrives just before this one.
  phone.intercept(async ({method}, send) => {
    if (method === 'PATCH') {
      phone.intercept(null);
      await team.manager.api.patch(`/people/${id}`, {siteIds: []});
    }
    return send();
  });
  await press('Save');
  await see(/The form now has their changes and yours/);
  expect((await stored({id})).siteIds).toEqual([]);

  await press('Save');
  await see('Changes saved');
  expect((await stored({id})).siteIds).toEqual([depot.id]);
});

test('a site that is added from a person’s form is chosen there, and can take everyone', async () => {
  const team = await world.createTeam();
  await openPeople(team);
  await press('Add a person');
  await fill('Full name', 'Bo Chen');
  await press('Add a site');
  await fill('Site name', 'Depot');
  await fill('Coordinates or map link', '41.9, -87.6');
  await press('Choose everyone (1)');
  await press('Save');
  await screen.findByRole('button', {name: /^Work sites: Depot, Riverside/});
  await press('Save');
  await see('All · 3');

  const {orgId} = team.manager;
  const depot = await world.store.get('sites', {orgId, name: 'Depot'});
  for (const name of ['Bo Chen', 'Sam Rivera']) {
    const {siteIds} = await stored({orgId, name});
    expect(siteIds).toEqual([team.site.id, depot.id]);
  }
});
