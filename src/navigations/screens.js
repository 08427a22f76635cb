import {ROUTES} from '@constants/routes';
import CreateOrganisationScreen from '@screens/auth/CreateOrganisationScreen';
import EnterCodeScreen from '@screens/auth/EnterCodeScreen';
import SignInScreen from '@screens/auth/SignInScreen';
import ClockInScreen from '@screens/employee/clockIn/ClockInScreen';
import FaceEnrolmentScreen from '@screens/employee/enrolment/FaceEnrolmentScreen';
import HomeScreen from '@screens/employee/home/HomeScreen';
import SessionEndedScreen from '@screens/employee/waiting/SessionEndedScreen';
import WaitingPunchesScreen from '@screens/employee/waiting/WaitingPunchesScreen';
import ConnectScreen from '@screens/employers/ConnectScreen';
import EmployersScreen from '@screens/employers/EmployersScreen';
import ScanCodeScreen from '@screens/employers/ScanCodeScreen';
import PairKioskScreen from '@screens/kiosk/PairKioskScreen';
import DashboardScreen from '@screens/manager/dashboard/DashboardScreen';
import PersonScheduleScreen from '@screens/manager/schedule/PersonScheduleScreen';
import ScheduleBuilderScreen from '@screens/manager/schedule/ScheduleBuilderScreen';
import ShiftFormScreen from '@screens/manager/schedule/ShiftFormScreen';
import ShiftsToFixScreen from '@screens/manager/schedule/ShiftsToFixScreen';
import InvitationsScreen from '@screens/manager/team/invitations/InvitationsScreen';
import ImportPeopleScreen from '@screens/manager/team/import/ImportPeopleScreen';
import JobFormScreen from '@screens/manager/team/jobs/JobFormScreen';
import KioskDetailScreen from '@screens/manager/team/kiosks/KioskDetailScreen';
import KioskFormScreen from '@screens/manager/team/kiosks/KioskFormScreen';
import PersonFormScreen from '@screens/manager/team/people/PersonFormScreen';
import SiteFormScreen from '@screens/manager/team/sites/SiteFormScreen';
import TeamScreen from '@screens/manager/team/TeamScreen';
import EntryFormScreen from '@screens/manager/timesheets/EntryFormScreen';
import PersonTimesheetScreen from '@screens/manager/timesheets/PersonTimesheetScreen';
import TeamTimesheetsScreen from '@screens/manager/timesheets/TeamTimesheetsScreen';
import ConfirmRulesScreen from '@screens/payRules/confirm/ConfirmRulesScreen';
import PayrollFileScreen from '@screens/payroll/file/PayrollFileScreen';
import PayrollScreen from '@screens/payroll/PayrollScreen';
import PayslipScreen from '@screens/payroll/payslip/PayslipScreen';
import PayrollPeopleScreen from '@screens/payroll/people/PayrollPeopleScreen';
import PersonPayScreen from '@screens/payroll/period/PersonPayScreen';
import ScheduleScreen from '@screens/schedule/ScheduleScreen';
import FirstSyncScreen from '@screens/session/FirstSyncScreen';
import ConfirmEmailScreen from '@screens/settings/ConfirmEmailScreen';
import OrganisationSettingsScreen from '@screens/settings/organisation/OrganisationSettingsScreen';
import PasskeysScreen from '@screens/settings/PasskeysScreen';
import PrivacyScreen from '@screens/settings/privacy/PrivacyScreen';
import ReceiptScreen from '@screens/settings/privacy/ReceiptScreen';
import RegisterScreen from '@screens/settings/privacy/RegisterScreen';
import ProfileScreen from '@screens/settings/ProfileScreen';
import SessionsScreen from '@screens/settings/SessionsScreen';
import SettingsScreen from '@screens/settings/SettingsScreen';
import EntryDetailScreen from '@screens/timesheets/entry/EntryDetailScreen';
import ExportScreen from '@screens/timesheets/export/ExportScreen';
import LeaveFormScreen from '@screens/timesheets/leave/LeaveFormScreen';
import CorrectionRequestScreen from '@screens/timesheets/requests/CorrectionRequestScreen';
import RequestDetailScreen from '@screens/timesheets/requests/RequestDetailScreen';
import TimesheetScreen from '@screens/timesheets/week/TimesheetScreen';

