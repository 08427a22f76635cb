import {createSelector} from '@reduxjs/toolkit';
import {byName, selectTeam} from './teamSelectors';

export const selectJobs = state => state.records.jobs;

/** Every job, by name, with the retired last. Most organisations have none. */
export const selectJobList = createSelector([selectJobs], jobs =>
  Object.values(jobs).sort((a, b) => a.retired - b.retired || byName(a, b)),
);

/** The ids of the active people who have a job. */
export const selectHolderIds = (state, jobId) =>
  selectTeam(state)
    .filter(({active, jobIds}) => active && jobIds.includes(jobId))
    .map(({id}) => id);
