import {
  leaveRequest,
  leaveRequests,
  planLeave,
} from '@punchwell/rules/leavePlan';
import {createSelector} from '@reduxjs/toolkit';
import {publishedAmong} from './scheduleSelectors';
import {listOf, rowsOf, selectOrg, selectUserId} from './selectors';

/** Everyone's days of leave, in no order and whatever their status. */
export const selectLeaveList = listOf('leave');

export const selectLeaveOf = rowsOf('leave');

export const selectMyLeave = state => selectLeaveOf(state, selectUserId(state));

/** Leave as requests. A pending one has the hours that approving it now would give. */
export const selectLeaveRequests = createSelector(
  [
    createSelector([selectLeaveList], leaveRequests),
    state => state.records.shifts,
    selectOrg,
  ],
  (requests, shiftsByPerson, org) =>
    requests.map(request => {
      const {days, userId} = request;
      if (days.every(({minutes}) => minutes !== null)) return request;
      const shifts = publishedAmong(shiftsByPerson.get(userId) ?? []);
      return leaveRequest(planLeave(days, {}, {org, shifts, entries: []}));
    }),
);
