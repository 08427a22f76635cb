import {ROUTES} from '@constants/routes';
import {selectCan} from '@redux/accessSelectors';
import {selectOrg, selectUserId} from '@redux/selectors';
import {selectEntry} from '@redux/timesheetSelectors';

// The tabs that a screen may lie over when its address is opened. It takes the first that the role has.
const CLOCK = [ROUTES.HOME];
const MY_HOURS = [ROUTES.TIMESHEET, ROUTES.SETTINGS];
const HOURS = [ROUTES.TEAM_TIMESHEETS, ROUTES.TIMESHEET];
const PAYROLL = [ROUTES.PAYROLL, ROUTES.TEAM_TIMESHEETS];
const SCHEDULE = [ROUTES.SCHEDULE_BUILDER];
const TEAM = [ROUTES.TEAM];
const SETTINGS = [ROUTES.SETTINGS];

const isMyEntry = (state, {entryId}) =>
  selectEntry(state, entryId)?.userId === selectUserId(state);
const mayEdit = (
  state,
  {entryId, userId = selectEntry(state, entryId)?.userId},
) => userId && selectCan(state, 'editHours', userId);
const mayAddLeave = (state, {userIds}) =>
  !userIds || selectCan(state, 'review');
const hasPeriod = (state, {dates}) => dates || selectOrg(state).payEvery;

const at = (name, pattern, title, over = [], more) => ({
  name,
  pattern,
  title,
  over,
  ...more,
});

/**
 * Each screen's address in a browser, under /app. A pattern names the params that it needs with a
 * colon, and those that it may have after a question mark; `addressParams.js` says what each holds.
 * A route takes the first of its rows whose params it has. `view` is the view of the tab beneath,
 * and `allows(state, params)` anything further that the screen takes for granted.
 *
 * Addresses and titles stay in a browser's history, so neither may name a person or a kind of
 * leave. A screen that is one step of something, such as a code or a selfie, has no row: it keeps
 * the address of the screen beneath it.
 */
