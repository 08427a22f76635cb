import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createCipher} from '../../adapters/cipher.js';

const VERSION_1 = 'gE713BNSQMs618FJHucLN9r6/mEgVdVir3YCns55r/x/6CgWuz0jfflt';

test('bytes that were encrypted in format 1 still open', () => {
  const cipher = createCipher('ab'.repeat(32));
  const opened = cipher.decrypt(Buffer.from(VERSION_1, 'base64'));
  assert.equal(opened.toString(), 'a stored photo');
});
