import {Children} from 'react';
import {View, useWindowDimensions} from 'react-native';
import makeStyles from '@hooks/makeStyles';

const LEAST_WIDTH = 130;

/** Fields side by side, or stacked where large text leaves them too little room. */
export default function FieldRow({children}) {
  const styles = useStyles();
  const {fontScale} = useWindowDimensions();
  const cell = [styles.cell, {flexBasis: LEAST_WIDTH * fontScale}];
  return (
    <View style={styles.row}>
      {Children.map(children, field => (
        <View style={cell}>{field}</View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({space}) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.sm,
    rowGap: space.md,
  },
  cell: {flexGrow: 1, flexShrink: 1},
}));
