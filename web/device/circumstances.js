/** A subscription to `read()`, which may change at each of these events. */
const following = (target, events, read) => listener => {
  const report = () => listener(read());
  events.forEach(name => target.addEventListener(name, report));
  report();
  return () => events.forEach(name => target.removeEventListener(name, report));
};

/** Whether the tab is on screen. */
export const appState = {
  subscribe: following(document, ['visibilitychange'], () => !document.hidden),
};

export const network = {
  fetch: (url, init) => fetch(url, init),
  subscribe: following(window, ['online', 'offline'], () => navigator.onLine),
};
