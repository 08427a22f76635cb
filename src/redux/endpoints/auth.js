import {serverApi} from '../serverApi';

const post = path => ({query: body => ({method: 'POST', path, body})});

export const {
  useAuthOptionsQuery,
  useRequestCodeMutation,
  useCreateOrganisationMutation,
  useVerifyCodeMutation,
  usePasskeyChallengeMutation,
  useVerifyPasskeyMutation,
} = serverApi.injectEndpoints({
  endpoints: build => ({
    authOptions: build.query({
      query: platform => ({path: '/auth/options', params: {platform}}),
    }),
    requestCode: build.mutation(post('/auth/code/request')),
    createOrganisation: build.mutation(post('/orgs')),
    verifyCode: build.mutation(post('/auth/code/verify')),
    passkeyChallenge: build.mutation(post('/auth/passkey/options')),
    verifyPasskey: build.mutation(post('/auth/passkey/verify')),
  }),
});
