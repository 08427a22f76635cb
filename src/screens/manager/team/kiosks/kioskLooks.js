import {MINUTE_MS, msBetween} from '@punchwell/rules/calendar';

/** A tablet that is switched on and has a signal calls more often than this. */
const QUIET_AFTER_MS = 5 * MINUTE_MS;

const STATES = {
  unpaired: {tone: 'yellow', icon: 'link-variant-off'},
  online: {tone: 'green', icon: 'check'},
  quiet: {tone: 'yellow', icon: 'wifi-off'},
  ended: {tone: 'slate'},
};

/** Until its tablet has been seen, a kiosk can be given another code. */
export function stateOf({endedAt, seenAt}, now) {
  if (endedAt) return 'ended';
  if (!seenAt) return 'unpaired';
  return msBetween(seenAt, now) > QUIET_AFTER_MS ? 'quiet' : 'online';
}

/** A kiosk's state, and whatever else its manager should know, as chips. */
export function chipsOf(t, kiosk, now) {
  const state = stateOf(kiosk, now);
  const isLive = state !== 'ended';
  return [
    {...STATES[state], label: t(`kiosks.states.${state}`)},
    isLive &&
      kiosk.unsent > 0 && {
        tone: 'yellow',
        icon: 'cloud-upload-outline',
        label: t('kiosks.unsent', {count: kiosk.unsent}),
      },
    isLive &&
      kiosk.isAway && {
        tone: 'coral',
        icon: 'map-marker-off-outline',
        label: t('kiosks.away'),
      },
  ].filter(Boolean);
}
