// An entry's `standing` is `counted`, `held` until a manager decides, or `void`.

export const countedAmong = entries =>
  entries.filter(({standing}) => standing === 'counted');

/** Whether an entry counts and is still running. A person has one such entry at most. */
export const isOnTheClock = entry =>
  entry?.standing === 'counted' && !entry.clockOut;
