import {can} from '@punchwell/rules/access';
import {DAY_MS, addMs, msBetween} from '@punchwell/rules/calendar';
import {awayDays, obstacleTo} from '@punchwell/rules/planning';
import {createSelector} from '@reduxjs/toolkit';
import {selectJobList, selectJobs} from './jobSelectors';
import {selectLeaveList} from './leaveSelectors';
import {selectPlanList} from './scheduleSelectors';
import {selectMe, selectOrg, selectSites, selectUsers} from './selectors';
import {selectOpenSites, usesClock} from './teamSelectors';

/** A draft that starts within this long should have been published by now. */
const DUE_WITHIN_MS = 4 * DAY_MS;

const selectNow = (state, now) => now;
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

/** The shifts and drafts that aren't over and that I may change. */
export const selectShiftsToCome = createSelector(
  [selectPlanList, selectMe, selectUsers, selectNow],
  (shifts, me, users, now) =>
    shifts.filter(
      ({end, userId}) =>
        end > now && users[userId] && can(me, 'editSchedule', users[userId]),
    ),
);

/** Those with a `trouble`, earliest first. */
export const selectShiftsToFix = createSelector(
  [selectShiftsToCome, selectPlanTeam, selectNow],
  (shifts, team, now) =>
    shifts
      .filter(shift => troubleWith(shift, team, now))
      .map(shift => ({...shift, trouble: troubleWith(shift, team, now)}))
      .sort(byStart),
);

/** The drafts that start soon and could be published, earliest first. */
export const selectDraftsDue = createSelector(
  [selectShiftsToCome, selectPlanTeam, selectNow],
  (shifts, team, now) => {
    const limit = addMs(now, DUE_WITHIN_MS);
    return shifts
      .filter(
        each => each.draft && each.start < limit && !obstacleTo(each, team),
      )
      .sort(byStart);
  },
);

export const selectHasSeveralSites = state => selectOpenSites(state).length > 1;

export const selectHasSeveralJobs = state =>
  selectJobList(state).filter(({retired}) => !retired).length > 1;
