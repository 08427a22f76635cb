import {Pressable, StyleSheet} from 'react-native';

/** Whatever can be tapped: a button to screen readers, and dimmed while it is pressed. */
export default function Touchable({style, ...props}) {
  return (
    <Pressable
      role="button"
      style={({pressed}) => [style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({pressed: {opacity: 0.65}});
