import {saveIn, serverApi} from '../serverApi';

export const {useSaveJobMutation} = serverApi.injectEndpoints({
  endpoints: build => ({
    saveJob: build.mutation({
      query: saveIn('/jobs'),
      extraOptions: {stores: 'jobs'},
    }),
  }),
});
