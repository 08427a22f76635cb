/** Keeps the screen on where the browser can, until the function that it returns is called. */
export function keepAwake() {
  let asked = null;

  // The browser lets go whenever the page is hidden, and some grant it only after a touch.
  async function ask() {
    const held = await asked;
    if (document.hidden || (held && !held.released) || events.signal.aborted) {
      return held;
    }
    return navigator.wakeLock?.request('screen').catch(() => null);
  }
  const renew = () => void (asked = ask());

  const events = new AbortController();
  for (const name of ['visibilitychange', 'pointerup']) {
    document.addEventListener(name, renew, {
      capture: true,
      signal: events.signal,
    });
  }
  renew();

  return () => {
    events.abort();
    asked.then(held => held?.release());
  };
}
