import {render, screen} from '@testing-library/react-native';
import {getLocales, uses24HourClock} from 'react-native-localize';
import DatePicker from '../../device/DatePicker';
import {locale} from '../../device/locale';

jest.mock('react-native-date-picker', () => 'Wheels');
jest.mock('react-native-localize', () => ({
  getLocales: jest.fn(),
  uses24HourClock: jest.fn(),
}));

function wheels(props) {
  render(<DatePicker locale="en" label="Start" {...props} />);
  return screen.getByLabelText('Start').props;
}

test.each([
  ['date', '2027-03-14', 86_400_000, '2027-03-15'],
  ['date', '2027-12-31', 86_400_000, '2028-01-01'],
  ['time', '01:30', 3_600_000, '02:30'],
  ['time', '23:59', 60_000, '00:00'],
])(
  'the %s wheels go from %s, by %i ms, to %s in any zone',
  (mode, value, stepMs, next) => {
    const onChange = jest.fn();
    const {date, onDateChange, timeZoneOffsetInMinutes} = wheels({
      mode,
      value,
      onChange,
    });
    expect(timeZoneOffsetInMinutes).toBe(0);
    expect(date.toISOString()).toContain(value);
    onDateChange(new Date(date.getTime() + stepMs));
    expect(onChange).toHaveBeenCalledWith(next);
  },
);

test('the wheels say when they spin and when they have stopped', () => {
  const onSpin = jest.fn();
  const {onStateChange} = wheels({mode: 'time', value: '09:00', onSpin});
  ['spinning', 'idle'].forEach(state => onStateChange(state));
  expect(onSpin.mock.calls).toEqual([[true], [false]]);
});

test.each([
  ['en', true, 'en-GB'],
  ['en', false, 'en-US'],
  ['es', true, 'es-ES'],
  ['es', false, 'es-US'],
])(
  'in %s, with a 24-hour phone %s, times use %s',
  (language, uses24, expected) => {
    uses24HourClock.mockReturnValue(uses24);
    expect(
      wheels({mode: 'time', value: '09:00', locale: language}).locale,
    ).toBe(expected);
  },
);

test.each([
  [['ca', 'es', 'en'], 'es'],
  [['fr', 'de'], 'fr'],
])("of the languages %j, the phone's is %s", (codes, expected) => {
  getLocales.mockReturnValue(
    codes.map(languageCode => ({languageCode, isRTL: false})),
  );
  expect(locale.language()).toBe(expected);
});
