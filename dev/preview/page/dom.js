export const byId = id => document.getElementById(id);

export const getJson = async path => {
  const response = await fetch(path);
  if (!response.ok) {
    throw new Error(`${path} answered ${response.status}.`);
  }
  return response.json();
};

const POLL_MS = 1000;

/** Runs `refresh` now and every second, and carries on while the server restarts. */
export async function poll(refresh) {
  await refresh().catch(() => {});
  setTimeout(() => poll(refresh), POLL_MS);
}

/** Wraps `show` so that it runs only when its value differs from the last one. */
export function whenChanged(show) {
  let last = null;
  return value => {
    if (JSON.stringify(value) !== last) {
      last = JSON.stringify(value);
      show(value);
    }
  };
}

/** Opens or closes the panel, which in a narrow window covers the app. */
export function setDrawer(open) {
  Object.assign(byId('drawer'), {
    ariaExpanded: String(open),
    textContent: open ? 'Close' : 'Panel',
  });
}
