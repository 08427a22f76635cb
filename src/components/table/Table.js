import {useNavigation} from '@react-navigation/native';
import {useCallback, useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View, useWindowDimensions} from 'react-native';
import RowList from '@components/layout/RowList';
import makeStyles from '@hooks/makeStyles';
import usePane, {isSameRoute} from '@hooks/usePane';
import useWidth from '@hooks/useWidth';
import Cell from './Cell';
import {moveAmongCells} from './cellKeys';
import {fitColumns, sortRows, widthOfAll} from './columns';
import HeaderRow from './HeaderRow';
import TableRow from './TableRow';
import useRowCursor from './useRowCursor';

const ROW_HEIGHT = 48;
const SCROLL_BAR = 16;

function useSorted(rows, columns) {
  const {language} = useTranslation().i18n;
  const [sort, setSort] = useState(null);
  const column = columns.find(({key}) => key === sort?.key);
  const sorted = useMemo(
    () => (column ? sortRows(rows, column, sort.descending, language) : rows),
    [rows, column, sort, language],
  );
  // Figures start with the largest.
  const onSort = ({key, figure = false}) =>
    setSort({key, descending: key === sort?.key ? !sort.descending : figure});
  return {sorted, sort, onSort};
}

/**
 * A table that fills the room it is given, and draws only the rows in view. Its headings and totals
 * stay put. Keep `columns` and `routeOf` the same between renders, so that rows needn't be redrawn.
 *
 * A column is `{key, title, cell(row)}`, and may have:
 * - `width` (its least), `grow` and `style`; `figure` to set it right, `strong`, and a drawn `heading`
 * - `sortBy(row)`, a number or text
 * - `total`, for the last row
 * - `optional`, a number: where not all columns fit, the lowest numbers have the first claim.
 *
 * With `routeOf(row)`, which gives `[name, params]`, a row opens that screen and is marked while it
 * is open. With `fitRows`, each row is as tall as its content.
 */
export default function Table({
  label,
  columns,
  rows,
  routeOf,
  fitRows,
  empty,
  placeRef,
}) {
  const styles = useStyles();
  const {navigate} = useNavigation();
  const {detail} = usePane();
  const {fontScale} = useWindowDimensions();
  const [room, onLayout] = useWidth();
  // Narrower than the table by a scroll bar, which the headings and totals must allow for.
  const [rowWidth, setRowWidth] = useState();
  const list = useRef(null);
  const exit = useRef(null);

  const {sorted, sort, onSort} = useSorted(rows, columns);
  const shown = useMemo(
    () => fitColumns(columns, room - SCROLL_BAR, fontScale),
    [columns, room, fontScale],
  );
  const height = fitRows ? undefined : Math.round(ROW_HEIGHT * fontScale);
  const cursor = useRowCursor(sorted.length, index => {
    // The row with the focus may go before the wanted one is drawn, and keys must still arrive.
    list.current.getScrollableNode().focus();
    list.current.scrollToIndex({index, viewPosition: 0.5, animated: false});
  });
  const open = useCallback(
    row => navigate(...routeOf(row)),
    [navigate, routeOf],
  );

  const hasTotals = shown.some(({total}) => total != null);
  const width = Math.max(room, widthOfAll(shown) + SCROLL_BAR);

  function sortBy(column) {
    onSort(column);
    list.current.scrollToOffset({offset: 0, animated: false});
  }

  function onScroll({nativeEvent: {contentOffset, layoutMeasurement}}) {
    const first = Math.ceil(contentOffset.y / height);
    cursor.keepWithin(first, first + layoutMeasurement.height / height);
  }

  const table = (
    <View
      role="table"
      aria-label={label}
      aria-rowcount={sorted.length + (hasTotals ? 2 : 1)}
      style={{width}}>
      <View role="rowgroup" style={styles.head}>
        <View style={{width: rowWidth}}>
          <HeaderRow columns={shown} sort={sort} onSort={sortBy} />
        </View>
      </View>
      <RowList
        placeRef={placeRef}
        ref={list}
        role="rowgroup"
        data={sorted}
        initialNumToRender={16}
        maxToRenderPerBatch={20}
        windowSize={5}
        getItemLayout={
          height &&
          ((_, index) => ({index, length: height, offset: height * index}))
        }
        onContentSizeChange={next => next > 0 && setRowWidth(next)}
        onKeyDown={
          routeOf
            ? cursor.onKeyDown
            : event => moveAmongCells(event, exit.current)
        }
        onScroll={routeOf && height && onScroll}
        tabIndex={routeOf ? -1 : 0}
        keyboardShouldPersistTaps="handled"
        renderItem={({item, index}) => (
          <TableRow
            item={item}
            index={index}
            columns={shown}
            height={height}
            {...(routeOf && {
              ...cursor.propsOf(index),
              isOpen: isSameRoute(detail, ...routeOf(item)),
              onOpen: open,
              onFocus: cursor.onFocus,
            })}
          />
        )}
      />
      {hasTotals ? (
        <View role="rowgroup" style={styles.foot}>
          <View
            role="row"
            aria-rowindex={sorted.length + 2}
            style={[styles.totals, {width: rowWidth}]}>
            {shown.map((column, index) => (
              <Cell
                key={column.key}
                column={column}
                role={index === 0 ? 'rowheader' : 'cell'}
                strong>
                {column.total}
              </Cell>
            ))}
          </View>
        </View>
      ) : null}
    </View>
  );

  return (
    <View style={[styles.card, rows.length === 0 && styles.empty]}>
      <View onLayout={onLayout} />
      {rows.length === 0 ? (
        empty
      ) : (
        <ScrollView horizontal>{room > 0 ? table : null}</ScrollView>
      )}
      <View ref={exit} tabIndex={-1} />
    </View>
  );
}

const useStyles = makeStyles(({colors, space, radius}) => ({
  card: {
    flexShrink: 1,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  empty: {paddingVertical: space.xl},
  head: {borderBottomWidth: 1, borderBottomColor: colors.divider},
  foot: {
    marginTop: -1,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  totals: {flexDirection: 'row', minHeight: ROW_HEIGHT},
}));
