/** Only what was edited is sent, so a form left open never undoes another manager's change. */
export const changedFields = (before, after) =>
  Object.fromEntries(
    Object.entries(after).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(before[name]),
    ),
  );
