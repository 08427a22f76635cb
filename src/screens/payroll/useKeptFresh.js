import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {useSelector} from 'react-redux';
import {selectForeground, selectOrg} from '@redux/selectors';

/** Asks a `query` again when its screen comes back into view, and when anyone closes or reopens a period. */
export default function useKeptFresh(query) {
  const isFocused = useIsFocused();
  const inView = useSelector(selectForeground) && isFocused;
  const revision = useSelector(state => selectOrg(state).revision);
  const {refetch} = query;

  useEffect(() => {
    if (inView) refetch();
  }, [inView, revision, refetch]);

  return query;
}
