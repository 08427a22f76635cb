import {serverApi} from '../serverApi';

// A year for a large team, on a slow connection.
const LONG_TIMEOUT_MS = 120000;

export const {
  useEditEntryMutation,
  useAddEntryMutation,
  useAcceptEntriesMutation,
  useDecideMealsMutation,
  useAskCorrectionMutation,
  useDecideCorrectionMutation,
  useWithdrawCorrectionMutation,
  useOutstandingQuery,
  useDownloadCsvMutation,
} = serverApi.injectEndpoints({
  endpoints(build) {
    const write = (stores, method, pathOf, options) =>
      build.mutation({
        query: ({id, ...body}) => ({
          method,
          path: pathOf(id),
          body,
          ...options,
        }),
        extraOptions: {stores},
      });
    const slow = {timeoutMs: LONG_TIMEOUT_MS};

    return {
      editEntry: write('entries', 'PATCH', id => `/entries/${id}`),
      addEntry: write('entries', 'POST', id => `/people/${id}/entries`),
      acceptEntries: write('entries', 'POST', () => '/entries/accept', slow),
      decideMeals: write(
        'entries',
        'PUT',
        id => `/entries/${id}/meal-decision`,
      ),

      askCorrection: write('corrections', 'POST', () => '/corrections'),
      decideCorrection: write(
        'corrections',
        'PATCH',
        id => `/corrections/${id}`,
      ),
      withdrawCorrection: write(
        'corrections',
        'POST',
        id => `/corrections/${id}/withdraw`,
      ),

      outstanding: build.query({
        query: params => ({path: '/timesheets/outstanding', params}),
      }),
      downloadCsv: build.mutation({
        query: params => ({
          path: '/timesheets.csv',
          params,
          fileTypes: ['text/csv'],
          ...slow,
        }),
      }),
    };
  },
});
