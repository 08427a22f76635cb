import {createBatches} from '@utils/batches';
import {serverApi} from '../serverApi';

const POSITIONS = ['positions'];
// Each phone sends its position every minute, and a large team's map can't be redrawn for each.
const BATCH_GAP_MS = 1000;

function apply(byUser, {userId, position}) {
  if (position) byUser[userId] = position;
  else delete byUser[userId];
}

async function load(_, {extra: {api}}, options, baseQuery) {
  // What is announced during the request may be newer than its answer.
  const heard = [];
  const stop = api.socket.on('position:changed', change => heard.push(change));
  const {data, error} = await baseQuery({path: '/live-positions'});
  stop();
  if (error) return {error};
  const byUser = Object.fromEntries(
    data.positions.map(position => [position.userId, position]),
  );
  heard.forEach(change => apply(byUser, change));
  return {data: byUser};
}

async function follow(_, {extra: {api}, dispatch, ...cache}) {
  const heard = createBatches(
    changes =>
      cache.updateCachedData(byUser =>
        changes.forEach(change => apply(byUser, change)),
      ),
    () => BATCH_GAP_MS,
  );
  const stops = [
    api.socket.on('position:changed', heard.add),
    heard.flush,
    api.socket.on('connect', () =>
      dispatch(serverApi.util.invalidateTags(POSITIONS)),
    ),
  ];
  await cache.cacheEntryRemoved;
  stops.forEach(stop => stop());
}

const liveApi = serverApi
  .enhanceEndpoints({addTagTypes: POSITIONS})
  .injectEndpoints({
    endpoints: build => ({
      // By user id. Never stored on the phone, and dropped once nothing shows it.
      livePositions: build.query({
        queryFn: load,
        onCacheEntryAdded: follow,
        providesTags: POSITIONS,
        keepUnusedDataFor: 0,
      }),
    }),
  });

const selectAnswer = liveApi.endpoints.livePositions.select();

/** Where someone is now, if they are sharing it. */
export const selectLivePosition = (state, userId) =>
  selectAnswer(state).data?.[userId];

export const {useLivePositionsQuery} = liveApi;
