const USUAL_WIDTH = 96;

export const widthOfAll = columns =>
  columns.reduce((sum, {width}) => sum + width, 0);

/** The columns that fit in `room` at this text size. Those with the highest `optional` go first. */
export function fitColumns(columns, room, fontScale) {
  let fitted = columns.map(({width = USUAL_WIDTH, ...column}) => ({
    ...column,
    width: width * fontScale,
  }));
  const spare = fitted
    .filter(({optional}) => optional)
    .sort((a, b) => a.optional - b.optional);
  while (spare.length > 0 && widthOfAll(fitted) > room) {
    const dropped = spare.pop();
    fitted = fitted.filter(column => column !== dropped);
  }
  return fitted;
}

/** A column is at least its `width`, and takes `grow` shares of what is left over. */
export const sizeOf = ({width, grow = 1}) => ({width, flexGrow: grow});

/** Rows in the order of a column's `sortBy`. Ties keep their order, and rows with no value come last. */
export function sortRows(rows, {sortBy}, descending, language) {
  const words = new Intl.Collator(language, {numeric: true});
  const sign = descending ? -1 : 1;
  const isBlank = value => value == null || value === '';
  return rows
    .map(row => ({row, value: sortBy(row)}))
    .sort(({value: a}, {value: b}) => {
      if (isBlank(a) || isBlank(b)) return isBlank(a) - isBlank(b);
      return sign * (typeof a === 'string' ? words.compare(a, b) : a - b);
    })
    .map(({row}) => row);
}
