import {useSelector} from 'react-redux';
import {useEntryStoryQuery} from '@redux/endpoints/history';
import {selectEntry, selectRequestsOf} from '@redux/timesheetSelectors';

/** An entry and its requests from the phone's records, and its `story` from the server. */
export default function useEntryStory(entryId) {
  const entry = useSelector(state => selectEntry(state, entryId));
  const id = entry?.id ?? entryId;
  const requests = useSelector(state =>
    selectRequestsOf(state, entry?.userId),
  ).filter(request => request.entryId === id);

  const revisions = [entry, ...requests].map(row => row?.revision);
  const story = useEntryStoryQuery({id, revisions}, {skip: entry?.onPhoneOnly});
  return {entry, requests, story};
}
