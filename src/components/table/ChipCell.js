import {StyleSheet} from 'react-native';
import Chip from '@components/badges/Chip';
import Row from '@components/layout/Row';
import Text from '@components/text/Text';

/** The first of `chips`, and a count of the others, which screen readers hear in full. */
export default function ChipCell({chips}) {
  const [first, ...others] = chips;
  return first ? (
    <Row
      accessible
      role="group"
      aria-label={chips.map(({label}) => label).join(', ')}
      gap="xs">
      <Chip tone={first.tone} label={first.label} style={styles.chip} />
      {others.length > 0 ? (
        <Text variant="caption" color="secondary">
          {`+${others.length}`}
        </Text>
      ) : null}
    </Row>
  ) : null;
}

const styles = StyleSheet.create({chip: {flexShrink: 1}});
