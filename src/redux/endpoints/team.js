import {saveIn, serverApi} from '../serverApi';

export const {
  useSavePersonMutation,
  useSaveSiteMutation,
  useHourlyPreviewQuery,
  useBackdateHourlyMutation,
} = serverApi.injectEndpoints({
  endpoints: build => ({
    savePerson: build.mutation({
      query: saveIn('/people'),
      extraOptions: {stores: 'users'},
    }),
    saveSite: build.mutation({
      query: saveIn('/sites'),
      extraOptions: {stores: 'sites'},
    }),
    hourlyPreview: build.query({
      query: ({id, ...body}) => ({
        method: 'POST',
        path: `/people/${id}/hourly/preview`,
        body,
      }),
    }),
    backdateHourly: build.mutation({
      query: ({id, ...body}) => ({
        method: 'PUT',
        path: `/people/${id}/hourly`,
        body,
      }),
      extraOptions: {stores: 'users'},
    }),
  }),
});
