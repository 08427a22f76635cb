import {serverApi} from '../serverApi';

export const {usePairKioskMutation, useChangePinMutation, useDataCodeMutation} =
  serverApi.injectEndpoints({
    endpoints: build => ({
      pairKiosk: build.mutation({
        query: code => ({method: 'POST', path: '/kiosks/pair', body: {code}}),
      }),
      changePin: build.mutation({
        query: pin => ({method: 'PUT', path: '/me/pin', body: {pin}}),
        extraOptions: {stores: 'users'},
      }),
      dataCode: build.mutation({
        query: () => ({method: 'POST', path: '/me/data-code', body: {}}),
      }),
    }),
  });
