import {fireEvent, screen} from '@testing-library/react-native';
import {eventually, setUpWorld} from '../support';
import {press} from './support';

const world = setUpWorld();

test.each([
  ['a person', 'Team', /Sam Rivera/, '/me'],
  ['everyone', 'Settings', /Organisation settings/, '/org'],
])('a manager excuses %s from the head turn', async (_, tab, row, path) => {
  const {manager, employee} = await world.createTeam();
  await world.renderApp({as: manager});
  await press(tab, 'tab');
  await press(row);
  const headTurn = await screen.findByRole('switch', {name: 'Head turn'});
  fireEvent(headTurn, 'valueChange', false);
  await press('Save');
  await eventually(async () =>
    expect((await employee.api.get(path)).headTurn).toBe(false),
  );
});
