import assert from 'node:assert/strict';
import {test} from 'node:test';
import {firstOpenPeriod, isClosedDate, openPeriods} from '../payPeriods.js';

const spans = (org, today) =>
  openPeriods(org, today).map(({from, to}) => `${from} ${to.slice(5)}`);

const CALENDARS = {
  'weeks count from the first day': [
    {payEvery: 'week', payFrom: '2027-12-22'},
    '2028-01-05',
    ['2027-12-22 12-28', '2027-12-29 01-04', '2028-01-05 01-11'],
  ],
  'so do fortnights': [
    {payEvery: 'two_weeks', payFrom: '2027-03-01'},
    '2027-03-28',
    ['2027-03-01 03-14', '2027-03-15 03-28'],
  ],
  'half months end on the 15th and the last day, in a leap year too': [
    {payEvery: 'half_month', payFrom: '2028-02-10'},
    '2028-03-01',
    ['2028-02-10 02-15', '2028-02-16 02-29', '2028-03-01 03-15'],
  ],
  'months follow the calendar': [
    {payEvery: 'month', payFrom: '2027-01-20'},
    '2027-02-01',
    ['2027-01-20 01-31', '2027-02-01 02-28'],
  ],
  'or start on a chosen day, which a short month brings forward': [
    {payEvery: 'month', payFrom: '2027-01-30', scheduleFrom: '2027-05-30'},
    '2027-03-30',
    ['2027-01-30 02-27', '2027-02-28 03-29', '2027-03-30 04-29'],
  ],
  'a short period leads from the last closed day to a new schedule': [
    {
      payEvery: 'two_weeks',
      payFrom: '2027-01-01',
      closedThrough: '2027-03-31',
      scheduleFrom: '2027-04-05',
    },
    '2027-04-05',
    ['2027-04-01 04-04', '2027-04-05 04-18'],
  ],
  'a reopened period keeps its dates': [
    {payEvery: 'month', payFrom: '2027-03-01', reopenedThrough: '2027-03-07'},
    '2027-03-09',
    ['2027-03-01 03-07', '2027-03-08 03-31'],
  ],
  'after an early close, the next period is there for the adjustments': [
    {payEvery: 'week', payFrom: '2027-03-01', closedThrough: '2027-03-07'},
    '2027-03-05',
    ['2027-03-08 03-14'],
  ],
};

for (const [name, [org, today, expected]] of Object.entries(CALENDARS)) {
  test(name, () => assert.deepEqual(spans(org, today), expected));
}

test('dates before the first open period are closed', () => {
  const org = {payEvery: 'week', payFrom: '2027-03-01', closedThrough: null};
  assert.equal(isClosedDate(org, '2027-02-28'), true);
  assert.equal(isClosedDate(org, '2027-03-01'), false);
  const later = {...org, closedThrough: '2027-03-07'};
  assert.equal(isClosedDate(later, '2027-03-07'), true);
  assert.equal(isClosedDate(later, '2027-03-08'), false);
});

test('with no schedule there are no periods, and nothing is closed', () => {
  const org = {payEvery: null, payFrom: null};
  assert.deepEqual(openPeriods(org, '2027-03-01'), []);
  assert.equal(firstOpenPeriod(org), null);
  assert.equal(isClosedDate(org, '2020-01-01'), false);
});
