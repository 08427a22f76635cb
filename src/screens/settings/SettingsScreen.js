import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import ListRow from '@components/cards/ListRow';
import RowGroup from '@components/cards/RowGroup';
import ReminderNotice from '@components/feedback/ReminderNotice';
import Screen from '@components/layout/Screen';
import {ROUTES} from '@constants/routes';
import useAuthOptions from '@hooks/useAuthOptions';
import useCan from '@hooks/useCan';
import {selectHasClock} from '@redux/accessSelectors';
import {selectMyShifts} from '@redux/scheduleSelectors';
import {selectMe} from '@redux/selectors';
import AboutApp from './AboutApp';
import LanguageRow from './LanguageRow';
import MyHoursRows from './MyHoursRows';
import DeleteAccountRow from './privacy/DeleteAccountRow';
import ProfileCard from './ProfileCard';
import ReminderRow from './ReminderRow';
import SignOutRow from './SignOutRow';

export default function SettingsScreen({navigation}) {
  const {t} = useTranslation();
  const me = useSelector(selectMe);
  const managesOrg = useCan('manageRules');
  const hasClock = useSelector(selectHasClock);
  const hasShifts = useSelector(selectMyShifts).length > 0;
  const {passkeys} = useAuthOptions();
  const open = route => () => navigation.navigate(route);

  if (!me) {
    return null;
  }

  return (
    <Screen title={t('common.tabs.settings')}>
      <ProfileCard me={me} onPress={open(ROUTES.PROFILE)} />

      <MyHoursRows />

      {managesOrg ? (
        <RowGroup title={t('settings.organisation')}>
          <ListRow
            icon="office-building-outline"
            label={t('settings.organisationSettings')}
            detail={t('settings.organisationDetail')}
            onPress={open(ROUTES.ORGANISATION_SETTINGS)}
          />
          <ListRow
            icon="clipboard-text-outline"
            label={t('settings.deletionRegister')}
            onPress={open(ROUTES.DELETION_REGISTER)}
          />
        </RowGroup>
      ) : null}

      <RowGroup title={t('settings.preferences')}>
        <LanguageRow />
        <ReminderRow leadMin={me.reminderLeadMin} />
      </RowGroup>
      {hasClock || hasShifts ? <ReminderNotice /> : null}

      <RowGroup title={t('settings.account')}>
        {passkeys ? (
          <ListRow
            icon="account-key-outline"
            label={t('settings.passkeys.title')}
            onPress={open(ROUTES.PASSKEYS)}
          />
        ) : null}
        <ListRow
          icon="devices"
          label={t('auth.sessions.title')}
          onPress={open(ROUTES.SESSIONS)}
        />
        <ListRow
          icon="shield-lock-outline"
          label={t('settings.privacy')}
          onPress={open(ROUTES.PRIVACY)}
        />
      </RowGroup>

      <RowGroup>
        <SignOutRow />
        <DeleteAccountRow />
      </RowGroup>

      <AboutApp />
    </Screen>
  );
}
