import {saveIn, serverApi} from '../serverApi';
import {recordsRemoved} from '../slices/records';

export const {useSaveShiftMutation, useDeleteShiftMutation} =
  serverApi.injectEndpoints({
    endpoints: build => ({
      saveShift: build.mutation({
        query: saveIn('/shifts'),
        extraOptions: {stores: 'shifts'},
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
