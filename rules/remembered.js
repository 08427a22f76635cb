// Over 25 years of dates.
const MOST_KEYS = 10_000;

/** A pure function of one text or number, which works each answer out only once. */
export function remembered(work) {
  const known = new Map();
  return key => {
    let answer = known.get(key);
    if (answer === undefined) {
      if (known.size === MOST_KEYS) known.clear();
      known.set(key, (answer = work(key)));
    }
    return answer;
  };
}
