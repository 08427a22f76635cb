// How much of the team's past a phone holds. Older weeks are fetched when they are opened.

/** A larger team's phones hold fewer weeks, so that they hold about as many rows. */
const FULL_HISTORY_PEOPLE = 600;

const scaled = (weeks, people) =>
  Math.min(weeks, Math.floor((weeks * FULL_HISTORY_PEOPLE) / people));

/** The weeks before this one that a first sync brings. */
export const weeksSynced = people => Math.max(1, scaled(4, people));

/** The weeks before today that a phone keeps. */
export const weeksKept = people => Math.max(2, scaled(10, people));

/** How many of the older ranges that were opened last it also keeps. */
export const rangesKept = people => Math.max(1, scaled(12, people));
