import assert from 'node:assert/strict';
import {ROUTES} from '../../src/constants/routes.js';
import {checkAtDeskSize} from './accessibility.js';

const EMPLOYEE = [
  ROUTES.SIGN_IN,
  ROUTES.ENTER_CODE,
  ROUTES.CREATE_ORGANISATION,
  ROUTES.FIRST_SYNC,
  ROUTES.SESSION_ENDED,
  ROUTES.HOME,
  ROUTES.SCHEDULE,
  ROUTES.TIMESHEET,
  ROUTES.SETTINGS,
  ROUTES.FACE_ENROLMENT,
  ROUTES.CLOCK_IN,
  ROUTES.WAITING_PUNCHES,
  ROUTES.ENTRY_DETAIL,
  ROUTES.CORRECTION_REQUEST,
  ROUTES.REQUEST_DETAIL,
  ROUTES.LEAVE_FORM,
  ROUTES.EXPORT,
  ROUTES.PROFILE,
  ROUTES.PASSKEYS,
  ROUTES.PRIVACY,
  ROUTES.DELETION_RECEIPT,
];

const BOOKKEEPER = [ROUTES.PAYROLL];

const ACCOUNT = [ROUTES.CONFIRM_EMAIL, ROUTES.SESSIONS];

const JOINING = [
  ROUTES.CONNECT,
  ROUTES.SCAN_CODE,
  ROUTES.EMPLOYERS,
  ROUTES.INVITATIONS,
];

const PAYROLL = [
  ROUTES.PERSON_PAY,
  ROUTES.PAYROLL_FILE,
  ROUTES.PAYROLL_PEOPLE,
  ROUTES.PAYSLIP,
];

const KIOSK = [ROUTES.PAIR_KIOSK, ROUTES.KIOSK_VISIT, ROUTES.KIOSK_PIN];

const LISTED = {
  kiosk: KIOSK,
  employee: EMPLOYEE,
  bookkeeper: BOOKKEEPER,
  account: ACCOUNT,
  joining: JOINING,
  payroll: PAYROLL,
  browser: [ROUTES.NOT_FOUND],
};

// A new route lands on the manager's side until it is listed above, so none goes unvisited.
const SIDES = {
  ...LISTED,
  manager: Object.values(ROUTES).filter(
    route => ![ROUTES.TABS, ...Object.values(LISTED).flat()].includes(route),
  ),
};

/** Runs axe on one side's screens, on a phone and at a desk, and keeps track of those still to visit. */
export function createScreenAudit(side) {
  const unvisited = new Set(SIDES[side]);
  return {
    async check(phone, route) {
      unvisited.delete(route);
      await phone.checkAccessibility();
      // An open sheet holds the phone's layout, so only a screen is widened.
      if (route) await checkAtDeskSize(phone.page);
    },
    assertComplete: () => assert.deepEqual([...unvisited], []),
  };
}
