import {View} from 'react-native';
import Screen from '@components/layout/Screen';
import makeStyles from '@hooks/makeStyles';

/** A way into the app: its content in the middle of the page, with `above` and `below` at the edges. */
export default function AuthPage({above, below, children, ...screen}) {
  const styles = useStyles();
  return (
    <Screen plain offlineText={null} contentStyle={styles.page} {...screen}>
      {above}
      <View style={styles.middle}>{children}</View>
      {below}
    </Screen>
  );
}

const useStyles = makeStyles(({space}) => ({
  page: {gap: 0, paddingVertical: space.xs},
  middle: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: space.md,
    paddingBottom: space.lg,
  },
}));
