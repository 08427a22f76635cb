import {DATED_KINDS, RECORDS} from '@punchwell/rules/records';
import {selectUserId} from '../selectors';
import {serverApi} from '../serverApi';
import {historyLoaded, rangeLoaded, recordsReceived} from '../slices/records';

async function loadList(request, kind, range) {
  const {path} = RECORDS[kind];
  let rows = [];
  let page;
  do {
    const answer = await request({path, params: {...range, page}});
    rows = rows.concat(answer[kind]);
    page = answer.next;
  } while (page);
  return [kind, rows];
}

async function keepStory(_, {dispatch, getState, queryFulfilled}) {
  const story = await queryFulfilled.catch(() => null);
  if (!story) return;
  const {audit, punches, requests, ...entry} = story.data;
  dispatch(recordsReceived({entries: [entry], corrections: requests}));
  // Only one's own is stored, and without names: somebody else's erasure couldn't reach them here.
  if (entry.userId === selectUserId(getState())) {
    const {id, revision} = entry;
    dispatch(
      historyLoaded({
        id,
        revision,
        punches,
        audit: audit.map(({actorName, ...row}) => row),
      }),
    );
  }
}

export const {useEntryStoryQuery, useLoadRangeQuery} =
  serverApi.injectEndpoints({
    endpoints: build => ({
      // Only `id` is sent. A change in any other argument loads the history again.
      entryStory: build.query({
        query: ({id}) => ({path: `/entries/${id}`}),
        onQueryStarted: keepStory,
      }),
      loadRange: build.query({
        keepUnusedDataFor: 0,
        async queryFn(range, {dispatch, extra}) {
          const request = extra.api.pinRequest();
          try {
            const lists = await Promise.all(
              DATED_KINDS.map(kind => loadList(request, kind, range)),
            );
            dispatch(rangeLoaded({range, rows: Object.fromEntries(lists)}));
            return {data: null};
          } catch (error) {
            return {error};
          }
        },
      }),
    }),
  });
