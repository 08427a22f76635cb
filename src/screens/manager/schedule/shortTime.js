/** An `HH:mm` time for a narrow column: 21:30, or else 9p and 9:30p. */
export function shortTime({uses24Hour, clockTime}, time) {
  const [digits, half] = clockTime(time).split(/\s/);
  return uses24Hour
    ? digits
    : digits.replace(':00', '') + half[0].toLowerCase();
}
