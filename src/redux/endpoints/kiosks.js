import {serverApi} from '../serverApi';

const KIOSKS = ['Kiosks'];

export const {
  useKiosksQuery,
  useAddKioskMutation,
  useRenewKioskCodeMutation,
  useEndKioskMutation,
  useIssuePinMutation,
} = serverApi.enhanceEndpoints({addTagTypes: KIOSKS}).injectEndpoints({
  endpoints: build => ({
    kiosks: build.query({
      query: () => ({path: '/kiosks'}),
      transformResponse: ({kiosks}) => kiosks,
      providesTags: KIOSKS,
    }),
    addKiosk: build.mutation({
      query: body => ({method: 'POST', path: '/kiosks', body}),
      invalidatesTags: KIOSKS,
    }),
    renewKioskCode: build.mutation({
      query: id => ({method: 'POST', path: `/kiosks/${id}/code`}),
      invalidatesTags: KIOSKS,
    }),
    endKiosk: build.mutation({
      query: id => ({method: 'DELETE', path: `/kiosks/${id}`}),
      invalidatesTags: KIOSKS,
    }),
    issuePin: build.mutation({
      query: id => ({method: 'POST', path: `/people/${id}/pin`}),
    }),
  }),
});
