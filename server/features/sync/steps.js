import {can} from '@punchwell/rules/access';
import {FIRST_DATE, LAST_DATE, addDays} from '@punchwell/rules/calendar';
import {DATED_KINDS, RECORDS, SYNCED_KINDS} from '@punchwell/rules/records';
import {visibleTo} from '../../access/scope.js';
import {onDates, orderColumns, unsettled} from '../../record/lists.js';
import {and} from '../../store/where.js';

// A round is a list of steps, each `{table, where, orderBy}`. No row is in two of them, and each
// follows an index, so a page costs the same wherever in the round it lies.

const settled = kind =>
  Object.fromEntries(
    Object.entries(RECORDS[kind].unsettled ?? {}).map(([column, value]) => [
      column,
      {not: value},
    ]),
  );

const sentTo = (actor, {drafts}, kind, owner) => ({
  ...visibleTo(actor, kind, owner),
  ...(RECORDS[kind].draftsWith && !drafts && {draft: false}),
});

/** What the first screens need comes first: the caller's own, the last two days and the unsettled. */
function firstSteps(actor, org, round) {
  const {from, today} = round;
  const dated = (kind, first, last) =>
    onDates(org, kind, {from: first, to: last});
  const current = kind => dated(kind, addDays(today, -1), today);
  const notCurrent = kind => [
    dated(kind, FIRST_DATE, addDays(today, -2)),
    dated(kind, addDays(today, 1), LAST_DATE),
  ];
  const recent = kind => dated(kind, from, LAST_DATE);
  const own = kind => ({[RECORDS[kind].owner]: actor.id});
  const others = kind => ({[RECORDS[kind].owner]: {not: actor.id}});

  const step = (kind, ...wheres) => ({
    table: kind,
    where: and(sentTo(actor, round, kind), ...wheres),
    orderBy: orderColumns(kind),
    loading: 'current',
  });
  const undated = SYNCED_KINDS.filter(kind => !DATED_KINDS.includes(kind));
  const ofTeam = DATED_KINDS.filter(kind => can(actor, RECORDS[kind].seenWith));

  return [
    ...undated.map(kind => step(kind)),
    ...DATED_KINDS.map(kind =>
      step(kind, own(kind), [recent(kind), ...unsettled(kind)]),
    ),
    ...ofTeam.flatMap(kind => [
      step(kind, others(kind), current(kind)),
      step(kind, others(kind), notCurrent(kind), unsettled(kind)),
    ]),
    ...ofTeam.map(kind => ({
      ...step(
        kind,
        others(kind),
        notCurrent(kind),
        settled(kind),
        recent(kind),
      ),
      loading: 'history',
    })),
  ];
}

function laterSteps(actor, round) {
  const {since, upTo} = round;
  const step = (table, visible) => ({
    table,
    where: and(visible, {revision: {gt: since, lte: upTo}}),
    orderBy: ['revision', 'id'],
  });
  const deletions = SYNCED_KINDS.map(kind => ({
    kind,
    ...sentTo(actor, round, kind, 'userId'),
  }));
  return [
    ...SYNCED_KINDS.map(kind => step(kind, sentTo(actor, round, kind))),
    step('syncDeletions', and({orgId: actor.orgId}, deletions)),
  ];
}

export const stepsOf = (actor, org, round) =>
  round.from ? firstSteps(actor, org, round) : laterSteps(actor, round);
