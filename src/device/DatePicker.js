import {StyleSheet} from 'react-native';
import WheelPicker from 'react-native-date-picker';
import {locale as phone} from './locale';

// The wheels run in UTC, where every wall-clock time exists exactly once, so the
// phone's own zone and its clock changes never shift a value.
const MODES = {
  date: {
    toDate: value => new Date(`${value}T12:00:00Z`),
    toValue: date => date.toISOString().slice(0, 10),
  },
  time: {
    toDate: value => new Date(`2000-01-15T${value}:00Z`),
    toValue: date => date.toISOString().slice(11, 16),
  },
};

// iOS takes 12 or 24 hours from the locale it is given, not from the phone's setting.
const REGION_WITH_24_HOURS = {en: 'GB', es: 'ES'};
function timeLocale(locale) {
  const [language] = locale.split('-');
  const region = phone.uses24Hour() ? REGION_WITH_24_HOURS[language] : 'US';
  return region ? `${language}-${region}` : locale;
}

/** Inline wheels for a `YYYY-MM-DD` date or an `HH:mm` time, with no zone. Only Android's call `onSpin`. */
export default function DatePicker({
  mode,
  value,
  onChange,
  onSpin,
  locale,
  dark,
  label,
}) {
  const {toDate, toValue} = MODES[mode];
  return (
    <WheelPicker
      mode={mode}
      date={toDate(value)}
      onDateChange={date => onChange(toValue(date))}
      onStateChange={state => onSpin(state === 'spinning')}
      timeZoneOffsetInMinutes={0}
      locale={mode === 'time' ? timeLocale(locale) : locale}
      is24hourSource="device"
      theme={dark ? 'dark' : 'light'}
      accessibilityLabel={label}
      style={styles.wheels}
    />
  );
}

const styles = StyleSheet.create({wheels: {alignSelf: 'center'}});
