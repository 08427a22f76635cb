import {fileIn, isAnswerOf, refusalIn} from './answers';
import {createSocket} from './socket';

const TIMEOUT_MS = 10000;

/** A failure of the app's own, in the shape of the server's refusals. */
const failure = (code, status = 0) => ({
  code,
  status,
  message: code,
  details: {},
});

const readJson = text => JSON.parse(text || 'null');

function queryString(params = {}) {
  const given = Object.entries(params).filter(([, value]) => value != null);
  return given.length
    ? `?${new URLSearchParams(Object.fromEntries(given))}`
    : '';
}

/**
 * The one HTTP client and socket. A request resolves with the answer's JSON, or with what its own
 * `read(text, headers)` makes of that. One that lists `fileTypes` resolves with a file of one of
 * them, as `{name, type, content}`. It rejects with a plain `{code, status, message, details}`.
 */
export function createApi({
  baseUrl,
  fetch,
  getToken,
  getLanguage,
  measureTime,
  onReachable,
  onTokenRefused,
}) {
  const headersFor = token => ({
    'Accept-Language': getLanguage(),
    ...(token && {Authorization: `Bearer ${token}`}),
  });

  async function exchange(token, call) {
    const {method = 'GET', path, params, body, form, read = readJson} = call;
    const deadline = new AbortController();
    const timer = setTimeout(
      () => deadline.abort(),
      call.timeoutMs ?? TIMEOUT_MS,
    );
    try {
      const noteServerTime = measureTime();
      const response = await fetch(baseUrl + path + queryString(params), {
        method,
        headers: {
          ...headersFor(token),
          ...(body && {'Content-Type': 'application/json'}),
        },
        body: form ?? (body && JSON.stringify(body)),
        signal: deadline.signal,
        binary: Boolean(call.fileTypes),
      });
      noteServerTime(response.headers.get('Server-Time'));
      if (!response.ok) {
        const fault = failure('server_error', Math.max(response.status, 500));
        return {error: (await refusalIn(response)) ?? fault};
      }
      const types = call.fileTypes ?? ['application/json'];
      if (!types.some(type => isAnswerOf(type, response))) {
        return {error: failure('offline')};
      }
      if (call.fileTypes) return {data: await fileIn(response)};
      return {data: read(await response.text(), response.headers)};
    } catch {
      return {error: failure(deadline.signal.aborted ? 'timeout' : 'offline')};
    } finally {
      clearTimeout(timer);
    }
  }

  // A call belongs to one sign-in. Checked on both sides of the wait, so that it
  // neither leaves as the next person nor hands them the last one's records.
  async function requestAs(token, call) {
    const checkSession = () => {
      if (token !== getToken()) {
        throw failure('signed_out', 401);
      }
    };
    checkSession();
    const {data, error} = await exchange(token, call);
    if (error?.code !== 'timeout') {
      onReachable(error?.code !== 'offline');
    }
    checkSession();
    if (error?.status === 401 && token) {
      onTokenRefused(error.code);
    }
    if (error) {
      throw error;
    }
    return data;
  }

  return {
    request: call => requestAs(getToken(), call),

    /** A `request` that works only for as long as the present sign-in lasts. */
    pinRequest() {
      const token = getToken();
      return call => requestAs(token, call);
    },

    /** A `request` with a token that isn't the present sign-in's. */
    async requestWith(token, call) {
      const {data, error} = await exchange(token, call);
      if (error) {
        throw error;
      }
      return data;
    },

    /** Where a file is, for a device adapter that fetches it itself. */
    locate: path => ({url: baseUrl + path, headers: headersFor(getToken())}),

    socket: createSocket({baseUrl, getToken, onTokenRefused}),
  };
}
