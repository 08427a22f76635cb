import {tappedBy} from '@punchwell/rules/punches';
import {Refusal} from '@punchwell/rules/refusal';

/** When and how a request was tapped. Only a queued one has a say in its time. */
export const tapOf = ({clientId, queued, at, sentAt, clockChanged}, now) =>
  queued
    ? {clientId, queued, at: at ?? now, sentAt: sentAt ?? now, clockChanged}
    : {clientId, queued: false, at: now, sentAt: now};

/** Someone who was deactivated may still deliver what they tapped before that. */
export function checkMayTap(user, tap, now) {
  if (user.erasedAt) throw new Refusal('account_deleted');
  const isInTime = tap.queued && tappedBy(user.deactivatedAt, tap, now);
  if (!user.active && !isInTime) throw new Refusal('account_deactivated');
}
