export const isSame = (a, b) => JSON.stringify(a) === JSON.stringify(b);

/** Only what was edited is sent, so a form left open never undoes another manager's change. */
export const changedFields = (before, after) =>
  Object.fromEntries(
    Object.entries(after).filter(
      ([name, value]) => !isSame(value, before[name]),
    ),
  );

/** Changes to a record, with what they replace, so that the server can tell if it has moved on. */
export const replacing = (record, changes) => ({
  ...changes,
  was: Object.fromEntries(
    Object.keys(changes).map(name => [name, record[name]]),
  ),
});

function without(items, others) {
  const leftOut = new Set(others);
  return items.filter(item => !leftOut.has(item));
}

/** An edit to who has a site or a job, as the server takes it. */
export const holderChanges = (before, after) => ({
  giveTo: without(after, before),
  takeFrom: without(before, after),
});

/** A form's `edits` to `before`, made again on `latest`. A list takes only what was added and removed. */
export function reapply(edits, before, latest) {
  const merged = ([name, value]) => {
    if (!Array.isArray(value)) return [name, value];
    const {giveTo, takeFrom} = holderChanges(before[name], value);
    return [
      name,
      [...new Set([...without(latest[name], takeFrom), ...giveTo])],
    ];
  };
  return {...latest, ...Object.fromEntries(Object.entries(edits).map(merged))};
}
