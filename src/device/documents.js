import {errorCodes, keepLocalCopy, pick} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import {failure} from './failure';
import * as files from './files';
import {SHARED_FOLDER} from './share';

const folderOf = path => path.slice(0, path.lastIndexOf('/'));

/**
 * Android's own address may be a cloud file that can be read only once. The copy goes among the
 * shared files, so that signing out removes one that a crash has left.
 */
async function copyToCache(uri) {
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: 'document'}],
    destination: 'cachesDirectory',
  });
  if (copy.status !== 'success') throw failure('file_unreadable');
  const from = files.toPath(copy.localUri);
  const path = `${SHARED_FOLDER}/${folderOf(from).split('/').pop()}`;
  await files.ensureFolder(SHARED_FOLDER);
  await files.move(from, path);
  await files.remove(folderOf(from));
  return path;
}

export const documents = {
  /**
   * Lets the person choose a file, and gives `{name, part, discard}`, or null if they cancel. `part`
   * is for an upload. Any type is offered, since phones label CSV files in many ways.
   */
  async pick({maxBytes}) {
    let picked;
    try {
      [picked] = await pick();
    } catch (error) {
      if (error.code === errorCodes.OPERATION_CANCELED) return null;
      throw failure('file_unreadable', error);
    }
    if (picked.size > maxBytes) {
      // iOS has already made a copy.
      if (Platform.OS === 'ios') await files.remove(files.toPath(picked.uri));
      throw failure('import_too_large');
    }
    const path = await copyToCache(picked.uri);
    return {
      name: picked.name ?? '',
      part: {
        uri: files.toUri(path),
        name: 'document',
        type: 'application/octet-stream',
      },
      discard: () => files.remove(path).catch(() => {}),
    };
  },
};
