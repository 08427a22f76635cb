import {ROUTES} from '@constants/routes';
import DashboardScreen from '@screens/manager/dashboard/DashboardScreen';
import PersonFormScreen from '@screens/manager/team/people/PersonFormScreen';
import SiteFormScreen from '@screens/manager/team/sites/SiteFormScreen';
import TeamScreen from '@screens/manager/team/TeamScreen';

export default {
  [ROUTES.DASHBOARD]: DashboardScreen,
  [ROUTES.TEAM]: TeamScreen,
  [ROUTES.PERSON_FORM]: PersonFormScreen,
  [ROUTES.SITE_FORM]: SiteFormScreen,
};
