import {RATES, spend} from '../../access/limits.js';
import {composeMail} from '../../mail/compose.js';
import {translator} from '../../translations/index.js';

async function send(ctx, org, kind, {name, email, locale}) {
  await spend(ctx, RATES.invitations, org.id);
  const t = translator(locale);
  const values = {name, email, org: org.name, url: ctx.settings.PUBLIC_URL};
  await ctx.mailer.send({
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

/** Mails a person an `invitation` or `addressChanged`. Their account works whether or not it arrives. */
export const mailAfterCommit = (ctx, w, kind, person) =>
  w.afterCommit(async () => {
    const org = await w.org();
    ctx.jobs.background(`mail ${kind}`, () => send(ctx, org, kind, person));
  });
