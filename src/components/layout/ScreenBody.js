import {useRef} from 'react';
import {RefreshControl, SectionList, View} from 'react-native';
import Table from '@components/table/Table';
import makeStyles from '@hooks/makeStyles';
import useAction from '@hooks/useAction';
import useTheme from '@hooks/useTheme';
import useWide from '@hooks/useWide';
import RowList from './RowList';
import Scroller from './Scroller';

export default function ScreenBody({
  list,
  table,
  column,
  scroll = true,
  onRefresh,
  contentStyle,
  children,
}) {
  const {colors} = useTheme();
  const styles = useStyles();
  const refresh = useAction(onRefresh);
  const wide = useWide();
  const placeRef = useRef(null);

  const scrolling = {
    tabIndex: 0,
    keyboardShouldPersistTaps: 'handled',
    style: styles.fill,
    contentContainerStyle: [styles.content, column, contentStyle],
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

  if (wide && table) {
    return (
      <View style={[styles.fill, styles.content]}>
        {children ? <View style={styles.above}>{children}</View> : null}
        <Table
          placeRef={placeRef}
          rows={list?.data}
          empty={list?.ListEmptyComponent}
          {...table}
        />
        {list?.ListFooterComponent}
      </View>
    );
  }
  if (list) {
    const List = list.sections ? SectionList : RowList;
    return (
      <List
        {...scrolling}
        placeRef={placeRef}
        stickySectionHeadersEnabled={false}
        // Android would detach a map or a focused field that has scrolled out of sight.
        removeClippedSubviews={false}
        ListHeaderComponent={
          children ? <View style={styles.above}>{children}</View> : null
        }
        {...list}
      />
    );
  }
  return scroll ? (
    <Scroller {...scrolling}>{children}</Scroller>
  ) : (
    <View style={styles.fill}>
      <View style={[styles.fill, styles.content, column, contentStyle]}>
        {children}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({space}) => ({
  fill: {flex: 1, outlineOffset: -2},
  content: {
    flexGrow: 1,
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingVertical: space.lg,
  },
  above: {gap: space.md},
}));
