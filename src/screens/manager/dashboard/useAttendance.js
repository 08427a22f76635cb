import {useState} from 'react';
import {useSelector} from 'react-redux';
import useFormats from '@hooks/useFormats';
import useSelectorInView from '@hooks/useSelectorInView';
import {selectAttendance} from '@redux/dashboardSelectors';
import {selectUsers} from '@redux/selectors';
import {selectOverseenSites} from '@redux/teamSelectors';
import {search} from '@utils/search';

// A longer list folds, so that what is under it stays within reach.
const FOLD = 8;

/** The live list, as narrowed by site, by status and by name. */
export default function useAttendance(now) {
  const f = useFormats();
  const everyone = useSelectorInView(state => selectAttendance(state, now));
  const users = useSelector(selectUsers);
  const sites = useSelector(selectOverseenSites);
  const [siteId, setSiteId] = useState(null);
  const [status, setStatus] = useState(null);
  const [query, setQuery] = useState('');
  const [unfolded, setUnfolded] = useState(false);

  const site = sites.find(({id}) => id === siteId);
  const atSite = everyone.filter(row => !site || row.siteId === site.id);
  const found = search(
    atSite.filter(row => !status || row.status === status),
    query,
    row => f.name(users[row.userId]),
  );

  return {
    sites,
    site,
    setSiteId,
    status,
    setStatus,
    query,
    setQuery,
    atSite,
    searchable: atSite.length > FOLD || query !== '',
    rows: unfolded ? found : found.slice(0, FOLD),
    total: found.length,
    showAll: () => setUnfolded(true),
  };
}
