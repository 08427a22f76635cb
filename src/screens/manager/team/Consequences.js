import {StyleSheet} from 'react-native';
import Card from '@components/cards/Card';
import Icon from '@components/icons/Icon';
import Row from '@components/layout/Row';
import Text from '@components/text/Text';

/** What follows from a decision, as `{icon, text}` lines. Falsy ones are left out. */
export default function Consequences({lines}) {
  return (
    <Card outlined style={styles.card}>
      {lines.filter(Boolean).map(({icon, text}) => (
        <Row key={icon} gap="md" style={styles.line}>
          <Icon name={icon} size={20} color="secondary" />
          <Text variant="note" style={styles.text}>
            {text}
          </Text>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 12},
  line: {alignItems: 'flex-start'},
  // In a browser, a long address would otherwise push past the edge.
  text: {flex: 1, minWidth: 0},
});
