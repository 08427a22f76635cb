/* global XMLHttpRequest */

const responseTo = request => ({
  status: request.status,
  ok: request.status >= 200 && request.status < 300,
  headers: {get: name => request.getResponseHeader(name)},
  text: async () => request.responseText,
  json: async () => JSON.parse(request.responseText),
});

/**
 * As much of `fetch` as the app uses. React Native's own hands an answer over in a timer, and
 * Android runs none in the background: a clock-in would stop halfway once the phone is pocketed.
 */
export function fetch(url, {method, headers, body, signal}) {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    const fail = () => reject(new TypeError('Network request failed'));
    request.onload = () => resolve(responseTo(request));
    request.onerror = request.ontimeout = request.onabort = fail;
    signal.addEventListener('abort', () => request.abort());
    request.open(method, url);
    Object.entries(headers).forEach(([name, value]) =>
      request.setRequestHeader(name, value),
    );
    request.send(body ?? null);
  });
}
