import {msBetween} from '@punchwell/rules/calendar';
import {MOST_PUNCHES_CHECKED, RECEIPT_LIFE_MS} from '@punchwell/rules/restores';

const FORMAT_VERSION = 1;
const PREFIX = 'receipts/';

const keyOf = ({userId, clientId}) => `${PREFIX}${userId}/${clientId}`;

const byArrival = (a, b) =>
  msBetween(b.arrivedAt, a.arrivedAt) || a.revision - b.revision;

function read(text) {
  try {
    const {version, ...receipt} = JSON.parse(text);
    return version === FORMAT_VERSION ? [receipt] : [];
  } catch {
    return [];
  }
}

export const isExpired = ({arrivedAt}, now) =>
  msBetween(arrivedAt, now) > RECEIPT_LIFE_MS;

/** Puts these receipts' names to `ask`, in batches. Gives its last answer, with all that are `missing` as a set. */
export async function askMissing(ask, receipts) {
  const unchecked = receipts.map(({clientId}) => clientId);
  const missing = new Set();
  let answer;
  do {
    answer = await ask(unchecked.splice(0, MOST_PUNCHES_CHECKED));
    answer.missing.forEach(clientId => missing.add(clientId));
  } while (unchecked.length > 0);
  return {...answer, missing};
}

/** The server's receipts for the punches of everyone who has used this phone. */
export function openReceipts({storage}) {
  const keysUnder = async prefix =>
    (await storage.getAllKeys()).filter(key => key.startsWith(prefix));

  return {
    /** Oldest first. */
    async list() {
      const stored = await storage.getMany(await keysUnder(PREFIX));
      return Object.values(stored).flatMap(read).sort(byArrival);
    },
    keep: receipt =>
      storage.setItem(
        keyOf(receipt),
        JSON.stringify({version: FORMAT_VERSION, ...receipt}),
      ),
    remove: receipts => storage.removeMany(receipts.map(keyOf)),
    wipe: async userId =>
      storage.removeMany(await keysUnder(`${PREFIX}${userId}/`)),
  };
}
