import {stripVTControlCharacters} from 'node:util';

/** The app's present code, from Metro. Rejects with Metro's message if it doesn't build. */
export async function fetchBundle(url) {
  const response = await fetch(url);
  if (!response.ok) {
    const {message} = await response.json();
    throw new Error(stripVTControlCharacters(message));
  }
  return response.text();
}
