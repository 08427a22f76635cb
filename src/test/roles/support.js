import {screen} from '@testing-library/react-native';

export {fill, gone, press, see, shift} from '../timesheets/support';

export const tabNames = () =>
  screen
    .getAllByRole('tab')
    .map(tab => tab.props.accessibilityLargeContentTitle);

/** Those of `names` that are buttons on the screen. */
export const offered = (...names) =>
  names.filter(name => screen.queryAllByRole('button', {name}).length > 0);

/** Sam and the supervisor at Riverside, an `outsider` at Hilltop, a bookkeeper and a manager. */
export async function createStaff(world) {
  const team = await world.createTeam({employee: {faceCheck: false}});
  const {manager, site} = team;
  const otherSite = await world.addSite(manager, {name: 'Hilltop', lat: 42});
  const add = (name, role, siteIds) =>
    world.addPerson(manager, {name, role, siteIds, faceCheck: false});
  return {
    ...team,
    otherSite,
    supervisor: await add('Elena Marsh', 'supervisor', [site.id]),
    bookkeeper: await add('Ruth Adler', 'bookkeeper', []),
    outsider: await add('Omar Haddad', 'employee', [otherSite.id]),
  };
}
