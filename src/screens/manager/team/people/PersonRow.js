import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useSelector} from 'react-redux';
import Avatar from '@components/badges/Avatar';
import ListRow from '@components/cards/ListRow';
import RowGroup from '@components/cards/RowGroup';
import Text from '@components/text/Text';
import {ROUTES} from '@constants/routes';
import {selectSites} from '@redux/selectors';
import StandingChips from './StandingChips';
import {openSitesOf} from './standings';

function PersonRow({user}) {
  const navigation = useNavigation();
  const sites = openSitesOf(user, useSelector(selectSites));
  const edit = () => navigation.navigate(ROUTES.PERSON_FORM, {userId: user.id});
  return (
    <RowGroup>
      <ListRow left={<Avatar user={user} />} label={user.name} onPress={edit}>
        <Text variant="caption" color="secondary" numberOfLines={1}>
          {sites.map(({name}) => name).join(', ') || user.email}
        </Text>
        <StandingChips user={user} />
      </ListRow>
    </RowGroup>
  );
}

export default memo(PersonRow);
