import {
  FlatList,
  RefreshControl,
  ScrollView,
  SectionList,
  View,
} from 'react-native';
import makeStyles from '@hooks/makeStyles';
import useAction from '@hooks/useAction';
import useTheme from '@hooks/useTheme';

export default function ScreenBody({
  list,
  scroll = true,
  onRefresh,
  contentStyle,
  children,
}) {
  const {colors} = useTheme();
  const styles = useStyles();
  const refresh = useAction(onRefresh);

  const scrolling = {
    tabIndex: 0,
    keyboardShouldPersistTaps: 'handled',
    style: styles.fill,
    contentContainerStyle: [styles.content, contentStyle],
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={refresh.busy}
        onRefresh={refresh.run}
        tintColor={colors.brandText}
        colors={[colors.brandText]}
        progressBackgroundColor={colors.card}
      />
    ),
  };

  if (list) {
    const List = list.sections ? SectionList : FlatList;
    return (
      <List
        {...scrolling}
        stickySectionHeadersEnabled={false}
        ListHeaderComponent={
          children ? <View style={styles.above}>{children}</View> : null
        }
        {...list}
      />
    );
  }
  return scroll ? (
    <ScrollView {...scrolling}>{children}</ScrollView>
  ) : (
    <View style={[styles.fill, styles.content, contentStyle]}>{children}</View>
  );
}

const useStyles = makeStyles(({space}) => ({
  fill: {flex: 1},
  content: {
    flexGrow: 1,
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingVertical: space.lg,
  },
  above: {gap: space.md},
}));
