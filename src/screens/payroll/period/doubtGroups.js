import {groupBy} from '@punchwell/rules/totals';

/** A period's warnings and its people's objections, as `[kind, doubts]`. */
export const doubtGroups = ({warnings, confirmations}) => [
  ...groupBy(
    [
      ...confirmations
        .filter(({status}) => status === 'disputed')
        .map(({userId, note}) => ({kind: 'disputed', userId, note})),
      ...warnings,
    ],
    doubt => doubt.kind,
  ),
];
