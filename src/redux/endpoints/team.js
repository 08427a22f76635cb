import {saveIn, serverApi} from '../serverApi';

export const {useSavePersonMutation, useSaveSiteMutation} =
  serverApi.injectEndpoints({
    endpoints: build => ({
      savePerson: build.mutation({
        query: saveIn('/people'),
        extraOptions: {stores: 'users'},
      }),
      saveSite: build.mutation({
        query: saveIn('/sites'),
        extraOptions: {stores: 'sites'},
      }),
    }),
  });
