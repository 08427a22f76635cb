// 29 CFR 785.18 counts short rests as work.
const US = {paidBreakMaxMin: 20};

/**
 * The overtime rules that an organisation or a person can be under. docs/overtime.md has an
 * example of each. A limit that is left out is off.
 *
 *   day                what the daily limits count: a `shift`, `fixed` or `rolling` day
 *   dailyHours         overtime past this in a day, and `doubleDailyHours` double time
 *   weeklyHours        overtime past this many regular hours in a week
 *   fortnightHours     the same, in the 14 days from `fortnightFrom`
 *   runHours           overtime past this in one run, if that gives the week more than its days do
 *   seventhDay         the last day of a week worked daily is overtime
 *   ownLimits          the organisation sets the limits
 *   wholeEntries       an entry counts whole in the week of its date
 *   nightsStretchDay   a shift over midnight makes its day last until 24 hours after it began
 *   weekStartDay       the weekly limit's first day, whatever the organisation's
 *   paidBreakMaxMin    breaks up to this are paid, even if the organisation's limit is lower
 *   meals              meal breaks are checked
 */
export const RULE_SETS = {
  standard: {day: 'shift', ownLimits: true, wholeEntries: true},
  us: {...US, weeklyHours: 40},
  'us-8-80': {...US, day: 'fixed', dailyHours: 8, fortnightHours: 80},
  'us-ak': {...US, day: 'fixed', dailyHours: 8, weeklyHours: 40},
  'us-ca': {
    ...US,
    day: 'fixed',
    dailyHours: 8,
    doubleDailyHours: 12,
    weeklyHours: 40,
    seventhDay: {doubleHours: 8},
    meals: true,
  },
  'us-co': {...US, day: 'fixed', dailyHours: 12, runHours: 12, weeklyHours: 40},
  'us-ky': {
    ...US,
    day: 'fixed',
    weeklyHours: 40,
    seventhDay: {ifWeekPassesHours: 40},
  },
  'us-nv': {...US, day: 'rolling', dailyHours: 8, weeklyHours: 40},
  'ca-ab': {day: 'shift', dailyHours: 8, weeklyHours: 44},
  'ca-bc': {
    day: 'shift',
    nightsStretchDay: true,
    dailyHours: 8,
    doubleDailyHours: 12,
    weeklyHours: 40,
    weekStartDay: 0,
  },
  'ca-on': {weeklyHours: 44},
};

export const RULE_SET_NAMES = Object.keys(RULE_SETS);
