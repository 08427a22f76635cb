import {Refusal} from '@punchwell/rules/refusal';
import {KINDS} from '../http/kinds.js';
import {scopeOf} from '../access/scope.js';

export const PAGE_SIZE = 1000;

const {date, id, instant} = KINDS;

/** The columns that each list is in order of, with how each is read. */
const ORDERS = {
  entries: {workDate: date, clockIn: instant, id},
  corrections: {workDate: date, createdAt: instant, id},
  sickDays: {date, createdAt: instant, id},
  shifts: {start: instant, id},
};

// Programs that count pages start at 0 or 1, and then follow `next`.
const FIRST_PAGE = [undefined, '0', '1'];

// A page is named by the row before it, so a punch that arrives between two pages repeats nothing.
function rowsAfter(page, order) {
  if (FIRST_PAGE.includes(page)) return [{}];
  const parts = page.split('_');
  const level = {};
  return Object.entries(order).map(([column, read], i) => {
    const value = read(parts[i] ?? '');
    if (!value) throw new Refusal('field_invalid', {field: 'page'});
    const after = {...level, [column]: {gt: value}};
    level[column] = {is: value};
    return after;
  });
}

/**
 * One page of a range's records, earliest first: `{[table], next}`. `span` bounds the first
 * column of the order, where that isn't a date.
 */
export async function listPage(
  {store},
  caller,
  table,
  query,
  span = {gte: query.from, lte: query.to},
) {
  const whose = await scopeOf(store, caller, query);
  const orderBy = Object.keys(ORDERS[table]);
  const [first] = orderBy;
  const where = rowsAfter(query.page, ORDERS[table]).map(after => ({
    ...whose,
    ...after,
    [first]: {...span, ...after[first]},
  }));
  const found = await store.list(table, where, {orderBy, limit: PAGE_SIZE + 1});
  const rows = found.slice(0, PAGE_SIZE);
  const nextPage = () => orderBy.map(column => rows.at(-1)[column]).join('_');
  return {[table]: rows, next: found.length > PAGE_SIZE ? nextPage() : null};
}
