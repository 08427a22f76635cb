import DeviceInfo from 'react-native-device-info';
import {downloadPhoto} from './downloadPhoto';
import * as files from './files';

const FOLDER = `${files.DOCUMENTS}/selfies`;
const JPEG = /\.jpe?g$/i;

const pathOf = name => `${FOLDER}/${encodeURIComponent(name)}.jpg`;
const jpegsIn = async folder =>
  (await files.list(folder)).filter(file => JPEG.test(file));

/**
 * Selfies, each a `{uri}`. A kept one is found again by name, because the
 * app's folder moves when iOS updates it.
 */
export const photos = {
  /** Moves a photo out of the cache, which the phone may empty at any time. */
  async keep(photo, name) {
    await files.ensureFolder(FOLDER);
    await files.keepOutOfBackups(FOLDER);
    await files.move(files.toPath(photo.uri), pathOf(name));
    return {uri: files.toUri(pathOf(name))};
  },

  async find(name) {
    const path = pathOf(name);
    return (await files.exists(path)) ? {uri: files.toUri(path)} : null;
  },

  async names() {
    const kept = await jpegsIn(FOLDER);
    return kept.map(file => decodeURIComponent(file.replace(JPEG, '')));
  },

  async remove({uri}) {
    if (files.isFileUri(uri)) await files.remove(files.toPath(uri));
  },

  uploadPart: ({uri}) => ({uri, name: 'selfie.jpg', type: 'image/jpeg'}),

  fromServer: downloadPhoto,

  /** Removes what the camera and the resizer left behind. Kept photos stay. */
  async clearCache() {
    const iosCaptures = `${DeviceInfo.getBundleId()}/com.tesla.react-native-camera-kit`;
    const leftovers = [...(await jpegsIn(files.CACHE)), iosCaptures];
    await Promise.all(
      leftovers.map(name => files.remove(`${files.CACHE}/${name}`)),
    );
  },
};
