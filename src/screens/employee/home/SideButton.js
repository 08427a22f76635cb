import {ActivityIndicator, View, useWindowDimensions} from 'react-native';
import Touchable from '@components/buttons/Touchable';
import Icon from '@components/icons/Icon';
import Text from '@components/text/Text';
import {TYPE} from '@constants/type';
import makeStyles from '@hooks/makeStyles';
import useTheme from '@hooks/useTheme';
import {PUNCH_LOOKS} from './punchLooks';

const LABEL_GROWTH = 1.3;

/** A smaller punch, beside the clock button. It is `large` on a kiosk. */
export default function SideButton({kind, label, busy, large, ...props}) {
  const {colors, tones, washes} = useTheme();
  const styles = useStyles();
  const {icon, tone} = PUNCH_LOOKS[kind];
  const paint = {borderColor: tones[tone], backgroundColor: washes[tone]};
  // Room for two lines, so that the discs on either side stand level.
  const scale = Math.min(useWindowDimensions().fontScale, LABEL_GROWTH);
  const twoLines = {minHeight: 2 * TYPE.chip.lineHeight * scale};
  return (
    <Touchable
      {...props}
      aria-label={label}
      aria-busy={busy}
      style={styles.button}>
      <View style={[styles.disc, large && styles.largeDisc, paint]}>
        {busy ? (
          <ActivityIndicator aria-hidden color={colors.text} />
        ) : (
          <Icon name={icon} size={large ? 38 : 26} />
        )}
      </View>
      <Text
        variant={large ? 'section' : 'chip'}
        center
        maxFontSizeMultiplier={LABEL_GROWTH}
        style={[styles.label, large && styles.largeLabel, twoLines]}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({space, radius}) => ({
  button: {alignItems: 'center', gap: space.xs},
  label: {maxWidth: 80},
  largeLabel: {width: 120, maxWidth: 120},
  largeDisc: {width: 88, height: 88},
  disc: {
    width: 58,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radius.round,
  },
}));
