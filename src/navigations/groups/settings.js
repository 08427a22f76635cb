import {ROUTES} from '@constants/routes';
import PasskeysScreen from '@screens/settings/PasskeysScreen';
import ProfileScreen from '@screens/settings/ProfileScreen';
import SettingsScreen from '@screens/settings/SettingsScreen';

export default {
  [ROUTES.SETTINGS]: SettingsScreen,
  [ROUTES.PROFILE]: ProfileScreen,
  [ROUTES.PASSKEYS]: PasskeysScreen,
};
