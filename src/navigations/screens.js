import {ROUTES} from '@constants/routes';

/** Each screen's loader by its route name, so that a launch runs only the code of those that it shows. */
export const SCREENS = {
  [ROUTES.CONNECT]: () => require('@screens/employers/ConnectScreen').default,
  [ROUTES.SCAN_CODE]: () =>
    require('@screens/employers/ScanCodeScreen').default,
  [ROUTES.EMPLOYERS]: () =>
    require('@screens/employers/EmployersScreen').default,
  [ROUTES.SIGN_IN]: () => require('@screens/auth/SignInScreen').default,
  [ROUTES.ENTER_CODE]: () => require('@screens/auth/EnterCodeScreen').default,
  [ROUTES.CREATE_ORGANISATION]: () =>
    require('@screens/auth/CreateOrganisationScreen').default,
  [ROUTES.PAIR_KIOSK]: () => require('@screens/kiosk/PairKioskScreen').default,
  [ROUTES.FIRST_SYNC]: () =>
    require('@screens/session/FirstSyncScreen').default,

  [ROUTES.HOME]: () => require('@screens/employee/home/HomeScreen').default,
  [ROUTES.FACE_ENROLMENT]: () =>
    require('@screens/employee/enrolment/FaceEnrolmentScreen').default,
  [ROUTES.CLOCK_IN]: () =>
    require('@screens/employee/clockIn/ClockInScreen').default,
  [ROUTES.WAITING_PUNCHES]: () =>
    require('@screens/employee/waiting/WaitingPunchesScreen').default,
  [ROUTES.SESSION_ENDED]: () =>
    require('@screens/employee/waiting/SessionEndedScreen').default,

  [ROUTES.TIMESHEET]: () =>
    require('@screens/timesheets/week/TimesheetScreen').default,
  [ROUTES.ENTRY_DETAIL]: () =>
    require('@screens/timesheets/entry/EntryDetailScreen').default,
  [ROUTES.CORRECTION_REQUEST]: () =>
    require('@screens/timesheets/requests/CorrectionRequestScreen').default,
  [ROUTES.REQUEST_DETAIL]: () =>
    require('@screens/timesheets/requests/RequestDetailScreen').default,
  [ROUTES.LEAVE_FORM]: () =>
    require('@screens/timesheets/leave/LeaveFormScreen').default,
  [ROUTES.TEAM_TIMESHEETS]: () =>
    require('@screens/manager/timesheets/TeamTimesheetsScreen').default,
  [ROUTES.PERSON_TIMESHEET]: () =>
    require('@screens/manager/timesheets/PersonTimesheetScreen').default,
  [ROUTES.ENTRY_FORM]: () =>
    require('@screens/manager/timesheets/EntryFormScreen').default,
  [ROUTES.EXPORT]: () =>
    require('@screens/timesheets/export/ExportScreen').default,
  [ROUTES.ORGANISATION_SETTINGS]: () =>
    require('@screens/settings/organisation/OrganisationSettingsScreen')
      .default,
  [ROUTES.CONFIRM_RULES]: () =>
    require('@screens/payRules/confirm/ConfirmRulesScreen').default,

  [ROUTES.PAYROLL]: () => require('@screens/payroll/PayrollScreen').default,
  [ROUTES.PERSON_PAY]: () =>
    require('@screens/payroll/period/PersonPayScreen').default,
  [ROUTES.PAYROLL_FILE]: () =>
    require('@screens/payroll/file/PayrollFileScreen').default,
  [ROUTES.PAYROLL_PEOPLE]: () =>
    require('@screens/payroll/people/PayrollPeopleScreen').default,
  [ROUTES.PAYSLIP]: () =>
    require('@screens/payroll/payslip/PayslipScreen').default,

  [ROUTES.DASHBOARD]: () =>
    require('@screens/manager/dashboard/DashboardScreen').default,
  [ROUTES.TEAM]: () => require('@screens/manager/team/TeamScreen').default,
  [ROUTES.PERSON_FORM]: () =>
    require('@screens/manager/team/people/PersonFormScreen').default,
  [ROUTES.KIOSK_FORM]: () =>
    require('@screens/manager/team/kiosks/KioskFormScreen').default,
  [ROUTES.KIOSK_DETAIL]: () =>
    require('@screens/manager/team/kiosks/KioskDetailScreen').default,
  [ROUTES.INVITATIONS]: () =>
    require('@screens/manager/team/invitations/InvitationsScreen').default,
  [ROUTES.IMPORT_PEOPLE]: () =>
    require('@screens/manager/team/import/ImportPeopleScreen').default,
  [ROUTES.SITE_FORM]: () =>
    require('@screens/manager/team/sites/SiteFormScreen').default,
  [ROUTES.JOB_FORM]: () =>
    require('@screens/manager/team/jobs/JobFormScreen').default,

  [ROUTES.SCHEDULE]: () => require('@screens/schedule/ScheduleScreen').default,
  [ROUTES.SCHEDULE_BUILDER]: () =>
    require('@screens/manager/schedule/ScheduleBuilderScreen').default,
  [ROUTES.PERSON_SCHEDULE]: () =>
    require('@screens/manager/schedule/PersonScheduleScreen').default,
  [ROUTES.SHIFT_FORM]: () =>
    require('@screens/manager/schedule/ShiftFormScreen').default,
  [ROUTES.SHIFTS_TO_FIX]: () =>
    require('@screens/manager/schedule/ShiftsToFixScreen').default,

  [ROUTES.SETTINGS]: () => require('@screens/settings/SettingsScreen').default,
  [ROUTES.PROFILE]: () => require('@screens/settings/ProfileScreen').default,
  [ROUTES.CONFIRM_EMAIL]: () =>
    require('@screens/settings/ConfirmEmailScreen').default,
  [ROUTES.SESSIONS]: () => require('@screens/settings/SessionsScreen').default,
  [ROUTES.PASSKEYS]: () => require('@screens/settings/PasskeysScreen').default,

  [ROUTES.PRIVACY]: () =>
    require('@screens/settings/privacy/PrivacyScreen').default,
  [ROUTES.DELETION_RECEIPT]: () =>
    require('@screens/settings/privacy/ReceiptScreen').default,
  [ROUTES.DELETION_REGISTER]: () =>
    require('@screens/settings/privacy/RegisterScreen').default,
};
