import {Buffer} from 'node:buffer';
import {randomUUID} from 'node:crypto';
import {open, unlink} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {Duplex} from 'node:stream';
import {callbackify} from 'node:util';

const READ_BYTES = 64 * 1024;

async function openNamelessFile() {
  const path = join(tmpdir(), `punchwell-${randomUUID()}`);
  const file = await open(path, 'ax+', 0o600);
  // With no name, it is gone as soon as it is closed, even by a crash.
  await unlink(path);
  return file;
}

/**
 * A stream that takes bytes as fast as they come, and keeps them in a temporary file until they
 * are read. So a slow reader holds up neither the writer nor any memory.
 */
export function createSpool() {
  let file;
  let [written, read, isWhole] = [0, 0, false];
  let wakeReader = () => {};

  async function nextBytes() {
    while (read === written && !isWhole) {
      await new Promise(resolve => (wakeReader = resolve));
    }
    if (read === written) return null;
    const buffer = Buffer.allocUnsafe(Math.min(READ_BYTES, written - read));
    const {bytesRead} = await file.read(buffer, 0, buffer.length, read);
    read += bytesRead;
    return buffer.subarray(0, bytesRead);
  }

  return new Duplex({
    construct: callbackify(async () => void (file = await openNamelessFile())),
    write: callbackify(async bytes => {
      await file.appendFile(bytes);
      written += bytes.length;
      wakeReader();
    }),
    final: callbackify(async () => {
      isWhole = true;
      wakeReader();
    }),
    read() {
      nextBytes().then(
        bytes => this.push(bytes),
        error => this.destroy(error),
      );
    },
    destroy: callbackify(async error => {
      await file?.close();
      if (error) throw error;
    }),
  });
}
