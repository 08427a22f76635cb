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
