import {View} from 'react-native';
import Text from '@components/text/Text';
import makeStyles from '@hooks/makeStyles';

/** Label-over-value pairs across a card. */
export default function Pairs({items, variant = 'strong'}) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {items.filter(Boolean).map(({label, value}) => (
        <View accessible key={label} style={styles.pair}>
          <Text variant="caption" color="secondary">
            {label}
          </Text>
          <Text variant={variant}>{value}</Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({space}) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.md,
    rowGap: space.sm,
  },
  pair: {flexGrow: 1, minWidth: '28%', maxWidth: '100%'},
}));
