import Icon from '@components/icons/Icon';
import makeStyles from '@hooks/makeStyles';
import Touchable from './Touchable';

export default function IconButton({
  icon,
  label,
  onPress,
  color,
  size,
  disabled,
  style,
}) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, disabled && styles.disabled, style]}>
      <Icon name={icon} color={color} size={size} />
    </Touchable>
  );
}

const useStyles = makeStyles(({space, radius}) => ({
  button: {
    width: space.touch,
    height: space.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  disabled: {opacity: 0.3},
}));
