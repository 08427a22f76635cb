import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import Avatar from '@components/badges/Avatar';
import Button from '@components/buttons/Button';
import Card from '@components/cards/Card';
import FactRow from '@components/cards/FactRow';
import ListRow from '@components/cards/ListRow';
import RowGroup from '@components/cards/RowGroup';
import Divider from '@components/layout/Divider';
import Screen from '@components/layout/Screen';
import Text from '@components/text/Text';
import {ROUTES} from '@constants/routes';
import useCan from '@hooks/useCan';
import {selectMySites} from '@redux/punchSelectors';
import {selectMe, selectOrg} from '@redux/selectors';

export default function ProfileScreen({navigation: {navigate}}) {
  const {t} = useTranslation();
  const me = useSelector(selectMe);
  const org = useSelector(selectOrg);
  const siteNames = useSelector(selectMySites).map(({name}) => name);
  const managesPeople = useCan('managePeople');

  if (!org) {
    return null;
  }

  return (
    <Screen title={t('settings.profile.title')}>
      <Card>
        <ListRow
          left={<Avatar user={me} size={56} />}
          label={me.name}
          detail={t('settings.profile.nameHint')}
        />
        <Divider />
        <FactRow label={t('settings.profile.email')} value={me.email} />
        <FactRow label={t('settings.organisation')} value={org.name} />
        <FactRow
          label={t('settings.profile.role')}
          value={t(`roles.names.${me.role}`)}
        />
        <FactRow
          label={t('settings.profile.sites')}
          value={siteNames.join(', ') || t('settings.profile.noSites')}
        />
      </Card>
      {managesPeople ? (
        <Button
          kind="secondary"
          icon="pencil-outline"
          label={t('settings.profile.edit')}
          onPress={() => navigate(ROUTES.PERSON_FORM, {userId: me.id})}
        />
      ) : (
        <Text variant="caption" color="secondary">
          {t('settings.profile.whoChanges')}
        </Text>
      )}
      <RowGroup>
        <ListRow
          icon="swap-horizontal"
          label={t('employers.title')}
          detail={t('employers.another')}
          onPress={() => navigate(ROUTES.EMPLOYERS)}
        />
      </RowGroup>
    </Screen>
  );
}
