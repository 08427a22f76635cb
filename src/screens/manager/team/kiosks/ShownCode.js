import {View} from 'react-native';
import Text from '@components/text/Text';
import {PINNED_GROWTH} from '@constants/type';
import makeStyles from '@hooks/makeStyles';

/** A code that someone will read out or type in elsewhere. A screen reader spells it. */
export default function ShownCode({code, caption}) {
  const styles = useStyles();
  return (
    <View style={styles.box}>
      <View accessible role="img" aria-label={[...code].join(' ')}>
        <Text
          variant="figure"
          center
          selectable
          maxFontSizeMultiplier={PINNED_GROWTH}
          style={styles.code}>
          {code}
        </Text>
      </View>
      <Text variant="caption" color="secondary" center>
        {caption}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({colors, space, radius}) => ({
  box: {
    gap: space.xs,
    padding: space.lg,
    borderRadius: radius.control,
    backgroundColor: colors.inset,
  },
  code: {letterSpacing: 3},
}));
