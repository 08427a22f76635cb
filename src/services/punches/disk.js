const FORMAT_VERSION = 1;
const NOTES = 'notes';

/**
 * One person's punches on this phone. Each has a key of its own, so a damaged one costs no
 * other, and none is ever written over by a list that failed to load.
 */
export function openDisk({storage, photos}, userId) {
  const prefix = `punches/${userId}/`;
  const photoPrefix = `${userId}_`;

  const withoutPrefix = (names, start) =>
    names
      .filter(name => name.startsWith(start))
      .map(name => name.slice(start.length));
  const storedNames = async () =>
    withoutPrefix(await storage.getAllKeys(), prefix);

  const write = (name, value) =>
    storage.setItem(
      prefix + name,
      JSON.stringify({version: FORMAT_VERSION, ...value}),
    );

  // What can't be read is left in place, for a later start or a later version of the app.
  async function read(name) {
    try {
      const {version, ...value} = JSON.parse(
        await storage.getItem(prefix + name),
      );
      return version === FORMAT_VERSION ? value : null;
    } catch {
      return null;
    }
  }

  const findSelfie = clientId => photos.find(photoPrefix + clientId);

  async function removeSelfie(clientId) {
    const photo = await findSelfie(clientId);
    if (photo) await photos.remove(photo);
  }

  async function removeSelfiesExcept(clientIds) {
    const kept = withoutPrefix(await photos.names(), photoPrefix);
    await Promise.all(
      kept.filter(id => !clientIds.includes(id)).map(removeSelfie),
    );
  }

  return {
    async load() {
      const clientIds = (await storedNames()).filter(name => name !== NOTES);
      const items = await Promise.all(clientIds.map(read));
      // A crash can leave a selfie whose punch was never written.
      await removeSelfiesExcept(clientIds).catch(() => {});
      return {
        items: items.filter(Boolean).sort((a, b) => a.order - b.order),
        notes: (await read(NOTES)) ?? {},
      };
    },
    writeItem: item => write(item.clientId, item),
    writeNotes: notes => write(NOTES, notes),
    removeItem: clientId => storage.removeItem(prefix + clientId),
    keepSelfie: (clientId, photo) => photos.keep(photo, photoPrefix + clientId),
    findSelfie,
    removeSelfie,
    async wipe() {
      await storage.removeMany(
        (await storedNames()).map(name => prefix + name),
      );
      await removeSelfiesExcept([]);
    },
  };
}
