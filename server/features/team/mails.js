import {RATES, checkRateLimit, countUse} from '../../rateLimits.js';
import {composeMail} from '../../mail/compose.js';
import {queueMail} from '../../mail/outbox.js';
import {isStrangerFlooded} from '../../mail/strangers.js';
import {translator} from '../../translations/index.js';

/** The subject of `RATES.orgMailsTo`. */
export const countedAs = (kind, {orgId, email}) => `${kind} ${orgId} ${email}`;

/**
 * Counts a mail, and says whether its address has had enough for today. The mail is then dropped
 * in silence, since a refusal would tell one employer of another's invitations.
 */
async function hasHadEnough(ctx, kind, person) {
  const own = await countUse(ctx, RATES.orgMailsTo, countedAs(kind, person));
  return own.left < 0 || isStrangerFlooded(ctx, person);
}

/** A mail about a person's account, or null if their address has had enough. It is counted in `ctx.store`. */
export async function accountMail(ctx, kind, person, org) {
  if (await hasHadEnough(ctx, kind, person)) return null;
  const {name, email, locale} = person;
  const url = ctx.settings.PUBLIC_URL;
  const values = {name, email, org: org.name, url, host: new URL(url).host};
  const context = org.usesKiosks ? 'kiosk' : undefined;
  const t = key => translator(locale)(`team.${key}`, {...values, context});
  const button = {
    label: t('invitation.join'),
    url: `${url}/join?lang=${locale}`,
  };
  return {
    to: email,
    ...composeMail({
      language: locale,
      subject: t(`${kind}.subject`),
      heading: t(`${kind}.heading`),
      paragraphs: [
        t(`${kind}.what`),
        ...(kind === 'invitation' ? [button] : []),
        t(`${kind}.next`),
      ],
      footnote: t('privacy'),
    }),
  };
}

/** Mails a person word of a changed address. The change holds whether or not it arrives. */
export async function mailPerson(ctx, w, kind, person) {
  if (!person.email) return;
  const counting = {...ctx, store: w.tx};
  await checkRateLimit(counting, RATES.invitations, w.orgId);
  const mail = await accountMail(counting, kind, person, await w.org());
  if (mail) await queueMail(ctx, w, person.id, mail);
}
