import {can} from '@punchwell/rules/access';
import {DAY_MS, msBetween} from '@punchwell/rules/calendar';
import {awayDays, obstacleTo} from '@punchwell/rules/planning';
import {createSelector} from '@reduxjs/toolkit';
import {acrossPeople} from './acrossPeople';
import {selectJobList, selectJobs} from './jobSelectors';
import {selectLeaveList} from './leaveSelectors';
import {
  selectMe,
  selectNow,
  selectOrg,
  selectSites,
  selectUsers,
} from './selectors';
import {selectOpenSites, usesClock} from './teamSelectors';

/** A draft that starts within this long should have been published by now. */
const DUE_WITHIN_MS = 4 * DAY_MS;

const byStart = (a, b) => msBetween(b.start, a.start);

/** The `team` that rules/planning.js judges shifts by. */
export const selectPlanTeam = createSelector(
  [
    selectOrg,
    selectUsers,
    selectSites,
    selectJobs,
    createSelector([selectLeaveList], awayDays),
  ],
  (org, users, sites, jobs, away) => ({org, users, sites, jobs, away}),
);

/** Why a shift that isn't over needs a manager: one of the `OBSTACLES`, `not_assigned`, or null. */
export function troubleWith(shift, team, now) {
  const person = team.users[shift.userId];
  if (!person || shift.end <= now) return null;
  const isBarred = usesClock(person) && !person.siteIds.includes(shift.siteId);
  return obstacleTo(shift, team) ?? (isBarred ? 'not_assigned' : null);
}

/** Makes a selector of what `pick(shifts, team, now)` keeps of each person's `selectShiftsToCome`. */
const amongShiftsToCome = pick =>
  acrossPeople(
    ['shifts'],
    [selectMe, selectPlanTeam, selectNow],
    ({userId, shifts}, me, team, now) => {
      const person = team.users[userId];
      if (!person || !can(me, 'editSchedule', person)) return [];
      return pick(
        shifts.filter(({end}) => end > now),
        team,
        now,
      );
    },
  );

const earliestFirst = selectShifts =>
  createSelector([selectShifts], shifts => [...shifts].sort(byStart));

/** The shifts and drafts that aren't over and that I may change. */
export const selectShiftsToCome = amongShiftsToCome(shifts => shifts);

/** Those with a `trouble`, earliest first. */
export const selectShiftsToFix = earliestFirst(
  amongShiftsToCome((shifts, team, now) =>
    shifts
      .filter(shift => troubleWith(shift, team, now))
      .map(shift => ({...shift, trouble: troubleWith(shift, team, now)})),
  ),
);

/** The drafts that start soon and could be published, earliest first. */
export const selectDraftsDue = earliestFirst(
  amongShiftsToCome((shifts, team, now) =>
    shifts.filter(
      each =>
        each.draft &&
        msBetween(now, each.start) < DUE_WITHIN_MS &&
        !obstacleTo(each, team),
    ),
  ),
);

export const selectHasSeveralSites = state => selectOpenSites(state).length > 1;

export const selectHasSeveralJobs = state =>
  selectJobList(state).filter(({retired}) => !retired).length > 1;
