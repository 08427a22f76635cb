import IconDisc from '@components/icons/IconDisc';
import Row from '@components/layout/Row';
import Text from '@components/text/Text';
import makeStyles from '@hooks/makeStyles';
import Card from './Card';

/** A count that filters the list below it. */
export default function StatTile({
  icon,
  tone,
  label,
  value,
  selected,
  onPress,
}) {
  const styles = useStyles();
  return (
    <Card
      role="checkbox"
      aria-checked={selected}
      aria-label={`${label}: ${value}`}
      onPress={onPress}
      style={[styles.tile, selected && styles.selected]}>
      <Row>
        <IconDisc icon={icon} tone={tone} size={28} />
        <Text variant="figure">{value}</Text>
      </Row>
      <Text variant="caption" color="secondary">
        {label}
      </Text>
    </Card>
  );
}

const useStyles = makeStyles(({colors, space}) => ({
  // Three share a line, unless their text needs more room.
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    alignItems: 'center',
    gap: 0,
    paddingHorizontal: space.xs,
    paddingVertical: space.sm,
    borderWidth: 2,
    borderColor: colors.clear,
  },
  selected: {borderColor: colors.brandText},
}));
