import {hasPerson, replaces} from '@punchwell/rules/exports';

const sharesHours = (a, b) =>
  a.from <= b.to && b.from <= a.to && (hasPerson(a, b) || hasPerson(b, a));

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

/** How a new export relates to earlier ones that hold some of the same hours, a sentence each. */
export function repeatsIn(t, f, {org, wanted, earlier}) {
  const sharing = earlier.filter(
    made => !made.replacedBy && sharesHours(wanted, made),
  );
  const replaced = sharing.filter(made => replaces(org, wanted, made));
  const [overlapped] = sharing.filter(made => !replaced.includes(made));
  const rangeOf = ({from, to}) => ({range: f.dateRange(from, to)});
  const unpaid = replaced.reduce((sum, made) => sum + made.unpaid, 0);
  return [
    ...new Set(
      replaced.map(made => t('timesheets.export.replaces', rangeOf(made))),
    ),
    unpaid && t('timesheets.export.absorbs', {count: unpaid}),
    overlapped && t('timesheets.export.overlaps', rangeOf(overlapped)),
  ].filter(Boolean);
}
