import {payLines} from '@punchwell/rules/payLines';
import {isClosedDate, openPeriods} from '@punchwell/rules/payPeriods';
import {PAYROLL_FORMATS} from '@punchwell/rules/payrollFormats';
import {createSelector} from '@reduxjs/toolkit';
import {selectMyLeave} from './leaveSelectors';
import {selectMyEntries} from './punchSelectors';
import {listOf, selectOrg, selectUsers} from './selectors';

/** Payroll ids show only once somebody has one, or the organisation's payroll needs them. */
export const selectUsesPayrollIds = createSelector(
  [selectOrg, selectUsers],
  (org, users) =>
    PAYROLL_FORMATS[org?.payrollFormat]?.knowsBy === 'id' ||
    Object.values(users).some(({payrollId}) => payrollId),
);

/** The closed periods that paid me, each with its `lines`, and then the open ones. Oldest first. */
export const selectMyPeriods = createSelector(
  [selectOrg, listOf('payslips'), (state, today) => today],
  (org, payslips, today) => [
    ...payslips
      .filter(({from, reopenedAt}) => !reopenedAt && isClosedDate(org, from))
      .sort((a, b) => a.from.localeCompare(b.from))
      .map(payslip => ({...payslip, status: 'closed'})),
    ...openPeriods(org, today).map(period => ({...period, status: 'open'})),
  ],
);

export const selectMyPayLines = createSelector(
  [selectMyEntries, selectMyLeave],
  (entries, leave) => payLines({entries, leave}),
);

const selectMyAnswers = createSelector([listOf('confirmations')], answers =>
  [...answers].sort((a, b) => b.revision - a.revision),
);

/** The last thing that I said about a period's hours, if anything. */
export const selectMyAnswer = (state, from) =>
  selectMyAnswers(state).find(answer => answer.from === from);
