import {View, useWindowDimensions} from 'react-native';
import Touchable from '@components/buttons/Touchable';
import Icon from '@components/icons/Icon';
import IconDisc from '@components/icons/IconDisc';
import Text from '@components/text/Text';
import makeStyles from '@hooks/makeStyles';

// From this text size on, a value beside the label would break its words.
const STACKED_SCALE = 1.5;

/** A row of a settings card or a list: icon, label over detail, value, chevron. A `large` one is read from arm's length. */
export default function ListRow({
  icon,
  tone,
  left,
  label,
  detail,
  value,
  right,
  danger,
  large,
  chevron = !danger,
  style,
  children,
  ...props
}) {
  const styles = useStyles();
  const stacked = useWindowDimensions().fontScale >= STACKED_SCALE;
  const valueText = value != null && (
    <Text variant="note" color="secondary" style={!stacked && styles.value}>
      {value}
    </Text>
  );
  const Surface = props.onPress ? Touchable : View;
  return (
    <Surface
      style={[
        styles.row,
        large && styles.large,
        props.onPress && styles.pressable,
        style,
      ]}
      {...props}>
      {left}
      {icon && tone ? <IconDisc icon={icon} tone={tone} /> : null}
      {icon && !tone ? (
        <Icon name={icon} color={danger ? 'error' : 'brandText'} />
      ) : null}
      <View style={styles.texts}>
        <Text
          variant={large ? 'title' : 'value'}
          color={danger ? 'error' : 'text'}>
          {label}
        </Text>
        {detail ? (
          <Text variant="caption" color="secondary">
            {detail}
          </Text>
        ) : null}
        {stacked && valueText}
        {children}
      </View>
      {!stacked && valueText}
      {right}
      {props.onPress && chevron ? (
        <Icon name="chevron-right" color="placeholder" style={styles.chevron} />
      ) : null}
    </Surface>
  );
}

const useStyles = makeStyles(({space, radius}) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 54,
    paddingVertical: 10,
  },
  large: {minHeight: 72},
  // Leaves room round the content for the tint and the focus ring.
  pressable: {
    marginHorizontal: -space.sm,
    paddingHorizontal: space.sm,
    borderRadius: radius.control,
    outlineOffset: -2,
  },
  texts: {flex: 1},
  value: {maxWidth: '45%', textAlign: 'right'},
  chevron: {marginLeft: -space.sm, marginRight: -space.xs},
}));
