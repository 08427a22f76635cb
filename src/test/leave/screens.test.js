import {screen, userEvent} from '@testing-library/react-native';
import {setUpWorld} from '../support';
import {
  at,
  createTeam,
  fill,
  openTimesheets,
  pick,
  press,
  see,
  shift,
} from '../timesheets/support';

const world = setUpWorld();

const leaveOf = ({id}) => world.store.list('leave', {userId: id});

test('after going home ill, a sick day starts as the rest of the shift, and can’t be the whole of it', async () => {
  const {manager, employee, site} = await createTeam(world);
  await manager.api.post('/shifts', {
    userId: employee.id,
    siteId: site.id,
    start: at(9, '05:00'),
    end: at(9, '13:00'),
  });
  await world.addEntry(manager, employee, shift(9, '05:00', '08:00'));
  await openTimesheets(world, employee);
  await press('Ask for a sick day');
  expect(await screen.findByLabelText('Paid hours')).toHaveDisplayValue('5');

  await fill('Paid hours', '25');
  await press('Send request');
  await see('Enter hours from 0 to 24, such as 7.5.');
  await fill('Paid hours', '8');
  await press('Send request');
  await see(/worked on 9 Jun, so leave can cover only part/);
  await fill('Paid hours', '4,5');
  await press('Send request');

  await see(/4\sh 30\smin · Part of the day/);
  expect(await leaveOf(employee)).toMatchObject([
    {type: 'sick', portion: 'part', minutes: 270, status: 'pending'},
  ]);
});

test('a manager gives everyone a holiday, but for someone who is already on leave, and takes it back', async () => {
  const {manager, employee} = await createTeam(world);
  const add = name => world.addPerson(manager, {name, faceCheck: false});
  const [ana, ben] = [await add('Ana Duarte'), await add('Ben Okafor')];
  await ben.api.post('/leave', {type: 'unpaid', from: '2027-06-11'});
  await openTimesheets(world, manager);
  await press('Add leave');
  await press('Save as approved');
  await see('Choose at least one person.');

  await press('Choose everyone (3)');
  await pick('First day', '2027-06-11');
  await see('Left out: already on leave');
  await see('No shift, so no paid hours');
  await fill('Paid hours', '8');
  await press('Save as approved');

  await screen.findByLabelText(/^Holiday: 16\sh$/);
  const holiday = {type: 'holiday', minutes: 480, status: 'approved'};
  expect(await leaveOf(employee)).toMatchObject([holiday]);
  expect(await leaveOf(ana)).toMatchObject([holiday]);
  expect(await leaveOf(ben)).toMatchObject([{type: 'unpaid'}]);

  await press(/Ana Duarte/);
  await press(/Holiday/);
  await press('Cancel leave');
  await userEvent.press(await screen.findByText(/^For all 2 people/));
  await fill('Reason', 'Wrong date');
  await press('Cancel it');
  await see('Cancelled');
  expect(await leaveOf(employee)).toMatchObject([{status: 'rejected'}]);
});
