import i18n from '@translations/i18n';

/** What to tell a person about a refusal, a device's failure or any other error. */
export function errorText(error) {
  const {code, status, message, details} = error ?? {};
  const wordedByServer = status && message && message !== code;
  return wordedByServer
    ? message
    : i18n.t([`refusals.${code}`, 'common.unknownError'], {...details});
}
