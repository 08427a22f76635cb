import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import SearchField from '@components/controls/SearchField';
import EmptyState from '@components/feedback/EmptyState';
import {ROUTES} from '@constants/routes';
import useWide from '@hooks/useWide';
import {selectSiteList} from '@redux/teamSelectors';
import {search} from '@utils/search';
import SiteRow from './SiteRow';
import SitesMap from './SitesMap';

const SEARCH_ABOVE = 8;

const renderItem = ({item}) => <SiteRow site={item} />;

/** The Sites half of the Team tab. */
export default function useSitesView() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const sites = useSelector(selectSiteList);
  const [query, setQuery] = useState('');
  const wide = useWide();

  const add = {
    icon: 'map-marker-plus-outline',
    label: t('team.sites.add'),
    onPress: () => navigation.navigate(ROUTES.SITE_FORM),
  };
  const empty = query ? (
    <EmptyState picture="search" title={t('common.noMatches')} />
  ) : (
    <EmptyState
      picture="site"
      title={t('team.sites.empty.title')}
      text={t('team.sites.empty.text')}
      action={add}
    />
  );

  return {
    add,
    search: sites.length > SEARCH_ABOVE && (
      <SearchField value={query} onChange={setQuery} />
    ),
    heading: query || wide ? null : <SitesMap />,
    aside: <SitesMap fills />,
    list: {
      data: search(sites, query, ({name}) => name),
      renderItem,
      ListEmptyComponent: empty,
    },
  };
}