// prettier-ignore
export const ADDRESSES = [
  at(ROUTES.CREATE_ORGANISATION, 'new-organisation', 'auth.create.title'),
  at(ROUTES.PAIR_KIOSK, 'kiosk', 'kiosk.pair.title'),

  at(ROUTES.HOME, 'clock', 'common.tabs.home'),
  at(ROUTES.FACE_ENROLMENT, 'clock/enrol', 'clock.enrol.title', CLOCK),
  at(ROUTES.WAITING_PUNCHES, 'clock/waiting', 'clock.waiting.title', CLOCK),
  at(ROUTES.SCHEDULE, 'my/schedule', 'common.tabs.schedule', SETTINGS),
  at(ROUTES.TIMESHEET, 'my/hours?date', 'common.tabs.timesheet', SETTINGS),
  at(ROUTES.PAYSLIP, 'my/pay?from&dates', 'timesheets.week.payslip', MY_HOURS, {allows: hasPeriod}),

  at(ROUTES.DASHBOARD, 'dashboard', 'common.tabs.dashboard'),
  at(ROUTES.TEAM_TIMESHEETS, 'hours?view&userId', 'common.tabs.timesheets'),
  at(ROUTES.PERSON_TIMESHEET, 'hours/:userId?date', 'common.tabs.timesheet', HOURS),
  at(ROUTES.EXPORT, 'hours/export?from&to&userId', 'timesheets.export.title', HOURS),
  at(ROUTES.ENTRY_DETAIL, 'entries/:entryId', 'timesheets.entry.title', HOURS),
  at(ROUTES.ENTRY_FORM, 'entries/:entryId/edit', 'timesheets.form.edit', HOURS, {allows: mayEdit}),
  at(ROUTES.ENTRY_FORM, 'hours/:userId/add/:date?shiftId', 'timesheets.form.add', HOURS, {allows: mayEdit}),
  at(ROUTES.CORRECTION_REQUEST, 'entries/:entryId/correct', 'timesheets.ask.correction', MY_HOURS, {allows: isMyEntry}),
  at(ROUTES.CORRECTION_REQUEST, 'my/missed-shift/:date', 'timesheets.ask.missedShift', MY_HOURS),
  at(ROUTES.REQUEST_DETAIL, 'requests/:requestId', 'web.titles.request', HOURS, {view: 'review'}),
  at(ROUTES.LEAVE_FORM, 'leave/new?date&userIds', 'leave.enter.title', HOURS, {allows: mayAddLeave}),

  at(ROUTES.PAYROLL, 'payroll', 'roles.payroll'),
  at(ROUTES.PERSON_PAY, 'payroll/:from/people/:userId', 'roles.payroll', PAYROLL, {view: 'payroll'}),
  at(ROUTES.PAYROLL_FILE, 'payroll/:from/file?format', 'payroll.file.title', PAYROLL, {view: 'payroll'}),
  at(ROUTES.PAYROLL_PEOPLE, 'payroll/ids/:format', 'payroll.people.title', PAYROLL, {view: 'payroll'}),

  at(ROUTES.SCHEDULE_BUILDER, 'schedule', 'common.tabs.schedule'),
  at(ROUTES.PERSON_SCHEDULE, 'schedule/:userId?date', 'common.tabs.schedule', SCHEDULE),
  at(ROUTES.SHIFT_FORM, 'shifts/:shiftId', 'schedule.form.edit', SCHEDULE),
  at(ROUTES.SHIFT_FORM, 'shifts/new?date&userId&siteId', 'schedule.form.add', SCHEDULE),
  at(ROUTES.SHIFTS_TO_FIX, 'shifts/to-fix', 'schedule.fix.title', SCHEDULE),

  at(ROUTES.TEAM, 'team?view', 'common.tabs.team'),
  at(ROUTES.PERSON_FORM, 'people/:userId', 'team.person.edit', TEAM),
  at(ROUTES.PERSON_FORM, 'people/new', 'team.people.add', TEAM),
  at(ROUTES.IMPORT_PEOPLE, 'people/import', 'peopleImport.title', TEAM),
  at(ROUTES.INVITATIONS, 'people/invitations', 'invitations.title', TEAM),
  at(ROUTES.SITE_FORM, 'sites/:siteId', 'team.site.edit', TEAM, {view: 'sites'}),
  at(ROUTES.SITE_FORM, 'sites/new', 'team.sites.add', TEAM, {view: 'sites'}),
  at(ROUTES.JOB_FORM, 'jobs/:jobId', 'jobs.form.edit', TEAM, {view: 'jobs'}),
  at(ROUTES.JOB_FORM, 'jobs/new', 'jobs.add', TEAM),
  at(ROUTES.KIOSK_DETAIL, 'kiosks/:kioskId', 'kiosks.title', TEAM, {view: 'kiosks'}),
  at(ROUTES.KIOSK_FORM, 'kiosks/new', 'kiosks.add', TEAM, {view: 'kiosks'}),

  at(ROUTES.SETTINGS, 'settings', 'common.tabs.settings'),
  at(ROUTES.PROFILE, 'settings/profile', 'settings.profile.title', SETTINGS),
  at(ROUTES.EMPLOYERS, 'settings/employers', 'employers.title', SETTINGS),
  at(ROUTES.SESSIONS, 'settings/sessions', 'auth.sessions.title', SETTINGS),
  at(ROUTES.PASSKEYS, 'settings/passkeys', 'settings.passkeys.title', SETTINGS),
  at(ROUTES.PRIVACY, 'settings/privacy', 'settings.privacy', SETTINGS),
  at(ROUTES.ORGANISATION_SETTINGS, 'settings/organisation', 'settings.organisationSettings', SETTINGS),
  at(ROUTES.CONFIRM_RULES, 'settings/rules', 'payRules.title'),
  at(ROUTES.DELETION_REGISTER, 'settings/deletions', 'settings.deletionRegister', SETTINGS),
];
