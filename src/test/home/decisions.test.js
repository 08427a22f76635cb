import {setUpWorld} from '../support';
import {at, gone, see, tap} from './support';

const world = setUpWorld();

test('each change that a manager makes to a punched shift is told, until it is opened', async () => {
  const {manager, employee} = await world.createTeam();
  const entry = await world.clockIn(employee);
  await world.advance({hours: 8});
  await world.clockOut(employee, entry);
  const phone = await world.renderApp({as: employee});
  const edit = changes =>
    manager.api.patch(`/entries/${entry.id}`, {
      reason: 'Left early',
      ...changes,
    });

  await edit({clockIn: at(9, '09:00'), clockOut: at(9, '16:00')});
  await see('Wed 9 Jun · now 7 h');
  await tap(/A shift was changed/);
  await see('“Left early”');
  await phone.restart();
  await see('Clocked out');
  await gone('A shift was changed');

  await edit({clockOut: at(9, '15:00')});
  await see('Wed 9 Jun · now 6 h');
  await edit({standing: 'void'});
  await see('A shift was voided');
});

test('a change is told even to a shift that is months old and was corrected before', async () => {
  const {manager, employee} = await world.createTeam();
  const entry = await world.addEntry(manager, employee, {
    clockIn: '2027-03-01T15:00:00Z',
    clockOut: '2027-03-01T23:00:00Z',
  });
  const {id} = await employee.api.post('/corrections', {
    entryId: entry.id,
    proposedIn: '2027-03-01T14:00:00Z',
    note: 'Came early',
  });
  await manager.api.patch(`/corrections/${id}`, {status: 'approved'});
  await manager.api.patch(`/entries/${entry.id}`, {
    clockOut: '2027-03-01T20:00:00Z',
    reason: 'Left early',
  });
  await world.renderApp({as: employee});

  await see('Mon 1 Mar · now 6 h');
});

test('an approved correction is told once, and a sick day’s answer leads to it', async () => {
  const {manager, employee} = await world.createTeam();
  const entry = await world.clockIn(employee);
  await world.advance({hours: 8});
  await world.clockOut(employee, entry);
  const correction = await employee.api.post('/corrections', {
    entryId: entry.id,
    proposedIn: at(9, '08:30'),
    note: 'Came early',
  });
  const sickDay = await employee.api.post('/sick-days', {date: '2027-06-11'});
  await manager.api.patch(`/corrections/${correction.id}`, {
    status: 'approved',
  });
  await manager.api.patch(`/sick-days/${sickDay.id}`, {status: 'rejected'});
  await world.renderApp({as: employee});

  await see('Your request was approved');
  await see('Correction · Wed 9 Jun');
  await gone('A shift was changed');
  await tap(/Sick day · Fri 11 Jun/);
  await see('Rejected');
});

test('a change to the running shift is told', async () => {
  const {manager, employee} = await world.createTeam();
  const {id} = await world.clockIn(employee);
  await world.renderApp({as: employee});
  await see('Since 9:00 AM');

  await manager.api.patch(`/entries/${id}`, {
    clockIn: at(9, '08:30'),
    reason: 'Opened up',
  });
  await see('Since 8:30 AM');
  await tap(/This shift was changed/);
  await see('“Opened up”');
});
