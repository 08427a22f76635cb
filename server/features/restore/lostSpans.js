import {msBetween} from '@punchwell/rules/calendar';
import {earlier, later} from '@punchwell/rules/punches';
import {LONG_WRITE_REVISIONS} from '../../write.js';

/** The least time that a write takes on average, which bounds how many a span held. */
const WRITE_MS = 10;

/** Tells an organisation's phones that what was saved in this span of time is gone. */
export async function noteLostSpan(w, span) {
  const {restores, lastRevision} = await w.org();
  const meets = ({from, to}) => from <= span.to && span.from <= to;
  const joined = [span, ...restores.filter(meets)];
  await w.update('orgs', w.orgId, {
    restores: [
      ...restores.filter(other => !meets(other)),
      {
        from: joined.map(({from}) => from).reduce(earlier),
        to: joined.map(({to}) => to).reduce(later),
      },
    ],
  });
  // Phones keep the row with the higher revision, so new ones must pass all that were lost.
  const writes = Math.ceil(
    Math.max(msBetween(span.from, span.to), 0) / WRITE_MS,
  );
  const lost = writes * LONG_WRITE_REVISIONS;
  await w.tx.increment('orgs', {id: w.orgId}, 'lastRevision', lost);
  // Even a phone that last synced before the backup may have heard of lost rows by socket. With
  // its cursor's revision gone, it loads its records afresh.
  await w.tx.remove('revisions', {
    orgId: w.orgId,
    revision: {lt: lastRevision},
  });
}

/** Something that was saved at `lostAt` is gone, and so is all else between the writes around it. */
export async function noteLostMoment(w, lostAt) {
  const {id: orgId, restores} = await w.org();
  if (restores.some(({from, to}) => from <= lostAt && lostAt <= to)) return;
  const nearest = async (at, order) => {
    const write = await w.tx.get('revisions', {orgId, at}, {orderBy: [order]});
    return write?.at ?? lostAt;
  };
  await noteLostSpan(w, {
    from: await nearest({lte: lostAt}, '-revision'),
    to: await nearest({gt: lostAt}, 'revision'),
  });
}
