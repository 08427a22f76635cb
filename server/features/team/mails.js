import {RATES, checkRateLimit, countUse} from '../../rateLimits.js';
import {composeMail} from '../../mail/compose.js';
import {queueMail} from '../../mail/outbox.js';
import {translator} from '../../translations/index.js';

/**
 * Counts a mail, and says whether its address has had enough for today. The mail is then dropped
 * in silence, since a refusal would tell one employer of another's invitations.
 */
async function hasHadEnough(ctx, kind, {id, orgId, email}) {
  const own = await countUse(
    ctx,
    RATES.orgMailsTo,
    `${kind} ${orgId} ${email}`,
  );
  if (own.left < 0) return true;
  // Other organisations can't crowd out word about an account that is in use.
  if (await ctx.store.get('sessions', {userId: id})) return false;
  const mailbox = email.replace(/\+.*@/, '@');
  return (await countUse(ctx, RATES.mailsTo, mailbox)).left < 0;
}

/** Mails a person an `invitation`, or word of a changed address. Their account works whether or not it arrives. */
export async function mailPerson(ctx, w, kind, person) {
  const {id, name, email, locale} = person;
  if (!email) return;
  const counting = {...ctx, store: w.tx};
  await checkRateLimit(counting, RATES.invitations, w.orgId);
  if (await hasHadEnough(counting, kind, person)) return;
  const org = await w.org();
  const t = translator(locale);
  const values = {name, email, org: org.name, url: ctx.settings.PUBLIC_URL};
  await queueMail(ctx, w, id, {
    to: email,
    ...composeMail({
      language: locale,
      subject: t(`team.${kind}.subject`, values),
      heading: t(`team.${kind}.heading`, values),
      paragraphs: [
        t(`team.${kind}.what`, values),
        t(`team.${kind}.next`, values),
      ],
      footnote: t('team.privacy', values),
    }),
  });
}
