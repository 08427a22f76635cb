// What outlasts a sign-out: a person's unsent punches, their selfies, and their receipts.

export const UNSENT = /^punches\/[^/]+\/(?!notes$)/;
// What a runtime stores although nobody has signed in to it.
const PREFERENCE = /^language/;

const keysOf = async ({storage}, userId) =>
  (await storage.getAllKeys()).filter(key =>
    [`punches/${userId}/`, `receipts/${userId}/`].some(prefix =>
      key.startsWith(prefix),
    ),
  );

export const holdsThingsOf = async (device, userId) =>
  (await keysOf(device, userId)).length > 0;

/** Copies before it removes, so that a crash halfway loses nothing. */
export async function moveThingsOf(userId, from, to) {
  const keys = await keysOf(from, userId);
  for (const [key, value] of Object.entries(await from.storage.getMany(keys))) {
    await to.storage.setItem(key, value);
  }
  for (const name of await from.photos.names()) {
    if (!name.startsWith(`${userId}_`)) continue;
    const photo = await from.photos.find(name);
    await to.photos.keep(photo, name);
    // A phone has moved the file, but a browser has copied it.
    await from.photos.remove(photo);
  }
  await from.storage.removeMany(keys);
}

/** What an employer that nobody is signed in to still has on the phone. */
export async function leftOn({storage, keychain}) {
  const keys = await storage.getAllKeys();
  const hasNoToken = async () =>
    !(await keychain.read()) && (await keychain.readSignedOut()).length === 0;
  return {
    unsent: keys.filter(key => UNSENT.test(key)).length,
    isEmpty: keys.every(key => PREFERENCE.test(key)) && (await hasNoToken()),
  };
}
