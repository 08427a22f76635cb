import {randomUUID} from 'node:crypto';
import {DAY_MS, addMs} from '@punchwell/rules/calendar';
import {
  ENDED_KIOSK_DAYS,
  PAIRING_CODE_LENGTH,
  PAIRING_MS,
} from '@punchwell/rules/kiosks';
import {Refusal} from '@punchwell/rules/refusal';
import {lockPermitted} from '../../access/guard.js';
import {checkSite, find} from '../../access/scope.js';
import {noteAccessChange} from '../../accounts/accessChanges.js';
import {hashOfToken, inFours, randomLetters} from '../../accounts/tokens.js';
import {newKioskToken} from '../../kiosks/tokens.js';
import {RATES, checkRateLimit, refundRateLimit} from '../../rateLimits.js';
import {saveOnce} from '../../saveOnce.js';

const codeHashOf = ({cipher}, code) => cipher.digest(`pairing ${code}`);

const NO_CODE = {codeHash: null, codeExpiresAt: null};

function withStatus(kiosk) {
  const status = kiosk.pairedAt ? 'paired' : 'unpaired';
  return {...kiosk, status: kiosk.endedAt ? 'ended' : status};
}

const change = async ({tx}, {id}, changes) =>
  withStatus((await tx.update('kiosks', {id}, changes))[0]);

const writeKiosk = (ctx, {user, session}, work) =>
  ctx.write(user.orgId, async w => {
    await lockPermitted(ctx, w.tx, session, 'manageSites');
    return work(w);
  });

const findKiosk = (w, id) => find(w.tx, 'kiosks', {id, orgId: w.orgId});

export async function listKiosks({store, clock}, {orgId}) {
  const lately = {gt: addMs(clock.now(), -ENDED_KIOSK_DAYS * DAY_MS)};
  const kiosks = await store.list(
    'kiosks',
    [null, lately].map(endedAt => ({orgId, endedAt})),
    {orderBy: ['name', 'createdAt']},
  );
  return kiosks.map(withStatus);
}

/** A tablet that has never been seen may have lost the answer to its pairing, so it can start again. */
async function withNewCode(ctx, w, kiosk) {
  if (kiosk.endedAt) throw new Refusal('not_found');
  if (kiosk.seenAt) throw new Refusal('kiosk_paired');
  const code = randomLetters(PAIRING_CODE_LENGTH);
  const saved = await change(w, kiosk, {
    codeHash: codeHashOf(ctx, code),
    codeExpiresAt: addMs(w.now, PAIRING_MS),
    tokenHash: null,
    pairedAt: null,
  });
  return {...saved, code: inFours(code)};
}

async function saveKiosk(w, fields, earlier) {
  const {name, retired} = await checkSite(w, fields.siteId);
  if (retired) throw new Refusal('site_retired', {field: 'siteId', site: name});
  const row = {id: randomUUID(), orgId: w.orgId, createdAt: w.now, ...fields};
  return earlier ? change(w, earlier, fields) : w.tx.insert('kiosks', row);
}

export const addKiosk = (ctx, caller, body) =>
  writeKiosk(ctx, caller, async w => {
    const save = (fields, earlier) => saveKiosk(w, fields, earlier);
    const kiosk = await saveOnce(w, 'kiosks', [caller.user.id], body, save);
    if (!(await w.org()).usesKiosks) {
      await w.update('orgs', w.orgId, {usesKiosks: true});
    }
    return withNewCode(ctx, w, kiosk);
  });

export const renewCode = (ctx, caller, id) =>
  writeKiosk(ctx, caller, async w =>
    withNewCode(ctx, w, await findKiosk(w, id)),
  );

export const endKiosk = (ctx, caller, id) =>
  writeKiosk(ctx, caller, async w => {
    const kiosk = await findKiosk(w, id);
    if (kiosk.endedAt) return withStatus(kiosk);
    await noteAccessChange(w, null, 'kiosk', {id});
    return change(w, kiosk, {...NO_CODE, endedAt: w.now});
  });

/** Uses up a pairing code, which the network `ip` sent, and gives its kiosk with a token. */
export async function pairKiosk(ctx, code, ip) {
  await checkRateLimit(ctx, RATES.pairings, ip);
  const now = ctx.clock.now();
  const token = newKioskToken();
  const [kiosk] = await ctx.store.update(
    'kiosks',
    {codeHash: codeHashOf(ctx, code), codeExpiresAt: {gt: now}, endedAt: null},
    {...NO_CODE, tokenHash: hashOfToken(token), pairedAt: now},
  );
  if (!kiosk) throw new Refusal('pairing_code_wrong', {field: 'code'});
  await refundRateLimit(ctx, RATES.pairings, ip);
  return {...kiosk, token};
}
