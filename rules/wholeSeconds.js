// Times are kept to the whole second, so that an entry's minutes can be worked out from what a
// screen or a file shows of it.

export const wholeSecond = instant => `${instant.slice(0, 19)}.000Z`;

const timesOf = ({clockIn, clockOut, breaks}) => [
  clockIn,
  clockOut,
  ...breaks.flatMap(({start, end}) => [start, end]),
];

/**
 * A time without its fraction of a second. Version 1.0 kept fractions, so it never moves back past
 * a time in the `recorded` entries.
 */
export const keptTime = (at, recorded) =>
  at &&
  recorded
    .flatMap(timesOf)
    .reduce(
      (kept, time) => (kept < time && time <= at ? time : kept),
      wholeSecond(at),
    );

/** `fields`, with whichever of `clockIn`, `clockOut` and `breaks` it has in kept times. */
export function withKeptTimes(fields, recorded) {
  const {clockIn, clockOut, breaks} = fields;
  const kept = at => keptTime(at, recorded);
  return {
    ...fields,
    ...(clockIn && {clockIn: kept(clockIn)}),
    ...(clockOut && {clockOut: kept(clockOut)}),
    ...(breaks && {
      breaks: breaks.map(rest => ({
        ...rest,
        start: kept(rest.start),
        end: kept(rest.end),
      })),
    }),
  };
}
