import Share from 'react-native-share';
import * as files from './files';

// Android lets other apps read from the cache only. They may do so well after
// the sheet closes, so a file stays until `clear()`.
export const SHARED_FOLDER = `${files.CACHE}/exports`;

const toFileName = name => name.replace(/[\s/\\:*?"<>|#%]+/g, '-');

export const share = {
  /** Offers a text or an ArrayBuffer as a file in the share sheet. False if the person cancels. */
  async file({name, type, content}) {
    const path = `${SHARED_FOLDER}/${toFileName(name)}`;
    await files.ensureFolder(SHARED_FOLDER);
    await files.write(path, content);
    const {success} = await Share.open({
      url: files.toUri(path),
      type,
      failOnCancel: false,
    });
    return success;
  },

  clear: () => files.remove(SHARED_FOLDER),
};
