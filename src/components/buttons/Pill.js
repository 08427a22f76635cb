import Icon from '@components/icons/Icon';
import Row from '@components/layout/Row';
import Text from '@components/text/Text';
import makeStyles from '@hooks/makeStyles';
import Touchable from './Touchable';

/** A small rounded button inside a full-size touch target. */
export default function Pill({label, icon, ...props}) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={styles.target} {...props}>
      <Row gap="xs" style={styles.pill}>
        <Text variant="label" style={styles.label}>
          {label}
        </Text>
        {icon ? <Icon name={icon} size={18} /> : null}
      </Row>
    </Touchable>
  );
}

const useStyles = makeStyles(({washes, space, radius}) => ({
  target: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: space.touch,
    paddingVertical: 6,
  },
  pill: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    backgroundColor: washes.blue,
  },
  label: {flexShrink: 1},
}));
