import {Buffer} from 'buffer';
import {decode} from 'jpeg-js';
import decodeQR from 'qr/decode.js';
import * as files from './files';

const OPTIONS = {
  effort: Infinity,
  timeLimit: 300,
  // Hermes has no TextDecoder.
  textDecoder: bytes => Buffer.from(bytes).toString(),
};

/**
 * The text of the QR code in a photo, or null. It is read here, because the camera library's own
 * scanner is Google's ML Kit on Android, which reports to Google.
 */
export async function readQrCode({uri}) {
  const pixels = decode(await files.read(files.toPath(uri)), {useTArray: true});
  try {
    return decodeQR(pixels, OPTIONS);
  } catch {
    return null;
  }
}
