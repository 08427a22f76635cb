// A short unit, and a long one with the distance from which it takes over. Lengths are kept in
// whole metres, so only steps of five feet come back as they were typed.
const METRIC = [
  {name: 'm', metres: 1, step: 1},
  {name: 'km', metres: 1000, step: 0.1, fromM: 999.5},
];
const CUSTOMARY = [
  {name: 'ft', metres: 0.3048, step: 5},
  {name: 'mi', metres: 1609.344, step: 0.1, fromM: 321.8},
];

/** The unit in which people of a country give a distance. Without one, their shortest. */
export function unitFor(country, metres = 0) {
  const [short, long] = country === 'US' ? CUSTOMARY : METRIC;
  return metres < long.fromM ? short : long;
}

export const inUnit = (metres, unit) =>
  Math.round(metres / unit.metres / unit.step) * unit.step;
