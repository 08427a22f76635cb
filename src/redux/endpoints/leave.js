import {serverApi} from '../serverApi';

export const {
  useAddLeaveMutation,
  useDecideLeaveMutation,
  useWithdrawLeaveMutation,
  useCancelLeaveMutation,
} = serverApi.injectEndpoints({
  endpoints(build) {
    const write = (method, pathOf) =>
      build.mutation({
        query: ({id, ...body}) => ({method, path: pathOf(id), body}),
        extraOptions: {stores: 'leave'},
      });
    return {
      addLeave: write('POST', () => '/leave'),
      decideLeave: write('PATCH', id => `/leave/${id}`),
      withdrawLeave: write('POST', id => `/leave/${id}/withdraw`),
      cancelLeave: write('POST', id => `/leave/${id}/cancel`),
    };
  },
});
