import {serverApi} from '../serverApi';

const PASSKEYS = ['Passkeys'];

export const {
  useUpdateMeMutation,
  usePasskeysQuery,
  useNewPasskeyOptionsMutation,
  useAddPasskeyMutation,
  useRemovePasskeyMutation,
} = serverApi.enhanceEndpoints({addTagTypes: PASSKEYS}).injectEndpoints({
  endpoints: build => ({
    updateMe: build.mutation({
      query: body => ({method: 'PATCH', path: '/me', body}),
      extraOptions: {stores: 'users'},
    }),
    passkeys: build.query({
      query: () => ({path: '/me/passkeys'}),
      transformResponse: ({passkeys}) => passkeys,
      providesTags: PASSKEYS,
    }),
    newPasskeyOptions: build.mutation({
      query: () => ({method: 'POST', path: '/me/passkeys/options'}),
    }),
    addPasskey: build.mutation({
      query: body => ({method: 'POST', path: '/me/passkeys', body}),
      invalidatesTags: PASSKEYS,
    }),
    removePasskey: build.mutation({
      query: id => ({method: 'DELETE', path: `/me/passkeys/${id}`}),
      invalidatesTags: PASSKEYS,
    }),
  }),
});
