import {msBetween} from '@punchwell/rules/calendar';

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
