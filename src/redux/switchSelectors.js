import {likelyJobId, switchableJobIds} from '@punchwell/rules/jobs';
import {partAfter, partBefore, partsUpTo} from '@punchwell/rules/switches';
import {createSelector} from '@reduxjs/toolkit';
import {selectJobList} from './jobSelectors';
import {
  selectCurrentEntry,
  selectMyEntries,
  selectMySites,
} from './punchSelectors';
import {selectMyShifts} from './scheduleSelectors';
import {selectMe} from './selectors';
import {selectEntriesOf} from './timesheetSelectors';

/** The job that a clock-in of mine would take at `now`, or null. */
export const selectLikelyJobId = (state, now) =>
  likelyJobId(
    {
      person: selectMe(state),
      jobs: selectJobList(state),
      shifts: selectMyShifts(state),
      entries: selectMyEntries(state),
    },
    now,
  );

/**
 * What my running shift could switch to at `now`: the `jobs` to choose from, with its own, and
 * whether there `isOtherSite`. Null if there is nothing.
 */
export const selectSwitchChoices = createSelector(
  [
    selectMe,
    selectJobList,
    selectMyShifts,
    selectMySites,
    selectCurrentEntry,
    (state, now) => now,
  ],
  (person, all, shifts, sites, entry, now) => {
    if (!entry) return null;
    const ids = switchableJobIds({person, jobs: all, shifts}, now);
    const isOtherJob = ids.some(id => id !== entry.jobId);
    const isOtherSite = sites.some(({id}) => id !== entry.siteId);
    const jobs = all.filter(
      ({id}) => isOtherJob && [...ids, entry.jobId].includes(id),
    );
    const hasChoice = jobs.length > 1 || (isOtherSite && sites.length > 1);
    return hasChoice ? {jobs, isOtherSite} : null;
  },
);

/** The parts of one of my shifts, from the first up to this entry. */
export const selectMyPartsUpTo = createSelector(
  [selectMyEntries, (state, entry) => entry],
  (entries, entry) => (entry ? partsUpTo(entry, entries) : []),
);

export const selectPartBefore = (state, entry) =>
  partBefore(entry, selectEntriesOf(state, entry.userId));

export const selectPartAfter = (state, entry) =>
  partAfter(entry, selectEntriesOf(state, entry.userId));
