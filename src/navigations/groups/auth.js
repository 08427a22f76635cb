import {ROUTES} from '@constants/routes';
import CreateOrganisationScreen from '@screens/auth/CreateOrganisationScreen';
import EnterCodeScreen from '@screens/auth/EnterCodeScreen';
import SignInScreen from '@screens/auth/SignInScreen';

export default {
  [ROUTES.SIGN_IN]: SignInScreen,
  [ROUTES.ENTER_CODE]: EnterCodeScreen,
  [ROUTES.CREATE_ORGANISATION]: CreateOrganisationScreen,
};
