import {SECOND_MS} from '@punchwell/rules/calendar';
import {useSelector} from 'react-redux';
import {useIsInView} from '@hooks/usePane';
import {useKiosksQuery} from '@redux/endpoints/kiosks';
import {selectForeground} from '@redux/selectors';

/** The query for the kiosks. They aren't synced, so it is made again while its screen is in view. */
export default function useKiosks({skip, everyMs = 30 * SECOND_MS}) {
  const isShown = useIsInView();
  const inView = useSelector(selectForeground) && isShown;
  return useKiosksQuery(undefined, {
    skip,
    pollingInterval: inView ? everyMs : 0,
  });
}
