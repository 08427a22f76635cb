import {ROUTES} from '@constants/routes';
import {selectHasSynced, selectMe, selectSession} from '@redux/selectors';

const SIGNED_IN = [
  ROUTES.TABS,
  ROUTES.FACE_ENROLMENT,
  ROUTES.CLOCK_IN,
  ROUTES.WAITING_PUNCHES,
  ROUTES.ENTRY_DETAIL,
  ROUTES.CORRECTION_REQUEST,
  ROUTES.REQUEST_DETAIL,
  ROUTES.SICK_DAY_REQUEST,
  ROUTES.EXPORT,
  ROUTES.PROFILE,
  ROUTES.PASSKEYS,
  ROUTES.PRIVACY,
  ROUTES.DELETION_RECEIPT,
];

/** The routes that each kind of visitor can reach. A stack opens on its first. */
export const STACKS = {
  signedOut: [
    ROUTES.SIGN_IN,
    ROUTES.ENTER_CODE,
    ROUTES.CREATE_ORGANISATION,
    ROUTES.DELETION_RECEIPT,
  ],
  firstSync: [ROUTES.FIRST_SYNC],
  ended: [ROUTES.SESSION_ENDED],
  employee: SIGNED_IN,
  manager: [
    ...SIGNED_IN,
    ROUTES.HOME,
    ROUTES.TIMESHEET,
    ROUTES.PERSON_TIMESHEET,
    ROUTES.ENTRY_FORM,
    ROUTES.PAST_EXPORT,
    ROUTES.PERSON_FORM,
    ROUTES.SITE_FORM,
    ROUTES.PERSON_SCHEDULE,
    ROUTES.SHIFT_FORM,
    ROUTES.ORGANISATION_SETTINGS,
    ROUTES.DELETION_REGISTER,
  ],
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
