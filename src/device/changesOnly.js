/** Wraps a listener so that it hears the first value, and then only changes. */
export function changesOnly(listener) {
  let last;
  return value => {
    if (value !== last) {
      last = value;
      listener(value);
    }
  };
}
