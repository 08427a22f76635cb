import {serverApi} from '../serverApi';

// A large team's period may wait behind another report.
const slow = {timeoutMs: 60000};

const FILE_TYPES = [
  'text/csv',
  'text/plain',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
];

/** Closing and reopening answer with the period, which replaces the one on screen. */
const changePeriod = action => ({
  query: ({from, ...body}) => ({
    method: 'POST',
    path: `/pay-periods/${from}/${action}`,
    body,
    ...slow,
  }),
  onQueryStarted: ({from}, {dispatch, queryFulfilled}) =>
    queryFulfilled.then(
      ({data}) =>
        dispatch(
          serverApi.util.upsertQueryEntries([
            {endpointName: 'payPeriod', arg: from, value: data},
          ]),
        ),
      // The caller shows the failure.
      () => {},
    ),
});

export const {
  usePayPeriodsQuery,
  usePayPeriodQuery,
  useClosePeriodMutation,
  useReopenPeriodMutation,
  useConfirmHoursMutation,
  useFileSettingsQuery,
  useSaveFileSettingsMutation,
  useFileCheckQuery,
  useLazyFileCheckQuery,
  useDownloadPeriodMutation,
} = serverApi.injectEndpoints({
  endpoints: build => ({
    payPeriods: build.query({query: () => ({path: '/pay-periods'})}),
    payPeriod: build.query({
      query: from => ({path: `/pay-periods/${from}`, ...slow}),
    }),
    closePeriod: build.mutation(changePeriod('close')),
    reopenPeriod: build.mutation(changePeriod('reopen')),
    confirmHours: build.mutation({
      query: ({from, ...body}) => ({
        method: 'POST',
        path: `/pay-periods/${from}/confirm`,
        body,
      }),
      extraOptions: {stores: 'confirmations'},
    }),

    fileSettings: build.query({
      query: format => ({path: `/payroll-formats/${format}`}),
      // A form starts from these, so they are never an earlier answer.
      keepUnusedDataFor: 0,
    }),
    saveFileSettings: build.mutation({
      query: ({format, ...body}) => ({
        method: 'PUT',
        path: `/payroll-formats/${format}`,
        body,
      }),
    }),
    fileCheck: build.query({
      query: ({from, format}) => ({
        path: `/pay-periods/${from}/file/check`,
        params: {format},
        ...slow,
      }),
      keepUnusedDataFor: 0,
    }),
    downloadPeriod: build.mutation({
      query: ({from, format}) => ({
        path: `/pay-periods/${from}/file`,
        params: {format},
        fileTypes: FILE_TYPES,
        ...slow,
      }),
    }),
  }),
});
