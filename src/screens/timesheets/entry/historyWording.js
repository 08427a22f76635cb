import {MINUTE_MS, msBetween} from '@punchwell/rules/calendar';
import {hoursDifference, minutesOf} from '@punchwell/rules/payCodes';
import {joinFacts} from '@utils/wording';

const PUNCH_TONES = {
  clockedIn: 'blue',
  switchedIn: 'blue',
  asked: 'yellow',
  breakStarted: 'orange',
  breakEnded: 'orange',
};

function punchOf({clockIn, clockOut, breaks}, flags, switched) {
  const start = flags.to.includes('provisional') ? 'asked' : 'clockedIn';
  const end = switched.out ? 'switchedOut' : 'clockedOut';
  // An entry whose clock-in never came starts at the first punch that did.
  const hasStart = clockIn && !flags.to.includes('no_clock_in');
  const rest = breaks?.to.at(-1);
  return [
    clockIn && switched.in && {name: 'switchedIn', at: clockIn.to},
    hasStart && {name: start, at: clockIn.to},
    clockOut?.to && {name: end, at: clockOut.to},
    rest?.end && {name: 'breakEnded', at: rest.end},
    rest && {name: 'breakStarted', at: rest.start},
  ].find(Boolean);
}

/** Whether a step put the clock-in on another date. */
export const movesDate = ({changes: {clockIn}}, f) =>
  Boolean(clockIn?.from) && f.dateOf(clockIn.from) !== f.dateOf(clockIn.to);

function nameOf(step, f) {
  const {
    version,
    cause,
    changes: {standing},
  } = step;
  if (cause === 'withdrawal') return cause;
  const deed = [
    version === 1 && 'added',
    standing?.to === 'void' && 'voided',
    standing?.from === 'void' && 'restored',
    movesDate(step, f) && 'moved',
  ].find(Boolean);
  const wasAskedFor = cause === 'correction' && deed && deed !== 'voided';
  return wasAskedFor ? `${deed}OnRequest` : (deed ?? cause);
}

const codeChanges = ({from, to}, t, f) =>
  hoursDifference(from, to).map(({code}) => ({
    label: t(`payCodes.${code}`),
    from: f.duration(minutesOf(from, [code])),
    to: f.duration(minutesOf(to, [code])),
  }));

/**
 * One save from `auditSteps` as `{title, byline, tone, changes: [{label, from, to}], notes}`.
 * `dated` gives each time its date, for an entry that hasn't always been on the same one.
 * `switched` says whether a Switch began the entry (`in`), and whether one ended it (`out`).
 */
export function describeStep(step, {t, f, sites, jobs, dated, switched = {}}) {
  const none = t('timesheets.none');
  const withDate = instant => `${f.time(instant)} (${f.dayMonth(instant)})`;
  const exactTime = dated ? withDate : f.exactTime;
  const punchTime = dated ? withDate : f.punchTime;
  const time = instant => (instant ? exactTime(instant) : none);
  const words = {
    clockIn: time,
    clockOut: time,
    breaks: list =>
      list.map(({start, end}) => f.timeRange(start, end)).join(', ') || none,
    siteId: id => sites[id]?.name ?? t('timesheets.noSite'),
    jobId: id => jobs[id]?.name ?? t('jobs.none'),
    standing: standing => t(`timesheets.history.standings.${standing}`),
    mealDecision: choice => t(`meals.choices.${choice ?? 'none'}`),
    workDate: f.day,
    workedMin: f.duration,
    overtimeMin: f.duration,
  };

  const {flags = {from: [], to: []}, hours, ...fields} = step.changes;
  // Each code's own line says the same, and more.
  if (hours) delete fields.overtimeMin;
  const flagNote = (key, these, notThese) => {
    const names = these
      .filter(flag => !notThese.includes(flag))
      .map(flag => t(`timesheets.flags.${flag}.title`));
    return names.length > 0 && t(key, {flags: names.join(', ')});
  };

  const isPunch = step.cause === 'punch';
  const punch = isPunch && punchOf(fields, flags, switched);
  const when = f.dateTime(step.at);
  const cameLater = !punch || msBetween(punch.at, step.at) > MINUTE_MS;
  const isRecovered = step.cause === 'restore';
  const deed = isRecovered
    ? 'restores.recovered'
    : `timesheets.history.causes.${nameOf(step, f)}`;
  return {
    byline:
      isPunch || isRecovered
        ? cameLater && t('timesheets.history.received', {when})
        : joinFacts(f.carriedName(step.actorName), when),
    title: punch
      ? t(`timesheets.history.${punch.name}`, {time: punchTime(punch.at)})
      : t(deed),
    tone: isPunch ? (PUNCH_TONES[punch?.name] ?? 'slate') : 'violet',
    changes: Object.entries(fields)
      // A punch's title already tells its time.
      .filter(([field]) => !isPunch || field === 'standing')
      .map(([field, {from, to}]) => ({
        label: t(`timesheets.history.fields.${field}`),
        from: step.version > 1 && words[field](from),
        to: words[field](to),
      }))
      .concat(hours ? codeChanges(hours, t, f) : []),
    notes: [
      flagNote('timesheets.history.flagged', flags.to, flags.from),
      flagNote('timesheets.history.cleared', flags.from, flags.to),
    ].filter(Boolean),
  };
}
