import {LIMITS} from '@punchwell/rules/limits';
import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {object} from 'yup';
import WeekStepper from '@components/controls/WeekStepper';
import ErrorBoundary from '@components/feedback/ErrorBoundary';
import FormScreen from '@components/forms/FormScreen';
import DateField from '@components/inputs/DateField';
import NumberField from '@components/inputs/NumberField';
import SelectField from '@components/inputs/SelectField';
import SwitchField from '@components/inputs/SwitchField';
import TimeField from '@components/inputs/TimeField';
import ReasonSheet from '@components/sheets/ReasonSheet';
import Text from '@components/text/Text';
import useFormats from '@hooks/useFormats';
import useNow from '@hooks/useNow';
import RuntimeProvider from '@providers/RuntimeProvider';
import {numberIn} from '@utils/schemas';
import {setUpWorld} from '../support/world';
import {fill, press, see} from './steps';

const world = setUpWorld();
const Stack = createNativeStackNavigator();
const METRICS = {
  frame: {x: 0, y: 0, width: 375, height: 812},
  insets: {top: 47, right: 0, bottom: 34, left: 0},
};

async function show(part, options) {
  const {device} = await world.startRuntime(options);
  render(
    <SafeAreaProvider initialMetrics={METRICS}>
      <RuntimeProvider device={device} apiUrl={world.url}>
        <NavigationContainer>
          <Stack.Navigator screenOptions={{headerShown: false}}>
            <Stack.Screen name="Part">{() => part}</Stack.Screen>
          </Stack.Navigator>
        </NavigationContainer>
      </RuntimeProvider>
    </SafeAreaProvider>,
  );
}

const SITES = ['Muñoz Street', ...'ABCDEFGH'].map((label, value) => ({
  label,
  value,
}));

const formWith = onSubmit => (
  <FormScreen
    title="Form"
    initialValues={{
      hours: 8,
      paid: false,
      sites: [1],
      date: '',
      breaks: [{start: '12:00'}],
    }}
    schema={object({hours: numberIn(LIMITS.overtimeDailyHours)})}
    onSubmit={values => onSubmit(values)}
    onSaved={(result, form) => form.resetForm()}>
    <NumberField name="hours" label="Hours" />
    <SwitchField name="paid" label="Paid" />
    <SelectField name="sites" label="Sites" multiple options={SITES} />
    <DateField name="date" label="Date" />
    <TimeField name="breaks.0.start" label="Start" />
  </FormScreen>
);

test('a form hands over the clean value of each kind of field', async () => {
  const onSubmit = jest.fn();
  await show(formWith(onSubmit));
  await fill('Hours', '7,5');
  fireEvent(screen.getByRole('switch'), 'valueChange', true);
  await press('Sites: A');
  await fill('Search', 'munoz');
  await press('Muñoz Street', 'checkbox');
  await press('Done');
  await press('Date: Choose');
  await press('Done');
  await press('Start: 12:00 PM');
  // Done, tapped while a wheel still spins, takes the time at which it stops.
  const wheels = screen.getByLabelText('Pick a time');
  fireEvent(wheels, 'spin', true);
  await press('Done');
  await fill('Pick a time', '13:15');
  fireEvent(wheels, 'spin', false);
  await press('Save');

  await see('12:00 PM');
  expect(onSubmit.mock.calls).toEqual([
    [
      {
        hours: 7.5,
        paid: true,
        sites: [1, 0],
        date: '2027-06-09',
        breaks: [{start: '13:15'}],
      },
    ],
  ]);
});

test('a double tap saves once', async () => {
  const onSubmit = jest.fn().mockRejectedValue({code: 'timeout'});
  await show(formWith(onSubmit));
  const save = await screen.findByRole('button', {name: 'Save'});
  fireEvent.press(save);
  fireEvent.press(save);
  await see(/^The server took too long/);
  expect(onSubmit).toHaveBeenCalledTimes(1);
});

test('a refusal marks its field until that is changed', async () => {
  const refusal = {
    code: 'outside',
    status: 422,
    message: 'Too early.',
    details: {field: 'breaks.0.start'},
  };
  await show(formWith(jest.fn().mockRejectedValue(refusal)));
  await press('Save');
  await see('Too early.');
  await see('Check the marked fields above.');

  await press(/^Start/);
  await press('Done');
  expect(screen.queryByText('Too early.')).toBeNull();
});

test('a reason is required, and outlasts a failed try', async () => {
  const onClose = jest.fn();
  const onConfirm = jest.fn().mockRejectedValueOnce({code: 'offline'});
  await show(
    <ReasonSheet
      visible
      title="Void entry"
      confirmLabel="Void"
      onConfirm={onConfirm}
      onClose={onClose}
    />,
  );
  await press('Void');
  await see('Give a reason.');

  await fill('Reason', ' Entered twice ');
  await press('Void');
  await see(/^No connection/);
  expect(onClose).not.toHaveBeenCalled();

  await press('Void');
  await waitFor(() => expect(onClose).toHaveBeenCalled());
  expect(onConfirm.mock.calls).toEqual([['Entered twice'], ['Entered twice']]);
});

test('the week stepper steps and jumps, but not past its last date', async () => {
  const onChange = jest.fn();
  await show(
    <WeekStepper from="2027-06-07" max="2027-06-09" onChange={onChange} />,
  );
  await press('Previous week');
  for (const date of ['2025-02-28', '2030-01-01']) {
    await press('7 – 13 Jun 2027. This week. Go to a date');
    await fill('Pick a date', date);
    await press('Done');
  }
  expect(onChange.mock.calls.flat()).toEqual([
    '2027-06-06',
    '2025-02-28',
    '2027-06-09',
  ]);
  expect(screen.getByRole('button', {name: 'Next week'})).toBeDisabled();
});

test.each([
  [0, '9:00 AM in America/Chicago'],
  [7, '4:00 PM in Europe/Madrid'],
])('%d days after a change of zone, it is %s', async (days, text) => {
  const {manager, employee} = await world.createTeam();
  await world.clockIn(employee);
  await manager.api.patch('/org', {timeZone: 'Europe/Madrid'});
  await world.advance({days});
  function Now() {
    const {time, timeZone} = useFormats();
    return <Text>{`${time(useNow())} in ${timeZone}`}</Text>;
  }
  await show(<Now />, {as: manager});
  await see(text);
});

test('after a crash the app can start again, with no provider around it', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  let broken = true;
  function Fragile() {
    if (broken) {
      throw new Error('broken');
    }
    return <Text>Running</Text>;
  }
  render(
    <ErrorBoundary>
      <Fragile />
    </ErrorBoundary>,
  );
  await see('Something went wrong');

  broken = false;
  await press('Try again');
  await see('Running');
});
