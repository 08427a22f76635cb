import {DATED_KINDS, SYNCED_KINDS, ownerOf} from '@punchwell/rules/records';
import {createAction} from '@reduxjs/toolkit';
import {signedOut} from './session';

/** Rows by kind, from any answer or live event: `{entries: [entry]}`. */
export const recordsReceived = createAction('records/received');
/** Ids by kind: `{shifts: [id]}`. */
export const recordsRemoved = createAction('records/removed');
/** One or more answers of `/sync`, as one. */
export const pageSynced = createAction('records/pageSynced');
/** Everything in a range of older dates: `{range: {from, to, userId}, rows}`. */
export const rangeLoaded = createAction('records/rangeLoaded');
/** The history of an entry as it stood at `revision`: `{id, revision, audit}`. */
export const historyLoaded = createAction('records/historyLoaded');
/** What the phone had stored: `{position, rows}`. */
export const recordsRestored = createAction('records/restored');

const initialState = {
  ...Object.fromEntries(SYNCED_KINDS.map(kind => [kind, {}])),
  cursor: null,
  // Whether a first sync has brought the current records, and whether the team's history is to follow.
  synced: false,
  loadingHistory: false,
  // The phone holds every record from this date on, and in `ranges` before it.
  completeFrom: null,
  ranges: [],
};

/** Answers and events arrive in any order, so a row never replaces a later revision of itself. */
function withRows(state, rowsByKind) {
  let next = state;
  for (const kind of SYNCED_KINDS) {
    let byId = state[kind];
    for (const row of rowsByKind[kind] ?? []) {
      if (!(byId[row.id]?.revision >= row.revision)) {
        if (byId === state[kind]) {
          byId = {...byId};
          next = {...next, [kind]: byId};
        }
        byId[row.id] = row;
      }
    }
  }
  return next;
}

/** A late answer or event mustn't bring back records of someone who has just left this phone. */
function ofPeopleHeld({synced, users}, rowsByKind) {
  const held = {...rowsByKind};
  for (const kind of synced ? DATED_KINDS : []) {
    held[kind] = held[kind]?.filter(row => users[ownerOf(kind, row)]);
  }
  return held;
}

function withoutIds(state, idsByKind) {
  const next = {...state};
  for (const kind of SYNCED_KINDS.filter(each => idsByKind[each]?.length)) {
    next[kind] = {...state[kind]};
    idsByKind[kind].forEach(id => delete next[kind][id]);
  }
  return next;
}

// A plain reducer: Immer's drafts and freezing are slow on a large team's thousands of rows.
export default function records(state = initialState, {type, payload}) {
  switch (type) {
    case recordsReceived.type:
      return withRows(state, ofPeopleHeld(state, payload));
    case recordsRemoved.type:
      return withoutIds(state, payload);
    case pageSynced.type: {
      const before = payload.reset ? initialState : state;
      return {
        ...withoutIds(withRows(before, payload.changes), payload.deleted),
        cursor: payload.cursor,
        synced: true,
        loadingHistory: payload.loading === 'history',
        completeFrom: payload.completeFrom ?? before.completeFrom,
      };
    }
    case rangeLoaded.type:
      return {
        ...withRows(state, ofPeopleHeld(state, payload.rows)),
        ranges: [...state.ranges, payload.range],
      };
    case historyLoaded.type: {
      const entry = state.entries[payload.id];
      return entry?.revision === payload.revision
        ? {
            ...state,
            entries: {...state.entries, [entry.id]: {...entry, ...payload}},
          }
        : state;
    }
    case recordsRestored.type:
      return withRows({...initialState, ...payload.position}, payload.rows);
    case signedOut.type:
      return initialState;
    default:
      return state;
  }
}
