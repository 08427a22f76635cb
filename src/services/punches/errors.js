import {isRefusal} from '@utils/errors';

/** The request never reached the server, or can't until the person signs in, or the kiosk is paired, again. */
export const isUnreached = ({code}) =>
  ['offline', 'signed_out', 'email_changed', 'kiosk_unknown'].includes(code);

/** The server has said no, and would say so again. */
export const isFinal = error =>
  isRefusal(error) &&
  !isUnreached(error) &&
  (![408, 429].includes(error.status) || error.code === 'pin_locked');

/** What is stored of an error, to be shown beside its punch. */
export const plainError = ({code = 'server_error', details = {}}) => ({
  code,
  details,
});
