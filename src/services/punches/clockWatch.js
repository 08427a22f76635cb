import {SKEW_LIMIT_MS} from '@punchwell/rules/punches';

/**
 * Notices the phone's clock being set back. The time of boot, as that clock tells it, only ever
 * moves later with sleep and restarts, so a clear drop has one cause.
 */
export function createClockWatch({device: {clock}, outbox}) {
  return {
    /** Says whether the clock has been set back since a punch last took the server's time. */
    check() {
      const bootedAt = Math.round(clock.now() - clock.uptime());
      if (outbox.notes().bootedAt - bootedAt > SKEW_LIMIT_MS) {
        // It may have been running ahead when these were tapped.
        outbox.updateEach(() => true, {clockChanged: true});
        outbox.note({clockChanged: true});
      }
      outbox.note({bootedAt});
      return Boolean(outbox.notes().clockChanged);
    },

    reset() {
      if (outbox.notes().clockChanged) outbox.note({clockChanged: false});
    },
  };
}
