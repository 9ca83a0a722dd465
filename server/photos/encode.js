import sharp from 'sharp';
import { PHOTO_LONGEST_SIDE, PHOTO_MEGAPIXEL_LIMIT } from '../../rules/limits.js';

const THUMBNAIL_SIDE = 320;

// No other decoder ever sees an upload, whatever type it claims to be.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'],
});
// Each upload is read once, so a cache would only hold memory.
sharp.cache(false);

const shrink = (bytes, side) =>
  sharp(bytes, { autoOrient: true, failOn: 'error' })
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 80 })
    .toBuffer();

/** Upright JPEGs without metadata, as `{ image, thumbnail }`, or else `{ problem, cause? }`. */
export async function encodePhoto(bytes) {
  try {
    const { width, height } = await sharp(bytes, { limitInputPixels: false }).metadata();
    if (width * height > PHOTO_MEGAPIXEL_LIMIT * 1e6) return { problem: 'photoHasTooManyPixels' };
    const image = await shrink(bytes, PHOTO_LONGEST_SIDE);
    return { image, thumbnail: await shrink(image, THUMBNAIL_SIDE) };
  } catch (cause) {
    return { problem: 'notAnImage', cause };
  }
}
