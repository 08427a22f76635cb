import {serverApi} from '../serverApi';

export const PRIVACY_TAGS = ['Privacy'];

export const {
  useMyDataQuery,
  useReferencePhotoQuery,
  useAgreeAgainMutation,
  useDeletionRegisterQuery,
  useErasePersonMutation,
} = serverApi.enhanceEndpoints({addTagTypes: PRIVACY_TAGS}).injectEndpoints({
  endpoints: build => ({
    myData: build.query({
      query: () => ({path: '/me/data'}),
      providesTags: PRIVACY_TAGS,
    }),
    // Its argument is the time of enrolment, so that a new photo is fetched anew.
    referencePhoto: build.query({
      keepUnusedDataFor: 0,
      queryFn(enrolledAt, {extra: {api, device}}) {
        const {url, headers} = api.locate('/me/face');
        return device.photos.fromServer(url, headers).then(
          data => ({data}),
          ({code}) => ({error: {code}}),
        );
      },
    }),
    agreeAgain: build.mutation({
      query: body => ({method: 'PUT', path: '/me/face/consent', body}),
      invalidatesTags: PRIVACY_TAGS,
      extraOptions: {stores: 'users'},
    }),
    deletionRegister: build.query({
      query: () => ({path: '/deletion-requests'}),
      transformResponse: ({requests}) => requests,
      providesTags: PRIVACY_TAGS,
    }),
    erasePerson: build.mutation({
      query: id => ({method: 'DELETE', path: `/people/${id}`}),
      invalidatesTags: PRIVACY_TAGS,
    }),
  }),
});
