import {isUninvited} from '@punchwell/rules/mail';
import {composeMail} from '../../mail/compose.js';
import {queueMail} from '../../mail/outbox.js';
import {isStrangerFlooded} from '../../mail/strangers.js';
import {translator} from '../../translations/index.js';
import {stopAddress} from './stopping.js';

export const wantsMail = (person, topic) =>
  Boolean(person.active && person.email && person[topic]) &&
  !isUninvited(person);

/** Queues a mail of one of the `MAIL_TOPICS`, which says how to get no more of them. */
export async function mailAbout(ctx, w, {person, topic}, content) {
  if (await isStrangerFlooded({...ctx, store: w.tx}, person)) return;
  const {attachments, ...words} = content;
  const t = translator(person.locale);
  const org = await w.org();
  const url = stopAddress(ctx, person, topic);
  await queueMail(ctx, w, person.id, {
    to: person.email,
    ...composeMail({
      ...words,
      language: person.locale,
      footnote: t('notices.footnote', {org: org.name}),
      footLink: {label: t('notices.stop.link'), url},
    }),
    attachments,
    headers: {
      'List-Unsubscribe': {prepared: true, value: `<${url}>`},
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
    },
  });
}
