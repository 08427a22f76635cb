import {requirePhoto} from '../../src/device/downloadPhoto.js';
import {deviceError} from './deviceError.js';
import {openFolder} from './disk.js';

const TYPE = 'image/jpeg';

const encode = bytes =>
  btoa(Array.from(bytes, byte => String.fromCharCode(byte)).join(''));
const decode = text => Uint8Array.from(atob(text), char => char.charCodeAt(0));

/**
 * Photo files. A photo's `uri` is a data URL, so that it can be shown, and its
 * fragment says where the file lies, so that one that was moved or removed can
 * no longer be uploaded. The cache is lost on a restart, as a phone's may be.
 */
export function createPhotos({disk, network}) {
  const folders = {
    kept: openFolder(disk, 'photos'),
    cache: openFolder({}, 'photos'),
  };
  let taken = 0;

  const photoAt = (folder, name, base64) => ({
    uri: `data:${TYPE};base64,${base64}#${folder}#${name}`,
  });

  function save(folder, name, base64) {
    folders[folder].write(name, base64);
    return photoAt(folder, name, base64);
  }

  function read({uri}) {
    const [, folder, name] = uri.split('#');
    const base64 = folders[folder]?.read(name);
    if (base64 == null) {
      throw new Error(`The photo ${name} is no longer on the phone.`);
    }
    return base64;
  }

  async function remove({uri}) {
    const [, folder, name] = uri.split('#');
    folders[folder]?.remove(name);
  }

  return {
    async keep(photo, name) {
      const base64 = read(photo);
      await remove(photo);
      return save('kept', name, base64);
    },
    async find(name) {
      const base64 = folders.kept.read(name);
      return base64 == null ? null : photoAt('kept', name, base64);
    },
    names: async () => folders.kept.keys(),
    remove,
    uploadPart: async photo =>
      new File([decode(read(photo))], 'photo.jpg', {type: TYPE}),
    async fromServer(url, headers) {
      const response = await network.fetch(url, {headers}).catch(() => {
        throw deviceError('offline');
      });
      await requirePhoto(response);
      const bytes = new Uint8Array(await response.arrayBuffer());
      return {uri: `data:${TYPE};base64,${encode(bytes)}`};
    },
    clearCache: async () => folders.cache.keys().forEach(folders.cache.remove),

    // For the stand-in cameras and for tests.
    addToCache: bytes => save('cache', ++taken, encode(bytes)),
    cached: folders.cache.keys,
  };
}
