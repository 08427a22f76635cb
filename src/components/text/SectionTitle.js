import {View} from 'react-native';
import Button from '@components/buttons/Button';
import makeStyles from '@hooks/makeStyles';
import Text from './Text';

export default function SectionTitle({title, detail, action, style}) {
  const styles = useStyles();
  return (
    <View style={[styles.row, !action && styles.wrap, style]}>
      <Text
        variant="section"
        role="heading"
        aria-level={2}
        style={styles.title}>
        {title}
      </Text>
      {detail ? (
        <Text variant="note" color="secondary">
          {detail}
        </Text>
      ) : null}
      {action ? <Button kind="link" style={styles.action} {...action} /> : null}
    </View>
  );
}

const useStyles = makeStyles(({space}) => ({
  row: {flexDirection: 'row', alignItems: 'center', gap: space.sm},
  wrap: {flexWrap: 'wrap', rowGap: 0},
  title: {flexGrow: 1, flexShrink: 1},
  action: {marginVertical: -space.md, marginRight: -space.sm, maxWidth: '70%'},
}));
