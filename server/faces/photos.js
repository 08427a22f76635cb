import {randomUUID} from 'node:crypto';

/** The folder of every reference photo and selfie. A file's name says nothing of whose it is. */
export const PHOTO_FOLDER = 'faces';

/** Stores a photo, encrypted, and answers with its file's name. */
export async function savePhoto({files, cipher}, jpeg) {
  const id = randomUUID();
  const name = `${PHOTO_FOLDER}/${id.slice(0, 2)}/${id}`;
  await files.write(name, cipher.encrypt(jpeg), {isNew: true});
  return name;
}

/** The photo, or null if its file is gone. */
export async function readPhoto({files, cipher}, name) {
  const sealed = await files.read(name);
  return sealed && cipher.decrypt(sealed);
}

export async function removePhotos({files}, names) {
  for (const name of names.filter(Boolean)) await files.remove(name);
}
