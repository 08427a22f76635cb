import {day} from './hours.js';

const days = (first, count, ...row) =>
  Array.from({length: count}, (_, i) => [day(first + i), ...row]);

/**
 * Each shift is `[work date, local times, worked minutes, overtime minutes]`. A `source` is where
 * the fault or rule was reported. The minutes are model-computed.
 */
export const WAGE_CASES = [
  {
    name: 'a half-hour meal in eight and a half hours leaves eight',
    shifts: [[day(0), '07:15-15:45 11:00-11:30', 480, 0]],
  },
  {
    name: 'hours after the fortieth are overtime',
    shifts: [
      ...days(0, 5, '10:00-18:00', 480, 0),
      [day(5), '16:00-18:00', 120, 120],
    ],
  },
  {
    name: 'the small hours of a night shift belong to the day it began',
    source: 'frappe/hrms issue 3298',
    shifts: [
      [day(1), '17:50-06:30', 760, 280],
      [day(2), '15:00-21:00', 360, 0],
    ],
  },
  {
    name: 'crossing midnight in a half-hour zone is not overtime',
    source: 'odoo/odoo pull 245247',
    rules: {timeZone: 'Asia/Kolkata'},
    shifts: [[day(3), '21:00-05:00', 480, 0]],
  },
  {
    name: 'the same night shift is an hour shorter in spring and longer in autumn',
    source: 'US Department of Labor, FLSA hours worked advisor',
    rules: {overtimeDailyHours: 0},
    shifts: [
      ['2025-03-08', '22:30-07:00 03:30-04:00', 420, 0],
      ['2025-11-01', '22:30-07:00 03:30-04:00', 540, 0],
    ],
  },
  {
    name: 'a week starts on the local Monday while it is still Sunday in UTC',
    source: 'odoo/odoo issue 37104',
    rules: {timeZone: 'Australia/Brisbane'},
    shifts: [
      ...days(0, 5, '06:45-14:45', 480, 0),
      [day(7), '06:45-08:45', 120, 0],
    ],
  },
  {
    name: 'two entries within one minute are apart, and each is rounded down',
    source: 'kimai/kimai issue 4905',
    shifts: [
      [day(0), '08:00-12:00:35', 240, 0],
      [day(0), '12:00:45-16:00:15', 239, 0],
    ],
  },
  {
    name: 'a minute past the daily limit does not count toward the weekly one',
    source: 'odoo/odoo pull 263335',
    shifts: days(0, 5, '09:30-19:30', 600, 120),
  },
  {
    name: 'without a daily limit, overtime begins at the fortieth hour',
    source: 'odoo/odoo pull 263335',
    rules: {overtimeDailyHours: 0},
    shifts: [
      ...days(0, 4, '09:30-19:30', 600, 0),
      [day(4), '09:30-19:30', 600, 600],
    ],
  },
  {
    name: 'a short week does not offset a long one',
    source: '29 CFR 778.104',
    rules: {overtimeDailyHours: 0},
    shifts: [
      ...days(0, 3, '07:00-17:00', 600, 0),
      ...days(7, 4, '07:00-17:00', 600, 0),
      [day(11), '07:00-17:00', 600, 600],
    ],
  },
  {
    name: 'rests up to the paid limit are worked time, and a meal is not',
    source: '29 CFR 785.18',
    rules: {paidBreakMaxMin: 20},
    shifts: [
      [day(2), '08:00-16:30 09:45-09:55 12:15-12:45 14:30-14:50', 480, 0],
    ],
  },
  {
    name: 'a rest one second over the paid limit is unpaid in full',
    rules: {paidBreakMaxMin: 20},
    shifts: [[day(2), '08:00-12:00 10:00-10:20:01', 219, 0]],
  },
  {
    name: 'both halves of a split shift count toward one daily limit',
    rules: {overtimeDailyHours: 7.5},
    shifts: [
      [day(0), '06:00-11:00', 300, 0],
      [day(0), '17:00-22:00', 300, 150],
    ],
  },
];
