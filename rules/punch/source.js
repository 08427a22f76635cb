import {ASK_MANAGER, CLOCK_IN} from '../punches.js';
import {Refusal} from '../refusal.js';

export const SOURCES = ['phone', 'browser', 'kiosk'];

export const mayClockInFrom = (org, source) =>
  source !== 'browser' || org.browserClockIn;

/**
 * The effect of where a punch came from. An entry has the source of its clock-in or Switch.
 * Where browsers aren't allowed, only a live clock-in is refused, since its person is there to
 * ask their manager. Any other punch keeps its time, and is flagged.
 */
export function sourceEffect(org, {kind, queued, source = 'phone'}, entry) {
  const changes = !entry || kind === CLOCK_IN ? {source} : {};
  if (mayClockInFrom(org, source) || kind === ASK_MANAGER) return {changes};
  if (kind === CLOCK_IN && !queued) throw new Refusal('browser_not_allowed');
  return {changes, raise: ['from_browser']};
}
