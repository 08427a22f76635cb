import {serverApi} from '../serverApi';

export const {useInviteMutation, useDownloadPosterMutation} =
  serverApi.injectEndpoints({
    endpoints: build => ({
      invite: build.mutation({
        query: body => ({method: 'POST', path: '/invitations', body}),
      }),
      downloadPoster: build.mutation({
        query: () => ({path: '/join/poster', fileTypes: ['application/pdf']}),
      }),
    }),
  });
