import {RECORDS, SYNCED_KINDS} from '@punchwell/rules/records';

/** Sends phones again each record that carries the name of a person, or of a list of them, once it has changed. */
export async function resendName(w, personId) {
  for (const kind of SYNCED_KINDS.filter(each => RECORDS[each].names)) {
    const columns = Object.values(RECORDS[kind].names);
    await w.updateWhere(
      kind,
      columns.map(column => ({[column]: personId})),
      {},
    );
  }
}
