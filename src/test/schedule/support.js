import {press} from '../kit/steps';

export {at} from '../support/time';
export {fill, goToDate, gone, pick, press, see} from '../timesheets/support';
export {createTeam} from './team';

export async function openSchedule(world, as, options) {
  const phone = await world.renderApp({as, ...options});
  await press('Schedule', 'tab');
  return phone;
}
