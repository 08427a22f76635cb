import {View} from 'react-native';
import IconDisc from '@components/icons/IconDisc';
import Text from '@components/text/Text';
import makeStyles from '@hooks/makeStyles';
import Card from './Card';

// A count is drawn large; a duration needs smaller type to fit beside another tile.
const LONGEST_FIGURE = 4;

export default function StatTile({
  icon,
  tone,
  label,
  value,
  selected,
  onPress,
  variant = String(value).length > LONGEST_FIGURE ? 'section' : 'figure',
}) {
  const styles = useStyles();
  const filter = selected !== undefined && {
    role: 'checkbox',
    'aria-checked': selected,
  };
  const control = onPress && {
    onPress,
    'aria-label': `${label}: ${value}`,
    ...filter,
  };
  return (
    <Card
      accessible
      style={[styles.tile, selected && styles.selected]}
      {...control}>
      <IconDisc icon={icon} tone={tone} size={32} />
      <View style={styles.texts}>
        <Text variant="caption" color="secondary">
          {label}
        </Text>
        <Text variant={variant}>{value}</Text>
      </View>
    </Card>
  );
}

const useStyles = makeStyles(({colors}) => ({
  tile: {
    flex: 1,
    alignSelf: 'stretch',
    padding: 10,
    borderWidth: 2,
    borderColor: colors.clear,
  },
  texts: {flexGrow: 1, justifyContent: 'space-between', marginRight: -8},
  selected: {borderColor: colors.brandText},
}));
