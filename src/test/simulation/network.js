const FAULT_PERCENT = 24;

const lost = () => Promise.reject(new TypeError('Network request failed'));
const serverFault = () => new Response('Bad gateway', {status: 502});

/** A `fetch` that drops, repeats and fails requests until `isKind()`. */
export function createFaultyNetwork({chance, tally, isKind, isDown}) {
  const inFlight = new Set();
  let echo = null;

  async function exchange(url, {signal, ...init}) {
    const response = await fetch(url, init);
    if (response.status >= 500) tally('real server faults');
    return new Response((await response.text()) || null, {
      status: response.status,
      headers: response.headers,
    });
  }

  function carry(url, init) {
    if (isDown()) return lost();
    const trip = exchange(url, init).finally(() => inFlight.delete(trip));
    inFlight.add(trip);
    return trip;
  }

  const FAULTS = {
    'dropped requests': lost,
    'dropped replies': send => send().then(lost),
    '5xx before the work': serverFault,
    '5xx after the work': send => send().then(serverFault),
    'repeats at once': async send => (await Promise.all([send(), send()]))[1],
    'repeats much later': async send => {
      const response = await send();
      if (response.ok) echo = send;
      return response;
    },
  };

  return {
    async fetch(url, init) {
      const send = () => carry(url, init);
      if (isKind() || !chance.percent(FAULT_PERCENT)) return send();
      const name = chance.pick(Object.keys(FAULTS));
      if (init.method === 'POST') tally(name);
      return FAULTS[name](send);
    },

    /** Delivers the request that was held back for repeating. */
    async repeatOld() {
      const send = echo;
      echo = null;
      await send?.();
    },

    async settle() {
      while (inFlight.size > 0) await Promise.allSettled([...inFlight]);
    },
  };
}
