import {canReview, rolesThatCan} from '@punchwell/rules/access';
import {isAskedAbout} from '@punchwell/rules/attendance';
import {wallClock} from '@punchwell/rules/calendar';
import {withTimeFlags} from '@punchwell/rules/flags';
import {leaveRequests} from '@punchwell/rules/leavePlan';
import {groupBy, groupByPerson} from '@punchwell/rules/totals';
import {unsettled} from '../../record/lists.js';
import {and} from '../../store/where.js';
import {translator} from '../../translations/index.js';
import {mailAbout, wantsMail} from './mailing.js';

/** Nobody is mailed earlier in the organisation's day. */
const FROM_TIME = '07:00';

/** By kind, the person whom each thing in Review is about. */
async function readWaiting(db, org, now) {
  const read = kind => db.list(kind, and({orgId: org.id}, unsettled(kind)));
  const corrections = await read('corrections');
  const leave = await read('leave');
  const askedAbout = new Set(corrections.map(({entryId}) => entryId));
  const [correctionsOf, leaveOf] = [corrections, leave].map(groupByPerson);
  const requestsOf = ({userId}) => ({
    corrections: correctionsOf.get(userId) ?? [],
    leave: leaveOf.get(userId) ?? [],
  });
  return Object.entries({
    corrections,
    leave: leaveRequests(leave),
    entries: (await read('entries')).filter(
      entry => withTimeFlags(entry, now).inReview && !askedAbout.has(entry.id),
    ),
    shifts: (await read('shifts')).filter(
      shift => !isAskedAbout(org, shift, requestsOf(shift)),
    ),
  }).map(([kind, rows]) => ({kind, userIds: rows.map(row => row.userId)}));
}

function contentOf(reviewer, org, counts) {
  const t = translator(reviewer.locale);
  const total = counts.reduce((sum, {count}) => sum + count, 0);
  return {
    subject: t('notices.waiting.subject', {count: total}),
    paragraphs: [
      {
        title: org.name,
        rows: counts.map(({kind, count}) => ({
          label: t(`notices.waiting.kinds.${kind}`),
          value: count,
        })),
      },
      t('notices.waiting.next'),
    ],
  };
}

async function mailReviewers(ctx, org, reviewers) {
  const now = ctx.clock.now();
  const [today, time] = wallClock(now, org.timeZone).split('T');
  const notYet = reviewers.filter(each => !(each.waitingMailedOn >= today));
  if (time < FROM_TIME || notYet.length === 0) return;
  const waiting = await readWaiting(ctx.store, org, now);
  if (waiting.every(({userIds}) => userIds.length === 0)) return;

  const people = await ctx.store.list('users', {orgId: org.id});
  const topic = 'mailWaiting';
  for (const reviewer of notYet) {
    const theirs = new Set(
      people
        .filter(each => canReview(reviewer, each, people))
        .map(({id}) => id),
    );
    const counts = waiting
      .map(({kind, userIds}) => ({
        kind,
        count: userIds.filter(id => theirs.has(id)).length,
      }))
      .filter(({count}) => count > 0);
    if (counts.length === 0) continue;

    await ctx.write(org.id, async w => {
      // Taking the day and storing the mail commit together, so only one server does either.
      const [person] = await w.tx.update(
        'users',
        and({id: reviewer.id}, [
          {waitingMailedOn: null},
          {waitingMailedOn: {lt: today}},
        ]),
        {waitingMailedOn: today},
      );
      if (!person || !wantsMail(person, topic)) return;
      await mailAbout(ctx, w, {person, topic}, contentOf(person, org, counts));
    });
  }
}

/** Tells each manager and supervisor how much waits for them, at most once a day. It names nobody. */
export async function mailWaiting(ctx) {
  const reviewers = await ctx.store.list('users', {
    role: rolesThatCan('review'),
    active: true,
    mailWaiting: true,
  });
  const byOrg = groupBy(reviewers, ({orgId}) => orgId);
  for (const org of await ctx.store.list('orgs', {id: [...byOrg.keys()]})) {
    if (ctx.jobs.isStopping()) return;
    await mailReviewers(ctx, org, byOrg.get(org.id)).catch(err =>
      ctx.log.error({err}, 'What waits could not be mailed yet'),
    );
  }
}
