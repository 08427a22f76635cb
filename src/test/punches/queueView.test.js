import {MINUTE_MS, addMs} from '@punchwell/rules/calendar';
import {plainBreaks} from '@punchwell/rules/entryChecks';
import {withQueuedPunches} from '@redux/queuedEntries';
import {callFor} from '@services/punches/courier';
import fc from 'fast-check';
import {START} from '../../../dev/world';
import {setUpWorld} from '../support/world';

const world = setUpWorld();

const minute = count => addMs(START, count * MINUTE_MS);
const gap = fc.oneof(fc.nat(3), fc.nat(300));

// What a manager has done while the phone was away.
const edits = fc.array(
  fc.record({
    gap,
    length: fc.option(fc.integer({min: 1, max: 240}), {freq: 3}),
    isVoid: fc.constantFrom(false, false, true),
  }),
  {maxLength: 3},
);

const taps = fc.array(
  fc.record({
    kind: fc.constantFrom(
      'clock_in',
      'ask_manager',
      'break_start',
      'break_end',
      'clock_out',
      'switch',
      'switch',
    ),
    // Negative when the phone's clock was set back.
    gap: fc.oneof({arbitrary: gap, weight: 6}, fc.integer({min: -90, max: 0})),
    // How many entries back its own is. Past the first, its clock-in was lost.
    entriesBack: fc.constantFrom(0, 0, 0, 0, 1, 2),
    askedBack: fc.nat(90),
    // Two of their own, one that isn't, or none.
    job: fc.nat(3),
    northBy: fc.constantFrom(0, 0, 0.05, null),
  }),
  {minLength: 1, maxLength: 12, size: 'max'},
);

async function makeEdits({manager, employee}, list) {
  let end = 0;
  for (const edit of list) {
    const start = end + edit.gap;
    end = start + edit.length;
    const {id} = await world.addEntry(manager, employee, {
      clockIn: minute(start),
      clockOut: edit.length ? minute(end) : null,
    });
    if (edit.isVoid) {
      await manager.api.patch(`/entries/${id}`, {
        standing: 'void',
        reason: 'No',
      });
    } else if (!edit.length) {
      return;
    }
  }
}

function queueOf(list, site, jobs, entries) {
  const names = entries.map(({id}) => id);
  let minutes = 0;
  return list.map(({kind, gap, entriesBack, northBy, askedBack, job}, i) => {
    const clientId = `tap-${i}`;
    const starts = ['clock_in', 'ask_manager'].includes(kind);
    const entryId = starts ? undefined : (names.at(-1 - entriesBack) ?? 'lost');
    if (starts || kind === 'switch') names.push(clientId);
    const hasFix = northBy !== null && /clock|switch/.test(kind);
    const fix = {lat: site.lat + northBy, lng: site.lng, accuracyM: 10};
    const at = minute((minutes += gap));
    return {
      kind,
      clientId,
      entryId,
      at,
      startAt: minute(minutes - askedBack),
      siteId: site.id,
      jobId: jobs[job]?.id,
      ...(hasFix && {fix}),
    };
  });
}

const FIELDS = [
  ...['clockIn', 'clockOut', 'state', 'standing', 'siteId', 'workDate'],
  ...['workedMin', 'overtimeMin', 'flags', 'openFlags'],
  ...['jobId', 'firstClockIn', 'overrunsAt'],
  ...['inOnSite', 'inDistanceM', 'outOnSite', 'outDistanceM'],
];

const shown = entries =>
  Object.fromEntries(
    entries.map(entry => [
      entry.clientId ?? entry.id,
      {
        ...Object.fromEntries(FIELDS.map(name => [name, entry[name] ?? null])),
        breaks: plainBreaks(entry.breaks),
      },
    ]),
  );

test('the phone shows for its queue exactly what the server then stores', async () => {
  const {manager, site} = await world.createTeam();
  const org = await manager.api.get('/org');
  const jobs = await Promise.all(
    ['Server', 'Host', 'Chef'].map(name => manager.api.post('/jobs', {name})),
  );
  const {clock} = world.ctx;
  const outcomes = new Set();

  async function agrees(editList, tapList) {
    clock.set(minute(2000));
    const employee = await world.addPerson(manager, {
      siteIds: [site.id],
      jobIds: [jobs[0].id, jobs[1].id],
      faceCheck: false,
    });
    const stored = table => world.store.list(table, {userId: employee.id});
    await makeEdits({manager, employee}, editList);
    const entries = await stored('entries');
    const items = queueOf(tapList, site, jobs, entries);

    for (const item of items) {
      clock.set(item.at);
      const {path, body} = callFor(item, {queued: true, sentAt: item.at});
      await employee.api.post(path, body);
    }
    const synced = {
      person: employee,
      sites: [site],
      jobs,
      entries,
      requests: [],
      shifts: [],
    };
    expect(shown(withQueuedPunches(org, synced, items))).toEqual(
      shown(await stored('entries')),
    );
    (await stored('punches')).forEach(({outcome}) => outcomes.add(outcome));
  }

  await fc.assert(fc.asyncProperty(edits, taps, agrees), {
    seed: 2027,
    numRuns: 80,
    endOnFailure: true,
  });
  expect(outcomes).toEqual(
    new Set(['applied', 'held', 'proposed', 'not_applied']),
  );
});
