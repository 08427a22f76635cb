import {DAY_MS} from './calendar.js';

/** How long a phone keeps a punch's receipt, and how long the app speaks of a restore. */
export const RECEIPT_LIFE_MS = 35 * DAY_MS;

/** How many punches a phone may ask about at once. */
export const MOST_PUNCHES_CHECKED = 500;
