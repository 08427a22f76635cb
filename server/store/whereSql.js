import {translate} from './where.js';

const SIGNS = {is: '=', lt: '<', lte: '<=', gt: '>', gte: '>='};

const joinWith = (word, ifNone) => parts => [
  `(${parts.map(([sql]) => sql).join(` ${word} `) || ifNone})`,
  parts.flatMap(([, bindings]) => bindings),
];

function compare(column, operator, value) {
  if (operator === 'inTable') {
    const [sql, bindings] = whereSql(value.where);
    return [
      `?? in (select ?? from ?? where ${sql})`,
      [column, value.column, value.table, ...bindings],
    ];
  }
  const isNot = operator === 'not';
  if (value === null && (isNot || operator === 'is')) {
    return [isNot ? '?? is not null' : '?? is null', [column]];
  }
  if (Array.isArray(value)) {
    return [
      isNot ? '(?? = any(?)) is not true' : '?? = any(?)',
      [column, value],
    ];
  }
  return [
    `?? ${isNot ? 'is distinct from' : SIGNS[operator]} ?`,
    [column, value],
  ];
}

const SQL = {
  any: joinWith('or', 'false'),
  all: joinWith('and', 'true'),
  compare,
};

/** A `where` as `[sql, bindings]`, for Knex. */
export const whereSql = (where = {}) => translate(where, SQL);
