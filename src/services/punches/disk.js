const FORMAT_VERSION = 1;
const NOTES = 'notes';
// A selfie is a still of the face and, unless it is from version 1.0 or excused, two of a head turn.
const STILL_ENDINGS = ['', '_turned1', '_turned2'];

export const isPunchKey = key => key.startsWith('punches/');

/** The ids of the people who have a punch, a note or a selfie on this device. */
export async function ownersOn({storage, photos}) {
  const keys = (await storage.getAllKeys()).filter(isPunchKey);
  return new Set([
    ...keys.map(key => key.split('/')[1]),
    ...(await photos.names()).map(name => name.split('_')[0]),
  ]);
}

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

  const stillNames = clientId =>
    STILL_ENDINGS.map(ending => photoPrefix + clientId + ending);
  const findEach = names => Promise.all(names.map(name => photos.find(name)));

  async function keepSelfie(clientId, stills) {
    const names = stillNames(clientId);
    for (const [i, still] of stills.entries())
      await photos.keep(still, names[i]);
  }

  /** A selfie's stills, or null if the first is lost. */
  async function findSelfie(clientId) {
    const stills = await findEach(stillNames(clientId));
    return stills[0] && stills.filter(Boolean);
  }

  async function removeStills(names) {
    const stills = (await findEach(names)).filter(Boolean);
    await Promise.all(stills.map(still => photos.remove(still)));
  }

  async function removeSelfiesExcept(clientIds) {
    const wanted = clientIds.flatMap(stillNames);
    const isStray = name =>
      name.startsWith(photoPrefix) && !wanted.includes(name);
    await removeStills((await photos.names()).filter(isStray));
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
    keepSelfie,
    findSelfie,
    removeSelfie: clientId => removeStills(stillNames(clientId)),
    async wipe() {
      await storage.removeMany(
        (await storedNames()).map(name => prefix + name),
      );
      await removeSelfiesExcept([]);
    },
  };
}
