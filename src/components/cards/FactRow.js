import {View} from 'react-native';
import Text from '@components/text/Text';
import makeStyles from '@hooks/makeStyles';

/** A grey label with its value on the right. A value too long for the line moves under it. */
export default function FactRow({label, value, strong, children}) {
  const styles = useStyles();
  return (
    <View accessible={!children} style={styles.row}>
      <Text
        variant={strong ? 'strong' : 'note'}
        color={strong ? 'text' : 'secondary'}
        style={styles.label}>
        {label}
      </Text>
      <View style={styles.side}>
        {children ?? (
          <Text variant={strong ? 'strong' : 'value'} style={styles.value}>
            {value}
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({space}) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
    paddingVertical: 2,
  },
  // A long label wraps early, so that a short figure stays beside it.
  label: {maxWidth: '80%'},
  side: {marginLeft: 'auto', maxWidth: '100%'},
  value: {textAlign: 'right'},
}));
