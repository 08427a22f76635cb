import sharp from 'sharp';

const MAX_INPUT_PIXELS = 25e6;
const MAX_SIDE = 640;
const STORED_QUALITY = 90;

// These hold for the whole process, so only a matcher process imports this file.
sharp.concurrency(1);
sharp.cache(false);
sharp.block({operation: ['VipsForeignLoad']});
sharp.unblock({operation: ['VipsForeignLoadJpegBuffer']});

/** Resolves to sRGB pixels, or to null when the bytes aren't a whole JPEG of a usable size. */
export async function decodeJpeg(bytes) {
  try {
    const {data, info} = await sharp(bytes, {
      limitInputPixels: MAX_INPUT_PIXELS,
      autoOrient: true,
    })
      .resize(MAX_SIDE, MAX_SIDE, {fit: 'inside', withoutEnlargement: true})
      .toColourspace('srgb')
      .raw()
      .toBuffer({resolveWithObject: true});
    return {pixels: data, width: info.width, height: info.height};
  } catch {
    return null;
  }
}

/**
 * Made from the pixels alone, so nothing else in the upload can reach storage. They are
 * turned anticlockwise by `quarters` of a turn.
 */
export function encodeJpeg({pixels, width, height}, quarters) {
  return sharp(pixels, {raw: {width, height, channels: 3}})
    .rotate(-90 * quarters)
    .jpeg({quality: STORED_QUALITY, optimiseCoding: false})
    .toBuffer();
}
