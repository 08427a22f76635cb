import Share from 'react-native-share';
import * as files from './files';

// Android lets other apps read from the cache only. They may do so well after
// the sheet closes, so a file stays until `clear()`.
const FOLDER = `${files.CACHE}/exports`;

const toFileName = name => name.replace(/[\s/\\:*?"<>|#%]+/g, '-');

export const share = {
  /** Offers a text or an ArrayBuffer as a file in the share sheet. False if the person cancels. */
  async file({name, type, content}) {
    const path = `${FOLDER}/${toFileName(name)}`;
    await files.ensureFolder(FOLDER);
    await files.write(path, content);
    const {success} = await Share.open({
      url: files.toUri(path),
      type,
      failOnCancel: false,
    });
    return success;
  },

  clear: () => files.remove(FOLDER),
};
