import assert from 'node:assert/strict';
import {test} from 'node:test';
import {exportOwing, replaces} from '../exports.js';

const org = {timeZone: 'UTC', pastRules: []};

// Payroll for Monday to Sunday is run on the Friday, and then someone works on the Saturday.
const friday = {
  from: '2027-03-01',
  to: '2027-03-07',
  createdAt: '2027-03-05T12:00:00.000Z',
  revision: 1,
};
const saturday = {userId: 'sam', workDate: '2027-03-06', revision: 2};
const later = range => ({
  ...range,
  createdAt: '2027-03-15T12:00:00.000Z',
  revision: 3,
});

test('a fortnight’s export takes over from one that was made early', () => {
  const fortnight = later({from: '2027-03-01', to: '2027-03-14'});
  assert.equal(replaces(org, fortnight, friday), true);
  assert.equal(exportOwing(org, [friday, fortnight], saturday), undefined);
});

test('a year’s file leaves what an early export lacks unpaid', () => {
  const year = later({from: '2026-03-15', to: '2027-03-14'});
  assert.equal(replaces(org, year, friday), false);
  assert.equal(exportOwing(org, [friday, year], saturday), friday);
});
