import {ownDevice} from '../employers/ownDevice';

const FORMAT_VERSION = 1;
const KEY = 'pairing';

/** The device as the kiosk sees it, apart from what any account has on it. */
export const kioskDevice = (device, url) =>
  ownDevice(device, {
    id: 'kiosk',
    url,
    isPreset: true,
    isShowing: () => true,
    reminders: {},
  });

/** The `{url, language}` with which this device was paired, or null if it isn't a kiosk. */
export async function readPairing(device, preset) {
  const text = await kioskDevice(device).storage.getItem(KEY);
  if (!text) return null;
  const {url, language} = JSON.parse(text);
  // A browser knows only the server that it was loaded from.
  return {url: (device.links && url) || preset, language};
}

/** Makes this device the kiosk of a pairing's answer. It is one from the last write on. */
export async function savePairing(device, {id, token}, {url, language}) {
  const {keychain, storage} = kioskDevice(device, url);
  await keychain.write({userId: id, token});
  await storage.setItem(
    KEY,
    JSON.stringify({version: FORMAT_VERSION, url, language}),
  );
}

/** Removes all that a kiosk stored. The pairing goes last, so that a crash leaves the job to the next start. */
export async function wipeKiosk({storage, photos, keychain}) {
  for (const name of await photos.names()) {
    await photos.remove(await photos.find(name));
  }
  await photos.clearCache();
  const keys = await storage.getAllKeys();
  await storage.removeMany(keys.filter(key => key !== KEY));
  await keychain.clear();
  await storage.removeItem(KEY);
}
