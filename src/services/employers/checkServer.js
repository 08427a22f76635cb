import {isAnswerOf, refusalIn} from '@api/answers';

const TIMEOUT_MS = 10000;

function isOnline(network) {
  return new Promise(resolve => {
    const stop = network.subscribe(online =>
      Promise.resolve().then(() => {
        stop();
        resolve(online);
      }),
    );
  });
}

/**
 * Asks a server the question that Sign In would, with nothing of the person's in it. Gives null
 * if Punchwell answers, or else `no_signal`, `slow`, `bad_certificate`, `unreachable`, `down` or
 * `not_punchwell`.
 */
export async function problemWith(url, {network}) {
  const deadline = new AbortController();
  const timer = setTimeout(() => deadline.abort(), TIMEOUT_MS);
  try {
    const response = await network.fetch(`${url}/auth/options`, {
      method: 'GET',
      headers: {},
      signal: deadline.signal,
    });
    if (response.ok && isAnswerOf('application/json', response)) return null;
    const isDown = response.status >= 500 || (await refusalIn(response));
    return isDown ? 'down' : 'not_punchwell';
  } catch (error) {
    if (error.code === 'bad_certificate') return error.code;
    if (!(await isOnline(network))) return 'no_signal';
    return deadline.signal.aborted ? 'slow' : 'unreachable';
  } finally {
    clearTimeout(timer);
  }
}
