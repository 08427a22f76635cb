import {Buffer} from 'node:buffer';
import {RECORDS} from '@punchwell/rules/records';
import {Refusal} from '@punchwell/rules/refusal';
import {named, string, whole} from '../http/responses.js';
import {instant} from '../http/schemas.js';

// A receipt is the server's own word that it took a punch: the punch, its entry and that entry's
// requests as they then stood. The phone keeps it, and hands it back if a restore loses the punch.
// It is sealed, so it can be believed, and holds nothing that an erasure would have to reach.

const FORMAT = 'punch receipt 1';

const RECEIPT = named('PunchReceipt', {
  recordedAt: instant,
  arrivedAt: instant,
  revision: whole,
  holder: string,
  sealed: string,
});

/** The schema of an answer that may have a receipt. */
export const receipted = shape => ({
  ...shape,
  title: `${shape.title}WithReceipt`,
  properties: {...shape.properties, receipt: RECEIPT},
});

function withoutPersonal(kind, row) {
  const {personal = {}, notes, names} = RECORDS[kind];
  const columns = [
    ...Object.values(personal).flat(2),
    ...Object.keys({...notes, ...names}),
  ];
  return Object.fromEntries(
    Object.entries(row).filter(([column]) => !columns.includes(column)),
  );
}

/** Names a person by their address, which stays the same if a lost account is added again. */
export const holderOf = ({cipher}, {id, orgId, email}) =>
  cipher.digest(`receipts ${orgId} ${email ?? id}`);

async function receiptFor(ctx, person, clientId) {
  const {store, cipher, clock} = ctx;
  const asOf = clock.now();
  const punch = await store.get('punches', {userId: person.id, clientId});
  if (!punch) return undefined;
  const [entry, requests] = await Promise.all([
    store.get('entries', {id: punch.entryId}),
    store.list(
      'corrections',
      {entryId: punch.entryId},
      {orderBy: ['revision']},
    ),
  ]);
  const content = {
    format: FORMAT,
    holder: holderOf(ctx, person),
    asOf,
    punch,
    entry: withoutPersonal('entries', entry),
    requests: requests.map(row => withoutPersonal('corrections', row)),
  };
  return {
    recordedAt: punch.recordedAt,
    arrivedAt: punch.arrivedAt,
    revision: punch.revision,
    holder: content.holder,
    sealed: cipher.encrypt(JSON.stringify(content)).toString('base64'),
  };
}

/** The `answer` to a punch, with its receipt if its body asked for one. */
export const withReceipt = async (ctx, person, body, answer) =>
  body.withReceipt
    ? {...answer, receipt: await receiptFor(ctx, person, body.clientId ?? null)}
    : answer;

/** What a receipt says. Refuses whatever this server's key didn't seal as one. */
export function openReceipt({cipher}, sealed) {
  try {
    const content = JSON.parse(cipher.decrypt(Buffer.from(sealed, 'base64')));
    if (content.format === FORMAT) return content;
  } catch {
    // Refused below.
  }
  throw new Refusal('receipt_unreadable');
}
