import {StyleSheet, useWindowDimensions} from 'react-native';
import Row from '@components/layout/Row';
import useFormats from '@hooks/useFormats';
import Text from './Text';

const LEAST_WIDTH = 100;

/** A person's name with a figure at its right, or under it when the text is too large for both. */
export default function NameLine({user, children}) {
  const f = useFormats();
  const flexBasis = LEAST_WIDTH * useWindowDimensions().fontScale;
  return (
    <Row wrap style={styles.line}>
      <Text variant="value" style={[styles.name, {flexBasis}]}>
        {f.name(user)}
      </Text>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  line: {alignItems: 'flex-start', gap: 0, columnGap: 12},
  name: {flexGrow: 1, flexShrink: 1},
});
