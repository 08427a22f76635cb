import {serverApi} from '../serverApi';

// Rules restated over a large team's year, on a slow connection.
const timeoutMs = 120000;

// A change with a `userId` is to that person's own rules, and any other to the organisation.
const preview = ({userId, ...body} = {}) => ({
  method: 'POST',
  path: userId ? `/people/${userId}/rules/preview` : '/org/preview',
  body,
  timeoutMs,
});

export const {
  useRulesStartQuery,
  useOpeningBalanceQuery,
  usePreviewRulesMutation,
  useSaveOrgMutation,
  useSavePersonRulesMutation,
} = serverApi.injectEndpoints({
  endpoints: build => ({
    rulesStart: build.query({query: preview}),
    openingBalance: build.query({
      query: params => ({path: '/pay-periods/opening', params, timeoutMs}),
    }),
    previewRules: build.mutation({query: preview}),
    saveOrg: build.mutation({
      query: body => ({method: 'PATCH', path: '/org', body, timeoutMs}),
      extraOptions: {stores: 'orgs'},
    }),
    savePersonRules: build.mutation({
      query: ({userId, ...body}) => ({
        method: 'PUT',
        path: `/people/${userId}/rules`,
        body,
        timeoutMs,
      }),
      extraOptions: {stores: 'users'},
    }),
  }),
});
