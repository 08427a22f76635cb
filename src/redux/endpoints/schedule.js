import {saveIn, serverApi} from '../serverApi';
import {recordsRemoved} from '../slices/records';

const post = path => body => ({method: 'POST', path, body});
// A large team's week is tens of thousands of shifts.
const postMany = path => body => ({...post(path)(body), timeoutMs: 120_000});
const extraOptions = {stores: 'shifts'};

export const {
  useSaveShiftMutation,
  useAddShiftsMutation,
  useCopyWeekMutation,
  usePublishDraftsMutation,
  useMoveShiftsMutation,
  useDiscardDraftsMutation,
  useDeleteShiftMutation,
} = serverApi.injectEndpoints({
  endpoints: build => ({
    saveShift: build.mutation({query: saveIn('/shifts'), extraOptions}),
    addShifts: build.mutation({query: post('/shifts/batch'), extraOptions}),
    copyWeek: build.mutation({
      query: postMany('/shifts/copy'),
      transformResponse: ({shifts, skipped}) => ({
        count: shifts.length,
        skipped,
      }),
      extraOptions,
    }),
    publishDrafts: build.mutation({
      query: postMany('/shifts/publish'),
      transformResponse: ({shifts}) => shifts.length,
      extraOptions,
    }),
    moveShifts: build.mutation({query: postMany('/shifts/move'), extraOptions}),
    discardDrafts: build.mutation({
      async queryFn(body, {dispatch}, options, send) {
        const {data, error} = await send(postMany('/shifts/discard')(body));
        if (error) {
          return {error};
        }
        dispatch(recordsRemoved({shifts: data.ids}));
        return {data: data.ids.length};
      },
    }),
    deleteShift: build.mutation({
      async queryFn(id, {dispatch}, options, send) {
        const {error} = await send({method: 'DELETE', path: `/shifts/${id}`});
        if (error && error.code !== 'not_found') {
          return {error};
        }
        dispatch(recordsRemoved({shifts: [id]}));
        return {data: null};
      },
    }),
  }),
});
