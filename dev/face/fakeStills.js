import {fakePhoto} from './fakeMatcher.js';

/** The `{photo, turned}` of a face check for the fake matcher. It takes a `fakePhoto`'s result. */
export const fakeStills = ({turned = true, ...result} = {}) => ({
  photo: fakePhoto(result),
  turned: [fakePhoto({turned}), fakePhoto({turned})],
});

/** The same, as the camera of a stand-in `device` leaves them. */
export function cachedStills({photos}, result) {
  const {photo, turned} = fakeStills(result);
  return [photo, ...turned].map(photos.addToCache);
}
