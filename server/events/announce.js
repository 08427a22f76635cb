import {SHAPES, inShape} from '../http/shapes.js';

const SHARED_KINDS = ['orgs', 'sites'];

/** The person whom a record is about, or null if the whole organisation shares it. */
export function ownerOf(table, row) {
  if (SHARED_KINDS.includes(table)) return null;
  return table === 'users' ? row.id : (row.userId ?? null);
}

// Beyond this, one sync costs a phone less than an event for each.
const MOST_ENTRY_EVENTS = 25;

/** Tells phones about the rows that one write has committed. */
export async function announce(events, orgId, changes) {
  const rowsOf = kind =>
    changes.filter(({table}) => table === kind).map(({row}) => row);

  // First, so that someone who just lost their role or their access hears nothing more.
  await events.recheck(rowsOf('users').map(({id}) => id));

  const entries = rowsOf('entries');
  const sent = entries.length > MOST_ENTRY_EVENTS ? [] : entries;
  sent.forEach(entry =>
    events.emit(entry, 'entry:changed', inShape(SHAPES.entries, entry)),
  );

  const rest = changes.filter(({row}) => !sent.includes(row));
  if (rest.some(({table}) => SHARED_KINDS.includes(table))) {
    events.emitToAll(orgId, 'records:changed');
  } else if (rest.length > 0) {
    const userId = rest.map(({table, row}) => ownerOf(table, row));
    events.emit({orgId, userId}, 'records:changed');
  }
}
