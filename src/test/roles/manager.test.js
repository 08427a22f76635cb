import {setUpWorld} from '../support';
import {deliverShift} from '../timesheets/support';
import {gone, offered, press, see, shift} from './support';

const world = setUpWorld();

test('a manager decides their own entry and request only while no other manager can', async () => {
  const {manager, employee, site} = await world.createTeam();
  await manager.api.patch(`/people/${manager.id}`, {
    siteIds: [site.id],
    faceCheck: false,
  });
  await deliverShift(
    world,
    {employee: manager, site},
    shift(7, '09:00', '17:00'),
  );
  await manager.api.post('/sick-days', {date: '2027-06-08'});
  await world.renderApp({as: manager});
  await press('Timesheets, 2 waiting', 'tab');
  await press(/Maya Okafor/);
  await press(/9:00\sAM – 5:00\sPM/);
  await see('Accept');

  await manager.api.patch(`/people/${employee.id}`, {role: 'manager'});
  await see(/wait for someone else’s review/);
  expect(offered('Accept', 'Edit')).toEqual(['Edit']);
  await press('Back');
  await press(/Sick day$/);
  await see(/^Withdraw/);
  await gone('Approve');
});
