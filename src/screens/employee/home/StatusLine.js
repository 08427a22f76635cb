import {StyleSheet} from 'react-native';
import Icon from '@components/icons/Icon';
import Row from '@components/layout/Row';
import Text from '@components/text/Text';

/** A quiet line above the clock button. */
export default function StatusLine({icon, children}) {
  return (
    <Row gap="xs" style={styles.line}>
      {icon ? <Icon name={icon} size={16} color="brandText" /> : null}
      <Text
        variant={icon ? 'caption' : 'note'}
        color="secondary"
        center
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
        style={styles.text}>
        {children}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: {maxWidth: '100%', flexShrink: 1},
  text: {flexShrink: 1},
});
