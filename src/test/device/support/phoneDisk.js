import fs from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {pathToFileURL} from 'node:url';
import {nativeError} from './startPhone';

const roots = [];
afterAll(() => roots.forEach(root => fs.rmSync(root, {recursive: true})));

/** react-native-blob-util on a real folder, refusing whatever either platform refuses. */
export function mockDisk() {
  const root = fs.mkdtempSync(path.join(tmpdir(), 'punchwell phone '));
  roots.push(root);
  const dirs = {CacheDir: `${root}/Caches`, DocumentDir: `${root}/Documents`};
  Object.values(dirs).forEach(folder => fs.mkdirSync(folder));

  const library = {
    ios: {excludeFromBackupKey: jest.fn(async () => {})},
    fs: {
      dirs,
      exists: async file => fs.existsSync(file),
      ls: async folder => fs.readdirSync(folder),
      readFile: async (...args) => fs.readFileSync(...args),
      writeFile: async (...args) => fs.writeFileSync(...args),
      unlink: jest.fn(async file => fs.rmSync(file, {recursive: true})),
      mkdir: async folder => fs.mkdirSync(folder),
      async mv(from, to) {
        if (fs.existsSync(to)) throw nativeError('EUNSPECIFIED', 'File exists');
        fs.renameSync(from, to);
      },
    },
  };
  jest.doMock('react-native-blob-util', () => library);
  jest.doMock('react-native-device-info', () => ({
    getBundleId: () => 'app.punchwell',
  }));

  return {
    root,
    library,
    /** Writes a file, and gives it as the camera and the resizer do. */
    put(name, content = 'photo') {
      const file = path.join(root, name);
      fs.mkdirSync(path.dirname(file), {recursive: true});
      fs.writeFileSync(file, content);
      return {
        uri: pathToFileURL(file).href,
        name: path.basename(file),
        size: content.length,
      };
    },
    files: () =>
      fs
        .readdirSync(root, {recursive: true})
        .filter(name => fs.statSync(path.join(root, name)).isFile())
        .sort(),
    read: uri => fs.readFileSync(new URL(uri), 'utf8'),
  };
}
