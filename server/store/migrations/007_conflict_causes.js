// Replaces the flag `conflict` with a flag for each of its causes. Audit rows stay as written.

const CAUSES = [
  'overlap',
  'no_clock_in',
  'voided_while_open',
  'account_ended',
  'out_of_order',
  'on_leave',
];
const KEEP_IT_HELD = ['overlap', 'no_clock_in', 'voided_while_open'];
const REVIEWS = ['edit', 'correction', 'accept'];

/** For each cause that left a trace, when it last arose. Both lists are newest first. */
function tracesOf({punches, audit, sickDay}) {
  const clockIn = punches.find(({kind}) => kind === 'clock_in');
  const created = audit.at(-1);
  const caused = (...causes) => audit.find(row => causes.includes(row.cause));
  const punchedFrom = standing =>
    audit.find(
      ({cause, field, oldValue}) =>
        cause === 'punch' && field === 'standing' && oldValue === standing,
    );
  const counted = audit.find(row => row.newValue === 'counted');
  const beganHeld = punchedFrom('counted');
  const hasClockIn = clockIn && clockIn.outcome !== 'proposed';
  const hasClockOut = punches.some(
    ({kind, outcome}) => kind === 'clock_out' && outcome !== 'proposed',
  );
  const stray =
    punches.find(({outcome}) => outcome === 'not_applied') ??
    (hasClockIn && clockIn !== punches.at(-1) && clockIn);

  return {
    overlap: beganHeld && hasClockIn && !punchedFrom('held') && beganHeld.at,
    no_clock_in: !hasClockIn && beganHeld?.at,
    voided_while_open: punchedFrom('void')?.at,
    account_ended:
      caused('deactivation', 'deletion')?.at ??
      (clockIn?.outcome === 'cut_short' && !hasClockOut && clockIn.arrivedAt),
    out_of_order: stray?.arrivedAt,
    on_leave:
      caused('sick_day')?.at ??
      (sickDay && (beganHeld ? counted : (counted ?? created))?.at),
  };
}

function flagsOf(entry, history) {
  const traces = tracesOf(history);
  const traced = CAUSES.filter(cause => traces[cause]);
  const review = history.audit.find(({cause}) => REVIEWS.includes(cause));
  const unseen = traced.filter(cause =>
    KEEP_IT_HELD.includes(cause)
      ? entry.standing === 'held'
      : !review || traces[cause] >= review.at,
  );
  // Two causes leave no trace: a punch that its request couldn't show, and a sick day that was
  // cancelled since.
  const wasProposed = history.punches.some(p => p.outcome === 'proposed');
  const orUntraced = causes =>
    causes.length > 0 ? causes : [wasProposed ? 'out_of_order' : 'on_leave'];

  const open = entry.openFlags.includes('conflict') ? orUntraced(unseen) : [];
  const all = orUntraced([...traced, ...open]);
  const replaced = (flags, causes) =>
    JSON.stringify([
      ...CAUSES.filter(cause => causes.includes(cause)),
      ...flags.filter(flag => flag !== 'conflict'),
    ]);
  return {
    flags: replaced(entry.flags, all),
    openFlags: replaced(entry.openFlags, open),
  };
}

export async function up(db) {
  const entries = await db('entries').whereRaw(`flags @> '["conflict"]'`);
  for (const entry of entries) {
    const {id: entryId, userId, workDate: date} = entry;
    const history = {
      punches: await db('punches').where({entryId}).orderBy('revision', 'desc'),
      audit: await db('auditLog').where({entryId}).orderBy('version', 'desc'),
      sickDay: await db('sickDays')
        .where({userId, date, status: 'approved'})
        .first(),
    };
    await db('entries').where({id: entryId}).update(flagsOf(entry, history));
  }
}
