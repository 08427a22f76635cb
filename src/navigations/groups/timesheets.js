import {ROUTES} from '@constants/routes';
import EntryFormScreen from '@screens/manager/timesheets/EntryFormScreen';
import PersonTimesheetScreen from '@screens/manager/timesheets/PersonTimesheetScreen';
import TeamTimesheetsScreen from '@screens/manager/timesheets/TeamTimesheetsScreen';
import OrganisationSettingsScreen from '@screens/settings/organisation/OrganisationSettingsScreen';
import EntryDetailScreen from '@screens/timesheets/entry/EntryDetailScreen';
import ExportScreen from '@screens/timesheets/export/ExportScreen';
import PastExportScreen from '@screens/timesheets/export/PastExportScreen';
import CorrectionRequestScreen from '@screens/timesheets/requests/CorrectionRequestScreen';
import RequestDetailScreen from '@screens/timesheets/requests/RequestDetailScreen';
import SickDayRequestScreen from '@screens/timesheets/requests/SickDayRequestScreen';
import TimesheetScreen from '@screens/timesheets/week/TimesheetScreen';

export default {
  [ROUTES.TIMESHEET]: TimesheetScreen,
  [ROUTES.ENTRY_DETAIL]: EntryDetailScreen,
  [ROUTES.CORRECTION_REQUEST]: CorrectionRequestScreen,
  [ROUTES.REQUEST_DETAIL]: RequestDetailScreen,
  [ROUTES.SICK_DAY_REQUEST]: SickDayRequestScreen,
  [ROUTES.TEAM_TIMESHEETS]: TeamTimesheetsScreen,
  [ROUTES.PERSON_TIMESHEET]: PersonTimesheetScreen,
  [ROUTES.ENTRY_FORM]: EntryFormScreen,
  [ROUTES.EXPORT]: ExportScreen,
  [ROUTES.PAST_EXPORT]: PastExportScreen,
  [ROUTES.ORGANISATION_SETTINGS]: OrganisationSettingsScreen,
};
