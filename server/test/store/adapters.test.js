import assert from 'node:assert/strict';
import {mkdtemp, rm, stat} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {after, test} from 'node:test';
import {createMemoryFiles} from '../../../dev/server/memoryFiles.js';
import {createTestClock} from '../../../dev/server/testClock.js';
import {createCipher} from '../../adapters/cipher.js';
import {createFiles} from '../../adapters/files.js';

const root = await mkdtemp(join(tmpdir(), 'punchwell-'));
after(() => rm(root, {recursive: true}));

const FILES = {
  'on disk': createFiles(root),
  'in memory': createMemoryFiles(createTestClock()),
};

for (const [where, files] of Object.entries(FILES)) {
  test(`files ${where} are written, listed, read and removed`, async () => {
    const names = async folder =>
      (await files.list(folder)).map(({name}) => name);
    assert.deepEqual(await names('faces'), []);
    await files.write('faces/a', Buffer.from('old'));
    await files.write('faces/a', Buffer.from('new'));
    await files.write('selfies/a/b', Buffer.from('b'));

    assert.deepEqual(await names(), ['faces/a', 'selfies/a/b']);
    assert.deepEqual(await names('selfies'), ['selfies/a/b']);
    assert.equal(String(await files.read('faces/a')), 'new');
    await files.remove('faces/a');
    await files.remove('faces/a');
    assert.equal(await files.read('faces/a'), null);
  });
}

test('a file on disk is private, and no name leads out of the folder', async () => {
  const files = createFiles(join(root, 'inner'));
  await files.write('a', Buffer.from('a'));
  assert.equal((await stat(join(root, 'inner/a'))).mode & 0o777, 0o600);
  for (const name of ['../a', 'a/../../b', '']) {
    await assert.rejects(files.write(name, 'a'), /Not a file name/);
  }
});

test('sealed bytes open only unaltered, and only with their key', () => {
  const [cipher, other] = ['a', 'b'].map(key => createCipher(key.repeat(64)));
  const sealed = cipher.encrypt('a face');
  assert.equal(String(cipher.decrypt(sealed)), 'a face');
  assert.ok(!sealed.includes('a face'));
  assert.notDeepEqual(cipher.encrypt('a face'), sealed);
  assert.notEqual(cipher.digest('123456'), other.digest('123456'));

  assert.throws(() => other.decrypt(sealed));
  sealed[14] ^= 1;
  assert.throws(() => cipher.decrypt(sealed));
});
