import {MINUTE_MS, addMs} from '@punchwell/rules/calendar';
import {groupBy, groupByPerson} from '@punchwell/rules/totals';
import {QUIET_MS} from '../../mail/notices.js';
import {answersMail} from './answersMail.js';
import {mailAbout, wantsMail} from './mailing.js';
import {scheduleMail} from './scheduleMail.js';

const MAILS = {mailSchedule: scheduleMail, mailAnswers: answersMail};

/** Edits that never pause hold a mail back for no longer than this. */
const MOST_OVERDUE_MS = 25 * MINUTE_MS;
// Few enough that a punch never waits long behind one write.
const PEOPLE_PER_WRITE = 5;

const topicOf = ({kind}) =>
  kind === 'shifts' ? 'mailSchedule' : 'mailAnswers';

function isReady(notices, now) {
  const dueBy = instant => notices.some(({dueAt}) => dueAt <= instant);
  const isQuiet = notices.every(({at}) => addMs(at, QUIET_MS) <= now);
  return dueBy(isQuiet ? now : addMs(now, -MOST_OVERDUE_MS));
}

async function settle(ctx, w, {person, topic}, notices) {
  const {content, kept = []} = wantsMail(person, topic)
    ? await MAILS[topic](ctx, w, person, notices)
    : {};
  if (content) await mailAbout(ctx, w, {person, topic}, content);
  await w.tx.updateEach('notices', kept);
  const done = notices.filter(({id}) => !kept.some(each => each.id === id));
  await w.tx.remove('notices', {id: done.map(({id}) => id)});
}

/** In a write, so that no edit and no other server comes between reading a notice and settling it. */
async function mailPeople(ctx, w, userId) {
  const notices = groupByPerson(
    await w.tx.list('notices', {userId}, {orderBy: ['revision']}),
  );
  for (const person of await w.tx.list('users', {id: [...notices.keys()]})) {
    for (const [topic, own] of groupBy(notices.get(person.id), topicOf)) {
      if (isReady(own, w.now)) await settle(ctx, w, {person, topic}, own);
    }
  }
}

/** Turns the notices that are due into mail. */
export async function mailNotices(ctx) {
  const due = await ctx.store.list(
    'notices',
    {dueAt: {lte: ctx.clock.now()}},
    {columns: ['orgId', 'userId']},
  );
  for (const [orgId, own] of groupBy(due, notice => notice.orgId)) {
    const userIds = [...groupByPerson(own).keys()];
    while (userIds.length > 0 && !ctx.jobs.isStopping()) {
      const some = userIds.splice(0, PEOPLE_PER_WRITE);
      await ctx
        .write(orgId, w => mailPeople(ctx, w, some))
        .catch(err => ctx.log.error({err}, 'Notices could not be mailed yet'));
    }
  }
}
