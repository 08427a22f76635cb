import {StyleSheet} from 'react-native';
import Row from '@components/layout/Row';
import Text from '@components/text/Text';
import Notice from './Notice';

/** A warning that lists its `lines`. Draws nothing without any. */
export default function Cautions({lines, ...notice}) {
  return lines.length > 0 ? (
    <Notice tone="yellow" {...notice}>
      {lines.map((line, index) => (
        <Row key={index} style={styles.line}>
          {lines.length > 1 ? (
            <Text aria-hidden variant="note">
              •
            </Text>
          ) : null}
          <Text variant="note" style={styles.text}>
            {line}
          </Text>
        </Row>
      ))}
    </Notice>
  ) : null;
}

const styles = StyleSheet.create({
  line: {alignItems: 'flex-start'},
  text: {flex: 1},
});
