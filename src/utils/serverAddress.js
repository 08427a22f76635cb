/** The host, and any port, of a server's address. */
export const hostOf = url => url.replace(/^https?:\/\//, '').split('/')[0];
