import {can, clocksIn} from '@punchwell/rules/access';
import {MAIL_TOPICS} from '@punchwell/rules/mail';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import ListRow from '@components/cards/ListRow';
import RowGroup from '@components/cards/RowGroup';
import ReminderNotice from '@components/feedback/ReminderNotice';
import Screen from '@components/layout/Screen';
import {ROUTES} from '@constants/routes';
import useAuthOptions from '@hooks/useAuthOptions';
import useCan from '@hooks/useCan';
import usePane from '@hooks/usePane';
import useSwitchEmployer from '@hooks/useSwitchEmployer';
import {selectHasClock} from '@redux/accessSelectors';
import {selectMyShifts} from '@redux/scheduleSelectors';
import {selectMe, selectOrg} from '@redux/selectors';
import AboutApp from './AboutApp';
import LanguageRow from './LanguageRow';
import MailRow from './MailRow';
import MoreFeaturesRow, {useUnusedFeatures} from './MoreFeaturesRow';
import MyHoursRows from './MyHoursRows';
import DeleteAccountRow from './privacy/DeleteAccountRow';
import PinRow from './PinRow';
import ProfileCard from './ProfileCard';
import ReminderRow from './ReminderRow';
import SignOutRow from './SignOutRow';

export default function SettingsScreen({navigation}) {
  const {t} = useTranslation();
  const me = useSelector(selectMe);
  const managesOrg = useCan('manageRules');
  const hasClock = useSelector(selectHasClock);
  const hasShifts = useSelector(selectMyShifts).length > 0;
  const usesKiosks = useSelector(selectOrg)?.usesKiosks;
  const {passkeys} = useAuthOptions();
  const hasOtherEmployer = Boolean(useSwitchEmployer());
  const unused = useUnusedFeatures();
  const {detail} = usePane();
  const opens = route => ({
    onPress: () => navigation.navigate(route),
    'aria-current': detail?.name === route || undefined,
  });

  if (!me) {
    return null;
  }
  const worksShifts = clocksIn(me) || hasShifts;
  const topics = MAIL_TOPICS.filter(topic =>
    topic === 'mailWaiting' ? can(me, 'review') : worksShifts,
  );

  return (
    <Screen title={t('common.tabs.settings')}>
      <ProfileCard me={me} {...opens(ROUTES.PROFILE)} />

      <MyHoursRows />

      {managesOrg ? (
        <RowGroup title={t('settings.organisation')}>
          <ListRow
            icon="office-building-outline"
            label={t('settings.organisationSettings')}
            detail={t('settings.organisationDetail')}
            {...opens(ROUTES.ORGANISATION_SETTINGS)}
          />
          <ListRow
            icon="clipboard-text-outline"
            label={t('settings.deletionRegister')}
            {...opens(ROUTES.DELETION_REGISTER)}
          />
          {unused.length > 0 ? <MoreFeaturesRow features={unused} /> : null}
        </RowGroup>
      ) : null}

      <RowGroup title={t('settings.preferences')}>
        <LanguageRow />
        {worksShifts ? <ReminderRow leadMin={me.reminderLeadMin} /> : null}
        {topics.length > 0 ? <MailRow me={me} topics={topics} /> : null}
      </RowGroup>
      {hasClock || hasShifts ? <ReminderNotice /> : null}

      <RowGroup title={t('settings.account')}>
        {passkeys ? (
          <ListRow
            icon="account-key-outline"
            label={t('settings.passkeys.title')}
            {...opens(ROUTES.PASSKEYS)}
          />
        ) : null}
        {usesKiosks && hasClock ? <PinRow me={me} /> : null}
        {hasOtherEmployer ? (
          <ListRow
            icon="swap-horizontal"
            label={t('employers.title')}
            {...opens(ROUTES.EMPLOYERS)}
          />
        ) : null}
        <ListRow
          icon="devices"
          label={t('auth.sessions.title')}
          {...opens(ROUTES.SESSIONS)}
        />
        <ListRow
          icon="shield-lock-outline"
          label={t('settings.privacy')}
          {...opens(ROUTES.PRIVACY)}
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
