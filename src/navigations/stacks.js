import {ROLES, can} from '@punchwell/rules/access';
import {ROUTES} from '@constants/routes';
import {selectHasSynced, selectMe, selectSession} from '@redux/selectors';
import {ROLE_TABS} from './roleTabs';

// Every stack has these, so that trouble with one employer never blocks the way to another.
const EMPLOYERS = [ROUTES.CONNECT, ROUTES.SCAN_CODE, ROUTES.EMPLOYERS];

const SIGNED_IN = [
  ROUTES.TABS,
  ROUTES.NOT_FOUND,
  ROUTES.HOME,
  ROUTES.SCHEDULE,
  ROUTES.TIMESHEET,
  ROUTES.FACE_ENROLMENT,
  ROUTES.CLOCK_IN,
  ROUTES.WAITING_PUNCHES,
  ROUTES.ENTRY_DETAIL,
  ROUTES.CORRECTION_REQUEST,
  ROUTES.REQUEST_DETAIL,
  ROUTES.LEAVE_FORM,
  ROUTES.EXPORT,
  ROUTES.PAYSLIP,
  ROUTES.PROFILE,
  ROUTES.SESSIONS,
  ROUTES.PASSKEYS,
  ROUTES.PRIVACY,
  ROUTES.DELETION_RECEIPT,
  ...EMPLOYERS,
];

/** The further routes that each action of `rules/access.js` opens. */
const BY_ACTION = {
  seeHours: [ROUTES.PERSON_TIMESHEET],
  seeSchedule: [ROUTES.PERSON_SCHEDULE],
  editHours: [ROUTES.ENTRY_FORM],
  editSchedule: [ROUTES.SHIFT_FORM, ROUTES.SHIFTS_TO_FIX],
  runPayroll: [ROUTES.PERSON_PAY, ROUTES.PAYROLL_FILE, ROUTES.PAYROLL_PEOPLE],
  managePeople: [
    ROUTES.PERSON_FORM,
    ROUTES.IMPORT_PEOPLE,
    ROUTES.INVITATIONS,
    ROUTES.JOB_FORM,
    ROUTES.CONFIRM_EMAIL,
    ROUTES.DELETION_REGISTER,
  ],
  manageSites: [ROUTES.SITE_FORM, ROUTES.KIOSK_FORM, ROUTES.KIOSK_DETAIL],
  manageRules: [ROUTES.ORGANISATION_SETTINGS, ROUTES.CONFIRM_RULES],
};

const stackOf = role =>
  [
    ...SIGNED_IN,
    ...Object.keys(BY_ACTION)
      .filter(action => can({role}, action))
      .flatMap(action => BY_ACTION[action]),
  ].filter(route => !ROLE_TABS[role].some(({name}) => name === route));

/** The routes that each kind of visitor can reach. A stack opens on its first. */
export const STACKS = {
  noServer: EMPLOYERS,
  signedOut: [
    ROUTES.SIGN_IN,
    ROUTES.ENTER_CODE,
    ROUTES.CREATE_ORGANISATION,
    ROUTES.PAIR_KIOSK,
    ROUTES.DELETION_RECEIPT,
    ...EMPLOYERS,
  ],
  firstSync: [ROUTES.FIRST_SYNC, ...EMPLOYERS],
  ended: [ROUTES.SESSION_ENDED, ...EMPLOYERS],
  ...Object.fromEntries(ROLES.map(role => [role, stackOf(role)])),
};

export function selectStackName(state) {
  const {userId, ended} = selectSession(state);
  if (!userId) {
    return 'signedOut';
  }
  if (ended) {
    return 'ended';
  }
  return selectHasSynced(state) ? selectMe(state).role : 'firstSync';
}
