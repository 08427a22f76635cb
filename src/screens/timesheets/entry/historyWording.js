import {MINUTE_MS, msBetween} from '@punchwell/rules/calendar';
import {joinFacts} from '@utils/wording';

const PUNCH_TONES = {
  clockedIn: 'blue',
  breakStarted: 'orange',
  breakEnded: 'orange',
};

function punchOf({clockIn, clockOut, breaks}) {
  const rest = breaks?.to.at(-1);
  return [
    clockIn && {name: 'clockedIn', at: clockIn.to},
    clockOut?.to && {name: 'clockedOut', at: clockOut.to},
    rest?.end && {name: 'breakEnded', at: rest.end},
    rest && {name: 'breakStarted', at: rest.start},
  ].find(Boolean);
}

function nameOf({version, cause, changes}) {
  if (version === 1) {
    return cause === 'correction' ? 'addedOnRequest' : 'added';
  }
  return changes.standing?.to === 'void' ? 'voided' : cause;
}

/** One save from `auditSteps` as `{title, byline, tone, changes: [{label, from, to}], notes}`. */
export function describeStep(step, {t, f, sites}) {
  const none = t('timesheets.none');
  const time = instant => (instant ? f.exactTime(instant) : none);
  const words = {
    clockIn: time,
    clockOut: time,
    breaks: list =>
      list.map(({start, end}) => f.timeRange(start, end)).join(', ') || none,
    siteId: id => sites[id]?.name ?? t('timesheets.noSite'),
    standing: standing => t(`timesheets.history.standings.${standing}`),
    workDate: f.day,
    workedMin: f.duration,
    overtimeMin: f.duration,
  };

  const {flags = {from: [], to: []}, ...fields} = step.changes;
  const flagNote = (key, these, notThese) => {
    const names = these
      .filter(flag => !notThese.includes(flag))
      .map(flag => t(`timesheets.flags.${flag}.title`));
    return names.length > 0 && t(key, {flags: names.join(', ')});
  };

  const isPunch = step.cause === 'punch';
  const punch = isPunch && punchOf(fields);
  const when = f.dateTime(step.at);
  const cameLater = !punch || msBetween(punch.at, step.at) > MINUTE_MS;
  return {
    byline: isPunch
      ? cameLater && t('timesheets.history.received', {when})
      : joinFacts(step.actorName, when),
    title: punch
      ? t(`timesheets.history.${punch.name}`, {time: f.punchTime(punch.at)})
      : t(`timesheets.history.causes.${nameOf(step)}`),
    tone: isPunch ? (PUNCH_TONES[punch?.name] ?? 'slate') : 'violet',
    changes: Object.entries(fields)
      // A punch's title already tells its time.
      .filter(([field]) => !isPunch || field === 'standing')
      .map(([field, {from, to}]) => ({
        label: t(`timesheets.history.fields.${field}`),
        from: step.version > 1 && words[field](from),
        to: words[field](to),
      })),
    notes: [
      flagNote('timesheets.history.flagged', flags.to, flags.from),
      flagNote('timesheets.history.cleared', flags.from, flags.to),
    ].filter(Boolean),
  };
}
