// With the slash, since Node has a module of the same name.
import {toASCII} from 'punycode/';

const MOST_CHARACTERS = 2000;
const APP_LINK = /^punchwell:\/\/join\//;
const LINK_IN_TEXT = /https?:\/\/[a-z0-9]\S*\/(join|app)\b/;
const SCHEME = /^h?ttps?[:;]?\/+|^https?:/;
const HOST =
  /^((?:[a-z0-9](?:[a-z0-9-]{0,61}[a-z0-9])?\.)*[a-z0-9](?:[a-z0-9-]{0,61}[a-z0-9])?)\.?(?::(\d{1,5}))?$/;

/** The host, and any port, of a server's address. */
export const hostOf = url => url.replace(/^https?:\/\//, '').split('/')[0];

/** Whether a scanned text is one of Punchwell's own links, and not a menu's or a parcel's. */
export const isInvitation = text =>
  APP_LINK.test(text) || /^https:\/\/[^/]+\/(join|app)\/?([?#]|$)/i.test(text);

function authorityIn(typed) {
  const text = typed.toLowerCase().trim();
  return (text.match(LINK_IN_TEXT)?.[0] ?? text)
    .replace(/[\s\u200b-\u200f\u202a-\u202e]/g, '')
    .replace(/^[<("'“]+|[>)"'”,;!]+$/g, '')
    .replace(APP_LINK, '')
    .replace(SCHEME, '')
    .split(/[/?#\\]/)[0]
    .replace(/,/g, '.');
}

/**
 * Reads a server's address as it is typed, pasted or scanned. Gives `{url}`, which is always
 * https, or the `problem`: `blank`, `email` or `malformed`. Letters beyond a to z are spelt as
 * DNS has them, so that no host can be shown as another.
 */
export function readAddress(typed) {
  if (typed.length > MOST_CHARACTERS) return {problem: 'malformed'};
  if (!typed.trim()) return {problem: 'blank'};
  const authority = authorityIn(typed);
  if (authority.includes('@')) {
    return {problem: typed.includes('//') ? 'malformed' : 'email'};
  }
  const [, name, port = 443] = HOST.exec(toASCII(authority.normalize())) ?? [];
  const isName = name?.includes('.') || name === 'localhost';
  if (!isName || Number(port) < 1 || Number(port) > 65535) {
    return {problem: 'malformed'};
  }
  return {
    url: `https://${name}${Number(port) === 443 ? '' : `:${Number(port)}`}`,
  };
}
