import {serverApi} from '../serverApi';

export const {useMarkAbsentMutation} = serverApi.injectEndpoints({
  endpoints: build => ({
    markAbsent: build.mutation({
      query: body => ({method: 'POST', path: '/shifts/absences', body}),
      extraOptions: {stores: 'shifts'},
    }),
  }),
});
