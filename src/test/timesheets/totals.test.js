import {HOUR_MS, MINUTE_MS, addMs} from '@punchwell/rules/calendar';
import {screen, within} from '@testing-library/react-native';
import {parse} from 'csv-parse/sync';
import fc from 'fast-check';
import {eventually, setUpWorld} from '../support';
import {
  createTeam,
  goToDate,
  openTimesheets,
  press,
  see,
  seeLabel,
} from './support';

const world = setUpWorld();

// Each week holds a clock change, and no phone is in its organisation's zone.
const WEEKS = [
  {
    seed: 1,
    timeZone: 'America/New_York',
    phoneZone: 'Asia/Tokyo',
    from: '2027-03-08',
    to: '2027-03-14',
    paidBreakMaxMin: 0,
  },
  {
    seed: 2,
    timeZone: 'Australia/Sydney',
    phoneZone: 'America/Los_Angeles',
    from: '2027-03-29',
    to: '2027-04-04',
    paidBreakMaxMin: 20,
  },
];

const ms = (min, max) => fc.noBias(fc.integer({min, max}));
const SHIFT = fc.record({
  off: ms(2 * HOUR_MS, 18 * HOUR_MS),
  before: ms(2 * HOUR_MS, 6 * HOUR_MS),
  rest: ms(5 * MINUTE_MS, 45 * MINUTE_MS),
  after: ms(HOUR_MS, 6 * HOUR_MS),
});

/** Shifts at odd seconds, from before the week until after it. */
async function addShifts(manager, person, from, seed) {
  let time = addMs(from, -30 * HOUR_MS);
  const later = by => (time = addMs(time, by));
  for (const {off, before, rest, after} of fc.sample(SHIFT, {
    seed,
    numRuns: 14,
  })) {
    await world.addEntry(manager, person, {
      clockIn: later(off),
      breaks: [{start: later(before), end: later(rest)}],
      clockOut: later(after),
    });
  }
}

function minutesIn(text) {
  const amount = unit =>
    Number(text.match(new RegExp(`(\\d+)\\s${unit}`))?.[1] ?? 0);
  return amount('h') * 60 + amount('min');
}

async function totalsOnScreen(workedLabel) {
  const shown = async label => {
    const [{props}] = await seeLabel(new RegExp(`^${label}: \\d`));
    return minutesIn(props['aria-label']);
  };
  return {
    worked: await shown(workedLabel),
    regular: await shown('Regular'),
    overtime: await shown('Overtime'),
    breaks: await shown('Breaks'),
  };
}

const sum = (rows, field) =>
  rows.reduce((total, row) => total + Number(row[field]), 0);

const totalsInCsv = rows => ({
  worked: sum(rows, 'Worked minutes'),
  regular: sum(rows, 'Regular minutes'),
  overtime: sum(rows, 'Overtime minutes'),
  breaks: sum(rows, 'Break minutes'),
});

async function exportShownWeek(phone) {
  await press('Export hours');
  await press('Export CSV');
  await eventually(() => expect(phone.shared).toHaveLength(1));
  return parse(Buffer.from(phone.shared[0].content), {
    bom: true,
    columns: true,
  });
}

describe.each(WEEKS)(
  'app, API and CSV totals agree in $timeZone',
  ({seed, timeZone, phoneZone, from, to, paidBreakMaxMin}) => {
    let manager, employee;

    beforeAll(async () => {
      ({manager, employee} = await createTeam(world, {org: {timeZone}}));
      await manager.api.patch('/org', {paidBreakMaxMin, weekStartDay: 1});
      const ana = await world.addPerson(manager, {
        name: 'Ana Núñez',
        siteIds: employee.siteIds,
      });
      await addShifts(manager, employee, from, seed);
      await addShifts(manager, ana, from, seed + 100);
    });

    async function totalsFromApi({api}) {
      const {entries} = await api.get(`/entries?from=${from}&to=${to}`);
      const totals = {
        worked: sum(entries, 'workedMin'),
        overtime: sum(entries, 'overtimeMin'),
      };
      expect(totals.overtime).toBeGreaterThan(0);
      return totals;
    }

    test(`for an employee whose phone is in ${phoneZone}`, async () => {
      const phone = await openTimesheets(world, employee, {
        timeZone: phoneZone,
      });
      await goToDate(to);
      const shown = await totalsOnScreen('Worked');

      expect(shown).toMatchObject(await totalsFromApi(employee));
      expect(totalsInCsv(await exportShownWeek(phone))).toEqual(shown);
    });

    test(`for a manager whose phone is in ${phoneZone}`, async () => {
      const phone = await openTimesheets(world, manager, {timeZone: phoneZone});
      await goToDate(from);
      const shown = await totalsOnScreen('Team total');
      const rows = await exportShownWeek(phone);

      expect(shown).toMatchObject(await totalsFromApi(manager));
      expect(totalsInCsv(rows)).toEqual(shown);
      expect(rows.map(row => row.Name)).toEqual(['Ana Núñez', 'Sam Rivera']);
      await press('Back');
      for (const row of rows) {
        const card = await screen.findByRole('button', {
          name: new RegExp(row.Name),
        });
        const {props} = within(card).getByText(/^\d+\sh(\s\d+\smin)?$/);
        expect(minutesIn(props.children)).toBe(Number(row['Worked minutes']));
      }
      await press(/Ana Núñez/);
      await see(`${rows[0]['Worked hours']} hours`);
    });
  },
);
