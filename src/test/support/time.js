/** A time in Chicago on a day of June 2027. Every test starts on Wednesday the 9th at 09:00. */
export const at = (day, time) =>
  new Date(
    `2027-06-${String(day).padStart(2, '0')}T${time}-05:00`,
  ).toISOString();
