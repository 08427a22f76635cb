import {byId, getJson} from './dom.js';

const EMAIL_FIELD = 'input[inputmode=email]';
const CODE_FIELD = 'input[autocomplete=one-time-code]';
const KIOSK_LINK = '[data-testid=pair-kiosk]';
const PAIRING_FIELD = 'input[placeholder=XXXX-XXXX]';
const WAIT_MS = 12_000;

const app = () => byId('app').contentWindow;
const find = selector =>
  [...app().document.querySelectorAll(selector)].findLast(input =>
    input.checkVisibility(),
  );
const pause = () => new Promise(resolve => setTimeout(resolve, 100));

async function waitFor(selector) {
  const deadline = Date.now() + WAIT_MS;
  while (!find(selector)) {
    if (Date.now() > deadline) {
      throw new Error(`The app didn't show ${selector}.`);
    }
    await pause();
  }
  return find(selector);
}

function type(field, text) {
  field.focus();
  // React doesn't notice a value that is assigned on the element itself.
  Reflect.set(HTMLInputElement.prototype, 'value', text, field);
  field.dispatchEvent(new Event('input', {bubbles: true}));
}

export const restartApp = () =>
  new Promise(resolve => {
    byId('app').addEventListener('load', resolve, {once: true});
    app().location.replace('/app');
  });

/** Takes the app back to Sign In, from a session or from being a kiosk. */
async function startAfresh() {
  const {device, controls} = app().phone;
  const {keychain, storage} = device;
  controls.set({offline: false, background: false});
  await Promise.all([keychain.clear(), keychain.of('kiosk').clear()]);
  const keys = await storage.getAllKeys();
  await storage.removeMany(
    keys.filter(key => key.startsWith('employers/kiosk/')),
  );
  await restartApp();
}

/** Pairs the app with a new kiosk of the demo's, through its own screens. Gives a hint about the PINs. */
export async function openKiosk() {
  const answer = await fetch('/preview/kiosk', {method: 'PUT'});
  const {code, hint} = await answer.json();
  await startAfresh();
  (await waitFor(KIOSK_LINK)).click();
  type(await waitFor(PAIRING_FIELD), code);
  return hint;
}

/** Signs in through the app's own screens: types the address, then the code that is mailed to it. */
export async function signIn(email) {
  await startAfresh();
  const field = await waitFor(EMAIL_FIELD);
  type(field, email);
  await pause();
  field.dispatchEvent(
    new KeyboardEvent('keydown', {key: 'Enter', bubbles: true}),
  );
  const codeField = await waitFor(CODE_FIELD);
  type(codeField, (await getJson('/preview/state')).mail.code);
}

/** Types a code into the app if it is asking for one, and else copies it. */
export async function enterCode(code) {
  const field = find(CODE_FIELD);
  await (field ? type(field, code) : navigator.clipboard.writeText(code));
}
