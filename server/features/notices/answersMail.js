import {isDayOff, statusOf} from '@punchwell/rules/leave';
import {groupBy} from '@punchwell/rules/totals';
import {wordingFor} from './wording.js';

/** The `content` of a mail with the answers that a person's notices point to, as they stand now. */
export async function answersMail(ctx, w, person, notices) {
  const {t, dates} = wordingFor(person);
  const answered = {
    id: notices.map(({recordId}) => recordId),
    status: ['approved', 'rejected'],
  };
  const corrections = await w.tx.list('corrections', answered, {
    orderBy: ['workDate'],
  });
  const days = await w.tx.list('leave', answered, {orderBy: ['date']});
  const leave = groupBy(
    days.filter(day => !isDayOff(day)),
    day => day.requestId + statusOf(day),
  );

  const answers = [
    ...corrections.map(request => ({
      ...request,
      what: t(`notices.answers.kinds.${request.kind}`),
      range: {from: request.workDate, to: request.workDate},
    })),
    ...[...leave.values()].map(own => ({
      ...own[0],
      what: t(`notices.answers.kinds.${own[0].type}`),
      range: {from: own[0].date, to: own.at(-1).date},
    })),
  ];
  if (answers.length === 0) return {};

  const tableOf = answer => ({
    title: answer.what,
    rows: [
      {
        label: dates(answer.range),
        value: t(`notices.answers.outcomes.${statusOf(answer)}`),
      },
      answer.reason && {label: t('notices.reason'), value: answer.reason},
    ].filter(Boolean),
  });
  return {
    content: {
      // It shows on a locked screen, so it doesn't say what was asked for.
      subject:
        answers.length === 1
          ? t(`notices.answers.subjects.${statusOf(answers[0])}`)
          : t('notices.answers.subjects.several', {number: answers.length}),
      paragraphs: answers.map(tableOf),
    },
  };
}
