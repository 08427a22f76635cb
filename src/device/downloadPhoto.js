/* global FileReader */
import {isAnswerOf, refusalIn} from '@api/answers';
import {failure} from './failure';

const TIMEOUT_MS = 10000;

function toDataUri(blob) {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(failure('server_error', reader.error));
    reader.readAsDataURL(blob);
  });
}

/** Throws unless an answer is a photo from the server. */
export async function requirePhoto(response) {
  if (!response.ok) {
    throw failure((await refusalIn(response))?.code ?? 'server_error');
  }
  if (!isAnswerOf('image/jpeg', response)) throw failure('offline');
}

/**
 * Loads a photo into memory. Handing its address to `<Image>` instead would
 * leave a face in the image cache on disk, where an erasure can't reach it.
 */
export async function downloadPhoto(url, headers) {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), TIMEOUT_MS);
  const response = await fetch(url, {headers, signal: controller.signal})
    .catch(error => {
      throw failure(controller.signal.aborted ? 'timeout' : 'offline', error);
    })
    .finally(() => clearTimeout(timer));
  await requirePhoto(response);
  return {uri: await toDataUri(await response.blob())};
}
