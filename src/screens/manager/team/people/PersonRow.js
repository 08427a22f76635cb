import {assignedSites} from '@punchwell/rules/geofence';
import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import Avatar from '@components/badges/Avatar';
import ListRow from '@components/cards/ListRow';
import RowGroup from '@components/cards/RowGroup';
import Text from '@components/text/Text';
import {ROUTES} from '@constants/routes';
import {selectSiteList} from '@redux/teamSelectors';
import PersonChips from './PersonChips';

function PersonRow({user}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const sites = assignedSites(user, useSelector(selectSiteList));
  const edit = () => navigation.navigate(ROUTES.PERSON_FORM, {userId: user.id});
  return (
    <RowGroup>
      <ListRow left={<Avatar user={user} />} label={user.name} onPress={edit}>
        <Text variant="caption" color="secondary" numberOfLines={1}>
          {sites.map(({name}) => name).join(', ') ||
            user.email ||
            t('team.person.noEmail')}
        </Text>
        <PersonChips user={user} />
      </ListRow>
    </RowGroup>
  );
}

export default memo(PersonRow);
