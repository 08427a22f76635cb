import {MINUTE_MS, addMs} from '@punchwell/rules/calendar';
import {Refusal} from '@punchwell/rules/refusal';
import {cancelCodesFor, checkCode, sendCode} from '../../../accounts/codes.js';
import {describeEmployers} from '../../../accounts/employers.js';
import {holderOfDataCode} from '../dataCodes.js';

// A visitor proves their address with a code, and gets a sealed ticket that the page's forms pass
// along. Neither is a session, and no other route takes them.

const purpose = 'data_request';

export const VISIT_MIN = 30;

/** Mails a code, if the address is someone's. */
export async function invite(ctx, email, language) {
  if (!(await ctx.store.get('users', {email}))) return;
  try {
    await sendCode(ctx, {email, purpose, language, texts: 'privacy.code'});
  } catch (error) {
    // Enough were sent already, and the newest works.
    if (!error.details?.codeSent) throw error;
  }
}

function ticketFor({cipher, clock}, id, email) {
  const until = addMs(clock.now(), VISIT_MIN * MINUTE_MS);
  return cipher.seal({purpose, id, email, until});
}

/** A ticket to one of the address's accounts. `accountsOf` leads from there to the others. */
export async function issueTicket(ctx, {email, code}, ip) {
  // The code isn't used up, so that sending its form twice works. It ends with the visit.
  await checkCode(ctx, {email, purpose, code, ip});
  const person = await ctx.store.get('users', {email});
  if (!person) throw new Refusal('code_expired');
  return ticketFor(ctx, person.id, email);
}

/** The ticket of someone with no email, for the code that a kiosk gave them. */
export const ticketForDataCode = async (ctx, code) =>
  ticketFor(ctx, await holderOfDataCode(ctx, code), null);

/** The `{id, email}` that a ticket was issued to, for as long as it lasts. */
export function readTicket(ctx, ticket) {
  const {id, email, ...visit} = ctx.cipher.unseal(ticket) ?? {};
  const isGood = visit.purpose === purpose && visit.until > ctx.clock.now();
  if (!isGood) throw new Refusal('visit_expired');
  return {id, email};
}

/** A browser may put a typed code back on going Back, so the code mustn't outlast its visit. */
export async function endVisit(ctx, ticket) {
  const {email} = ctx.cipher.unseal(ticket) ?? {};
  if (email) await cancelCodesFor(ctx, {email, purpose});
}

/** The person behind a ticket, as long as the address is still theirs. */
export async function visitorOf(ctx, ticket, db = ctx.store) {
  const person = await db.get('users', {
    ...readTicket(ctx, ticket),
    erasedAt: null,
  });
  if (!person) throw new Refusal('visit_expired');
  return person;
}

/** Each account at a ticket's address, with a ticket of its own that ends at the same time. */
export async function accountsOf(ctx, ticket) {
  const {email} = readTicket(ctx, ticket);
  if (!email) return [];
  const users = await ctx.store.list('users', {email});
  return (await describeEmployers(ctx.store, users)).map(account => ({
    ...account,
    ticket: ctx.cipher.seal({...ctx.cipher.unseal(ticket), id: account.userId}),
  }));
}
