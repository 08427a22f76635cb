import {SYNCED_KINDS} from '@punchwell/rules/records';
import {ok} from './assertions.js';

/** Keeps what `/sync` sends a person, as their phone does. `asking` is added to its query. */
export function createPhone(person, {asking} = {}) {
  const records = new Map(SYNCED_KINDS.map(kind => [kind, new Map()]));
  let since;

  async function page(client = person) {
    const answer = await ok(
      client.get('/sync', {...asking, ...(since && {since})}),
    );
    for (const [kind, rows] of records) {
      if (answer.reset) rows.clear();
      answer.changes[kind].forEach(row => rows.set(row.id, row));
      answer.deleted[kind].forEach(id => rows.delete(id));
    }
    since = answer.cursor;
    return answer;
  }

  return {
    page,

    /** Asks until there is no more, and gives the pages. */
    async sync(client) {
      const pages = [await page(client)];
      while (pages.at(-1).more) pages.push(await page(client));
      return pages;
    },

    /** One kind's rows, in order of id. */
    rows: kind =>
      [...records.get(kind).values()].sort((a, b) => (a.id < b.id ? -1 : 1)),
  };
}
