/** Calls `onChange(value, previous)` each time a selected value changes. Returns the function that stops it. */
export function watch(store, selector, onChange) {
  let current = selector(store.getState());
  return store.subscribe(() => {
    const previous = current;
    current = selector(store.getState());
    if (current !== previous) {
      onChange(current, previous);
    }
  });
}
