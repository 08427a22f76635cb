import {RATES, checkRateLimit} from '../../rateLimits.js';
import {composeMail} from '../../mail/compose.js';
import {queueMail} from '../../mail/outbox.js';
import {translator} from '../../translations/index.js';

/** Mails a person an `invitation` or `addressChanged`. Their account works whether or not it arrives. */
export async function mailPerson(ctx, w, kind, {id, name, email, locale}) {
  await checkRateLimit({...ctx, store: w.tx}, RATES.invitations, w.orgId);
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
