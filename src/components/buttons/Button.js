import {ActivityIndicator, StyleSheet, View} from 'react-native';
import Icon from '@components/icons/Icon';
import Text from '@components/text/Text';
import makeStyles from '@hooks/makeStyles';
import useTheme from '@hooks/useTheme';
import Touchable from './Touchable';

const INKS = {
  primary: 'onBrand',
  secondary: 'brandText',
  danger: 'onBrand',
  dangerOutline: 'error',
  link: 'brandText',
  dangerLink: 'error',
};

export default function Button({
  label,
  onPress,
  kind = 'primary',
  icon,
  busy = false,
  disabled = false,
  style,
  ...props
}) {
  const {colors} = useTheme();
  const styles = useStyles();
  const ink = INKS[kind];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[styles.button, styles[kind], disabled && styles.disabled, style]}
      {...props}>
      <View style={[styles.content, busy && styles.hidden]}>
        {icon ? <Icon name={icon} size={20} color={ink} /> : null}
        <Text variant="strong" color={ink} center style={styles.label}>
          {label}
        </Text>
      </View>
      {busy ? (
        <ActivityIndicator
          aria-hidden
          color={colors[ink]}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </Touchable>
  );
}

const useStyles = makeStyles(({colors, space, radius}) => ({
  button: {
    justifyContent: 'center',
    minHeight: space.touch,
    minWidth: space.touch,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    outlineOffset: 2,
  },
  primary: {backgroundColor: colors.brand},
  secondary: {borderWidth: 1.5, borderColor: colors.brandText},
  danger: {backgroundColor: colors.danger},
  dangerOutline: {borderWidth: 1.5, borderColor: colors.error},
  link: {paddingHorizontal: space.sm},
  dangerLink: {paddingHorizontal: space.sm},
  disabled: {opacity: 0.45},
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  label: {flexShrink: 1},
  hidden: {opacity: 0},
}));
