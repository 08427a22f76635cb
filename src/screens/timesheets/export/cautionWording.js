/** What may make a file differ from what is finally owed, a sentence each. */
export function unsettledIn(
  t,
  {open, flagged, held, corrections, leave},
  unsent,
) {
  const counts = {
    unsent,
    open,
    held,
    flagged: flagged - held,
    corrections,
    leave,
  };
  return Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([name, count]) => t(`timesheets.export.unsettled.${name}`, {count}));
}
