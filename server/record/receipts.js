import {Buffer} from 'node:buffer';
import {deflateSync, inflateSync} from 'node:zlib';
import {RECORDS} from '@punchwell/rules/records';
import {Refusal} from '@punchwell/rules/refusal';
import {comparable} from '@punchwell/rules/words';
import {named, string, whole} from '../http/responses.js';
import {id, instant} from '../http/schemas.js';

// A receipt is the server's own word that it took a punch: its entry as it then stood, with its
// punches and requests. The phone keeps it, and hands it back if a restore loses the punch.
// It is sealed, so it can be believed, and holds nothing that an erasure would have to reach.

const FORMAT = 'punch receipt 1';

const RECEIPT = named('PunchReceipt', {
  entryId: id,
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

/** Names a person by what stays the same if a lost account is added again: their address, or else their name. */
export const holderOf = ({cipher}, {orgId, email, name}) =>
  cipher.digest(`receipts ${orgId} ${email ?? comparable(name)}`);

async function receiptFor(ctx, person, entryId, clientId) {
  const {store, cipher, clock} = ctx;
  const asOf = clock.now();
  const inOrder = {orderBy: ['revision']};
  // Read first, so that the entry shows every one of them.
  const punches = await store.list('punches', {entryId}, inOrder);
  const punch = punches.find(each => each.clientId === clientId);
  if (!punch) return undefined;
  const [entry, requests] = await Promise.all([
    store.get('entries', {id: entryId}),
    store.list('corrections', {entryId}, inOrder),
  ]);
  const content = {
    format: FORMAT,
    holder: holderOf(ctx, person),
    asOf,
    punches,
    entry: withoutPersonal('entries', entry),
    requests: requests.map(row => withoutPersonal('corrections', row)),
  };
  return {
    entryId,
    recordedAt: punch.recordedAt,
    arrivedAt: punch.arrivedAt,
    revision: punch.revision,
    holder: content.holder,
    sealed: cipher
      .encrypt(deflateSync(JSON.stringify(content)))
      .toString('base64'),
  };
}

/** The `answer` to a punch, which is its entry or its request, with a receipt if its body asked. */
export async function withReceipt(ctx, person, body, answer) {
  if (!body.withReceipt) return answer;
  const entryId = answer.entryId ?? answer.id;
  const receipt = await receiptFor(ctx, person, entryId, body.clientId);
  return {...answer, receipt};
}

/** A receipt from before punches had a source came from a phone. */
const withSources = ({entry, punches, ...rest}) => ({
  ...rest,
  entry: {source: entry.clientId ? 'phone' : null, ...entry},
  punches: punches.map(punch => ({source: 'phone', ...punch})),
});

/** What a receipt says. Refuses whatever this server's key didn't seal as one. */
export function openReceipt({cipher}, sealed) {
  try {
    const packed = cipher.decrypt(Buffer.from(sealed, 'base64'));
    const content = JSON.parse(inflateSync(packed));
    if (content.format === FORMAT) return withSources(content);
  } catch {
    // Refused below.
  }
  throw new Refusal('receipt_unreadable');
}
