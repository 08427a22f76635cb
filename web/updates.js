import {HOUR_MS, MINUTE_MS} from '@punchwell/rules/calendar';

// How long after the last touch or key a new version may take over.
const IDLE_MS = {hidden: MINUTE_MS, shown: 10 * MINUTE_MS};

/**
 * Stores the app for use with no signal, and fetches each new version behind the running one. That
 * takes over at the next start, or once the page has been left alone with nothing unsaved.
 */
export async function keepUpToDate(page) {
  const {serviceWorker} = navigator;
  const registration = await serviceWorker.register(
    `${page.base}/serviceWorker.js`,
    {scope: page.base},
  );

  function takeOver() {
    const {waiting, active} = registration;
    if (!waiting || !active || page.isHeld()) return;
    serviceWorker.oncontrollerchange = () => page.isHeld() || page.restart();
    waiting.postMessage('takeOver');
  }
  takeOver();

  let usedAt = Date.now();
  for (const name of ['pointerdown', 'keydown', 'wheel']) {
    addEventListener(name, () => (usedAt = Date.now()), {
      capture: true,
      passive: true,
    });
  }
  setInterval(() => {
    const idleMs = document.hidden ? IDLE_MS.hidden : IDLE_MS.shown;
    if (Date.now() - usedAt >= idleMs) takeOver();
  }, MINUTE_MS);
  setInterval(() => registration.update().catch(() => {}), HOUR_MS);
}
