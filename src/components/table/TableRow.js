import {memo, useLayoutEffect, useRef, useState} from 'react';
import {Pressable, View} from 'react-native';
import makeStyles from '@hooks/makeStyles';
import Cell from './Cell';

/** The first cell of a row that opens is its button, for the keyboard and for screen readers. */
function Opener({isStop, focusAsked, onFocus, ...props}) {
  const styles = useStyles();
  const button = useRef(null);
  // Any later, and the next key could come first. This row would then take the cursor back.
  useLayoutEffect(() => {
    if (focusAsked) button.current.focus();
  }, [focusAsked]);
  return (
    <Pressable
      role="button"
      ref={button}
      tabIndex={isStop ? 0 : -1}
      onFocus={onFocus}
      style={styles.opener}
      {...props}
    />
  );
}

function TableRow({
  item,
  index,
  columns: [first, ...others],
  height,
  isOpen,
  onOpen,
  onFocus,
  ...cursor
}) {
  const styles = useStyles();
  // Pressable's own `hovered` ends over the button inside it.
  const [hovered, setHovered] = useState(false);
  const cells = (
    <>
      <Cell column={first} role="rowheader">
        {onOpen ? (
          <Opener
            {...cursor}
            aria-current={isOpen || undefined}
            onFocus={() => onFocus(index)}
            onPress={() => onOpen(item)}>
            {first.cell(item)}
          </Opener>
        ) : (
          first.cell(item)
        )}
      </Cell>
      {others.map(column => (
        <Cell key={column.key} column={column}>
          {column.cell(item)}
        </Cell>
      ))}
    </>
  );
  const row = {role: 'row', 'aria-rowindex': index + 2};

  return onOpen ? (
    <Pressable
      {...row}
      accessible={false}
      tabIndex={-1}
      onPress={() => onOpen(item)}
      onFocus={() => onFocus(index, {hand: true})}
      onPointerEnter={() => setHovered(true)}
      onPointerLeave={() => setHovered(false)}
      style={({pressed}) => [
        styles.row,
        {height},
        (hovered || pressed) && styles.hovered,
        isOpen && styles.open,
      ]}>
      {cells}
    </Pressable>
  ) : (
    <View {...row} style={[styles.row, {height}]}>
      {cells}
    </View>
  );
}

export default memo(TableRow);

const useStyles = makeStyles(({colors, washes, space, radius}) => ({
  row: {
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  hovered: {backgroundColor: colors.hover},
  open: {backgroundColor: washes.blue},
  opener: {
    flex: 1,
    justifyContent: 'center',
    marginHorizontal: -space.md,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    outlineColor: colors.brandText,
    outlineOffset: -3,
  },
}));
