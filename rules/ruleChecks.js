const HOUR_LIMITS = [
  'overtimeDailyHours',
  'overtimeWeeklyHours',
  'doubleDailyHours',
];

/**
 * What is wrong with an organisation's limits, as a refusal's `code` and its details, or null.
 * `named` are the rules being set: a fault among the others doesn't stand in their way.
 */
export function rulesProblem(rules, named = HOUR_LIMITS) {
  const {
    overtimeDailyHours: daily,
    overtimeWeeklyHours: weekly,
    doubleDailyHours: double,
  } = rules;
  const problem = (code, fields) => {
    const field = fields.find(each => named.includes(each));
    return field && {code, field};
  };
  const isTiny = field => rules[field] > 0 && rules[field] * 60 < 1;
  return (
    [
      problem('limit_too_short', HOUR_LIMITS.filter(isTiny)),
      weekly > 0 &&
        daily > weekly &&
        problem('daily_over_weekly', [
          'overtimeDailyHours',
          'overtimeWeeklyHours',
        ]),
      double > 0 &&
        double <= daily &&
        problem('double_before_overtime', [
          'doubleDailyHours',
          'overtimeDailyHours',
        ]),
    ].find(Boolean) ?? null
  );
}
