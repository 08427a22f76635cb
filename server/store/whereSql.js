import {remembered} from '@punchwell/rules/remembered';
import pg from 'pg';
import {translate} from './where.js';

const SIGNS = {is: '=', lt: '<', lte: '<=', gt: '>', gte: '>='};

/** The name of a table or a column, as SQL. */
export const quoted = remembered(pg.escapeIdentifier);

const joinWith = (word, ifNone) => parts =>
  `(${parts.join(` ${word} `) || ifNone})`;

function compare(column, operator, value, bind) {
  if (operator === 'inTable') {
    const others = `${quoted(value.table)} where ${whereSql(value.where, bind)}`;
    return `${column} in (select ${quoted(value.column)} from ${others})`;
  }
  const isNot = operator === 'not';
  if (value === null && (isNot || operator === 'is')) {
    return `${column} ${isNot ? 'is not null' : 'is null'}`;
  }
  if (Array.isArray(value)) {
    const isListed = `${column} = any(${bind(value)})`;
    return isNot ? `(${isListed}) is not true` : isListed;
  }
  return `${column} ${isNot ? 'is distinct from' : SIGNS[operator]} ${bind(value)}`;
}

const [any, all] = [joinWith('or', 'false'), joinWith('and', 'true')];

/** A `where` as SQL. `bind(value)` gives the parameter that stands for a value. */
export const whereSql = (where = {}, bind) =>
  translate(where, {
    any,
    all,
    compare: (column, operator, value) =>
      compare(quoted(column), operator, value, bind),
  });
