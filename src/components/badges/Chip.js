import {View} from 'react-native';
import Icon from '@components/icons/Icon';
import Text from '@components/text/Text';
import makeStyles from '@hooks/makeStyles';
import useTheme from '@hooks/useTheme';

export default function Chip({label, tone = 'slate', icon, style}) {
  const {tones} = useTheme();
  const styles = useStyles();
  return (
    <View style={[styles.slot, style]}>
      <View style={[styles.chip, {backgroundColor: tones[tone]}]}>
        {icon ? <Icon name={icon} size={14} color="onTone" /> : null}
        <Text variant="chip" color="onTone" style={styles.label}>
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
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.chip,
  },
  label: {flexShrink: 1},
}));
