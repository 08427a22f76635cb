import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import ConfirmSheet from '@components/sheets/ConfirmSheet';
import {ROUTES} from '@constants/routes';
import {selectUserId, selectUsers} from '@redux/selectors';

const WAYS_ON = {
  promote: [
    ROUTES.TABS,
    {screen: ROUTES.TEAM, params: {view: 'people'}},
    {pop: true},
  ],
  erase: [ROUTES.DELETION_REGISTER, {view: 'deactivated'}],
};

const selectHasActiveCoworker = state =>
  Object.values(selectUsers(state)).some(
    ({id, active}) => active && id !== selectUserId(state),
  );

/** Why the last manager can't leave yet, and the way to where they can change that. */
export default function LastManagerSheet({onClose}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const way = useSelector(selectHasActiveCoworker) ? 'promote' : 'erase';
  return (
    <ConfirmSheet
      visible
      icon="account-key-outline"
      tone="yellow"
      title={t('privacy.lastManager.title')}
      text={t(`privacy.lastManager.${way}.text`)}
      confirmLabel={t(`privacy.lastManager.${way}.action`)}
      onConfirm={() => navigation.navigate(...WAYS_ON[way])}
      onClose={onClose}
    />
  );
}
