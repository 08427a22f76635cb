import {Buffer} from 'buffer';
import {Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';

const {fs} = BlobUtil;
const SCHEME = 'file://';

export const CACHE = fs.dirs.CacheDir;
export const DOCUMENTS = fs.dirs.DocumentDir;

export const isFileUri = uri => uri.startsWith(SCHEME);
export const toUri = path =>
  SCHEME + path.split('/').map(encodeURIComponent).join('/');
export const toPath = uri => decodeURIComponent(uri.slice(SCHEME.length));

export const exists = path => fs.exists(path);

export const read = async path =>
  Buffer.from(await fs.readFile(path, 'base64'), 'base64');

/** Writes a text or an ArrayBuffer. */
export const write = (path, content) =>
  fs.writeFile(path, Buffer.from(content).toString('base64'), 'base64');

/** The names in a folder, or none if there is no such folder. */
export async function list(folder) {
  return (await exists(folder)) ? fs.ls(folder) : [];
}

export async function ensureFolder(folder) {
  try {
    await fs.mkdir(folder);
  } catch (error) {
    if (error.code !== 'EEXIST') throw error;
  }
}

/** On Android the manifest has already turned every backup off. */
export async function keepOutOfBackups(folder) {
  if (Platform.OS === 'ios') await BlobUtil.ios.excludeFromBackupKey(folder);
}

/** Removes a file or a whole folder. One that is already gone is no error. */
export async function remove(path) {
  try {
    await fs.unlink(path);
  } catch (error) {
    if (await exists(path)) throw error;
  }
}

/** Moves a file over whatever is at `to`, which iOS refuses to do by itself. */
export async function move(from, to) {
  if (from === to) return;
  if (await exists(from)) await remove(to);
  await fs.mv(from, to);
}
