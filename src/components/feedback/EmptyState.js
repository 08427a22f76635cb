import {View} from 'react-native';
import Button from '@components/buttons/Button';
import Text from '@components/text/Text';
import makeStyles from '@hooks/makeStyles';
import Picture from './Picture';

export default function EmptyState({
  picture = 'clock',
  title,
  text,
  action,
  compact,
}) {
  const styles = useStyles();
  return (
    <View style={[styles.state, compact && styles.compact]}>
      <Picture name={picture} width={compact ? 110 : 160} />
      <Text
        variant={compact ? 'section' : 'title'}
        role="heading"
        aria-level={2}
        center>
        {title}
      </Text>
      {text ? (
        <Text color="secondary" center style={styles.text}>
          {text}
        </Text>
      ) : null}
      {action ? <Button style={styles.action} {...action} /> : null}
    </View>
  );
}

const useStyles = makeStyles(({space}) => ({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingVertical: space.xl,
  },
  compact: {flexGrow: 0, paddingVertical: space.md},
  text: {maxWidth: 300},
  action: {
    marginTop: space.md,
    minWidth: 180,
    maxWidth: '100%',
    paddingHorizontal: space.xl,
  },
}));
