import {useCallback, useState} from 'react';

const PAGE = 10;

const MOVES = {
  ArrowDown: index => index + 1,
  ArrowUp: index => index - 1,
  PageDown: index => index + PAGE,
  PageUp: index => index - PAGE,
  Home: () => 0,
  End: () => Infinity,
};

/** Makes a table's rows one stop for Tab, within which the arrows move. `reveal(index)` has a far row drawn. */
export default function useRowCursor(count, reveal) {
  const [cursor, setCursor] = useState({index: 0});
  const within = index => Math.max(0, Math.min(index, count - 1));
  const index = within(cursor.index);

  return {
    propsOf: row => ({
      isStop: row === index,
      focusAsked: row === index && Boolean(cursor.focusAsked),
    }),
    // A click focuses the row itself, which hands the focus on to its button.
    onFocus: useCallback(
      (row, {hand} = {}) => setCursor({index: row, focusAsked: hand}),
      [],
    ),
    onKeyDown(event) {
      const move = MOVES[event.key];
      if (move) {
        event.preventDefault();
        const next = within(move(index));
        if (Math.abs(next - index) > 1) reveal(next);
        if (next !== index) setCursor({index: next, focusAsked: true});
      }
    },
    /** Keeps the stop among the rows that are drawn, when a wheel scrolls it away. */
    keepWithin(first, last) {
      if (!cursor.focusAsked && (index < first - PAGE || index > last + PAGE)) {
        setCursor({index: first});
      }
    },
  };
}
