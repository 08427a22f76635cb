import {isRefusal} from '@utils/errors';

/** The request never reached the server, or the person must sign in again before it can. */
export const isUnreached = ({code}) =>
  ['offline', 'signed_out', 'email_changed'].includes(code);

/** The server has said no, and would say so again. */
export const isFinal = error =>
  isRefusal(error) && ![408, 429].includes(error.status) && !isUnreached(error);

/** What is stored of an error, to be shown beside its punch. */
export const plainError = ({code = 'server_error', details = {}}) => ({
  code,
  details,
});