/** Each screen by its route name. */
export const SCREENS = {
  [ROUTES.CONNECT]: ConnectScreen,
  [ROUTES.SCAN_CODE]: ScanCodeScreen,
  [ROUTES.EMPLOYERS]: EmployersScreen,
  [ROUTES.SIGN_IN]: SignInScreen,
  [ROUTES.ENTER_CODE]: EnterCodeScreen,
  [ROUTES.CREATE_ORGANISATION]: CreateOrganisationScreen,
  [ROUTES.PAIR_KIOSK]: PairKioskScreen,
  [ROUTES.FIRST_SYNC]: FirstSyncScreen,

  [ROUTES.HOME]: HomeScreen,
  [ROUTES.FACE_ENROLMENT]: FaceEnrolmentScreen,
  [ROUTES.CLOCK_IN]: ClockInScreen,
  [ROUTES.WAITING_PUNCHES]: WaitingPunchesScreen,
  [ROUTES.SESSION_ENDED]: SessionEndedScreen,

  [ROUTES.TIMESHEET]: TimesheetScreen,
  [ROUTES.ENTRY_DETAIL]: EntryDetailScreen,
  [ROUTES.CORRECTION_REQUEST]: CorrectionRequestScreen,
  [ROUTES.REQUEST_DETAIL]: RequestDetailScreen,
  [ROUTES.LEAVE_FORM]: LeaveFormScreen,
  [ROUTES.TEAM_TIMESHEETS]: TeamTimesheetsScreen,
  [ROUTES.PERSON_TIMESHEET]: PersonTimesheetScreen,
  [ROUTES.ENTRY_FORM]: EntryFormScreen,
  [ROUTES.EXPORT]: ExportScreen,
  [ROUTES.ORGANISATION_SETTINGS]: OrganisationSettingsScreen,
  [ROUTES.CONFIRM_RULES]: ConfirmRulesScreen,

  [ROUTES.PAYROLL]: PayrollScreen,
  [ROUTES.PERSON_PAY]: PersonPayScreen,
  [ROUTES.PAYROLL_FILE]: PayrollFileScreen,
  [ROUTES.PAYROLL_PEOPLE]: PayrollPeopleScreen,
  [ROUTES.PAYSLIP]: PayslipScreen,

  [ROUTES.DASHBOARD]: DashboardScreen,
  [ROUTES.TEAM]: TeamScreen,
  [ROUTES.PERSON_FORM]: PersonFormScreen,
  [ROUTES.KIOSK_FORM]: KioskFormScreen,
  [ROUTES.KIOSK_DETAIL]: KioskDetailScreen,
  [ROUTES.INVITATIONS]: InvitationsScreen,
  [ROUTES.IMPORT_PEOPLE]: ImportPeopleScreen,
  [ROUTES.SITE_FORM]: SiteFormScreen,
  [ROUTES.JOB_FORM]: JobFormScreen,

  [ROUTES.SCHEDULE]: ScheduleScreen,
  [ROUTES.SCHEDULE_BUILDER]: ScheduleBuilderScreen,
  [ROUTES.PERSON_SCHEDULE]: PersonScheduleScreen,
  [ROUTES.SHIFT_FORM]: ShiftFormScreen,
  [ROUTES.SHIFTS_TO_FIX]: ShiftsToFixScreen,

  [ROUTES.SETTINGS]: SettingsScreen,
  [ROUTES.PROFILE]: ProfileScreen,
  [ROUTES.CONFIRM_EMAIL]: ConfirmEmailScreen,
  [ROUTES.SESSIONS]: SessionsScreen,
  [ROUTES.PASSKEYS]: PasskeysScreen,

  [ROUTES.PRIVACY]: PrivacyScreen,
  [ROUTES.DELETION_RECEIPT]: ReceiptScreen,
  [ROUTES.DELETION_REGISTER]: RegisterScreen,
};
