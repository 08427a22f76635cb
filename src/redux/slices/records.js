import {DATED_KINDS, SYNCED_KINDS, ownerOf} from '@punchwell/rules/records';
import {createAction} from '@reduxjs/toolkit';
import * as byPerson from '../rowsByPerson';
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
/** What the phone had stored: `{position, rows, restoring}`. */
export const recordsRestored = createAction('records/restored');
/** The stored rows, by kind, that `restoring` said were to follow. */
export const restRestored = createAction('records/restRestored');

const {isByPerson, replaces} = byPerson;

const initialState = {
  ...Object.fromEntries(
    SYNCED_KINDS.map(kind => [kind, isByPerson(kind) ? new Map() : {}]),
  ),
  cursor: null,
  // Whether a first sync has brought the current records, and whether the team's history is to follow.
  synced: false,
  loadingHistory: false,
  // Whether some of the team's rows are still being read from the phone's storage.
  restoring: false,
  // The phone holds every record from this date on, and in `ranges` before it.
  completeFrom: null,
  ranges: [],
};

const byId = {
  withRows(held, rows) {
    let next = held;
    for (const row of rows) {
      if (!replaces(row, next[row.id])) continue;
      if (next === held) next = {...held};
      next[row.id] = row;
    }
    return next;
  },
  withoutIds(held, ids) {
    const next = {...held};
    ids.forEach(id => delete next[id]);
    return next;
  },
};

/** Makes the function that does `change` to each kind that is given a list. */
const forKinds = change => (state, listsByKind) => {
  let next = state;
  for (const kind of SYNCED_KINDS.filter(each => listsByKind[each]?.length)) {
    const table = isByPerson(kind) ? byPerson : byId;
    const held = table[change](state[kind], listsByKind[kind]);
    if (held !== state[kind]) next = {...next, [kind]: held};
  }
  return next;
};

const withRows = forKinds('withRows');
const withoutIds = forKinds('withoutIds');

/** A late answer or event mustn't bring back records of someone who has just left this phone. */
function ofPeopleHeld({synced, users}, rowsByKind) {
  const held = {...rowsByKind};
  for (const kind of synced ? DATED_KINDS : []) {
    held[kind] = held[kind]?.filter(row => users[ownerOf(kind, row)]);
  }
  return held;
}

function withHistory(state, history) {
  const entry = byPerson.findRow(state.entries, history.id);
  if (entry?.revision !== history.revision) return state;
  const own = state.entries
    .get(entry.userId)
    .map(each => (each === entry ? {...entry, ...history} : each));
  return {...state, entries: new Map(state.entries).set(entry.userId, own)};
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
    case historyLoaded.type:
      return withHistory(state, payload);
    case recordsRestored.type: {
      const {position, rows, restoring = false} = payload;
      return withRows({...initialState, ...position, restoring}, rows);
    }
    case restRestored.type:
      return withRows({...state, restoring: false}, payload);
    case signedOut.type:
      return initialState;
    default:
      return state;
  }
}
