import {RECORDS} from '@punchwell/rules/records';
import {Refusal} from '@punchwell/rules/refusal';
import {startsWithin} from '@punchwell/rules/shifts';
import {askedFor, checkRangeQuery} from '../access/scope.js';
import {KINDS} from '../http/kinds.js';
import {within} from './entries.js';

export const PAGE_SIZE = 1000;

/** The columns that put a kind's rows in one order, with no ties. */
export const orderColumns = kind => [...(RECORDS[kind].order ?? []), 'id'];

/** The `where` for a kind's records on the dates of a range. */
export function onDates(org, kind, range) {
  const {date, instant} = RECORDS[kind];
  return date ? {[date]: within(range)} : {[instant]: startsWithin(org, range)};
}

/** The alternatives of a `where` for a kind's records that still need someone. */
export const unsettled = kind =>
  Object.entries(RECORDS[kind].unsettled ?? {}).map(([column, value]) => ({
    [column]: value,
  }));

// Programs that count pages start at 0 or 1, and then follow `next`.
const FIRST_PAGE = [undefined, '0', '1'];

// A page is named by the row before it, so a punch that arrives between two pages repeats nothing.
function rowBefore(page, kind) {
  if (FIRST_PAGE.includes(page)) return undefined;
  const readers = {[RECORDS[kind].date]: KINDS.date, id: KINDS.id};
  const parts = page.split('_');
  return orderColumns(kind).map((column, i) => {
    const value = (readers[column] ?? KINDS.instant)(parts[i] ?? '');
    if (!value) throw new Refusal('field_invalid', {field: 'page'});
    return value;
  });
}

/** One page of a range's records that meet `where`, earliest first: `{[kind], next}`. */
export async function listPage({store}, caller, kind, query, where) {
  await checkRangeQuery(store, caller, query);
  const org =
    RECORDS[kind].instant && (await store.get('orgs', {id: caller.orgId}));
  const orderBy = orderColumns(kind);
  const found = await store.list(
    kind,
    {...askedFor(caller, kind, query), ...onDates(org, kind, query), ...where},
    {orderBy, after: rowBefore(query.page, kind), limit: PAGE_SIZE + 1},
  );
  const rows = found.slice(0, PAGE_SIZE);
  const nextPage = () => orderBy.map(column => rows.at(-1)[column]).join('_');
  return {[kind]: rows, next: found.length > PAGE_SIZE ? nextPage() : null};
}
