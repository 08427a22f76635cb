import {KINDS} from '../../http/kinds.js';

// A sync runs in rounds, each over the revisions in (since, upTo]. A cursor names the round's
// last revision, that revision's stamp and the role that it was read with. While the round has
// pages left, it also says where the next one starts.

const ROUND = /^(\d{1,15})_([0-9a-f]+)_(employee|manager)(?:_(.+))?$/;
const REST = /^(\d{1,15})_([\d-]+)_(\d)_(\d{1,15})_([0-9a-f-]+)$/;

export function writeCursor({upTo, stamp, role, since, from, after}) {
  const rest = after && [since, from, after.source, after.revision, after.id];
  return [upTo, stamp, role, ...(rest ?? [])].join('_');
}

/** The round that a cursor describes, or null if it isn't one of ours. */
export function readCursor(cursor = '') {
  const [, upTo, stamp, role, rest] = cursor.match(ROUND) ?? [];
  if (!upTo) return null;
  const round = {upTo: Number(upTo), stamp, role};
  if (!rest) return round;

  const [, since, from, source, revision, id] = rest.match(REST) ?? [];
  if (!since || !KINDS.date(from) || !KINDS.id(id)) return null;
  const after = {source: Number(source), revision: Number(revision), id};
  return {...round, since: Number(since), from, after};
}
