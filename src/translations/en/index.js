import promises from '@punchwell/rules/promises/en';
import ask from './ask.json';
import attendance from './attendance.json';
import auth from './auth.json';
import clock from './clock.json';
import common from './common.json';
import desk from './desk.json';
import employers from './employers.json';
import hours from './hours.json';
import face from './face.json';
import kiosk from './kiosk.json';
import kiosks from './kiosks.json';
import leave from './leave.json';
import invitations from './invitations.json';
import jobs from './jobs.json';
import meals from './meals.json';
import payRules from './payRules.json';
import payroll from './payroll.json';
import peopleImport from './peopleImport.json';
import privacy from './privacy.json';
import restores from './restores.json';
import roles from './roles.json';
import schedule from './schedule.json';
import session from './session.json';
import settings from './settings.json';
import team from './team.json';
import timesheets from './timesheets.json';
import web from './web.json';
import zones from './zones.json';

export default {
  ask,
  attendance,
  auth,
  clock,
  common,
  desk,
  employers,
  invitations,
  jobs,
  hours,
  face,
  kiosk,
  kiosks,
  leave,
  meals,
  payRules,
  payroll,
  peopleImport,
  privacy: {...promises, ...privacy},
  restores,
  roles,
  schedule,
  session,
  settings,
  team,
  timesheets,
  web,
  zones,
};
