import {ROUTES} from '@constants/routes';
import FirstSyncScreen from '@screens/session/FirstSyncScreen';
import auth from './groups/auth';
import clock from './groups/clock';
import privacy from './groups/privacy';
import schedule from './groups/schedule';
import settings from './groups/settings';
import team from './groups/team';
import timesheets from './groups/timesheets';

/** Each screen by its route name. */
export const SCREENS = {
  [ROUTES.FIRST_SYNC]: FirstSyncScreen,
  ...auth,
  ...clock,
  ...timesheets,
  ...team,
  ...schedule,
  ...settings,
  ...privacy,
};
