import {MINUTE_MS, SECOND_MS} from '@punchwell/rules/calendar';
import {StyleSheet, View} from 'react-native';
import useFormats from '@hooks/useFormats';
import useNow from '@hooks/useNow';
import Text from './Text';

/** A large running `msAt(now)`. Each digit has a cell, as Poppins' own widths would make it jitter. */
export default function Timer({msAt, countdown, size = 44}) {
  const f = useFormats();
  const ms = Math.max(0, msAt(useNow(SECOND_MS)));
  const text = countdown ? f.timer(ms).replace(/^0:0?/, '') : f.timer(ms);
  const minutes = (countdown ? Math.ceil : Math.floor)(ms / MINUTE_MS);
  const type = {fontSize: size, lineHeight: Math.round(size * 1.25)};

  return (
    <View
      accessible
      role="timer"
      aria-label={f.duration(minutes)}
      style={styles.row}>
      {Array.from(text, (sign, place) => (
        <Text
          key={place}
          variant="display"
          center
          allowFontScaling={false}
          style={[type, {minWidth: size * (sign === ':' ? 0.32 : 0.67)}]}>
          {sign}
        </Text>
      ))}
      {countdown ? (
        <Text variant="strong" color="secondary" style={styles.unit}>
          min
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'baseline'},
  unit: {marginLeft: 4},
});
