import {addDays} from '../../calendar.js';
import {sumHours} from '../../payCodes.js';
import {payLines} from '../../payLines.js';
import {times} from './hours.js';

/** A case's shifts, as `{clockIn, clockOut, breaks}`. */
export const shiftsOf = ({shifts}) =>
  shifts.flatMap(([first, text, days = 1]) =>
    Array.from({length: days}, (_, i) => times(addDays(first, i), text)),
  );

/** The minutes of `entries` by code, on all dates or `only` some. */
export function minutesByCode(entries, only) {
  const lines = payLines({entries}).filter(
    ({date}) => !only || (only.from <= date && date <= only.to),
  );
  return Object.fromEntries(
    sumHours(lines).map(({code, minutes}) => [code, minutes]),
  );
}

/**
 * Worked examples of the rule sets. A shift is `[date, local times, days in a row]`, and `answer`
 * says whether the `source` published the `hours` or a model worked them out from its rule.
 */
export const RULE_SET_CASES = [
  {
    name: 'starting at 00:01 and again at 23:58 isn’t a 16-hour day',
    answer: 'model-computed',
    rules: {ruleSet: 'standard', weekStartDay: 1},
    shifts: [
      ['2026-06-08', '00:01-08:01'],
      ['2026-06-08', '23:58-07:58'],
      ['2026-06-10', '00:01-08:01'],
      ['2026-06-10', '23:58-07:58'],
      ['2026-06-12', '00:01-08:01'],
    ],
    hours: {regular: 2394, overtime: 6},
  },
  {
    name: 'clocking out for a meal at 01:00 loses no overtime',
    source: 'https://github.com/City-of-Bloomington/timetrack/issues/233',
    answer: 'model-computed',
    rules: {ruleSet: 'standard', weekStartDay: 1},
    shifts: [
      ['2026-06-08', '19:00-01:00'],
      ['2026-06-09', '01:30-07:30'],
    ],
    hours: {regular: 480, overtime: 240},
  },
  {
    name: 'a 12-hour night stays whole',
    answer: 'model-computed',
    rules: {ruleSet: 'standard', weekStartDay: 1},
    shifts: [['2026-06-08', '18:00-06:00']],
    hours: {regular: 480, overtime: 240},
  },
  {
    name: 'a morning and that night are one day',
    answer: 'model-computed',
    rules: {ruleSet: 'standard', weekStartDay: 1},
    shifts: [
      ['2026-06-08', '09:00-13:00'],
      ['2026-06-08', '22:00-06:00'],
    ],
    hours: {regular: 480, overtime: 240},
  },
  {
    name: 'seven 8-hour days have 16 hours of overtime',
    source: 'https://www.law.cornell.edu/cfr/text/29/778.205',
    answer: 'published',
    rules: {ruleSet: 'us', weekStartDay: 0},
    shifts: [['2026-06-07', '06:00-14:00', 7]],
    hours: {regular: 2400, overtime: 960},
  },
  {
    name: 'the small hours of a night count toward the new week',
    source:
      'https://webapps.dol.gov/elaws/whd/flsa/otcalc/glossary.asp?p=workweek',
    answer: 'model-computed',
    rules: {ruleSet: 'us', weekStartDay: 0},
    shifts: [
      ['2026-06-06', '19:00-07:00'],
      ['2026-06-09', '07:00-19:00', 3],
    ],
    hours: {regular: 2700, overtime: 180},
  },
  {
    name: 'a half month pays the overtime of a week that began before it',
    source:
      'https://www.overtime-flsa.com/calculating-overtime-with-semi-monthly-pay-periods/',
    answer: 'published',
    rules: {ruleSet: 'us', weekStartDay: 1},
    shifts: [
      ['2026-07-13', '06:00-16:00', 5],
      ['2026-07-20', '06:00-15:00', 5],
      ['2026-07-27', '06:00-15:00', 5],
    ],
    only: {from: '2026-07-16', to: '2026-07-31'},
    hours: {regular: 5400, overtime: 1200},
  },
  {
    name: 'four 10-hour days earn none',
    answer: 'model-computed',
    rules: {ruleSet: 'us', weekStartDay: 1},
    shifts: [['2026-06-08', '06:00-16:00', 4]],
    hours: {regular: 2400},
  },
  {
    name: 'two 10-minute rests are paid, and the meal isn’t',
    answer: 'model-computed',
    rules: {ruleSet: 'us', weekStartDay: 1},
    shifts: [['2026-06-08', '09:00-17:30 11:00-11:10 13:00-13:30 15:30-15:40']],
    hours: {regular: 480},
  },
  {
    name: 'a 10-hour day earns overtime in a 74-hour fortnight',
    source:
      'http://www.utmb.edu/finance/payrollservices/adm_resources/appendix1.asp',
    answer: 'published',
    rules: {ruleSet: 'us-8-80', weekStartDay: 6, fortnightFrom: '2026-06-06'},
    shifts: [
      ['2026-06-08', '06:00-16:00'],
      ['2026-06-09', '06:00-14:00', 4],
      ['2026-06-15', '06:00-14:00', 4],
    ],
    hours: {regular: 4320, overtime: 120},
  },
  {
    name: 'weeks of 48 and 32 hours make 80',
    source: 'http://laws9.com/cfr/text/29/778/601',
    answer: 'model-computed',
    rules: {ruleSet: 'us-8-80', weekStartDay: 0, fortnightFrom: '2026-06-07'},
    shifts: [
      ['2026-06-08', '06:00-14:00', 6],
      ['2026-06-15', '06:00-14:00', 4],
    ],
    hours: {regular: 4800},
  },
  {
    name: 'daily overtime isn’t counted again for the week',
    source: 'http://ak.elaws.us/as/23.10.060',
    answer: 'model-computed',
    rules: {ruleSet: 'us-ak', weekStartDay: 0},
    shifts: [
      ['2026-06-08', '06:00-16:00', 2],
      ['2026-06-10', '06:00-14:00', 3],
      ['2026-06-13', '06:00-10:00'],
    ],
    hours: {regular: 2400, overtime: 480},
  },
  {
    name: 'a 12-hour day earns overtime in a 40-hour week',
    source: 'https://www.7io.co/blog/How-to-calculate-overtime-in-California',
    answer: 'published',
    rules: {ruleSet: 'us-ca', weekStartDay: 1},
    shifts: [
      ['2026-06-08', '06:00-14:00'],
      ['2026-06-09', '06:00-10:00'],
      ['2026-06-10', '06:00-14:00'],
      ['2026-06-11', '06:00-18:00'],
      ['2026-06-12', '06:00-14:00'],
    ],
    hours: {regular: 2160, overtime: 240},
  },
  {
    name: 'hours past the twelfth are double time',
    source: 'https://self-law.org/code/ca/labor-code/510',
    answer: 'model-computed',
    rules: {ruleSet: 'us-ca', weekStartDay: 1},
    shifts: [['2026-06-08', '06:00-20:00']],
    hours: {regular: 480, overtime: 240, double: 120},
  },
  {
    name: 'the seventh day is overtime, and double time past 8 hours',
    source: 'https://self-law.org/code/ca/labor-code/510',
    answer: 'model-computed',
    rules: {ruleSet: 'us-ca', weekStartDay: 1},
    shifts: [
      ['2026-06-08', '06:00-14:00', 6],
      ['2026-06-14', '06:00-16:00'],
    ],
    hours: {regular: 2400, overtime: 960, double: 120},
  },
  {
    name: 'the seventh day is overtime in a 35-hour week',
    source: 'https://self-law.org/code/ca/labor-code/510',
    answer: 'model-computed',
    rules: {ruleSet: 'us-ca', weekStartDay: 1},
    shifts: [['2026-06-08', '06:00-11:00', 7]],
    hours: {regular: 1800, overtime: 300},
  },
  {
    name: 'the seventh day is overtime in a 28-hour week',
    source: 'https://self-law.org/code/ca/labor-code/510',
    answer: 'model-computed, and disputed',
    rules: {ruleSet: 'us-ca', weekStartDay: 1},
    shifts: [['2026-06-08', '06:00-10:00', 7]],
    hours: {regular: 1440, overtime: 240},
  },
  {
    name: 'seven days in a row over two weeks have no seventh day',
    source: 'https://californialaborlaw.info/seventh-day-overtime-pay',
    answer: 'part-published, rest model-computed',
    rules: {ruleSet: 'us-ca', weekStartDay: 1},
    shifts: [['2026-06-11', '06:00-14:00', 7]],
    hours: {regular: 3360},
  },
  {
    name: 'a meal at the end of the fifth hour is unpaid',
    source:
      'https://californiaemploymentlaw.foxrothschild.com/2012/04/articles/employment-litigation/into-the-weeds-on-the-timing-of-meal-breaks-under-brinker/',
    answer: 'part-published, rest model-computed',
    rules: {ruleSet: 'us-ca', weekStartDay: 1},
    shifts: [['2026-06-08', '09:00-17:30 14:00-14:30']],
    hours: {regular: 480},
  },
  {
    name: 'a late meal is unpaid too',
    source: 'https://sabarwallaw.com/2020/10/when-to-give-a-meal-break/',
    answer: 'model-computed',
    rules: {ruleSet: 'us-ca', weekStartDay: 1},
    shifts: [['2026-06-08', '09:00-17:30 14:01-14:31']],
    hours: {regular: 480},
  },
  {
    name: '13 hours with no meal',
    source:
      'http://www.ainleylaw.com/blog/attorney-joseph-ainley-discusses-ups-v-superior-court',
    answer: 'model-computed',
    rules: {ruleSet: 'us-ca', weekStartDay: 1},
    shifts: [['2026-06-08', '07:00-20:00']],
    hours: {regular: 480, overtime: 240, double: 60},
  },
  {
    name: 'midnight splits a 12-hour night between two days',
    source: 'https://self-law.org/code/ca/labor-code/500',
    answer: 'model-computed',
    rules: {ruleSet: 'us-ca', weekStartDay: 1, dayStartsAt: '00:00'},
    shifts: [['2026-06-09', '18:00-06:00']],
    hours: {regular: 720},
  },
  {
    name: 'a day that starts at noon holds the whole night',
    source: 'https://self-law.org/code/ca/labor-code/500',
    answer: 'model-computed',
    rules: {ruleSet: 'us-ca', weekStartDay: 1, dayStartsAt: '12:00'},
    shifts: [['2026-06-09', '18:00-06:00']],
    hours: {regular: 480, overtime: 240},
  },
  {
    name: 'a half month pays only the overtime of its own dates',
    source:
      'https://support.waspbarcode.com/kb/articles/wasptime-v7-overtime-when-using-california-overtime-rules-with-a-semi-monthly-pay-period',
    answer: 'published',
    rules: {ruleSet: 'us-ca', weekStartDay: 1},
    shifts: [
      ['2026-07-13', '06:00-14:15'],
      ['2026-07-14', '06:00-14:22'],
      ['2026-07-15', '06:00-14:05'],
      ['2026-07-16', '06:00-14:10'],
      ['2026-07-17', '06:00-14:23'],
      ['2026-07-18', '06:00-11:30'],
    ],
    only: {from: '2026-07-01', to: '2026-07-15'},
    hours: {regular: 1440, overtime: 42},
  },
  {
    name: '14 hours in a run over midnight',
    source: 'a third party’s worked California example',
    answer: 'published',
    rules: {ruleSet: 'us-co', weekStartDay: 0},
    shifts: [['2026-06-09', '17:00-07:00']],
    hours: {regular: 720, overtime: 120},
  },
  {
    name: 'four 12-hour days pass only the weekly limit',
    source:
      'https://www.overtime-flsa.com/blog/colorado-overtime-pay-what-employees-need-to-know-about-daily-and-weekly-overtime-rules',
    answer: 'published',
    rules: {ruleSet: 'us-co', weekStartDay: 0},
    shifts: [['2026-06-08', '06:00-18:00', 4]],
    hours: {regular: 2400, overtime: 480},
  },
  {
    name: 'a meal neither ends a run nor counts in it',
    source:
      'https://sandstrumlaw.com/blog-articles/employer-overtime-workweek-pay-breaks-meals/',
    answer: 'model-computed, and disputed',
    rules: {ruleSet: 'us-co', weekStartDay: 0},
    shifts: [['2026-06-09', '18:00-07:00 23:00-23:30']],
    hours: {regular: 720, overtime: 30},
  },
  {
    name: 'the seventh day is regular in a 35-hour week',
    source: 'https://self-law.org/code/ky/chapter-337/337-050',
    answer: 'model-computed',
    rules: {ruleSet: 'us-ky', weekStartDay: 0},
    shifts: [['2026-06-07', '06:00-11:00', 7]],
    hours: {regular: 2100},
  },
  {
    name: 'the whole seventh day is overtime in a 42-hour week',
    source: 'https://self-law.org/code/ky/chapter-337/337-050',
    answer: 'model-computed',
    rules: {ruleSet: 'us-ky', weekStartDay: 0},
    shifts: [['2026-06-07', '06:00-12:00', 7]],
    hours: {regular: 2160, overtime: 360},
  },
  {
    name: 'closing and then opening fall in one rolling day',
    source: 'https://www.hrcare.com/Article.aspx/451/NevadaOvertimePayLaw',
    answer: 'model-computed',
    rules: {ruleSet: 'us-nv', weekStartDay: 0},
    shifts: [
      ['2026-06-08', '16:00-23:00'],
      ['2026-06-09', '08:00-15:00'],
    ],
    hours: {regular: 480, overtime: 360},
  },
  {
    name: 'the week gives more overtime than its days',
    source:
      'http://work.alberta.ca/employment-standards/overtime-hours-and-overtime-pay.html',
    answer: 'model-computed',
    rules: {ruleSet: 'ca-ab', weekStartDay: 0},
    shifts: [
      ['2026-06-08', '06:00-15:00', 2],
      ['2026-06-10', '06:00-14:00', 4],
    ],
    hours: {regular: 2640, overtime: 360},
  },
  {
    name: 'half an hour past the eighth',
    source:
      'http://www2.gov.bc.ca/gov/content/employment-business/employment-standards-advice/employment-standards/igm/esa-part-4-section-35',
    answer: 'published',
    rules: {ruleSet: 'ca-bc', weekStartDay: 0},
    shifts: [['2026-06-08', '09:00-18:00 13:00-13:30']],
    hours: {regular: 480, overtime: 30},
  },
  {
    name: 'only each day’s first 8 hours count toward the week',
    source:
      'https://www2.gov.bc.ca/gov/content/employment-business/employment-standards-advice/employment-standards/forms-resources/igm/esa-part-4-section-40',
    answer: 'model-computed',
    rules: {ruleSet: 'ca-bc', weekStartDay: 0},
    shifts: [
      ['2026-06-08', '06:00-19:00'],
      ['2026-06-09', '06:00-14:00', 3],
      ['2026-06-12', '06:00-12:00', 2],
    ],
    hours: {regular: 2400, overtime: 480, double: 60},
  },
  {
    name: 'a night shift stretches its day into the next afternoon',
    source:
      'British Columbia Employment Standards Act, section 1, as quoted by a third party',
    answer: 'model-computed',
    rules: {ruleSet: 'ca-bc', weekStartDay: 0},
    shifts: [
      ['2026-06-09', '20:00-04:00'],
      ['2026-06-10', '14:00-18:00'],
    ],
    hours: {regular: 480, overtime: 240},
  },
  {
    name: 'overtime starts at 44 hours',
    source:
      'https://employmentlawyer-ottawa.com/blog/understanding-your-right-to-overtime-pay-in-ontario',
    answer: 'published',
    rules: {ruleSet: 'ca-on', weekStartDay: 0},
    shifts: [['2026-06-08', '06:00-16:00', 5]],
    hours: {regular: 2640, overtime: 360},
  },
  {
    name: '13-hour days earn none',
    source:
      'http://www.labour.gov.on.ca/english/es/tools/esworkbook/overtime.php',
    answer: 'model-computed',
    rules: {ruleSet: 'ca-on', weekStartDay: 0},
    shifts: [['2026-06-08', '06:00-19:00', 3]],
    hours: {regular: 2340},
  },
];
