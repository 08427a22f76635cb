const STATUS_TONES = {
  pending: 'yellow',
  approved: 'green',
  rejected: 'coral',
  withdrawn: 'slate',
  cancelled: 'slate',
};

export const REQUEST_ICONS = {
  change: 'clock-edit-outline',
  missed_shift: 'clock-plus-outline',
  clock_in: 'account-clock-outline',
  sick_day: 'thermometer',
};

export const requestTitle = (t, {kind, source}) =>
  t(`timesheets.kinds.${source === 'punches' ? source : kind}`);

/** A sick day whose approval was taken back is stored as rejected. */
export const statusOf = ({status, approvedAt}) =>
  status === 'rejected' && approvedAt ? 'cancelled' : status;

export const statusChip = (t, request) => ({
  tone: STATUS_TONES[statusOf(request)],
  label: t(`timesheets.statuses.${statusOf(request)}`),
});
