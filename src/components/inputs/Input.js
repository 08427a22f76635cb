import {useState} from 'react';
import {TextInput, View} from 'react-native';
import Icon from '@components/icons/Icon';
import Text from '@components/text/Text';
import makeStyles from '@hooks/makeStyles';
import useTheme from '@hooks/useTheme';
import useBoxStyles from './useBoxStyles';

export default function Input({
  icon,
  unit,
  right,
  invalid,
  disabled,
  boxStyle,
  ...props
}) {
  const {colors} = useTheme();
  const box = useBoxStyles();
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  return (
    <View
      style={[
        box.box,
        focused && box.focused,
        invalid && box.invalid,
        disabled && box.disabled,
        boxStyle,
      ]}>
      {icon ? (
        <Icon name={icon} size={20} color="placeholder" style={styles.icon} />
      ) : null}
      <TextInput
        aria-invalid={invalid}
        readOnly={disabled}
        // iOS leaves a field that scrolls by itself under the keyboard, so a long text grows it instead.
        scrollEnabled={!props.multiline}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.placeholder}
        cursorColor={colors.brandText}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[styles.input, props.multiline && styles.multiline]}
        {...props}
      />
      {unit ? (
        <Text variant="note" color="secondary" style={styles.unit}>
          {unit}
        </Text>
      ) : null}
      {right}
    </View>
  );
}

const useStyles = makeStyles(({colors, space, type}) => {
  // With a line height, iOS sets a one-line input's text too low.
  const {lineHeight, ...face} = type.input;
  return {
    input: {
      ...face,
      flex: 1,
      minWidth: 0,
      minHeight: space.touch,
      paddingHorizontal: space.md,
      paddingVertical: space.sm,
      color: colors.text,
    },
    multiline: {
      lineHeight,
      minHeight: 92,
      paddingVertical: space.md,
      textAlignVertical: 'top',
    },
    icon: {marginLeft: space.md, marginRight: -space.xs},
    unit: {marginRight: space.md},
  };
});
