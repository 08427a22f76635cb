import {statusOf} from '@punchwell/rules/leave';
import {LEAVE_ICONS, leaveTitle} from '../leave/leaveLooks';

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
};

export const requestIcon = ({kind, type}) =>
  REQUEST_ICONS[kind] ?? LEAVE_ICONS[type];

export function requestTitle(t, {kind, source, unproved, days}) {
  if (days) return leaveTitle(t, days);
  const ofPunches = unproved ? 'unproved' : 'punches';
  return t(`timesheets.kinds.${source === 'punches' ? ofPunches : kind}`);
}

/** A request's date, or the first and last of a range of leave. */
export const requestDates = (f, {workDate, to = workDate}) =>
  [...new Set([workDate, to])].map(date => f.day(date)).join(' – ');

export const statusChip = (t, request) => ({
  tone: STATUS_TONES[statusOf(request)],
  label: t(`timesheets.statuses.${statusOf(request)}`),
});
