// Hours are a list of `{code, minutes}`, in the order of `PAY_CODES` and with no line of 0.

/**
 * Everything that payroll prices. `worked` time makes up an entry's `workedMin`, and what is also
 * `aboveRegular` its `overtimeMin`. `leave` codes come from approved leave. Everyone knows the
 * `basic` ones, so totals show them even at 0.
 */
export const PAY_CODES = {
  regular: {basic: true, worked: true, name: {en: 'Regular', es: 'Normales'}},
  overtime: {
    basic: true,
    worked: true,
    aboveRegular: true,
    name: {en: 'Overtime', es: 'Horas extra'},
  },
  double: {
    worked: true,
    aboveRegular: true,
    name: {en: 'Double time', es: 'Tiempo doble'},
  },
  sick: {leave: true, name: {en: 'Sick leave', es: 'Enfermedad'}},
  vacation: {leave: true, name: {en: 'Vacation', es: 'Vacaciones'}},
  holiday: {leave: true, name: {en: 'Holiday', es: 'Día festivo'}},
  meal_premium: {name: {en: 'Meal premium', es: 'Prima por comida'}},
};

export const CODES = Object.keys(PAY_CODES);

/** The codes whose row in `PAY_CODES` has a trait, such as `worked`. */
export const codesThatAre = trait =>
  CODES.filter(code => PAY_CODES[code][trait]);

export const WORKED_CODES = codesThatAre('worked');
export const ABOVE_REGULAR_CODES = codesThatAre('aboveRegular');

/** Each code's name in a language. The app and the server translate it as `payCodes.<code>`. */
export const payCodeNames = language =>
  Object.fromEntries(CODES.map(code => [code, PAY_CODES[code].name[language]]));

/** The minutes of `lines` that have one of `codes`. */
export const minutesOf = (lines, codes = CODES) =>
  lines.reduce(
    (sum, {code, minutes}) => (codes.includes(code) ? sum + minutes : sum),
    0,
  );

/** Any lines that have `{code, minutes}`, added up into hours. */
export function sumHours(lines) {
  const sums = {};
  for (const {code, minutes} of lines) sums[code] = (sums[code] ?? 0) + minutes;
  return CODES.filter(code => sums[code]).map(code => ({
    code,
    minutes: sums[code],
  }));
}

/** `hours` as a total lists them: with a line for each basic code too. */
export const withBasicCodes = hours =>
  CODES.map(code => ({code, minutes: minutesOf(hours, [code])})).filter(
    ({code, minutes}) => minutes !== 0 || PAY_CODES[code].basic,
  );

/** The hours that `after` has more than `before`. Minutes are negative where it has less. */
export const hoursDifference = (before, after) =>
  sumHours([
    ...after,
    ...before.map(({code, minutes}) => ({code, minutes: -minutes})),
  ]);
