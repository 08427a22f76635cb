import {
  leaveRequest,
  leaveRequests,
  planLeave,
} from '@punchwell/rules/leavePlan';
import {createSelector} from '@reduxjs/toolkit';
import {selectShiftList} from './scheduleSelectors';
import {listOf, perPerson, selectOrg, selectUserId} from './selectors';

/** Everyone's days of leave, in no order and whatever their status. */
export const selectLeaveList = listOf('leave');

export const selectLeaveOf = perPerson(selectLeaveList);

export const selectMyLeave = state => selectLeaveOf(state, selectUserId(state));

/** Leave as requests. A pending one has the hours that approving it now would give. */
export const selectLeaveRequests = createSelector(
  [
    createSelector([selectLeaveList], leaveRequests),
    selectShiftList,
    selectOrg,
  ],
  (requests, allShifts, org) =>
    requests.map(request => {
      const {days, userId} = request;
      if (days.every(({minutes}) => minutes !== null)) return request;
      const shifts = allShifts.filter(shift => shift.userId === userId);
      return leaveRequest(planLeave(days, {}, {org, shifts, entries: []}));
    }),
);
