import encodeQR from 'qr';
import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path, Rect} from 'react-native-svg';
import {THEMES} from '@constants/theme';

// Scanners want dark on light, whatever the theme.
const {colors} = THEMES.light;

function pathOf(rows) {
  const square = (x, y) => `M${x} ${y}h1v1h-1z`;
  return rows
    .flatMap((row, y) => row.map((isDark, x) => (isDark ? square(x, y) : '')))
    .join('');
}

export default function QrCode({text, label}) {
  const rows = useMemo(() => encodeQR(text, 'raw', {border: 4}), [text]);
  const side = rows.length;
  return (
    <View accessible role="img" aria-label={label} style={styles.code}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${side} ${side}`}>
        <Rect width={side} height={side} rx={1.5} fill={colors.white} />
        <Path d={pathOf(rows)} fill={colors.text} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  code: {alignSelf: 'center', width: '100%', maxWidth: 280, aspectRatio: 1},
});
