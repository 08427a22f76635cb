import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {SECOND_MS, addMs} from '../calendar.js';
import {withHours} from '../overtime.js';
import {sumHours} from '../payCodes.js';
import {payLines} from '../payLines.js';
import {DEFAULT_RULES} from '../payRules.js';
import {applyPunch} from '../punch/apply.js';
import {RULE_SETS} from '../ruleSets.js';
import {groupBy} from '../totals.js';

const SITE = {id: 'site', lat: 40, lng: -75, radiusM: 100};
const PERSON = {
  id: 'sam',
  active: true,
  hourly: true,
  ruleSet: null,
  pastRules: [],
  siteIds: [SITE.id],
  jobIds: [],
};

// Chicago's clocks change in the first two.
const STARTS = [
  '2027-03-08T05:00:00.000Z',
  '2027-11-01T03:00:00.000Z',
  '2027-06-07T14:00:00.000Z',
];

const seconds = mostHours =>
  fc.oneof(
    fc.integer({min: 1, max: 150}),
    fc.integer({min: 1, max: mostHours * 3600}),
    fc.integer({min: mostHours * 1800, max: mostHours * 3600}),
  );

// A stretch of work or rest, and how far through it each Switch comes.
const stretch = mostHours =>
  fc.record({
    length: seconds(mostHours),
    switches: fc.array(fc.nat(1000), {maxLength: 2}),
  });

const shifts = fc.array(
  fc.record({
    gap: seconds(14),
    first: stretch(9),
    rests: fc.array(fc.tuple(stretch(0.75), stretch(5)), {maxLength: 3}),
  }),
  {minLength: 1, maxLength: 12, size: 'max'},
);

function punchesOf(start, list) {
  let at = start;
  const after = count => addMs(at, count * SECOND_MS);
  function through({length, switches}, kind) {
    const within = [...switches]
      .sort((a, b) => a - b)
      .map(share => ({
        kind: 'switch',
        at: after(Math.floor((length * share) / 1000)),
      }));
    at = after(length);
    return [...within, {kind, at}];
  }
  return list.flatMap(({gap, first, rests}) => {
    const stretches = [first, ...rests.flat()];
    const kinds = [
      ...rests.flatMap(() => ['break_start', 'break_end']),
      'clock_out',
    ];
    return [
      ...through({length: gap, switches: []}, 'clock_in'),
      ...stretches.flatMap((each, i) => through(each, kinds[i])),
    ];
  });
}

function entriesFrom(org, punches) {
  const entries = [];
  punches.forEach(({kind, at}, i) => {
    const id = `tap ${i}`;
    const known = {
      org,
      person: PERSON,
      sites: [SITE],
      entries,
      requests: [],
      log: [],
      now: at,
    };
    const entryName = kind === 'clock_in' ? id : entries.at(-1).id;
    const {entry, changes, ended} = applyPunch(known, {
      kind,
      at,
      entryName,
      clientId: id,
      fix: {...SITE, accuracyM: 5},
    });
    if (ended) Object.assign(ended.entry, ended.changes);
    if (entry) Object.assign(entry, changes);
    else
      entries.push({
        id,
        openFlags: [],
        continuesId: ended?.entry.id,
        ...changes,
      });
  });
  return withHours(org, PERSON, entries);
}

const hoursByDate = entries =>
  [...groupBy(payLines({entries}), ({date}) => date)].map(([date, lines]) => [
    date,
    sumHours(lines),
  ]);

const mealsMissedIn = entries =>
  entries.flatMap(({missedMeals}) => missedMeals);

for (const ruleSet of Object.keys(RULE_SETS)) {
  test(`under ${ruleSet}, Switches change no date’s minutes of any code, and no missed meal`, () => {
    const org = {
      ...DEFAULT_RULES,
      ruleSet,
      timeZone: 'America/Chicago',
      fortnightFrom: '2027-01-04',
      pastRules: [],
    };
    const property = fc.property(
      fc.constantFrom(...STARTS),
      shifts,
      (start, list) => {
        const punches = punchesOf(start, list);
        const plain = punches.filter(({kind}) => kind !== 'switch');
        const parts = entriesFrom(org, punches);
        assert.equal(parts.length, list.length + punches.length - plain.length);
        const whole = entriesFrom(org, plain);
        assert.deepEqual(hoursByDate(parts), hoursByDate(whole));
        assert.deepEqual(mealsMissedIn(parts), mealsMissedIn(whole));
      },
    );
    fc.assert(property, {seed: 2027, numRuns: 60});
  });
}
