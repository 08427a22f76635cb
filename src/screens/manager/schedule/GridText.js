import {StyleSheet, useWindowDimensions} from 'react-native';
import Text from '@components/text/Text';

// On a screen this wide, "10:30p" just fills its column.
const TIGHT_WIDTH = 340;
const MOST_GROWTH = 1.2;

/** One line in a column a seventh of the screen wide. It grows with the text size while it fits. */
export default function GridText({style, ...props}) {
  const room = useWindowDimensions().width / TIGHT_WIDTH;
  return (
    <Text
      center
      variant="chip"
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={Math.min(Math.max(room, 1), MOST_GROWTH)}
      style={[styles.tight, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({tight: {letterSpacing: -0.3}});
