import {Buffer} from 'buffer';
import {downloadPhoto} from '../../src/device/downloadPhoto';

const TYPE = 'image/jpeg';

const bytesOf = uri => Buffer.from(uri.split(',')[1], 'base64');

/** A photo that is only in memory. */
export const photoOf = async jpeg => ({
  uri: `data:${TYPE};base64,${Buffer.from(await jpeg.arrayBuffer()).toString('base64')}`,
});

/** Selfies, each a `{uri}` that holds the picture itself. A kept one also has its `name` on the shelf. */
export const createPhotos = shelf => ({
  async keep({uri}, name) {
    await shelf.setItem(name, uri);
    return {uri, name};
  },
  async find(name) {
    const uri = await shelf.getItem(name);
    return uri && {uri, name};
  },
  names: shelf.getAllKeys,
  remove: async ({name}) => name && shelf.removeItem(name),
  uploadPart: ({uri}) => new File([bytesOf(uri)], 'selfie.jpg', {type: TYPE}),
  fromServer: downloadPhoto,
  async clearCache() {},
});
