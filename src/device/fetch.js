/* global Response, XMLHttpRequest */

/**
 * `fetch`, for answers that are text. React Native's own hands an answer over in a timer, and
 * Android runs none in the background: a clock-in would stop halfway once the phone is pocketed.
 */
export function fetch(url, {method, headers, body, signal}) {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    const fail = () => reject(new TypeError('Network request failed'));
    request.onload = () =>
      resolve(
        new Response(request.responseText || null, {status: request.status}),
      );
    request.onerror = request.ontimeout = request.onabort = fail;
    signal.addEventListener('abort', () => request.abort());
    request.open(method, url);
    Object.entries(headers).forEach(([name, value]) =>
      request.setRequestHeader(name, value),
    );
    request.send(body ?? null);
  });
}
