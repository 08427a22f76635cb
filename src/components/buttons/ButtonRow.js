import {Children} from 'react';
import {View} from 'react-native';
import makeStyles from '@hooks/makeStyles';

/** Buttons side by side, the main one last. Where their labels don't fit they stack, with it on top. */
export default function ButtonRow({children}) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {Children.map(children, button =>
        button ? <View style={styles.cell}>{button}</View> : null,
      )}
    </View>
  );
}

const useStyles = makeStyles(({space}) => ({
  row: {flexDirection: 'row', flexWrap: 'wrap-reverse', gap: space.sm},
  cell: {flexGrow: 1, minWidth: '47%', maxWidth: '100%'},
}));
