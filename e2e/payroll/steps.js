/** Confirms the rules and weekly pay, so that last week is the period due. */
export const payWeekly = manager =>
  manager.api.patch('/org', {
    ruleSet: 'standard',
    payEvery: 'week',
    payFrom: '2027-05-31',
  });
