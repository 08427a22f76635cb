import i18n from '@translations/i18n';

/** What to tell a person about a refusal, a device's failure or any other error. A text is kept. */
export function errorText(error) {
  if (typeof error === 'string') return error;
  const {code, status, message, details} = error ?? {};
  const wordedByServer = status && message && message !== code;
  return wordedByServer
    ? message
    : i18n.t([`refusals.${code}`, 'common.unknownError'], {...details});
}

/** Whether the server said no, as opposed to failing or not answering. */
export const isRefusal = error => error?.status >= 400 && error.status < 500;
