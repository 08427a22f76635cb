import {assignedSites} from '@punchwell/rules/geofence';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import SearchField from '@components/controls/SearchField';
import EmptyState from '@components/feedback/EmptyState';
import {ROUTES} from '@constants/routes';
import {selectSiteList, selectTeam} from '@redux/teamSelectors';
import {search} from '@utils/search';
import InviteAllNotice from '../invitations/InviteAllNotice';
import FilterPills from './FilterPills';
import PersonRow from './PersonRow';
import {PERSON_TAGS} from './personTags';
import usePeopleTable from './usePeopleTable';

const renderItem = ({item}) => <PersonRow user={item} />;

/** Everyone, then each tag that someone has. */
const groupsOf = (team, sites) => [
  {value: 'all', people: team},
  ...Object.entries(PERSON_TAGS)
    .map(([value, {holds}]) => ({
      value,
      people: team.filter(user => holds(user, sites)),
    }))
    .filter(({people}) => people.length > 0),
];

/** The People half of the Team tab. */
export default function usePeopleView() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const team = useSelector(selectTeam);
  const sites = useSelector(selectSiteList);
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState('all');
  const table = usePeopleTable();

  const add = {
    icon: 'account-plus-outline',
    label: t('team.people.add'),
    onPress: () => navigation.navigate(ROUTES.PERSON_FORM),
  };
  if (team.length === 1) {
    const invitation = (
      <EmptyState
        picture="people"
        title={t('team.people.empty.title')}
        text={t('team.people.empty.text')}
        action={add}
      />
    );
    return {
      add,
      table,
      list: {data: team, renderItem, ListFooterComponent: invitation},
    };
  }

  const groups = groupsOf(team, sites);
  const group = groups.find(({value}) => value === filter) ?? groups[0];
  const textOf = user =>
    [user, ...assignedSites(user, sites)]
      .map(({name}) => name)
      .concat(user.email)
      .join(' ');

  return {
    add,
    table,
    search: (
      <SearchField
        label={t('team.people.search')}
        value={query}
        onChange={setQuery}
      />
    ),
    heading: (
      <>
        <FilterPills
          value={group.value}
          onChange={setFilter}
          options={groups.map(({value, people}) => ({
            value,
            label: `${t(`team.people.filters.${value}`)} · ${people.length}`,
          }))}
        />
        {group.value === 'neverSignedIn' ? <InviteAllNotice /> : null}
      </>
    ),
    list: {
      data: search(group.people, query, textOf),
      renderItem,
      ListEmptyComponent: (
        <EmptyState
          picture="search"
          title={t('common.noMatches')}
          text={t('team.people.noMatches')}
        />
      ),
    },
  };
}
