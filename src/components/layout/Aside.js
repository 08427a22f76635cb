import {View} from 'react-native';
import {WIDTHS} from '@constants/layout';
import makeStyles from '@hooks/makeStyles';
import usePane from '@hooks/usePane';
import Scroller from './Scroller';

// A pane is narrower than this only beside a detail, which then stands where the aside did.
const ROOM = 900;

/** The column to the right of a broad screen's list. With a `share`, it takes that much of the pane. */
export default function Aside({share, children}) {
  const styles = useStyles();
  const {width} = usePane();
  return (
    <View
      style={[
        {width: share ? `${share * 100}%` : WIDTHS.aside},
        width < ROOM && styles.hidden,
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
