// The app keeps its punch queue and records in memory as well as on disk, so one tab runs it at a
// time: the one last opened or looked at. The other restarts, as an app that was closed would.

const TURN = 'punchwell: the tab that runs the app';
const STARTING = 'punchwell: a tab that is taking its turn';
const HELD = 'punchwell: that tab has unsaved work';

// What the next load of this tab is for.
const NEXT = 'next';
const STAND_BY = 'standBy';
const INSIST = 'insist';

/** Keeps other tabs from taking over unasked, until the returned function is called. */
export function holdTurn() {
  let release;
  const released = new Promise(resolve => (release = resolve));
  navigator.locks.request(HELD, {mode: 'shared'}, () => released);
  return release;
}

export async function isTurnHeld() {
  const {held} = await navigator.locks.query();
  return held.some(({name}) => name === HELD);
}

async function getsTurn(restart) {
  const next = sessionStorage.getItem(NEXT);
  sessionStorage.removeItem(NEXT);
  if (next === STAND_BY) return false;
  const steal = next === INSIST || !(document.hidden || (await isTurnHeld()));

  return new Promise(resolve => {
    const options = steal ? {steal} : {ifAvailable: true};
    navigator.locks
      .request(TURN, options, lock => {
        resolve(Boolean(lock));
        return lock && new Promise(() => {});
      })
      .catch(() => {
        sessionStorage.setItem(NEXT, STAND_BY);
        restart();
      });
  });
}

/**
 * Gives what `open` does if this tab may run the app, and then calls `restart` when another takes
 * over. Tabs do this one at a time, so that the last to get the turn is the last to open the database.
 */
export const takeTurn = (open, restart) =>
  navigator.locks.request(STARTING, async () =>
    (await getsTurn(restart)) ? open() : null,
  );

/** Takes over, even from a tab that has unsaved work. */
export function insistOnTurn() {
  sessionStorage.setItem(NEXT, INSIST);
  location.reload();
}
