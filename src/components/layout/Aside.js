import {View} from 'react-native';
import {WIDTHS} from '@constants/layout';
import makeStyles from '@hooks/makeStyles';
import usePane from '@hooks/usePane';
import Scroller from './Scroller';

// Beside a detail, a pane narrower than this gives up its aside.
const ROOM = 900;

/** The column to the right of a broad screen's list. One with a `share` of the pane gives way to any detail. */
export default function Aside({share, children}) {
  const styles = useStyles();
  const {width, detail} = usePane();
  return (
    <View
      style={[
        {width: share ? `${share * 100}%` : WIDTHS.aside},
        detail && (share || width < ROOM) && styles.hidden,
      ]}>
      <Scroller
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}>
        {children}
      </Scroller>
    </View>
  );
}

const useStyles = makeStyles(({space}) => ({
  hidden: {display: 'none'},
  content: {
    flexGrow: 1,
    gap: space.md,
    paddingVertical: space.lg,
    paddingRight: space.gutter,
  },
}));
