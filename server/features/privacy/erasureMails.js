import {FIRST_DATE, LAST_DATE, addDays} from '@punchwell/rules/calendar';
import {withBasicCodes} from '@punchwell/rules/payCodes';
import {workDateOf} from '@punchwell/rules/payRules';
import {referenceOf} from '@punchwell/rules/privacy';
import {totalsOf} from '@punchwell/rules/totals';
import {managersOf} from '../../access/scope.js';
import {composeMail} from '../../mail/compose.js';
import {within} from '../../record/entries.js';
import {TAKEN, countPendingLeave} from '../../record/leave.js';
import {CSV_TYPE} from '../../record/spreadsheetText.js';
import {timesheetCsv} from '../../record/timesheetCsv.js';
import {translator} from '../../translations/index.js';
import {dateText, describeReceipt} from './wording.js';

// Two monthly payrolls.
const STATEMENT_DAYS = 62;
const ALL_TIME = {from: FIRST_DATE, to: LAST_DATE};

const duration = min =>
  min < 60 ? `${min} min` : `${Math.floor(min / 60)} h ${min % 60} min`;

/** A person's hours in a range as `{summary, attachments}`, or null if they have none. */
async function readHours(w, userId, range, language) {
  const org = await w.org();
  const dated = within(range);
  const standing = ['counted', 'held'];
  const entries = await w.tx.list('entries', {
    userId,
    workDate: dated,
    standing,
  });
  const leave = await w.tx.list('leave', {userId, date: dated, ...TAKEN});
  const totals = totalsOf(entries, leave);
  if (entries.length + leave.length === 0) return null;

  const t = translator(language);
  const sheet = {
    org,
    whose: {id: userId},
    ...range,
    layout: 'entries',
    language,
  };
  let content = '';
  for await (const piece of timesheetCsv(w.tx, sheet)) content += piece;
  return {
    summary: {
      rows: [
        {label: t('privacy.mail.worked'), value: duration(totals.workedMin)},
        ...withBasicCodes(totals.hours).map(({code, minutes}) => ({
          label: t(`payCodes.${code}`),
          value: duration(minutes),
        })),
        {label: t('privacy.mail.sickDays'), value: totals.sickDays},
      ],
    },
    attachments: [
      {filename: t('privacy.mail.file'), contentType: CSV_TYPE, content},
    ],
  };
}

async function prepareReceipt({settings}, w, person, request) {
  const {scope, source, mailLanguage: language} = request;
  const t = translator(language);
  const org = await w.org();
  const hours =
    scope === 'account'
      ? await readHours(w, person.id, ALL_TIME, language)
      : null;

  return erased => {
    const {title, facts, counts, former} = describeReceipt(
      erased,
      org,
      language,
    );
    const paragraphs = [
      t(`privacy.mail.asked.${source}`, {org: org.name}),
      {rows: facts},
      {title: t('privacy.receipt.erased'), rows: counts},
      scope === 'account' ? former : t(`privacy.erasures.${scope}.follows`),
      hours && t('privacy.mail.ownHours'),
      hours?.summary,
    ];
    return {
      to: person.email,
      attachments: hours?.attachments,
      ...composeMail({
        language,
        subject: t('privacy.mail.subject', {reference: referenceOf(erased)}),
        heading: title,
        paragraphs: paragraphs.filter(Boolean),
        footnote: t('team.privacy', {url: settings.PUBLIC_URL}),
      }),
    };
  };
}

async function countUnsettled(tx, userId) {
  const pending = {userId, status: 'pending'};
  return (
    (await tx.count('entries', {userId, inReview: true})) +
    (await tx.count('corrections', pending)) +
    (await countPendingLeave(tx, {userId}))
  );
}

async function prepareStatement(w, person, {email, locale: language}) {
  const {id, name} = person;
  const t = translator(language);
  const to = workDateOf(await w.org(), w.now);
  const from = addDays(to, 1 - STATEMENT_DAYS);
  const hours = await readHours(w, id, {from, to}, language);
  // Someone with no address can be given their own record only by a manager.
  const toHandOver = person.email
    ? null
    : await readHours(w, id, ALL_TIME, language);
  const count = await countUnsettled(w.tx, id);
  const period = {from: dateText(from, language), to: dateText(to, language)};

  return erased => ({
    to: email,
    attachments: [
      ...(hours?.attachments ?? []),
      ...(toHandOver?.attachments ?? []).map(file => ({
        ...file,
        filename: t('privacy.statement.handOverFile'),
      })),
    ],
    ...composeMail({
      language,
      subject: t('privacy.statement.subject', {name}),
      paragraphs: [
        t('privacy.statement.what', {name, number: erased.formerNumber}),
        t(`privacy.statement.${hours ? 'hours' : 'noHours'}`, period),
        hours?.summary,
        toHandOver &&
          t('privacy.statement.handOver', {
            file: t('privacy.statement.handOverFile'),
          }),
        count > 0 && t('privacy.statement.unsettled', {count}),
      ].filter(Boolean),
      footnote: t('privacy.statement.once', {reference: referenceOf(erased)}),
    }),
  });
}

/**
 * Reads what a request's mails need while it is still there: the person's receipt and, when they
 * leave, each manager's statement. Answers with a function from the erased request to the mails.
 */
export async function prepareErasureMails(ctx, w, person, request) {
  if (!request.mailLanguage) return () => [];
  const drafts = person.email
    ? [await prepareReceipt(ctx, w, person, request)]
    : [];
  if (request.scope === 'account') {
    for (const manager of await w.tx.list('users', managersOf(w.orgId))) {
      drafts.push(await prepareStatement(w, person, manager));
    }
  }
  return erased => drafts.map(draft => draft(erased));
}
