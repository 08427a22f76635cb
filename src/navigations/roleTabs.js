import {ROUTES} from '@constants/routes';

const tab = (name, label, icon) => ({name, label, icon});

const HOME = tab(ROUTES.HOME, 'common.tabs.home', 'clock-outline');
const SCHEDULE = tab(
  ROUTES.SCHEDULE,
  'common.tabs.schedule',
  'calendar-month-outline',
);
const TIMESHEET = tab(
  ROUTES.TIMESHEET,
  'common.tabs.timesheet',
  'chart-box-outline',
);
const DASHBOARD = tab(
  ROUTES.DASHBOARD,
  'common.tabs.dashboard',
  'view-dashboard-outline',
);
const TIMESHEETS = tab(
  ROUTES.TEAM_TIMESHEETS,
  'common.tabs.timesheets',
  'chart-box-outline',
);
const TEAM_SCHEDULE = {...SCHEDULE, name: ROUTES.SCHEDULE_BUILDER};
const TEAM = tab(ROUTES.TEAM, 'common.tabs.team', 'account-group-outline');
const PAYROLL = tab(ROUTES.PAYROLL, 'roles.payroll', 'cash-multiple');
const MY_CLOCK = {...HOME, label: 'settings.myClock', needsClock: true};
const SETTINGS = tab(ROUTES.SETTINGS, 'common.tabs.settings', 'cog-outline');

/** Each role's tabs. The app opens on the first. */
export const ROLE_TABS = {
  employee: [HOME, SCHEDULE, TIMESHEET, SETTINGS],
  supervisor: [HOME, DASHBOARD, TIMESHEETS, TEAM_SCHEDULE, SETTINGS],
  bookkeeper: [TIMESHEETS, PAYROLL, MY_CLOCK, SETTINGS],
  manager: [DASHBOARD, TIMESHEETS, TEAM_SCHEDULE, TEAM, SETTINGS],
};
