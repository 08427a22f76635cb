import {serverApi} from '../serverApi';

const PASSKEYS = ['Passkeys'];
const SESSIONS = ['Sessions'];
const TAGS = [...PASSKEYS, ...SESSIONS];

export const {
  useUpdateMeMutation,
  useConfirmEmailMutation,
  useSessionsQuery,
  useEndSessionsMutation,
  usePasskeysQuery,
  useNewPasskeyOptionsMutation,
  useAddPasskeyMutation,
  useRemovePasskeyMutation,
} = serverApi.enhanceEndpoints({addTagTypes: TAGS}).injectEndpoints({
  endpoints: build => ({
    updateMe: build.mutation({
      query: body => ({method: 'PATCH', path: '/me', body}),
      extraOptions: {stores: 'users'},
    }),
    confirmEmail: build.mutation({
      query: body => ({method: 'POST', path: '/me/email/verify', body}),
      extraOptions: {stores: 'users'},
    }),
    sessions: build.query({
      query: () => ({path: '/me/sessions'}),
      transformResponse: ({sessions}) => sessions,
      providesTags: SESSIONS,
    }),
    // With no id, all but this phone's.
    endSessions: build.mutation({
      query: id => ({
        method: 'DELETE',
        path: id ? `/me/sessions/${id}` : '/me/sessions',
      }),
      invalidatesTags: SESSIONS,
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
