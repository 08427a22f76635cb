const ADDRESS = /^(https?):\/\/([^\s/?#@]+(?:\/[^\s?#]*)?)$/i;

/**
 * The preset server's address without a trailing slash, or null if the build has none. Throws if
 * it is malformed, or if a release build would send anything to it unencrypted.
 */
export function checkApiUrl(value, {release}) {
  if (!value?.trim()) return null;
  const match = ADDRESS.exec(value.trim());
  if (!match) {
    throw new Error(
      "Set API_URL in .env to the server's address, such as https://clock.example.com, or leave it out.",
    );
  }
  const scheme = match[1].toLowerCase();
  if (release && scheme !== 'https') {
    throw new Error(
      'A release build needs an API_URL that starts with https://.',
    );
  }
  return `${scheme}://${match[2].replace(/\/+$/, '')}`;
}
