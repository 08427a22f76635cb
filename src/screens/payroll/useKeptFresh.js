import {useEffect} from 'react';
import {useSelector} from 'react-redux';
import {useIsInView} from '@hooks/usePane';
import useWide from '@hooks/useWide';
import {selectForeground, selectOrg} from '@redux/selectors';
import {selectLastSavedAt} from '@redux/serverApi';

/**
 * Asks a `query` again when its screen comes back into view, when anyone closes or reopens a
 * period, and after a save on a wide window, where it stays in view beside the form.
 */
export default function useKeptFresh(query) {
  const isShown = useIsInView();
  const inView = useSelector(selectForeground) && isShown;
  const revision = useSelector(state => selectOrg(state).revision);
  const wide = useWide();
  const savedAt = useSelector(state => wide && selectLastSavedAt(state));
  const {refetch} = query;

  useEffect(() => {
    if (inView) refetch();
  }, [inView, revision, savedAt, refetch]);

  return query;
}
