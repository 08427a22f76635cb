import {serverApi} from '../serverApi';
import {rangeLoaded} from '../slices/records';

const DATED_LISTS = {
  entries: '/entries',
  corrections: '/corrections',
  sickDays: '/sick-days',
  shifts: '/shifts',
};

async function loadList(request, [kind, path], range) {
  let rows = [];
  let page;
  do {
    const answer = await request({path, params: {...range, page}});
    rows = rows.concat(answer[kind]);
    page = answer.next;
  } while (page);
  return [kind, rows];
}

export const {useLoadRangeQuery} = serverApi.injectEndpoints({
  endpoints: build => ({
    loadRange: build.query({
      keepUnusedDataFor: 0,
      async queryFn(range, {dispatch, extra}) {
        const request = extra.api.pinRequest();
        try {
          const lists = await Promise.all(
            Object.entries(DATED_LISTS).map(list =>
              loadList(request, list, range),
            ),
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
