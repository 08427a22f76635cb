/* global XMLHttpRequest */
import {Buffer} from 'buffer';

const textOf = ({responseType, response}) =>
  responseType === 'arraybuffer' ? Buffer.from(response).toString() : response;

// React Native gives the platform's own words for a failure, which on iOS are in the app's language.
const BAD_CERTIFICATE =
  /\b(certificate|certificado|trust anchor|not verified|SSL|TLS)\b|CertPath|Chain validation/i;

function failureOf(request, url) {
  // The words may quote the host, and a host may be called anything.
  const words = request.responseType
    ? ''
    : request.responseText.replaceAll(url.split(/[/:]+/)[1], '');
  const code = BAD_CERTIFICATE.test(words) ? 'bad_certificate' : undefined;
  return Object.assign(new TypeError('Network request failed'), {code});
}

const responseTo = request => ({
  status: request.status,
  ok: request.status >= 200 && request.status < 300,
  headers: {get: name => request.getResponseHeader(name)},
  text: async () => textOf(request),
  json: async () => JSON.parse(textOf(request)),
  arrayBuffer: async () => request.response,
});

/**
 * As much of `fetch` as the app uses. React Native's own hands an answer over in a timer, and
 * Android runs none in the background: a clock-in would stop halfway once the phone is pocketed.
 * An answer can be read as bytes only if it was asked for as `binary`.
 */
export function fetch(url, {method, headers, body, signal, binary}) {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    const fail = () => reject(failureOf(request, url));
    request.onload = () => resolve(responseTo(request));
    request.onerror = request.ontimeout = request.onabort = fail;
    signal.addEventListener('abort', () => request.abort());
    request.open(method, url);
    if (binary) request.responseType = 'arraybuffer';
    Object.entries(headers).forEach(([name, value]) =>
      request.setRequestHeader(name, value),
    );
    request.send(body ?? null);
  });
}
