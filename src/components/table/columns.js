const USUAL_WIDTH = 96;
const DIGIT_WIDTH = 8.5;
const PADDING = 24;

export const widthOfAll = columns =>
  columns.reduce((sum, {width}) => sum + width, 0);

/**
 * The columns that fit in `room` at this text size. The optional ones are added from the lowest
 * number up, and those that share a number come together or not at all.
 */
export function fitColumns(columns, room, fontScale) {
  const sized = columns.map(({width = USUAL_WIDTH, optional = 0, ...rest}) => ({
    ...rest,
    optional,
    width: width * fontScale,
  }));
  const having = ranks =>
    sized.filter(({optional}) => ranks.includes(optional));
  const offered = new Set(sized.map(({optional}) => optional));
  const taken = [0];
  for (const rank of [...offered].sort((a, b) => a - b)) {
    if (widthOfAll(having([...taken, rank])) <= room) taken.push(rank);
  }
  return having(taken);
}

/** A sortable column of numbers over their `sum`, which is the widest. `write` words each, and a dash stands for 0. */
export function figureColumn({valueOf, sum, write, least = 88, ...column}) {
  const cell = value => (value ? write(value) : '–');
  const total = cell(sum);
  const sortBy = row => valueOf(row) ?? 0;
  return {
    ...column,
    figure: true,
    width: Math.max(least, total.length * DIGIT_WIDTH + PADDING),
    total,
    sortBy,
    cell: row => cell(valueOf(row)),
  };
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
