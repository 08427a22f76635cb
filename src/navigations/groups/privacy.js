import {ROUTES} from '@constants/routes';
import PrivacyScreen from '@screens/settings/privacy/PrivacyScreen';
import ReceiptScreen from '@screens/settings/privacy/ReceiptScreen';
import RegisterScreen from '@screens/settings/privacy/RegisterScreen';

export default {
  [ROUTES.PRIVACY]: PrivacyScreen,
  [ROUTES.DELETION_RECEIPT]: ReceiptScreen,
  [ROUTES.DELETION_REGISTER]: RegisterScreen,
};
