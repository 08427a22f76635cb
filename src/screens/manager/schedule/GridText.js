import {StyleSheet, useWindowDimensions} from 'react-native';
import Text from '@components/text/Text';

// On a screen this wide, "10:30p" just fills its column.
const TIGHT_WIDTH = 340;
const MOST_GROWTH = 1.2;

/**
 * One line in a column a seventh of the screen wide. It grows with the text size while it fits. A
 * name is cut short rather than shrunk.
 */
export default function GridText({isName, style, ...props}) {
  const room = useWindowDimensions().width / TIGHT_WIDTH;
  return (
    <Text
      center
      variant={isName ? 'caption' : 'chip'}
      numberOfLines={1}
      adjustsFontSizeToFit={!isName}
      maxFontSizeMultiplier={Math.min(Math.max(room, 1), MOST_GROWTH)}
      style={[styles.tight, isName && styles.name, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  tight: {letterSpacing: -0.3},
  name: {paddingHorizontal: 1, fontSize: 12, lineHeight: 15},
});
