import {Children} from 'react';
import {View} from 'react-native';
import makeStyles from '@hooks/makeStyles';

/**
 * Buttons side by side, the main one last. Where their labels don't fit they stack, with it on top.
 * `uneven` ones may differ in width to stay on one line.
 */
export default function ButtonRow({uneven, children}) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {Children.map(children, button =>
        button ? (
          <View style={[styles.cell, !uneven && styles.half]}>{button}</View>
        ) : null,
      )}
    </View>
  );
}

const useStyles = makeStyles(({space}) => ({
  row: {flexDirection: 'row', flexWrap: 'wrap-reverse', gap: space.sm},
  cell: {flexGrow: 1, maxWidth: '100%'},
  half: {minWidth: '47%'},
}));
