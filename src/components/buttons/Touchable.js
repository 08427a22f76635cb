import {Pressable} from 'react-native';
import makeStyles from '@hooks/makeStyles';

/** A browser presses only buttons with Space, which must also work a checkbox, a radio button or a tab. */
const pressWithSpace = onPress => event => {
  if (event.key === ' ' && event.target === event.currentTarget) {
    event.preventDefault();
    if (!event.repeat) onPress(event);
  }
};

/** Whatever can be tapped: a button to screen readers, tinted under a pointer and dimmed while it is pressed. */
export default function Touchable({role = 'button', style, ...props}) {
  const styles = useStyles();
  const needsSpace = role !== 'button' && !props.disabled;
  return (
    <Pressable
      role={role}
      onKeyDown={needsSpace ? pressWithSpace(props.onPress) : undefined}
      style={({pressed, hovered}) => [
        styles.ring,
        style,
        props['aria-current'] && styles.current,
        hovered && styles.hovered,
        pressed && styles.pressed,
      ]}
      {...props}
    />
  );
}

const useStyles = makeStyles(({colors, washes}) => ({
  ring: {outlineColor: colors.brandText},
  current: {backgroundColor: washes.blue},
  // Only a browser reports a pointer. The tint lies over whatever colour is there.
  hovered: {
    backgroundImage: `linear-gradient(${colors.hover}, ${colors.hover})`,
  },
  pressed: {opacity: 0.65},
}));
