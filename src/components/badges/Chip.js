import {View} from 'react-native';
import Icon from '@components/icons/Icon';
import Text from '@components/text/Text';
import makeStyles from '@hooks/makeStyles';
import useTheme from '@hooks/useTheme';

/** A state in a word. A slate one is outlined, since a solid grey would look disabled. */
export default function Chip({label, tone = 'slate', icon, style}) {
  const {tones} = useTheme();
  const styles = useStyles();
  const isPlain = tone === 'slate';
  const ink = isPlain ? 'text' : 'onTone';
  return (
    <View style={[styles.slot, style]}>
      <View
        style={[
          styles.chip,
          {borderColor: tones[tone]},
          !isPlain && {backgroundColor: tones[tone]},
        ]}>
        {icon ? <Icon name={icon} size={14} color={ink} /> : null}
        <Text variant="chip" color={ink} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({space, radius}) => ({
  // Keeps the chip at its own size in a row and in a column alike.
  slot: {flexDirection: 'row', alignItems: 'center', maxWidth: '100%'},
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: space.xs,
    paddingHorizontal: space.sm - 1,
    paddingVertical: 1,
    borderWidth: 1,
    borderRadius: radius.chip,
  },
  label: {flexShrink: 1},
}));
