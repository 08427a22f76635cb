import {StyleSheet} from 'react-native';
import Text from '@components/text/Text';

/** One line in a column a seventh of the screen wide. It grows with the text size while it fits. */
export default function GridText({style, ...props}) {
  return (
    <Text
      center
      variant="chip"
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={1.2}
      style={[styles.tight, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({tight: {letterSpacing: -0.3}});
