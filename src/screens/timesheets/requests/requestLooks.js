const STATUS_TONES = {
  pending: 'yellow',
  approved: 'green',
  rejected: 'coral',
  withdrawn: 'slate',
};

export const REQUEST_ICONS = {
  change: 'clock-edit-outline',
  missed_shift: 'clock-plus-outline',
  clock_in: 'account-clock-outline',
  sick_day: 'thermometer',
};

export const requestTitle = (t, {kind, source}) =>
  t(`timesheets.kinds.${source === 'punches' ? source : kind}`);

export const statusChip = (t, {status}) => ({
  tone: STATUS_TONES[status],
  label: t(`timesheets.statuses.${status}`),
});
