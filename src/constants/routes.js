export const ROUTES = {
  SIGN_IN: 'SignIn',
  ENTER_CODE: 'EnterCode',
  CREATE_ORGANISATION: 'CreateOrganisation',

  FIRST_SYNC: 'FirstSync',
  TABS: 'Tabs',
  HOME: 'Home',
  SCHEDULE: 'Schedule',
  TIMESHEET: 'Timesheet',
  DASHBOARD: 'Dashboard',
  TEAM_TIMESHEETS: 'TeamTimesheets',
  SCHEDULE_BUILDER: 'ScheduleBuilder',
  TEAM: 'Team',
  PAYROLL: 'Payroll',
  SETTINGS: 'Settings',

  FACE_ENROLMENT: 'FaceEnrolment',
  CLOCK_IN: 'ClockIn',
  WAITING_PUNCHES: 'WaitingPunches',
  SESSION_ENDED: 'SessionEnded',

  ENTRY_DETAIL: 'EntryDetail',
  ENTRY_FORM: 'EntryForm',
  CORRECTION_REQUEST: 'CorrectionRequest',
  REQUEST_DETAIL: 'RequestDetail',
  SICK_DAY_REQUEST: 'SickDayRequest',
  PERSON_TIMESHEET: 'PersonTimesheet',
  EXPORT: 'Export',
  PAST_EXPORT: 'PastExport',
  ORGANISATION_SETTINGS: 'OrganisationSettings',

  PERSON_FORM: 'PersonForm',
  SITE_FORM: 'SiteForm',
  PERSON_SCHEDULE: 'PersonSchedule',
  SHIFT_FORM: 'ShiftForm',

  PROFILE: 'Profile',
  PASSKEYS: 'Passkeys',

  PRIVACY: 'Privacy',
  DELETION_RECEIPT: 'DeletionReceipt',
  DELETION_REGISTER: 'DeletionRegister',
};
