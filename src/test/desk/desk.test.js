import {hold} from './tablet';
import {screen, userEvent} from '@testing-library/react-native';
import {fitColumns, sortRows} from '@components/table/columns';
import {eventually, setUpWorld} from '../support';

const world = setUpWorld();

test('columns that don’t fit go as a group, and a later one that does fit stays', () => {
  const columns = [
    {key: 'name', width: 200},
    {key: 'mon', width: 100, optional: 1},
    {key: 'tue', width: 100, optional: 1},
    {key: 'status', width: 50, optional: 2},
  ];
  const keysIn = (room, scale = 1) =>
    fitColumns(columns, room, scale).map(({key}) => key);
  expect(keysIn(450)).toEqual(['name', 'mon', 'tue', 'status']);
  expect(keysIn(449)).toEqual(['name', 'mon', 'tue']);
  expect(keysIn(399)).toEqual(['name', 'status']);
  expect(keysIn(450, 2)).toEqual(['name']);
  expect(keysIn(10)).toEqual(['name']);
});

test('text sorts as people read it, with blanks last either way', () => {
  const rows = ['Zoe', null, 'ID 10', 'Ángel', '', 'ID 9'];
  const sorted = down => sortRows(rows, {sortBy: row => row}, down, 'es');
  expect(sorted(false)).toEqual(['Ángel', 'ID 9', 'ID 10', 'Zoe', null, '']);
  expect(sorted(true)).toEqual(['Zoe', 'ID 10', 'ID 9', 'Ángel', null, '']);
});

test('the native app on a tablet has a table beside its form, and keeps the form when turned', async () => {
  const {manager} = await world.createTeam();
  await world.renderApp({as: manager});
  await userEvent.press(await screen.findByRole('button', {name: 'Team'}));
  await screen.findByLabelText('Search people');
  // Nothing is laid out in Jest, so the table is told its width.
  const nativeEvent = {layout: {x: 0, y: 0, width: 1000, height: 600}};
  screen.root
    .findAll(
      ({type, props}) => type === 'View' && props.onLayout && !props.children,
    )
    .forEach(({props}) => props.onLayout({nativeEvent}));

  await userEvent.press(await screen.findByText('Sam Rivera'));
  await userEvent.type(await screen.findByLabelText('Full name'), ' Jr');
  expect(screen.getByLabelText('Search people')).toBeOnTheScreen();

  hold('upright');
  await eventually(() =>
    expect(screen.queryByLabelText('Search people')).toBeNull(),
  );
  expect(screen.getByLabelText('Full name')).toHaveDisplayValue(
    'Sam Rivera Jr',
  );
});
