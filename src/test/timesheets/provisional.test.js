import {setUpWorld} from '../support';
import {at, createTeam, openReview, press, see, seeLabel} from './support';

const world = setUpWorld();

/** Yesterday, Sam tried twice, asked for 09:00 and left at 13:00. */
async function reviewProvisionalShift() {
  const {manager, employee, site} = await createTeam(world);
  const tried = (time, refusal, distanceM) => ({
    at: at(8, time),
    refusal,
    siteId: site.id,
    distanceM,
  });
  await employee.api.post('/corrections', {
    clientId: 'ask',
    queued: true,
    siteId: site.id,
    proposedIn: at(8, '09:00'),
    tries: [
      tried('08:05', 'outside_site', 12000),
      tried('09:00', 'face_no_match', 30),
    ],
  });
  const {id} = await employee.api.post('/entries/ask/clock-out', {
    clientId: 'out',
    queued: true,
    at: at(8, '13:00'),
    lat: site.lat,
    lng: site.lng,
  });
  await openReview(world, manager);
  return () => world.store.get('entries', {id});
}

test('the manager sees each try with its own time and reason, and what approving pays', async () => {
  const entry = await reviewProvisionalShift();
  for (const text of [
    '8:05 AM',
    '12 km from Riverside',
    'Face didn’t match · at Riverside',
  ]) {
    await see(text);
  }
  await seeLabel(/^Worked: recorded none, proposed 4\sh$/i);

  await press('Approve');
  await see('Request approved');
  expect(await entry()).toMatchObject({standing: 'counted', workedMin: 240});
});

test('rejecting says that the shift won’t count', async () => {
  const entry = await reviewProvisionalShift();
  await press('Reject');
  await see(/This shift won’t count/);
  await press('Reject request');
  await see('Nothing to review');
  expect((await entry()).standing).toBe('void');
});
