/** A time in Chicago on a day of June 2027. Every test starts on Wednesday the 9th at 09:00. */
export const at = (day, time) =>
  new Date(
    `2027-06-${String(day).padStart(2, '0')}T${time}-05:00`,
  ).toISOString();

export const shift = (day, from, to) => ({
  clockIn: at(day, from),
  clockOut: at(day, to),
});

/** Sets a date or time field. */
export async function pick(phone, label, value) {
  await phone.tap(new RegExp(`^${label}:`));
  await phone.fill(value.includes(':') ? 'Pick a time' : 'Pick a date', value);
  await phone.tap('Done');
}

/** Waits for a figure, by what a screen reader says for it. */
export const seeFigure = (phone, name) =>
  phone.page.getByRole('group', {name, exact: true}).first().waitFor();
