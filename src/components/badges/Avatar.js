import {StyleSheet, View} from 'react-native';
import IconDisc from '@components/icons/IconDisc';
import Text from '@components/text/Text';
import useTheme from '@hooks/useTheme';

const TONES = ['blue', 'green', 'violet', 'orange', 'yellow', 'coral'];

function initialsOf(name) {
  const letters = name.split(/\s+/).map(word => Array.from(word)[0]);
  return (letters[0] + (letters.slice(1).pop() ?? '')).toUpperCase();
}

function toneOf(name) {
  const sum = Array.from(name).reduce(
    (total, letter) => total + letter.codePointAt(0),
    0,
  );
  return TONES[sum % TONES.length];
}

/** Initials on a pale disc, so that solid colour is left to mean a state. */
export default function Avatar({user, size = 40}) {
  const {washes} = useTheme();
  const name = user?.erasedAt ? null : user?.name?.trim();
  if (!name) {
    return <IconDisc icon="account-outline" tone="slate" size={size} />;
  }
  const shape = {width: size, height: size, borderRadius: size / 2};
  const fontSize = Math.max(12, Math.round(size * 0.36));
  return (
    <View
      aria-hidden
      style={[styles.disc, shape, {backgroundColor: washes[toneOf(name)]}]}>
      <Text
        variant="strong"
        allowFontScaling={false}
        style={{fontSize, lineHeight: fontSize * 1.5}}>
        {initialsOf(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {alignItems: 'center', justifyContent: 'center'},
});
